import { formatNumber } from '@karaoke/client/format';
import { bookableDates } from '@karaoke/domain/booking';
import type { Branch, OpeningHours } from '@karaoke/domain/contract';
import { PREFECTURE_TERMS, type Term, termIn } from '@karaoke/domain/office/terms';
import { type TimeOfDay, weekdayOf } from '@karaoke/domain/time';
import { serverNow } from '@/store/clock';
import { currentLanguage } from '@/store/language';
import { i18n } from '../i18n';

/** The app calls things what the back office calls them. */
export function termText(term: Term): string {
  return termIn(term, currentLanguage());
}

export function prefectureText(prefecture: string): string {
  return termText(PREFECTURE_TERMS[prefecture] ?? [prefecture, prefecture]);
}

export function placeText({ prefecture, area }: Branch): string {
  return `${prefectureText(prefecture)} · ${area}`;
}

export function timeSpanText(from: TimeOfDay, to: TimeOfDay): string {
  return i18n.t(to <= from ? 'branches.overnight' : 'branches.span', { from, to });
}

export function hoursText(hours: readonly OpeningHours[], weekday: number): string {
  const row = hours.find(({ day }) => day === weekday);
  if (!row) return i18n.t('branches.closed');
  return row.open === row.close ? i18n.t('branches.allDay') : timeSpanText(row.open, row.close);
}

/** The hours of the business day that is running, which after midnight is yesterday's. */
export function todaysHoursText({ hours }: Branch): string {
  const weekday = weekdayOf(bookableDates(hours, serverNow()).first);
  return i18n.t('branches.today', { hours: hoursText(hours, weekday) });
}

export function distanceText(km: number): string {
  const metres = Math.round(km * 100) * 10;
  if (metres < 1000) return `${metres} m`;
  return `${km < 10 ? km.toFixed(1) : formatNumber(Math.round(km))} km`;
}
