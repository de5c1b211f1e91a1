import { businessDateAt } from '@karaoke/domain/business-day';
import type { BillSummary, Floor, RouteRequest } from '@karaoke/domain/contract';
import { DAY_MS, toIso } from '@karaoke/domain/time';
import { and, desc, eq, gte, lte, sql } from 'drizzle-orm';
import { holdsDuring } from '../bookings/holds';
import { branchIn } from '../catalog/catalog';
import { query } from '../db/statements';
import { pageAtOffset } from '../http/records';
import { billIdOfCode } from './claims';
import type { PartRow, Till } from './records';
import { billMembers, bills, PAID_TOTAL_YEN } from './tables';
import { billSummary } from './view';

/** What a bill's members do to its price. */
const PRICING = sql<Pick<PartRow, 'listed' | 'coupon'>[]>`(
  select coalesce(json_agg(json_build_object('listed', part.listed, 'coupon', part.coupon)), '[]')
  from ${billMembers} part where part.bill_id = bills.id)`;

const selectOpenBills = query((orm, $: { branchId: string }) =>
  orm
    .select({ bill: bills, parts: PRICING })
    .from(bills)
    .where(and(eq(bills.branchId, $.branchId), sql`${bills.status} = 'open'`)),
);

export async function showFloor(till: Till): Promise<Floor> {
  const { db, catalog, branchId, now } = till;
  const { hours, rooms } = branchIn(catalog, branchId);
  const [open, holds] = await Promise.all([
    selectOpenBills(db, { branchId }),
    holdsDuring(db, { branchId, startAt: now, endAt: now + DAY_MS }),
  ]);
  const summaries = open
    .map(({ bill, parts }) => billSummary(till, bill, parts))
    .sort((one, other) => one.startedAt.localeCompare(other.startedAt));
  return {
    businessDate: businessDateAt(hours, now),
    rooms: rooms.map((room) => {
      const next = holds.find(
        ({ roomId, lapsesAt }) => roomId === room.name && lapsesAt !== null && lapsesAt > now,
      );
      const billId = summaries.find(({ roomId }) => roomId === room.name)?.id ?? null;
      return { ...room, billId, nextBookingAt: next ? toIso(next.startAt) : null };
    }),
    bills: summaries,
  };
}

export async function findPaidBills(
  till: Till,
  search: RouteRequest<'GET /counter/bills'>['query'],
): Promise<{ items: BillSummary[]; next: string | null }> {
  const { db, catalog, branchId, now } = till;
  const { code, from, to, totalYen, cursor = 0, limit } = search;
  const date = search.date ?? businessDateAt(branchIn(catalog, branchId).hours, from ?? to ?? now);
  const rows = await db.orm
    .select({ bill: bills, parts: PRICING })
    .from(bills)
    .where(
      and(
        eq(bills.branchId, branchId),
        code === undefined ? eq(bills.businessDate, date) : eq(bills.id, billIdOfCode(code)),
        from === undefined ? undefined : gte(bills.visitedAt, from),
        to === undefined ? undefined : lte(bills.visitedAt, to),
        totalYen === undefined ? undefined : eq(PAID_TOTAL_YEN, totalYen),
      ),
    )
    .orderBy(desc(bills.visitedAt), bills.id)
    .limit(limit + 1)
    .offset(cursor);
  return pageAtOffset(
    rows.map(({ bill, parts }) => billSummary(till, bill, parts)),
    search,
  );
}
