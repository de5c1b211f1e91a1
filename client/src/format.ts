import { dateOf, type Instant, type IsoDate, timeOf, weekdayOf } from '@karaoke/domain/time';
import type { Language } from '@karaoke/domain/vocabulary';

// Written out rather than left to Intl, whose zones and locale data differ between phones.
export const WEEKDAY_NAMES = {
  ja: ['日', '月', '火', '水', '木', '金', '土'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
} as const;
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

// The first toLocaleString loads locale data, which holds the card up by 50 ms on a slow phone.
export function formatNumber(amount: number): string {
  return String(amount).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatYen(yen: number): string {
  return `${yen < 0 ? '−' : ''}¥${formatNumber(Math.abs(yen))}`;
}

/** `1月6日` or `6 Jan`. */
function monthAndDay(date: IsoDate, language: Language): string {
  const [month, day] = [Number(date.slice(5, 7)), Number(date.slice(8))];
  return language === 'ja' ? `${month}月${day}日` : `${day} ${MONTH_NAMES[month - 1]}`;
}

/** `2027年1月6日` or `6 Jan 2027`. */
export function formatDate(date: IsoDate, language: Language): string {
  const [year, rest] = [date.slice(0, 4), monthAndDay(date, language)];
  return language === 'ja' ? `${year}年${rest}` : `${rest} ${year}`;
}

/** `1月6日(水)` or `Wed 6 Jan`. */
export function formatDay(date: IsoDate, language: Language): string {
  const [weekday, rest] = [WEEKDAY_NAMES[language][weekdayOf(date)], monthAndDay(date, language)];
  return language === 'ja' ? `${rest}(${weekday})` : `${weekday} ${rest}`;
}

/** Japan's time of day, whatever the device's zone. */
export function formatTime(at: string | Instant): string {
  return timeOf(new Date(at).getTime());
}

export function formatDateTime(at: string | Instant, language: Language): string {
  return `${formatDate(dateOf(new Date(at).getTime()), language)} ${formatTime(at)}`;
}
