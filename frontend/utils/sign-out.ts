import { endSession, sessionToken } from '@/store/session';
import { api } from './api';
import { failureCode } from './failure-text';
import { oneAtATime } from './one-at-a-time';
import { unrevokedVault } from './session-vault';

const inTurn = oneAtATime();

async function unrevokedTokens(): Promise<string[]> {
  return (await unrevokedVault.read())?.split(' ') ?? [];
}

function editUnrevoked(edit: (tokens: string[]) => string[]): Promise<void> {
  return inTurn(async () => {
    const tokens = edit(await unrevokedTokens());
    await (tokens.length > 0 ? unrevokedVault.write(tokens.join(' ')) : unrevokedVault.erase());
  });
}

async function revoke(token: string): Promise<void> {
  await api('POST /auth/sign-out', { token }).catch((error: unknown) => {
    if (failureCode(error) !== 'unauthorized') throw error;
  });
  await editUnrevoked((tokens) => tokens.filter((each) => each !== token));
}

/** Tells the server of each sign-out that it has not heard of. */
export async function finishSignOuts(): Promise<void> {
  for (const token of await unrevokedTokens()) await revoke(token);
}

/** The device forgets the member at once. If the server cannot be told now, `finishSignOuts` tells it later. */
export async function signOut(): Promise<void> {
  const token = sessionToken();
  if (!token) return;
  const kept = editUnrevoked((tokens) => [...tokens, token]);
  revoke(token).catch(() => undefined);
  await Promise.allSettled([kept, endSession()]);
}
