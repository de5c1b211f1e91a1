/** Forms and spreadsheets hold text as people type it. This reads it into the values that the contract takes. */
import type { z } from 'zod';
import type { Fault } from '../contract/fault';
import { parseWholeNumber } from '../input/number';
import { halfWidth } from '../input/text';
import { parseEndTime, parseTime } from '../input/time';
import { DAY_MINUTES } from '../time';
import {
  DAY_TYPE_TERMS,
  FACILITY_TERMS,
  PREFECTURE_TERMS,
  termReader,
  UNIT_TERMS,
  YES_NO_TERMS,
} from './terms';

type Fields = Record<string, unknown>;

const readFacility = termReader(FACILITY_TERMS);
const readYesNo = termReader(YES_NO_TERMS);

function parseDecimal(typed: string): number | null {
  const text = halfWidth(typed).replace(/[,。]/, '.');
  return /^\d{1,3}(\.\d+)?$/.test(text) ? Number(text) : null;
}

function parseSigned(typed: string): number | null {
  const [, minus, digits = ''] = /^(?:([-−ー‐▲])|\+)?(.*)$/s.exec(halfWidth(typed)) ?? [];
  const amount = parseWholeNumber(digits);
  return amount !== null && minus ? -amount : amount;
}

export function parseId(typed: string): string {
  return halfWidth(typed)
    .toLowerCase()
    .replace(/[ー−‐]/g, '-');
}

/** By the name of the field. A text that cannot be read is left as it is, for the schema to refuse. */
const READERS: Record<string, (typed: string, row: Fields) => unknown> = {
  id: parseId,
  prefecture: termReader(PREFECTURE_TERMS),
  lat: parseDecimal,
  lng: parseDecimal,
  fridayIsWeekend: (typed) => ({ true: true, false: false, unknown: null })[readYesNo(typed) ?? 'unknown'],
  facilities: (typed) =>
    halfWidth(typed)
      .split(/[,、;/|・\n]/)
      .filter((name) => name.trim())
      .map((name) => readFacility(name) ?? name),
  open: (typed) => parseTime(typed, DAY_MINUTES - 1),
  close: (typed, row) => parseEndTime(typed, String(row.open)),
  bandStart: (typed) => parseTime(typed),
  bandEnd: (typed, row) => parseEndTime(typed, String(row.bandStart)),
  dayType: termReader(DAY_TYPE_TERMS),
  unit: termReader(UNIT_TERMS),
  capacity: (typed) => parseWholeNumber(typed.replace(/[名人]\s*$/, '')),
  memberYen: parseWholeNumber,
  regularYen: parseWholeNumber,
  priceYen: parseWholeNumber,
  value: parseWholeNumber,
  minLifetimePoints: parseWholeNumber,
  earnMultiplier: parseDecimal,
  points: parseSigned,
};

function tidy(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(tidy);
  if (typeof value !== 'object' || value === null) return value;
  const row = value as Fields;
  return Object.fromEntries(
    Object.entries(row).map(([field, each]) => [
      field,
      typeof each === 'string' ? (READERS[field]?.(each, row) ?? each) : tidy(each),
    ]),
  );
}

function faultOf(issue: z.core.$ZodIssue, values: unknown): Fault {
  const field = issue.path.join('.');
  const value = issue.path.reduce((parent, key) => (parent as Record<PropertyKey, unknown>)?.[key], values);
  if (String(value ?? '').trim() === '') return { kind: 'required', field };
  if (issue.code === 'too_small')
    return {
      kind: issue.origin === 'string' ? 'too_short' : 'too_small',
      field,
      limit: Number(issue.minimum),
    };
  if (issue.code !== 'too_big') return { kind: 'unreadable', field };
  const kind = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_big';
  return { kind, field, limit: Number(issue.maximum) };
}

/** The record that typed values stand for or, for each field that is wrong, its first fault. */
export function readTyped<Schema extends z.ZodType>(
  schema: Schema,
  typed: Fields,
): { record: z.output<Schema>; faults?: undefined } | { record?: undefined; faults: Fault[] } {
  const values = tidy(typed);
  const { data, error } = schema.safeParse(values);
  if (!error) return { record: data };
  const faults = error.issues.map((issue) => faultOf(issue, values));
  return { faults: faults.filter(({ field }, index) => field !== faults[index - 1]?.field) };
}
