import { z } from 'zod';
import { ENTRY_TYPES } from '../vocabulary';
import { Coupon } from './coupons';
import { DateTime, IsoDate, list, PageQuery, RankId } from './fields';
import { Member } from './members';
import type { RouteTable } from './route';

export const PointEntry = z.object({
  id: z.string(),
  memberId: z.string(),
  type: z.enum(ENTRY_TYPES),
  points: z.int().describe('Signed'),
  balance: z.int().describe('The balance after this entry'),
  at: DateTime,
  expiresAt: IsoDate.nullable().describe('The last day on which credited points can be spent'),
  billClaimCode: z.string().nullable().describe('Only on an earn entry, whose code the member has seen'),
  branchName: z.string().nullable(),
  cause: z.enum(['void', 'manual']).nullable().describe('What an adjust entry came from'),
});
export type PointEntry = z.infer<typeof PointEntry>;

export const PointTotals = z.object({ earned: z.int(), spent: z.int(), expired: z.int() });
export type PointTotals = z.infer<typeof PointTotals>;

export const Rank = z.object({
  id: RankId,
  name: z.string(),
  minLifetimePoints: z.int(),
  earnMultiplier: z.number(),
  perkCouponIds: z.array(z.string()),
  perks: z.array(Coupon),
});
export type Rank = z.infer<typeof Rank>;

export const ClaimResult = z.object({
  points: z.int(),
  member: Member,
  branchName: z.string(),
  totalYen: z.int(),
  earnMultiplier: z.number(),
  earnedAsRankId: RankId,
  claimedCount: z.int().describe('How many guests have claimed, this member included'),
  places: z.int(),
  rankUp: z.object({ rankId: RankId, perks: z.array(Coupon) }).nullable(),
});
export type ClaimResult = z.infer<typeof ClaimResult>;

export const pointRoutes = {
  'POST /claims': {
    summary: "Earn points with a receipt's code or link",
    access: 'member',
    body: z.object({ code: z.string().min(1).max(300) }),
    response: ClaimResult,
    idempotencyKey: 'optional',
    refusals: [
      'unknown_code',
      'bill_voided',
      'already_claimed',
      'claim_period_ended',
      'claim_places_taken',
      'too_many_requests',
    ],
  },
  'GET /me/points': {
    summary: 'Points history, newest first',
    access: 'member',
    query: PageQuery.extend({ type: z.enum(ENTRY_TYPES).optional() }),
    response: list(PointEntry),
  },
  'GET /me/points/totals': {
    summary: 'Points ever earned, spent and expired',
    access: 'member',
    response: PointTotals,
  },
  'GET /ranks': { summary: 'The ranks with their perks', access: 'public', response: list(Rank) },
} as const satisfies RouteTable;
