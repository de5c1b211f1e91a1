import type { Member } from './contract/members';
import { type Account, lifetimePointsOf } from './ledger';
import { divideDown } from './sum';
import { addDays } from './time';
import { RANK_IDS, type RankId } from './vocabulary';

export interface RankRule {
  id: RankId;
  name: string;
  minLifetimePoints: number;
  /** 120 means 1.2: no float takes part in a sum. */
  multiplierHundredths: number;
  perkCouponIds: string[];
}

/** Lowest first; the first starts at 0 points. */
export type RankRules = readonly [RankRule, ...RankRule[]];

export type Standing = Pick<
  Member,
  'rankId' | 'pointBalance' | 'lifetimePoints' | 'nextRank' | 'nextExpiry' | 'rankFall'
>;

export function pointsEarned(totalYen: number, multiplierHundredths: number): number {
  return divideDown(totalYen * multiplierHundredths, 100 * 100);
}

export function rankAt(ranks: RankRules, lifetimePoints: number): RankRule {
  return ranks.findLast((rank) => rank.minLifetimePoints <= lifetimePoints) ?? ranks[0];
}

export function rankOf(ranks: RankRules, account: Account): RankRule {
  return rankAt(ranks, lifetimePointsOf(account));
}

export function reachesRank(held: RankId, needed: RankId): boolean {
  return RANK_IDS.indexOf(held) >= RANK_IDS.indexOf(needed);
}

/** The ranks above `lower`, up to and including `higher`: those that a rise gains or a fall loses. */
export function ranksBetween(ranks: RankRules, lower: RankId, higher: RankId): RankRule[] {
  return ranks.filter(({ id }) => !reachesRank(lower, id) && reachesRank(higher, id));
}

function rankFallOf(ranks: RankRules, account: Account, rank: RankRule): Standing['rankFall'] {
  let left = lifetimePointsOf(account);
  for (const lot of account.lots) {
    left -= lot.earned;
    if (left < rank.minLifetimePoints) return { rankId: rankAt(ranks, left).id, on: addDays(lot.lastDay, 1) };
  }
  return null;
}

/** What the app shows of an account whose expired lots are gone. */
export function standingOf(ranks: RankRules, account: Account): Standing {
  const lifetimePoints = lifetimePointsOf(account);
  const rank = rankAt(ranks, lifetimePoints);
  const next = ranks[ranks.indexOf(rank) + 1];
  const expiring = account.lots.find((lot) => lot.unspent > 0);
  return {
    rankId: rank.id,
    pointBalance: account.balance,
    lifetimePoints,
    nextRank: next ? { rankId: next.id, pointsNeeded: next.minLifetimePoints - lifetimePoints } : null,
    nextExpiry: expiring ? { points: expiring.unspent, lastDay: expiring.lastDay } : null,
    rankFall: rankFallOf(ranks, account, rank),
  };
}
