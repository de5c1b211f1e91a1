import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';
import { members } from '../members/tables';

/** Replaced tokens stay for a while, so that the till can say why one is refused. */
export const cardTokens = pgTable(
  'card_tokens',
  {
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    /** Counts up per member, so two requests at once cannot both issue the next token. */
    serial: integer().notNull(),
    token: text().notNull().unique('card_tokens_token_random'),
    issuedAt: instant().notNull(),
    billId: uuid(),
    used: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.serial] }),
    index().on(table.billId).where(isNotNull(table.billId)),
    index().on(table.issuedAt),
  ],
);
