import { z } from 'zod';
import { compact } from '../input/text';
import { DISPLAY_NAME_LENGTH } from '../limits';
import { LANGUAGES } from '../vocabulary';
import { Booking } from './bookings';
import { DateInput, DateTime, EmailInput, IsoDate, PhoneInput, RankId, text } from './fields';
import type { RouteTable } from './route';

export const Member = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  phone: z.string(),
  birthDate: IsoDate,
  memberNo: z.string(),
  rankId: RankId,
  pointBalance: z.int(),
  lifetimePoints: z.int(),
  createdAt: DateTime,
  nextRank: z.object({ rankId: RankId, pointsNeeded: z.int() }).nullable(),
  nextExpiry: z.object({ points: z.int(), lastDay: IsoDate }).nullable(),
  rankFall: z
    .object({ rankId: RankId, on: IsoDate })
    .nullable()
    .describe('The first day of a lower rank, if nothing more is earned'),
});
export type Member = z.infer<typeof Member>;

const Profile = z.object({ displayName: text(DISPLAY_NAME_LENGTH), phone: PhoneInput, birthDate: DateInput });

export const CardToken = z.object({ token: z.string(), issuedAt: DateTime, expiresAt: DateTime });
export type CardToken = z.infer<typeof CardToken>;

export const CardActivity = z.object({
  member: Member,
  payment: z
    .object({
      billId: z.string(),
      branchName: z.string(),
      at: DateTime,
      points: z.int(),
      claimed: z.boolean(),
    })
    .nullable()
    .describe('The last bill paid with this member on it within 10 minutes, and the points that they put in'),
});
export type CardActivity = z.infer<typeof CardActivity>;

export const Notices = z.object({
  unclaimedBills: z.array(
    z.object({ billId: z.string(), branchName: z.string(), visitedAt: DateTime, claimDeadline: DateTime }),
  ),
  nextBooking: Booking.nullable(),
});
export type Notices = z.infer<typeof Notices>;

export const DeviceSetting = z.object({
  pushId: text(200).nullable(),
  notifyBookings: z.boolean(),
  notifyCoupons: z.boolean(),
});
export type DeviceSetting = z.infer<typeof DeviceSetting>;

export const memberRoutes = {
  'POST /auth/code': {
    summary: 'Mail a sign-in code',
    access: 'public',
    body: z.object({ email: EmailInput, language: z.enum(LANGUAGES).default('ja') }),
    response: z.object({ resendAfterSeconds: z.int() }),
    status: 202,
    refusals: ['too_many_requests', 'mail_unavailable'],
  },
  'POST /auth/verify': {
    summary: 'Exchange a sign-in code for a session',
    access: 'public',
    body: z.object({ email: EmailInput, code: text(40).transform(compact) }),
    response: z.object({ token: z.string(), member: Member.nullable() }),
    refusals: ['wrong_code', 'too_many_requests'],
  },
  'POST /auth/sign-out': { summary: 'Revoke this session', access: 'verified' },
  'POST /me': {
    summary: 'Create the profile',
    access: 'verified',
    body: Profile,
    response: Member,
    refusals: ['already_member'],
  },
  'GET /me': { summary: 'The member, with balance and rank', access: 'member', response: Member },
  'PATCH /me': { summary: 'Edit the profile', access: 'member', body: Profile.partial(), response: Member },
  'DELETE /me': { summary: 'Delete the account and its points', access: 'member' },
  'POST /me/card-token': { summary: "The card's current token", access: 'member', response: CardToken },
  'GET /me/card': { summary: 'What an open card polls for', access: 'member', response: CardActivity },
  'GET /me/notices': { summary: 'Reminders for Home', access: 'member', response: Notices },
  'GET /me/device-settings': { summary: 'Notification settings', access: 'member', response: DeviceSetting },
  'PUT /me/device-settings': {
    summary: 'Save notification settings',
    access: 'member',
    body: DeviceSetting,
    response: DeviceSetting,
  },
} as const satisfies RouteTable;
