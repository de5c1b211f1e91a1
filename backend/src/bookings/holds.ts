import { type Availability, noShowAt, periodOf } from '@karaoke/domain/booking';
import type { Period } from '@karaoke/domain/rooms';
import type { Instant } from '@karaoke/domain/time';
import { and, eq, gt, isNull, lt, lte, or, sql } from 'drizzle-orm';
import { branches } from '../catalog/tables';
import { timestamp } from '../db/columns';
import type { Database, Transaction } from '../db/database';
import { command, offeredRow, query, queryOne, wholeRow } from '../db/statements';
import { found } from '../http/records';
import { bookings, roomHolds } from './tables';

export type HoldRow = typeof roomHolds.$inferSelect;
export type BookingRow = typeof bookings.$inferSelect;

export interface LockedRooms extends Availability {
  holds: HoldRow[];
}

const lockBranch = queryOne((orm, $: { branchId: string }) =>
  orm
    .select({ hours: branches.hours, rooms: branches.rooms })
    .from(branches)
    .where(eq(branches.id, $.branchId))
    .for('no key update'),
);

const settleNoShows = query((orm, $: { branchId: string; now: Instant }) => {
  const lapsed = orm.$with('lapsed').as(
    orm
      .delete(roomHolds)
      .where(and(eq(roomHolds.branchId, $.branchId), lte(roomHolds.lapsesAt, timestamp($.now))))
      .returning({ holderId: roomHolds.holderId, lapsesAt: roomHolds.lapsesAt }),
  );
  return orm
    .with(lapsed)
    .update(bookings)
    .set({ status: 'noShow', updatedAt: sql`${lapsed.lapsesAt}` })
    .from(lapsed)
    .where(eq(bookings.id, lapsed.holderId))
    .returning({ id: bookings.id });
});

/** The holds that could touch a period. A party that is here may have overstayed into it. */
export const holdsDuring = query((orm, $: { branchId: string } & Period) =>
  orm
    .select()
    .from(roomHolds)
    .where(
      and(
        eq(roomHolds.branchId, $.branchId),
        lt(roomHolds.startAt, timestamp($.endAt)),
        or(gt(roomHolds.endAt, timestamp($.startAt)), isNull(roomHolds.lapsesAt)),
      ),
    )
    .orderBy(roomHolds.startAt),
);

/** Needs the branch's rooms locked. Replaces whatever the holder held before. */
export const putHold = command((orm, $: HoldRow) =>
  orm
    .insert(roomHolds)
    .values(wholeRow(roomHolds, $))
    .onConflictDoUpdate({ target: roomHolds.holderId, set: offeredRow(roomHolds, 'holderId') }),
);

export const releaseHold = command((orm, $: { holderId: string }) =>
  orm.delete(roomHolds).where(eq(roomHolds.holderId, $.holderId)),
);

export function holdForBooking(tx: Transaction, booking: BookingRow): void {
  const { id, branchId, roomId, bookingNo, startAt } = booking;
  putHold(tx, {
    holderId: id,
    branchId,
    roomId,
    bookingNo,
    ...periodOf(booking),
    lapsesAt: noShowAt(startAt),
  });
}

/** Makes others who want a room at this branch wait, frees the rooms of no-shows, and reads what is left. */
export async function lockRooms(
  tx: Transaction,
  branchId: string,
  during: Period,
  now: Instant,
): Promise<LockedRooms> {
  const [branch, , holds] = await Promise.all([
    lockBranch(tx, { branchId }),
    settleNoShows(tx, { branchId, now }),
    holdsDuring(tx, { branchId, ...during }),
  ]);
  return { branch: found(branch), holds, now };
}

/** The same rooms without what these holders hold, since nothing collides with itself. */
export function withoutHolders(rooms: LockedRooms, ...holderIds: (string | null | undefined)[]): LockedRooms {
  return { ...rooms, holds: rooms.holds.filter((hold) => !holderIds.includes(hold.holderId)) };
}

/** Records no-shows at branches where nobody has asked for a room since. No answer of the API depends on it. */
export async function settleAllNoShows(db: Database, now: Instant): Promise<void> {
  const due = await db.orm
    .selectDistinct({ branchId: roomHolds.branchId })
    .from(roomHolds)
    .where(lte(roomHolds.lapsesAt, now));
  for (const { branchId } of due)
    await db.transaction((tx) => lockRooms(tx, branchId, { startAt: now, endAt: now }, now));
}
