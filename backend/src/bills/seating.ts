import { periodOf } from '@karaoke/domain/booking';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { firstFreeRoom, holdInTheWay, occupiedPeriod, roomsFor } from '@karaoke/domain/rooms';
import { guestsOf } from '@karaoke/domain/stays';
import { type Instant, toIso } from '@karaoke/domain/time';
import { lockRooms, putHold, releaseHold, withoutHolders } from '../bookings/holds';
import type { Transaction } from '../db/database';
import type { BillRow } from './records';

export interface Seating {
  plannedMinutes: number;
  /** The room that staff chose, whatever its size. Without one, the best free room is taken. */
  roomId?: string;
  /** What a booking held, to be tried before the other rooms. */
  preferred?: { roomId: string; machine: string | null };
}

/** Holds a room for the party's planned stay, in place of whatever it or its booking held. */
export async function seat(tx: Transaction, bill: BillRow, seating: Seating, now: Instant): Promise<BillRow> {
  const { plannedMinutes, roomId, preferred } = seating;
  const planned = periodOf({ startAt: bill.stays[0].startedAt, minutes: plannedMinutes });
  // A party that stays where it is takes nothing new by overstaying, so only its plan has to fit.
  const needed = roomId === bill.roomId ? planned : occupiedPeriod(planned, now);
  const { branch, holds } = withoutHolders(
    await lockRooms(tx, bill.branchId, needed, now),
    bill.id,
    bill.bookingId,
  );
  const named = branch.rooms.filter(({ name }) => name === (roomId ?? preferred?.roomId));
  if (roomId !== undefined && named.length === 0) throw invalid('roomId', 'this branch has no such room');
  const candidates =
    roomId === undefined
      ? [...named, ...roomsFor(branch.rooms, guestsOf(bill.stays), preferred?.machine ?? null)]
      : named;
  const room = firstFreeRoom(candidates, holds, needed, now);
  if (!room) {
    const obstacle = named[0] && holdInTheWay(holds, named[0].name, needed, now);
    throw new Refusal(
      'room_taken',
      obstacle && { at: toIso(obstacle.startAt), bookingNo: obstacle.bookingNo ?? undefined },
    );
  }
  if (bill.bookingId) releaseHold(tx, { holderId: bill.bookingId });
  putHold(tx, {
    holderId: bill.id,
    branchId: bill.branchId,
    roomId: room.name,
    ...planned,
    lapsesAt: null,
    bookingNo: null,
  });
  return { ...bill, roomId: room.name, plannedMinutes };
}
