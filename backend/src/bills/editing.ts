import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { itemsYenOf } from '@karaoke/domain/bill-total';
import type { BillInput, RouteRequest } from '@karaoke/domain/contract';
import { BILL } from '@karaoke/domain/limits';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { editStays, endStays, extendPlan, likelyMinutes } from '@karaoke/domain/stays';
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
  type LoadedBill,
  lockBillAndAccounts,
  lockOpenBill,
  requireOpen,
  saveBill,
  type Till,
} from './records';
import { reasonToKeep } from './reasons';
import { seat } from './seating';
import { totalOf } from './view';

export type BillEdit = Omit<RouteRequest<'PATCH /counter/bills/:id'>['body'], 'bookingId'>;

/** The bill with an edit's stays, items and planned length. Nothing is stored, and its room is as before. */
export function withEdit(bill: BillRow, edit: BillEdit, now: Instant): BillRow {
  if (edit.itemsBefore && !isDeepStrictEqual(edit.itemsBefore, bill.items))
    throw new Refusal('edit_conflict');
  const items = edit.items ?? bill.items;
  if (itemsYenOf(items) > BILL.maxTotalYen)
    throw invalid('items', `can come to at most ${BILL.maxTotalYen} yen`);
  const stays = editStays(bill.stays, edit, now);
  const plannedMinutes =
    edit.plannedMinutes ?? (bill.plannedMinutes && extendPlan(bill.plannedMinutes, bill.stays, stays, now));
  return { ...bill, items, stays, plannedMinutes };
}

/** Holds a room anew only when the plan changed, so that a party that has overstayed can still order. */
export async function editAndSeat(
  tx: Transaction,
  before: BillRow,
  edit: BillEdit,
  now: Instant,
): Promise<BillRow> {
  const bill = withEdit(before, edit, now);
  const { plannedMinutes, stays } = bill;
  const roomId = edit.roomId ?? bill.roomId ?? undefined;
  const unchanged =
    roomId === before.roomId &&
    plannedMinutes === before.plannedMinutes &&
    stays[0].startedAt === before.stays[0].startedAt;
  if (unchanged || (roomId === undefined && plannedMinutes === null)) return bill;
  return seat(tx, bill, { roomId, plannedMinutes: plannedMinutes ?? likelyMinutes(stays) }, now);
}

/** A bill that is not stored yet, for guests who come in now. */
export function newBill({ branchId, now }: Till, guests: number): BillRow {
  return blankBill(randomUUID(), branchId, [{ guests, startedAt: now, endedAt: null }]);
}

export async function openBill(tx: Transaction, till: Till, input: BillInput): Promise<LoadedBill> {
  const bill = await editAndSeat(tx, newBill(till, input.guests), input, till.now);
  insertBill(tx, bill);
  return { bill, participants: [] };
}

export async function editBill(tx: Transaction, till: Till, id: string, edit: BillEdit): Promise<LoadedBill> {
  const loaded = await lockOpenBill(tx, till, id);
  return saveBill(tx, loaded, await editAndSeat(tx, loaded.bill, edit, till.now));
}

export async function checkOut(tx: Transaction, till: Till, id: string): Promise<LoadedBill> {
  const loaded = await lockOpenBill(tx, till, id);
  const { bill } = loaded;
  // Other stays follow the main one, so restarting the clock restarts theirs too.
  const [main] = endStays(bill.stays, till.now);
  return saveBill(tx, loaded, { ...bill, stays: [main, ...bill.stays.slice(1)] });
}

export async function setDiscount(
  tx: Transaction,
  till: Till,
  id: string,
  discount: { yen: number; reason: string },
): Promise<LoadedBill> {
  const [loaded, reason] = await Promise.all([
    lockOpenBill(tx, till, id),
    reasonToKeep(tx, id, discount.reason),
  ]);
  const { bill } = loaded;
  const { yen } = discount;
  logAction(tx, till, { action: 'bill.discount', subjectId: bill.id, reason, details: { yen } });
  return saveBill(tx, loaded, { ...bill, manualDiscount: yen > 0 ? { yen, reason } : null });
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
