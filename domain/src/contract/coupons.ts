import { z } from 'zod';
import { DateTime, IsoDate, list, paragraphs, RankId, Slug, text } from './fields';
import type { RouteTable } from './route';

export const Coupon = z.object({
  id: Slug,
  title: text(60),
  terms: paragraphs(1000),
  titleEn: text(80).nullable(),
  termsEn: paragraphs(1500).nullable(),
  discountType: z.enum(['yen', 'percent']),
  value: z.int().min(1).max(100_000),
  branchIds: z.union([z.literal('all'), z.array(Slug).min(1).max(1000)]),
  validFrom: IsoDate,
  validTo: IsoDate,
  rankOnly: RankId.nullable(),
});
export type Coupon = z.infer<typeof Coupon>;

export const MemberCoupon = Coupon.extend({
  id: z.string().describe('Unique in the list: a perk can be granted again in a later year'),
  couponId: z.string(),
  status: z.enum(['available', 'used', 'expired']),
  usedAt: DateTime.nullable(),
  code: z.string().optional().describe('While available'),
  perkOfRankId: RankId.nullable(),
  branchNames: z.array(z.string()).describe('Empty when valid at every branch'),
});
export type MemberCoupon = z.infer<typeof MemberCoupon>;

export const couponRoutes = {
  'GET /me/coupons': { summary: "The member's coupons", access: 'member', response: list(MemberCoupon) },
} as const satisfies RouteTable;
