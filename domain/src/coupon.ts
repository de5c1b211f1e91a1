import type { Coupon, MemberCoupon } from './contract/coupons';
import type { RefusalReason } from './problems';
import { type RankRule, reachesRank } from './rank';
import { addYears, dateOf, type Instant, type IsoDate } from './time';
import type { RankId } from './vocabulary';

/** One member's right to use a coupon once. */
export interface Grant {
  couponId: string;
  /** Null for a coupon that goes to every member. */
  perkOfRankId: RankId | null;
  usedAt: Instant | null;
}

export function grantStatus(coupon: Coupon, usedAt: Instant | null, today: IsoDate): MemberCoupon['status'] {
  if (usedAt !== null) return 'used';
  return coupon.validTo < today ? 'expired' : 'available';
}

function isOpenToRank(coupon: Coupon, rankId: RankId): boolean {
  return coupon.rankOnly === null || reachesRank(rankId, coupon.rankOnly);
}

/** The first of these ranks that has the coupon as a perk. */
export function perkRankOf(couponId: string, ranks: readonly RankRule[]): RankRule | undefined {
  return ranks.find((rank) => rank.perkCouponIds.includes(couponId));
}

/** The coupons that are no rank's perk, once their window has begun, for a member of this rank. */
export function generalCoupons(
  coupons: readonly Coupon[],
  ranks: readonly RankRule[],
  rankId: RankId,
  today: IsoDate,
): Coupon[] {
  return coupons.filter(
    (coupon) => !perkRankOf(coupon.id, ranks) && coupon.validFrom <= today && isOpenToRank(coupon, rankId),
  );
}

/** Why a scanned coupon cannot go on a bill, or null if it can. A perk outlasts the rank that earned it. */
export function couponObstacle(
  coupon: Coupon,
  grant: Grant,
  ranks: readonly RankRule[],
  visit: { branchId: string; rankId: RankId; today: IsoDate },
): RefusalReason | null {
  if (grant.usedAt !== null) return 'used';
  if (visit.today < coupon.validFrom) return 'not_started';
  if (visit.today > coupon.validTo) return 'expired';
  if (coupon.branchIds !== 'all' && !coupon.branchIds.includes(visit.branchId)) return 'other_branch';
  if (grant.perkOfRankId !== null) return null;
  if (perkRankOf(coupon.id, ranks)) return 'withdrawn';
  return isOpenToRank(coupon, visit.rankId) ? null : 'rank_too_low';
}

/** The perks of the ranks gained, except those still held, used in the last 12 months or past their window. */
export function perksToGrant(
  gained: readonly RankRule[],
  coupons: ReadonlyMap<string, Coupon>,
  grants: readonly Grant[],
  today: IsoDate,
): { coupon: Coupon; rankId: RankId }[] {
  const blocked = new Set(
    grants
      .filter(({ usedAt, perkOfRankId }) =>
        usedAt === null ? perkOfRankId !== null : addYears(dateOf(usedAt), 1) >= today,
      )
      .map(({ couponId }) => couponId),
  );
  return gained.flatMap((rank) =>
    rank.perkCouponIds.flatMap((couponId) => {
      const coupon = coupons.get(couponId);
      if (!coupon || coupon.validTo < today || blocked.has(couponId)) return [];
      blocked.add(couponId);
      return { coupon, rankId: rank.id };
    }),
  );
}
