import { isDue, isWithinLimit, meantOnArrival, noShowAt, periodOf } from '@karaoke/domain/booking';
import type { OpeningHours } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import { holdInTheWay } from '@karaoke/domain/rooms';
import { DAY_MS, type Instant } from '@karaoke/domain/time';
import { and, eq, gte, lt, or } from 'drizzle-orm';
import { timestamp } from '../db/columns';
import type { Queryable, Transaction } from '../db/database';
import { query } from '../db/statements';
import { found } from '../http/records';
import { lockAccount } from '../points/locked-account';
import { type BookingRow, holdForBooking, lockRooms, releaseHold, withoutHolders } from './holds';
import { awaitedBookings, findBooking, markCancelled, saveBooking } from './records';
import { bookings } from './tables';

export interface Arrival {
  bookingNo: string | null;
  memberId: string | null;
}

const selectMatching = query(
  (orm, $: { branchId: string; bookingNo: string; memberId: string; from: Instant; to: Instant }) =>
    orm
      .select()
      .from(bookings)
      .where(
        and(
          eq(bookings.branchId, $.branchId),
          gte(bookings.startAt, timestamp($.from)),
          lt(bookings.startAt, timestamp($.to)),
          or(eq(bookings.bookingNo, $.bookingNo), eq(bookings.memberId, $.memberId)),
        ),
      )
      .orderBy(bookings.startAt),
);

/** The booking that a guest at the counter most likely means, whether or not it can be checked in. */
export async function findArriving(
  db: Queryable,
  branch: { id: string; hours: readonly OpeningHours[] },
  arrival: Arrival,
  now: Instant,
): Promise<BookingRow | undefined> {
  const rows = await selectMatching(db, {
    // A null matches nothing, which is what is wanted of the one that was not given.
    ...(arrival as { bookingNo: string; memberId: string }),
    branchId: branch.id,
    from: now - DAY_MS,
    to: now + (BOOKING.maxDaysAhead + 2) * DAY_MS,
  });
  const candidates = rows.filter(
    (row) => row.bookingNo === arrival.bookingNo || isDue(branch.hours, row.startAt, now),
  );
  return meantOnArrival(candidates, now);
}

/** When a checked-in party's bill is discarded, the booking waits again if it still can, and is otherwise cancelled. */
export async function undoCheckIn(
  tx: Transaction,
  bookingId: string,
  billId: string,
  now: Instant,
): Promise<void> {
  const booking = found(await findBooking(tx, { id: bookingId }));
  const period = periodOf(booking);
  const [account, others, rooms] = await Promise.all([
    lockAccount(tx, booking.memberId, now),
    awaitedBookings(tx, booking.memberId, now),
    lockRooms(tx, booking.branchId, period, now),
  ]);
  const roomIsFree =
    rooms.branch.rooms.some(({ name }) => name === booking.roomId) &&
    !holdInTheWay(withoutHolders(rooms, billId).holds, booking.roomId, period, now);
  const canWait = now < noShowAt(booking.startAt) && isWithinLimit([...others, booking], now);
  if (!account || !roomIsFree || !canWait) return markCancelled(tx, booking.id, now);
  releaseHold(tx, { holderId: billId });
  saveBooking(tx, { ...booking, status: 'confirmed', updatedAt: now });
  holdForBooking(tx, booking);
}
