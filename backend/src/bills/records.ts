import type { Account } from '@karaoke/domain/ledger';
import { Refusal } from '@karaoke/domain/refusal';
import type { Instant } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import type { Orm, Queryable, Transaction } from '../db/database';
import { command, offeredRow, query, queryOne, wholeRow } from '../db/statements';
import type { BranchStaffCaller, Context } from '../http/call';
import { found, recordId } from '../http/records';
import { members } from '../members/tables';
import { LockedAccount } from '../points/locked-account';
import { pointAccounts } from '../points/tables';
import { billMembers, bills, type Receipt } from './tables';

export type BillRow = typeof bills.$inferSelect;
export type PartRow = typeof billMembers.$inferSelect;

/** A call from a branch's counter. */
export type Till = Context & BranchStaffCaller;

export interface PaidBillRow extends BillRow {
  visitedAt: Instant;
  businessDate: string;
  claimCode: string;
  places: number;
  receipt: Receipt;
}

export interface Participant {
  part: PartRow;
  /** Null once the member is deleted. */
  member: { memberNo: string; displayName: string } | null;
  account: Account;
}

export interface LoadedBill {
  bill: BillRow;
  participants: Participant[];
}

export interface LockedParticipant extends Participant {
  /** Missing once the member is deleted. */
  ledger?: LockedAccount;
}

export interface LockedBill extends LoadedBill {
  participants: LockedParticipant[];
}

const selectBill = queryOne((orm, $: { id: string }) => orm.select().from(bills).where(eq(bills.id, $.id)));

const selectBillForUpdate = queryOne((orm, $: { id: string }) =>
  orm.select().from(bills).where(eq(bills.id, $.id)).for('no key update'),
);

function participantsOf(orm: Orm, billId: string) {
  return orm
    .select({
      part: billMembers,
      member: { memberNo: members.memberNo, displayName: members.displayName },
      account: pointAccounts,
    })
    .from(billMembers)
    .innerJoin(pointAccounts, eq(pointAccounts.memberId, billMembers.memberId))
    .leftJoin(members, eq(members.id, billMembers.memberId))
    .where(eq(billMembers.billId, billId))
    .orderBy(billMembers.memberId);
}

const selectParticipants = query((orm, $: { id: string }) => participantsOf(orm, $.id));

// Rows are locked in the order of the result, so two bills with the same members cannot deadlock.
const selectParticipantsForUpdate = query((orm, $: { id: string }) =>
  participantsOf(orm, $.id).for('no key update', { of: pointAccounts }),
);

export const insertBill = command((orm, $: BillRow) => orm.insert(bills).values(wholeRow(bills, $)));

export const updateBill = command((orm, $: BillRow) => {
  const { id, branchId, ...fields } = wholeRow(bills, $);
  return orm.update(bills).set(fields).where(eq(bills.id, id));
});

/** Stores a changed bill, and gives it with the participants that were loaded, which saves reading both back. */
export function saveBill(
  tx: Transaction,
  { participants }: Pick<LoadedBill, 'participants'>,
  bill: BillRow,
): LoadedBill {
  updateBill(tx, bill);
  return { bill, participants };
}

export const deleteBill = command((orm, $: { id: string }) => orm.delete(bills).where(eq(bills.id, $.id)));

export const savePart = command((orm, $: PartRow) =>
  orm
    .insert(billMembers)
    .values(wholeRow(billMembers, $))
    .onConflictDoUpdate({
      target: [billMembers.billId, billMembers.memberId],
      set: offeredRow(billMembers, 'billId', 'memberId'),
    }),
);

export function blankBill(id: string, branchId: string, stays: BillRow['stays']): BillRow {
  return {
    id,
    branchId,
    status: 'open',
    stays,
    items: [],
    manualDiscount: null,
    roomId: null,
    plannedMinutes: null,
    bookingId: null,
    correctionOfId: null,
    paidBefore: null,
    visitedAt: null,
    businessDate: null,
    claimCode: null,
    places: null,
    receipt: null,
    voided: null,
  };
}

export function blankPart(billId: string, memberId: string, now: Instant): PartRow {
  return {
    billId,
    memberId,
    listed: false,
    addedAt: now,
    spendUntil: null,
    carriedPoints: 0,
    coupon: null,
    spentPoints: 0,
    earnedPoints: null,
    multiplierHundredths: null,
    paidAt: null,
  };
}

/** The member's part among a bill's parts, or a blank one if they have none yet. */
export function partOf(parts: readonly PartRow[], billId: string, memberId: string, now: Instant): PartRow {
  return parts.find((part) => part.memberId === memberId) ?? blankPart(billId, memberId, now);
}

/** Paid, and perhaps voided since. */
export function wasPaid(bill: BillRow): bill is PaidBillRow {
  return bill.status !== 'open';
}

export function requireOpen({ status }: BillRow): void {
  if (status !== 'open') throw new Refusal(status === 'paid' ? 'already_paid' : 'already_voided');
}

export function requirePaid(bill: BillRow): asserts bill is PaidBillRow {
  if (bill.status !== 'paid') throw new Refusal(bill.status === 'open' ? 'bill_not_paid' : 'already_voided');
}

function ownBill(bill: BillRow | undefined, { branchId }: Till): BillRow {
  return found(bill?.branchId === branchId ? bill : undefined);
}

/** Inside a transaction, this reads the writes queued so far. */
export async function loadBill(db: Queryable, till: Till, billId: string): Promise<LoadedBill> {
  const key = { id: recordId(billId) };
  const [bill, participants] = await Promise.all([selectBill(db, key), selectParticipants(db, key)]);
  return { bill: ownBill(bill, till), participants };
}

/** Locks the bill alone, for edits that leave its members' points and card tokens as they are. */
export async function lockBill(tx: Transaction, till: Till, billId: string): Promise<LoadedBill> {
  const key = { id: recordId(billId) };
  const [bill, participants] = await Promise.all([selectBillForUpdate(tx, key), selectParticipants(tx, key)]);
  return { bill: ownBill(bill, till), participants };
}

export async function lockOpenBill(tx: Transaction, till: Till, billId: string): Promise<LoadedBill> {
  const loaded = await lockBill(tx, till, billId);
  requireOpen(loaded.bill);
  return loaded;
}

/** Locks the bill and the account of everyone on it. */
export async function lockBillAndAccounts(tx: Transaction, till: Till, billId: string): Promise<LockedBill> {
  const key = { id: recordId(billId) };
  const [bill, rows] = await Promise.all([
    selectBillForUpdate(tx, key),
    selectParticipantsForUpdate(tx, key),
  ]);
  return {
    bill: ownBill(bill, till),
    participants: rows.map(({ part, member, account }) => {
      // If we waited for a deletion, only the locked account is fresh; the other columns are from before it.
      if (account.closed) return { part: { ...part, listed: false, coupon: null }, member: null, account };
      const ledger = new LockedAccount(tx, account, till.now);
      return { part, member, account: ledger.account, ledger };
    }),
  };
}
