/**
 * Statements that are built once and prepared once per connection. A builder gets `$`, whose fields are
 * placeholders typed as the values that they stand for: pass them to drizzle, and never compute with them.
 */
import { fillPlaceholders, getTableColumns, type Query, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import { type Orm, ORM_OPTIONS, type Queryable, type Transaction } from './database';

interface Prepared<Rows> {
  execute(values?: Record<string, unknown>): Promise<Rows>;
}

const PLACEHOLDERS = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });
const OFFLINE_ORM: Orm = drizzle.mock(ORM_OPTIONS);
let statementCount = 0;

/** A statement whose rows are awaited. Those awaited together with `Promise.all` travel together, in order. */
export function query<Args extends object, Rows>(
  build: (orm: Orm, $: Args) => { prepare(name: string): Prepared<Rows> },
): (db: Queryable, args: Args) => Promise<Rows> {
  const name = `q${++statementCount}`;
  const preparedByOrm = new WeakMap<Orm, Prepared<Rows>>();
  return ({ orm }, args) => {
    const prepared = preparedByOrm.get(orm) ?? build(orm, PLACEHOLDERS as Args).prepare(name);
    preparedByOrm.set(orm, prepared);
    return prepared.execute(args as Record<string, unknown>);
  };
}

/** A query that finds one row or none. */
export function queryOne<Args extends object, Row>(
  build: (orm: Orm, $: Args) => { prepare(name: string): Prepared<Row[]> },
): (db: Queryable, args: Args) => Promise<Row | undefined> {
  const run = query(build);
  return async (db, args) => (await run(db, args))[0];
}

/** A write that is queued, and travels with the next query or with the commit. */
export function command<Args extends object>(
  build: (orm: Orm, $: Args) => { toSQL(): Query },
): (tx: Transaction, args: Args) => void {
  const name = `c${++statementCount}`;
  const { sql: text, params } = build(OFFLINE_ORM, PLACEHOLDERS as Args).toSQL();
  return (tx, args) =>
    tx.send({ name, text, values: fillPlaceholders(params, args as Record<string, unknown>) });
}

/** A placeholder for each column of a table, to write a whole row. */
export function wholeRow<Table extends PgTable>(
  table: Table,
  $: Table['$inferSelect'],
): Table['$inferSelect'] {
  return Object.fromEntries(Object.keys(getTableColumns(table)).map((key) => [key, $[key]])) as typeof $;
}
