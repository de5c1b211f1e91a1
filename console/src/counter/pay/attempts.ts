import { ApiError } from '@karaoke/client/api';
import type { Bill, Problem, RouteInput } from '@karaoke/domain/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { api, newIdempotencyKey } from '../../api';
import { reloadBill, showBill } from '../queries';
import { clearVerdict, useVerdict } from '../scan/verdict';
import { forgetDraft } from './draft';

const PAY = 'POST /counter/bills/:id/payment';

export type PaymentBody = RouteInput<typeof PAY>['body'];

/**
 * One press of Pay. It is stored before it is sent and repeated with the same key until the server has
 * answered, so neither a lost reply nor a reload can charge twice or leave the outcome open.
 */
export interface Attempt {
  billId: string;
  branchId: string;
  roomId: string | null;
  idempotencyKey: string;
  body: PaymentBody;
  state: 'sending' | 'unknown' | 'paid' | 'refused';
  problem?: Partial<Problem>;
  /** The receipt has been printed once, so any other is a copy. */
  printed?: boolean;
}

type Attempts = Record<string, Attempt>;

export const useAttempts = create<Attempts>()(
  persist(() => ({}), {
    name: 'console.payments',
    // Whoever reads the storage did not see the request leave, and cannot know how it ended.
    partialize: (attempts: Attempts) =>
      Object.fromEntries(
        Object.values(attempts).map((each) => [
          each.billId,
          each.state === 'sending' ? { ...each, state: 'unknown' } : each,
        ]),
      ),
    merge: (stored) => (stored ?? {}) as Attempts,
  }),
);

// Otherwise a second tab of the till would write its older copy over a payment that is on its way.
addEventListener(
  'storage',
  ({ key }) => key === useAttempts.persist.getOptions().name && void useAttempts.persist.rehydrate(),
);

export function useAttempt(billId: string): Attempt | undefined {
  return useAttempts((attempts) => attempts[billId]);
}

export function isBeingPaid(billId: string): boolean {
  const state = useAttempts.getState()[billId]?.state;
  return state === 'sending' || state === 'unknown';
}

export function saveAttempt(attempt: Attempt): void {
  useAttempts.setState({ [attempt.billId]: attempt });
}

/** Drops an attempt whose outcome staff have seen. */
export function forgetAttempt(billId: string): void {
  const { [billId]: seen, ...others } = useAttempts.getState();
  if (seen && !isBeingPaid(billId)) useAttempts.setState(others, true);
}

export function refusalOf({ problem = {} }: Attempt): ApiError {
  return new ApiError(PAY, problem.code as ApiError['code'], problem.status ?? null, problem);
}

/** These two are turned away before the key is looked up, so they say nothing of an earlier try. */
function saysNothing(error: ApiError): boolean {
  return error.outcomeUnknown || error.code === 'unauthorized' || error.code === 'too_many_requests';
}

const onTheirWay = new Set<string>();

export async function sendAttempt(attempt: Attempt): Promise<void> {
  const { billId, body, idempotencyKey } = attempt;
  if (onTheirWay.has(idempotencyKey)) return;
  onTheirWay.add(idempotencyKey);
  try {
    await showBill(await api(PAY, { params: { id: billId }, body, idempotencyKey }));
    saveAttempt({ ...attempt, state: 'paid' });
    forgetDraft(billId);
  } catch (error) {
    if (!(error instanceof ApiError) || saysNothing(error))
      return saveAttempt({ ...attempt, state: 'unknown' });
    await reloadBill(billId);
    saveAttempt({ ...attempt, state: 'refused', problem: { ...error.problem, code: error.code } });
  } finally {
    onTheirWay.delete(idempotencyKey);
    if (!isBeingPaid(billId) && useVerdict.getState().verdict?.kind === 'paying') clearVerdict();
  }
}

export function pay({ id: billId, branchId, roomId }: Bill, body: PaymentBody): void {
  if (isBeingPaid(billId)) return;
  const attempt: Attempt = {
    billId,
    branchId,
    roomId,
    body,
    idempotencyKey: newIdempotencyKey(),
    state: 'sending',
  };
  saveAttempt(attempt);
  void sendAttempt(attempt);
}
