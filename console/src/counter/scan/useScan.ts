import { ApiError } from '@karaoke/client/api';
import { parseClaimCode, parseScan } from '@karaoke/domain/input/codes';
import { useMutation } from '@tanstack/react-query';
import { useLocation, useMatch, useNavigate } from 'react-router';
import { api } from '../../api';
import { isBeingPaid } from '../pay/attempts';
import { billPath, showBill } from '../queries';
import { IN_ORDER } from '../writes';
import { clearVerdict, showVerdict, type Verdict } from './verdict';

interface Answer {
  verdict: Verdict;
  /** The bill that the code leads to. */
  billId?: string;
}

async function scanOntoBill(id: string, code: string): Promise<Answer> {
  if (isBeingPaid(id)) return { verdict: { kind: 'paying' } };
  const bill = await api('POST /counter/bills/:id/scans', { params: { id }, body: { code } });
  await showBill(bill);
  return { verdict: { kind: bill.scan.outcome, bill } };
}

async function checkIn(code: string): Promise<Answer> {
  try {
    const bill = await api('POST /counter/check-ins', { body: { code } });
    await showBill(bill);
    return { verdict: { kind: 'checked_in' }, billId: bill.id };
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'already_checked_in')) throw error;
    return { verdict: { kind: 'already_in' }, billId: error.problem.billId };
  }
}

async function findReceipt(code: string): Promise<Answer> {
  const [bill] = (await api('GET /counter/bills', { query: { code } })).items;
  if (!bill) return { verdict: { kind: 'no_such_receipt' } };
  return { verdict: { kind: 'bill_found' }, billId: bill.id };
}

async function answer(typed: string, billInFront: string | undefined): Promise<Answer> {
  const code = parseScan(typed);
  const claimCode = parseClaimCode(typed);
  if (!code) return claimCode ? findReceipt(claimCode) : { verdict: { kind: 'not_a_code' } };
  if (billInFront) {
    if (code.kind === 'booking') return { verdict: { kind: 'leave_bill_first' } };
    return scanOntoBill(billInFront, code.digits);
  }
  return code.kind === 'coupon' ? { verdict: { kind: 'open_bill_first' } } : checkIn(code.digits);
}

/** Takes any code. With a bill in front it goes onto that bill; elsewhere it checks a booking in. */
export function useScan(): (typed: string) => void {
  const billId = useMatch(billPath(':id'))?.params.id;
  const { pathname } = useLocation();
  const navigate = useNavigate();
  const { mutate } = useMutation({
    ...IN_ORDER,
    // The screen travels with the code: a scan that waits its turn still belongs to the bill it was made on.
    mutationFn: (scan: { typed: string; billId?: string; pathname: string }) =>
      answer(scan.typed, scan.billId),
    onMutate: clearVerdict,
    onSuccess: ({ verdict, billId: found }, scan) => {
      showVerdict(verdict, found ? billPath(found) : scan.pathname);
      if (found) void navigate(billPath(found));
    },
    onError: (error, scan) => showVerdict({ kind: 'refused', error }, scan.pathname),
  });
  return (typed) => mutate({ typed, billId, pathname });
}
