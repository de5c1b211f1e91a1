import type { Booking } from '@karaoke/domain/contract';
import { readCached } from '@/store/cache';
import { i18n } from '../i18n';

/** `handedOver`: the system or the browser took it from there, and does not say what the member did. */
export type CalendarOutcome = 'saved' | 'handedOver' | 'denied';

export function calendarWords({ branchId, branchName, bookingNo }: Booking): {
  title: string;
  location: string;
  notes: string;
} {
  const branch =
    readCached('GET /branches/:id', { params: { id: branchId } }) ??
    readCached('GET /branches')?.items.find(({ id }) => id === branchId);
  return {
    title: i18n.t('bookings.calendarTitle', { branch: branchName }),
    location: branch?.address ?? branchName,
    notes: `${i18n.t('bookings.number')} ${bookingNo}`,
  };
}
