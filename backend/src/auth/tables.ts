import type { SignInState } from '@karaoke/domain/sign-in';
import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, json } from '../db/columns';
import { members } from '../members/tables';

export const signInStates = pgTable('sign_in_states', {
  emailHash: text().primaryKey(),
  state: json<SignInState>().notNull(),
  updatedAt: instant().notNull(),
});

/** A session has a member or, until the profile is made, the address that was verified. */
export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    memberId: uuid().references(() => members.id, { onDelete: 'cascade' }),
    pendingEmail: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.memberId),
    index().on(table.pendingEmail).where(isNotNull(table.pendingEmail)),
  ],
);
