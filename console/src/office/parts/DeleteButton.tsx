import { Button, Dialog, DialogActions, DialogContent, DialogTitle } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useNotify, useRedirect, useResourceContext } from 'react-admin';
import { useTranslation } from 'react-i18next';
import { useWords } from '../wording';
import { Failure } from './Failure';

export function DeleteButton({ name, erase }: { name: string; erase: () => Promise<void> }): ReactNode {
  const [t, shell] = [useWords(), useTranslation().t];
  const [notify, redirect, resource] = [useNotify(), useRedirect(), useResourceContext()];
  const [asking, setAsking] = useState(false);
  const deleting = useMutation({
    mutationFn: erase,
    onSuccess() {
      notify(t('deleted'), { type: 'success' });
      redirect('list', resource);
    },
  });
  const close = (): void => {
    setAsking(false);
    deleting.reset();
  };
  return (
    <>
      <Button color="error" onClick={() => setAsking(true)} sx={{ ml: 'auto' }}>
        {t('delete')}
      </Button>
      <Dialog open={asking} onClose={close} fullWidth maxWidth="xs">
        <DialogTitle>{t('deleteQuestion', { name })}</DialogTitle>
        <DialogContent>
          {deleting.error ? <Failure error={deleting.error} /> : t('deleteWarning')}
        </DialogContent>
        <DialogActions sx={{ p: 2 }}>
          <Button onClick={close}>{shell('cancel')}</Button>
          <Button
            color="error"
            variant="contained"
            disabled={deleting.isPending}
            onClick={() => deleting.mutate()}
          >
            {t('delete')}
          </Button>
        </DialogActions>
      </Dialog>
    </>
  );
}
