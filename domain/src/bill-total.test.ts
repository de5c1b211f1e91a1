import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billTotal, type CouponTerms, sharePerGuest, taxInside } from './bill-total';
import { splitTenders } from './tender';
import { SEEDED, SHIBUYA } from './testing/branch';
import { TENDERS } from './vocabulary';

function totalWith(
  priceYen: number,
  discountType: CouponTerms['discountType'],
  value: number,
  manualDiscountYen = 0,
) {
  return billTotal(
    { branch: SHIBUYA, extraHolidays: new Set() },
    {
      stays: [],
      items: [{ name: 'item', priceYen, quantity: 1 }],
      memberPricing: true,
      manualDiscountYen,
      coupon: { title: 'coupon', titleEn: null, discountType, value },
    },
  );
}

test.each([
  [1999, 10, 1800],
  [3333, 15, 2834],
  [800, 100, 0],
])('¥%i less %i percent is ¥%i', (yen, percent, totalYen) => {
  expect(totalWith(yen, 'percent', percent).totalYen).toBe(totalYen);
});

test.each([
  [6000, 545],
  [2500, 227],
  [1100, 100],
  [10, 0],
])('¥%i holds ¥%i of tax', (totalYen, taxYen) => {
  expect(taxInside(totalYen)).toBe(taxYen);
});

test("a coupon applies after the manager's discount", () => {
  expect(totalWith(3000, 'percent', 10, 1000)).toMatchObject({ coupon: { yen: 200 }, totalYen: 1800 });
});

test('discounts and the total add up to the price, and never go below 0', () => {
  const yen = fc.nat(20_000);
  fc.assert(
    fc.property(yen, yen, yen, (priceYen, couponYen, manualYen) => {
      const { totalYen, coupon, manualDiscountYen } = totalWith(priceYen, 'yen', couponYen, manualYen);
      expect(totalYen).toBe(Math.max(0, priceYen - couponYen - manualYen));
      expect(totalYen + coupon!.yen + manualDiscountYen).toBe(priceYen);
    }),
    SEEDED,
  );
});

test('shares cover the bill', () => {
  expect([sharePerGuest(1000, 3), sharePerGuest(900, 3), sharePerGuest(0, 3)]).toEqual([334, 300, 0]);
});

test('on a corrected copy only the difference changes hands', () => {
  const copy = {
    paidBefore: [{ tender: 'card' as const, yen: 3000 }],
    tender: 'cash' as const,
    otherTenders: [],
  };
  expect(splitTenders({ ...copy, dueYen: 3500, cashReceivedYen: 1000 })).toMatchObject({
    differenceYen: 500,
    changeYen: 500,
  });
  expect(splitTenders({ ...copy, dueYen: 2600 })).toMatchObject({
    differenceYen: -400,
    cashDueYen: 0,
    tenders: [
      { tender: 'cash', yen: -400 },
      { tender: 'card', yen: 3000 },
    ],
  });
});

test('tenders always add up to what is due', () => {
  const tender = fc.constantFrom(...TENDERS);
  const tenders = fc.array(fc.record({ tender, yen: fc.nat(5000) }), { maxLength: 3 });
  const tendering = fc.record({
    dueYen: fc.nat(20_000),
    tender,
    otherTenders: tenders,
    paidBefore: fc.option(tenders, { nil: undefined }),
  });
  fc.assert(
    fc.property(tendering, (input) => {
      expect(splitTenders(input).tenders.reduce((sum, { yen }) => sum + yen, 0)).toBe(input.dueYen);
    }),
    SEEDED,
  );
});
