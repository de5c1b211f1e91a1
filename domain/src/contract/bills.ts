import { z } from 'zod';
import { BILL } from '../limits';
import { DAY_TYPES, PRICE_UNITS, TENDERS } from '../vocabulary';
import { DateTime, IsoDate, PriceYen, RankId, text, TimeOfDay } from './fields';

export const BillItem = z.object({
  name: text(BILL.maxItemNameLength),
  priceYen: PriceYen,
  quantity: z.int().min(1).max(BILL.maxQuantity),
});
export type BillItem = z.infer<typeof BillItem>;

export const RoomLine = z.object({
  stay: z.int().describe('Index into `stays`'),
  unit: z.enum(PRICE_UNITS),
  dayType: z.enum(DAY_TYPES),
  bandStart: TimeOfDay,
  bandEnd: TimeOfDay,
  units: z.int().describe('The 30-minute units that the line covers'),
  guests: z.int(),
  priceYen: z.int().describe('Per guest: of one unit, or of the whole free time'),
  yen: z.int(),
});
export type RoomLine = z.infer<typeof RoomLine>;

export const BillMember = z.object({
  memberNo: z.string(),
  displayName: z.string(),
  rankId: RankId,
  canSpend: z.boolean(),
  pointBalance: z.int().optional().describe('Only after a scan that may spend'),
  spendablePoints: z.int().describe('The most that this member may put in; 0 without `canSpend`'),
  spendUntil: DateTime.nullable(),
  spentPoints: z.int(),
});
export type BillMember = z.infer<typeof BillMember>;

export const Payment = z.object({
  pointsUsed: z.int(),
  tenders: z.array(z.object({ tender: z.enum(TENDERS), yen: z.int() })),
  cashReceivedYen: z.int().nullable(),
  changeYen: z.int(),
  differenceYen: z
    .int()
    .nullable()
    .describe('On a corrected copy: to collect (above 0) or refund (below 0) against the voided bill'),
});
export type Payment = z.infer<typeof Payment>;

export const Issuer = z.object({
  name: z.string(),
  registrationNo: z.string(),
  branchName: z.string(),
  branchAddress: z.string(),
  branchPhone: z.string(),
});
export type Issuer = z.infer<typeof Issuer>;

export const Bill = z.object({
  id: z.string(),
  branchId: z.string(),
  status: z.enum(['open', 'paid', 'voided']),
  guests: z.int().describe('Of all stays together'),
  stays: z
    .array(z.object({ guests: z.int(), startedAt: DateTime, endedAt: DateTime.nullable() }))
    .describe('The main stay, then `otherStays`'),
  roomId: z.string().nullable(),
  plannedMinutes: z.int().nullable(),
  plannedEndAt: DateTime.nullable(),
  bookingId: z.string().nullable(),
  memberPricing: z.boolean(),
  roomLines: z.array(RoomLine),
  roomYen: z.int(),
  memberSavingYen: z.int().describe('What member pricing saves, or would save, against regular prices'),
  unpricedAt: DateTime.nullable().describe('A time that no price row covers; the bill cannot be paid'),
  items: z.array(BillItem),
  itemsYen: z.int(),
  manualDiscount: z.object({ yen: z.int(), reason: z.string() }).nullable(),
  coupon: z.object({ title: z.string(), titleEn: z.string().nullable(), yen: z.int() }).nullable(),
  discountYen: z.int().describe("The manager's discount and the coupon together"),
  totalYen: z.int(),
  taxYen: z.int(),
  shareYen: z.int().describe('`dueYen` per guest, rounded up'),
  dueYen: z.int().describe('The total less points used'),
  members: z.array(BillMember),
  correctionOf: z.object({ billId: z.string(), paidYen: z.int() }).nullable().describe('The voided original'),
  payment: Payment.optional(),
  issuer: Issuer.optional(),
  visitedAt: DateTime.optional(),
  businessDate: IsoDate.optional(),
  claimCode: z.string().optional(),
  claimUrl: z.string().optional(),
  claimDeadline: DateTime.optional(),
  places: z.int().optional(),
  claimedCount: z.int().optional(),
  voided: z.object({ at: DateTime, by: z.string(), reason: z.string() }).optional(),
});
export type Bill = z.infer<typeof Bill>;

export const ScannedBill = Bill.extend({
  scan: z.object({
    outcome: z
      .enum(['may_spend', 'stale_card', 'card_on_other_bill', 'member_number', 'coupon'])
      .describe('All give member pricing; only `may_spend` allows points'),
    memberNo: z.string(),
  }),
});
export type ScannedBill = z.infer<typeof ScannedBill>;

export const BillSummary = Bill.pick({
  id: true,
  status: true,
  guests: true,
  roomId: true,
  plannedEndAt: true,
  totalYen: true,
  visitedAt: true,
  claimCode: true,
}).extend({
  startedAt: DateTime,
  checkedOut: z.boolean(),
  memberCount: z.int(),
  isCorrection: z.boolean(),
});
export type BillSummary = z.infer<typeof BillSummary>;
