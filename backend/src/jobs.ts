import { clearOldSignInStates } from './auth/codes';
import { clearUnfinishedSignUps } from './auth/sessions';
import { settleAllNoShows } from './bookings/holds';
import { clearOldTokens } from './cards/tokens';
import { clearOldIdempotencyRecords } from './http/idempotency';
import { expireDuePoints } from './points/expiry';
import { addUpAccountChanges } from './points/outstanding';
import type { Services } from './services';
import { clearOldStaffSessions } from './staff/sessions';

const JOBS = [
  settleAllNoShows,
  expireDuePoints,
  addUpAccountChanges,
  clearOldTokens,
  clearOldIdempotencyRecords,
  clearOldSignInStates,
  clearUnfinishedSignUps,
  clearOldStaffSessions,
];

/**
 * Housekeeping. Safe in any number of processes at once, and no answer of the API depends on it.
 * Every job has its turn, and the failures are thrown together at the end.
 */
export async function runScheduledWork({ db, now }: Pick<Services, 'db' | 'now'>): Promise<void> {
  const failures: unknown[] = [];
  for (const job of JOBS) await job(db, now()).catch((error: unknown) => failures.push(error));
  if (failures.length > 0) throw new AggregateError(failures, 'Scheduled work failed');
}
