import { formatTime } from '@karaoke/client/format';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { Field } from '../parts/fields';
import { useWords } from '../wording';
import type { FloorRoom } from './RoomCards';

interface Props<Values extends { room: string }> {
  control: Control<Values>;
  rooms: FloorRoom[];
  autoFocus?: boolean;
  /** Options that come before the rooms. */
  children: ReactNode;
}

/** Rooms in use stay in the list, so that a choice does not change under staff when another till takes it. */
export function RoomField<Values extends { room: string }>({
  rooms,
  children,
  ...props
}: Props<Values>): ReactNode {
  const t = useWords();
  const noteOn = ({ billId, nextBookingAt }: FloorRoom): string | null =>
    billId ? t('floor.inUse') : nextBookingAt && t('floor.nextBooking', { time: formatTime(nextBookingAt) });
  return (
    <Field
      {...props}
      name={'room' as FieldPath<Values>}
      label={t('floor.room')}
      select
      slotProps={{ select: { native: true }, inputLabel: { shrink: true } }}
    >
      {children}
      {rooms.map((room) => (
        <option key={room.name} value={room.name} disabled={room.billId !== null}>
          {[room.name, t('floor.roomFacts', room), noteOn(room)].filter(Boolean).join(' · ')}
        </option>
      ))}
    </Field>
  );
}
