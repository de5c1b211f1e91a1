import { z } from 'zod';
import { parseClaimCode } from '../input/codes';
import { BILL } from '../limits';
import { BOOKING_STATUSES, TENDERS } from '../vocabulary';
import { Bill, BillItem, BillSummary, ScannedBill } from './bills';
import { Room } from './branches';
import {
  DateTime,
  DayInput,
  IdParams,
  InstantInput,
  IsoDate,
  list,
  MemberNoInput,
  PageQuery,
  RankId,
  Reason,
  text,
  typed,
  Yen,
} from './fields';
import type { RouteTable } from './route';

const Guests = z.int().min(1).max(BILL.maxGuests);

const BillInput = z.object({
  guests: Guests.describe('Of the main stay'),
  startedAt: InstantInput.optional(),
  endedAt: InstantInput.nullish().describe('Null lets the clock run'),
  otherStays: z
    .array(z.object({ guests: Guests, startedAt: InstantInput, endedAt: InstantInput.nullish() }))
    .max(BILL.maxOtherStays)
    .optional(),
  roomId: text(20).optional().describe("A room's name"),
  plannedMinutes: z
    .int()
    .min(1)
    .max(BILL.maxStayHours * 60)
    .optional()
    .describe('From the start. Without `roomId`, the smallest free room that fits is held'),
  items: z.array(BillItem).max(BILL.maxItems).optional(),
});
const BookedBillInput = BillInput.extend({ bookingId: text(64).optional() });
export type BillInput = z.output<typeof BillInput>;

const PaymentInput = z.object({
  totalYen: Yen.describe('The total that the till showed'),
  points: z
    .array(z.object({ memberNo: MemberNoInput, points: Yen }))
    .max(BILL.maxGuests)
    .default([]),
  tender: z.enum(TENDERS).describe('Pays what points and `otherTenders` leave'),
  otherTenders: z
    .array(z.object({ tender: z.enum(TENDERS), yen: Yen }))
    .max(TENDERS.length)
    .default([]),
  cashReceivedYen: Yen.optional(),
});
export type PaymentInput = z.output<typeof PaymentInput>;

export const Floor = z.object({
  businessDate: IsoDate,
  rooms: z.array(Room.extend({ billId: z.string().nullable(), nextBookingAt: DateTime.nullable() })),
  bills: z.array(BillSummary).describe('The open ones'),
});
export type Floor = z.infer<typeof Floor>;

export const CounterBooking = z.object({
  id: z.string(),
  bookingNo: z.string(),
  displayName: z.string().nullable(),
  rankId: RankId.nullable(),
  startAt: DateTime,
  minutes: z.int(),
  partySize: z.int(),
  roomId: z.string(),
  status: z.enum(BOOKING_STATUSES),
});
export type CounterBooking = z.infer<typeof CounterBooking>;

export const DaySummary = z.object({
  businessDate: IsoDate,
  bills: z.int().describe('Paid and not voided, as are all figures but `voids`'),
  guests: z.int(),
  totalYen: z.int(),
  taxYen: z.int(),
  tenders: z.record(z.enum(TENDERS), z.int()),
  pointsSpent: z.int(),
  pointsEarned: z.int().describe("Claimed so far on the day's bills"),
  coupons: z.object({ count: z.int(), yen: z.int() }),
  manualDiscountYen: z.int(),
  voids: z.object({ count: z.int(), totalYen: z.int() }),
});
export type DaySummary = z.infer<typeof DaySummary>;

const DayQuery = z.object({
  date: DayInput.optional().describe('A business day; the current one by default'),
});
const ScanInput = z.object({ code: text(100) });
const billCall = { access: 'counter', params: IdParams, response: Bill } as const;
const NOT_OPEN = ['already_paid', 'already_voided'] as const;
const CHECK_IN = ['no_booking', 'booking_closed', 'already_checked_in', 'room_taken'] as const;

export const counterRoutes = {
  'GET /counter/floor': { summary: 'Rooms and open bills', access: 'counter', response: Floor },
  'GET /counter/bookings': {
    summary: "A business day's bookings",
    access: 'counter',
    query: DayQuery,
    response: list(CounterBooking),
  },
  'GET /counter/summary': {
    summary: "A business day's takings",
    access: 'counter',
    query: DayQuery,
    response: DaySummary,
  },
  'POST /counter/check-ins': {
    summary: 'Check a booking in by its number, a card token or a member number, and open its bill',
    access: 'counter',
    body: ScanInput,
    response: Bill,
    refusals: ['unknown_code', 'token_expired', 'coupon_not_valid', ...CHECK_IN],
  },
  'GET /counter/bills': {
    summary: 'Find paid and voided bills, newest first',
    access: 'counter',
    query: PageQuery.extend(DayQuery.shape).extend({
      from: InstantInput.optional(),
      to: InstantInput.optional(),
      totalYen: z.coerce.number<number | string>().pipe(Yen).optional(),
      code: typed(parseClaimCode, 'a claim code').optional().describe('Searches every day'),
    }),
    response: list(BillSummary),
  },
  'POST /counter/bills': {
    summary: 'Open a bill; with `bookingId`, check that booking in',
    access: 'counter',
    body: BookedBillInput,
    response: Bill,
    idempotencyKey: 'optional',
    refusals: CHECK_IN,
  },
  'GET /counter/bills/:id': { ...billCall, summary: 'A bill' },
  'PATCH /counter/bills/:id': {
    ...billCall,
    summary: 'Edit an open bill: guests, times, room, planned length, items or booking',
    body: BookedBillInput.partial().extend({
      itemsBefore: BillInput.shape.items.describe(
        'The items that the till last saw; refused if they have changed since',
      ),
    }),
    refusals: [...NOT_OPEN, ...CHECK_IN, 'edit_conflict'],
  },
  'DELETE /counter/bills/:id': {
    summary: 'Discard an open bill',
    access: 'counter',
    params: IdParams,
    refusals: NOT_OPEN,
  },
  'POST /counter/bills/:id/check-out': { ...billCall, summary: 'Stop the clock', refusals: NOT_OPEN },
  'POST /counter/bills/:id/scans': {
    ...billCall,
    summary: 'Scan a card token, member number or coupon code',
    body: ScanInput,
    response: ScannedBill,
    refusals: [...NOT_OPEN, 'unknown_code', 'token_expired', 'coupon_not_valid', 'too_many_members'],
  },
  'DELETE /counter/bills/:id/members/:memberNo': {
    ...billCall,
    summary: 'Take a member, and their coupon, off',
    params: IdParams.extend({ memberNo: MemberNoInput }),
    refusals: NOT_OPEN,
  },
  'DELETE /counter/bills/:id/coupon': { ...billCall, summary: 'Take the coupon off', refusals: NOT_OPEN },
  'PUT /counter/bills/:id/discount': {
    ...billCall,
    summary: 'Take an amount off; 0 removes the discount',
    access: 'manager',
    body: z.object({ yen: Yen, reason: Reason }),
    refusals: NOT_OPEN,
  },
  'POST /counter/bills/:id/payment': {
    ...billCall,
    summary: 'Pay a bill',
    body: PaymentInput,
    idempotencyKey: 'optional',
    refusals: [
      ...NOT_OPEN,
      'total_changed',
      'no_price',
      'too_many_members',
      'spend_not_allowed',
      'not_enough_points',
      'points_exceed_total',
      'coupon_not_valid',
      'cash_too_little',
    ],
  },
  'POST /counter/bills/:id/void': {
    ...billCall,
    summary: 'Void a paid bill',
    access: 'manager',
    body: z.object({ reason: Reason }),
    idempotencyKey: 'optional',
    refusals: ['already_voided', 'bill_not_paid'],
  },
  'POST /counter/bills/:id/correction': {
    ...billCall,
    summary: 'Void a paid bill, and answer with a filled-in open copy',
    access: 'manager',
    body: z.object({ reason: Reason }),
    idempotencyKey: 'optional',
    refusals: ['already_corrected', 'already_voided', 'bill_not_paid'],
  },
  'PUT /counter/bills/:id/places': {
    ...billCall,
    summary: "Raise a paid bill's claim places after a miscount",
    body: z.object({ places: Guests, reason: Reason }),
    refusals: ['already_voided', 'bill_not_paid'],
  },
} as const satisfies RouteTable;
