import type { Bill, BillMember } from '@karaoke/domain/contract';
import { parseWholeNumber } from '@karaoke/domain/input/number';
import { BILL } from '@karaoke/domain/limits';
import { sumOf } from '@karaoke/domain/sum';
import { splitTenders, type TenderSplit } from '@karaoke/domain/tender';
import { type Tender, TENDERS } from '@karaoke/domain/vocabulary';
import type { PaymentBody } from './attempts';

/** Points as typed, or as many as fit up to a limit, which follows the total when it moves. */
export type PointsEntry = string | { upTo: number };

export interface Draft {
  points: Record<string, PointsEntry>;
  tender: Tender;
  /** As typed; null while the bill is paid in one way. */
  otherTenders: Partial<Record<Tender, string>> | null;
  cashReceived: string;
}

export type PointsProblem = 'not_a_number' | 'scan_again' | 'over_balance' | 'over_total';

export interface Share {
  member: BillMember;
  points: number;
  problem: PointsProblem | null;
}

export interface Plan extends TenderSplit {
  shares: Share[];
  pointsUsed: number;
  /** What changes hands now: below 0, a refund. */
  toCollectYen: number;
  /** What the other tenders leave for the main one. */
  restYen: number;
  takesCash: boolean;
  /** Why the bill cannot be paid as it stands. */
  obstacle: 'no_price' | 'too_many_members' | 'points' | 'amount' | TenderSplit['problem'];
  body: PaymentBody;
}

/** A corrected copy starts out paid as its original was, so that only the correction shows as a difference. */
export function startingDraft(original?: Bill): Draft {
  const [largest] = (original?.payment?.tenders ?? []).toSorted((one, other) => other.yen - one.yen);
  const spenders = (original?.members ?? []).filter((member) => member.spentPoints > 0);
  return {
    points: Object.fromEntries(spenders.map((member) => [member.memberNo, { upTo: member.spentPoints }])),
    tender: largest?.tender ?? 'cash',
    otherTenders: null,
    cashReceived: '',
  };
}

/** An empty field is 0, and text that is no amount is null. */
export function amountIn(typed: string): number | null {
  const amount = typed.trim() ? parseWholeNumber(typed) : 0;
  return amount !== null && amount <= BILL.maxTotalYen ? amount : null;
}

function sharesOf({ members, totalYen }: Bill, entries: Draft['points']): Share[] {
  const typedBy = ({ memberNo }: BillMember): number | null => {
    const entry = entries[memberNo];
    return typeof entry === 'string' ? amountIn(entry) : 0;
  };
  let leftYen = totalYen - sumOf(members, (member) => typedBy(member) ?? 0);
  return members.map((member) => {
    const entry = entries[member.memberNo];
    // A scan that has run out must not turn the guest's points into cash unnoticed.
    const lapsed = !member.canSpend && (typeof entry === 'object' || Boolean(typedBy(member)));
    if (lapsed) return { member, points: 0, problem: 'scan_again' };
    if (typeof entry === 'object') {
      const points = Math.max(0, Math.min(entry.upTo, member.spendablePoints, leftYen));
      leftYen -= points;
      return { member, points, problem: null };
    }
    const points = typedBy(member);
    if (points === null) return { member, points: 0, problem: 'not_a_number' };
    if (points > member.spendablePoints) return { member, points, problem: 'over_balance' };
    return { member, points, problem: points > 0 && leftYen < 0 ? 'over_total' : null };
  });
}

/** The live figures of a payment, and the request that would make it. */
export function planPayment(bill: Bill, draft: Draft): Plan {
  const shares = sharesOf(bill, draft.points);
  const pointsUsed = sumOf(shares, ({ points, problem }) => (problem ? 0 : points));
  const dueYen = bill.totalYen - pointsUsed;
  const paidBefore = bill.correctionOf
    ? [{ tender: draft.tender, yen: bill.correctionOf.paidYen }]
    : undefined;
  const toCollectYen = dueYen - (bill.correctionOf?.paidYen ?? 0);

  // A field that is not on the screen has no say, whatever was typed in it before.
  const typedOthers = TENDERS.filter((tender) => tender !== draft.tender && toCollectYen > 0).map(
    (tender) => ({
      tender,
      yen: amountIn(draft.otherTenders?.[tender] ?? ''),
    }),
  );
  const otherTenders = typedOthers.flatMap(({ tender, yen }) => (yen ? [{ tender, yen }] : []));
  const tendering = { dueYen, paidBefore, tender: draft.tender, otherTenders };
  const takesCash = splitTenders(tendering).cashDueYen > 0;
  const received = takesCash && draft.cashReceived.trim() ? amountIn(draft.cashReceived) : undefined;
  const cashReceivedYen = received ?? undefined;
  const split = splitTenders({ ...tendering, cashReceivedYen });

  return {
    ...split,
    shares,
    pointsUsed,
    toCollectYen,
    restYen: Math.max(0, toCollectYen - sumOf(otherTenders, ({ yen }) => yen)),
    takesCash,
    obstacle:
      (bill.unpricedAt !== null && 'no_price') ||
      (bill.members.length > bill.guests && 'too_many_members') ||
      (shares.some(({ problem }) => problem) && 'points') ||
      ((received === null || typedOthers.some(({ yen }) => yen === null)) && 'amount') ||
      split.problem,
    body: {
      totalYen: bill.totalYen,
      points: shares
        .filter(({ points }) => points > 0)
        .map(({ member, points }) => ({ memberNo: member.memberNo, points })),
      tender: draft.tender,
      otherTenders,
      cashReceivedYen,
    },
  };
}

/** The notes that a guest is likely to hand over. */
export function likelyCash(dueYen: number): number[] {
  const roundedUp = [1000, 5000, 10_000].map((note) => Math.ceil(dueYen / note) * note);
  return [...new Set(roundedUp)].filter((yen) => yen > dueYen).slice(0, 2);
}
