import type { Handlers } from '../http/call';
import { signInStaff, signOutStaff } from './sessions';

export const staffHandlers = {
  'POST /staff/sign-in': (call) => signInStaff(call, { ...call.body, ip: call.ip() }),
  'POST /staff/sign-out': ({ db, sessionHash }) => signOutStaff(db, sessionHash),
  'GET /staff/me': ({ staff }) => staff,
} satisfies Partial<Handlers>;
