import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_ACCOUNT, expire, lastDayOf, move, type Movement, replay } from './ledger';
import { pointsEarned, type RankRules, standingOf } from './rank';
import { at, SEEDED } from './testing/branch';
import { DAY_MS } from './time';

const RANKS = (
  [
    ['regular', 0],
    ['silver', 1000],
    ['gold', 3000],
    ['platinum', 6000],
  ] as const
).map(([id, minLifetimePoints]) => ({
  id,
  name: id,
  minLifetimePoints,
  multiplierHundredths: 100,
  perkCouponIds: [],
})) as unknown as RankRules;

const on = (date: string, kind: Movement['kind'], points: number) => ({
  kind,
  points,
  at: at(`${date}T12:00`),
});

test.each([
  [2500, 120, 30],
  [2599, 120, 31],
  [99, 100, 0],
  [50, 200, 1],
  [9999, 150, 149],
  [4500, 140, 63],
])('¥%i at %i hundredths earns %i', (totalYen, hundredths, points) => {
  expect(pointsEarned(totalYen, hundredths)).toBe(points);
});

test('earning agrees with exact arithmetic', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), fc.nat(1000), (yen, hundredths) => {
      expect(BigInt(pointsEarned(yen, hundredths))).toBe((BigInt(yen) * BigInt(hundredths)) / 10_000n);
    }),
    SEEDED,
  );
});

test("a lot lasts through the same date a year on, by Japan's calendar", () => {
  expect(lastDayOf(Date.parse('2027-01-06T15:30Z'))).toBe('2028-01-07');
  expect(lastDayOf(at('2028-02-29T12:00'))).toBe('2029-02-28');
  const history = [on('2027-01-13', 'earn', 100)];
  expect(replay(history, at('2028-01-13T23:59:59.999')).balance).toBe(100);
  expect(replay(history, at('2028-01-14T00:00'))).toEqual(EMPTY_ACCOUNT);
});

test('spending takes from the lot that expires first, and only the unspent part expires', () => {
  const history = [
    on('2027-01-13', 'earn', 100),
    on('2027-06-01', 'earn', 200),
    on('2027-07-01', 'spend', -70),
  ];
  expect(expire(replay(history, at('2027-07-01T12:00')), at('2028-02-01T00:00'))).toMatchObject({
    account: { balance: 200 },
    expired: [{ points: -30, at: at('2028-01-14T00:00') }],
  });
});

test('a credit fills a negative balance first, and counts in full towards rank', () => {
  const account = replay(
    [on('2027-01-13', 'spend', -100), on('2027-02-01', 'earn', 130)],
    at('2027-02-02T00:00'),
  );
  expect(account).toEqual({ balance: 30, lots: [{ lastDay: '2028-02-01', unspent: 30, earned: 130 }] });
});

test('rank follows what was earned, not what was spent or adjusted, and says when it would fall', () => {
  const history = [
    on('2027-01-13', 'earn', 400),
    on('2027-02-01', 'earn', 900),
    on('2027-03-01', 'earn', 200),
    on('2027-03-02', 'manual', 5000),
    on('2027-03-03', 'spend', -450),
  ];
  expect(standingOf(RANKS, replay(history, at('2027-04-01T00:00')))).toEqual({
    rankId: 'silver',
    pointBalance: 6050,
    lifetimePoints: 1500,
    nextRank: { rankId: 'gold', pointsNeeded: 1500 },
    nextExpiry: { points: 850, lastDay: '2028-02-01' },
    rankFall: { rankId: 'regular', on: '2028-02-02' },
  });
});

test('over any history no point is lost or made, and replaying it gives the same account', () => {
  const step = fc.record({
    days: fc.nat(200),
    kind: fc.constantFrom('earn', 'manual', 'spend'),
    points: fc.integer({ min: 1, max: 500 }),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      let [account, now] = [EMPTY_ACCOUNT, at('2027-01-01T12:00')];
      const entries: Movement[] = [];
      for (const { days, kind, points } of steps) {
        now += days * DAY_MS;
        const settled = expire(account, now);
        const movement = { kind, points: kind === 'spend' ? -points : points, at: now };
        account = move(settled.account, movement);
        entries.push(...settled.expired, movement);
        expect(entries.reduce((sum, entry) => sum + entry.points, 0)).toBe(account.balance);
        expect(account.lots.reduce((sum, lot) => sum + lot.unspent, 0)).toBe(Math.max(0, account.balance));
      }
      expect(replay(entries, now)).toEqual(account);
    }),
    SEEDED,
  );
});
