import { DAY_MS, MINUTE_MS } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { coupons, ranks } from '../catalog/tables';
import type { Caller } from '../testing/caller';
import { useChain } from '../testing/chain';

const chain = useChain();

async function couponsOf(guest: Caller, id: string) {
  return (await guest.call('GET /me/coupons')).items.filter(({ couponId }) => couponId === id);
}

async function codeOf(guest: Caller, id: string) {
  return (await couponsOf(guest, id)).find(({ code }) => code)!.code!;
}

beforeAll(async () => {
  const coupon = {
    title: '割引',
    terms: '',
    discountType: 'yen',
    value: 100,
    validFrom: '2027-01-13',
  } as const;
  await chain.db.orm.insert(coupons).values([
    { ...coupon, id: 'one-day', validTo: '2027-01-13', branchIds: 'all' },
    { ...coupon, id: 'elsewhere', validTo: '2027-12-31', branchIds: ['hokkaido-01'] },
    { ...coupon, id: 'later-a-perk', validTo: '2027-12-31', branchIds: 'all' },
    { ...coupon, id: 'used-then-a-perk', validTo: '2027-12-31', branchIds: 'all' },
  ]);
});

test("a window ends at Japan's midnight, but not for a coupon that is already on a bill", async () => {
  const [early, late] = [await chain.signUp(), await chain.signUp()];
  await chain.setClock('2027-01-13T14:59:00Z');
  const lateCode = await codeOf(late, 'one-day');
  const bill = await chain.scan(await chain.openBill(1000), await codeOf(early, 'one-day'));
  await chain.advance(MINUTE_MS);

  const [expired] = await couponsOf(late, 'one-day');
  expect(expired).toMatchObject({ status: 'expired' });
  expect(expired).not.toHaveProperty('code');
  await expect(chain.scan(bill, lateCode)).rejects.toThrow(/coupon_not_valid.*expired/);
  expect(await chain.pay(bill)).toMatchObject({ totalYen: 900, discountYen: 100 });
  expect(await couponsOf(early, 'one-day')).toMatchObject([{ status: 'used' }]);
});

test('a coupon lists its member without spending, a second replaces the first, and branches count', async () => {
  const [one, other] = [await chain.signUp(), await chain.signUp()];
  const bill = await chain.openBill(1999);
  await expect(chain.scan(bill, await codeOf(one, 'elsewhere'))).rejects.toThrow('other_branch');
  expect(await chain.scan(bill, await codeOf(one, 'welcome'))).toMatchObject({
    totalYen: 1699,
    members: [{ canSpend: false }],
  });
  expect(await chain.scan(bill, await codeOf(other, 'app-ten'))).toMatchObject({ totalYen: 1800 });
  expect(await chain.counter.call('DELETE /counter/bills/:id/coupon', { params: bill })).toMatchObject({
    totalYen: 1999,
    coupon: null,
  });
});

test('the first bill to be paid uses a coupon, and a void gives it back', async () => {
  const guest = await chain.signUp();
  const code = await codeOf(guest, 'welcome');
  const [first, second] = [
    await chain.scan(await chain.openBill(1000), code),
    await chain.scan(await chain.openBill(1000), code),
  ];
  await chain.pay(first);
  await expect(chain.pay(second)).rejects.toThrow(/coupon_not_valid.*used/);
  await chain.void(first);
  expect(await codeOf(guest, 'welcome')).toBe(code);
  expect(await chain.pay(second)).toMatchObject({ totalYen: 700 });
});

test('a coupon for a rank goes to that rank and above, for as long as they hold it', async () => {
  const guest = await chain.signUp();
  expect(await couponsOf(guest, 'gold-and-up')).toEqual([]);
  const { bill } = await chain.earn(guest, 600_000);
  const code = await codeOf(guest, 'gold-and-up');
  await chain.void(bill);
  expect(await couponsOf(guest, 'gold-and-up')).toEqual([]);
  await expect(chain.scan(await chain.openBill(1000), code)).rejects.toThrow('rank_too_low');
});

test.each(['earning', 'redeeming'])(
  'a perk goes with its rank when the %s bill is voided first',
  async (first) => {
    const guest = await chain.signUp();
    const { bill } = await chain.earn(guest, 100_000);
    const redeemed = await chain.pay(
      await chain.scan(await chain.openBill(5000), await codeOf(guest, 'silver-perk')),
    );
    for (const each of first === 'earning' ? [bill, redeemed] : [redeemed, bill]) await chain.void(each);
    expect(await couponsOf(guest, 'silver-perk')).toEqual([]);
  },
);

test('a perk is granted again only a year after it was used', async () => {
  const guest = await chain.signUp();
  const { bill } = await chain.earn(guest, 100_000);
  await chain.pay(await chain.scan(await chain.openBill(5000), await codeOf(guest, 'silver-perk')));
  await chain.void(bill);
  expect((await chain.earn(guest, 100_000)).rankUp).toEqual({ rankId: 'silver', perks: [] });
  await chain.advance(367 * DAY_MS);
  expect((await chain.earn(guest, 100_000)).rankUp).toMatchObject({ perks: [{ id: 'silver-perk' }] });
});

test('a coupon that becomes a perk is withdrawn from those who saw it, until they reach its rank', async () => {
  const guest = await chain.signUp();
  const code = await codeOf(guest, 'later-a-perk');
  await chain.db.orm
    .update(ranks)
    .set({ perkCouponIds: ['later-a-perk'] })
    .where(eq(ranks.id, 'gold'));
  const bill = await chain.openBill(1000);
  expect(await couponsOf(guest, 'later-a-perk')).toEqual([]);
  await expect.soft(chain.scan(bill, code)).rejects.toThrow(/coupon_not_valid.*withdrawn/);

  await chain.earn(guest, 300_000);
  expect(await couponsOf(guest, 'later-a-perk')).toMatchObject([{ code, perkOfRankId: 'gold' }]);
  expect(await chain.pay(await chain.scan(bill, code))).toMatchObject({ totalYen: 900 });
});

test('a void gives back a coupon that has become a perk of a rank reached since', async () => {
  const guest = await chain.signUp();
  const code = await codeOf(guest, 'used-then-a-perk');
  const paid = await chain.pay(await chain.scan(await chain.openBill(1000), code));
  await chain.db.orm
    .update(ranks)
    .set({ perkCouponIds: ['used-then-a-perk'] })
    .where(eq(ranks.id, 'gold'));
  await chain.earn(guest, 300_000);

  await chain.void(paid);

  expect(await couponsOf(guest, 'used-then-a-perk')).toMatchObject([{ code, status: 'available' }]);
  expect(await chain.scan(await chain.openBill(1000), code)).toMatchObject({ totalYen: 900 });
});
