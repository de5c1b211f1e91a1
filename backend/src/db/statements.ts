/**
 * Statements that are built once and prepared once per connection. A builder gets `$`, whose fields are
 * placeholders typed as the values that they stand for: pass them to drizzle, and never compute with them.
 */
import { getTableColumns, is, Param, Placeholder, type Query, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgTable } from 'drizzle-orm/pg-core';
import { type Orm, ORM_OPTIONS, type Queryable, type Statement, type Transaction } from './database';
import { rowReader, type Selection } from './rows';

interface Prepared<Rows> {
  execute(values?: Record<string, unknown>): Promise<Rows>;
  getQuery(): Query;
}

type Values = Record<string, unknown>;

const PLACEHOLDERS = new Proxy({}, { get: (_, name: string) => sql.placeholder(name) });
const OFFLINE_ORM: Orm = drizzle.mock(ORM_OPTIONS);
let statementCount = 0;

function valueIn(args: Values, { name }: Placeholder): unknown {
  if (!(name in args)) throw new Error(`No value for the placeholder ${name}`);
  return args[name];
}

function fillerOf(param: unknown): (args: Values) => unknown {
  if (is(param, Placeholder)) return (args) => valueIn(args, param);
  if (!is(param, Param) || !is(param.value, Placeholder)) return () => param;
  const { encoder, value } = param;
  return (args) => encoder.mapToDriverValue(valueIn(args, value));
}

/** Works out once what drizzle would work out at each call. */
function compile({ sql: text, params }: Query): (args: object) => Statement {
  const name = `s${++statementCount}`;
  const fillers = params.map(fillerOf);
  return (args) => ({ name, text, values: fillers.map((fill) => fill(args as Values)) });
}

function reading<Args extends object, Rows, Result>(
  build: (orm: Orm, $: Args) => { prepare(name: string): Prepared<Rows> },
  pick: (rows: Rows) => Result,
): (db: Queryable, args: Args) => Promise<Result> {
  const prepared = build(OFFLINE_ORM, PLACEHOLDERS as Args).prepare('');
  const statementFor = compile(prepared.getQuery());
  const read = rowReader(prepared as Selection);
  return async (db, args) => pick((await db.run(statementFor(args))).rows.map(read) as Rows);
}

/**
 * A statement whose rows are awaited. In a transaction, those awaited together with `Promise.all` travel
 * together, in order.
 */
export function query<Args extends object, Rows>(
  build: (orm: Orm, $: Args) => { prepare(name: string): Prepared<Rows> },
): (db: Queryable, args: Args) => Promise<Rows> {
  return reading(build, (rows) => rows);
}

/** A query that finds one row or none. */
export function queryOne<Args extends object, Row>(
  build: (orm: Orm, $: Args) => { prepare(name: string): Prepared<Row[]> },
): (db: Queryable, args: Args) => Promise<Row | undefined> {
  return reading(build, (rows) => rows[0]);
}

/** A write that is queued, and travels with the next query or with the commit. */
export function command<Args extends object>(
  build: (orm: Orm, $: Args) => { toSQL(): Query },
): (tx: Transaction, args: Args) => void {
  const statementFor = compile(build(OFFLINE_ORM, PLACEHOLDERS as Args).toSQL());
  return (tx, args) => tx.send(statementFor(args));
}

/** A placeholder for each column of a table, to write a whole row. */
export function wholeRow<Table extends PgTable>(
  table: Table,
  $: Table['$inferSelect'],
): Table['$inferSelect'] {
  return Object.fromEntries(Object.keys(getTableColumns(table)).map((key) => [key, $[key]])) as typeof $;
}

/** What an upsert sets to replace a row: each column but those of the key, from the row that was offered. */
export function offeredRow<Table extends PgTable>(
  table: Table,
  ...key: (keyof Table['$inferSelect'])[]
): Record<string, SQL> {
  const fields = Object.keys(getTableColumns(table)).filter((field) => !key.includes(field));
  return Object.fromEntries(
    fields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]),
  );
}
