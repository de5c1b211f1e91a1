import type { Instant } from '@karaoke/domain/time';
import { and, desc, eq, gte, isNull, type SQL, sql } from 'drizzle-orm';
import { timestamp } from '../db/columns';
import { command, query } from '../db/statements';
import { billMembers, bills } from './tables';

/** The paid bills that list a member, newest first. */
export const listedBillsSince = query((orm, $: { memberId: string; since: Instant }) =>
  orm
    .select({
      billId: billMembers.billId,
      branchId: bills.branchId,
      paidAt: sql`${billMembers.paidAt}`.mapWith(billMembers.paidAt) as SQL<Instant>,
      spentPoints: billMembers.spentPoints,
      earnedPoints: billMembers.earnedPoints,
    })
    .from(billMembers)
    .innerJoin(bills, eq(bills.id, billMembers.billId))
    .where(
      and(
        eq(billMembers.memberId, $.memberId),
        gte(billMembers.paidAt, timestamp($.since)),
        billMembers.listed,
        eq(bills.status, 'paid'),
      ),
    )
    .orderBy(desc(billMembers.paidAt)),
);

/** Takes a deleted member off open bills, and gives up the places that they had not claimed. */
export const unlistEverywhere = command((orm, $: { memberId: string }) =>
  orm
    .update(billMembers)
    .set({ listed: false, spendUntil: null, coupon: null })
    .where(and(eq(billMembers.memberId, $.memberId), isNull(billMembers.earnedPoints))),
);
