import { isAwaited, statusAt } from '@karaoke/domain/booking';
import type { Booking } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import type { Instant } from '@karaoke/domain/time';

/** A saved booking as it stands now: one whose party is too late has become a no-show. */
export function asOf(booking: Booking, now: Instant): Booking {
  const status = statusAt({ status: booking.status, startAt: Date.parse(booking.startAt) }, now);
  return status === booking.status ? booking : { ...booking, status };
}

export function isUpcoming({ status }: Booking): boolean {
  return isAwaited(status) || status === 'checkedIn';
}

/** Why the booking can no longer be changed or cancelled, if it cannot. */
export function changeObstacle(booking: Booking, now: Instant): 'booking_closed' | 'too_late' | undefined {
  if (!isAwaited(booking.status)) return 'booking_closed';
  return now > Date.parse(booking.changeDeadline) ? 'too_late' : undefined;
}

export function isAtLimit(bookings: readonly Booking[], now: Instant): boolean {
  const future = bookings.filter(({ status, startAt }) => isAwaited(status) && Date.parse(startAt) >= now);
  return future.length >= BOOKING.maxUpcoming;
}

/** The branch of the booking that the member last made, changed or used. */
export function lastBranchId(bookings: readonly Booking[]): string | undefined {
  return [...bookings].sort((one, other) => Date.parse(other.updatedAt) - Date.parse(one.updatedAt))[0]
    ?.branchId;
}
