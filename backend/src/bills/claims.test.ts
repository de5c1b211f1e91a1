import { DAY_MS, HOUR_MS } from '@karaoke/domain/time';
import { expect, test } from 'vitest';
import { chainSettings } from '../catalog/tables';
import type { Caller } from '../testing/caller';
import { useChain } from '../testing/chain';

const chain = useChain();
const claim = (guest: Caller, code: string, key?: string) =>
  guest.call('POST /claims', { body: { code }, key });
const refusal = (guest: Caller, code: string) => guest.refusal('POST /claims', { body: { code } });

test('each member earns on the whole total, once, and learns how many have claimed', async () => {
  const [one, other] = [await chain.signUp(), await chain.signUp()];
  const { claimCode, claimUrl } = await chain.paidBill(2599);
  expect(await claim(one, claimUrl!)).toMatchObject({
    points: 25,
    claimedCount: 1,
    places: 4,
    member: { pointBalance: 25 },
  });
  expect(await claim(other, claimCode.toLowerCase().replace(/..../g, '$&ー'))).toMatchObject({
    points: 25,
    claimedCount: 2,
  });
  expect(await refusal(one, claimCode)).toMatchObject({ status: 409, code: 'already_claimed', points: 25 });
  expect((await one.call('GET /me/points', { query: {} })).items).toMatchObject([
    {
      type: 'earn',
      points: 25,
      balance: 25,
      branchName: '渋谷店',
      billClaimCode: claimCode,
      expiresAt: '2028-01-13',
    },
  ]);
});

test('a claim is at the rank held just before it, and a rise grants the perks of every rank passed', async () => {
  const guest = await chain.signUp();
  await chain.earn(guest, 99_000);
  expect(await chain.earn(guest, 2000)).toMatchObject({
    points: 20,
    earnedAsRankId: 'regular',
    member: { rankId: 'silver' },
    rankUp: { rankId: 'silver', perks: [{ id: 'silver-perk' }] },
  });
  expect(await chain.earn(guest, 2500)).toMatchObject({ points: 30, earnMultiplier: 1.2, rankUp: null });
  const { rankUp } = await chain.earn(guest, 500_000);
  expect(rankUp?.perks.map(({ id }) => id)).toEqual(['gold-perk', 'platinum-perk', 'platinum-party']);
});

test('a claim that earns nothing still succeeds and takes its place', async () => {
  const guest = await chain.signUp();
  const { bill, points } = await chain.earn(guest, 99);
  expect(points).toBe(0);
  expect(await refusal(guest, bill.claimCode)).toMatchObject({ code: 'already_claimed', points: 0 });
});

test('a retry with its key gives the success again', async () => {
  const guest = await chain.signUp();
  const { claimCode } = await chain.paidBill(1000);
  const first = await claim(guest, claimCode, 'once');
  expect(await claim(guest, claimCode, 'once')).toEqual(first);
  expect(await chain.balanceOf(guest)).toBe(10);
});

test('the window is seven days to the millisecond, and refusals come in their order', async () => {
  const [early, late] = [await chain.signUp(), await chain.signUp()];
  const bill = await chain.paidBill(1000, { guests: 1 });
  await chain.advance(7 * DAY_MS);
  await claim(early, bill.claimCode);
  expect(await refusal(late, bill.claimCode)).toMatchObject({ code: 'claim_places_taken' });
  await chain.advance(1);
  expect(await refusal(late, bill.claimCode)).toMatchObject({ status: 410, code: 'claim_period_ended' });
  expect(await refusal(early, bill.claimCode)).toMatchObject({ code: 'already_claimed' });
  await chain.void(bill);
  expect(await refusal(early, bill.claimCode)).toMatchObject({ code: 'bill_voided' });
});

test("a listed member's place is kept, and Home reminds them without the code", async () => {
  const [listed, stranger, another] = [await chain.signUp(), await chain.signUp(), await chain.signUp()];
  const bill = await chain.pay(await chain.scanCard(await chain.openBill(1000, { guests: 2 }), listed));
  await claim(stranger, bill.claimCode);
  expect(await refusal(another, bill.claimCode)).toMatchObject({ code: 'claim_places_taken' });

  const notices = await listed.call('GET /me/notices');
  expect(notices.unclaimedBills).toMatchObject([
    { branchName: '渋谷店', claimDeadline: '2027-01-20T14:00:00+09:00' },
  ]);
  expect(JSON.stringify(notices)).not.toContain(bill.claimCode);
  await claim(listed, bill.claimCode);
  expect((await listed.call('GET /me/notices')).unclaimedBills).toEqual([]);

  await chain.counter.call('PUT /counter/bills/:id/places', {
    params: bill,
    body: { places: 3, reason: '人数の数え間違い' },
  });
  expect(await claim(another, bill.claimCode)).toMatchObject({ claimedCount: 3, places: 3 });
});

test('the chain can lift the limit on places', async () => {
  const { claimCode } = await chain.paidBill(1000, { guests: 1 });
  await claim(await chain.signUp(), claimCode);
  await chain.db.orm.update(chainSettings).set({ limitClaims: false });
  expect(await claim(await chain.signUp(), claimCode)).toMatchObject({ claimedCount: 2, places: 2 });
  await chain.db.orm.update(chainSettings).set({ limitClaims: true });
});

test('ten unknown codes pause claims for the rest of the hour, and slips do not count', async () => {
  const guest = await chain.signUp();
  const { claimCode } = await chain.paidBill(1000);
  expect(await refusal(guest, 'ABC')).toMatchObject({ status: 400, field: 'code' });
  for (let guess = 0; guess < 10; guess++) {
    expect(await refusal(guest, `ZZZZZZZZZZZ${guess}`)).toMatchObject({ status: 404, code: 'unknown_code' });
  }
  await chain.advance(-HOUR_MS);
  expect(await refusal(guest, (await chain.earn(guest, 0)).bill.claimCode)).toMatchObject({ status: 409 });
  await chain.advance(2 * HOUR_MS - 5000);
  expect(await refusal(guest, claimCode)).toMatchObject({ status: 429, retryAfterSeconds: 5 });
  await chain.advance(5000);
  expect(await claim(guest, claimCode)).toMatchObject({ points: 10 });
});
