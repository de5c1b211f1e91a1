import type { Lot, MovementKind } from '@karaoke/domain/ledger';
import { isNotNull } from 'drizzle-orm';
import { bigint, boolean, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, json } from '../db/columns';

/** What a member's entries add up to. Its row lock guards all that is the member's: points, coupons, bookings. */
export const pointAccounts = pgTable(
  'point_accounts',
  {
    /** No foreign key: the ledger outlives a deleted member. */
    memberId: uuid().primaryKey(),
    balance: bigint({ mode: 'number' }).notNull(),
    lots: json<readonly Lot[]>().notNull(),
    entryCount: integer().notNull(),
    /** The time of the last write. Entries never go back before it, whatever a server's clock says. */
    settledAt: instant().notNull(),
    /** The last day of the first lot, for the expiry run. */
    dueAfter: date(),
    closed: boolean().notNull(),
  },
  (table) => [index().on(table.dueAfter).where(isNotNull(table.dueAfter))],
);

/** Append-only, which a trigger enforces. */
export const pointEntries = pgTable(
  'point_entries',
  {
    memberId: uuid().notNull(),
    /** Counts up from 1 per member. Two writers that somehow read the same balance would collide here. */
    serial: integer().notNull(),
    kind: text().$type<MovementKind>().notNull(),
    points: bigint({ mode: 'number' }).notNull(),
    balance: bigint({ mode: 'number' }).notNull(),
    at: instant().notNull(),
    billId: uuid(),
    branchId: text(),
    claimCode: text(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.serial] })],
);

/** What all accounts held, by the month in which it expires, before the changes below. */
export const pointTotals = pgTable('point_totals', {
  /** As `2028-01`, or `owed` for negative balances. */
  month: text().primaryKey(),
  points: bigint({ mode: 'number' }).notNull(),
  members: integer().notNull(),
});

/**
 * Each write to an account, until it is added to the totals. A trigger notes it here, which takes a claim a
 * fraction of the time that adding up would, and makes it wait for no other.
 */
export const accountChanges = pgTable('account_changes', {
  /** -1 for the account as it was, and 1 for what it became. */
  sign: integer().notNull(),
  balance: bigint({ mode: 'number' }),
  lots: json<readonly Lot[]>(),
});
