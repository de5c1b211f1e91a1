import { taxInside } from '@karaoke/domain/bill-total';
import { businessDateAt } from '@karaoke/domain/business-day';
import type { DaySummary, Payment } from '@karaoke/domain/contract';
import { sumOf } from '@karaoke/domain/sum';
import type { IsoDate } from '@karaoke/domain/time';
import type { Tender } from '@karaoke/domain/vocabulary';
import { and, eq, sql } from 'drizzle-orm';
import { branchIn } from '../catalog/catalog';
import { query } from '../db/statements';
import type { Till } from './records';
import { billMembers, bills, PAID_TOTAL_YEN } from './tables';

const selectTakings = query((orm, $: { branchId: string; businessDate: IsoDate }) =>
  orm
    .select({
      status: bills.status,
      totalYen: PAID_TOTAL_YEN,
      guests: sql<number>`(${bills.receipt} ->> 'guests')::int`,
      couponYen: sql<number | null>`(${bills.receipt} -> 'total' -> 'coupon' ->> 'yen')::int`,
      manualDiscountYen: sql<number>`(${bills.receipt} -> 'total' ->> 'manualDiscountYen')::int`,
      payment: sql<Payment>`${bills.receipt} -> 'payment'`,
      pointsEarned: sql<number>`(
        select coalesce(sum(part.earned_points), 0)::int from ${billMembers} part where part.bill_id = bills.id)`,
    })
    .from(bills)
    .where(and(eq(bills.branchId, $.branchId), eq(bills.businessDate, $.businessDate))),
);

export async function summariseDay(
  { db, catalog, branchId, now }: Till,
  date?: IsoDate,
): Promise<DaySummary> {
  const businessDate = date ?? businessDateAt(branchIn(catalog, branchId).hours, now);
  const rows = await selectTakings(db, { branchId, businessDate });
  const paid = rows.filter(({ status }) => status === 'paid');
  const voided = rows.filter(({ status }) => status === 'voided');
  const coupons = paid.flatMap(({ couponYen }) => couponYen ?? []);
  const tenders = paid.flatMap(({ payment }) => payment.tenders);
  const takenBy = (kind: Tender): number => sumOf(tenders, ({ tender, yen }) => (tender === kind ? yen : 0));
  return {
    businessDate,
    bills: paid.length,
    guests: sumOf(paid, (bill) => bill.guests),
    totalYen: sumOf(paid, (bill) => bill.totalYen),
    taxYen: sumOf(paid, (bill) => taxInside(bill.totalYen)),
    tenders: { cash: takenBy('cash'), card: takenBy('card'), other: takenBy('other') },
    pointsSpent: sumOf(paid, (bill) => bill.payment.pointsUsed),
    pointsEarned: sumOf(paid, (bill) => bill.pointsEarned),
    coupons: { count: coupons.length, yen: sumOf(coupons, (yen) => yen) },
    manualDiscountYen: sumOf(paid, (bill) => bill.manualDiscountYen),
    voids: { count: voided.length, totalYen: sumOf(voided, (bill) => bill.totalYen) },
  };
}
