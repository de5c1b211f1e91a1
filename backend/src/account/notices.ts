import { claimDeadline } from '@karaoke/domain/claim';
import type { CardActivity, Notices } from '@karaoke/domain/contract';
import { CARD, CLAIM } from '@karaoke/domain/limits';
import { HOUR_MS, MINUTE_MS, toIso } from '@karaoke/domain/time';
import { listedBillsSince } from '../bills/member-bills';
import { awaitedBookings, bookingView } from '../bookings/records';
import { branchNameIn } from '../catalog/catalog';
import type { Context, MemberCaller } from '../http/call';
import { found } from '../http/records';
import { memberView, readAccount } from '../points/member-view';

export async function cardActivity(call: Context & MemberCaller): Promise<CardActivity> {
  const { db, catalog, now, profile } = call;
  const memberId = profile.id;
  const [bill] = await listedBillsSince(db, { memberId, since: now - CARD.spendGrantMinutes * MINUTE_MS });
  if (!bill) return { member: memberView(call, profile, call.account), payment: null };
  // The payment may have come after the session was read, and must be shown with the balance that it left.
  const account = found(await readAccount(db, { memberId }));
  return {
    member: memberView(call, profile, account),
    payment: {
      billId: bill.billId,
      branchName: branchNameIn(catalog, bill.branchId),
      at: toIso(bill.paidAt),
      points: bill.spentPoints,
      claimed: bill.earnedPoints !== null,
    },
  };
}

export async function notices(call: Context & MemberCaller): Promise<Notices> {
  const { db, catalog, now, profile } = call;
  const [bills, [nextBooking]] = await Promise.all([
    listedBillsSince(db, { memberId: profile.id, since: now - CLAIM.windowHours * HOUR_MS }),
    awaitedBookings(db, profile.id, now),
  ]);
  return {
    unclaimedBills: bills
      .filter(({ earnedPoints }) => earnedPoints === null)
      .map(({ billId, branchId, paidAt }) => ({
        billId,
        branchName: branchNameIn(catalog, branchId),
        visitedAt: toIso(paidAt),
        claimDeadline: toIso(claimDeadline(paidAt)),
      })),
    nextBooking: nextBooking ? bookingView(call, nextBooking) : null,
  };
}
