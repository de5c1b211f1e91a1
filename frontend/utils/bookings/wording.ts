import { ApiError } from '@karaoke/client/api';
import { formatDate, formatDay, formatTime } from '@karaoke/client/format';
import type { Slot } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import { dateOf, type Instant } from '@karaoke/domain/time';
import { bookings } from '@/locales/bookings';
import { serverNow } from '@/store/clock';
import { currentLanguage } from '@/store/language';
import { timeSpanText } from '../branches/wording';
import { failureText } from '../failure-text';
import { i18n } from '../i18n';

type Refusal = keyof typeof bookings.ja.refusals;

export function lengthText(length: number): string {
  const [hours, minutes] = [Math.floor(length / 60), length % 60];
  if (hours === 0) return i18n.t('bookings.minutes', { minutes });
  return i18n.t(minutes === 0 ? 'bookings.hours' : 'bookings.hoursAndMinutes', { hours, minutes });
}

/** With its weekday, or with its year once that is over. */
export function dayText(at: string | Instant): string {
  const date = dateOf(new Date(at).getTime());
  const isEarlierYear = date.slice(0, 4) < dateOf(serverNow()).slice(0, 4);
  return (isEarlierYear ? formatDate : formatDay)(date, currentLanguage());
}

export function momentText(at: string | Instant): string {
  return `${dayText(at)} ${formatTime(at)}`;
}

export function stayText({ startAt, endAt }: Pick<Slot, 'startAt' | 'endAt'>): string {
  return `${dayText(startAt)} ${timeSpanText(formatTime(startAt), formatTime(endAt))}`;
}

export function refusalText(refusal: Refusal): string {
  return i18n.t(`bookings.refusals.${refusal}`, {
    max: BOOKING.maxUpcoming,
    minutes: BOOKING.changeCutOffMinutes,
  });
}

export function writeFailureText(error: unknown): string {
  if (!(error instanceof ApiError)) return failureText(error);
  if (error.outcomeUnknown) return i18n.t('bookings.unanswered');
  return error.code in bookings.ja.refusals ? refusalText(error.code as Refusal) : failureText(error);
}
