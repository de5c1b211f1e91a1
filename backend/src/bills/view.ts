import { type BillTotal, billTotal, sharePerGuest, taxInside } from '@karaoke/domain/bill-total';
import { claimDeadline } from '@karaoke/domain/claim';
import type { Bill, BillMember, BillSummary } from '@karaoke/domain/contract';
import { claimLink } from '@karaoke/domain/input/codes';
import { canSpend, hasLiveScan, spendablePoints } from '@karaoke/domain/spend';
import { endStays, guestsOf } from '@karaoke/domain/stays';
import { sumOf } from '@karaoke/domain/sum';
import { type Instant, MINUTE_MS, toIso } from '@karaoke/domain/time';
import { tariffIn } from '../catalog/catalog';
import type { Context } from '../http/call';
import { standingAt } from '../points/member-view';
import {
  type BillRow,
  type LoadedBill,
  type PaidBillRow,
  type Participant,
  type PartRow,
  wasPaid,
} from './records';

type Pricing = Pick<PartRow, 'listed' | 'coupon'>;

function isoOrNull(at: Instant | null): string | null {
  return at === null ? null : toIso(at);
}

function plannedEndOf({ stays, plannedMinutes }: Pick<BillRow, 'stays' | 'plannedMinutes'>): string | null {
  return plannedMinutes === null ? null : toIso(stays[0].startedAt + plannedMinutes * MINUTE_MS);
}

/** An open bill's total at this moment, or the total that a bill was paid with. */
export function totalOf({ catalog, now }: Context, bill: BillRow, parts: readonly Pricing[]): BillTotal {
  if (wasPaid(bill)) return bill.receipt.total;
  return billTotal(tariffIn(catalog, bill.branchId), {
    stays: endStays(bill.stays, now),
    items: bill.items,
    memberPricing: parts.some(({ listed }) => listed),
    manualDiscountYen: bill.manualDiscount?.yen ?? 0,
    coupon: parts.find(({ coupon }) => coupon)?.coupon ?? null,
  });
}

function memberViews(context: Context, bill: BillRow, participants: readonly Participant[]): BillMember[] {
  const { now } = context;
  return participants
    .toSorted((one, other) => one.part.addedAt - other.part.addedAt)
    .flatMap(({ part, member, account }) => {
      if (!member || !part.listed) return [];
      const { rankId, pointBalance } = standingAt(context, account);
      const { memberNo, displayName } = member;
      const spender = { memberNo, balance: pointBalance, ...part };
      const maySpend = bill.status === 'open' && canSpend(spender, now);
      return {
        memberNo,
        displayName,
        rankId,
        canSpend: maySpend,
        pointBalance: hasLiveScan(part, now) ? pointBalance : undefined,
        spendablePoints: maySpend ? spendablePoints(spender, now) : 0,
        spendUntil: isoOrNull(part.spendUntil),
        spentPoints: part.spentPoints,
      };
    });
}

function paidFields({ publicUrl }: Context, bill: PaidBillRow, parts: readonly PartRow[]): Partial<Bill> {
  const { receipt, visitedAt, businessDate, claimCode, places, voided } = bill;
  return {
    payment: receipt.payment,
    issuer: receipt.issuer,
    visitedAt: toIso(visitedAt),
    businessDate,
    claimCode,
    claimUrl: claimLink(publicUrl, claimCode),
    claimDeadline: toIso(claimDeadline(visitedAt)),
    places,
    claimedCount: parts.filter(({ earnedPoints }) => earnedPoints !== null).length,
    voided: voided ? { ...voided, at: toIso(voided.at) } : undefined,
  };
}

export function billView(context: Context, { bill, participants }: LoadedBill): Bill {
  const {
    id,
    branchId,
    status,
    stays,
    roomId,
    plannedMinutes,
    bookingId,
    items,
    manualDiscount,
    correctionOfId,
  } = bill;
  const parts = participants.map(({ part }) => part);
  const { manualDiscountYen, unpricedAt, ...total } = totalOf(context, bill, parts);
  const guests = guestsOf(stays);
  const dueYen = total.totalYen - (bill.receipt?.payment.pointsUsed ?? 0);
  return {
    id,
    branchId,
    status,
    guests,
    stays: stays.map((stay) => ({
      guests: stay.guests,
      startedAt: toIso(stay.startedAt),
      endedAt: isoOrNull(stay.endedAt),
    })),
    roomId,
    plannedMinutes,
    plannedEndAt: plannedEndOf(bill),
    bookingId,
    items,
    ...total,
    unpricedAt: isoOrNull(unpricedAt),
    manualDiscount: manualDiscount && { yen: manualDiscountYen, reason: manualDiscount.reason },
    discountYen: manualDiscountYen + (total.coupon?.yen ?? 0),
    taxYen: taxInside(total.totalYen),
    shareYen: sharePerGuest(dueYen, guests),
    dueYen,
    members: memberViews(context, bill, participants),
    correctionOf:
      correctionOfId === null
        ? null
        : { billId: correctionOfId, paidYen: sumOf(bill.paidBefore ?? [], ({ yen }) => yen) },
    ...(wasPaid(bill) && paidFields(context, bill, parts)),
  };
}

type Listed = Pick<
  BillRow,
  'id' | 'status' | 'stays' | 'roomId' | 'plannedMinutes' | 'correctionOfId' | 'visitedAt' | 'claimCode'
>;

export function billSummary(bill: Listed, totalYen: number, memberCount: number): BillSummary {
  return {
    id: bill.id,
    status: bill.status,
    guests: guestsOf(bill.stays),
    roomId: bill.roomId,
    startedAt: toIso(bill.stays[0].startedAt),
    plannedEndAt: plannedEndOf(bill),
    checkedOut: bill.stays[0].endedAt !== null,
    totalYen,
    memberCount,
    isCorrection: bill.correctionOfId !== null,
    visitedAt: isoOrNull(bill.visitedAt) ?? undefined,
    claimCode: bill.claimCode ?? undefined,
  };
}
