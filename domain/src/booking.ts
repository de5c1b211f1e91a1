import type { BranchRecord } from './branch';
import { businessDateAt, businessDay, openDayAt, staysOpen } from './business-day';
import type { OpeningHours, Room } from './contract/branches';
import { BOOKING } from './limits';
import { invalid, Refusal } from './refusal';
import { firstFreeRoom, type Hold, type Period, roomsFor } from './rooms';
import {
  addDays,
  addYears,
  dateOf,
  type Instant,
  instantAt,
  type IsoDate,
  MINUTE_MS,
  minuteOfDay,
} from './time';
import type { BookingStatus } from './vocabulary';

const STEP_MS = BOOKING.stepMinutes * MINUTE_MS;
const ALTERNATIVES = 6;
const EARLY_ARRIVAL_MS = 120 * MINUTE_MS;
/** The earliest hours that local ordinances set for minors run from 18:00 to 05:00. */
const EVENING = { from: '18:00', untilMinute: 5 * 60 };

export interface Party {
  minutes: number;
  partySize: number;
  machine: string | null;
}

export interface FreeSlot extends Period {
  room: Room;
}

/** A branch and what holds its rooms at this moment. */
export interface Availability {
  branch: Pick<BranchRecord, 'hours' | 'rooms'>;
  holds: readonly Hold[];
  now: Instant;
}

export function periodOf({ startAt, minutes }: { startAt: Instant; minutes: number }): Period {
  return { startAt, endAt: startAt + minutes * MINUTE_MS };
}

/** The business days that can be booked. "Today" includes the one still running after midnight. */
export function bookableDates(
  hours: readonly OpeningHours[],
  now: Instant,
): { first: IsoDate; last: IsoDate } {
  return {
    first: openDayAt(hours, now)?.date ?? dateOf(now),
    last: addDays(dateOf(now), BOOKING.maxDaysAhead),
  };
}

export function freeSlots({ branch, holds, now }: Availability, date: IsoDate, party: Party): FreeSlot[] {
  const day = businessDay(branch.hours, date);
  if (!day || date > bookableDates(branch.hours, now).last) return [];
  const rooms = roomsFor(branch.rooms, party.partySize, party.machine);
  const slots: FreeSlot[] = [];
  const firstStart = Math.ceil(Math.max(now, day.opensAt) / STEP_MS) * STEP_MS;
  for (let startAt = firstStart; startAt < day.closesAt; startAt += STEP_MS) {
    const period = periodOf({ startAt, minutes: party.minutes });
    const fits = period.endAt <= day.closesAt || staysOpen(branch.hours, startAt, period.endAt);
    const room = fits && firstFreeRoom(rooms, holds, period, now);
    if (room) slots.push({ ...period, room });
  }
  return slots;
}

/** The room for a booking or, if none is free, the nearest other times. A time that no one could book is refused. */
export function placeBooking(
  availability: Availability,
  startAt: Instant,
  party: Party,
): { room: Room } | { alternatives: FreeSlot[] } {
  const { branch, holds, now } = availability;
  const period = periodOf({ startAt, minutes: party.minutes });
  const day = openDayAt(branch.hours, startAt);
  if (startAt % STEP_MS !== 0) throw invalid('startAt', `must fall on a ${BOOKING.stepMinutes}-minute step`);
  if (startAt < now) throw new Refusal('too_late', { detail: 'That start time has passed' });
  if (!day || !staysOpen(branch.hours, startAt, period.endAt)) throw new Refusal('outside_hours');
  if (day.date > bookableDates(branch.hours, now).last) {
    throw invalid('startAt', `can be at most ${BOOKING.maxDaysAhead} days ahead`);
  }
  const room = firstFreeRoom(roomsFor(branch.rooms, party.partySize, party.machine), holds, period, now);
  if (room) return { room };
  const alternatives = [day.date, addDays(day.date, 1)]
    .flatMap((date) => freeSlots(availability, date, party))
    .sort((one, other) => Math.abs(one.startAt - startAt) - Math.abs(other.startAt - startAt))
    .slice(0, ALTERNATIVES)
    .sort((one, other) => one.startAt - other.startAt);
  return { alternatives };
}

/** Still waiting for its party. A changed booking behaves as a confirmed one. */
export function isAwaited(status: BookingStatus): boolean {
  return status === 'confirmed' || status === 'changed';
}

export function noShowAt(startAt: Instant): Instant {
  return startAt + BOOKING.noShowMinutes * MINUTE_MS;
}

export function statusAt(booking: { status: BookingStatus; startAt: Instant }, now: Instant): BookingStatus {
  return isAwaited(booking.status) && now >= noShowAt(booking.startAt) ? 'noShow' : booking.status;
}

/** Whether a party may check in now: on the booking's business day, or shortly before a start that follows one. */
export function isDue(hours: readonly OpeningHours[], startAt: Instant, now: Instant): boolean {
  return (
    businessDateAt(hours, startAt) === businessDateAt(hours, now) ||
    Math.abs(startAt - now) <= EARLY_ARRIVAL_MS
  );
}

/**
 * Which of a member's due bookings, soonest first, they mean at the counter. Once they are in a room, one that
 * is hours away is not meant: their card has only been scanned again.
 */
export function meantOnArrival<B extends { status: BookingStatus; startAt: Instant }>(
  bookings: readonly B[],
  now: Instant,
): B | undefined {
  const awaited = bookings.find((booking) => isAwaited(statusAt(booking, now)));
  if (awaited && awaited.startAt - now <= EARLY_ARRIVAL_MS) return awaited;
  return bookings.findLast(({ status }) => status === 'checkedIn') ?? awaited ?? bookings.at(-1);
}

/** Whether a member may hold all these awaited bookings. One that has started does not count. */
export function isWithinLimit(awaited: readonly { startAt: Instant }[], now: Instant): boolean {
  return awaited.filter(({ startAt }) => startAt >= now).length <= BOOKING.maxUpcoming;
}

/** The last moment to change or cancel; that very moment is still in time. */
export function changeDeadline(startAt: Instant): Instant {
  return startAt - BOOKING.changeCutOffMinutes * MINUTE_MS;
}

export function checkChangeable(booking: { status: BookingStatus; startAt: Instant }, now: Instant): void {
  if (booking.status === 'cancelled') throw new Refusal('booking_closed');
  if (now > changeDeadline(booking.startAt)) throw new Refusal('too_late');
  if (!isAwaited(booking.status)) throw new Refusal('booking_closed');
}

export function needsMinorsNotice(birthDate: IsoDate, { startAt, endAt }: Period): boolean {
  const date = dateOf(startAt);
  const isMinor = date < addYears(birthDate, BOOKING.adultAge);
  return isMinor && (endAt > instantAt(date, EVENING.from) || minuteOfDay(startAt) < EVENING.untilMinute);
}
