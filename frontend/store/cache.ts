import type { RouteInput, RouteName, RouteResponse } from '@karaoke/domain/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { api } from '@/utils/api';
import { savedKeys } from './saved-store';
import { onSessionEnd, sessionToken } from './session';
import { CACHE_KEY_PREFIX } from './storage-keys';

/** What the server last said, by route and input. Screens read it through `useQuery`. */

export interface CacheEntry<Data = unknown> {
  data?: Data;
  /** Why the last attempt failed. `data` is then the answer before it. */
  error?: unknown;
}

export const useCache = create<{
  entries: Record<string, CacheEntry>;
  invalidations: Record<string, number>;
}>(() => ({ entries: {}, invalidations: {} }));

const inFlight = new Map<string, Promise<void>>();

onSessionEnd(() => {
  inFlight.clear();
  useCache.setState(useCache.getInitialState());
});

export function cacheKey(route: RouteName, input?: object): string {
  return input && Object.keys(input).length > 0 ? `${route} ${JSON.stringify(input)}` : route;
}

function put(key: string, entry: CacheEntry): void {
  useCache.setState(({ entries }) => ({ entries: { ...entries, [key]: entry } }));
}

function store(key: string, data: unknown, persist: boolean): void {
  const before = useCache.getState().entries[key];
  const json = JSON.stringify(data);
  if (before && json === JSON.stringify(before.data)) {
    if (before.error) put(key, { data: before.data });
    return;
  }
  put(key, { data });
  if (persist) AsyncStorage.setItem(CACHE_KEY_PREFIX + key, json).catch(() => undefined);
}

export function readCached<Name extends RouteName>(
  route: Name,
  input?: RouteInput<Name>,
): RouteResponse<Name> | undefined {
  return useCache.getState().entries[cacheKey(route, input)]?.data as RouteResponse<Name> | undefined;
}

/** Stores what a write answered. A read that was already on its way is older, and is dropped. */
export function setCached<Name extends RouteName>(
  route: Name,
  data: RouteResponse<Name>,
  input?: RouteInput<Name>,
): void {
  if (!sessionToken()) return;
  const key = cacheKey(route, input);
  inFlight.delete(key);
  store(key, data, true);
}

/** Reads from the server into the cache. Never rejects: a failure becomes the entry's `error`. */
export function refreshCached<Name extends RouteName>(
  route: Name,
  input?: RouteInput<Name>,
  persist = true,
): Promise<void> {
  const key = cacheKey(route, input);
  const running = inFlight.get(key);
  if (running) return running;
  const isWanted = (): boolean => inFlight.get(key) === request && inFlight.delete(key);
  const request: Promise<void> = (api as (route: RouteName, input?: object) => Promise<unknown>)(
    route,
    input,
  ).then(
    (data) => {
      if (isWanted()) store(key, data, persist);
    },
    (error: unknown) => {
      if (isWanted()) put(key, { data: useCache.getState().entries[key]?.data, error });
    },
  );
  inFlight.set(key, request);
  return request;
}

/** After a write: the screen in front reads these routes again now, the others when they come to the front. */
export function invalidate(...routes: RouteName[]): void {
  for (const key of [...inFlight.keys()]) {
    if (routes.some((route) => key === route || key.startsWith(`${route} `))) inFlight.delete(key);
  }
  useCache.setState(({ invalidations }) => ({
    invalidations: {
      ...invalidations,
      ...Object.fromEntries(routes.map((route) => [route, (invalidations[route] ?? 0) + 1])),
    },
  }));
}

export async function restoreCache(): Promise<void> {
  const saved = await AsyncStorage.multiGet(await savedKeys(CACHE_KEY_PREFIX));
  const entries = saved.map(([key, json]) => [
    key.slice(CACHE_KEY_PREFIX.length),
    { data: JSON.parse(json ?? 'null') },
  ]);
  useCache.setState({ entries: Object.fromEntries(entries) });
}
