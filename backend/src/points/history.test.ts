import { DAY_MS } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { runScheduledWork } from '../jobs';
import { useChain } from '../testing/chain';
import { pointEntries } from './tables';

const chain = useChain();

test.each([true, false])(
  'balance, rank and history are right after expiry (scheduled work ran: %s)',
  async (ran) => {
    const guest = await chain.signUp();
    await chain.earn(guest, 120_000);
    await chain.spend(guest, 200);
    await chain.setClock('2028-01-13T23:59:59+09:00');
    expect(await guest.call('GET /me')).toMatchObject({ pointBalance: 1000, rankId: 'silver' });

    await chain.advance(1000);
    if (ran) await runScheduledWork(chain.standIn.services);
    expect(await chain.db.orm.$count(pointEntries, eq(pointEntries.memberId, guest.id))).toBe(ran ? 3 : 2);
    expect(await guest.call('GET /me')).toMatchObject({
      pointBalance: 0,
      rankId: 'regular',
      nextExpiry: null,
    });
    expect(await guest.call('GET /me/points/totals')).toEqual({ earned: 1200, spent: 200, expired: 1000 });
    expect((await guest.call('GET /me/points', { query: {} })).items).toMatchObject([
      { type: 'expire', points: -1000, balance: 0, at: '2028-01-14T00:00:00+09:00' },
      { type: 'spend', points: -200, balance: 1000, billClaimCode: null },
      { type: 'earn', points: 1200, balance: 1200 },
    ]);
  },
);

test('pages neither skip nor repeat an entry when more arrive in between', async () => {
  const guest = await chain.signUp();
  for (const yen of [100, 200, 300]) await chain.earn(guest, yen);
  const first = await guest.call('GET /me/points', { query: { limit: 2 } });
  await chain.advance(DAY_MS);
  await chain.earn(guest, 400);
  const second = await guest.call('GET /me/points', { query: { limit: 2, cursor: first.next! } });
  expect([...first.items, ...second.items].map(({ points }) => points)).toEqual([3, 2, 1]);
  expect(second.next).toBeNull();
});

test('the database refuses to change or delete an entry', async () => {
  const appendOnly = { cause: { message: 'point_entries is append-only' } };
  await expect(chain.db.orm.update(pointEntries).set({ points: 1 })).rejects.toMatchObject(appendOnly);
  await expect(chain.db.orm.delete(pointEntries)).rejects.toMatchObject(appendOnly);
});
