import type { ScannedBill } from '@karaoke/domain/contract';
import { create } from 'zustand';
import { beep } from './beep';

/** What the till made of a code. It is worded when shown, so that it follows a change of language. */
export type Verdict =
  | { kind: ScannedBill['scan']['outcome']; bill: ScannedBill }
  | { kind: 'checked_in' | 'already_in' | 'bill_found' }
  | { kind: 'not_a_code' | 'open_bill_first' | 'leave_bill_first' | 'no_such_receipt' | 'paying' }
  | { kind: 'refused'; error: Error };

export type VerdictTone = 'accepted' | 'limited' | 'refused';

const TONE_OF: Partial<Record<Verdict['kind'], VerdictTone>> = {
  may_spend: 'accepted',
  coupon: 'accepted',
  checked_in: 'accepted',
  bill_found: 'accepted',
  already_in: 'limited',
  stale_card: 'limited',
  card_on_other_bill: 'limited',
  member_number: 'limited',
};

export function toneOf(verdict: Verdict): VerdictTone {
  return TONE_OF[verdict.kind] ?? 'refused';
}

interface Shown {
  verdict: Verdict | null;
  /** The screen that the verdict speaks of; on any other it would be taken for another party's. */
  path: string;
  /** Tells two like answers apart, so that the second one flashes too. */
  serial: number;
}

export const useVerdict = create<Shown>(() => ({ verdict: null, path: '', serial: 0 }));

export function showVerdict(verdict: Verdict, path: string): void {
  useVerdict.setState(({ serial }) => ({ verdict, path, serial: serial + 1 }));
  beep(toneOf(verdict));
}

export function clearVerdict(): void {
  useVerdict.setState({ verdict: null });
}
