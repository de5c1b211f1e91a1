import { halfWidth } from './text';

/** A whole amount as people write it (`１２００`, `1,200`, `¥1,200`, `1200円`), or null. */
export function parseWholeNumber(typed: string): number | null {
  // Shift_JIS stores the yen sign where ASCII has the backslash.
  const digits = /^[¥\\]?\s*(\d{1,3}(?:,\d{3})+|\d+)(?:\.00?)?\s*円?$/.exec(halfWidth(typed))?.[1];
  const amount = Number(digits?.replace(/,/g, ''));
  return Number.isSafeInteger(amount) ? amount : null;
}
