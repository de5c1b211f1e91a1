import { useEffect } from 'react';
import { readCached, refreshCached } from '@/store/cache';
import { useConnection } from '@/store/connection';
import { NEWEST_BOOKINGS } from '@/utils/bookings/use-bookings';
import { reportCrash } from '@/utils/crash-reports';
import { registerDevice } from '@/utils/push/settings';
import { useNotifications } from '@/utils/push/use-notifications';

/** Reads what notifications depend on, and what has to show offline even if its screen was never opened. */
async function catchUp(): Promise<void> {
  await Promise.all([
    refreshCached('GET /me/device-settings'),
    refreshCached('GET /bookings', NEWEST_BOOKINGS),
    refreshCached('GET /me/coupons'),
    readCached('GET /me/favourites') ?? refreshCached('GET /me/favourites'),
    readCached('GET /branches') ?? refreshCached('GET /branches'),
  ]);
  await registerDevice();
}

/** Runs while a member is signed in, outside any screen. */
export function MemberServices(): null {
  const isReachable = useConnection(({ isForeground, isOffline }) => isForeground && !isOffline);
  useNotifications();
  useEffect(() => {
    if (isReachable) catchUp().catch(reportCrash);
  }, [isReachable]);
  return null;
}
