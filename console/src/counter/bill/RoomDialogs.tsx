import { formatTime } from '@karaoke/client/format';
import { BILL } from '@karaoke/domain/limits';
import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MINUTES_STEP, MinutesField } from '../floor/MinutesField';
import { RoomField } from '../floor/RoomField';
import { type BillDialogProps, useDialogWrite } from '../parts/bill-dialog';
import { numberIn } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { Loaded } from '../../components/Loaded';
import { useFloor } from '../queries';
import { useWords } from '../wording';
import { patchBill } from '../writes';

export function ExtendDialog({ bill, onClose }: BillDialogProps): ReactNode {
  const t = useWords();
  const shell = useTranslation().t;
  const [write, send] = useDialogWrite(onClose);
  const suggested = bill.plannedMinutes ? bill.plannedMinutes + MINUTES_STEP : BILL.defaultPlannedMinutes;
  const { control, handleSubmit } = useForm({ defaultValues: { minutes: String(suggested) } });
  const run = handleSubmit(({ minutes }) =>
    send(() => patchBill(bill.id, { plannedMinutes: numberIn(minutes) })),
  );
  return (
    <FormDialog
      title={t('bill.extend')}
      submit={{ label: shell('save'), run }}
      write={write}
      onClose={onClose}
    >
      {bill.plannedEndAt && (
        <Typography>{t('bill.plannedUntil', { time: formatTime(bill.plannedEndAt) })}</Typography>
      )}
      <MinutesField control={control} startAt={Date.parse(bill.stays[0]?.startedAt ?? '')} autoFocus />
    </FormDialog>
  );
}

export function MoveDialog({ bill, onClose }: BillDialogProps): ReactNode {
  const t = useWords();
  const floor = useFloor();
  const [write, send] = useDialogWrite(onClose);
  const { control, handleSubmit } = useForm({ defaultValues: { room: '' } });
  const run = handleSubmit(({ room }) => send(() => patchBill(bill.id, { roomId: room })));
  return (
    <FormDialog
      title={t('bill.move')}
      submit={{ label: t('bill.moveHere'), run }}
      write={write}
      onClose={onClose}
    >
      <Loaded query={floor}>
        {({ rooms }) => (
          <RoomField control={control} rooms={rooms} autoFocus>
            <option value="">{t('bill.chooseRoom')}</option>
          </RoomField>
        )}
      </Loaded>
    </FormDialog>
  );
}
