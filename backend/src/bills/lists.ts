import { businessDateAt } from '@karaoke/domain/business-day';
import type { BillSummary, Floor, RouteRequest } from '@karaoke/domain/contract';
import { DAY_MS, type Instant, type IsoDate, toIso } from '@karaoke/domain/time';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { holdsDuring } from '../bookings/holds';
import { branchIn } from '../catalog/catalog';
import { timestamp } from '../db/columns';
import { query } from '../db/statements';
import { pageAtOffset } from '../http/records';
import { billIdOfCode } from './claims';
import type { PartRow, Till } from './records';
import { billMembers, bills, PAID_TOTAL_YEN } from './tables';
import { billSummary, totalOf } from './view';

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
    .map(({ bill, parts }) =>
      billSummary(bill, totalOf(till, bill, parts).totalYen, parts.filter(({ listed }) => listed).length),
    )
    .sort((one, other) => one.startedAt.localeCompare(other.startedAt));
  return {
    businessDate: businessDateAt(hours, now),
    rooms: rooms.map(({ name, capacity, machine }) => {
      const next = holds.find(
        ({ roomId, lapsesAt }) => roomId === name && lapsesAt !== null && lapsesAt > now,
      );
      const billId = summaries.find(({ roomId }) => roomId === name)?.id ?? null;
      return { name, capacity, machine, billId, nextBookingAt: next ? toIso(next.startAt) : null };
    }),
    bills: summaries,
  };
}

interface PaidSearch {
  branchId: string;
  date: IsoDate;
  code: string;
  /** The filters that staff left empty are null. */
  from: Instant | null;
  to: Instant | null;
  totalYen: number | null;
  offset: number;
  limit: number;
}

function paidBillsWhere(found: ($: PaidSearch) => SQL) {
  const { id, status, stays, roomId, plannedMinutes, correctionOfId, visitedAt, claimCode } = bills;
  return query((orm, $: PaidSearch) =>
    orm
      .select({
        bill: { id, status, stays, roomId, plannedMinutes, correctionOfId, visitedAt, claimCode },
        totalYen: PAID_TOTAL_YEN,
        memberCount: sql<number>`(
          select count(*)::int from ${billMembers} part where part.bill_id = bills.id and part.listed)`,
      })
      .from(bills)
      .where(
        and(
          eq(bills.branchId, $.branchId),
          found($),
          sql`(${visitedAt} between ${timestamp($.from)} and ${timestamp($.to)}) is not false`,
          sql`(${$.totalYen}::int is null or ${PAID_TOTAL_YEN} = ${$.totalYen})`,
        ),
      )
      .orderBy(desc(visitedAt), id)
      .limit($.limit)
      .offset($.offset),
  );
}

const paidBillsOfDay = paidBillsWhere(($) => eq(bills.businessDate, $.date));
const paidBillsByCode = paidBillsWhere(($) => eq(bills.id, billIdOfCode($.code)));

export async function findPaidBills(
  till: Till,
  search: RouteRequest<'GET /counter/bills'>['query'],
): Promise<{ items: BillSummary[]; next: string | null }> {
  const { db, catalog, branchId, now } = till;
  const { code = '', from = null, to = null, totalYen = null, cursor: offset = 0, limit } = search;
  const date = search.date ?? businessDateAt(branchIn(catalog, branchId).hours, from ?? to ?? now);
  const select = code ? paidBillsByCode : paidBillsOfDay;
  const rows = await select(db, { branchId, date, code, from, to, totalYen, offset, limit: limit + 1 });
  return pageAtOffset(
    rows.map((row) => billSummary(row.bill, row.totalYen, row.memberCount)),
    search,
  );
}
