import { dateOf } from '@karaoke/domain/time';
import type { Handlers } from '../http/call';
import { whole } from '../http/records';
import { listEntries, totalEntries } from './history';

export const pointHandlers = {
  'GET /me/points': (call) =>
    listEntries(call, { memberId: call.profile.id, account: call.account }, call.query),

  'GET /me/points/totals': (call) => totalEntries(call, { memberId: call.profile.id, account: call.account }),

  'GET /ranks': ({ catalog, now }) =>
    whole(
      catalog.ranks.map(({ multiplierHundredths, ...rank }) => ({
        ...rank,
        earnMultiplier: multiplierHundredths / 100,
        perks: rank.perkCouponIds
          .flatMap((id) => catalog.coupons.get(id) ?? [])
          .filter((coupon) => coupon.validTo >= dateOf(now)),
      })),
    ),
} satisfies Partial<Handlers>;
