import type { RouteInput, RouteName, RouteResponse } from '@karaoke/domain/contract';
import { useEffect, useEffectEvent } from 'react';
import { type CacheEntry, cacheKey, refreshCached, useCache } from '@/store/cache';
import { useIsOffline } from '@/store/connection';
import { useInFront } from './use-in-front';

/** Loading: neither `data` nor `error`. Failed: only `error`. Stale: both. */
export interface Query<Data> extends CacheEntry<Data> {
  refresh: () => Promise<void>;
}

interface QueryOptions {
  enabled?: boolean;
  /** False keeps the answer off the disk, for what is useless offline. */
  persist?: boolean;
}

/** The cached answer at once, read again whenever the screen comes to the front or the connection returns. */
export function useQuery<Name extends RouteName>(
  route: Name,
  input?: RouteInput<Name>,
  { enabled = true, persist = true }: QueryOptions = {},
): Query<RouteResponse<Name>> {
  const key = cacheKey(route, input);
  const entry = useCache((cache) => cache.entries[key]) as CacheEntry<RouteResponse<Name>> | undefined;
  const invalidations = useCache((cache) => cache.invalidations[route]);
  const isActive = useInFront() && enabled;
  const isOffline = useIsOffline();

  const refresh = (): Promise<void> => refreshCached(route, input, persist);
  const load = useEffectEvent(() => {
    if (!isOffline || !entry) void refresh();
  });
  useEffect(() => {
    if (isActive) load();
  }, [key, isActive, isOffline, invalidations]);

  return { ...entry, refresh };
}
