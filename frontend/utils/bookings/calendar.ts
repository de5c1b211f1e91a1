import type { Booking } from '@karaoke/domain/contract';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { type CalendarOutcome, calendarWords } from './calendar-event';

/** Opens the system's own event form, which needs no permission on Android or from iOS 17. */
export async function addToCalendar(booking: Booking): Promise<CalendarOutcome> {
  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';
  const { action } = await createEventInCalendarAsync({
    ...calendarWords(booking),
    startDate: new Date(booking.startAt),
    endDate: new Date(booking.endAt),
    timeZone: 'Asia/Tokyo',
  });
  return action === 'saved' ? 'saved' : 'handedOver';
}
