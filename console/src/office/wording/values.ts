/** The names of fields, and their values as text, for forms, lists and the log alike. */
import { formatDate, formatNumber, formatYen, WEEKDAY_NAMES } from '@karaoke/client/format';
import { formatPhone } from '@karaoke/domain/input/phone';
import {
  DAY_TYPE_TERMS,
  FACILITY_TERMS,
  PREFECTURE_TERMS,
  termIn,
  type Terms,
  UNIT_TERMS,
  YES_NO_TERMS,
} from '@karaoke/domain/office/terms';
import type { RankId, StaffRole } from '@karaoke/domain/vocabulary';
import type { Words } from '.';
import { currentLanguage, i18n } from '../../i18n';
import { ja } from './texts/fields';

const TERMS: Record<string, Terms> = {
  dayType: DAY_TYPE_TERMS,
  unit: UNIT_TERMS,
  facilities: FACILITY_TERMS,
  prefecture: PREFECTURE_TERMS,
};
const FIELD_ORDER = Object.keys(ja.fields);
const DATE_FIELDS = ['date', 'validFrom', 'validTo', 'birthDate'];

/** For a key made from data, which a newer server may have added to. */
export function wordsOr(t: Words, key: string, fallback: string): string {
  return t(key, { defaultValue: fallback });
}

export function fieldLabel(t: Words, path: string): string {
  const field = path.split('.').findLast((part) => !/^\d+$/.test(part)) ?? path;
  return wordsOr(t, `fields.${field}`, field);
}

function showRow(t: Words, list: string, row: object): string {
  return Object.entries(row)
    .filter(([, value]) => value !== null)
    .sort(([one], [other]) => FIELD_ORDER.indexOf(one) - FIELD_ORDER.indexOf(other))
    .map(([field, value]) => showValue(t, list === 'ranks' && field === 'id' ? 'rankOnly' : field, value))
    .join(' / ');
}

function showNumber(field: string, value: number): string {
  if (field === 'day') return WEEKDAY_NAMES[currentLanguage()][value] ?? '';
  if (field === 'points') return `${value > 0 ? '+' : ''}${formatNumber(value)}`;
  if (field === 'earnMultiplier') return `×${value}`;
  if (/yen$/i.test(field)) return formatYen(value);
  return Number.isInteger(value) ? formatNumber(value) : String(value);
}

export function showValue(t: Words, field: string, value: unknown): string {
  const language = currentLanguage();
  if (String(value ?? '') === '') return '—';
  if (Array.isArray(value)) return value.map((each) => showValue(t, field, each)).join(t('comma'));
  if (typeof value === 'object') return showRow(t, field, value as object);
  if (typeof value === 'boolean') return termIn(YES_NO_TERMS[`${value}`], language);
  if (typeof value === 'number') return showNumber(field, value);
  const text = String(value);
  const term = TERMS[field]?.[text];
  if (term) return termIn(term, language);
  if (DATE_FIELDS.includes(field)) return formatDate(text, language);
  if (field === 'phone') return formatPhone(text);
  if (field === 'role') return i18n.t(`roles.${text as StaffRole}`);
  if (field === 'rankOnly') return i18n.t(`ranks.${text as RankId}`);
  if (field === 'discountType') return wordsOr(t, `coupons.${text}`, text);
  return field === 'branchIds' && text === 'all' ? t('coupons.everywhere') : text;
}

export function choicesOf<Id extends string | number>(
  t: Words,
  field: string,
  ids: readonly Id[],
): { id: Id; name: string }[] {
  return ids.map((id) => ({ id, name: showValue(t, field, id) }));
}
