import type { IsoDate } from '../time';
import { halfWidth } from './text';

const SPELLINGS = [
  /^(\d{4})(\d{2})(\d{2})$/,
  /^(\d{4})[\s/.・年ー−‐-]+(\d{1,2})[\s/.・月ー−‐-]+(\d{1,2})\s*日?$/,
];
const EARLIEST_BIRTH_DATE = '1900-01-01';

/** A year-first date in any usual spelling, or null if there is no such day. */
export function parseDate(typed: string): IsoDate | null {
  const text = halfWidth(typed);
  const [, year, month, day] = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean) ?? [];
  if (!year || !month || !day) return null;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(date).toJSON()?.startsWith(date) ? date : null;
}

export function isBirthDate(date: IsoDate, today: IsoDate): boolean {
  return date >= EARLIEST_BIRTH_DATE && date <= today;
}
