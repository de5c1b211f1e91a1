import { Refusal } from './refusal';
import { type Instant, SECOND_MS } from './time';

export interface Allowance {
  count: number;
  withinMs: number;
}

/** Distance in either direction, so that a clock that was set back locks nobody out for long. */
export function within(times: readonly Instant[], spanMs: number, now: Instant): Instant[] {
  return times.filter((at) => Math.abs(now - at) < spanMs);
}

/** Refuses while earlier attempts, oldest first, use up any of the allowances. */
export function checkAttempts(
  attempts: readonly Instant[],
  allowances: readonly Allowance[],
  now: Instant,
): void {
  const waitsMs = allowances.map(({ count, withinMs }) => {
    const blocking = within(attempts, withinMs, now).at(-count);
    return blocking === undefined ? 0 : blocking + withinMs - now;
  });
  const waitMs = Math.max(...waitsMs);
  if (waitMs > 0)
    throw new Refusal('too_many_requests', { retryAfterSeconds: Math.ceil(waitMs / SECOND_MS) });
}
