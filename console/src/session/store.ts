import type { Staff } from '@karaoke/domain/contract';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

interface Session {
  token: string | null;
  staff: Staff | null;
}

export const SIGNED_OUT: Session = { token: null, staff: null };

export const useSession = create<Session>()(persist(() => SIGNED_OUT, { name: 'console.session' }));

// Signing out in one tab signs out the till's other tabs.
addEventListener('storage', () => void useSession.persist.rehydrate());

export function useIsManager(): boolean {
  return useSession((session) => session.staff?.role === 'manager');
}
