/** Who belongs on which route, judged by its path and the lists below, never by the route's own `access`. */
import { randomUUID } from 'node:crypto';
import type { Caller } from '../../testing/caller';
import type { Chain } from '../../testing/chain';

export type Party = 'nobody' | 'verified' | 'member' | 'counter' | 'manager' | 'operator';

const PUBLIC = [
  'POST /auth/code',
  'POST /auth/verify',
  'POST /staff/sign-in',
  'GET /chain',
  'GET /ranks',
  'GET /branches',
  'GET /branches/:id',
  'GET /branches/:id/slots',
];
const BEFORE_A_PROFILE = ['POST /me', 'POST /auth/sign-out'];
const MANAGERS_ONLY = [
  'PUT /counter/bills/:id/discount',
  'POST /counter/bills/:id/void',
  'POST /counter/bills/:id/correction',
];

/** `nobody` stands for everyone. */
export function audienceOf(name: string): [Party, ...Party[]] {
  if (PUBLIC.includes(name)) return ['nobody'];
  if (BEFORE_A_PROFILE.includes(name)) return ['verified', 'member'];
  if (MANAGERS_ONLY.includes(name)) return ['manager'];
  if (name.includes(' /counter/')) return ['counter', 'manager'];
  if (name.includes(' /office/')) return ['operator'];
  if (name.includes(' /staff/')) return ['counter', 'manager', 'operator'];
  return ['member'];
}

/** A session of its own, which a route may end. */
export async function newCaller(chain: Chain, party: Party, branchId?: string): Promise<Caller> {
  if (party === 'nobody') return chain.nobody;
  if (party === 'verified') return chain.verify(`${randomUUID()}@members.example`);
  return party === 'member' ? chain.signUp() : chain.staff(party, branchId);
}
