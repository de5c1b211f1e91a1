import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, json } from '../db/columns';

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    /** Of the caller, the route and the key. */
    keyHash: text().primaryKey(),
    requestHash: text().notNull(),
    /** Ids and figures; never personal data. */
    outcome: json<unknown>().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.at)],
);
