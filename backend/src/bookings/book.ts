import { randomUUID } from 'node:crypto';
import {
  checkChangeable,
  type FreeSlot,
  isWithinLimit,
  type Party,
  placeBooking,
} from '@karaoke/domain/booking';
import type { Slot } from '@karaoke/domain/contract';
import { CODE_DIGITS } from '@karaoke/domain/limits';
import { Refusal } from '@karaoke/domain/refusal';
import { DAY_MS, type Instant, toIso } from '@karaoke/domain/time';
import type { Transaction } from '../db/database';
import { found, recordId } from '../http/records';
import { lockOwnAccount } from '../points/locked-account';
import { randomDigits } from '../secrets';
import { type BookingRow, holdForBooking, type LockedRooms, lockRooms, withoutHolders } from './holds';
import { awaitedBookings, findBooking, markCancelled, saveBooking } from './records';

export interface Wish extends Party {
  branchId: string;
  startAt: Instant;
}

type Unplaced = Omit<BookingRow, 'roomId' | 'roomMachine'>;

export function slotView({ startAt, endAt, room }: FreeSlot): Slot {
  return { startAt: toIso(startAt), endAt: toIso(endAt), machine: room.machine };
}

/** Wide enough for the alternatives, which come from the same business day and the next. */
function lockRoomsAround(tx: Transaction, { branchId, startAt }: Wish, now: Instant): Promise<LockedRooms> {
  return lockRooms(tx, branchId, { startAt: startAt - DAY_MS, endAt: startAt + 3 * DAY_MS }, now);
}

function refuseRepeat(others: readonly BookingRow[], wish: Wish): void {
  const fields = ['branchId', 'startAt', 'minutes', 'partySize'] as const;
  if (others.some((other) => fields.every((field) => other[field] === wish[field])))
    throw new Refusal('already_booked');
}

function place(tx: Transaction, rooms: LockedRooms, booking: Unplaced): BookingRow {
  const placement = placeBooking(withoutHolders(rooms, booking.id), booking.startAt, booking);
  if ('alternatives' in placement)
    throw new Refusal('slot_taken', { alternatives: placement.alternatives.map(slotView) });
  const placed = { ...booking, roomId: placement.room.name, roomMachine: placement.room.machine };
  saveBooking(tx, placed);
  holdForBooking(tx, placed);
  return placed;
}

export function ownBooking(booking: BookingRow | undefined, memberId: string): BookingRow {
  return found(booking?.memberId === memberId ? booking : undefined);
}

export async function book(tx: Transaction, memberId: string, wish: Wish, now: Instant): Promise<BookingRow> {
  const [, awaited, rooms] = await Promise.all([
    lockOwnAccount(tx, memberId, now),
    awaitedBookings(tx, memberId, now),
    lockRoomsAround(tx, wish, now),
  ]);
  refuseRepeat(awaited, wish);
  if (!isWithinLimit([...awaited, wish], now)) throw new Refusal('too_many_bookings');
  const bookingNo = randomDigits(CODE_DIGITS.booking);
  return place(tx, rooms, {
    ...wish,
    id: randomUUID(),
    memberId,
    status: 'confirmed',
    bookingNo,
    updatedAt: now,
  });
}

export async function changeBooking(
  tx: Transaction,
  memberId: string,
  { id, ...change }: Partial<Wish> & { id: string },
  now: Instant,
): Promise<BookingRow> {
  const [, stored, awaited] = await Promise.all([
    lockOwnAccount(tx, memberId, now),
    findBooking(tx, { id: recordId(id) }),
    awaitedBookings(tx, memberId, now),
  ]);
  const before = ownBooking(stored, memberId);
  checkChangeable(before, now);
  const changed = { ...before, ...change, status: 'changed', updatedAt: now } as const;
  refuseRepeat(
    awaited.filter((other) => other.id !== before.id),
    changed,
  );
  return place(tx, await lockRoomsAround(tx, changed, now), changed);
}

export async function cancelBooking(
  tx: Transaction,
  memberId: string,
  id: string,
  now: Instant,
): Promise<BookingRow> {
  const key = { id: recordId(id) };
  const [, stored] = await Promise.all([lockOwnAccount(tx, memberId, now), findBooking(tx, key)]);
  const booking = ownBooking(stored, memberId);
  checkChangeable(booking, now);
  markCancelled(tx, booking.id, now);
  return { ...booking, status: 'cancelled', updatedAt: now };
}
