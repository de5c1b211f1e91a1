import { judgeCardScan, spendGrantEnd } from '@karaoke/domain/card';
import type { ScannedBill } from '@karaoke/domain/contract';
import { couponObstacle } from '@karaoke/domain/coupon';
import { parseScan, type ScanKind } from '@karaoke/domain/input/codes';
import { BILL } from '@karaoke/domain/limits';
import { rankOf } from '@karaoke/domain/rank';
import { Refusal } from '@karaoke/domain/refusal';
import { dateOf } from '@karaoke/domain/time';
import { and, eq, isNotNull } from 'drizzle-orm';
import { findToken, freeTokens, tieTokenToBill } from '../cards/tokens';
import { findGrant } from '../coupons/grants';
import type { Transaction } from '../db/database';
import { command } from '../db/statements';
import { findMemberByNo } from '../members/members';
import { lockAccount, type LockedAccount } from '../points/locked-account';
import { logAction } from '../staff/log';
import {
  partOf,
  loadBill,
  type LoadedBill,
  lockBillAndAccounts,
  lockOpenBill,
  type PartRow,
  requireOpen,
  savePart,
  type Till,
} from './records';
import { billMembers } from './tables';

interface Scan {
  kind: ScanKind;
  digits: string;
}

/** What a scan was, and what it changes in the member's part beyond listing them. */
interface Effect {
  outcome: ScannedBill['scan']['outcome'];
  change?: Partial<PartRow>;
}

const clearCoupon = command((orm, $: { billId: string }) =>
  orm
    .update(billMembers)
    .set({ coupon: null })
    .where(and(eq(billMembers.billId, $.billId), isNotNull(billMembers.coupon))),
);

const unlist = command((orm, $: { billId: string; memberId: string }) =>
  orm
    .update(billMembers)
    .set({ listed: false, spendUntil: null, carriedPoints: 0, coupon: null })
    .where(and(eq(billMembers.billId, $.billId), eq(billMembers.memberId, $.memberId))),
);

export function known<T>(record: T | null | undefined): T {
  if (!record) throw new Refusal('unknown_code');
  return record;
}

/** The member whom a card token, member number or coupon code belongs to. */
export async function holderOf(tx: Transaction, { kind, digits }: Scan): Promise<string | undefined> {
  if (kind === 'card') return (await findToken(tx, { token: digits }))?.memberId;
  if (kind === 'coupon') return (await findGrant(tx, { code: digits }))?.memberId;
  return kind === 'member' ? (await findMemberByNo(tx, { memberNo: digits }))?.id : undefined;
}

async function scanCard(tx: Transaction, { now }: Till, billId: string, token: string): Promise<Effect> {
  const outcome = judgeCardScan(known(await findToken(tx, { token })), billId, now);
  if (outcome !== 'may_spend') return { outcome };
  tieTokenToBill(tx, { token, billId });
  return { outcome, change: { spendUntil: spendGrantEnd(now) } };
}

async function scanCoupon(
  tx: Transaction,
  till: Till,
  billId: string,
  code: string,
  ledger: LockedAccount,
): Promise<Effect> {
  const { catalog, branchId, now } = till;
  const grant = known(await findGrant(tx, { code }));
  const coupon = known(catalog.coupons.get(grant.couponId));
  const rankId = rankOf(catalog.ranks, ledger.account).id;
  const reason = couponObstacle(coupon, grant, catalog.ranks, { branchId, rankId, today: dateOf(now) });
  if (reason) throw new Refusal('coupon_not_valid', { reason });
  const { title, titleEn, discountType, value } = coupon;
  clearCoupon(tx, { billId });
  return { outcome: 'coupon', change: { coupon: { code, title, titleEn, discountType, value } } };
}

/** Runs under the member's lock, so a token or coupon is read again: another till may have had it since. */
function effectOf(
  tx: Transaction,
  till: Till,
  billId: string,
  scan: Scan,
  ledger: LockedAccount,
): Promise<Effect> | Effect {
  if (scan.kind === 'card') return scanCard(tx, till, billId, scan.digits);
  if (scan.kind === 'coupon') return scanCoupon(tx, till, billId, scan.digits, ledger);
  logAction(tx, till, {
    action: 'bill.member_number',
    subjectId: billId,
    details: { memberId: ledger.memberId },
  });
  return { outcome: 'member_number' };
}

export async function scanOnto(
  tx: Transaction,
  till: Till,
  billId: string,
  code: string,
): Promise<LoadedBill & Pick<ScannedBill, 'scan'>> {
  const scan = parseScan(code);
  const [{ bill, participants }, holder] = await Promise.all([
    lockOpenBill(tx, till, billId),
    scan && holderOf(tx, scan),
  ]);
  const memberId = known(holder);
  const ledger = known(await lockAccount(tx, memberId, till.now));
  const parts = participants.map(({ part }) => part);
  const others = parts.filter((part) => part.listed && part.memberId !== memberId);
  if (others.length >= BILL.maxGuests) throw new Refusal('too_many_members');

  const { outcome, change } = await effectOf(tx, till, bill.id, known(scan), ledger);
  const before = partOf(parts, bill.id, memberId, till.now);
  savePart(tx, { ...before, listed: true, ...change });
  const after = await loadBill(tx, till, bill.id);
  const { memberNo } = known(after.participants.find(({ part }) => part.memberId === memberId)?.member);
  return { ...after, scan: { outcome, memberNo } };
}

/** The member's row stays, unlisted: on a corrected copy it may carry their claim. */
export async function removeMember(
  tx: Transaction,
  till: Till,
  billId: string,
  memberNo: string,
): Promise<LoadedBill> {
  const { bill, participants } = await lockBillAndAccounts(tx, till, billId);
  requireOpen(bill);
  const part = participants.find(({ member }) => member?.memberNo === memberNo)?.part;
  if (!part) return { bill, participants };
  freeTokens(tx, part);
  unlist(tx, part);
  return loadBill(tx, till, bill.id);
}

export async function removeCoupon(tx: Transaction, till: Till, billId: string): Promise<LoadedBill> {
  const { bill } = await lockOpenBill(tx, till, billId);
  clearCoupon(tx, { billId: bill.id });
  return loadBill(tx, till, bill.id);
}
