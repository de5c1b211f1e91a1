import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { Batch } from './batch';
import {
  type Database,
  MIGRATIONS,
  ORM_OPTIONS,
  type Queryable,
  type Statement,
  type Transaction,
} from './database';
import { rerunOnCollision } from './errors';
import { pooledRunner } from './pooled';
import { withQueuedWrites } from './queued-writes';

const POOL_SIZE = 16;
const WAIT_MS = 8000;
const MIGRATION_WAIT_MS = 3000;
/** Frees the locks of an API process that hangs or loses its network in mid-transaction. */
const IDLE_IN_TRANSACTION_MS = 30_000;

const BEGIN: Statement = { name: 'begin', text: 'begin', values: [] };
const COMMIT: Statement = { name: 'commit', text: 'commit', values: [] };

type Session = Queryable & { finish(): Promise<void> };

const sessionByClient = new WeakMap<pg.PoolClient, Session>();

/** Holds statements back until the code in hand has to wait, and then sends them as one batch. */
function sessionOn(client: pg.PoolClient): Session {
  let batch: Batch | undefined;
  function flush(): void {
    if (batch) client.query(batch);
    batch = undefined;
  }
  const run: Batch['add'] = (statement) => {
    if (!batch) process.nextTick(flush);
    return (batch ??= new Batch()).add(statement);
  };
  // Drizzle only calls `query`, and what it sends must not overtake the batch.
  const query = (config: pg.QueryConfig, values: unknown[]): Promise<unknown> => {
    flush();
    return client.query(config, values);
  };
  return {
    orm: drizzle({ client: { query } as pg.PoolClient, ...ORM_OPTIONS }),
    run,
    async finish() {
      if ((await run(COMMIT)).command !== 'COMMIT') throw new Error('The transaction was rolled back');
    },
  };
}

async function transact<T>(pool: pg.Pool, work: (tx: Transaction) => Promise<T>): Promise<T> {
  const client = await pool.connect();
  const session = sessionByClient.get(client) ?? sessionOn(client);
  sessionByClient.set(client, session);
  try {
    const result = await withQueuedWrites(session, (tx) => {
      tx.send(BEGIN);
      return work(tx);
    });
    client.release();
    return result;
  } catch (error) {
    // Not through `run`: in a batch, it would be skipped after a write that fails.
    await session.orm.execute(sql`rollback`).then(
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
    // While a migration waits for a table, say behind a dump, every running server waits behind it.
    await client.query(`set lock_timeout = ${MIGRATION_WAIT_MS}`);
    await rerunOnCollision(() => migrate(drizzle({ client }), MIGRATIONS));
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
    run: pooledRunner(pool),
    transaction: (work) => rerunOnCollision(() => transact(pool, work)),
    close: () => pool.end(),
  };
}
