import { AdjustmentInput, EmailChangeInput } from '@karaoke/domain/contract';
import { Button, Dialog, DialogContent, DialogTitle } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { api, newIdempotencyKey } from '../../api';
import { Text } from '../parts/inputs';
import { RecordForm, type RecordFormProps } from '../parts/RecordForm';
import { Hint } from '../parts/Screen';
import { useWords } from '../wording';

interface Props {
  params: { id: string };
  close: () => void;
}

type ReasonedProps<Schema extends z.ZodType> = Pick<RecordFormProps<Schema>, 'schema' | 'save' | 'children'> &
  Pick<Props, 'close'> & { title: string; hint: string };

const BLANK = {};

/** A stray click beside it does not close it, so nothing typed is lost. */
function ReasonedDialog<Schema extends z.ZodType>({
  title,
  hint,
  schema,
  save,
  close,
  children,
}: ReasonedProps<Schema>): ReactNode {
  const [t, shell] = [useWords(), useTranslation().t];
  return (
    <Dialog open fullWidth onClose={(_, cause) => cause === 'escapeKeyDown' && close()}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent sx={{ pb: 1 }}>
        <RecordForm
          schema={schema}
          values={BLANK}
          save={(record) => save(record).then(close)}
          actions={<Button onClick={close}>{shell('cancel')}</Button>}
        >
          <Hint>{hint}</Hint>
          {children}
          <Text source="reason" helperText={t('members.reasonHint')} />
        </RecordForm>
      </DialogContent>
    </Dialog>
  );
}

export function AdjustDialog({ params, close }: Props): ReactNode {
  const t = useWords();
  // One key for as long as the dialog is open, so that saving again after a lost reply adjusts once.
  const [idempotencyKey] = useState(newIdempotencyKey);
  return (
    <ReasonedDialog
      title={t('members.adjust')}
      hint={t('members.adjustHint')}
      schema={AdjustmentInput}
      save={(body) => api('POST /office/members/:id/adjustments', { params, body, idempotencyKey })}
      close={close}
    >
      <Text source="points" />
    </ReasonedDialog>
  );
}

export function EmailDialog({ params, close }: Props): ReactNode {
  const t = useWords();
  return (
    <ReasonedDialog
      title={t('members.changeEmail')}
      hint={t('members.emailHint')}
      schema={EmailChangeInput}
      save={(body) => api('PUT /office/members/:id/email', { params, body })}
      close={close}
    >
      <Text source="email" label={t('members.newEmail')} />
    </ReasonedDialog>
  );
}
