import { ApiError } from '@karaoke/client/api';
import { formatDateTime, formatTime, formatYen } from '@karaoke/client/format';
import type { Bill } from '@karaoke/domain/contract';
import { BILL } from '@karaoke/domain/limits';
import { currentLanguage } from '../../i18n';
import { describeFailure } from '../../i18n/failures';
import { words } from '.';
import { ja } from './texts/refusals';

/** The forms check each field, so what is left for the server to find are the limits of a whole bill. */
const LIMITED_FIELDS = [
  [/(startedAt|endedAt|plannedMinutes)$/, 'times'],
  [/guests$/, 'guests'],
  [/^items/, 'items'],
  [/^roomId$/, 'room'],
] as const;

/** Says why a call was refused and what to do next. With the bill, it names members as staff see them. */
export function describeRefusal(error: Error, bill?: Bill): string {
  if (!(error instanceof ApiError)) return describeFailure(error);
  const { code, problem } = error;
  const limit = LIMITED_FIELDS.find(([field]) => field.test(problem.field ?? ''))?.[1];
  if (limit) return words(`limits.${limit}`, { ...BILL });
  if (code === 'room_taken' && problem.bookingNo && problem.at) {
    return words('bookingInTheWay', { number: problem.bookingNo, time: formatTime(problem.at) });
  }
  if (!(code in ja.refusals)) return describeFailure(error);
  return words(`refusals.${code as keyof typeof ja.refusals}`, {
    total: formatYen(bill?.totalYen ?? problem.totalYen ?? 0),
    at: problem.at && formatDateTime(problem.at, currentLanguage()),
    name:
      bill?.members.find(({ memberNo }) => memberNo === problem.memberNo)?.displayName ?? problem.memberNo,
  });
}
