import { z } from 'zod';
import { BOOKING } from '../limits';
import { BOOKING_STATUSES } from '../vocabulary';
import {
  DateTime,
  DayInput,
  IdParams,
  InstantInput,
  IsoDate,
  list,
  PageQuery,
  paragraphs,
  text,
} from './fields';
import type { RouteTable } from './route';

export const Booking = z.object({
  id: z.string(),
  memberId: z.string(),
  branchId: z.string(),
  branchName: z.string(),
  startAt: DateTime,
  endAt: DateTime,
  minutes: z.int(),
  partySize: z.int(),
  machine: z.string().nullable().describe('The preference'),
  roomMachine: z.string().describe('The model in the room that is held'),
  status: z.enum(BOOKING_STATUSES),
  bookingNo: z.string(),
  changeDeadline: DateTime.describe('The last moment to change or cancel'),
  updatedAt: DateTime,
});
export type Booking = z.infer<typeof Booking>;

export const Slot = z.object({
  startAt: DateTime,
  endAt: DateTime,
  machine: z.string().describe('The model in the room that would be held; it can differ from the preference'),
});
export type Slot = z.infer<typeof Slot>;

export const Estimate = z.object({
  endAt: DateTime,
  businessDate: IsoDate,
  memberYen: z.int().nullable().describe('Null when the price table does not cover the stay'),
  regularYen: z.int().nullable(),
  minorsNotice: z.boolean().describe('The member is under 18 and the stay runs into the evening'),
});
export type Estimate = z.infer<typeof Estimate>;

const Minutes = z.int().min(BOOKING.minMinutes).max(BOOKING.maxMinutes).multipleOf(BOOKING.stepMinutes);
const PartySize = z.int().min(1).max(BOOKING.maxPartySize);
const Machine = paragraphs(40).transform((machine) => machine || null);

const PartyQuery = z.object({
  minutes: z.coerce.number<number | string>().pipe(Minutes),
  partySize: z.coerce.number<number | string>().pipe(PartySize),
});

const BookingInput = z.object({
  branchId: text(40),
  startAt: InstantInput,
  minutes: Minutes,
  partySize: PartySize,
  machine: Machine.nullish(),
});

const BOOKING_REFUSALS = ['slot_taken', 'outside_hours', 'too_late', 'already_booked'] as const;

export const bookingRoutes = {
  'GET /branches/:id/slots': {
    summary: 'Free start times on a business day',
    access: 'public',
    params: IdParams,
    query: PartyQuery.extend({
      date: DayInput,
      machine: Machine.optional(),
      bookingId: z.uuid().optional().describe('A booking that is being changed, whose room counts as free'),
    }),
    response: list(Slot),
  },
  'GET /branches/:id/estimate': {
    summary: 'The room charge of a planned stay',
    access: 'member',
    params: IdParams,
    query: PartyQuery.extend({ startAt: InstantInput }),
    response: Estimate,
  },
  'POST /bookings': {
    summary: 'Book a room',
    access: 'member',
    body: BookingInput,
    response: Booking,
    idempotencyKey: 'optional',
    refusals: [...BOOKING_REFUSALS, 'too_many_bookings'],
  },
  'GET /bookings': {
    summary: "The member's bookings, latest start first",
    access: 'member',
    query: PageQuery,
    response: list(Booking),
  },
  'GET /bookings/:id': { summary: 'A booking', access: 'member', params: IdParams, response: Booking },
  'PATCH /bookings/:id': {
    summary: 'Change a booking',
    access: 'member',
    params: IdParams,
    body: BookingInput.partial(),
    response: Booking,
    idempotencyKey: 'optional',
    refusals: [...BOOKING_REFUSALS, 'booking_closed'],
  },
  'POST /bookings/:id/cancel': {
    summary: 'Cancel a booking',
    access: 'member',
    params: IdParams,
    response: Booking,
    idempotencyKey: 'optional',
    refusals: ['too_late', 'booking_closed'],
  },
} as const satisfies RouteTable;
