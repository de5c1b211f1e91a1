/** The numbers behind the rules, shared by the API, the app and the console. */

export const SIGN_IN = {
  codeDigits: 6,
  codeMinutes: 10,
  resendSeconds: 30,
  liveCodes: 3,
  codesPerDay: 50,
  wrongTriesPerTenMinutes: 5,
  wrongTriesPerDay: 15,
} as const;

export const CARD = { rotateSeconds: 60, spendSeconds: 120, listHours: 24, spendGrantMinutes: 10 } as const;

/** Every code that staff scan is digits only; its length tells what it is. */
export const CODE_DIGITS = { booking: 8, member: 10, coupon: 14, card: 20 } as const;

export const CLAIM = { codeLength: 12, windowHours: 7 * 24, unknownCodesPerHour: 10 } as const;

export const BOOKING = {
  stepMinutes: 15,
  minMinutes: 30,
  maxMinutes: 300,
  maxPartySize: 20,
  maxDaysAhead: 30,
  maxUpcoming: 3,
  changeCutOffMinutes: 30,
  noShowMinutes: 15,
  adultAge: 18,
} as const;

export const BILL = {
  maxGuests: 100,
  maxOtherStays: 20,
  maxItems: 200,
  maxItemNameLength: 60,
  maxReasonLength: 200,
  maxQuantity: 999,
  maxPriceYen: 1_000_000,
  maxTotalYen: 100_000_000,
  maxStayHours: 48,
  defaultPlannedMinutes: 60,
} as const;

export const BRANCH = {
  maxRooms: 200,
  maxPriceRows: 60,
  maxFreeTimeRowsPerDayType: 6,
  maxMenuItems: 500,
} as const;

export const DISPLAY_NAME_LENGTH = 40;
