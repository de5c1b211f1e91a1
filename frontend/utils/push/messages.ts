import { couponTitle } from '@karaoke/client/coupon-wording';
import { formatTime } from '@karaoke/client/format';
import { isAwaited } from '@karaoke/domain/booking';
import type { Booking, MemberCoupon } from '@karaoke/domain/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { serverNow } from '@/store/clock';
import { currentLanguage } from '@/store/language';
import { i18n } from '../i18n';
import type { PushMessage, Reminder } from './push-service';

/** Early enough that the booking can still be changed or cancelled. */
export const REMINDER_MINUTES = 60;

export function bookingReminders(bookings: readonly Booking[]): Reminder[] {
  const deviceAheadMs = Date.now() - serverNow();
  return bookings
    .filter(({ status }) => isAwaited(status))
    .map(({ id, startAt, branchName, bookingNo, changeDeadline }): Reminder => ({
      at: subMinutes(startAt, REMINDER_MINUTES).getTime() + deviceAheadMs,
      title: i18n.t('account.push.bookingTitle', { time: formatTime(startAt) }),
      body: i18n.t('account.push.bookingBody', {
        branch: branchName,
        number: bookingNo,
        deadline: formatTime(changeDeadline),
      }),
      topic: { kind: 'booking', bookingId: id },
    }))
    .filter(({ at }) => at > Date.now());
}

export function newCouponsMessage(coupons: readonly MemberCoupon[]): PushMessage {
  const body = coupons.map((coupon) => couponTitle(coupon, currentLanguage())).join(' / ');
  return { title: i18n.t('account.push.couponTitle'), body, topic: { kind: 'coupons' } };
}

export function testMessage(): PushMessage {
  return {
    title: i18n.t('account.push.testTitle'),
    body: i18n.t('account.push.testBody'),
    topic: { kind: 'test' },
  };
}
