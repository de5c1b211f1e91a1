import { dateOf, type Instant } from '@karaoke/domain/time';
import { lt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { query } from '../db/statements';
import { LockedAccount } from './locked-account';
import { pointAccounts } from './tables';

const BATCH_SIZE = 200;

// Skipping locked rows lets every process run this at once, and whoever holds a row settles it anyway.
const lockDueAccounts = query((orm, $: { today: string }) =>
  orm
    .select()
    .from(pointAccounts)
    .where(lt(pointAccounts.dueAfter, $.today))
    .orderBy(pointAccounts.dueAfter)
    .limit(BATCH_SIZE)
    .for('no key update', { skipLocked: true }),
);

/** Writes the expiry entries of members who have not been back. No answer of the API depends on it. */
export async function expireDuePoints(db: Database, now: Instant): Promise<void> {
  let settled: LockedAccount[];
  do {
    settled = await db.transaction(async (tx) =>
      (await lockDueAccounts(tx, { today: dateOf(now) })).map((row) => new LockedAccount(tx, row, now)),
    );
  } while (settled.length === BATCH_SIZE);
}
