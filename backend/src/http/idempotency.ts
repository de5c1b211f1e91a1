import { Refusal } from '@karaoke/domain/refusal';
import { DAY_MS, type Instant } from '@karaoke/domain/time';
import { eq, lt } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database';
import { violatedConstraint } from '../db/errors';
import { command, queryOne, wholeRow } from '../db/statements';
import { digest } from '../secrets';
import { idempotencyRecords } from './tables';

const KEEP_MS = 30 * DAY_MS;

export interface RepeatableWrite<Reply, Outcome> {
  /** Throwing a refusal undoes the transaction. Returning one commits it first, to count a failed try. */
  run: (tx: Transaction) => Promise<Reply | Refusal>;
  /** What to store of the reply: ids and figures, no personal data. */
  remember: (reply: Reply) => Outcome;
  recall: (outcome: Outcome) => Reply | Promise<Reply>;
}

/** Runs a write in a transaction, at most once per idempotency key. */
export type Once = <Reply, Outcome>(write: RepeatableWrite<Reply, Outcome>) => Promise<Reply>;

export interface KeyedRequest {
  /** The caller, the route and the key. */
  scope: string;
  content: unknown;
}

const insertRecord = command((orm, $: typeof idempotencyRecords.$inferSelect) =>
  orm.insert(idempotencyRecords).values(wholeRow(idempotencyRecords, $)),
);

const findRecord = queryOne((orm, $: { keyHash: string }) =>
  orm.select().from(idempotencyRecords).where(eq(idempotencyRecords.keyHash, $.keyHash)),
);

function orThrow<Reply>(reply: Reply | Refusal): Reply {
  if (reply instanceof Refusal) throw reply;
  return reply;
}

/**
 * A first request pays for no look-up: its record is simply stored with the write. A repeat is either refused
 * by the rules or runs into that record, and in both cases is undone and answered from the record.
 */
export function onceFor(db: Database, now: Instant, request?: KeyedRequest): Once {
  return async <Reply, Outcome>({
    run,
    remember,
    recall,
  }: RepeatableWrite<Reply, Outcome>): Promise<Reply> => {
    if (!request) return orThrow(await db.transaction(run));
    const keyHash = digest(request.scope);
    const requestHash = digest(JSON.stringify(request.content));
    try {
      return orThrow(
        await db.transaction(async (tx) => {
          const reply = await run(tx);
          if (!(reply instanceof Refusal))
            insertRecord(tx, { keyHash, requestHash, outcome: remember(reply), at: now });
          return reply;
        }),
      );
    } catch (error) {
      const mayBeRepeat = error instanceof Refusal || violatedConstraint(error) !== undefined;
      const first = mayBeRepeat ? await findRecord(db, { keyHash }) : undefined;
      if (!first) throw error;
      if (first.requestHash !== requestHash) throw new Refusal('idempotency_mismatch');
      return recall(first.outcome as Outcome);
    }
  };
}

export async function clearOldIdempotencyRecords(db: Database, now: Instant): Promise<void> {
  await db.orm.delete(idempotencyRecords).where(lt(idempotencyRecords.at, now - KEEP_MS));
}
