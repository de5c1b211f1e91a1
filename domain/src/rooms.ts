import type { Room } from './contract/branches';
import { type Instant, MINUTE_MS } from './time';

/** How far ahead a room stays off sale while its party is still in it after their planned end. */
const OVERSTAY_MARGIN_MS = 30 * MINUTE_MS;

export interface Period {
  startAt: Instant;
  endAt: Instant;
}

/** A room kept for a booking or taken by a party. */
export interface Hold extends Period {
  roomId: string;
  /** When a booking becomes a no-show; null for a party that is here. */
  lapsesAt: Instant | null;
}

/** The time for which a party that is here keeps its room: the plan, and longer if it has overstayed. */
export function occupiedPeriod({ startAt, endAt }: Period, now: Instant): Period {
  return { startAt, endAt: now < endAt ? endAt : now + OVERSTAY_MARGIN_MS };
}

export function holdInTheWay<H extends Hold>(
  holds: readonly H[],
  roomId: string,
  wanted: Period,
  now: Instant,
): H | undefined {
  return holds.find((hold) => {
    if (hold.roomId !== roomId || (hold.lapsesAt !== null && hold.lapsesAt <= now)) return false;
    const { startAt, endAt } = hold.lapsesAt === null ? occupiedPeriod(hold, now) : hold;
    return startAt < wanted.endAt && wanted.startAt < endAt;
  });
}

/** The rooms that a party could take, best first: the preferred machine, then the smallest. */
export function roomsFor(rooms: readonly Room[], partySize: number, machine: string | null): Room[] {
  const mismatch = (room: Room): number => Number(machine !== null && room.machine !== machine);
  return rooms
    .filter((room) => room.capacity >= partySize)
    .sort((one, other) => mismatch(one) - mismatch(other) || one.capacity - other.capacity);
}

export function firstFreeRoom(
  rooms: readonly Room[],
  holds: readonly Hold[],
  wanted: Period,
  now: Instant,
): Room | undefined {
  return rooms.find((room) => !holdInTheWay(holds, room.name, wanted, now));
}
