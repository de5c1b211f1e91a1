import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import {
  type Database,
  MIGRATIONS,
  type Orm,
  ORM_OPTIONS,
  type Statement,
  type Transaction,
} from './database';
import { rerunOnCollision } from './errors';
import { withQueuedWrites } from './queued-writes';

const POOL_SIZE = 16;
const WAIT_MS = 8000;
/** Frees the locks of an API process that hangs or loses its network in mid-transaction. */
const IDLE_IN_TRANSACTION_MS = 30_000;

const ormByClient = new WeakMap<pg.PoolClient, Orm>();

/** Holds the socket's writes until this turn of the event loop ends, so that a batch leaves as one packet. */
function gather(client: pg.PoolClient): void {
  const { stream } = (client as unknown as pg.Client).connection;
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
}

async function transact<T>(pool: pg.Pool, work: (tx: Transaction) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  const orm = ormByClient.get(client) ?? drizzle({ client, ...ORM_OPTIONS });
  ormByClient.set(client, orm);
  const run = (statement: Statement | string): Promise<pg.QueryResult> => {
    gather(client);
    return client.query(statement);
  };
  const finish = async (): Promise<void> => {
    const { command } = await run('commit');
    if (command !== 'COMMIT') throw new Error('The transaction was rolled back');
  };
  try {
    const result = await withQueuedWrites({ orm, run, finish }, (tx) => {
      tx.send({ name: 'begin', text: 'begin', values: [] });
      return work(tx);
    });
    client.release();
    return result;
  } catch (error) {
    await run('rollback').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}

async function migrateAlone(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: WAIT_MS });
  client.on('error', () => undefined);
  await client.connect();
  try {
    // Held until the connection ends, so processes that start together migrate one after another.
    await client.query("select pg_advisory_lock(hashtext('karaoke migrations'))");
    await migrate(drizzle({ client }), MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** Connects to a PostgreSQL server and brings its schema up to date. */
export async function openPostgres(connectionString: string): Promise<Database> {
  await migrateAlone(connectionString);
  const pool = new pg.Pool({
    connectionString,
    pipeline: true,
    max: POOL_SIZE,
    idleTimeoutMillis: 0,
    keepAlive: true,
    connectionTimeoutMillis: WAIT_MS,
    lock_timeout: WAIT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_MS,
  });
  // A lost connection fails the queries on it and leaves the pool; unheard, its event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return {
    orm: drizzle({ client: pool, ...ORM_OPTIONS }),
    transaction: (work) => rerunOnCollision(() => transact(pool, work)),
    close: () => pool.end(),
  };
}
