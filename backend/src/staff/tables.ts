import type { Instant } from '@karaoke/domain/time';
import type { StaffRole } from '@karaoke/domain/vocabulary';
import { type Column, type SQL, sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { branches } from '../catalog/tables';
import { instant, json } from '../db/columns';

export const staff = pgTable(
  'staff',
  {
    id: uuid().primaryKey(),
    login: text().notNull().unique('staff_login_unique'),
    passwordHash: text().notNull(),
    role: text().$type<StaffRole>().notNull(),
    branchId: text().references(() => branches.id),
    active: boolean().notNull(),
  },
  (table) => [
    check('staff_branch_fits_role', sql`(${table.role} = 'operator') = (${table.branchId} is null)`),
  ],
);

export const staffSessions = pgTable(
  'staff_sessions',
  {
    tokenHash: text().primaryKey(),
    staffId: uuid()
      .notNull()
      .references(() => staff.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.staffId)],
);

/** Tries at one login from one address since its last success. */
export const staffSignInTries = pgTable('staff_sign_in_tries', {
  sourceHash: text().primaryKey(),
  tries: json<Instant[]>().notNull(),
  updatedAt: instant().notNull(),
});

/** Who did what, when and why. `details` holds no personal data of members. */
export const staffLog = pgTable(
  'staff_log',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    login: text().notNull(),
    /** As `bill.void`: the kind of subject, then what was done to it. */
    action: text().notNull(),
    subjectId: text().notNull(),
    reason: text(),
    details: json<Record<string, unknown>>().notNull(),
  },
  (table) => [
    index().on(table.subjectId),
    index().on(table.login, table.id),
    index('staff_log_subject_index').on(subjectIn(table.action), table.id),
  ],
);

/** The `bill` of `bill.void`. */
export function subjectIn(action: Column): SQL<string> {
  return sql`split_part(${action}, '.', 1)`;
}
