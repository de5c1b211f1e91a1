import { DrizzleQueryError } from 'drizzle-orm';

const MAX_RUNS = 5;
const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK = '40P01';

/** SQLSTATEs and socket errors that mean "not now" rather than "wrong". */
const OUTAGE_CODE = /^(08|53|57P|55P03|25P03|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** pg reports a lost connection and a pool's timeout without a code. */
const OUTAGE_MESSAGE = /^Connection terminated|not queryable|timeout exceeded when trying to connect/;

interface DriverError {
  message?: string;
  code?: string;
  constraint?: string;
}

function driverError(error: unknown): DriverError {
  return (error instanceof DrizzleQueryError ? error.cause : error) ?? {};
}

/** The unique constraint that a write ran into, if that is why it failed. */
export function violatedConstraint(error: unknown): string | undefined {
  const { code, constraint } = driverError(error);
  return code === UNIQUE_VIOLATION ? constraint : undefined;
}

/** Whether a write failed because the member whom it was for had just been deleted. */
export function isMemberGone(error: unknown): boolean {
  const { code, constraint = '' } = driverError(error);
  return code === FOREIGN_KEY_VIOLATION && constraint.endsWith('_members_id_fk');
}

export function isOutage(error: unknown): boolean {
  const { code = '', message = '' } = driverError(error);
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message);
}

/** Runs a transaction again after a deadlock, or when a number drawn for a `*_random` constraint was taken. */
export async function rerunOnCollision<T>(run: () => Promise<T>): Promise<T> {
  for (let runs = 1; ; runs++) {
    try {
      return await run();
    } catch (error) {
      const collided = driverError(error).code === DEADLOCK || violatedConstraint(error)?.endsWith('_random');
      if (!collided || runs === MAX_RUNS) throw error;
    }
  }
}
