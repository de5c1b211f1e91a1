import { randomUUID } from 'node:crypto';
import { rankOf } from '@karaoke/domain/rank';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { eq } from 'drizzle-orm';
import { settleGrantsAfterVoid } from '../coupons/grants';
import type { Transaction } from '../db/database';
import { queryOne } from '../db/statements';
import { recordId } from '../http/records';
import { logAction } from '../staff/log';
import {
  blankBill,
  blankPart,
  insertBill,
  type LoadedBill,
  lockBill,
  lockBillAndAccounts,
  type LockedBill,
  type LockedParticipant,
  type Participant,
  type PartRow,
  requirePaid,
  saveBill,
  savePart,
  type Till,
} from './records';
import { reasonToKeep } from './reasons';
import { bills } from './tables';

const findCopy = queryOne((orm, $: { id: string }) =>
  orm.select({ billId: bills.id }).from(bills).where(eq(bills.correctionOfId, $.id)),
);

async function undoForMember(
  tx: Transaction,
  till: Till,
  { part, member, account, ledger }: LockedParticipant,
): Promise<Participant> {
  if (!ledger) return { part, member, account };
  const { catalog, branchId } = till;
  const from = rankOf(catalog.ranks, ledger.account).id;
  if (part.spentPoints > 0 || part.earnedPoints !== null)
    await ledger.undoBill({ billId: part.billId, branchId });
  const to = rankOf(catalog.ranks, ledger.account).id;
  if (to !== from || part.coupon)
    await settleGrantsAfterVoid(tx, till, { memberId: part.memberId, from, to }, part.coupon?.code);
  return { part, member, account: ledger.account };
}

async function voidLocked(
  tx: Transaction,
  till: Till,
  { bill, participants }: LockedBill,
  reason: string,
): Promise<LoadedBill> {
  requirePaid(bill);
  const undone = await Promise.all(participants.map((participant) => undoForMember(tx, till, participant)));
  const details = { branchId: bill.branchId, totalYen: bill.receipt.total.totalYen };
  logAction(tx, till, { action: 'bill.void', subjectId: bill.id, reason, details });
  const voided = { at: till.now, by: till.staff.login, reason };
  return saveBill(tx, { participants: undone }, { ...bill, status: 'voided', voided });
}

export async function voidBill(
  tx: Transaction,
  till: Till,
  billId: string,
  typedReason: string,
): Promise<LoadedBill> {
  const [locked, reason] = await Promise.all([
    lockBillAndAccounts(tx, till, billId),
    reasonToKeep(tx, billId, typedReason),
  ]);
  return voidLocked(tx, till, locked, reason);
}

function carriedOver(part: PartRow, copyId: string): PartRow {
  const { memberId, addedAt, listed, coupon, spentPoints, multiplierHundredths } = part;
  return {
    ...blankPart(copyId, memberId, addedAt),
    listed,
    coupon,
    carriedPoints: spentPoints,
    multiplierHundredths,
  };
}

/** Voids a bill and opens a copy that remembers who spent on it, who claimed it and how it was paid. */
export async function correctBill(
  tx: Transaction,
  till: Till,
  billId: string,
  typedReason: string,
): Promise<LoadedBill> {
  const id = recordId(billId);
  const [locked, earlierCopy, reason] = await Promise.all([
    lockBillAndAccounts(tx, till, id),
    findCopy(tx, { id }),
    reasonToKeep(tx, id, typedReason),
  ]);
  const { bill } = locked;
  if (earlierCopy) throw new Refusal('already_corrected', earlierCopy);
  // A voided bill has been refunded, so a copy would count money as paid that is no longer in the till.
  requirePaid(bill);
  const voided = await voidLocked(tx, till, locked, reason);

  const copy = {
    ...blankBill(randomUUID(), bill.branchId, bill.stays),
    items: bill.items,
    manualDiscount: bill.manualDiscount,
    correctionOfId: bill.id,
    paidBefore: bill.receipt.payment.tenders,
    places: bill.places > bill.receipt.guests ? bill.places : null,
  };
  insertBill(tx, copy);
  const participants = voided.participants.map((each) => ({
    ...each,
    part: carriedOver(each.part, copy.id),
  }));
  for (const { part } of participants) savePart(tx, part);
  logAction(tx, till, { action: 'bill.correct', subjectId: bill.id, reason, details: { copyId: copy.id } });
  return { bill: copy, participants };
}

export async function raisePlaces(
  tx: Transaction,
  till: Till,
  billId: string,
  { places, reason: typedReason }: { places: number; reason: string },
): Promise<LoadedBill> {
  const [loaded, reason] = await Promise.all([
    lockBill(tx, till, billId),
    reasonToKeep(tx, billId, typedReason),
  ]);
  const { bill } = loaded;
  requirePaid(bill);
  if (places < bill.places) throw invalid('places', `can only be raised, and the bill has ${bill.places}`);
  if (places === bill.places) return loaded;
  const details = { from: bill.places, to: places };
  logAction(tx, till, { action: 'bill.places', subjectId: bill.id, reason, details });
  return saveBill(tx, loaded, { ...bill, places });
}
