import { isAwaited, isDue, periodOf, statusAt } from '@karaoke/domain/booking';
import type { BillInput } from '@karaoke/domain/contract';
import { Refusal } from '@karaoke/domain/refusal';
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
import { draftBill } from './editing';
import { type BillRow, blankPart, insertBill, savePart, type Till } from './records';
import { holderOf, readScan, scanOnto } from './scans';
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

/** Opens a booking's bill, with its member listed. A party that is late keeps the booked end. */
export async function checkIn(
  tx: Transaction,
  till: Till,
  bookingId: string,
  input: Partial<BillInput>,
): Promise<BillRow> {
  const { now } = till;
  const booking = await lockDueBooking(tx, till, bookingId);
  const draft = { ...draftBill(till, { guests: booking.partySize, ...input }), bookingId: booking.id };
  const minutesLeft = Math.floor((periodOf(booking).endAt - draft.stays[0].startedAt) / MINUTE_MS);
  const plannedMinutes = input.plannedMinutes ?? Math.max(1, Math.min(booking.minutes, minutesLeft));
  const bill = await seat(tx, draft, { plannedMinutes, roomId: input.roomId, preferred: booking }, now);
  setBookingStatus(tx, { id: booking.id, status: 'checkedIn', now });
  insertBill(tx, bill);
  savePart(tx, { ...blankPart(bill.id, booking.memberId, now), listed: true });
  return bill;
}

export async function checkInByCode(tx: Transaction, till: Till, code: string): Promise<BillRow> {
  const scan = readScan(code);
  const byNumber = scan.kind === 'booking';
  const arrival = byNumber
    ? { bookingNo: scan.digits, memberId: null }
    : { bookingNo: null, memberId: await holderOf(tx, scan) };
  const booking = await findArriving(tx, branchIn(till.catalog, till.branchId), arrival, till.now);
  if (!booking) throw new Refusal(byNumber ? 'unknown_code' : 'no_booking');
  const bill = await checkIn(tx, till, booking.id, {});
  if (!byNumber) await scanOnto(tx, till, bill.id, code);
  return bill;
}
