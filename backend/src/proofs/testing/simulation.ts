import { DAY_MS, HOUR_MS } from '@karaoke/domain/time';
import { type Dice, diceFor } from '../../demo/dice';
import { runScheduledWork } from '../../jobs';
import type { Chain } from '../../testing/chain';
import { CLAIM_WINDOW, type Person, type Visit } from './model';
import { Twins } from './twins';

const MEMBERS = 4;

/** Answers with the members whom it may have touched. */
type Step = (twins: Twins, dice: Dice) => Promise<Person[]>;

const price = (dice: Dice) => dice.between(0, 9999) * dice.pick([0, 1, 1, 3, 9, 41]) + dice.between(0, 99);

/** Mostly one of the last few, so that claims are in time and voids meet points that are still alive. */
function pickVisit(visits: Visit[], dice: Dice) {
  return visits.length > 0 ? dice.pick(visits.slice(-dice.pick([1, 3, 8, 1000]))) : undefined;
}

function spendsOn(visit: Visit, now: number, dice: Dice) {
  const spends = new Map<Person, number>();
  let due = visit.liveTotalYen;
  for (const person of visit.members) {
    const all = Math.min(due, person.standing(now).pointBalance);
    const points = dice.pick([0, all, all, Math.ceil(all / 3), all + 1, visit.carried.get(person) ?? 0]);
    if (points <= 0) continue;
    spends.set(person, points);
    due -= points;
  }
  return spends;
}

async function checkOut(twins: Twins, visit: Visit, dice: Dice) {
  await twins.pay(visit, spendsOn(visit, twins.chain.now, dice));
  if (visit.status === 'open' && dice.chance(70)) await twins.pay(visit, new Map());
  if (visit.status === 'paid') {
    for (const person of twins.people.filter(() => dice.chance(35))) await twins.claim(visit, person);
  }
  return visit.everyone;
}

const newVisit: Step = async (twins, dice) => {
  const visit = await twins.open(price(dice), dice.between(1, 4));
  for (const person of twins.people.filter(() => dice.chance(35))) {
    await (dice.chance(85) ? twins.scanCard(visit, person) : twins.typeNumber(visit, person));
  }
  const grants = dice.pick(twins.people).usableGrants(twins.chain.now);
  const onAnotherBill = grants.find((grant) => twins.visits('open').some(({ coupon }) => coupon === grant));
  if (grants.length > 0 && dice.chance(40)) await twins.scanCoupon(visit, onAnotherBill ?? dice.pick(grants));
  return dice.chance(85) ? checkOut(twins, visit, dice) : [];
};

function onVisit(
  statuses: Visit['status'][],
  act: (twins: Twins, visit: Visit, dice: Dice) => Promise<unknown>,
): Step {
  return async (twins, dice) => {
    const visit = pickVisit(twins.visits(...statuses), dice);
    if (!visit) return [];
    await act(twins, visit, dice);
    return [...visit.everyone, ...(visit.copy?.everyone ?? [])];
  };
}

const resumeVisit = onVisit(['open'], async (twins, visit, dice) => {
  if (dice.chance(20)) return twins.discard(visit);
  if (visit.members.length > 0 && dice.chance(30)) await twins.takeOff(visit, dice.pick(visit.members));
  return checkOut(twins, visit, dice);
});

const lateClaim = onVisit(['paid', 'voided'], (twins, visit, dice) =>
  twins.claim(visit, dice.pick(twins.people)),
);

const voidBill = onVisit(['paid', 'voided'], (twins, visit) => twins.void(visit));

const correctBill = onVisit(['paid', 'voided'], async (twins, visit, dice) => {
  await twins.correct(visit);
  if (visit.copy?.status !== 'open') return;
  if (dice.chance(70)) await twins.reprice(visit.copy, price(dice));
  if (dice.chance(80)) await checkOut(twins, visit.copy, dice);
});

/** At the last moment of a claim window, and just after it. */
const deadlineClaims: Step = async (twins, dice) => {
  const visit = await twins.open(price(dice), 2);
  await twins.pay(visit, new Map());
  for (const late of [0, 1]) {
    await twins.chain.setClock(visit.paidAt + CLAIM_WINDOW + late);
    await twins.claim(visit, dice.pick(twins.people));
  }
  return visit.everyone;
};

const adjust: Step = async (twins, dice) => {
  const person = dice.pick(twins.people);
  await twins.adjust(person, dice.between(1, 800) * dice.pick([1, -1]));
  return [person];
};

const retry: Step = async (twins, dice) => {
  const retries = twins.retries();
  if (retries.length > 0) await dice.pick(retries)();
  return twins.people;
};

const replaceMember: Step = async (twins, dice) => {
  await twins.delete(dice.pick(twins.people));
  await twins.signUp();
  return [];
};

const wait: Step = async ({ chain }, dice) => {
  await chain.advance(dice.between(1, 23) * dice.pick([HOUR_MS, DAY_MS, 5 * DAY_MS]));
  if (dice.chance(30)) await runScheduledWork(chain.standIn.services);
  return [];
};

/** To the last moment of a lot that expires soon, or just after it. */
const waitForExpiry: Step = async ({ chain, people }, dice) => {
  const person = dice.pick(people);
  const { expiresAt = Infinity } = person.standing(chain.now);
  if (expiresAt - chain.now < 90 * DAY_MS) await chain.setClock(expiresAt - dice.between(0, 1));
  return [person];
};

const readHistory: Step = async (twins, dice) => {
  await twins.compareHistory(dice.pick(twins.people));
  return [];
};

const WEIGHTS: [Step, number][] = [
  [newVisit, 24],
  [wait, 12],
  [voidBill, 9],
  [resumeVisit, 7],
  [correctBill, 6],
  [lateClaim, 6],
  [retry, 4],
  [adjust, 4],
  [waitForExpiry, 4],
  [readHistory, 3],
  [deadlineClaims, 2],
  [replaceMember, 1],
];
const STEPS = WEIGHTS.flatMap(([step, weight]) => Array<Step>(weight).fill(step));

/** Takes new members through random steps, which are the same for one seed. */
export async function simulate(chain: Chain, seed: string, steps: number) {
  const twins = new Twins(chain);
  for (let count = 0; count < MEMBERS; count++) await twins.signUp();
  for (let index = 0; index < steps; index++) {
    const dice = diceFor(`${seed} ${index}`);
    try {
      const touched = await dice.pick(STEPS)(twins, dice);
      for (const person of new Set([...touched, dice.pick(twins.people)])) {
        if (!person.deleted) await twins.compare(person);
      }
    } catch (cause) {
      throw new Error(`Seed "${seed}" failed at step ${index}`, { cause });
    }
  }
  return twins;
}
