import type { IsoDate } from '../time';
import { halfWidth } from './text';

const SPELLINGS = [
  /^(\d{4})(\d{2})(\d{2})$/,
  /^(\d{4})[\s/.・年ー−‐-]+(\d{1,2})[\s/.・月ー−‐-]+(\d{1,2})\s*日?$/,
];
/** Many forms in Japan ask for the year of an era. Each is listed with the year before its first. */
const ERAS = [
  [/^(?:大正|T)\s*(\d{1,2}|元)(?!\d)/i, 1911],
  [/^(?:昭和|S)\s*(\d{1,2}|元)(?!\d)/i, 1925],
  [/^(?:平成|H)\s*(\d{1,2}|元)(?!\d)/i, 1988],
  [/^(?:令和|R)\s*(\d{1,2}|元)(?!\d)/i, 2018],
] as const;
const EARLIEST_BIRTH_DATE = '1900-01-01';

/** A year-first date in any usual spelling, or null if there is no such day. */
export function parseDate(typed: string): IsoDate | null {
  const text = ERAS.reduce(
    (spelt, [era, base]) =>
      spelt.replace(era, (_, year: string) => String(base + (year === '元' ? 1 : Number(year)))),
    halfWidth(typed),
  );
  const [, year, month, day] = SPELLINGS.map((spelling) => spelling.exec(text)).find(Boolean) ?? [];
  if (!year || !month || !day) return null;
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return new Date(date).toJSON()?.startsWith(date) ? date : null;
}

export function isBirthDate(date: IsoDate, today: IsoDate): boolean {
  return date >= EARLIEST_BIRTH_DATE && date <= today;
}
