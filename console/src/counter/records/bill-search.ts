import type { OpeningHours, RouteInput } from '@karaoke/domain/contract';
import { businessDateAt } from '@karaoke/domain/business-day';
import { parseClaimCode } from '@karaoke/domain/input/codes';
import { parseWholeNumber } from '@karaoke/domain/input/number';
import { addDays, instantAt, type IsoDate, MINUTE_MS, toIso } from '@karaoke/domain/time';

/** Guests remember roughly when they paid. */
export const AROUND_MINUTES = 30;

/** As typed; any of them may be empty. */
export interface BillSearch {
  time: string;
  amount: string;
  code: string;
}

export function queryFor(
  search: BillSearch,
  date: IsoDate,
  hours: OpeningHours[],
): RouteInput<'GET /counter/bills'>['query'] {
  const code = parseClaimCode(search.code);
  if (code) return { code };
  const totalYen = parseWholeNumber(search.amount) ?? undefined;
  if (!search.time) return { date, totalYen };
  // 01:00 on Friday's business day is on Saturday's date.
  const nextMorning = instantAt(addDays(date, 1), search.time);
  const at = businessDateAt(hours, nextMorning) === date ? nextMorning : instantAt(date, search.time);
  const marginMs = AROUND_MINUTES * MINUTE_MS;
  return { date, totalYen, from: toIso(at - marginMs), to: toIso(at + marginMs) };
}
