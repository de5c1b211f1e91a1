import { z } from 'zod';
import { halfWidth } from '../input/text';
import { STAFF_ROLES } from '../vocabulary';
import { password, text } from './fields';
import type { RouteTable } from './route';

export const Staff = z.object({
  id: z.string(),
  login: z.string(),
  role: z.enum(STAFF_ROLES),
  branchId: z.string().nullable().describe('Null for an operator'),
});
export type Staff = z.infer<typeof Staff>;

export const LoginInput = text(60).transform((login) => halfWidth(login).toLowerCase());

export const staffRoutes = {
  'POST /staff/sign-in': {
    summary: 'Sign in at the console',
    access: 'public',
    body: z.object({ login: LoginInput, password: password(1) }),
    response: z.object({ token: z.string(), staff: Staff }),
    refusals: ['wrong_login', 'too_many_requests'],
  },
  'POST /staff/sign-out': { summary: 'Revoke this session', access: 'staff' },
  'GET /staff/me': { summary: 'Who is signed in', access: 'staff', response: Staff },
} as const satisfies RouteTable;
