import { formatYen } from '@karaoke/client/format';
import { Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../api';
import type { BillDialogProps } from '../parts/bill-dialog';
import { FormDialog } from '../parts/FormDialog';
import { useWords } from '../wording';
import { IN_ORDER } from '../writes';

export function DiscardDialog({ bill, onClose }: BillDialogProps): ReactNode {
  const t = useWords();
  const navigate = useNavigate();
  const discard = useMutation({
    ...IN_ORDER,
    mutationFn: () => api('DELETE /counter/bills/:id', { params: { id: bill.id } }),
    onSuccess: () => navigate('/', { replace: true }),
  });
  return (
    <FormDialog
      title={t('bill.discardTitle')}
      submit={{ label: t('bill.discardConfirm'), run: discard.mutate, destructive: true }}
      write={discard}
      onClose={onClose}
    >
      <Typography>
        {bill.correctionOf
          ? t('bill.discardCopyBody', { yen: formatYen(bill.correctionOf.paidYen) })
          : t('bill.discardBody', { yen: formatYen(bill.totalYen) })}
      </Typography>
    </FormDialog>
  );
}
