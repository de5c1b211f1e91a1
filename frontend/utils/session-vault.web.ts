import { SESSION_KEY, UNREVOKED_KEY } from '@/store/storage-keys';
import type { Vault } from './session-vault';

function vault(key: string): Vault {
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    erase: async () => localStorage.removeItem(key),
  };
}

export const sessionVault = vault(SESSION_KEY);
export const unrevokedVault = vault(UNREVOKED_KEY);

// Tabs share one session. When another tab signs in or out, this one must not go on as the old member.
addEventListener('storage', (event) => {
  if (event.key === SESSION_KEY) location.reload();
});
