/** For a longer search: `SIMULATION_SEEDS=a,b,c npm run test:postgres -- simulation`. */
import { DAY_MS } from '@karaoke/domain/time';
import { beforeAll, expect, test } from 'vitest';
import { auditDatabase } from '../audit/audit';
import { coupons } from '../catalog/tables';
import { START, useChain } from '../testing/chain';
import type { Visit } from './testing/model';
import { simulate } from './testing/simulation';
import { Twins } from './testing/twins';

const chain = useChain();
const SEEDS = process.env.SIMULATION_SEEDS?.split(',') ?? ['saturday'];
const SLOW = { timeout: 600_000 };

// The demo's windows follow the real date, and the model knows none.
beforeAll(() => chain.db.orm.update(coupons).set({ validFrom: '2000-01-01', validTo: '2099-12-31' }));

const reached = new Set<string>();

test.each(SEEDS)('the API agrees with the model through years of random steps (%s)', SLOW, async (seed) => {
  const twins = await simulate(chain, seed, 300);
  for (const person of twins.people) await twins.compareHistory(person);
  expect(chain.now - Date.parse(START)).toBeGreaterThan(2 * 365 * DAY_MS);
  expect(await auditDatabase(chain.db)).toEqual([]);
  for (const each of twins.seen) reached.add(each);
});

test('those steps met every refusal, rank and kind of entry', () => {
  const wanted = `bill_voided already_claimed claim_period_ended claim_places_taken already_voided
    too_many_members spend_not_allowed points_exceed_total not_enough_points coupon_not_valid
    regular silver gold platinum debt earn spend expire adjust`;
  expect(wanted.split(/\s+/).filter((each) => !reached.has(each))).toEqual([]);
});

/** What the members of one and the same history are left with once three bills in four are voided. */
async function outcomeOfVoids(seed: string, order: (visits: Visit[]) => Visit[]) {
  await chain.setClock(START);
  const twins = await simulate(chain, seed, 70);
  const visits = twins.visits('paid').filter((_, index) => index % 4 > 0);
  expect(visits.length).toBeGreaterThan(2);
  for (const visit of order(visits)) await twins.void(visit);
  const outcome = [];
  for (const days of [0, 200, 200]) {
    await chain.advance(days * DAY_MS);
    for (const [person, guest] of twins.guests) {
      await twins.compare(person);
      const { pointBalance, lifetimePoints, nextExpiry, rankFall } = await guest.call('GET /me');
      const held = (await guest.call('GET /me/coupons')).items.map(
        ({ couponId, status }) => couponId + status,
      );
      outcome.push({ pointBalance, lifetimePoints, nextExpiry, rankFall, held: held.sort() });
    }
  }
  return outcome;
}

test.each(SEEDS)('the order of voids never changes the outcome (%s)', SLOW, async (seed) => {
  const oldestFirst = await outcomeOfVoids(seed, (visits) => visits);
  expect(await outcomeOfVoids(seed, (visits) => visits.toReversed())).toEqual(oldestFirst);
  expect(await auditDatabase(chain.db)).toEqual([]);
});

/** Rare among random steps: one bill brings a rank, the next uses its perk and points, a third brings the next rank. */
test.each(['012', '021', '102', '120', '201', '210'])(
  'voids in the order %s leave no points and no perk',
  async (order) => {
    const twins = new Twins(chain);
    await twins.signUp();
    const person = twins.people[0]!;
    for (const yen of [100_000, 2000, 200_000]) {
      const visit = await twins.open(yen, 1);
      const perk = person.usableGrants(chain.now).find(({ perkOf }) => perkOf);
      await twins.scanCard(visit, person);
      if (perk) await twins.scanCoupon(visit, perk);
      await twins.pay(visit, new Map(perk && [[person, 700]]));
      await twins.claim(visit, person);
    }
    const visits = twins.visits('paid');
    for (const index of order) {
      await twins.void(visits[Number(index)]!);
      await twins.compare(person);
    }
    const guest = twins.guests.get(person)!;
    expect(await guest.call('GET /me')).toMatchObject({ pointBalance: 0, lifetimePoints: 0 });
    expect((await guest.call('GET /me/coupons')).items.filter(({ perkOfRankId }) => perkOfRankId)).toEqual(
      [],
    );
  },
);
