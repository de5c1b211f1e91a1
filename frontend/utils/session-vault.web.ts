import { SESSION_KEY } from '@/store/storage-keys';

export const sessionVault = {
  read: async (): Promise<string | null> => localStorage.getItem(SESSION_KEY),
  write: async (value: string): Promise<void> => localStorage.setItem(SESSION_KEY, value),
  erase: async (): Promise<void> => localStorage.removeItem(SESSION_KEY),
};

// Tabs share one session. When another tab signs in or out, this one must not go on as the old member.
addEventListener('storage', (event) => {
  if (event.key === SESSION_KEY) location.reload();
});
