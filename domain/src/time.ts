/** Japan's calendar and clock. The offset is fixed: Japan has no daylight saving, and Hermes has no zones. */

/** Milliseconds since the epoch. */
export type Instant = number;
/** A date in Japan, as `2027-01-06`. Sorts as text. */
export type IsoDate = string;
/** A time of day in Japan, as `09:30`. */
export type TimeOfDay = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;
const OFFSET_MS = 9 * HOUR_MS;

/** A date whose UTC fields show Japan's. Reading them is several times as quick as `toISOString`. */
function wallClock(at: Instant): Date {
  return new Date(at + OFFSET_MS);
}

function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** ISO 8601 with Japan's offset. */
export function toIso(at: Instant): string {
  const clock = wallClock(at);
  const ms = clock.getUTCMilliseconds();
  const fraction = ms === 0 ? '' : `.${`${ms}`.padStart(3, '0')}`;
  return `${dateOf(at)}T${timeOf(at)}:${twoDigits(clock.getUTCSeconds())}${fraction}+09:00`;
}

export function dateOf(at: Instant): IsoDate {
  const clock = wallClock(at);
  return `${clock.getUTCFullYear()}-${twoDigits(clock.getUTCMonth() + 1)}-${twoDigits(clock.getUTCDate())}`;
}

export function timeOf(at: Instant): TimeOfDay {
  const clock = wallClock(at);
  return `${twoDigits(clock.getUTCHours())}:${twoDigits(clock.getUTCMinutes())}`;
}

export function minuteOfDay(at: Instant): number {
  return Math.floor(((at + OFFSET_MS) % DAY_MS) / MINUTE_MS);
}

/** Pricing a bill reads hundreds of times of day, and this is several times as quick as `Number`. */
function digitAt(text: string, index: number): number {
  return text.charCodeAt(index) - '0'.charCodeAt(0);
}

export function minutesOf(time: TimeOfDay): number {
  return digitAt(time, 0) * 600 + digitAt(time, 1) * 60 + digitAt(time, 3) * 10 + digitAt(time, 4);
}

/** The length of a span that runs into the next day when it ends at or before its start. */
export function spanMinutes(start: TimeOfDay, end: TimeOfDay): number {
  return (minutesOf(end) - minutesOf(start) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
}

export function instantAt(date: IsoDate, time: TimeOfDay = '00:00'): Instant {
  return Date.parse(date) - OFFSET_MS + minutesOf(time) * MINUTE_MS;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return dateOf(instantAt(date) + days * DAY_MS);
}

/** The same date in another year; 29 February gives 28 February. */
export function addYears(date: IsoDate, years: number): IsoDate {
  return `${Number(date.slice(0, 4)) + years}${date.slice(4).replace('-02-29', '-02-28')}`;
}

/** 0 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return new Date(date).getUTCDay();
}
