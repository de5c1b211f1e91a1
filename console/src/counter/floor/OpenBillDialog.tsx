import { BILL } from '@karaoke/domain/limits';
import { Alert } from '@mui/material';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { api } from '../../api';
import { NumberField, numberIn } from '../parts/fields';
import { FormDialog } from '../parts/FormDialog';
import { billPath, useNow } from '../queries';
import { useWords } from '../wording';
import { useBillWrite, useIdempotencyKey } from '../writes';
import { MinutesField } from './MinutesField';
import type { FloorRoom } from './RoomCards';
import { RoomField } from './RoomField';

// A room's name never starts with a space, so neither of these can be one.
const ANY_ROOM = ' any';
const NO_ROOM = ' none';

interface Props {
  rooms: FloorRoom[];
  roomId?: string;
  onClose: () => void;
}

export function OpenBillDialog({ rooms, roomId = ANY_ROOM, onClose }: Props): ReactNode {
  const t = useWords();
  const now = useNow();
  const navigate = useNavigate();
  const write = useBillWrite();
  const idempotencyKey = useIdempotencyKey();
  const { control, handleSubmit } = useForm({
    defaultValues: { guests: '2', minutes: String(BILL.defaultPlannedMinutes), room: roomId },
  });
  const [guests, room] = useWatch({ control, name: ['guests', 'room'] });
  const capacity = rooms.find(({ name }) => name === room)?.capacity ?? Infinity;

  const run = handleSubmit((form) => {
    const hold = () => ({
      plannedMinutes: numberIn(form.minutes),
      roomId: form.room === ANY_ROOM ? undefined : form.room,
    });
    const body = { guests: numberIn(form.guests), ...(form.room !== NO_ROOM && hold()) };
    write.mutate(() => api('POST /counter/bills', { body, idempotencyKey }), {
      onSuccess: (bill) => void navigate(billPath(bill.id)),
    });
  });

  return (
    <FormDialog
      title={t('floor.newBill')}
      submit={{ label: t('floor.open'), run }}
      write={write}
      onClose={onClose}
    >
      <NumberField
        control={control}
        name="guests"
        label={t('guestsLabel')}
        min={1}
        max={BILL.maxGuests}
        step={1}
        autoFocus
      />
      {room !== NO_ROOM && <MinutesField control={control} startAt={now} />}
      <RoomField control={control} rooms={rooms}>
        <option value={ANY_ROOM}>{t('floor.anyRoom')}</option>
        <option value={NO_ROOM}>{t('noRoom')}</option>
      </RoomField>
      {numberIn(guests) > capacity && (
        <Alert severity="warning">{t('floor.overCapacity', { capacity })}</Alert>
      )}
    </FormDialog>
  );
}
