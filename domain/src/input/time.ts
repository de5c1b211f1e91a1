import { DAY_MINUTES, instantAt, MINUTE_MS, type TimeOfDay, timeOf } from '../time';
import { halfWidth } from './text';

// Excel can write a time past 24:00 as a time on its first day, 1900/1/1.
const CLOCK =
  /^(?<nextDay>翌日?|1900\/0?1\/0?1)?\s*(?<before>午前|午後)?(?<hours>\d{1,2})(?::(?<minutes>[0-5]\d)(?::00)?|時(?:(?<kanjiMinutes>[0-5]?\d)分)?)\s*(?<after>[ap]m)?$/;

/** Minutes after midnight, running on into the next day as Japanese shops write it (`25:00`, `翌1:00`), or null. */
function parseMinutes(typed: string): number | null {
  const parts = CLOCK.exec(halfWidth(typed).toLowerCase())?.groups;
  if (!parts) return null;
  const [half, hours] = [parts.before ?? parts.after, Number(parts.hours)];
  // 午前12時 and 午後12時 each mean noon to some and midnight to others.
  if (half && hours > (parts.before ? 11 : 12)) return null;
  const hour = half ? (hours % 12) + (half === '午後' || half === 'pm' ? 12 : 0) : hours;
  const total =
    (parts.nextDay ? DAY_MINUTES : 0) + hour * 60 + Number(parts.minutes ?? parts.kanjiMinutes ?? 0);
  return total < 2 * DAY_MINUTES ? total : null;
}

/** A time of day as people and spreadsheets write it, or null, also if it lies past `latestMinute`. */
export function parseTime(typed: string, latestMinute = Infinity): TimeOfDay | null {
  const minutes = parseMinutes(typed);
  return minutes === null || minutes > latestMinute
    ? null
    : timeOf(instantAt('2000-01-01') + minutes * MINUTE_MS);
}

/** The end of a span. One more than 24 hours after its start is null, since it would read as a short span. */
export function parseEndTime(typed: string, typedStart: string): TimeOfDay | null {
  return parseTime(typed, (parseMinutes(typedStart) ?? Infinity) + DAY_MINUTES);
}
