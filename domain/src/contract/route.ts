import type { z } from 'zod';
import type { ProblemCode } from '../problems';

/**
 * Who may call a route. `verified` is anyone who entered a sign-in code, with a profile or without;
 * `counter` lets managers in too; `staff` is any of the three roles.
 */
export type Access = 'public' | 'verified' | 'member' | 'staff' | 'counter' | 'manager' | 'operator';

export interface Route {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without one, the route answers 204. */
  response?: z.ZodType;
  status?: 201 | 202;
  idempotencyKey?: 'optional' | 'required';
  /** For the few routes that take more than the server's usual limit. */
  bodyLimitBytes?: number;
  refusals?: readonly ProblemCode[];
}

export type RouteTable = Record<`${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`, Route>;
