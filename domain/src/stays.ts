import { periodOf } from './booking';
import type { BillInput } from './contract/counter';
import { BILL } from './limits';
import { invalid } from './refusal';
import type { TimedStay } from './room-charge';
import { occupiedPeriod } from './rooms';
import { sumOf } from './sum';
import { HOUR_MS, type Instant, MINUTE_MS } from './time';

const MAX_STAY_MS = BILL.maxStayHours * HOUR_MS;

/** Guests who come and go together. Without an end, the clock runs. */
export interface Stay {
  guests: number;
  startedAt: Instant;
  endedAt: Instant | null;
}

/** The main stay, then those of guests who came late or left early. */
export type Stays = [main: Stay, ...others: Stay[]];

export function guestsOf(stays: readonly Stay[]): number {
  return sumOf(stays, (stay) => stay.guests);
}

/** The latest of the ends that have been named, or the main stay's start. */
function knownEndOf(stays: Stays): Instant {
  return Math.max(stays[0].startedAt, ...stays.flatMap(({ endedAt }) => endedAt ?? []));
}

/** How long to hold a room for a party that has named no planned length. */
export function likelyMinutes(stays: Stays): number {
  return Math.max(BILL.defaultPlannedMinutes, minutesToKnownEnd(stays));
}

function minutesToKnownEnd(stays: Stays): number {
  return Math.ceil(Math.min(MAX_STAY_MS, knownEndOf(stays) - stays[0].startedAt) / MINUTE_MS);
}

/**
 * The plan grows when an edit names a later end than the room is kept for. An end that has passed needs no
 * room, so it can always be put on the bill.
 */
export function extendPlan(plannedMinutes: number, before: Stays, after: Stays, now: Instant): number {
  const kept = occupiedPeriod(periodOf({ startAt: after[0].startedAt, minutes: plannedMinutes }), now);
  const staysLonger = knownEndOf(after) > Math.max(knownEndOf(before), kept.endAt);
  return staysLonger ? minutesToKnownEnd(after) : plannedMinutes;
}

/** The clock of a bill that was left open stops at the longest stay, or pricing it would take ever longer. */
function endStay(stay: Stay, otherwise: Instant): TimedStay {
  const endedAt = stay.endedAt ?? Math.min(otherwise, stay.startedAt + MAX_STAY_MS);
  return { ...stay, endedAt: Math.max(stay.startedAt, endedAt) };
}

/** Stops the clock. Guests without an end of their own leave with the main party. */
export function endStays([main, ...others]: Stays, now: Instant): [TimedStay, ...TimedStay[]] {
  return [endStay(main, now), ...others.map((stay) => endStay(stay, main.endedAt ?? now))];
}

function checkStay(stay: Stay, lastEnd: Instant, fieldPrefix: string): void {
  const endedAt = stay.endedAt ?? lastEnd;
  if (stay.endedAt !== null && endedAt < stay.startedAt) {
    throw invalid(`${fieldPrefix}endedAt`, 'must not come before the start');
  }
  if (endedAt - stay.startedAt > MAX_STAY_MS) {
    throw invalid(`${fieldPrefix}startedAt`, `a stay can last at most ${BILL.maxStayHours} hours`);
  }
}

/** The stays after an edit at the till. What the edit leaves out stays as it was. */
export function editStays(stays: Stays, edit: Partial<BillInput>, now: Instant): Stays {
  const { guests, startedAt, endedAt, otherStays } = edit;
  if ([guests, startedAt, endedAt, otherStays].every((field) => field === undefined)) return stays;
  const [before, ...othersBefore] = stays;
  const main = {
    guests: guests ?? before.guests,
    startedAt: startedAt ?? before.startedAt,
    endedAt: endedAt === undefined ? before.endedAt : endedAt,
  };
  const others = otherStays?.map((stay) => ({ ...stay, endedAt: stay.endedAt ?? null })) ?? othersBefore;
  checkStay(main, now, '');
  others.forEach((stay, index) => checkStay(stay, main.endedAt ?? now, `otherStays.${index}.`));
  if (guestsOf([main, ...others]) > BILL.maxGuests) {
    throw invalid('guests', `a bill can have at most ${BILL.maxGuests} guests`);
  }
  return [main, ...others];
}
