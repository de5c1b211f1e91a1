import type { MemberCoupon } from '@karaoke/domain/contract';
import { dateOf, type IsoDate, MINUTE_MS } from '@karaoke/domain/time';
import { useMemo } from 'react';
import { useServerNow } from '@/store/clock';
import { useInFront } from './use-in-front';
import { type Query, useQuery } from './use-query';

/** The member's coupons as of today in Japan: a cached one whose window has closed counts as expired. */
export function useCoupons(): Query<MemberCoupon[]> & { today: IsoDate } {
  const query = useQuery('GET /me/coupons');
  const today = dateOf(useServerNow(MINUTE_MS, useInFront()));
  const data = useMemo(
    () =>
      query.data?.items.map((coupon): MemberCoupon =>
        coupon.status === 'available' && coupon.validTo < today ? { ...coupon, status: 'expired' } : coupon,
      ),
    [query.data, today],
  );
  return { ...query, data, today };
}
