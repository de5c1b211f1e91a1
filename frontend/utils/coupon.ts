import { formatDate, formatYen } from '@karaoke/client/format';
import type { Coupon, MemberCoupon } from '@karaoke/domain/contract';
import { dateOf, type IsoDate } from '@karaoke/domain/time';
import type { Language } from '@karaoke/domain/vocabulary';
import { i18n } from './i18n';

/** Using a coupon gives it a new id, so the old one then leads to its latest use. */
export function findCoupon(coupons: MemberCoupon[], id: string): MemberCoupon | undefined {
  const uses = coupons.filter((coupon) => coupon.couponId === id);
  const latestUse = uses.sort((a, b) => (a.usedAt ?? '').localeCompare(b.usedAt ?? '')).at(-1);
  return coupons.find((coupon) => coupon.id === id) ?? latestUse;
}

export function discountText({ discountType, value }: Coupon): string {
  return discountType === 'yen' ? formatYen(value) : `${value}%`;
}

/** The date that matters most for this coupon today. */
export function couponDateText(coupon: MemberCoupon, today: IsoDate, language: Language): string {
  const on = (date: IsoDate): { date: string } => ({ date: formatDate(date, language) });
  if (coupon.usedAt) return i18n.t('coupons.usedOn', on(dateOf(Date.parse(coupon.usedAt))));
  if (coupon.status === 'expired') return i18n.t('coupons.endedOn', on(coupon.validTo));
  if (today < coupon.validFrom) return i18n.t('coupons.startsOn', on(coupon.validFrom));
  return coupon.validTo === today ? i18n.t('coupons.endsToday') : i18n.t('coupons.until', on(coupon.validTo));
}
