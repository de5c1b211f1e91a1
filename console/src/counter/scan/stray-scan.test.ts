import { expect, test } from 'vitest';
import { takeStrayScan } from './stray-scan';

const CARD = '12345678901234567890';
const COUPON = '43210987654321';

test('a code is taken out at the cursor, and the amount is left as it was', () => {
  expect(takeStrayScan(`5000${CARD}`, 24)).toEqual({ code: CARD, rest: '5000' });
  expect(takeStrayScan(`50${COUPON}00`, 16)).toEqual({ code: COUPON, rest: '5000' });
  expect(takeStrayScan(`¥10,000${COUPON}`, 21)).toEqual({ code: COUPON, rest: '¥10,000' });
});

test('an amount is not a code', () => {
  expect(takeStrayScan('100000000', 9)).toBeNull();
});
