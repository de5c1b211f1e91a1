import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeCardScan } from './card';
import { judgeClaim } from './claim';
import { Refusal } from './refusal';
import { type SignInState, tryCode } from './sign-in';
import { judgeSpends } from './spend';
import { at, SEEDED } from './testing/branch';
import { DAY_MS, MINUTE_MS } from './time';

const NOW = at('2027-01-13T14:00');

function unlessRefused<T>(decide: () => T) {
  try {
    return decide();
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

test('a token may spend only while it is recent, among the last two and on no other bill', () => {
  const token = fc.record({
    issuedAt: fc.nat(240_000).map((ageMs) => NOW - ageMs),
    newerTokens: fc.nat(3),
    billId: fc.constantFrom(null, 'this', 'other'),
    used: fc.constant(false),
  });
  fc.assert(
    fc.property(token, (token) => {
      const entitled = NOW - token.issuedAt <= 120_000 && token.newerTokens < 2 && token.billId !== 'other';
      expect(unlessRefused(() => judgeCardScan(token, 'this', NOW)) === 'may_spend').toBe(entitled);
    }),
    SEEDED,
  );
});

test('spends are accepted exactly when each is within its balance and permission, and all within the total', () => {
  const points = fc.nat(300);
  const member = fc.record({
    balance: fc.integer({ min: -50, max: 400 }),
    scanned: fc.boolean(),
    carriedPoints: points,
    points,
  });
  fc.assert(
    fc.property(fc.array(member, { maxLength: 3 }), fc.nat(900), (members, totalYen) => {
      const spenders = members.map((each, index) => ({
        ...each,
        memberNo: String(index),
        spendUntil: each.scanned ? NOW : NOW - 1,
      }));
      const allowed =
        members.every(
          (each) =>
            each.points === 0 ||
            (each.points <= each.balance && (each.scanned || each.points <= each.carriedPoints)),
        ) && members.reduce((sum, each) => sum + each.points, 0) <= totalYen;
      expect(unlessRefused(() => judgeSpends(spenders, spenders, totalYen, NOW)) !== undefined).toBe(allowed);
    }),
    SEEDED,
  );
});

test('in any order, claims never outnumber places and no listed member is crowded out', () => {
  fc.assert(
    fc.property(
      fc.nat(3),
      fc.nat(3),
      fc.array(fc.nat(8), { maxLength: 30, size: 'max' }),
      (listed, unlisted, claimants) => {
        const places = listed + unlisted;
        const holders = new Map<number, number | null>(Array.from({ length: listed }, (_, id) => [id, null]));
        const claims = claimants.filter((id) => {
          const bill = {
            voided: false,
            visitedAt: NOW,
            places,
            holders: [...holders].map(([each, earnedPoints]) => ({ memberId: String(each), earnedPoints })),
          };
          return (
            unlessRefused(() => judgeClaim(bill, String(id), true, NOW)) !== undefined && holders.set(id, 10)
          );
        });
        expect(new Set(claims).size).toBe(claims.length);
        expect(claims.length).toBeLessThanOrEqual(places);
        expect(claims).toEqual(expect.arrayContaining(claimants.filter((id) => id < listed)));
      },
    ),
    SEEDED,
  );
});

test('however guesses are spaced, at most 5 are heard in ten minutes and 15 in a day', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.nat(3), fc.nat(200)), { minLength: 1, maxLength: 80, size: 'max' }),
      (gapsMinutes) => {
        let state: SignInState = { codes: [], wrongTries: [] };
        let now = NOW;
        const heard: number[] = [];
        for (const gap of gapsMinutes) {
          now += gap * MINUTE_MS;
          const result = unlessRefused(() => tryCode(state, 'wrong', now));
          if (result) heard.push(now);
          state = result?.state ?? state;
        }
        const mostWithin = (spanMs: number) =>
          Math.max(
            ...heard.map((from) => heard.filter((each) => each >= from && each < from + spanMs).length),
          );
        expect(heard[0]).toBe(NOW + gapsMinutes[0]! * MINUTE_MS);
        expect(mostWithin(10 * MINUTE_MS)).toBeLessThanOrEqual(5);
        expect(mostWithin(DAY_MS)).toBeLessThanOrEqual(15);
      },
    ),
    SEEDED,
  );
});
