import {
  Alert,
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  type DialogProps,
  DialogTitle,
  Stack,
} from '@mui/material';
import type { FormEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReaderGuard } from '../keyboard';
import { useWords } from '../wording';
import { describeRefusal } from '../wording/refusals';

interface Props {
  title: string;
  /** Without it the dialog only closes, because its controls act at once. */
  submit?: { label: string; run: () => unknown; destructive?: boolean };
  write?: { isPending: boolean; error: Error | null };
  onClose: () => void;
  maxWidth?: DialogProps['maxWidth'];
  children: ReactNode;
}

export function FormDialog({ title, submit, write, onClose, maxWidth = 'xs', children }: Props): ReactNode {
  const t = useWords();
  const shell = useTranslation().t;
  const [strayScan, guard] = useReaderGuard();
  const problem = strayScan ? t('scan.inDialog') : write?.error && describeRefusal(write.error);
  const onSubmit = (event: FormEvent): void => {
    event.preventDefault();
    if (!write?.isPending) submit?.run();
  };
  return (
    <Dialog
      open
      fullWidth
      maxWidth={maxWidth}
      onKeyDownCapture={guard}
      // A thumb that misses the dialog does not throw away what was typed in it.
      onClose={(_, reason) => reason === 'escapeKeyDown' && onClose()}
    >
      <Stack component="form" noValidate onSubmit={onSubmit} sx={{ minHeight: 0 }}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <Stack spacing={2} useFlexGap sx={{ pt: 1 }}>
            {children}
          </Stack>
        </DialogContent>
        {problem && (
          <Alert severity="error" sx={{ mx: 3, flexShrink: 0 }}>
            {problem}
          </Alert>
        )}
        <DialogActions sx={{ px: 3, py: 2 }}>
          <Button color="inherit" onClick={onClose}>
            {shell(submit ? 'cancel' : 'close')}
          </Button>
          {submit && (
            <Button
              type="submit"
              variant="contained"
              color={submit.destructive ? 'error' : 'primary'}
              disabled={write?.isPending}
              sx={{ minWidth: 120 }}
            >
              {write?.isPending ? t('working') : submit.label}
            </Button>
          )}
        </DialogActions>
      </Stack>
    </Dialog>
  );
}
