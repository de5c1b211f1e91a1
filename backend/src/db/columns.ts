import { type Instant, toIso } from '@karaoke/domain/time';
import { type Param, sql } from 'drizzle-orm';
import { customType, type PgCustomColumnBuilder, type ConvertCustomConfig } from 'drizzle-orm/pg-core';

/** A write stores the same moment in most of its rows. */
let last = { at: 0, text: toIso(0) };

// Drizzle hands a prepared statement's nulls to `toDriver` too.
function toTimestamp(at: Instant | null): string | null {
  if (at === null) return null;
  if (at !== last.at) last = { at, text: toIso(at) };
  return last.text;
}

export const instant = customType<{ data: Instant; driverData: string | null }>({
  dataType: () => 'timestamp with time zone',
  toDriver: toTimestamp,
  fromDriver: (text) => Date.parse(String(text)),
});

/** An instant to compare a column with in a prepared statement, where drizzle does not know the type. */
export function timestamp(at: Instant | null): Param {
  return sql.param(at, { mapToDriverValue: toTimestamp });
}

/** Like drizzle's `jsonb`, but null stays SQL's null. */
export function json<T>(): PgCustomColumnBuilder<
  ConvertCustomConfig<'', { data: T; driverData: string | null }>
> {
  return customType<{ data: T; driverData: string | null }>({
    dataType: () => 'jsonb',
    toDriver: (value) => (value === null ? null : JSON.stringify(value)),
  })();
}
