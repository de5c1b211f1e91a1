/** The fixed sets of values in records, free of zod so that the phone can import them. */

export const RANK_IDS = ['regular', 'silver', 'gold', 'platinum'] as const;
export type RankId = (typeof RANK_IDS)[number];

export const DAY_TYPES = ['weekday', 'weekend', 'holiday'] as const;
export type DayType = (typeof DAY_TYPES)[number];

export const PRICE_UNITS = ['per30min', 'freeTime'] as const;

export const FACILITIES = [
  'wifi',
  'drinkBar',
  'partyRoom',
  'kidsRoom',
  'parking',
  'barrierFree',
  'nonSmoking',
  'projector',
  'darts',
] as const;
export type Facility = (typeof FACILITIES)[number];

export const BOOKING_STATUSES = [
  'confirmed',
  'changed',
  'cancelled',
  'checkedIn',
  'completed',
  'noShow',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const ENTRY_TYPES = ['earn', 'spend', 'expire', 'adjust'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const TENDERS = ['cash', 'card', 'other'] as const;
export type Tender = (typeof TENDERS)[number];

export const STAFF_ROLES = ['counter', 'manager', 'operator'] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
