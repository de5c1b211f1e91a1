import { z } from 'zod';
import { LOG_SUBJECTS, OFFICE } from '../office/vocabulary';
import { STAFF_ROLES } from '../vocabulary';
import {
  DateTime,
  EmailInput,
  IdParams,
  list,
  PageQuery,
  password,
  Reason,
  Slug,
  text,
  VERSION,
} from './fields';
import { Member } from './members';
import { officeCatalogRoutes } from './office-catalog';
import { PointEntry } from './points';
import type { RouteTable } from './route';
import { LoginInput, Staff } from './staff';

export * from './fault';
export * from './office-catalog';

export const OfficeStaff = Staff.extend({ active: z.boolean(), ...VERSION });
export type OfficeStaff = z.infer<typeof OfficeStaff>;

const Password = password(OFFICE.minPasswordLength);
const Post = z.object({
  role: z.enum(STAFF_ROLES),
  branchId: Slug.nullable().describe('Null for an operator'),
});

export const NewStaffInput = Post.extend({ login: LoginInput.pipe(text(60)), password: Password });
export const StaffInput = Post.extend({
  active: z.boolean(),
  password: Password.nullish().describe('Without one, the password stays'),
});

export const AdjustmentInput = z.object({
  points: z
    .int()
    .min(-OFFICE.maxAdjustmentPoints)
    .max(OFFICE.maxAdjustmentPoints)
    .refine((points) => points !== 0, 'must not be 0'),
  reason: Reason,
});

export const EmailChangeInput = z.object({ email: EmailInput, reason: Reason });

export const Change = z.object({
  field: z.string(),
  key: z
    .string()
    .optional()
    .describe('Which row of a list; a row that is added or removed has null on one side'),
  from: z.unknown(),
  to: z.unknown(),
});
export type Change = z.infer<typeof Change>;

export const LogLine = z.object({
  id: z.int(),
  at: DateTime,
  login: z.string(),
  action: z.string().describe('As `branch.edit`: the kind of subject, then what was done to it'),
  subjectId: z.string(),
  subjectName: z.string().nullable().describe("The subject's name or number now, if it has one"),
  reason: z.string().nullable(),
  changes: z.array(Change),
  details: z.record(z.string(), z.unknown()),
});
export type LogLine = z.infer<typeof LogLine>;

export const PointsOutstanding = z.object({
  months: z.array(z.object({ month: z.string().describe('As 2027-01'), points: z.int(), members: z.int() })),
  owedPoints: z.int().describe('Negative balances, which voids can leave; 0 or less'),
  totalPoints: z.int().describe("The sum of every member's balance"),
});
export type PointsOutstanding = z.infer<typeof PointsOutstanding>;

const access = 'operator';

export const officeRoutes = {
  ...officeCatalogRoutes,

  'GET /office/staff': { summary: 'Every staff login', access, response: list(OfficeStaff) },
  'POST /office/staff': {
    summary: 'Add a staff login',
    access,
    body: NewStaffInput,
    response: OfficeStaff,
    status: 201,
    refusals: ['already_exists', 'edit_refused'],
  },
  'PUT /office/staff/:id': {
    summary: 'Change a login, which ends its sessions',
    access,
    params: IdParams,
    body: StaffInput.extend(VERSION),
    response: OfficeStaff,
    refusals: ['edit_conflict', 'edit_refused'],
  },

  'POST /office/member-search': {
    summary: 'Find members by number, email or phone; a POST keeps these out of addresses and logs',
    access,
    body: z.object({ query: text(300) }),
    response: list(Member),
  },
  'GET /office/members/:id': { summary: 'A member', access, params: IdParams, response: Member },
  'GET /office/members/:id/points': {
    summary: "A member's ledger, newest first",
    access,
    params: IdParams,
    query: PageQuery,
    response: list(PointEntry),
  },
  'POST /office/members/:id/adjustments': {
    summary: 'Add points or take them off, with a reason',
    access,
    params: IdParams,
    body: AdjustmentInput,
    response: Member,
    idempotencyKey: 'required',
    refusals: ['not_enough_points'],
  },
  'PUT /office/members/:id/email': {
    summary: "Replace a lost email address, which ends the member's sessions",
    access,
    params: IdParams,
    body: EmailChangeInput,
    response: Member,
    refusals: ['already_exists'],
  },

  'GET /office/log': {
    summary: 'Who changed what, newest first',
    access,
    query: PageQuery.extend({
      subject: z.enum(LOG_SUBJECTS).optional(),
      subjectId: text(64).optional(),
      login: LoginInput.optional(),
    }),
    response: list(LogLine),
  },
  'GET /office/points-outstanding': {
    summary: 'Unspent points by month of expiry',
    access,
    response: PointsOutstanding,
  },
} as const satisfies RouteTable;
