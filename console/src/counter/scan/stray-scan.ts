import { parseScan } from '@karaoke/domain/input/codes';
import { CODE_DIGITS } from '@karaoke/domain/limits';

/**
 * A reader types wherever the cursor is. This takes a card or coupon code that ends at the cursor back
 * out of an amount field; no amount is that long.
 */
export function takeStrayScan(text: string, cursor: number): { code: string; rest: string } | null {
  for (const length of [CODE_DIGITS.card, CODE_DIGITS.coupon].filter((each) => each <= cursor)) {
    const code = parseScan(text.slice(cursor - length, cursor))?.digits;
    if (code?.length === length) return { code, rest: text.slice(0, cursor - length) + text.slice(cursor) };
  }
  return null;
}
