/** Refusals in the operator's language. */
import { ApiError } from '@karaoke/client/api';
import { formatDateTime, formatNumber } from '@karaoke/client/format';
import type { Fault, ProblemDetails } from '@karaoke/domain/contract';
import { Refusal } from '@karaoke/domain/refusal';
import { RANK_IDS } from '@karaoke/domain/vocabulary';
import type { Words } from '.';
import { currentLanguage } from '../../i18n';
import { describeFailure } from '../../i18n/failures';
import { fieldLabel, showValue, wordsOr } from './values';

/** Fields that are written the same way share the words for what is expected. */
const WRITTEN_AS: [fields: RegExp, kind: string][] = [
  [/^open\d?$/, 'opening'],
  [/^(close\d?|bandStart|bandEnd)$/, 'time'],
  [/^(date|validFrom|validTo)$/, 'date'],
  [/Yen$|^(capacity|value|minLifetimePoints)$/, 'whole'],
  [/^(lat|lng)$/, 'degrees'],
];

/** The faults behind a refusal, whether the form or the server found them. */
export function faultsOf(error: Error): { faults: Fault[]; count: number } {
  const details: ProblemDetails =
    error instanceof ApiError ? error.problem : error instanceof Refusal ? error.details : {};
  const { field } = details;
  const code = error instanceof ApiError && error.code;
  if (code === 'already_exists') return { faults: [{ kind: 'repeated', field }], count: 1 };
  return { faults: details.faults ?? [], count: details.faultCount ?? 0 };
}

export function describeRefusal(t: Words, error: Error): string {
  if (!(error instanceof ApiError)) return describeFailure(error);
  if (error.problem.field === 'query') return t('expected.query');
  return wordsOr(t, `refusals.${error.code}`, describeFailure(error));
}

export function describeFault(t: Words, fault: Fault): string {
  const { kind, field = '', value, limit = 0, day, dayType, time, room, bookingNo, at } = fault;
  if (kind === 'unreadable') {
    const name = field.split('.').findLast((part) => !/^\d+$/.test(part)) ?? '';
    return wordsOr(
      t,
      `expected.${WRITTEN_AS.find(([fields]) => fields.test(name))?.[1] ?? name}`,
      t('faults.unreadable'),
    );
  }
  const when = at && formatDateTime(at, currentLanguage());
  return t(`faults.${kind}`, {
    value,
    time,
    room,
    limit: formatNumber(limit),
    day: showValue(t, 'day', day),
    dayType: showValue(t, 'dayType', dayType),
    holder: bookingNo ? t('holders.booking', { bookingNo, when }) : t('holders.party'),
  });
}

/** Where in a form a fault lies, as `Rooms, row 3, Capacity`. */
export function placeOf(t: Words, { field }: Fault): string {
  if (!field) return '';
  const [list = '', index, inner] = field.split('.');
  if (!inner) return fieldLabel(t, list);
  const row =
    list === 'ranks'
      ? showValue(t, 'rankOnly', RANK_IDS[Number(index)])
      : t('rowOfList', { list: fieldLabel(t, list), row: Number(index) + 1 });
  return row + t('comma') + fieldLabel(t, inner);
}
