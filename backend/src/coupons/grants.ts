import type { Coupon } from '@karaoke/domain/contract';
import { perkRankOf, perksToGrant } from '@karaoke/domain/coupon';
import { CODE_DIGITS } from '@karaoke/domain/limits';
import { ranksBetween, reachesRank } from '@karaoke/domain/rank';
import { dateOf, type Instant } from '@karaoke/domain/time';
import type { RankId } from '@karaoke/domain/vocabulary';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { command, query, queryOne, wholeRow } from '../db/statements';
import type { Context } from '../http/call';
import { randomDigits } from '../secrets';
import { couponGrants } from './tables';

export type GrantRow = typeof couponGrants.$inferSelect;

export interface RankChange {
  memberId: string;
  from: RankId;
  to: RankId;
}

const insertGrant = command((orm, $: GrantRow) => orm.insert(couponGrants).values(wholeRow(couponGrants, $)));

const deleteGrant = command((orm, $: { code: string }) =>
  orm.delete(couponGrants).where(eq(couponGrants.code, $.code)),
);

const markRankLost = command((orm, $: { code: string }) =>
  orm.update(couponGrants).set({ rankLost: true }).where(eq(couponGrants.code, $.code)),
);

const markAsPerk = command((orm, $: { code: string; rankId: RankId }) =>
  orm.update(couponGrants).set({ perkOfRankId: $.rankId }).where(eq(couponGrants.code, $.code)),
);

export const setUsedAt = command((orm, $: { code: string; usedAt: Instant | null }) =>
  orm.update(couponGrants).set({ usedAt: $.usedAt }).where(eq(couponGrants.code, $.code)),
);

export const grantsOf = query((orm, $: { memberId: string }) =>
  orm.select().from(couponGrants).where(eq(couponGrants.memberId, $.memberId)),
);

export const findGrant = queryOne((orm, $: { code: string }) =>
  orm.select().from(couponGrants).where(eq(couponGrants.code, $.code)),
);

export function grant(
  tx: Transaction,
  memberId: string,
  couponId: string,
  perkOfRankId: RankId | null,
): GrantRow {
  const row = {
    code: randomDigits(CODE_DIGITS.coupon),
    memberId,
    couponId,
    perkOfRankId,
    usedAt: null,
    rankLost: false,
  };
  insertGrant(tx, row);
  return row;
}

/** Grants the perks of every rank that a rise reaches or passes, and answers with them. */
export async function grantPerks(
  tx: Transaction,
  { catalog, now }: Context,
  { memberId, from, to }: RankChange,
): Promise<Coupon[]> {
  const gained = ranksBetween(catalog.ranks, from, to);
  if (gained.length === 0) return [];
  const grants = await grantsOf(tx, { memberId });
  const perks = perksToGrant(gained, catalog.coupons, grants, dateOf(now));
  for (const { coupon, rankId } of perks) {
    // A grant from before the coupon became a perk may be on an open bill, so a second could be used as well.
    const earlier = grants.find(({ couponId, usedAt }) => couponId === coupon.id && usedAt === null);
    if (earlier) markAsPerk(tx, { code: earlier.code, rankId });
    else grant(tx, memberId, coupon.id, rankId);
  }
  return perks.map(({ coupon }) => coupon);
}

/** After a void: gives back the coupon that the bill used, and withdraws the unused perks of the ranks lost. */
export async function settleGrantsAfterVoid(
  tx: Transaction,
  { catalog }: Context,
  { memberId, from, to }: RankChange,
  usedCode: string | undefined,
): Promise<void> {
  for (const { code, couponId, perkOfRankId, usedAt, rankLost } of await grantsOf(tx, { memberId })) {
    const givenBack = code === usedCode;
    const aboveRank = perkOfRankId !== null && !reachesRank(to, perkOfRankId);
    const lost = aboveRank && (reachesRank(from, perkOfRankId) || (givenBack && rankLost));
    if (lost && (givenBack || usedAt === null)) deleteGrant(tx, { code });
    else if (lost) markRankLost(tx, { code });
    else if (givenBack) {
      setUsedAt(tx, { code, usedAt: null });
      // It may have become a perk since, which its use then kept the member from being given.
      const rank = perkRankOf(couponId, catalog.ranks);
      if (!perkOfRankId && rank && reachesRank(to, rank.id)) markAsPerk(tx, { code, rankId: rank.id });
    }
  }
}
