import { sumOf } from './sum';
import { addDays, addYears, dateOf, type Instant, instantAt, type IsoDate } from './time';

/** The points credited on one day. Lots of one day expire together, so an account holds at most 366. */
export interface Lot {
  lastDay: IsoDate;
  unspent: number;
  /** The part that counts towards rank, spent or not. */
  earned: number;
}

export interface Account {
  /** The sum of the unspent lots or, below 0, spending that a void has uncovered. */
  balance: number;
  /** First to expire first. */
  lots: readonly Lot[];
}

/** `manual` and `void` both show as `adjust`; `forfeit` empties a deleted member's account. */
export type MovementKind = 'earn' | 'spend' | 'expire' | 'manual' | 'void' | 'forfeit';

export interface Movement {
  kind: MovementKind;
  /** Signed. */
  points: number;
  at: Instant;
}

export const EMPTY_ACCOUNT: Account = { balance: 0, lots: [] };

/** The last day on which points credited at `at` can be spent. */
export function lastDayOf(at: Instant): IsoDate {
  return addYears(dateOf(at), 1);
}

export function lifetimePointsOf(account: Account): number {
  return sumOf(account.lots, (lot) => lot.earned);
}

/** Drops the lots whose last day has passed, and reports what was lost with them. */
export function expire(account: Account, now: Instant): { account: Account; expired: Movement[] } {
  const today = dateOf(now);
  if (!account.lots[0] || account.lots[0].lastDay >= today) return { account, expired: [] };
  const expired = account.lots
    .filter((lot) => lot.lastDay < today && lot.unspent > 0)
    .map((lot): Movement => ({
      kind: 'expire',
      points: -lot.unspent,
      at: instantAt(addDays(lot.lastDay, 1)),
    }));
  return {
    account: {
      balance: account.balance + sumOf(expired, ({ points }) => points),
      lots: account.lots.filter((lot) => lot.lastDay >= today),
    },
    expired,
  };
}

function credit({ balance, lots }: Account, { kind, points, at }: Movement): Account {
  const lastDay = lastDayOf(at);
  const sameDay = lots.find((lot) => lot.lastDay === lastDay);
  const afterDebt = Math.max(0, points + Math.min(0, balance));
  const lot = {
    lastDay,
    unspent: (sameDay?.unspent ?? 0) + afterDebt,
    earned: (sameDay?.earned ?? 0) + (kind === 'earn' ? points : 0),
  };
  return {
    balance: balance + points,
    lots: [
      ...lots.filter((each) => each.lastDay < lastDay),
      lot,
      ...lots.filter((each) => each.lastDay > lastDay),
    ],
  };
}

function debit({ balance, lots }: Account, points: number): Account {
  let left = points;
  return {
    balance: balance - points,
    lots: lots.map((lot) => {
      const taken = Math.min(left, lot.unspent);
      left -= taken;
      return taken === 0 ? lot : { ...lot, unspent: lot.unspent - taken };
    }),
  };
}

/** Applies an earning, a spend or an adjustment to an account whose expired lots are gone. */
export function move(account: Account, movement: Movement): Account {
  return movement.points > 0 ? credit(account, movement) : debit(account, -movement.points);
}

/**
 * The account that a history gives, oldest movement first. The caller leaves out those of voided bills.
 * Expiry and earlier voids follow from the rest and are worked out afresh, so the order of voids cannot matter.
 */
export function replay(history: readonly Movement[], now: Instant): Account {
  const account = history
    .filter(({ kind }) => kind !== 'expire' && kind !== 'void')
    .reduce((before, movement) => move(expire(before, movement.at).account, movement), EMPTY_ACCOUNT);
  return expire(account, now).account;
}
