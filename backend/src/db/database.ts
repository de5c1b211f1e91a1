import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

export type Orm = PgDatabase<PgQueryResultHKT>;

export const ORM_OPTIONS = { casing: 'snake_case' } as const;

export const MIGRATIONS = { migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)) };

/** The types whose text drizzle's columns read themselves: date and timestamptz. */
export const KEPT_AS_TEXT = [1082, 1184];

export interface Statement {
  name: string;
  text: string;
  values: unknown[];
}

export interface Outcome {
  rows: unknown[][];
}

export interface Queryable {
  orm: Orm;
  /** For `statements.ts`; all other code uses that or `orm`. */
  run(statement: Statement): Promise<Outcome>;
}

/**
 * Locks are taken in one order: bill, point accounts (by member id), branch, then anything else.
 * Inside a transaction use only the transaction: a call on the database would wait for it to end.
 */
export interface Transaction extends Queryable {
  /** Queues a write without waiting for it. If it fails, so does the transaction. */
  send(statement: Statement): void;
}

export interface Database extends Queryable {
  /** `work` may run more than once, so it must have no effect outside the transaction. */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
