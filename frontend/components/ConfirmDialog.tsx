import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  busy?: boolean;
  busyLabel?: string;
  /** Why the last try failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The question before anything destructive. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  busy,
  busyLabel,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet visible={visible} title={title} onClose={() => !busy && onCancel()}>
      <Text>{message}</Text>
      {error ? <Notice tone="error" message={error} /> : null}
      <Button kind="danger" label={confirmLabel} busy={busy} busyLabel={busyLabel} onPress={onConfirm} />
      <Button kind="plain" label={cancelLabel ?? t('common.cancel')} disabled={busy} onPress={onCancel} />
    </Sheet>
  );
}
