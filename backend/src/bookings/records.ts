import { changeDeadline, periodOf, statusAt } from '@karaoke/domain/booking';
import type { Booking } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import { type Instant, MINUTE_MS, toIso } from '@karaoke/domain/time';
import type { BookingStatus } from '@karaoke/domain/vocabulary';
import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import { branchNameIn } from '../catalog/catalog';
import { timestamp } from '../db/columns';
import type { Queryable, Transaction } from '../db/database';
import { command, offeredRow, query, queryOne, wholeRow } from '../db/statements';
import type { Context } from '../http/call';
import { type BookingRow, releaseHold } from './holds';
import { bookings } from './tables';

export const findBooking = queryOne((orm, $: { id: string }) =>
  orm.select().from(bookings).where(eq(bookings.id, $.id)),
);

export const bookingsOf = query((orm, $: { memberId: string; offset: number; limit: number }) =>
  orm
    .select()
    .from(bookings)
    .where(eq(bookings.memberId, $.memberId))
    .orderBy(desc(bookings.startAt), bookings.id)
    .limit($.limit)
    .offset($.offset),
);

export const saveBooking = command((orm, $: BookingRow) =>
  orm
    .insert(bookings)
    .values(wholeRow(bookings, $))
    .onConflictDoUpdate({ target: bookings.id, set: offeredRow(bookings, 'id') }),
);

export const setBookingStatus = command((orm, $: { id: string; status: BookingStatus; now: Instant }) =>
  orm.update(bookings).set({ status: $.status, updatedAt: $.now }).where(eq(bookings.id, $.id)),
);

const awaitedSince = query((orm, $: { memberId: string; since: Instant }) =>
  orm
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.memberId, $.memberId),
        gt(bookings.startAt, timestamp($.since)),
        inArray(bookings.status, ['confirmed', 'changed']),
      ),
    )
    .orderBy(bookings.startAt),
);

/** The member's bookings that can still be checked in, soonest first. */
export function awaitedBookings(db: Queryable, memberId: string, now: Instant): Promise<BookingRow[]> {
  return awaitedSince(db, { memberId, since: now - BOOKING.noShowMinutes * MINUTE_MS });
}

export function markCancelled(tx: Transaction, id: string, now: Instant): void {
  releaseHold(tx, { holderId: id });
  setBookingStatus(tx, { id, status: 'cancelled', now });
}

export function bookingView({ catalog, now }: Context, { roomId, ...booking }: BookingRow): Booking {
  return {
    ...booking,
    branchName: branchNameIn(catalog, booking.branchId),
    startAt: toIso(booking.startAt),
    endAt: toIso(periodOf(booking).endAt),
    status: statusAt(booking, now),
    changeDeadline: toIso(changeDeadline(booking.startAt)),
    updatedAt: toIso(booking.updatedAt),
  };
}
