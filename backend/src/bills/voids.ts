import { randomUUID } from 'node:crypto';
import { rankOf } from '@karaoke/domain/rank';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { eq } from 'drizzle-orm';
import { settleGrantsAfterVoid } from '../coupons/grants';
import type { Transaction } from '../db/database';
import { queryOne } from '../db/statements';
import { logAction } from '../staff/log';
import { setPlaces } from './claims';
import {
  type BillRow,
  blankBill,
  blankPart,
  insertBill,
  lockBill,
  lockBillAndAccounts,
  type LockedBill,
  type LockedParticipant,
  requirePaid,
  savePart,
  type Till,
  updateBill,
} from './records';
import { reasonToKeep } from './reasons';
import { bills } from './tables';

const findCopy = queryOne((orm, $: { id: string }) =>
  orm.select({ billId: bills.id }).from(bills).where(eq(bills.correctionOfId, $.id)),
);

async function undoForMember(
  tx: Transaction,
  { catalog, branchId }: Till,
  { part, ledger }: LockedParticipant,
): Promise<void> {
  if (!ledger) return;
  const from = rankOf(catalog.ranks, ledger.account).id;
  if (part.spentPoints > 0 || part.earnedPoints !== null)
    await ledger.undoBill({ billId: part.billId, branchId });
  const to = rankOf(catalog.ranks, ledger.account).id;
  if (to !== from || part.coupon)
    await settleGrantsAfterVoid(tx, { memberId: part.memberId, from, to }, part.coupon?.code);
}

async function voidLocked(
  tx: Transaction,
  till: Till,
  { bill, participants }: LockedBill,
  reason: string,
): Promise<void> {
  requirePaid(bill);
  await Promise.all(participants.map((participant) => undoForMember(tx, till, participant)));
  updateBill(tx, { ...bill, status: 'voided', voided: { at: till.now, by: till.staff.login, reason } });
  const details = { branchId: bill.branchId, totalYen: bill.receipt.total.totalYen };
  logAction(tx, till, { action: 'bill.void', subjectId: bill.id, reason, details });
}

export async function voidBill(tx: Transaction, till: Till, billId: string, reason: string): Promise<void> {
  const locked = await lockBillAndAccounts(tx, till, billId);
  await voidLocked(tx, till, locked, await reasonToKeep(tx, locked.bill, reason));
}

/** Voids a bill and opens a copy that remembers who spent on it, who claimed it and how it was paid. */
export async function correctBill(
  tx: Transaction,
  till: Till,
  billId: string,
  typedReason: string,
): Promise<BillRow> {
  const locked = await lockBillAndAccounts(tx, till, billId);
  const { bill, participants } = locked;
  const earlierCopy = await findCopy(tx, bill);
  if (earlierCopy) throw new Refusal('already_corrected', earlierCopy);
  // A voided bill has been refunded, so a copy would count money as paid that is no longer in the till.
  requirePaid(bill);
  const reason = await reasonToKeep(tx, bill, typedReason);
  await voidLocked(tx, till, locked, reason);

  const copy = {
    ...blankBill(randomUUID(), bill.branchId, bill.stays),
    items: bill.items,
    manualDiscount: bill.manualDiscount,
    correctionOfId: bill.id,
    paidBefore: bill.receipt.payment.tenders,
    places: bill.places > bill.receipt.guests ? bill.places : null,
  };
  insertBill(tx, copy);
  for (const { part } of participants) {
    const { memberId, addedAt, listed, coupon, spentPoints, multiplierHundredths } = part;
    savePart(tx, {
      ...blankPart(copy.id, memberId, addedAt),
      listed,
      coupon,
      carriedPoints: spentPoints,
      multiplierHundredths,
    });
  }
  logAction(tx, till, { action: 'bill.correct', subjectId: bill.id, reason, details: { copyId: copy.id } });
  return copy;
}

export async function raisePlaces(
  tx: Transaction,
  till: Till,
  billId: string,
  { places, reason }: { places: number; reason: string },
): Promise<void> {
  const { bill } = await lockBill(tx, till, billId);
  requirePaid(bill);
  if (places < bill.places) throw invalid('places', `can only be raised, and the bill has ${bill.places}`);
  if (places === bill.places) return;
  setPlaces(tx, { billId: bill.id, places });
  logAction(tx, till, {
    action: 'bill.places',
    subjectId: bill.id,
    reason: await reasonToKeep(tx, bill, reason),
    details: { from: bill.places, to: places },
  });
}
