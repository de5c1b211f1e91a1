import { bookableDates } from '@karaoke/domain/booking';
import { businessDateAt } from '@karaoke/domain/business-day';
import type { Booking, BranchDetail, Slot } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import { dateOf, type Instant, instantAt, type IsoDate, MINUTE_MS, minuteOfDay } from '@karaoke/domain/time';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** The booking form's values. */
export interface Plan {
  /** A business day: its slots may lie after midnight. */
  date: IsoDate;
  startAt: Instant | null;
  minutes: number;
  partySize: number;
  machine: string | null;
}

const USUAL_PARTY = { minutes: 60, partySize: 2, machine: null };

export function firstPlan({ hours }: BranchDetail, now: Instant, booking?: Booking): Plan {
  if (!booking) return { ...USUAL_PARTY, date: bookableDates(hours, now).first, startAt: null };
  const { minutes, partySize, machine } = booking;
  const startAt = Date.parse(booking.startAt);
  return { date: businessDateAt(hours, startAt), startAt, minutes, partySize, machine };
}

export function largestParty(branch: BranchDetail): number {
  return Math.max(1, Math.min(branch.maxPartySize, BOOKING.maxPartySize));
}

/** Keeps a plan possible after a change of branch, or once its day is over. */
export function fitPlan(plan: Plan, branch: BranchDetail, now: Instant): Plan {
  const { first } = bookableDates(branch.hours, now);
  return {
    ...plan,
    date: plan.date < first ? first : plan.date,
    partySize: Math.min(plan.partySize, largestParty(branch)),
    machine: branch.machineModels.find((model) => model === plan.machine) ?? null,
  };
}

/** The same time of day on another date. */
export function moveToDate(plan: Plan, date: IsoDate): Plan {
  return { ...plan, date, startAt: plan.startAt && plan.startAt + instantAt(date) - instantAt(plan.date) };
}

// Plain dates go into date-fns and come out in the same zone, so the phone's own makes no difference.
export function datesOnOffer({ hours }: BranchDetail, now: Instant): IsoDate[] {
  const { first, last } = bookableDates(hours, now);
  return eachDayOfInterval({ start: parseISO(first), end: parseISO(last) }).map((day) =>
    lightFormat(day, 'yyyy-MM-dd'),
  );
}

export interface TimetableDay {
  date: IsoDate;
  steps: { startAt: Instant; slot?: Slot }[];
}

/** Every step of the hours from the first free slot to the last, by calendar date. A step without a slot is not free. */
export function timetable(slots: readonly Slot[]): TimetableDay[] {
  const byStart = new Map(slots.map((slot) => [Date.parse(slot.startAt), slot]));
  if (byStart.size === 0) return [];
  const hourOf = (at: Instant): Instant => at - (minuteOfDay(at) % 60) * MINUTE_MS;
  const start = hourOf(Math.min(...byStart.keys()));
  const end = hourOf(Math.max(...byStart.keys())) + 59 * MINUTE_MS;
  const days: TimetableDay[] = [];
  for (const startAt of eachMinuteOfInterval({ start, end }, { step: BOOKING.stepMinutes }).map(Number)) {
    if (days.at(-1)?.date !== dateOf(startAt)) days.push({ date: dateOf(startAt), steps: [] });
    days.at(-1)?.steps.push({ startAt, slot: byStart.get(startAt) });
  }
  return days;
}
