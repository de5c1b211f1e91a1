import { isAwaited, isDue, periodOf, statusAt } from '@karaoke/domain/booking';
import type { BillInput } from '@karaoke/domain/contract';
import { parseScan } from '@karaoke/domain/input/codes';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { MINUTE_MS } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import { findArriving } from '../bookings/arrival';
import type { BookingRow } from '../bookings/holds';
import { findBooking, setBookingStatus } from '../bookings/records';
import { branchIn } from '../catalog/catalog';
import type { Transaction } from '../db/database';
import { queryOne } from '../db/statements';
import { found, recordId } from '../http/records';
import { lockAccount } from '../points/locked-account';
import { type BillEdit, editAndSeat, newBill, withEdit } from './editing';
import {
  type BillRow,
  blankPart,
  insertBill,
  loadBill,
  type LoadedBill,
  lockOpenBill,
  partOf,
  saveBill,
  savePart,
  type Till,
  updateBill,
} from './records';
import { holderOf, known, scanOnto } from './scans';
import { seat } from './seating';
import { bills } from './tables';

const findBillOfBooking = queryOne((orm, $: { id: string }) =>
  orm.select({ billId: bills.id }).from(bills).where(eq(bills.bookingId, $.id)),
);

/** The booking as it stands under its member's lock, if its party may come in now. */
async function lockDueBooking(tx: Transaction, till: Till, bookingId: string): Promise<BookingRow> {
  const key = { id: recordId(bookingId) };
  const { memberId } = found(await findBooking(tx, key));
  const [, stored, opened] = await Promise.all([
    lockAccount(tx, memberId, till.now),
    findBooking(tx, key),
    findBillOfBooking(tx, key),
  ]);
  const booking = found(stored?.branchId === till.branchId ? stored : undefined);
  if (opened) throw new Refusal('already_checked_in', opened);
  if (!isAwaited(statusAt(booking, till.now))) throw new Refusal('booking_closed');
  if (!isDue(branchIn(till.catalog, till.branchId).hours, booking.startAt, till.now)) {
    throw new Refusal('no_booking', { detail: 'The booking is for another day' });
  }
  return booking;
}

/** Edits the bill, and hands the booking's room over to it. A party that is late keeps the booked end. */
async function seatBooked(
  tx: Transaction,
  { now }: Till,
  before: BillRow,
  booking: BookingRow,
  edit: BillEdit,
): Promise<BillRow> {
  const bill = withEdit(before, edit, now);
  const minutesLeft = Math.floor((periodOf(booking).endAt - bill.stays[0].startedAt) / MINUTE_MS);
  const plannedMinutes = bill.plannedMinutes ?? Math.max(1, Math.min(booking.minutes, minutesLeft));
  const seating = { plannedMinutes, roomId: edit.roomId ?? bill.roomId ?? undefined, preferred: booking };
  const seated = await seat(tx, { ...bill, bookingId: booking.id }, seating, now);
  setBookingStatus(tx, { id: booking.id, status: 'checkedIn', now });
  return seated;
}

/** Opens a booking's bill, with its member listed. */
export async function checkIn(
  tx: Transaction,
  till: Till,
  bookingId: string,
  input: Partial<BillInput>,
): Promise<LoadedBill> {
  const booking = await lockDueBooking(tx, till, bookingId);
  const bill = await seatBooked(tx, till, newBill(till, booking.partySize), booking, input);
  insertBill(tx, bill);
  savePart(tx, { ...blankPart(bill.id, booking.memberId, till.now), listed: true });
  return loadBill(tx, till, bill.id);
}

/** Edits a bill that was opened as a walk-in's, and checks a booking in on it. */
export async function checkInOnto(
  tx: Transaction,
  till: Till,
  billId: string,
  { bookingId, ...edit }: BillEdit & { bookingId: string },
): Promise<LoadedBill> {
  const loaded = await lockOpenBill(tx, till, billId);
  const { bill, participants } = loaded;
  if (bill.bookingId === recordId(bookingId))
    return saveBill(tx, loaded, await editAndSeat(tx, bill, edit, till.now));
  if (bill.bookingId || bill.correctionOfId) throw invalid('bookingId', 'this bill is for another visit');
  const booking = await lockDueBooking(tx, till, bookingId);
  updateBill(tx, await seatBooked(tx, till, bill, booking, edit));
  const parts = participants.map(({ part }) => part);
  savePart(tx, { ...partOf(parts, bill.id, booking.memberId, till.now), listed: true });
  return loadBill(tx, till, bill.id);
}

export async function checkInByCode(tx: Transaction, till: Till, code: string): Promise<LoadedBill> {
  const scan = known(parseScan(code));
  const byNumber = scan.kind === 'booking';
  const arrival = byNumber
    ? { bookingNo: scan.digits, memberId: null }
    : { bookingNo: null, memberId: known(await holderOf(tx, scan)) };
  const booking = await findArriving(tx, branchIn(till.catalog, till.branchId), arrival, till.now);
  if (!booking) throw new Refusal(byNumber ? 'unknown_code' : 'no_booking');
  const loaded = await checkIn(tx, till, booking.id, {});
  return byNumber ? loaded : scanOnto(tx, till, loaded.bill.id, code);
}
