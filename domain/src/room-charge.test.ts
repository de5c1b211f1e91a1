import fc from 'fast-check';
import { expect, test } from 'vitest';
import { roomCharges } from './room-charge';
import { at, everyDay, SEEDED, SHIBUYA } from './testing/branch';
import { MINUTE_MS } from './time';

function charge(
  start: string | number,
  minutes: number,
  { guests = 1, branch = {}, holidays = [] as string[] } = {},
) {
  const startedAt = typeof start === 'string' ? at(start) : start;
  const tariff = { branch: { ...SHIBUYA, ...branch }, extraHolidays: new Set(holidays) };
  return roomCharges(tariff, [{ guests, startedAt, endedAt: startedAt + minutes * MINUTE_MS }]);
}

test.each([
  ['a weekday afternoon', '2027-01-13T14:00', 60, 3, 1200, 1680],
  ['a started unit counts whole', '2027-01-13T14:00', 61, 1, 600, 840],
  ['each unit is priced where it starts', '2027-01-13T17:15', 90, 2, 1640, 2240],
  ['free time is cheaper, so it applies', '2027-01-13T12:00', 300, 2, 2600, 3400],
  ['free time, then night units', '2027-01-13T13:00', 360, 1, 2140, 2820],
  ['Saturday 00:30 is still Friday, a weekday', '2027-01-16T00:30', 60, 2, 1680, 2240],
  ['Saturday night into the night pack', '2027-01-16T22:00', 420, 4, 14560, 19120],
  ['Coming of Age Day, a Monday', '2027-01-11T14:00', 60, 1, 660, 880],
  ['a substitute holiday', '2027-03-22T14:00', 60, 1, 660, 880],
  ['no room time', '2027-01-13T14:00', 0, 2, 0, 0],
])('%s', (_why, start, minutes, guests, memberYen, regularYen) => {
  expect(charge(start, minutes, { guests })).toMatchObject({
    member: { yen: memberYen },
    regular: { yen: regularYen },
    unpricedAt: null,
  });
});

test('a branch may count Friday as weekend, and the chain may add holidays', () => {
  expect(charge('2027-01-15T14:00', 30, { branch: { fridayIsWeekend: true } }).member.yen).toBe(300);
  expect(charge('2027-01-14T01:00', 30, { holidays: ['2027-01-13'] }).member.yen).toBe(560);
});

test('a unit that starts while the branch is closed pays the unit price of the nearest open minute', () => {
  expect(charge('2027-01-16T10:30', 30).member.yen).toBe(300);
  expect(charge('2027-01-16T05:00', 30).member.yen).toBe(420);
  expect(charge('2027-01-13T23:00', 210).member.yen).toBe(1900 + 420);
});

test('a unit without a price is named, and is never free', () => {
  const prices = SHIBUYA.prices.filter((row) => row.bandStart !== '18:00');
  expect(charge('2027-01-13T17:30', 60, { branch: { prices } }).unpricedAt).toBe(at('2027-01-13T18:00'));
  expect(charge('2027-01-13T23:00', 30, { branch: { prices } })).toMatchObject({
    unpricedAt: null,
    member: { yen: 1900 },
  });
});

test('overlapping free times give the cheapest combination', () => {
  const long = { ...SHIBUYA.prices[2]!, bandEnd: '20:00', memberYen: 2000 };
  const branch = { prices: [...SHIBUYA.prices, long] };
  expect(charge('2027-01-13T12:00', 390, { branch }).member.yen).toBe(1300 + 420);
  expect(charge('2027-01-13T12:00', 480, { branch }).member.lines).toMatchObject([
    { bandEnd: '20:00', units: 16, yen: 2000 },
  ]);
});

test("at a 24-hour branch a stay runs on into the next business day's prices", () => {
  const prices = SHIBUYA.prices
    .filter((row) => row.bandStart === '18:00')
    .map((row) => ({ ...row, bandEnd: '18:00' }));
  expect(
    charge('2027-01-16T05:30', 60, { branch: { hours: everyDay('06:00', '06:00'), prices } }).member.yen,
  ).toBe(420 + 520);
});

test('any stay pays for each unit once, never less for staying longer, and never more for free time', () => {
  const start = fc
    .integer({ min: 0, max: 14 * 24 * 60 })
    .map((minute) => at('2027-01-08T00:00') + minute * MINUTE_MS);
  const unitsOnly = { prices: SHIBUYA.prices.filter((row) => row.unit === 'per30min') };
  fc.assert(
    fc.property(start, fc.nat(900), fc.integer({ min: 1, max: 20 }), (startedAt, minutes, guests) => {
      const { member, regular } = charge(startedAt, minutes, { guests });
      expect(member.lines.reduce((units, line) => units + line.units, 0)).toBe(Math.ceil(minutes / 30));
      expect(member.yen).toBe(guests * charge(startedAt, minutes).member.yen);
      expect(member.yen).toBeLessThanOrEqual(regular.yen);
      expect(member.yen).toBeLessThanOrEqual(charge(startedAt, minutes + 30, { guests }).member.yen);
      expect(member.yen).toBeLessThanOrEqual(
        charge(startedAt, minutes, { guests, branch: unitsOnly }).member.yen,
      );
    }),
    SEEDED,
  );
});
