import type { Booking } from '@karaoke/domain/contract';
import { createEvent } from 'ics';
import { type CalendarOutcome, calendarWords } from './calendar-event';

/** Downloads an iCalendar file. Its id is the booking's, so a calendar replaces an earlier copy. */
export async function addToCalendar(booking: Booking): Promise<CalendarOutcome> {
  const { notes, ...words } = calendarWords(booking);
  const { error, value } = createEvent({
    ...words,
    uid: booking.id,
    productId: 'karaoke-members',
    description: notes,
    start: Date.parse(booking.startAt),
    end: Date.parse(booking.endAt),
  });
  if (!value) throw error;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([value], { type: 'text/calendar' }));
  link.download = `karaoke-${booking.bookingNo}.ics`;
  link.click();
  return 'handedOver';
}
