import { judgeSpends } from '@karaoke/domain/spend';
import { sumOf } from '@karaoke/domain/sum';
import { TENDERS } from '@karaoke/domain/vocabulary';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { likelyCash, planPayment, startingDraft } from './plan';

const SEED = { seed: 20270115 };

function billOf(totalYen, balances, more = {}) {
  const members = balances.map((spendablePoints, index) => ({
    memberNo: String(index),
    canSpend: true,
    spendablePoints,
  }));
  return { totalYen, guests: 9, members, unpricedAt: null, correctionOf: null, ...more };
}

const yen = fc.nat(5000);
const typed = fc.oneof(
  yen.map(String),
  fc.constantFrom('', ' ', 'abc', '-5', '1.5', '１００', '9'.repeat(20)),
);
const entry = fc.oneof(typed, fc.record({ upTo: yen }));

test('whatever is typed, a plan without an obstacle adds up and passes the server’s rule', () => {
  const draft = fc.record({
    points: fc.dictionary(fc.constantFrom('0', '1', '2', 'gone'), entry),
    tender: fc.constantFrom(...TENDERS),
    otherTenders: fc.option(fc.dictionary(fc.constantFrom(...TENDERS), typed)),
    cashReceived: typed,
  });
  fc.assert(
    fc.property(fc.nat(20_000), fc.array(yen, { maxLength: 3 }), draft, (totalYen, balances, entered) => {
      const { obstacle, body, tenders } = planPayment(billOf(totalYen, balances), entered);
      fc.pre(obstacle === null);
      const spenders = balances.map((balance, index) => ({
        memberNo: String(index),
        balance,
        spendUntil: 1,
        carriedPoints: 0,
      }));
      const spent = sumOf([...judgeSpends(spenders, body.points, totalYen, 0).values()], (points) => points);
      expect(spent + sumOf(tenders, (tender) => tender.yen)).toBe(totalYen);
      expect(tenders.every((tender) => tender.yen > 0)).toBe(true);
    }),
    SEED,
  );
});

test('"use all" by everyone covers as much of the total as the balances allow', () => {
  fc.assert(
    fc.property(yen, fc.array(yen, { maxLength: 4 }), (totalYen, balances) => {
      const points = Object.fromEntries(balances.map((upTo, index) => [index, { upTo }]));
      const plan = planPayment(billOf(totalYen, balances), { ...startingDraft(), points });
      expect(plan).toMatchObject({
        obstacle: null,
        pointsUsed: Math.min(
          totalYen,
          sumOf(balances, (balance) => balance),
        ),
      });
    }),
    SEED,
  );
});

test('typed points come before "use all", whoever was scanned first', () => {
  const plan = planPayment(billOf(1000, [2000, 500]), {
    ...startingDraft(),
    points: { 0: { upTo: 2000 }, 1: '400' },
  });
  expect(plan.shares.map(({ points }) => points)).toEqual([600, 400]);
});

test('text that is no amount stops the payment rather than counting as 0', () => {
  const bill = billOf(1000, [500]);
  expect(planPayment(bill, { ...startingDraft(), points: { 0: '5oo' } }).obstacle).toBe('points');
  expect(planPayment(bill, { ...startingDraft(), cashReceived: '1.000,5' }).obstacle).toBe('amount');
});

test('cash typed before a change to card is not sent', () => {
  const plan = planPayment(billOf(1000, []), { ...startingDraft(), tender: 'card', cashReceived: '500' });
  expect(plan).toMatchObject({ obstacle: null, body: { tender: 'card', cashReceivedYen: undefined } });
});

test('a corrected copy starts with the original’s points and tender', () => {
  const original = {
    members: [{ memberNo: '0', spentPoints: 300 }],
    payment: { tenders: [{ tender: 'card', yen: 1700 }] },
  };
  const plan = planPayment(billOf(1500, [900], { correctionOf: { paidYen: 1700 } }), startingDraft(original));
  expect(plan).toMatchObject({ pointsUsed: 300, toCollectYen: -500, body: { tender: 'card' } });
});

test('the offered notes are more than is due', () => {
  expect([3200, 1000, 10_000, 14_300].map(likelyCash)).toEqual([
    [4000, 5000],
    [5000, 10_000],
    [],
    [15_000, 20_000],
  ]);
});
