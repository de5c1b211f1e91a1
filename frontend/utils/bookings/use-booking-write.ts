import type { Booking } from '@karaoke/domain/contract';
import { useRef } from 'react';
import { invalidate } from '@/store/cache';
import { sessionToken } from '@/store/session';
import { newIdempotencyKey } from '../idempotency-key';
import { type Action, useAction } from '../use-action';
import { keepBooking } from './use-bookings';

/** Books, changes or cancels. A repeat of the same request carries the same key, so it is done once. */
export function useBookingWrite<Request>(
  send: (request: Request, idempotencyKey: string) => Promise<Booking>,
  onDone: (booking: Booking) => void,
): Action<[Request]> {
  const last = useRef<{ json: string; key: string }>(undefined);
  return useAction(async (request: Request) => {
    const json = JSON.stringify(request);
    if (last.current?.json !== json) last.current = { json, key: newIdempotencyKey() };
    const token = sessionToken();
    try {
      const booking = await send(request, last.current.key);
      if (token !== sessionToken()) return;
      keepBooking(booking);
      onDone(booking);
    } finally {
      // After a failure too: it may have gone through, or have been refused on news that we lack.
      invalidate('GET /bookings', 'GET /me/notices', 'GET /branches/:id/slots');
    }
  });
}
