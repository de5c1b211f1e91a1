import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { itemsYenOf } from '@karaoke/domain/bill-total';
import type { BillInput, RouteRequest } from '@karaoke/domain/contract';
import { BILL } from '@karaoke/domain/limits';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { editStays, endStays, likelyMinutes } from '@karaoke/domain/stays';
import type { Instant } from '@karaoke/domain/time';
import { releaseHold } from '../bookings/holds';
import { undoCheckIn } from '../bookings/arrival';
import { freeTokens } from '../cards/tokens';
import type { Transaction } from '../db/database';
import { logAction } from '../staff/log';
import {
  type BillRow,
  blankBill,
  deleteBill,
  insertBill,
  lockBillAndAccounts,
  lockOpenBill,
  requireOpen,
  type Till,
  updateBill,
} from './records';
import { reasonToKeep } from './reasons';
import { seat } from './seating';
import { totalOf } from './view';

export type BillEdit = Omit<RouteRequest<'PATCH /counter/bills/:id'>['body'], 'bookingId'>;

function withEdit(bill: BillRow, edit: Partial<BillInput>, now: Instant): BillRow {
  const items = edit.items ?? bill.items;
  if (itemsYenOf(items) > BILL.maxTotalYen)
    throw invalid('items', `can come to at most ${BILL.maxTotalYen} yen`);
  return { ...bill, items, stays: editStays(bill.stays, edit, now) };
}

/** Holds a room anew only when the plan changed, so that a party that has overstayed can still order. */
async function seatIfMoved(
  tx: Transaction,
  before: BillRow,
  edit: Partial<BillInput>,
  now: Instant,
): Promise<BillRow> {
  const bill = withEdit(before, edit, now);
  const roomId = edit.roomId ?? bill.roomId ?? undefined;
  const plannedMinutes = edit.plannedMinutes ?? bill.plannedMinutes;
  const unchanged =
    roomId === before.roomId &&
    plannedMinutes === before.plannedMinutes &&
    bill.stays[0].startedAt === before.stays[0].startedAt;
  if (unchanged || (roomId === undefined && plannedMinutes === null)) return bill;
  return seat(tx, bill, { roomId, plannedMinutes: plannedMinutes ?? likelyMinutes(bill.stays[0]) }, now);
}

/** A bill that is not stored and holds no room yet. */
export function draftBill({ branchId, now }: Till, input: BillInput): BillRow {
  return withEdit(
    blankBill(randomUUID(), branchId, [{ guests: input.guests, startedAt: now, endedAt: null }]),
    input,
    now,
  );
}

export async function openBill(tx: Transaction, till: Till, input: BillInput): Promise<BillRow> {
  const { roomId, plannedMinutes } = input;
  const bill = await seatIfMoved(tx, draftBill(till, input), { roomId, plannedMinutes }, till.now);
  insertBill(tx, bill);
  return bill;
}

export async function editBill(
  tx: Transaction,
  till: Till,
  id: string,
  { itemsBefore, ...edit }: BillEdit,
): Promise<BillRow> {
  const { bill } = await lockOpenBill(tx, till, id);
  if (itemsBefore && !isDeepStrictEqual(itemsBefore, bill.items)) throw new Refusal('edit_conflict');
  const edited = await seatIfMoved(tx, bill, edit, till.now);
  updateBill(tx, edited);
  return edited;
}

export async function checkOut(tx: Transaction, till: Till, id: string): Promise<void> {
  const { bill } = await lockOpenBill(tx, till, id);
  // Other stays follow the main one, so restarting the clock restarts theirs too.
  const [main] = endStays(bill.stays, till.now);
  updateBill(tx, { ...bill, stays: [main, ...bill.stays.slice(1)] });
}

export async function setDiscount(
  tx: Transaction,
  till: Till,
  id: string,
  discount: { yen: number; reason: string },
): Promise<void> {
  const { bill } = await lockOpenBill(tx, till, id);
  const { yen } = discount;
  const reason = await reasonToKeep(tx, bill, discount.reason);
  updateBill(tx, { ...bill, manualDiscount: yen > 0 ? { yen, reason } : null });
  logAction(tx, till, { action: 'bill.discount', subjectId: bill.id, reason, details: { yen } });
}

export async function discardBill(tx: Transaction, till: Till, id: string): Promise<void> {
  const { bill, participants } = await lockBillAndAccounts(tx, till, id);
  requireOpen(bill);
  const parts = participants.map(({ part }) => part);
  if (bill.bookingId) await undoCheckIn(tx, bill.bookingId, bill.id, till.now);
  releaseHold(tx, { holderId: bill.id });
  for (const part of parts) freeTokens(tx, part);
  deleteBill(tx, bill);
  logAction(tx, till, {
    action: 'bill.discard',
    subjectId: bill.id,
    details: { branchId: bill.branchId, totalYen: totalOf(till, bill, parts).totalYen },
  });
}
