import type pg from 'pg';
import { Batch } from './batch';
import type { Queryable } from './database';
import { isOutage } from './errors';

/** Enough to share the cost of a trip, and few enough that PostgreSQL and this process work side by side. */
const STATEMENTS_PER_BATCH = 8;

/**
 * Runs statements outside any transaction. Reads that requests make in the same turn of the event loop share a
 * trip, and each still sees what was committed when it ran. Inserts that skip a conflict share a trip of their
 * own, and its commit. Any other write goes alone, since it may wait for a lock.
 */
export function pooledRunner(pool: pg.Pool): Queryable['run'] {
  function send(batch: Batch): void {
    pool.connect((error, client, release) => {
      if (!client) return batch.handleError(error as Error);
      batch.onEnd = release;
      client.query(batch);
    });
  }

  const alone: Queryable['run'] = (statement) => {
    const batch = new Batch();
    const outcome = batch.add(statement);
    send(batch);
    return outcome;
  };

  function sharedTrips(): Queryable['run'] {
    let batch: Batch | undefined;
    function depart(): void {
      if (batch) send(batch);
      batch = undefined;
    }
    return (statement) => {
      if (!batch) setImmediate(depart);
      const outcome = (batch ??= new Batch()).add(statement);
      if (batch.size === STATEMENTS_PER_BATCH) depart();
      // The failure may have been another request's, and has undone the whole batch.
      return outcome.catch((error: unknown) => (isOutage(error) ? Promise.reject(error) : alone(statement)));
    };
  }

  const [read, insert] = [sharedTrips(), sharedTrips()];
  return (statement) => {
    if (statement.text.startsWith('select')) return read(statement);
    return statement.text.includes('on conflict do nothing') ? insert(statement) : alone(statement);
  };
}
