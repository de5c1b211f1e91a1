import { isDeepStrictEqual } from 'node:util';
import { EMPTY_ACCOUNT, type Movement, type MovementKind, replay } from '@karaoke/domain/ledger';
import { sumOf } from '@karaoke/domain/sum';
import { gt, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import type { AccountRow } from '../points/locked-account';
import { pointAccounts } from '../points/tables';

const BATCH_SIZE = 1000;

interface Entry extends Movement {
  serial: number;
  balance: number;
  billId: string | null;
}

/** The sign that an entry of a kind never has. */
const WRONG_SIGN: Partial<Record<MovementKind, number>> = { earn: -1, spend: 1, expire: 1 };

const HISTORY = sql<Entry[]>`(
  select coalesce(json_agg(entry order by serial), '[]') from (
    select serial, kind, points, balance, bill_id as "billId", round(date_part('epoch', at) * 1000) as at
    from point_entries where member_id = point_accounts.member_id
  ) entry)`;

function* entryFaults(history: readonly Entry[]): Generator<string> {
  let before = { serial: 0, balance: 0 };
  for (const entry of history) {
    const { serial, kind, points, balance } = entry;
    const expected = before.balance + points;
    if (serial !== before.serial + 1) yield `entry ${before.serial + 1} is missing`;
    else if (balance !== expected)
      yield `entry ${serial} has the running balance ${balance}, not ${expected}`;
    if (Math.sign(points) === WRONG_SIGN[kind]) yield `entry ${serial} is ${kind} but has ${points} points`;
    if (points < 0 && balance < 0 && kind !== 'void') yield `entry ${serial} overdraws the account`;
    before = entry;
  }
}

function* totalFaults(account: AccountRow, history: readonly Entry[]): Generator<string> {
  const { balance, lots, entryCount, dueAfter } = account;
  const entered = sumOf(history, ({ points }) => points);
  const unspent = sumOf(lots, (lot) => lot.unspent);
  if (entryCount !== history.length)
    yield `the account counts ${entryCount} entries but has ${history.length}`;
  if (balance !== entered) yield `the balance is ${balance} but the entries come to ${entered}`;
  if (Math.max(0, balance) !== unspent) yield `the balance is ${balance} but the lots hold ${unspent}`;
  if (dueAfter !== (lots[0]?.lastDay ?? null)) yield 'the next expiry is not that of the first lot';
}

function* replayFaults(account: AccountRow, history: readonly Entry[]): Generator<string> {
  const voided = new Set(history.filter(({ kind }) => kind === 'void').map(({ billId }) => billId));
  const standing = history.filter(({ billId }) => !voided.has(billId));
  const { balance, lots } = account.closed ? EMPTY_ACCOUNT : replay(standing, account.settledAt);
  if (balance !== account.balance) yield `the balance is ${account.balance} but the history gives ${balance}`;
  else if (!isDeepStrictEqual(lots, account.lots)) yield 'the lots are not those that the history gives';
}

/** Checks each account against its own entries, a batch at a time, until `enough` faults are found. */
export async function accountFaults({ orm }: Queryable, enough: number): Promise<string[]> {
  const faults: string[] = [];
  let after: string | undefined;
  do {
    const batch = await orm
      .select({ account: pointAccounts, history: HISTORY })
      .from(pointAccounts)
      .where(after === undefined ? undefined : gt(pointAccounts.memberId, after))
      .orderBy(pointAccounts.memberId)
      .limit(BATCH_SIZE);
    for (const { account, history } of batch) {
      const own = [
        ...entryFaults(history),
        ...totalFaults(account, history),
        ...replayFaults(account, history),
      ];
      for (const fault of own) faults.push(`Member ${account.memberId}: ${fault}`);
    }
    after = batch.at(-1)?.account.memberId;
  } while (after !== undefined && faults.length < enough);
  return faults;
}
