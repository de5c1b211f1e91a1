import { isAwaited } from '@karaoke/domain/booking';
import type { Booking, RouteResponse } from '@karaoke/domain/contract';
import { type Instant, SECOND_MS } from '@karaoke/domain/time';
import { useEffect } from 'react';
import { invalidate, readCached, setCached } from '@/store/cache';
import { useServerNow } from '@/store/clock';
import { useInFront } from '../use-in-front';
import { type Query, useQuery } from '../use-query';
import { asOf } from './standing';

const CLOCK_STEP_MS = 5 * SECOND_MS;

/** The largest page, latest start first, so that every upcoming booking is on it. */
export const NEWEST_BOOKINGS = { query: { limit: 200 } };

/** The member's bookings, and the server's time to judge them by. */
export function useBookings(): Query<RouteResponse<'GET /bookings'>> & { now: Instant } {
  const query = useQuery('GET /bookings', NEWEST_BOOKINGS);
  const now = useServerNow(CLOCK_STEP_MS, useInFront());
  const seemsMissed = query.data?.items.some((booking) => asOf(booking, now) !== booking);
  useEffect(() => {
    // The party may have checked in since the list was read.
    if (seemsMissed) invalidate('GET /bookings');
  }, [seemsMissed]);
  return { ...query, now };
}

/** From the saved list, so that it shows offline. Only a booking that the list lacks is asked for. */
export function useBooking(id: string): Query<Booking> & { now: Instant } {
  const list = useBookings();
  const listed = list.data?.items.find((booking) => booking.id === id);
  const single = useQuery('GET /bookings/:id', { params: { id } }, { enabled: !listed, persist: false });
  const { error, refresh } = listed ? list : single;
  const booking = listed ?? single.data;
  return { data: booking && asOf(booking, list.now), error, refresh, now: list.now };
}

/** The next booking by the saved list, which unlike the saved notice knows what follows one that is over. */
export function savedNextBooking(notice: Booking | null, now: Instant): Booking | null {
  const saved = readCached('GET /bookings', NEWEST_BOOKINGS)?.items ?? (notice ? [notice] : []);
  return saved.filter((booking) => isAwaited(asOf(booking, now).status)).at(-1) ?? null;
}

/** Puts the server's answer to a write into the saved list, ahead of the next read. */
export function keepBooking(booking: Booking): void {
  const { items = [], next = null } = readCached('GET /bookings', NEWEST_BOOKINGS) ?? {};
  const updated = [booking, ...items.filter(({ id }) => id !== booking.id)].sort(
    (one, other) => Date.parse(other.startAt) - Date.parse(one.startAt),
  );
  setCached('GET /bookings', { items: updated, next }, NEWEST_BOOKINGS);
}
