import { useEffect } from 'react';
import { readCached, refreshCached } from '@/store/cache';
import { useConnection } from '@/store/connection';
import { NEWEST_BOOKINGS } from '@/utils/bookings/use-bookings';
import { reportCrash } from '@/utils/crash-reports';
import { registerDevice } from '@/utils/push/settings';
import { useNotifications } from '@/utils/push/use-notifications';
import { AccountScreen } from '../account/account';
import { EditProfileScreen } from '../account/edit-profile';
import { BookingScreen } from '../bookings/booking';
import { BookingDetailScreen } from '../bookings/booking-detail';
import { MyBookingsScreen } from '../bookings/my-bookings';
import { BranchDetailScreen } from '../branches/branch-detail';
import { BranchSearchScreen } from '../branches/branch-search';

/** By route name: the two tabs and every screen of `visit-routes.ts`. */
export const visitScreens = {
  Branches: BranchSearchScreen,
  BranchDetail: BranchDetailScreen,
  Booking: BookingScreen,
  MyBookings: MyBookingsScreen,
  BookingDetail: BookingDetailScreen,
  Account: AccountScreen,
  EditProfile: EditProfileScreen,
};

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
export function VisitServices(): null {
  const isReachable = useConnection(({ isForeground, isOffline }) => isForeground && !isOffline);
  useNotifications();
  useEffect(() => {
    if (isReachable) catchUp().catch(reportCrash);
  }, [isReachable]);
  return null;
}
