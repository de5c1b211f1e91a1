import type { BillTotal, CouponTerms } from '@karaoke/domain/bill-total';
import type { Bill, BillItem, Issuer, Payment } from '@karaoke/domain/contract';
import type { Stays } from '@karaoke/domain/stays';
import type { Instant } from '@karaoke/domain/time';
import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { branches } from '../catalog/tables';
import { instant, json } from '../db/columns';
import { members } from '../members/tables';

/** What a bill was paid with and for. It never changes, whatever happens to prices or settings later. */
export interface Receipt {
  total: BillTotal;
  payment: Payment;
  issuer: Issuer;
  guests: number;
  takenBy: string;
}

export const bills = pgTable(
  'bills',
  {
    id: uuid().primaryKey(),
    branchId: text()
      .notNull()
      .references(() => branches.id),
    status: text().$type<Bill['status']>().notNull(),
    stays: json<Stays>().notNull(),
    items: json<BillItem[]>().notNull(),
    manualDiscount: json<NonNullable<Bill['manualDiscount']>>(),
    roomId: text(),
    plannedMinutes: integer(),
    bookingId: uuid(),
    /** The voided bill that this one corrects, and what that was paid with. */
    correctionOfId: uuid(),
    paidBefore: json<Payment['tenders']>(),
    visitedAt: instant(),
    businessDate: date(),
    claimCode: text(),
    /** On an open corrected copy: the original's, if they had been raised above its guests. */
    places: integer(),
    receipt: json<Receipt>(),
    voided: json<{ at: Instant; by: string; reason: string }>(),
  },
  (table) => [
    index('bills_open_index')
      .on(table.branchId)
      .where(sql`${table.status} = 'open'`),
    index().on(table.branchId, table.businessDate, table.visitedAt),
    uniqueIndex().on(table.correctionOfId).where(isNotNull(table.correctionOfId)),
    uniqueIndex().on(table.bookingId).where(isNotNull(table.bookingId)),
  ],
);

export const PAID_TOTAL_YEN = sql<number>`(${bills.receipt} -> 'total' ->> 'totalYen')::int`;

/** A member's part in a bill: listed on it, spending on it, or claiming it. */
export const billMembers = pgTable(
  'bill_members',
  {
    billId: uuid()
      .notNull()
      .references(() => bills.id, { onDelete: 'cascade' }),
    /** No foreign key: a paid bill keeps the id of a deleted member. */
    memberId: uuid().notNull(),
    /** Gives member pricing and keeps a place to claim. */
    listed: boolean().notNull(),
    addedAt: instant().notNull(),
    spendUntil: instant(),
    /** On a corrected copy: what the member spent on the original. */
    carriedPoints: integer().notNull(),
    /** At most one member of a bill has one. Its terms are those at the scan. */
    coupon: json<CouponTerms & { code: string }>(),
    spentPoints: integer().notNull(),
    earnedPoints: integer(),
    /** The rate of the claim. On an open corrected copy it marks a member who had claimed the original. */
    multiplierHundredths: integer(),
    paidAt: instant(),
  },
  (table) => [
    primaryKey({ columns: [table.billId, table.memberId] }),
    index().on(table.memberId, table.paidAt),
  ],
);

/** Where each printed code leads: to its own bill or, after a correction, to the latest copy. */
export const claimCodes = pgTable(
  'claim_codes',
  { code: text().notNull().unique('claim_codes_code_random'), billId: uuid().notNull() },
  (table) => [index().on(table.billId)],
);

export const claimGuesses = pgTable('claim_guesses', {
  memberId: uuid()
    .primaryKey()
    .references(() => members.id, { onDelete: 'cascade' }),
  count: integer().notNull(),
  since: instant().notNull(),
});
