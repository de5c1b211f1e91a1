import { api } from '../api';
import { SIGNED_OUT, useSession } from './store';

/** The till forgets the token at once, so that it locks even when the server cannot be told. */
export function signOut(): void {
  api('POST /staff/sign-out').catch(() => undefined);
  useSession.setState(SIGNED_OUT);
}
