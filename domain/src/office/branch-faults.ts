import { type BranchProblem, branchProblems, type BranchRecord } from '../branch';
import { staysOpen } from '../business-day';
import type { Fault } from '../contract/fault';
import { BRANCH } from '../limits';
import type { Period } from '../rooms';
import { type Instant, toIso } from '../time';
import { repeatsIn } from './faults';

/** A booking that is awaited, or a party that is seated (`bookingNo` is null). */
export interface RoomNeed extends Period {
  roomId: string;
  guests: number;
  bookingNo: string | null;
}

/** Points at the value that the operator most likely has to change. */
function faultOf({ hours, rooms, prices }: BranchRecord, problem: BranchProblem): Fault {
  switch (problem.kind) {
    case 'no_hours':
      return { ...problem, field: 'hours' };
    case 'repeated_day':
      return {
        kind: 'repeated',
        field: `hours.${hours.findLastIndex(({ day }) => day === problem.day)}.day`,
      };
    case 'hours_overlap':
      return {
        kind: 'hours_overlap',
        day: problem.day,
        field: `hours.${hours.findIndex(({ day }) => day === problem.day)}.close`,
      };
    case 'repeated_room':
      return {
        kind: 'repeated',
        field: `rooms.${rooms.findLastIndex(({ name }) => name === problem.room)}.name`,
        value: problem.room,
      };
    case 'too_many_free_times':
      return { ...problem, field: 'prices', limit: BRANCH.maxFreeTimeRowsPerDayType };
    default: {
      const edge = problem.kind === 'price_gap' ? 'bandEnd' : 'bandStart';
      const index = prices.findLastIndex(
        (row) => row.dayType === problem.dayType && row.unit === 'per30min' && row[edge] === problem.time,
      );
      return { ...problem, field: index < 0 ? 'prices' : `prices.${index}.${edge}` };
    }
  }
}

/**
 * A branch may wait for its price table as long as it has no rooms: it cannot be booked, the app does not
 * list it, and a bill for time there has no price and cannot be paid.
 */
export function branchFaults(branch: BranchRecord): Fault[] {
  const unpriced = branch.prices.length === 0;
  return [
    ...branchProblems(branch)
      .filter(({ kind }) => !(unpriced && kind === 'price_gap'))
      .map((problem) => faultOf(branch, problem)),
    ...(unpriced && branch.rooms.length > 0
      ? [{ kind: 'rooms_without_prices', field: 'prices' } as const]
      : []),
    ...repeatsIn('prices', branch.prices, 'bandStart'),
    ...repeatsIn('menu', branch.menu, 'name'),
  ];
}

/** What an edit would take from bookings and seated parties. What did not fit before is not its fault. */
export function needFaults(
  before: BranchRecord,
  after: BranchRecord,
  needs: readonly RoomNeed[],
  now: Instant,
): Fault[] {
  return needs.flatMap<Fault>(({ roomId, guests, bookingNo, startAt, endAt }) => {
    const holder = { room: roomId, at: toIso(startAt), ...(bookingNo && { bookingNo }) };
    const index = after.rooms.findIndex(({ name }) => name === roomId);
    const [was, room] = [before.rooms.find(({ name }) => name === roomId), after.rooms[index]];
    if (was && !room) return { kind: 'room_needed', field: 'rooms', ...holder };
    if (was && room && room.capacity < Math.min(guests, was.capacity))
      return { kind: 'seats_needed', field: `rooms.${index}.capacity`, limit: guests, ...holder };
    const from = bookingNo ? startAt : Math.max(startAt, now);
    const closes = [from, endAt].some(
      (until) => staysOpen(before.hours, from, until) && !staysOpen(after.hours, from, until),
    );
    return closes ? { kind: 'hours_needed', field: 'hours', ...holder } : [];
  });
}
