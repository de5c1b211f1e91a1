import { ApiError } from '@karaoke/client/api';
import { SECOND_MS } from '@karaoke/domain/time';
import { api } from '../api';
import { SIGNED_OUT, useSession } from './store';

const RETRY_MS = 5 * SECOND_MS;

/** The token waits in memory alone, where the next person at a shared till cannot copy it. */
function revoke(token: string): void {
  api('POST /staff/sign-out', { token }).catch((error: unknown) => {
    if (error instanceof ApiError && error.code !== 'unauthorized') setTimeout(revoke, RETRY_MS, token);
  });
}

/** The till locks at once, even when the server can only be told later. */
export function signOut(): void {
  const { token } = useSession.getState();
  if (token) revoke(token);
  useSession.setState(SIGNED_OUT);
}
