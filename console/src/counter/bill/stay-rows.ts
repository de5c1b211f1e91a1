import type { Bill } from '@karaoke/domain/contract';
import { parseWholeNumber } from '@karaoke/domain/input/number';
import { type Instant, MINUTE_MS, toIso } from '@karaoke/domain/time';
import type { BillChange } from '../writes';

/** A stay as the form holds it. Times are Japan's, to the minute; no end means that they are still here. */
export interface StayRow {
  guests: string;
  from: string;
  until: string;
}

type StaysOfBill = Pick<Bill, 'stays' | 'plannedEndAt'>;

export function toMinute(at: string | Instant): string {
  return toIso(new Date(at).getTime()).slice(0, 16);
}

/** Checking out ends the main stay, and with it those of the guests who were still here. */
export function endOf(stay: Bill['stays'][number], stays: Bill['stays']): string | null {
  return stay.endedAt ?? stays[0]?.endedAt ?? null;
}

export function rowsOf({ stays }: StaysOfBill): StayRow[] {
  return stays.map((stay) => {
    const end = endOf(stay, stays);
    return { guests: String(stay.guests), from: toMinute(stay.startedAt), until: end ? toMinute(end) : '' };
  });
}

export function withLateJoiner(rows: StayRow[], now: Instant): StayRow[] {
  return [...rows, { guests: '1', from: toMinute(now), until: rows[0]?.until ?? '' }];
}

/** One guest of a row leaves now. Those who came together and leave together share a row. */
export function withEarlyLeaver(rows: StayRow[], index: number, now: Instant): StayRow[] {
  const row = rows[index];
  if (!row) return rows;
  const until = toMinute(now);
  const count = (each: StayRow, more: number): StayRow => ({
    ...each,
    guests: String((parseWholeNumber(each.guests) ?? 1) + more),
  });
  const gone = rows.find((each) => each.from === row.from && each.until === until) ?? {
    guests: '0',
    from: row.from,
    until,
  };
  return [...new Set([...rows, gone])]
    .map((each) => count(each, Number(each === gone) - Number(each === row)))
    .filter((each) => each.guests !== '0');
}

export function changeFor(bill: StaysOfBill, rows: StayRow[]): BillChange {
  // A time that staff left alone keeps its seconds, since dropping them could add a unit or lose one.
  const exact = (minute: string, known: (string | null)[]): string =>
    known.find((at) => at && toMinute(at) === minute) ?? `${minute}:00+09:00`;
  const stays = rows.map(({ guests, from, until }) => {
    const startedAt = exact(
      from,
      bill.stays.map((stay) => stay.startedAt),
    );
    const ends = bill.stays.filter((stay) => stay.startedAt === startedAt).map((stay) => stay.endedAt);
    const endedAt = until ? exact(until, [...ends, bill.stays[0]?.endedAt ?? null]) : null;
    const endsFirst = endedAt !== null && Date.parse(endedAt) < Date.parse(startedAt);
    return { guests: parseWholeNumber(guests) ?? 0, startedAt, endedAt: endsFirst ? startedAt : endedAt };
  });
  // The end of the main stay stops everyone's clock, so the main stay is one whose guests are still here.
  const main = stays.find((stay) => stay.endedAt === null) ?? stays[0];
  const change = { ...main, otherStays: stays.filter((stay) => stay !== main) };
  if (!main || !bill.plannedEndAt || main.startedAt === bill.stays[0]?.startedAt) return change;
  // The plan counts from the start, and the party was promised its end.
  const plannedMinutes = Math.floor((Date.parse(bill.plannedEndAt) - Date.parse(main.startedAt)) / MINUTE_MS);
  return { ...change, plannedMinutes: Math.max(1, plannedMinutes) };
}

/** Undoes a check-out. Guests who had left before it stay gone. */
export function resumeClock({ stays: [main, ...others] }: StaysOfBill): BillChange {
  return {
    endedAt: null,
    otherStays: others.map((stay) => (stay.endedAt === main?.endedAt ? { ...stay, endedAt: null } : stay)),
  };
}
