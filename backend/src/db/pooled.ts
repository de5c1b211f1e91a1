import type pg from 'pg';
import { Batch } from './batch';
import type { Outcome, Queryable, Statement } from './database';
import { isOutage } from './errors';

/** Enough to share the cost of a trip, and few enough that PostgreSQL and this process work side by side. */
const READS_PER_BATCH = 8;

/**
 * Runs statements outside any transaction. Reads that requests make in the same turn of the event loop share a
 * trip, and each still sees what was committed when it ran. A write goes alone, since it may wait for a lock.
 */
export function pooledRunner(pool: pg.Pool): Queryable['run'] {
  let reads: Batch | undefined;

  function send(batch: Batch): void {
    pool.connect((error, client, release) => {
      if (!client) return batch.handleError(error as Error);
      batch.onEnd = release;
      client.query(batch);
    });
  }

  function alone(statement: Statement): Promise<Outcome> {
    const batch = new Batch();
    const outcome = batch.add(statement);
    send(batch);
    return outcome;
  }

  function sendReads(): void {
    if (reads) send(reads);
    reads = undefined;
  }

  return (statement) => {
    if (!statement.text.startsWith('select')) return alone(statement);
    if (!reads) setImmediate(sendReads);
    const outcome = (reads ??= new Batch()).add(statement);
    if (reads.size === READS_PER_BATCH) sendReads();
    // The failure may have been another request's.
    return outcome.catch((error: unknown) => (isOutage(error) ? Promise.reject(error) : alone(statement)));
  };
}
