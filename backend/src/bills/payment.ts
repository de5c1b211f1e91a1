import type { BillTotal } from '@karaoke/domain/bill-total';
import { businessDateAt } from '@karaoke/domain/business-day';
import type { Issuer, Payment, PaymentInput } from '@karaoke/domain/contract';
import { CLAIM_ALPHABET } from '@karaoke/domain/input/codes';
import { CLAIM } from '@karaoke/domain/limits';
import { invalid, Refusal } from '@karaoke/domain/refusal';
import { judgeSpends } from '@karaoke/domain/spend';
import { endStays, guestsOf } from '@karaoke/domain/stays';
import { sumOf } from '@karaoke/domain/sum';
import { splitTenders } from '@karaoke/domain/tender';
import { toIso } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import { releaseHold } from '../bookings/holds';
import { setBookingStatus } from '../bookings/records';
import { useUpTokens } from '../cards/tokens';
import { branchIn } from '../catalog/catalog';
import { findGrant, setUsedAt } from '../coupons/grants';
import type { Transaction } from '../db/database';
import { command } from '../db/statements';
import { randomText } from '../secrets';
import { earn } from './earning';
import {
  type BillRow,
  type LoadedBill,
  lockBillAndAccounts,
  type LockedParticipant,
  type PaidBillRow,
  type PartRow,
  requireOpen,
  savePart,
  type Till,
  updateBill,
} from './records';
import { claimCodes } from './tables';
import { totalOf } from './view';

const insertClaimCode = command((orm, $: { code: string; billId: string }) =>
  orm.insert(claimCodes).values({ code: $.code, billId: $.billId }),
);

const redirectClaimCodes = command((orm, $: { from: string; to: string }) =>
  orm.update(claimCodes).set({ billId: $.to }).where(eq(claimCodes.billId, $.from)),
);

function checkPayable(bill: BillRow, parts: readonly PartRow[], total: BillTotal, shownYen: number): void {
  if (total.unpricedAt !== null) throw new Refusal('no_price', { at: toIso(total.unpricedAt) });
  if (total.totalYen !== shownYen) throw new Refusal('total_changed', { totalYen: total.totalYen });
  if (parts.filter(({ listed }) => listed).length > guestsOf(bill.stays))
    throw new Refusal('too_many_members');
}

/** The points that each member puts in, by member id. */
function spendsOf(
  participants: readonly LockedParticipant[],
  input: PaymentInput,
  { now }: Till,
): Map<string, number> {
  const spenders = participants.flatMap(({ part, member, account }) =>
    member && part.listed ? { memberNo: member.memberNo, balance: account.balance, ...part } : [],
  );
  const spends = judgeSpends(spenders, input.points, input.totalYen, now);
  return new Map([...spends].map(([{ memberId }, points]) => [memberId, points]));
}

function paymentOf(bill: BillRow, input: PaymentInput): Payment {
  const pointsUsed = sumOf(input.points, ({ points }) => points);
  const dueYen = input.totalYen - pointsUsed;
  const { problem, cashDueYen, ...split } = splitTenders({
    ...input,
    dueYen,
    paidBefore: bill.paidBefore ?? undefined,
  });
  if (problem === 'tenders_exceed_due') throw invalid('otherTenders', 'come to more than is due');
  if (problem) throw new Refusal(problem);
  return { pointsUsed, ...split };
}

/** Window and branch were judged at the scan. What is left is whether another bill has had the coupon. */
async function redeemCoupon(tx: Transaction, { now }: Till, parts: readonly PartRow[]): Promise<void> {
  const code = parts.find(({ coupon }) => coupon)?.coupon?.code;
  if (!code) return;
  const grant = await findGrant(tx, { code });
  if (grant?.usedAt !== null) throw new Refusal('coupon_not_valid', { reason: grant ? 'used' : 'withdrawn' });
  setUsedAt(tx, { code, usedAt: now });
}

function issuerOf({ catalog, branchId }: Till): Issuer {
  const { name, address, phone } = branchIn(catalog, branchId);
  const { name: chainName, registrationNo } = catalog.settings;
  return { name: chainName, registrationNo, branchName: name, branchAddress: address, branchPhone: phone };
}

/** Takes a member's points and, on a corrected copy, repeats their claim on the new total at its first rate. */
async function settleMember(
  tx: Transaction,
  till: Till,
  bill: PaidBillRow,
  { part, member, account, ledger }: LockedParticipant,
  spentPoints: number,
): Promise<LockedParticipant> {
  const source = { billId: bill.id, branchId: bill.branchId };
  const { multiplierHundredths } = part;
  if (spentPoints > 0) ledger?.spend(spentPoints, source);
  let earnedPoints: number | null = null;
  if (multiplierHundredths !== null) {
    const earning = {
      ...source,
      claimCode: bill.claimCode,
      totalYen: bill.receipt.total.totalYen,
      multiplierHundredths,
    };
    // A deleted member earns nothing, but the place that they claimed stays taken.
    earnedPoints = ledger ? (await earn(tx, till, ledger, earning)).points : 0;
  }
  const settled = { ...part, spentPoints, earnedPoints, paidAt: bill.visitedAt };
  savePart(tx, settled);
  return { part: settled, member, account: ledger?.account ?? account };
}

function releaseRoomAndCards(tx: Transaction, bill: PaidBillRow, parts: readonly PartRow[]): void {
  if (bill.roomId) releaseHold(tx, { holderId: bill.id });
  if (bill.bookingId) setBookingStatus(tx, { id: bill.bookingId, status: 'completed', now: bill.visitedAt });
  if (parts.some(({ spendUntil }) => spendUntil !== null)) useUpTokens(tx, { billId: bill.id });
}

export async function payBill(
  tx: Transaction,
  till: Till,
  billId: string,
  input: PaymentInput,
): Promise<LoadedBill> {
  const { catalog, now, staff } = till;
  const { bill, participants } = await lockBillAndAccounts(tx, till, billId);
  requireOpen(bill);
  const parts = participants.map(({ part }) => part);
  const total = totalOf(till, bill, parts);
  checkPayable(bill, parts, total, input.totalYen);
  const spends = spendsOf(participants, input, till);
  const guests = guestsOf(bill.stays);
  const paid: PaidBillRow = {
    ...bill,
    status: 'paid',
    stays: endStays(bill.stays, now),
    visitedAt: now,
    businessDate: businessDateAt(branchIn(catalog, bill.branchId).hours, now),
    claimCode: randomText(CLAIM_ALPHABET, CLAIM.codeLength),
    places: Math.max(
      guests,
      bill.places ?? 0,
      parts.filter((part) => part.listed || part.multiplierHundredths !== null).length,
    ),
    receipt: { total, payment: paymentOf(bill, input), issuer: issuerOf(till), guests, takenBy: staff.login },
  };

  await redeemCoupon(tx, till, parts);
  updateBill(tx, paid);
  insertClaimCode(tx, { code: paid.claimCode, billId: bill.id });
  if (bill.correctionOfId) redirectClaimCodes(tx, { from: bill.correctionOfId, to: bill.id });
  releaseRoomAndCards(tx, paid, parts);
  const settled = await Promise.all(
    participants.map((each) => settleMember(tx, till, paid, each, spends.get(each.part.memberId) ?? 0)),
  );
  return { bill: paid, participants: settled };
}
