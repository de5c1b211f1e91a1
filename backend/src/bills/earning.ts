import type { ClaimResult } from '@karaoke/domain/contract';
import { pointsEarned, rankOf } from '@karaoke/domain/rank';
import { grantPerks } from '../coupons/grants';
import type { Transaction } from '../db/database';
import type { Context } from '../http/call';
import type { LockedAccount } from '../points/locked-account';

export interface Earning {
  billId: string;
  branchId: string;
  claimCode: string;
  totalYen: number;
  multiplierHundredths: number;
}

/** Credits a bill's points to one member, with the perks of any rank that they reach. */
export async function earn(
  tx: Transaction,
  context: Context,
  ledger: LockedAccount,
  earning: Earning,
): Promise<Pick<ClaimResult, 'points' | 'rankUp'>> {
  const { ranks } = context.catalog;
  const points = pointsEarned(earning.totalYen, earning.multiplierHundredths);
  const from = rankOf(ranks, ledger.account).id;
  ledger.earn(points, earning);
  const to = rankOf(ranks, ledger.account).id;
  if (to === from) return { points, rankUp: null };
  return {
    points,
    rankUp: { rankId: to, perks: await grantPerks(tx, context, { memberId: ledger.memberId, from, to }) },
  };
}
