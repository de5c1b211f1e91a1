import { branchProblems } from '@karaoke/domain/branch';
import { Coupon, MenuItem, PriceRow, Room } from '@karaoke/domain/contract';
import { Slug } from '@karaoke/domain/contract/fields';
import { parsePhone } from '@karaoke/domain/input/phone';
import { expect, test } from 'vitest';
import { demoBranches } from './branches';
import { demoCoupons } from './coupons';

const branches = demoBranches();
const distinct = (values: unknown[]) => new Set(values.map((value) => JSON.stringify(value))).size;

test('the chain has 360 branches in all 47 prefectures, the same every time', () => {
  expect(distinct(branches.map(({ id }) => id))).toBe(360);
  expect(distinct(branches.map(({ name }) => name))).toBe(360);
  expect(distinct(branches.map(({ prefecture }) => prefecture))).toBe(47);
  expect(demoBranches()).toEqual(branches);
});

test('every branch is one that the back office would accept', () => {
  for (const branch of branches) {
    expect(branchProblems(branch), branch.id).toEqual([]);
    expect(parsePhone(branch.phone)).toBe(branch.phone);
    Slug.parse(branch.id);
    Room.array().min(1).parse(branch.rooms);
    PriceRow.array().parse(branch.prices);
    MenuItem.array().min(1).parse(branch.menu);
  }
});

test('rooms, hours, prices and menus vary, and some branches never close', () => {
  for (const part of ['rooms', 'hours', 'prices', 'menu'] as const) {
    expect(distinct(branches.map((branch) => branch[part])), part).toBeGreaterThanOrEqual(5);
  }
  expect(branches.some(({ hours }) => hours.every(({ open, close }) => open === close))).toBe(true);
});

test('coupons name only branches that exist, and perks only coupons that exist', () => {
  const { coupons, perks } = demoCoupons('2028-02-29');
  Coupon.array().parse(coupons);
  const named = coupons.flatMap(({ branchIds }) => (branchIds === 'all' ? [] : branchIds));
  expect(branches.map(({ id }) => id)).toEqual(expect.arrayContaining(named));
  expect(coupons.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.values(perks).flat()));
});
