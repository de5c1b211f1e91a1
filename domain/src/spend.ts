import { invalid, Refusal } from './refusal';
import { sumOf } from './sum';
import type { Instant } from './time';

/** A member on an open bill, and what entitles them to spend on it. */
export interface Spender {
  memberNo: string;
  balance: number;
  /** Set by a scan that may spend. */
  spendUntil: Instant | null;
  /** On a corrected copy: what they spent on the original, which needs no new scan. */
  carriedPoints: number;
}

export function hasLiveScan({ spendUntil }: Pick<Spender, 'spendUntil'>, now: Instant): boolean {
  return spendUntil !== null && now <= spendUntil;
}

function allowance(spender: Spender, now: Instant): number {
  return hasLiveScan(spender, now) ? Infinity : spender.carriedPoints;
}

export function canSpend(spender: Spender, now: Instant): boolean {
  return allowance(spender, now) > 0;
}

export function spendablePoints(spender: Spender, now: Instant): number {
  return Math.max(0, Math.min(spender.balance, allowance(spender, now)));
}

/** Checks the points that a till wants to take, and answers with each member's share. */
export function judgeSpends<S extends Spender>(
  spenders: readonly S[],
  requested: readonly { memberNo: string; points: number }[],
  totalYen: number,
  now: Instant,
): Map<S, number> {
  if (new Set(requested.map(({ memberNo }) => memberNo)).size < requested.length) {
    throw invalid('points', 'names a member twice');
  }
  const spends = new Map<S, number>();
  for (const { memberNo, points } of requested.filter((each) => each.points > 0)) {
    const spender = spenders.find((each) => each.memberNo === memberNo);
    if (!spender || points > allowance(spender, now)) throw new Refusal('spend_not_allowed', { memberNo });
    spends.set(spender, points);
  }
  if (sumOf(requested, ({ points }) => points) > totalYen) throw new Refusal('points_exceed_total');
  for (const [{ memberNo, balance }, points] of spends) {
    if (points > balance) throw new Refusal('not_enough_points', { memberNo });
  }
  return spends;
}
