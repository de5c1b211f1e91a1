const KEY = 'session';

export const sessionVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (value: string): Promise<void> => localStorage.setItem(KEY, value),
  erase: async (): Promise<void> => localStorage.removeItem(KEY),
};

// Tabs share one session. When another tab signs in or out, this one must not go on as the old member.
addEventListener('storage', (event) => {
  if (event.key === KEY) location.reload();
});
