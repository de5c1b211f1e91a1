import { expect, it } from 'vitest';
import { couponTerms, couponTitle } from './coupon-wording';

it.each([
  ['en', 'English', 'English'],
  ['en', null, '日本語'],
  ['en', '', '日本語'],
  ['ja', 'English', '日本語'],
] as const)('in %s, a coupon whose English is %j reads %s', (language, english, shown) => {
  expect(couponTitle({ title: '日本語', titleEn: english }, language)).toBe(shown);
  expect(couponTerms({ terms: '日本語', termsEn: english }, language)).toBe(shown);
});
