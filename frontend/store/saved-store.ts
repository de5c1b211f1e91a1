import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const hydrations: Promise<void>[] = [];

export type SavedStore<State> = UseBoundStore<StoreApi<State>> & { hydrated: Promise<void> };

/** A store that survives a restart. A full or broken disk only costs the saved copy. */
export function createSavedStore<State extends object>(name: string, initial: State): SavedStore<State> {
  const store = create<State>()(
    persist(() => initial, {
      name,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => AsyncStorage.getItem(key),
        setItem: (key, value) => AsyncStorage.setItem(key, value).catch(() => undefined),
        removeItem: (key) => AsyncStorage.removeItem(key),
      })),
    }),
  );
  const hydrated = Promise.resolve(store.persist.rehydrate());
  hydrations.push(hydrated);
  return Object.assign(store, { hydrated });
}

export async function savedStoresHydrated(): Promise<void> {
  await Promise.all(hydrations);
}

export async function savedKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
