import type { Payment } from './contract/bills';
import { sumOf } from './sum';
import { type Tender, TENDERS } from './vocabulary';

type Tenders = Payment['tenders'];

export interface Tendering {
  /** The total less points. */
  dueYen: number;
  /** On a corrected copy, what the voided bill was paid with. Only the difference then changes hands. */
  paidBefore?: Tenders;
  /** Pays, or refunds, what `otherTenders` leave. */
  tender: Tender;
  otherTenders: Tenders;
  cashReceivedYen?: number;
}

export interface TenderSplit extends Omit<Payment, 'pointsUsed'> {
  /** The cash to collect now. */
  cashDueYen: number;
  problem: 'tenders_exceed_due' | 'cash_too_little' | null;
}

export function splitTenders({
  dueYen,
  paidBefore,
  tender,
  otherTenders,
  cashReceivedYen,
}: Tendering): TenderSplit {
  const toCollectYen = dueYen - sumOf(paidBefore ?? [], ({ yen }) => yen);
  const othersYen = sumOf(otherTenders, ({ yen }) => yen);
  const paidNow = [...otherTenders, { tender, yen: toCollectYen - othersYen }];
  const yenBy = (tenders: Tenders, kind: Tender): number =>
    sumOf(tenders, (each) => (each.tender === kind ? each.yen : 0));
  const cashDueYen = Math.max(0, yenBy(paidNow, 'cash'));
  const changeYen = (cashReceivedYen ?? cashDueYen) - cashDueYen;
  const overpaid = othersYen > Math.max(0, toCollectYen);
  return {
    tenders: TENDERS.map((kind) => ({
      tender: kind,
      yen: yenBy([...(paidBefore ?? []), ...paidNow], kind),
    })).filter(({ yen }) => yen !== 0),
    cashDueYen,
    cashReceivedYen: cashReceivedYen ?? null,
    changeYen: Math.max(0, changeYen),
    differenceYen: paidBefore ? toCollectYen : null,
    problem: (overpaid && 'tenders_exceed_due') || (changeYen < 0 && 'cash_too_little') || null,
  };
}
