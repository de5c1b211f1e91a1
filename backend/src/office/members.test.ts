import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { expireDuePoints } from '../points/expiry';
import { pointEntries } from '../points/tables';
import { type Guest, useChain } from '../testing/chain';
import { logOf } from './testing/desk';

const chain = useChain();
const ADJUST = 'POST /office/members/:id/adjustments';
const EMAIL = 'PUT /office/members/:id/email';

function adjustment({ id }: Guest, points: number, reason = 'お詫び') {
  return { params: { id }, body: { points, reason }, key: randomUUID() };
}

describe('points outstanding', () => {
  it('agree with the ledger, by month, before and after the expiry run', async () => {
    const [saver, debtor] = [await chain.signUp(), await chain.signUp()];
    await chain.earn(saver, 10_000);
    const { bill } = await chain.earn(debtor, 5000);
    await chain.spend(debtor, 30);
    await chain.void(bill);
    await chain.setClock('2027-03-01T00:30:00+09:00');
    await chain.operator.call(ADJUST, adjustment(saver, 500));
    await chain.spend(saver, 40);
    const outstanding = () => chain.operator.call('GET /office/points-outstanding');
    const march = { month: '2028-03', points: 500, members: 1 };

    await chain.setClock('2028-01-13T23:59:00+09:00');
    expect(await outstanding()).toEqual({
      months: [{ month: '2028-01', points: 60, members: 1 }, march],
      owedPoints: -30,
      totalPoints: 530,
    });
    await chain.setClock('2028-01-14T00:00:00+09:00');
    const afterExpiry = { months: [march], owedPoints: -30, totalPoints: 470 };
    expect(await outstanding()).toEqual(afterExpiry);
    await expireDuePoints(chain.db, chain.now);
    expect(await outstanding()).toEqual(afterExpiry);
    expect(await chain.db.orm.select({ sum: sql`sum(points)::int` }).from(pointEntries)).toEqual([
      { sum: 470 },
    ]);
  });
});

describe('looking a member up', () => {
  it('takes the number, email or phone as typed', async () => {
    const guest = await chain.signUp({ email: 'hana@members.example', phone: '080-2222-3333' });
    const search = (query: string) =>
      chain.operator.attempt('POST /office/member-search', { body: { query } });
    const spaced = guest.memberNo.replace(/^\d{5}/, '$& ');
    for (const query of [
      spaced,
      ' ＨＡＮＡ＠members.example',
      '０８０ー２２２２ー３３３３',
      '+81 (0)80 2222 3333',
    ])
      expect((await search(query)).body.items).toMatchObject([{ id: guest.id }]);
    expect((await search('nobody@members.example')).body.items).toEqual([]);
    expect((await search('はな')).body).toMatchObject({ code: 'invalid', field: 'query' });
  });
});

describe('adjusting points', () => {
  it('happens once per key, outside the rank, and never below 0', async () => {
    const guest = await chain.signUp();
    const gift = adjustment(guest, 2000);
    expect((await chain.operator.refusal(ADJUST, { ...gift, key: undefined })).field).toBe('idempotency-key');
    const answers = await Promise.all([gift, gift, gift].map((each) => chain.operator.call(ADJUST, each)));
    for (const answer of answers) expect(answer).toMatchObject({ pointBalance: 2000, rankId: 'regular' });
    expect((await chain.operator.refusal(ADJUST, adjustment(guest, -2001))).code).toBe('not_enough_points');
    await chain.operator.call(ADJUST, adjustment(guest, -500, '二重付与の訂正'));

    expect(
      (await chain.operator.call('GET /office/members/:id/points', { params: guest })).items,
    ).toMatchObject([
      { type: 'adjust', points: -500, balance: 1500 },
      { type: 'adjust', points: 2000, expiresAt: '2028-01-13' },
    ]);
    expect(await logOf(chain, guest.id)).toMatchObject([
      {
        action: 'member.adjust',
        reason: '二重付与の訂正',
        subjectName: guest.memberNo,
        details: { points: -500 },
      },
      { reason: 'お詫び' },
    ]);
  });

  it('loses its reasons when the member is deleted', async () => {
    const guest = await chain.signUp();
    await chain.operator.call(ADJUST, adjustment(guest, 10));
    await guest.call('DELETE /me');
    expect(await logOf(chain, guest.id)).toMatchObject([{ reason: null, subjectName: null }]);
    expect((await chain.operator.refusal(ADJUST, adjustment(guest, 10))).code).toBe('not_found');
  });
});

describe('changing a lost email address', () => {
  it('ends the sessions, moves the account, and keeps personal data out of the log', async () => {
    const guest = await chain.signUp();
    await chain.earn(guest, 1000);
    const reason = `テスト会員様(1990/4/1、090-1234-5678)から2027/1/13に電話。${guest.email}は解約済み`;
    await chain.operator.call(EMAIL, { params: guest, body: { email: 'New@members.example', reason } });

    expect((await guest.refusal('GET /me')).code).toBe('unauthorized');
    expect(await (await chain.verify('new@members.example')).call('GET /me')).toMatchObject({
      id: guest.id,
      pointBalance: 10,
    });
    expect((await (await chain.verify(guest.email)).refusal('GET /me')).code).toBe('profile_required');
    expect(await logOf(chain, guest.id)).toMatchObject([
      { action: 'member.email', reason: '***様(***、***)から2027/1/13に電話。***は解約済み', changes: [] },
    ]);
  });

  it('gives an address to only one of two members', async () => {
    const body = { email: 'wanted@members.example', reason: '紛失' };
    const guests = [await chain.signUp(), await chain.signUp()];
    const answers = await Promise.all(
      guests.map((params) => chain.operator.attempt(EMAIL, { params, body })),
    );
    expect(answers.map((answer) => answer.body.code).sort()).toEqual(['already_exists', undefined]);
  });
});

describe('the log', () => {
  it("pages without a gap, and filters by the subject's kind and by login", async () => {
    await chain.void(await chain.paidBill(100));
    const read = (query: object) => chain.operator.call('GET /office/log', { query });
    const all = (await read({})).items;
    const first = await read({ limit: 1 });
    expect([...first.items, ...(await read({ cursor: first.next })).items]).toEqual(all);
    const voids = all.filter(({ action }) => action === 'bill.void');
    expect((await read({ subject: 'bill' })).items).toEqual(voids);
    expect((await read({ login: voids[0]!.login })).items).toEqual(voids);
  });
});
