import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { type BillDialogProps, useDialogWrite } from '../parts/bill-dialog';
import { NumberField, numberIn } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { ReasonField } from '../parts/ReasonField';
import { useWords } from '../wording';

export function DiscountDialog({ bill, onClose }: BillDialogProps): ReactNode {
  const t = useWords();
  const shell = useTranslation().t;
  const [write, send] = useDialogWrite(onClose);
  const { control, handleSubmit } = useForm({
    defaultValues: { yen: String(bill.manualDiscount?.yen ?? ''), reason: bill.manualDiscount?.reason ?? '' },
  });
  const run = handleSubmit(({ yen, reason }) =>
    send(() =>
      api('PUT /counter/bills/:id/discount', {
        params: { id: bill.id },
        body: { yen: numberIn(yen), reason },
      }),
    ),
  );
  return (
    <FormDialog
      title={t('charges.discount')}
      submit={{ label: shell('save'), run }}
      write={write}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="yen"
        label={t('bill.discountYen')}
        helperText={t('bill.discountHelp')}
        min={0}
        max={bill.roomYen + bill.itemsYen}
        autoFocus
      />
      <ReasonField control={control} />
    </FormDialog>
  );
}
