import fc from 'fast-check';
import { expect, it } from 'vitest';
import { AdjustmentInput, RanksInput } from '../contract';
import { parseEndTime, parseTime } from '../input/time';
import { RANK_IDS } from '../vocabulary';
import { readTyped } from './typed-fields';

it.each([
  ['9:00', '09:00'],
  ['９：００：００', '09:00'],
  ['24:00', '00:00'],
  ['25:30:00', '01:30'],
  ['翌5:00', '05:00'],
  ['1900/1/1 1:00', '01:00'],
  ['9時30分', '09:30'],
  ['午後6時', '18:00'],
  ['12:00 AM', '00:00'],
  ['午前12時', null],
  ['9:60', null],
  ['9:00:30', null],
  ['48:00', null],
  ['900', null],
])('reads the time %s as %s', (typed, time) => expect(parseTime(typed)).toBe(time));

it('takes an end up to 24 hours after its start', () => {
  expect([parseEndTime('29:00', '5:00'), parseEndTime('29:01', '5:00')]).toEqual(['05:00', null]);
});

it.each([
  ['＋1,200', 1200],
  ['−５００', -500],
  ['▲30', -30],
])('reads an adjustment of %s', (points, expected) => {
  expect(readTyped(AdjustmentInput, { points, reason: '訂正' }).record?.points).toBe(expected);
});

it('takes every multiplier with two decimals, and none with three', () => {
  const faultsOf = (earnMultiplier: string) =>
    readTyped(RanksInput, {
      ranks: RANK_IDS.map((id) => ({ id, minLifetimePoints: '0', earnMultiplier, perkCouponIds: [] })),
    }).faults;
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999 }), fc.integer({ min: 1, max: 9 }), (hundredths, more) => {
      const typed = (hundredths / 100).toFixed(2);
      expect(faultsOf(typed)).toBeUndefined();
      expect(faultsOf(typed + more)?.[0]).toEqual({ kind: 'unreadable', field: 'ranks.0.earnMultiplier' });
    }),
    { seed: 6 },
  );
});
