import type { Queryable, Statement, Transaction } from './database';

/** Runs `work` with a transaction that queues its writes, and succeeds only if all of them do. */
export async function withQueuedWrites<T>(
  connection: Queryable & { finish?: () => Promise<void> },
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const writes: Promise<unknown>[] = [];
  const failures: unknown[] = [];
  const track = (write: Promise<unknown>): void =>
    void writes.push(write.catch((error) => failures.push(error)));
  let open = true;
  const send = (statement: Statement): void => {
    if (!open) throw new Error('The transaction has ended');
    track(connection.run(statement));
  };
  try {
    const result = await work({ orm: connection.orm, run: connection.run, send });
    if (connection.finish) track(connection.finish());
    await Promise.all(writes);
    if (failures.length === 0) return result;
  } catch (error) {
    failures.push(error);
  } finally {
    open = false;
  }
  // Whatever follows a failed write fails because of it, so the first failure is the cause.
  throw failures[0];
}
