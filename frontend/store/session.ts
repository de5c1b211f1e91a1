import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { sessionVault } from '@/utils/session-vault';
import { createSavedStore, savedKeys, type SavedStore } from './saved-store';
import { MEMBER_KEY_PREFIX } from './storage-keys';

export interface Session {
  token: string;
  email: string;
  hasProfile: boolean;
}

export const useSession = create<{ isRestored: boolean; session: Session | null }>(() => ({
  isRestored: false,
  session: null,
}));

export function sessionToken(): string | null {
  return useSession.getState().session?.token ?? null;
}

export function isSignedIn(): boolean {
  return useSession.getState().session?.hasProfile === true;
}

export function useIsSignedIn(): boolean {
  return useSession(isSignedIn);
}

const forgetters: (() => void)[] = [];

/** Runs when the member's session ends, however it ends. */
export function onSessionEnd(forget: () => void): void {
  forgetters.push(forget);
}

/** A saved store that is emptied when the session ends. */
export function createMemberStore<State extends object>(name: string, initial: State): SavedStore<State> {
  const store = createSavedStore(MEMBER_KEY_PREFIX + name, initial);
  onSessionEnd(() => store.setState(initial, true));
  return store;
}

/** If the vault refuses, the member stays signed in until the app closes. */
export async function startSession(session: Session): Promise<void> {
  useSession.setState({ session });
  await sessionVault.write(JSON.stringify(session)).catch(() => undefined);
}

/** Leaves nothing of the member on the device. */
export async function endSession(): Promise<void> {
  useSession.setState({ session: null });
  for (const forget of forgetters) forget();
  await Promise.allSettled([
    sessionVault.erase(),
    savedKeys(MEMBER_KEY_PREFIX).then((keys) => AsyncStorage.multiRemove(keys)),
  ]);
}

function foreground(): Promise<void> {
  return new Promise((resolve) => {
    const resolveIfActive = (): void => {
      if (AppState.currentState !== 'active') return;
      subscription.remove();
      resolve();
    };
    const subscription = AppState.addEventListener('change', resolveIfActive);
    resolveIfActive();
  });
}

/** A locked phone refuses to read too, so only a refusal in the foreground means that the token is lost. */
export async function readSavedSession(): Promise<Session | null> {
  const wasForeground = AppState.currentState === 'active';
  try {
    return JSON.parse((await sessionVault.read()) ?? 'null') as Session | null;
  } catch {
    return wasForeground ? null : foreground().then(readSavedSession);
  }
}
