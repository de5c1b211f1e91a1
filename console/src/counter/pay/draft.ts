import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Draft } from './plan';

const EMPTY: Partial<Draft> = {};

/** What staff have entered for each bill, kept through a look at another screen or a reload. */
const useDrafts = create<Record<string, Partial<Draft>>>()(
  persist(() => ({}), { name: 'console.drafts', storage: createJSONStorage(() => sessionStorage) }),
);

export function useDraft(billId: string): [Partial<Draft>, (change: Partial<Draft>) => void] {
  return [
    useDrafts((drafts) => drafts[billId] ?? EMPTY),
    (change) => useDrafts.setState((drafts) => ({ [billId]: { ...drafts[billId], ...change } })),
  ];
}

export function forgetDraft(billId: string): void {
  const { [billId]: forgotten, ...others } = useDrafts.getState();
  useDrafts.setState(others, true);
}
