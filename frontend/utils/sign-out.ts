import { endSession } from '@/store/session';
import { api } from './api';

/** The device forgets the member at once, even when the server cannot be told. */
export async function signOut(): Promise<void> {
  api('POST /auth/sign-out').catch(() => undefined);
  await endSession();
}
