import type { Coupon, MemberCoupon } from '@karaoke/domain/contract';
import { generalCoupons, grantStatus } from '@karaoke/domain/coupon';
import { addYears, dateOf, toIso } from '@karaoke/domain/time';
import { branchNameIn } from '../catalog/catalog';
import type { Context, MemberCaller } from '../http/call';
import { lockOwnAccount } from '../points/locked-account';
import { standingAt } from '../points/member-view';
import { grant, type GrantRow, grantsOf } from './grants';

function couponView({ catalog, now }: Context, coupon: Coupon, row?: GrantRow): MemberCoupon {
  const usedAt = row?.usedAt ?? null;
  const status = grantStatus(coupon, usedAt, dateOf(now));
  return {
    ...coupon,
    id: usedAt === null ? coupon.id : `${coupon.id}:${usedAt}`,
    couponId: coupon.id,
    status,
    usedAt: usedAt === null ? null : toIso(usedAt),
    code: status === 'available' ? row?.code : undefined,
    perkOfRankId: row?.perkOfRankId ?? null,
    branchNames: coupon.branchIds === 'all' ? [] : coupon.branchIds.map((id) => branchNameIn(catalog, id)),
  };
}

function notGranted(coupons: readonly Coupon[], rows: readonly GrantRow[]): Coupon[] {
  return coupons.filter((coupon) => !rows.some((row) => row.couponId === coupon.id));
}

/** The member's grants, with one made for each of these coupons that has none yet. */
async function grantsIncluding(
  { db, now }: Context,
  memberId: string,
  coupons: readonly Coupon[],
): Promise<GrantRow[]> {
  const known = await grantsOf(db, { memberId });
  if (notGranted(coupons, known).length === 0) return known;
  return db.transaction(async (tx) => {
    const [, rows] = await Promise.all([lockOwnAccount(tx, memberId, now), grantsOf(tx, { memberId })]);
    return [...rows, ...notGranted(coupons, rows).map((coupon) => grant(tx, memberId, coupon.id, null))];
  });
}

/** What the member can use, and what they used or let expire in the last 12 months; first to end first. */
export async function listCoupons(
  context: Context,
  { profile, account }: MemberCaller,
): Promise<MemberCoupon[]> {
  const { catalog, now } = context;
  const today = dateOf(now);
  const yearAgo = addYears(today, -1);
  const coupons = [...catalog.coupons.values()].filter((coupon) => coupon.validTo >= yearAgo);
  const general = generalCoupons(coupons, catalog.ranks, standingAt(context, account).rankId, today);
  const running = general.filter((coupon) => coupon.validTo >= today);
  const rows = await grantsIncluding(context, profile.id, running);
  return coupons.flatMap((coupon) => {
    const own = rows.filter((row) => row.couponId === coupon.id);
    const isGeneral = general.includes(coupon);
    if (own.length === 0) return isGeneral ? [couponView(context, coupon)] : [];
    return own
      .filter(({ usedAt, perkOfRankId }) =>
        usedAt === null ? isGeneral || perkOfRankId : dateOf(usedAt) >= yearAgo,
      )
      .map((row) => couponView(context, coupon, row));
  });
}
