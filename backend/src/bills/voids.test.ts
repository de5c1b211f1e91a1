import type { Bill } from '@karaoke/domain/contract';
import { DAY_MS, HOUR_MS } from '@karaoke/domain/time';
import { expect, test } from 'vitest';
import { useChain } from '../testing/chain';

const chain = useChain();
const correct = ({ id }: Bill) =>
  chain.manager.call('POST /counter/bills/:id/correction', {
    params: { id },
    body: { reason: '品目の誤り' },
  });

test('a void refunds once', async () => {
  const guest = await chain.signUp();
  await chain.earn(guest, 50_000);
  const bill = await chain.spend(guest, 300);
  expect(await chain.void(bill)).toMatchObject({ status: 'voided', voided: { reason: '誤会計' } });
  await expect(chain.void(bill)).rejects.toThrow('already_voided');
  await expect(correct(bill)).rejects.toThrow('already_voided');
  expect(await chain.balanceOf(guest)).toBe(500);
  expect((await guest.call('GET /me/points', { query: { type: 'adjust' } })).items).toMatchObject([
    { points: 300, balance: 500, cause: 'void' },
  ]);
});

test.each(['earning', 'spending'])('voiding the %s bill first makes no difference', async (first) => {
  const guest = await chain.signUp();
  const bills = [(await chain.earn(guest, 10_000)).bill, await chain.spend(guest, 100)];
  if (first === 'spending') bills.reverse();
  await chain.void(bills[0]!);
  expect(await chain.balanceOf(guest)).toBe(first === 'earning' ? -100 : 100);
  await chain.void(bills[1]!);
  expect(await chain.balanceOf(guest)).toBe(0);
  await chain.advance(400 * DAY_MS);
  expect(await guest.call('GET /me')).toMatchObject({ pointBalance: 0, lifetimePoints: 0 });
});

test('refunded points whose lot has expired meanwhile do not come back', async () => {
  const guest = await chain.signUp();
  await chain.earn(guest, 10_000);
  const bill = await chain.spend(guest, 60);
  await chain.advance(400 * DAY_MS);
  await chain.void(bill);
  expect(
    (await guest.call('GET /me/points', { query: {} })).items.map(({ type, points }) => [type, points]),
  ).toEqual([
    ['adjust', 0],
    ['expire', -40],
    ['spend', -60],
    ['earn', 100],
  ]);
});

test('a correction carries spending and claims over, and the first receipt leads to the latest copy', async () => {
  const [payer, friend, latecomer] = [await chain.signUp(), await chain.signUp(), await chain.signUp()];
  await chain.earn(payer, 50_000);
  const original = await chain.pay(await chain.scanCard(await chain.openBill(3000), payer), [payer, 200]);
  await friend.call('POST /claims', { body: { code: original.claimCode } });
  await chain.advance(HOUR_MS);

  const copy = await correct(original);
  expect(copy).toMatchObject({
    status: 'open',
    correctionOf: { paidYen: 2800 },
    members: [{ canSpend: true, spendablePoints: 200 }],
  });
  await expect(correct(original)).rejects.toThrow('already_corrected');
  const items = [{ name: 'コース', priceYen: 2000, quantity: 1 }];
  const edited = await chain.counter.call('PATCH /counter/bills/:id', { params: copy, body: { items } });
  await expect(chain.pay(edited, [payer, 201])).rejects.toThrow('spend_not_allowed');
  const paid = await chain.pay(edited, [payer, 200]);
  expect(paid).toMatchObject({
    claimedCount: 1,
    payment: { differenceYen: -1000, tenders: [{ tender: 'cash', yen: 1800 }] },
  });
  expect([await chain.balanceOf(payer), await chain.balanceOf(friend)]).toEqual([300, 20]);

  await chain.pay(await correct(paid), [payer, 200]);
  const firstReceipt = { body: { code: original.claimCode } };
  expect(await friend.refusal('POST /claims', firstReceipt)).toMatchObject({
    code: 'already_claimed',
    points: 20,
  });
  expect(await latecomer.call('POST /claims', firstReceipt)).toMatchObject({ points: 20, claimedCount: 2 });
});

test('a corrected copy keeps places that staff had raised, and otherwise follows its guests', async () => {
  const [raised, plain] = [await chain.paidBill(1000), await chain.paidBill(1000)];
  await chain.counter.call('PUT /counter/bills/:id/places', {
    params: raised,
    body: { places: 6, reason: '数え間違い' },
  });
  expect((await chain.pay(await correct(raised))).places).toBe(6);
  const copy = await chain.counter.call('PATCH /counter/bills/:id', {
    params: await correct(plain),
    body: { guests: 2 },
  });
  expect((await chain.pay(copy)).places).toBe(2);
});

test('a reason loses email addresses even if no member is on the bill', async () => {
  const body = { reason: 'hanako@example.com から連絡' };
  expect(
    await chain.manager.call('POST /counter/bills/:id/void', { params: await chain.paidBill(1000), body }),
  ).toMatchObject({ voided: { reason: '*** から連絡' } });
});
