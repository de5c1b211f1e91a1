import type { Bill } from '@karaoke/domain/contract';
import { useBillWrite, type BillWrite } from '../writes';

export interface BillDialogProps {
  bill: Bill;
  onClose: () => void;
}

/** A write that closes its dialog when it succeeds, and otherwise leaves it open with the refusal. */
export function useDialogWrite(
  onDone: (bill: Bill) => void,
): [BillWrite, (call: () => Promise<Bill>) => void] {
  const write = useBillWrite();
  return [write, (call) => write.mutate(call, { onSuccess: (bill) => onDone(bill) })];
}
