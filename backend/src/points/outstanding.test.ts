import { expire } from '@karaoke/domain/ledger';
import { sumOf } from '@karaoke/domain/sum';
import { DAY_MS } from '@karaoke/domain/time';
import { expect, test } from 'vitest';
import { coupons } from '../catalog/tables';
import { simulate } from '../proofs/testing/simulation';
import { useChain } from '../testing/chain';
import { expireDuePoints } from './expiry';
import { addUpAccountChanges, pointsOutstanding } from './outstanding';
import { accountChanges, pointAccounts } from './tables';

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

test('changes that several processes add up at once count once, and leave nothing behind', async () => {
  const guests = await Promise.all([chain.signUp(), chain.signUp(), chain.signUp()]);
  await Promise.all(
    guests.map(async (guest) => {
      for (const yen of [10_000, 20_000, 30_000]) {
        await chain.earn(guest, yen);
        await addUpAccountChanges(chain.db);
      }
    }),
  );
  expect(await chain.db.orm.$count(accountChanges)).toBe(0);
  expect(await pointsOutstanding(chain.db, chain.now)).toEqual(await countedByHand(chain.now));
});
