import { BILL } from '@karaoke/domain/limits';
import DeleteOutlineRounded from '@mui/icons-material/DeleteOutlineRounded';
import PersonAddAltRounded from '@mui/icons-material/PersonAddAltRounded';
import { Button, IconButton, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../connection';
import { type BillDialogProps, useDialogWrite } from '../parts/bill-dialog';
import { Field, NumberField } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { useWords } from '../wording';
import { patchBill } from '../writes';
import { changeFor, rowsOf, withEarlyLeaver, withLateJoiner } from './stay-rows';

const timeField = {
  type: 'datetime-local',
  sx: { flex: '1 1 215px' },
  slotProps: { inputLabel: { shrink: true } },
};

export function StaysDialog({ bill, onClose }: BillDialogProps): ReactNode {
  const t = useWords();
  const shell = useTranslation().t;
  const [write, send] = useDialogWrite(onClose);
  const { control, handleSubmit } = useForm({ defaultValues: { rows: rowsOf(bill) } });
  const { fields, replace, remove } = useFieldArray({ control, name: 'rows' });
  const rows = useWatch({ control, name: 'rows' });
  const full = fields.length > BILL.maxOtherStays;
  const run = handleSubmit((form) => send(() => patchBill(bill.id, changeFor(bill, form.rows))));

  return (
    <FormDialog
      title={t('bill.stays')}
      maxWidth="md"
      submit={{ label: shell('save'), run }}
      write={write}
      onClose={onClose}
    >
      <Typography variant="body2" color="textSecondary">
        {t('stays.help')}
      </Typography>
      {fields.map(({ id }, index) => (
        <Stack
          key={id}
          role="group"
          aria-label={t('stays.group', { number: index + 1 })}
          direction="row"
          sx={{ gap: 1, flexWrap: 'wrap', alignItems: 'flex-start' }}
        >
          <NumberField
            control={control}
            name={`rows.${index}.guests`}
            label={t('guestsLabel')}
            min={1}
            max={BILL.maxGuests}
            step={1}
            sx={{ width: 140 }}
          />
          <Field {...timeField} control={control} name={`rows.${index}.from`} label={t('stays.from')} />
          <Field
            {...timeField}
            control={control}
            name={`rows.${index}.until`}
            label={t('stays.until')}
            optional
            check={(until, form) =>
              until < (form.rows[index]?.from ?? '') ? t('stays.endsFirst') : undefined
            }
          />
          <Button
            variant="outlined"
            disabled={full || Boolean(rows[index]?.until)}
            onClick={() => replace(withEarlyLeaver(rows, index, serverNow()))}
            sx={{ height: 56, px: 1.5 }}
          >
            {t('stays.leave')}
          </Button>
          <IconButton
            aria-label={t('stays.remove')}
            disabled={fields.length === 1}
            onClick={() => remove(index)}
            sx={{ mt: 0.75 }}
          >
            <DeleteOutlineRounded />
          </IconButton>
        </Stack>
      ))}
      <Button
        variant="outlined"
        startIcon={<PersonAddAltRounded />}
        disabled={full}
        onClick={() => replace(withLateJoiner(rows, serverNow()))}
        sx={{ alignSelf: 'flex-start' }}
      >
        {t('stays.join')}
      </Button>
    </FormDialog>
  );
}
