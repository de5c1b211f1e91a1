import { expire } from '@karaoke/domain/ledger';
import { sumOf } from '@karaoke/domain/sum';
import { DAY_MS } from '@karaoke/domain/time';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { coupons } from '../catalog/tables';
import { simulate } from '../proofs/testing/simulation';
import { useChain } from '../testing/chain';
import { expireDuePoints } from './expiry';
import { mergePointTotals, pointsOutstanding } from './outstanding';
import { pointAccounts, pointTotals } from './tables';

const chain = useChain();

async function countedByHand(now: number) {
  const accounts = (await chain.db.orm.select().from(pointAccounts)).map((row) => expire(row, now).account);
  const names = new Set(accounts.flatMap(({ lots }) => lots.map(({ lastDay }) => lastDay.slice(0, 7))));
  const months = [...names].sort().map((month) => {
    const held = accounts.map(({ lots }) =>
      sumOf(lots, ({ lastDay, unspent }) => (lastDay.startsWith(month) ? unspent : 0)),
    );
    return { month, points: sumOf(held, Number), members: held.filter(Boolean).length };
  });
  return {
    months: months.filter(({ members }) => members > 0),
    owedPoints: sumOf(accounts, ({ balance }) => Math.min(0, balance)),
    totalPoints: sumOf(accounts, ({ balance }) => balance),
  };
}

test('after random steps, the totals are what the accounts hold on any later day', async () => {
  await chain.db.orm.update(coupons).set({ validFrom: '2000-01-01', validTo: '2099-12-31' });
  await simulate(chain, 'outstanding', 80);
  expect((await countedByHand(chain.now)).months.length).toBeGreaterThan(1);
  for (let days = 0; days < 380; days += 7) {
    const now = chain.now + days * DAY_MS;
    if (days % 5 === 0) await expireDuePoints(chain.db, now);
    expect(await pointsOutstanding(chain.db, now)).toEqual(await countedByHand(now));
  }
});

test('the rows of ended connections are merged, and their sums stay', async () => {
  await chain.earn(await chain.signUp(), 10_000);
  // As if two connections had shared the writing. No process has a negative id.
  await chain.db.orm.execute(sql`insert into ${pointTotals} values
    (-1, '2040-01', 70, 2), (-2, '2040-01', -20, -1), (-1, '2040-02', 5, 1), (-2, '2040-02', -5, -1)`);
  const before = await pointsOutstanding(chain.db, chain.now);

  await Promise.all([mergePointTotals(chain.db), mergePointTotals(chain.db)]);

  expect(await pointsOutstanding(chain.db, chain.now)).toEqual(before);
  const rows = await chain.db.orm.select().from(pointTotals);
  expect(rows.filter(({ month }) => month >= '2040' && month < '2041')).toMatchObject([
    { month: '2040-01', points: 50, members: 1 },
  ]);
});
