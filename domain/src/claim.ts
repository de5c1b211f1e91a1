import { within } from './attempts';
import { CLAIM } from './limits';
import { Refusal } from './refusal';
import { HOUR_MS, type Instant, SECOND_MS } from './time';

export interface ClaimableBill {
  voided: boolean;
  visitedAt: Instant;
  places: number;
  /** Who is listed on the bill or has claimed it. Each of them takes up a place. */
  holders: readonly { memberId: string; earnedPoints: number | null }[];
}

/** A member's unknown codes in the hour that began with the first of them. */
export interface Guesses {
  count: number;
  since: Instant;
}

export function claimDeadline(visitedAt: Instant): Instant {
  return visitedAt + CLAIM.windowHours * HOUR_MS;
}

/** Refuses a claim, or answers with the bill's places, which grow when the chain has lifted the limit. */
export function judgeClaim(
  bill: ClaimableBill,
  memberId: string,
  limitClaims: boolean,
  now: Instant,
): number {
  const own = bill.holders.find((holder) => holder.memberId === memberId);
  if (bill.voided) throw new Refusal('bill_voided');
  if (own && own.earnedPoints !== null) throw new Refusal('already_claimed', { points: own.earnedPoints });
  if (now > claimDeadline(bill.visitedAt)) throw new Refusal('claim_period_ended');
  if (own || bill.holders.length < bill.places) return bill.places;
  if (limitClaims) throw new Refusal('claim_places_taken');
  return bill.holders.length + 1;
}

function stillCount(guesses: Guesses | undefined, now: Instant): guesses is Guesses {
  return guesses !== undefined && within([guesses.since], HOUR_MS, now).length > 0;
}

export function checkGuesses(guesses: Guesses | undefined, now: Instant): void {
  if (!stillCount(guesses, now) || guesses.count < CLAIM.unknownCodesPerHour) return;
  const retryAfterSeconds = Math.ceil((guesses.since + HOUR_MS - now) / SECOND_MS);
  throw new Refusal('too_many_requests', { retryAfterSeconds });
}

export function addGuess(guesses: Guesses | undefined, now: Instant): Guesses {
  return stillCount(guesses, now)
    ? { count: guesses.count + 1, since: guesses.since }
    : { count: 1, since: now };
}
