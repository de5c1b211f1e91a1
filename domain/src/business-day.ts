import type { OpeningHours } from './contract/branches';
import {
  addDays,
  dateOf,
  type Instant,
  instantAt,
  type IsoDate,
  MINUTE_MS,
  spanMinutes,
  weekdayOf,
} from './time';

/** From a date's opening to its closing, which may come after midnight. */
export interface BusinessDay {
  date: IsoDate;
  opensAt: Instant;
  closesAt: Instant;
}

type Hours = readonly OpeningHours[];

export function businessDay(hours: Hours, date: IsoDate): BusinessDay | undefined {
  const weekday = weekdayOf(date);
  const row = hours.find(({ day }) => day === weekday);
  if (!row) return undefined;
  const opensAt = instantAt(date, row.open);
  return { date, opensAt, closesAt: opensAt + spanMinutes(row.open, row.close) * MINUTE_MS };
}

/** The business day that is running at `at`, if the branch is open. */
export function openDayAt(hours: Hours, at: Instant): BusinessDay | undefined {
  const today = businessDay(hours, dateOf(at));
  const day = today && today.opensAt <= at ? today : businessDay(hours, addDays(dateOf(at), -1));
  return day && at < day.closesAt ? day : undefined;
}

/** The open minute closest to a time at which the branch is closed; the earlier of two that are as close. */
export function nearestOpenMinute(hours: Hours, at: Instant): { day: BusinessDay; at: Instant } | undefined {
  return [-4, -3, -2, -1, 0, 1, 2, 3, 4]
    .flatMap((offset) => businessDay(hours, addDays(dateOf(at), offset)) ?? [])
    .map((day) => ({ day, at: Math.min(Math.max(at, day.opensAt), day.closesAt - MINUTE_MS) }))
    .sort((one, other) => Math.abs(one.at - at) - Math.abs(other.at - at))[0];
}

/** The business day that `at` is counted to, also when it falls a little before opening or after closing. */
export function businessDateAt(hours: Hours, at: Instant): IsoDate {
  return (openDayAt(hours, at) ?? nearestOpenMinute(hours, at)?.day)?.date ?? dateOf(at);
}

/** Where closing meets the next opening there is no closing, so a stay may span business days. */
export function staysOpen(hours: Hours, startAt: Instant, endAt: Instant): boolean {
  const day = openDayAt(hours, startAt);
  return day !== undefined && (endAt <= day.closesAt || staysOpen(hours, day.closesAt, endAt));
}
