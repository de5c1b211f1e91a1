import type { ClaimResult } from '@karaoke/domain/contract';
import { api } from '@/utils/api';
import { newIdempotencyKey } from '@/utils/idempotency-key';
import { invalidate, setCached } from './cache';
import { createMemberStore, sessionToken } from './session';

/** Saved until a success is seen, so that a retry after a lost reply, or a restart, gets that success. */
const useOpenClaim = createMemberStore('open-claim', { code: '', idempotencyKey: '' });

export async function claimBill(code: string): Promise<ClaimResult> {
  const claimant = sessionToken();
  await useOpenClaim.hydrated;
  if (useOpenClaim.getState().code !== code)
    useOpenClaim.setState({ code, idempotencyKey: newIdempotencyKey() });
  const result = await api('POST /claims', {
    body: { code },
    idempotencyKey: useOpenClaim.getState().idempotencyKey,
  });
  if (sessionToken() === claimant) {
    useOpenClaim.setState(useOpenClaim.getInitialState());
    setCached('GET /me', result.member);
    invalidate('GET /me/points', 'GET /me/points/totals', 'GET /me/coupons', 'GET /me/notices');
  }
  return result;
}
