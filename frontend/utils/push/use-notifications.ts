import type { MemberCoupon, RouteInput, RouteName, RouteResponse } from '@karaoke/domain/contract';
import { useEffect } from 'react';
import { navigationRef } from '@/app/navigation/navigation-ref';
import { invalidate, readCached, useCache } from '@/store/cache';
import { useLanguage } from '@/store/language';
import { useNotificationAccess, usePushState } from '@/store/push';
import { sessionToken } from '@/store/session';
import { NEWEST_BOOKINGS } from '../bookings/use-bookings';
import { reportCrash } from '../crash-reports';
import { distinct } from '../distinct';
import { localPush } from './local-push';
import { bookingReminders, newCouponsMessage } from './messages';
import type { PushListener } from './push-service';

function useCached<Name extends RouteName>(
  route: Name,
  input?: RouteInput<Name>,
): RouteResponse<Name> | undefined {
  return useCache(() => readCached(route, input));
}

const follow: PushListener = (topic, wasTapped) => {
  if (topic.kind === 'booking') invalidate('GET /bookings');
  if (!wasTapped) return;
  if (topic.kind === 'booking') navigationRef.navigate('BookingDetail', { bookingId: topic.bookingId });
  if (topic.kind === 'coupons') navigationRef.navigate('Tabs', { screen: 'Coupons' }, { pop: true });
};

/** The coupons that the member had at sign-in are not news, nor later those that came with the toggle off. */
async function announceNewCoupons(coupons: MemberCoupon[], isWanted: boolean): Promise<void> {
  await usePushState.hydrated;
  if (!sessionToken()) return;
  const known = usePushState.getState().knownCouponIds;
  usePushState.setState({ knownCouponIds: distinct([...(known ?? []), ...coupons.map(({ id }) => id)]) });
  const fresh = coupons.filter(({ id, status }) => known && !known.includes(id) && status === 'available');
  if (isWanted && fresh.length > 0) await localPush.show(newCouponsMessage(fresh));
}

/** Keeps the device's notifications true to the saved bookings, coupons and toggles, whichever screen read them. */
export function useNotifications(): void {
  const language = useLanguage();
  const access = useNotificationAccess((state) => state.access);
  const settings = useCached('GET /me/device-settings');
  const bookings = useCached('GET /bookings', NEWEST_BOOKINGS);
  const coupons = useCached('GET /me/coupons');
  const isOn = (toggle: 'notifyBookings' | 'notifyCoupons'): boolean | undefined =>
    access && settings && access === 'granted' && settings[toggle];
  const [remindsOfBookings, tellsOfCoupons] = [isOn('notifyBookings'), isOn('notifyCoupons')];

  useEffect(() => localPush.onMessage(follow), []);
  useEffect(() => {
    if (!bookings || remindsOfBookings === undefined) return;
    localPush.schedule(remindsOfBookings ? bookingReminders(bookings.items) : []).catch(reportCrash);
  }, [bookings, remindsOfBookings, language]);
  useEffect(() => {
    if (coupons && tellsOfCoupons !== undefined)
      announceNewCoupons(coupons.items, tellsOfCoupons).catch(reportCrash);
  }, [coupons, tellsOfCoupons]);
}
