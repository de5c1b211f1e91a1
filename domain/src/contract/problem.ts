import { z } from 'zod';
import { REFUSAL_REASONS } from '../problems';
import { Fault } from './fault';
import { DateTime } from './fields';

const ProblemDetails = z
  .object({
    detail: z.string(),
    field: z.string().describe('invalid: the path of the field at fault'),
    reason: z.enum(REFUSAL_REASONS).describe('token_expired, coupon_not_valid'),
    retryAfterSeconds: z.int().describe('too_many_requests'),
    points: z.int().describe('already_claimed: the points that the claim earned'),
    totalYen: z.int().describe('total_changed: the total now'),
    memberNo: z.string().describe('spend_not_allowed, not_enough_points: whose points'),
    at: DateTime.describe('no_price: the time without a price; room_taken: when the other party comes'),
    bookingNo: z.string().describe('room_taken: the booking in the way'),
    billId: z.string().describe('already_checked_in, already_corrected: the bill to go to'),
    alternatives: z
      .array(z.object({ startAt: DateTime, endAt: DateTime, machine: z.string() }))
      .describe('slot_taken'),
    faults: z.array(Fault).describe('edit_refused: the first 100 reasons'),
    faultCount: z.int().describe('edit_refused: how many reasons there are'),
  })
  .partial();
export type ProblemDetails = z.infer<typeof ProblemDetails>;

/** RFC 9457. */
export const Problem = ProblemDetails.extend({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
});
export type Problem = z.infer<typeof Problem>;
