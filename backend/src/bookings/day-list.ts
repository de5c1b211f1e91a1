import { statusAt } from '@karaoke/domain/booking';
import { businessDateAt } from '@karaoke/domain/business-day';
import type { CounterBooking } from '@karaoke/domain/contract';
import type { Period } from '@karaoke/domain/rooms';
import { DAY_MS, instantAt, type IsoDate, toIso } from '@karaoke/domain/time';
import { and, eq, gte, lt } from 'drizzle-orm';
import { branchIn } from '../catalog/catalog';
import { timestamp } from '../db/columns';
import { query } from '../db/statements';
import type { Context } from '../http/call';
import { members } from '../members/tables';
import { ACCOUNT_COLUMNS, standingAt } from '../points/member-view';
import { pointAccounts } from '../points/tables';
import { bookings } from './tables';

const selectStarting = query((orm, $: { branchId: string } & Period) => {
  const { id, bookingNo, startAt, minutes, partySize, roomId, status } = bookings;
  return orm
    .select({
      id,
      bookingNo,
      startAt,
      minutes,
      partySize,
      roomId,
      status,
      displayName: members.displayName,
      account: ACCOUNT_COLUMNS,
    })
    .from(bookings)
    .innerJoin(pointAccounts, eq(pointAccounts.memberId, bookings.memberId))
    .leftJoin(members, eq(members.id, bookings.memberId))
    .where(
      and(
        eq(bookings.branchId, $.branchId),
        gte(startAt, timestamp($.startAt)),
        lt(startAt, timestamp($.endAt)),
      ),
    )
    .orderBy(startAt, roomId);
});

export async function listDayBookings(
  context: Context,
  branchId: string,
  date?: IsoDate,
): Promise<CounterBooking[]> {
  const { hours } = branchIn(context.catalog, branchId);
  const day = date ?? businessDateAt(hours, context.now);
  const rows = await selectStarting(context.db, {
    branchId,
    startAt: instantAt(day),
    endAt: instantAt(day) + 2 * DAY_MS,
  });
  return rows
    .filter(({ startAt }) => businessDateAt(hours, startAt) === day)
    .map((row) => {
      // Named one by one: a rest and a spread for each row took a seventh of the call.
      const { id, bookingNo, minutes, partySize, roomId, displayName } = row;
      const rankId = displayName === null ? null : standingAt(context, row.account).rankId;
      const [startAt, status] = [toIso(row.startAt), statusAt(row, context.now)];
      return { id, bookingNo, startAt, minutes, partySize, roomId, status, displayName, rankId };
    });
}
