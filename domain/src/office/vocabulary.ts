/** The back office's fixed sets of values, and its limits. */

export const SHEETS = ['branches', 'prices', 'rooms', 'menu'] as const;
export type SheetName = (typeof SHEETS)[number];

export const LOG_SUBJECTS = ['branch', 'coupon', 'chain', 'staff', 'member', 'bill'] as const;

export const FAULT_KINDS = [
  // One value
  'required',
  'unreadable',
  'too_short',
  'too_long',
  'too_small',
  'too_big',
  'too_many',
  'repeated',
  'unknown_branch',
  'unknown_coupon',
  // A branch
  'no_hours',
  'hours_overlap',
  'price_gap',
  'price_overlap',
  'too_many_free_times',
  'rooms_without_prices',
  'room_needed',
  'seats_needed',
  'hours_needed',
  // Other records
  'window_reversed',
  'lowest_rank_above_zero',
  'lowest_rank_with_perks',
  'ranks_out_of_order',
  'operator_with_branch',
  'last_operator',
  'branch_in_use',
  'coupon_in_use',
  // A file
  'not_csv',
  'unclosed_quote',
  'no_header',
  'too_many_rows',
  'missing_column',
  'repeated_column',
  'extra_cell',
  'changed_by_excel',
  'error_value',
] as const;

export const OFFICE = {
  maxFileBytes: 16 * 1024 * 1024,
  maxFileRows: 200_000,
  maxFaultsListed: 100,
  maxAdjustmentPoints: 1_000_000,
  maxMembersFound: 50,
  maxHolidays: 1000,
  minPasswordLength: 10,
} as const;
