import type { Member } from '@karaoke/domain/contract';
import { SIGN_IN } from '@karaoke/domain/limits';
import { type Instant, MINUTE_MS, SECOND_MS } from '@karaoke/domain/time';
import { api } from '@/utils/api';
import { setCached } from './cache';
import { serverNow } from './clock';
import { currentLanguage } from './language';
import { createSavedStore } from './saved-store';
import { type Session, startSession } from './session';

interface SignIn {
  mailed: { email: string; at: Instant; resendAt: Instant } | null;
  isEnteringCode: boolean;
  /** From a receipt's link that was opened while signed out. */
  claimLinkCode?: string;
}

/** Saved, because a phone may close the app while its owner is reading the mail. */
export const useSignIn = createSavedStore<SignIn>('sign-in', { mailed: null, isEnteringCode: false });

export function rememberClaimLink(claimLinkCode: string): void {
  useSignIn.setState({ claimLinkCode });
}

export function takeClaimLink(): string | undefined {
  const { claimLinkCode } = useSignIn.getState();
  useSignIn.setState({ claimLinkCode: undefined });
  return claimLinkCode;
}

export function wasEnteringCode(): boolean {
  const { mailed, isEnteringCode } = useSignIn.getState();
  return isEnteringCode && mailed !== null && serverNow() < mailed.at + SIGN_IN.codeMinutes * MINUTE_MS;
}

/** Mails a code, unless this address got one a moment ago. */
export async function mailCode(email: string): Promise<void> {
  const { mailed } = useSignIn.getState();
  if (mailed?.email === email && serverNow() < mailed.resendAt) return;
  const { resendAfterSeconds } = await api('POST /auth/code', {
    body: { email, language: currentLanguage() },
  });
  const at = serverNow();
  useSignIn.setState({ mailed: { email, at, resendAt: at + resendAfterSeconds * SECOND_MS } });
}

export async function verifyCode(email: string, code: string): Promise<void> {
  const { token, member } = await api('POST /auth/verify', { body: { email, code } });
  await enter({ token, email }, member);
  useSignIn.setState({ mailed: null, isEnteringCode: false });
}

/** Without a member, the session leads to the profile form. */
export async function enter(login: Omit<Session, 'hasProfile'>, member: Member | null): Promise<void> {
  const saving = startSession({ ...login, hasProfile: member !== null });
  if (member) setCached('GET /me', member);
  await saving;
}
