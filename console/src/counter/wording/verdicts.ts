import { ApiError } from '@karaoke/client/api';
import { couponTitle } from '@karaoke/client/coupon-wording';
import { formatNumber, formatYen } from '@karaoke/client/format';
import type { ScannedBill } from '@karaoke/domain/contract';
import { currentLanguage, i18n } from '../../i18n';
import type { Verdict } from '../scan/verdict';
import { words } from '.';
import { describeRefusal } from './refusals';

export interface VerdictText {
  headline: string;
  /** What to tell the guest, or do next. */
  advice: string;
  /** The member number would get the guest member pricing all the same. */
  offersNumber?: boolean;
}

function scanFacts({ scan, members, coupon }: ScannedBill): Record<string, string | undefined> {
  const member = members.find(({ memberNo }) => memberNo === scan.memberNo);
  return {
    name: member?.displayName,
    rank: member && i18n.t(`ranks.${member.rankId}`),
    points: formatNumber(member?.spendablePoints ?? 0),
    coupon: coupon ? couponTitle(coupon, currentLanguage()) : undefined,
    yen: formatYen(coupon?.yen ?? 0),
  };
}

function describeRefusedScan(error: Error): VerdictText {
  if (!(error instanceof ApiError) || error.outcomeUnknown) {
    return { headline: words('scan.noAnswer'), advice: words('scan.noAnswerAdvice') };
  }
  const { code, problem } = error;
  const isCoupon = code === 'coupon_not_valid';
  return {
    headline: words(isCoupon ? 'scan.couponRefused' : 'scan.refused'),
    advice: problem.reason ? words(`scan.reasons.${problem.reason}`) : describeRefusal(error),
    offersNumber: code === 'token_expired' || code === 'unknown_code',
  };
}

export function describeVerdict(verdict: Verdict): VerdictText {
  if (verdict.kind === 'refused') return describeRefusedScan(verdict.error);
  const facts = 'bill' in verdict ? scanFacts(verdict.bill) : {};
  return {
    headline: words(`verdicts.${verdict.kind}.headline`, facts),
    advice: words(`verdicts.${verdict.kind}.advice`, facts),
    offersNumber: verdict.kind === 'not_a_code',
  };
}
