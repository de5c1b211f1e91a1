import type { Handlers } from '../http/call';
import { whole } from '../http/records';
import { listCoupons } from './wallet';

export const couponHandlers = {
  'GET /me/coupons': async (call) => whole(await listCoupons(call, call)),
} satisfies Partial<Handlers>;
