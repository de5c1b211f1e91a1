import { DAY_MS, MINUTE_MS, SECOND_MS } from '@karaoke/domain/time';
import { describe, expect, test } from 'vitest';
import { useChain } from '../testing/chain';

const chain = useChain();
const PAY = 'POST /counter/bills/:id/payment';

async function memberWith(points: number) {
  const guest = await chain.signUp();
  await chain.earn(guest, points * 100);
  return guest;
}

describe('paying with points', () => {
  test('several members put in points, which do not lower what the bill earns', async () => {
    const [one, other] = [await memberWith(500), await memberWith(300)];
    const bill = await chain.openBill(3000);
    await chain.scanCard(bill, one);
    const scanned = await chain.scanCard(bill, other);
    expect(scanned.members.map((member) => member.pointBalance).sort()).toEqual([300, 500]);

    const paid = await chain.pay(bill, [one, 500], [other, 120]);
    expect(paid).toMatchObject({ status: 'paid', totalYen: 3000, dueYen: 2380, taxYen: 272, shareYen: 595 });
    expect([await chain.balanceOf(one), await chain.balanceOf(other)]).toEqual([0, 180]);
    expect(await one.call('POST /claims', { body: { code: paid.claimCode } })).toMatchObject({ points: 30 });
  });

  test('a refused payment changes nothing', async () => {
    const [rich, poor, absent] = [await memberWith(900), await memberWith(10), await memberWith(10)];
    const bill = await chain.openBill(800);
    await chain.scanCard(bill, rich);
    await chain.scanCard(bill, poor);
    const refusalOf = (input: ReturnType<typeof chain.payment>) => chain.counter.refusal(PAY, input);

    expect(await refusalOf(chain.payment(bill, [rich, 100], [poor, 11]))).toMatchObject({
      code: 'not_enough_points',
      memberNo: poor.memberNo,
    });
    expect(await refusalOf(chain.payment(bill, [rich, 801]))).toMatchObject({ code: 'points_exceed_total' });
    expect(await refusalOf(chain.payment(bill, [absent, 1]))).toMatchObject({ code: 'spend_not_allowed' });
    expect(await refusalOf(chain.payment(bill, [rich, 1], [rich, 1]))).toMatchObject({ field: 'points' });
    expect(await refusalOf(chain.payment({ ...bill, totalYen: 799 }, [rich, 1]))).toMatchObject({
      code: 'total_changed',
      totalYen: 800,
    });
    expect(await chain.balanceOf(rich)).toBe(900);
    expect(await chain.pay(bill, [rich, 800])).toMatchObject({ dueYen: 0, payment: { tenders: [] } });
  });

  test('a repeat gives the first result with its key, and is refused without one', async () => {
    const guest = await memberWith(500);
    const bill = await chain.scanCard(await chain.openBill(1000), guest);
    const input = { ...chain.payment(bill, [guest, 200]), key: 'pay-1' };
    const [first, second] = await Promise.all([
      chain.counter.call(PAY, input),
      chain.counter.call(PAY, input),
    ]);

    expect(second).toEqual(first);
    expect(await chain.balanceOf(guest)).toBe(300);
    expect(await chain.counter.refusal(PAY, { ...input, key: undefined })).toMatchObject({
      code: 'already_paid',
    });
    const otherBill = await chain.openBill(500);
    expect(await chain.counter.refusal(PAY, { ...chain.payment(otherBill), key: 'pay-1' })).toMatchObject({
      status: 422,
      code: 'idempotency_mismatch',
    });
    expect(await chain.manager.call(PAY, { ...chain.payment(otherBill), key: 'pay-1' })).toMatchObject({
      status: 'paid',
    });
  });

  test('the open card learns of the payment and gets a new token', async () => {
    const guest = await memberWith(500);
    const { token } = await guest.call('POST /me/card-token');
    expect((await guest.call('GET /me/card')).payment).toBeNull();
    await chain.spend(guest, 200);

    expect(await guest.call('GET /me/card')).toMatchObject({
      member: { pointBalance: 300 },
      payment: { branchName: '渋谷店', points: 200, claimed: false },
    });
    expect((await guest.call('POST /me/card-token')).token).not.toBe(token);
  });
});

describe('the card at the counter', () => {
  test('a token lasts a minute, may spend for two, and gives member pricing for a day', async () => {
    const guest = await memberWith(100);
    const issuedAt = chain.now;
    const { token } = await guest.call('POST /me/card-token');
    expect(token).toMatch(/^\d{20}$/);
    await chain.advance(59 * SECOND_MS);
    expect((await guest.call('POST /me/card-token')).token).toBe(token);

    await chain.setClock(issuedAt + 120 * SECOND_MS);
    expect((await chain.scan(await chain.openBill(100), token)).scan.outcome).toBe('may_spend');
    await chain.advance(1);
    const stale = await chain.scan(await chain.openBill(100), token);
    expect(stale).toMatchObject({
      memberPricing: true,
      scan: { outcome: 'stale_card' },
      members: [{ canSpend: false }],
    });
    expect(stale.members[0]).not.toHaveProperty('pointBalance');
    expect(await chain.counter.refusal(PAY, chain.payment(stale, [guest, 1]))).toMatchObject({
      code: 'spend_not_allowed',
    });

    await chain.setClock(issuedAt + DAY_MS + 1);
    await expect(chain.scan(stale, token)).rejects.toThrow(/token_expired.*too_old/);
  });

  test('only the last two tokens are accepted', async () => {
    const guest = await chain.signUp();
    const tokens = [];
    for (let count = 0; count < 3; count++) {
      await chain.advance(MINUTE_MS);
      tokens.push((await guest.call('POST /me/card-token')).token);
    }
    const bill = await chain.openBill(100);
    await expect(chain.scan(bill, tokens[0]!)).rejects.toThrow(/token_expired.*replaced/);
    expect((await chain.scan(bill, tokens[1]!)).scan.outcome).toBe('may_spend');
    await expect(chain.scan(bill, '1'.repeat(20))).rejects.toThrow('unknown_code');
  });

  test('a token spends on one bill, until the member is taken off or the bill is discarded', async () => {
    const guest = await memberWith(100);
    const [first, second, third] = [
      await chain.openBill(100),
      await chain.openBill(100),
      await chain.openBill(100),
    ];
    await chain.scanCard(first, guest);
    expect((await chain.scanCard(second, guest)).scan.outcome).toBe('card_on_other_bill');

    const params = { id: first.id, memberNo: guest.memberNo };
    expect(await chain.counter.call('DELETE /counter/bills/:id/members/:memberNo', { params })).toMatchObject(
      {
        members: [],
        memberPricing: false,
      },
    );
    expect((await chain.scanCard(second, guest)).scan.outcome).toBe('may_spend');
    await chain.counter.call('DELETE /counter/bills/:id', { params: second });
    expect((await chain.scanCard(third, guest)).scan.outcome).toBe('may_spend');
  });

  test('a scan may spend for ten minutes', async () => {
    const guest = await memberWith(100);
    const bill = await chain.scanCard(await chain.openBill(100), guest);
    await chain.advance(10 * MINUTE_MS + 1);
    expect(await chain.counter.refusal(PAY, chain.payment(bill, [guest, 1]))).toMatchObject({
      code: 'spend_not_allowed',
    });
  });

  test('a member number, typed in full-width digits, lists the member without spending', async () => {
    const guest = await memberWith(100);
    const typed = guest.memberNo.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!);
    const bill = await chain.scan(await chain.openBill(100), typed);
    expect(bill).toMatchObject({
      scan: { outcome: 'member_number' },
      members: [{ memberNo: guest.memberNo, canSpend: false }],
    });
    expect(JSON.stringify(bill)).not.toMatch(/members\.example|1990|\+8190/);
  });
});

describe('the bill', () => {
  test('late joiners pay for their own stay and get places', async () => {
    await chain.setClock('2027-01-15T23:00:00+09:00');
    const bill = await chain.counter.call('POST /counter/bills', {
      body: {
        guests: 4,
        startedAt: '2027-01-15T19:00+09:00',
        otherStays: [{ guests: 2, startedAt: '2027-01-15T13:00:00Z' }],
      },
    });
    const paid = await chain.pay(await chain.scanCard(bill, await chain.signUp()));
    expect(paid).toMatchObject({ totalYen: 15_120, memberSavingYen: 5040, guests: 6, places: 6 });
  });

  test('checking out stops the clock', async () => {
    const { id } = await chain.counter.call('POST /counter/bills', { body: { guests: 1 } });
    await chain.advance(60 * MINUTE_MS);
    await chain.counter.call('POST /counter/bills/:id/check-out', { params: { id } });
    await chain.advance(45 * MINUTE_MS);
    expect(await chain.pay({ id, totalYen: 560 })).toMatchObject({ roomYen: 560 });
  });

  test('it cannot be paid with more members than guests, nor edited once paid', async () => {
    const bill = await chain.openBill(100, { guests: 1 });
    await chain.scanCard(bill, await chain.signUp());
    await chain.scanCard(bill, await chain.signUp());
    expect(await chain.counter.refusal(PAY, chain.payment(bill))).toMatchObject({ code: 'too_many_members' });
    const edit = { params: { id: bill.id }, body: { guests: 2 } };
    await chain.counter.call('PATCH /counter/bills/:id', edit);
    await chain.pay(bill);
    expect(await chain.counter.refusal('PATCH /counter/bills/:id', edit)).toMatchObject({
      code: 'already_paid',
    });
  });

  test("an edit from a till that has not seen another's item is refused", async () => {
    const bill = await chain.openBill(100);
    const add = (name: string) => {
      const body = { itemsBefore: bill.items, items: [...bill.items, { name, priceYen: 500, quantity: 1 }] };
      return chain.counter.attempt('PATCH /counter/bills/:id', { params: bill, body });
    };
    expect((await add('ビール')).body.totalYen).toBe(600);
    expect((await add('ポテト')).body.code).toBe('edit_conflict');
  });

  test('the rest is paid by a mix of tenders, with change', async () => {
    const { params, body } = chain.payment(await chain.openBill(6000));
    const mix = { ...body, otherTenders: [{ tender: 'card' as const, yen: 2500 }] };
    expect(
      await chain.counter.refusal(PAY, { params, body: { ...mix, cashReceivedYen: 3499 } }),
    ).toMatchObject({
      code: 'cash_too_little',
    });
    expect(await chain.counter.call(PAY, { params, body: { ...mix, cashReceivedYen: 5000 } })).toMatchObject({
      totalYen: 6000,
      taxYen: 545,
      payment: {
        changeYen: 1500,
        tenders: [
          { tender: 'cash', yen: 3500 },
          { tender: 'card', yen: 2500 },
        ],
      },
    });
  });

  test("a day's summary and search cover the business day, past midnight too", async () => {
    await chain.setClock('2027-02-05T23:00:00+09:00');
    const guest = await memberWith(100);
    await chain.setClock('2027-02-06T02:00:00+09:00');
    const late = await chain.pay(await chain.scanCard(await chain.openBill(1100), guest), [guest, 60]);
    await chain.void(await chain.paidBill(700));

    expect(await chain.counter.call('GET /counter/summary', { query: {} })).toMatchObject({
      businessDate: '2027-02-05',
      bills: 2,
      totalYen: 11_100,
      tenders: { cash: 11_040, card: 0, other: 0 },
      pointsSpent: 60,
      pointsEarned: 100,
      voids: { count: 1, totalYen: 700 },
    });
    for (const query of [{ totalYen: 1100 }, { code: late.claimCode.toLowerCase(), date: '2027/1/1' }]) {
      expect((await chain.counter.call('GET /counter/bills', { query })).items).toMatchObject([
        { id: late.id, memberCount: 1 },
      ]);
    }
  });
});

test('the clock of a bill that was left open stops after 48 hours', async () => {
  const bill = await chain.openBill(0, { endedAt: null });
  const show = () => chain.counter.call('GET /counter/bills/:id', { params: bill });
  await chain.advance(2 * DAY_MS);
  const { totalYen } = await show();
  await chain.advance(400 * DAY_MS);
  expect(await chain.pay(await show())).toMatchObject({
    totalYen,
    stays: [{ endedAt: '2027-01-15T14:00:00+09:00' }],
  });
});
