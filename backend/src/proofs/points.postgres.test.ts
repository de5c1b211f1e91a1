import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@karaoke/domain/time';
import { describe, expect, test } from 'vitest';
import type { Caller } from '../testing/caller';
import type { Guest } from '../testing/chain';
import { twoTillsOneBalance } from './testing/double-spend';
import { type Answer, type Runner, runner, scheduledWork, tally, useRacetrack } from './testing/racetrack';

const track = useRacetrack();
const { chain } = track;

const PAY = 'POST /counter/bills/:id/payment';
const pay = (...args: Parameters<typeof chain.payment>) => runner(chain.counter, PAY, chain.payment(...args));
const claim = (guest: Caller, bill: { claimCode: string }, key?: string) =>
  runner(guest, 'POST /claims', { body: { code: bill.claimCode }, key });
const withReason = ({ id }: { id: string }, key?: string) => ({
  params: { id },
  body: { reason: '誤会計' },
  key,
});
const voidOf = (bill: { id: string }, key?: string) =>
  runner(chain.manager, 'POST /counter/bills/:id/void', withReason(bill, key));

const times = <T>(count: number, make: () => T) => Array.from({ length: count }, make);
const outcomesOf = (answers: Answer[]) => answers.map(({ outcome }) => outcome);
const balancesOf = (guests: Guest[]) => Promise.all(guests.map((guest) => chain.balanceOf(guest)));

async function memberWith(points: number) {
  const guest = await chain.signUp();
  return Object.assign(guest, { earnedOn: (await chain.earn(guest, points * 100)).bill });
}

describe('spending', () => {
  test('one balance at two tills is spent once', () =>
    track.atEveryWrite(async () => {
      const { guest, runners } = await twoTillsOneBalance(chain);
      return {
        runners,
        async judge(answers) {
          expect(outcomesOf(answers)).toEqual(['ok', 'not_enough_points']);
          expect(await chain.balanceOf(guest)).toBe(0);
        },
      };
    }));

  test('two members pay two bills in opposite order', async () => {
    const guests = [await memberWith(500), await memberWith(500)];
    // A claim holds one of the accounts until both payments wait, each with whatever it could lock.
    for (const holder of guests) {
      const runners = [claim(holder, await chain.paidBill(0))];
      for (const order of [guests, guests.toReversed()]) {
        const bill = await chain.openBill(1000);
        for (const guest of order) {
          await chain.advance(MINUTE_MS);
          await chain.scanCard(bill, guest);
        }
        runners.push(pay(bill, ...order.map((guest): [Guest, number] => [guest, 100])));
      }
      expect(tally((await track.pausingAfter(1, runners))!)).toEqual({ ok: 3 });
    }
    expect(await balancesOf(guests)).toEqual([100, 100]);
  });

  test('one card token may spend on only one of two bills', () =>
    track.atEveryWrite(async () => {
      const { token } = await (await chain.signUp()).call('POST /me/card-token');
      return {
        runners: [await chain.openBill(100), await chain.openBill(100)].map(({ id }) =>
          runner(chain.counter, 'POST /counter/bills/:id/scans', { params: { id }, body: { code: token } }),
        ),
        judge: (answers) =>
          expect(answers.map(({ body }) => body.scan.outcome)).toEqual(['may_spend', 'card_on_other_bill']),
      };
    }));

  test('one coupon pays only one of two bills', () =>
    track.atEveryWrite(async () => {
      const { items } = await (await chain.signUp()).call('GET /me/coupons');
      const { code } = items.find(({ couponId }) => couponId === 'welcome')!;
      const bill = async () => chain.scan(await chain.openBill(1000), code!);
      return {
        runners: [pay(await bill()), pay(await bill())],
        judge: (answers) => expect(outcomesOf(answers)).toEqual(['ok', 'coupon_not_valid']),
      };
    }));

  test('a payment against the void of the bill that earned its points', () =>
    track.bothWays(async () => {
      const guest = await memberWith(100);
      const bill = await chain.scanCard(await chain.openBill(100), guest);
      return {
        runners: [pay(bill, [guest, 100]), voidOf(guest.earnedOn)],
        judge: async (answers) =>
          expect([
            ['ok', 'ok', -100],
            ['not_enough_points', 'ok', 0],
          ]).toContainEqual([...outcomesOf(answers), await chain.balanceOf(guest)]),
      };
    }));

  test('two voids for one member leave what the history gives', () =>
    track.bothWays(async () => {
      const guest = await memberWith(100);
      return {
        runners: [voidOf(guest.earnedOn), voidOf(await chain.spend(guest, 100))],
        judge: async (answers) =>
          expect([tally(answers), await chain.balanceOf(guest)]).toEqual([{ ok: 2 }, 0]),
      };
    }));
});

describe('claiming', () => {
  test('twenty guests claim at once', async () => {
    const guests = await Promise.all(times(20, () => chain.signUp()));
    const bill = await chain.paidBill(6000, { guests: 20 });
    const answers = await track.atOnce(guests.map((guest) => claim(guest, bill)));
    expect(new Set(answers.map(({ body }) => body.claimedCount))).toEqual(
      new Set(guests.map((_, index) => index + 1)),
    );
    expect(await balancesOf(guests)).toEqual(times(20, () => 60));

    const listed = await chain.signUp();
    const small = await chain.pay(await chain.scanCard(await chain.openBill(1000, { guests: 4 }), listed));
    const rush = await track.atOnce(guests.map((guest) => claim(guest, small)));
    expect(tally(rush)).toEqual({ ok: 3, claim_places_taken: 17 });
    expect(tally(await track.atOnce(times(10, () => claim(listed, small))))).toEqual({
      ok: 1,
      already_claimed: 9,
    });
  });

  test('the last place goes to one guest', () =>
    track.atEveryWrite(async () => {
      const bill = await chain.paidBill(1000, { guests: 1 });
      return {
        runners: [claim(await chain.signUp(), bill), claim(await chain.signUp(), bill)],
        judge: (answers) => expect(outcomesOf(answers)).toEqual(['ok', 'claim_places_taken']),
      };
    }));

  test('a claim against a void keeps no points', () =>
    track.bothWays(async () => {
      const [guest, bill] = [await chain.signUp(), await chain.paidBill(1000)];
      return {
        runners: [claim(guest, bill), voidOf(bill)],
        async judge(answers) {
          expect(outcomesOf(answers)).toEqual([expect.toBeOneOf(['ok', 'bill_voided']), 'ok']);
          expect(await chain.balanceOf(guest)).toBe(0);
        },
      };
    }));

  test('a claim against the payment of a corrected copy earns once', () =>
    track.atEveryWrite(async () => {
      const guest = await memberWith(10);
      const copy = await chain.manager.call('POST /counter/bills/:id/correction', withReason(guest.earnedOn));
      return {
        runners: [pay(copy), claim(guest, guest.earnedOn)],
        async judge(answers) {
          expect(outcomesOf(answers)).toEqual(['ok', expect.toBeOneOf(['bill_voided', 'already_claimed'])]);
          expect(await chain.balanceOf(guest)).toBe(10);
        },
      };
    }));

  test('two claims that each reach a rank give its rate to the second, and its perk once', () =>
    track.atEveryWrite(async () => {
      const guest = await chain.signUp();
      return {
        runners: [claim(guest, await chain.paidBill(100_000)), claim(guest, await chain.paidBill(100_000))],
        async judge(answers) {
          expect(answers.map(({ body }) => body.points)).toEqual([1000, 1200]);
          const { items } = await guest.call('GET /me/coupons');
          expect(items.filter(({ couponId }) => couponId === 'silver-perk')).toHaveLength(1);
        },
      };
    }));

  test('unknown codes sent together get no more than ten tries', async () => {
    const guest = await chain.signUp();
    const answers = await track.atOnce(times(30, () => claim(guest, { claimCode: '000000000000' })));
    expect(tally(answers)).toEqual({ unknown_code: 10, too_many_requests: 20 });
  });
});

describe('repeats', () => {
  async function expectOneResult(repeated: Runner) {
    const answers = await track.atOnce(times(10, () => repeated));
    expect(answers).toEqual(times(10, () => ({ outcome: 'ok', body: answers[0]!.body })));
    return answers[0]!.body;
  }

  test('one idempotency key, sent ten times at once, opens, pays, claims and voids once', async () => {
    const [guest, key] = [await memberWith(500), randomUUID()];
    const body = { guests: 2, items: [{ name: 'コース', priceYen: 1000, quantity: 1 }] };
    const bill = await expectOneResult(runner(chain.counter, 'POST /counter/bills', { body, key }));
    await chain.scanCard(bill, guest);
    const paid = await expectOneResult(
      runner(chain.counter, PAY, { ...chain.payment(bill, [guest, 200]), key }),
    );
    await expectOneResult(claim(guest, paid, key));
    expect(await chain.balanceOf(guest)).toBe(310);
    await expectOneResult(voidOf(paid, key));
    expect(await chain.balanceOf(guest)).toBe(500);
  });

  test('one key with two bodies lets one through', async () => {
    const [guest, key] = [await chain.signUp(), randomUUID()];
    const bills = [await chain.paidBill(1000), await chain.paidBill(1000)];
    const answers = await track.pausingAfter(
      1,
      bills.map((bill) => claim(guest, bill, key)),
    );
    expect(outcomesOf(answers!)).toEqual(['ok', 'idempotency_mismatch']);
    expect(await chain.balanceOf(guest)).toBe(10);
  });

  test('without a key, a bill is still paid, voided and corrected once', async () => {
    const guest = await memberWith(500);
    const bill = await chain.scanCard(await chain.openBill(1000), guest);
    const race = async (repeated: Runner) => tally(await track.atOnce(times(6, () => repeated)));
    expect(await race(pay(bill, [guest, 100]))).toEqual({ ok: 1, already_paid: 5 });
    expect(await race(voidOf(bill))).toEqual({ ok: 1, already_voided: 5 });
    const other = withReason(await chain.paidBill(1000));
    const correction = runner(chain.manager, 'POST /counter/bills/:id/correction', other);
    expect(await race(correction)).toEqual({ ok: 1, already_corrected: 5 });
    expect(await chain.balanceOf(guest)).toBe(500);
  });

  test('a phone that asks ten times at once gets one card token and one of each coupon', async () => {
    const guest = await chain.signUp();
    await expectOneResult(runner(guest, 'POST /me/card-token'));
    await expectOneResult(runner(guest, 'GET /me/coupons'));
  });
});

test('points expire once while both processes run the scheduled work and the members look', async () => {
  const guests = await Promise.all(times(10, () => memberWith(70)));
  await chain.advance(370 * DAY_MS);
  const looks = guests.map((guest) => runner(guest, 'GET /me/points'));
  const answers = await track.atOnce([...times(4, () => scheduledWork), ...looks]);
  expect(tally(answers)).toEqual({ ok: 14 });
  for (const { body } of answers.slice(4)) {
    expect(body.items).toMatchObject([{ type: 'expire', points: -70, balance: 0 }, { type: 'earn' }]);
  }
});
