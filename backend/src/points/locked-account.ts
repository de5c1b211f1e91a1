import {
  type Account,
  EMPTY_ACCOUNT,
  expire,
  move,
  type Movement,
  type MovementKind,
  replay,
} from '@karaoke/domain/ledger';
import { Refusal } from '@karaoke/domain/refusal';
import type { Instant } from '@karaoke/domain/time';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { command, query, queryOne, wholeRow } from '../db/statements';
import { pointAccounts, pointEntries } from './tables';

export type AccountRow = typeof pointAccounts.$inferSelect;

/** The bill that an entry comes from. */
export interface EntrySource {
  billId: string;
  branchId: string;
  claimCode?: string;
}

const insertAccount = command((orm, $: AccountRow) =>
  orm.insert(pointAccounts).values(wholeRow(pointAccounts, $)),
);

const updateAccount = command((orm, $: AccountRow) => {
  const { memberId, ...fields } = wholeRow(pointAccounts, $);
  return orm.update(pointAccounts).set(fields).where(eq(pointAccounts.memberId, memberId));
});

const insertEntry = command((orm, $: typeof pointEntries.$inferSelect) =>
  orm.insert(pointEntries).values(wholeRow(pointEntries, $)),
);

const selectForUpdate = queryOne((orm, $: { memberId: string }) =>
  orm.select().from(pointAccounts).where(eq(pointAccounts.memberId, $.memberId)).for('no key update'),
);

const selectHistory = query((orm, $: { memberId: string }) =>
  orm
    .select({
      kind: pointEntries.kind,
      points: pointEntries.points,
      at: pointEntries.at,
      billId: pointEntries.billId,
    })
    .from(pointEntries)
    .where(eq(pointEntries.memberId, $.memberId))
    .orderBy(pointEntries.serial),
);

/** A member's points while this transaction holds their row. It is the only writer of the ledger. */
export class LockedAccount {
  private current: Account;
  private entryCount: number;
  private readonly at: Instant;

  /** `row` must have been selected for update. Lots that are due expire at once. */
  constructor(
    private readonly tx: Transaction,
    private readonly row: AccountRow,
    now: Instant,
  ) {
    this.at = Math.max(now, row.settledAt);
    this.entryCount = row.entryCount;
    const { account, expired } = expire(row, this.at);
    this.current = account;
    if (account === row) return;
    expired.reduce((balance, movement) => this.append(movement, balance + movement.points), row.balance);
    this.save();
  }

  get memberId(): string {
    return this.row.memberId;
  }

  get account(): Account {
    return this.current;
  }

  earn(points: number, source: EntrySource): void {
    this.apply('earn', points, source);
  }

  spend(points: number, source: EntrySource): void {
    this.apply('spend', -points, source);
  }

  /** Upwards it is a lot that does not count towards rank; downwards it is taken like a spend. */
  adjust(points: number): void {
    this.apply('manual', points);
  }

  /** Gives the account what its history comes to without this bill and those voided before. */
  async undoBill(source: EntrySource): Promise<void> {
    const history = await selectHistory(this.tx, { memberId: this.memberId });
    const voided = new Set([
      source.billId,
      ...history.filter(({ kind }) => kind === 'void').map(({ billId }) => billId),
    ]);
    const standing = history.filter(({ billId }) => !voided.has(billId));
    this.become(replay(standing, this.at), 'void', source);
    this.save();
  }

  /** For a deleted member: the points are lost, and nothing is written to the account again. */
  close(): void {
    this.become(EMPTY_ACCOUNT, 'forfeit');
    this.save({ closed: true });
  }

  private apply(kind: MovementKind, points: number, source?: EntrySource): void {
    if (points < 0 && -points > this.current.balance) throw new Refusal('not_enough_points');
    this.become(move(this.current, { kind, points, at: this.at }), kind, source);
    this.save();
  }

  private become(next: Account, kind: MovementKind, source?: EntrySource): void {
    this.append({ kind, points: next.balance - this.current.balance, at: this.at }, next.balance, source);
    this.current = next;
  }

  private append({ kind, points, at }: Movement, balance: number, source?: EntrySource): number {
    insertEntry(this.tx, {
      kind,
      points,
      at,
      memberId: this.memberId,
      serial: ++this.entryCount,
      balance,
      billId: source?.billId ?? null,
      branchId: source?.branchId ?? null,
      claimCode: source?.claimCode ?? null,
    });
    return balance;
  }

  private save({ closed } = { closed: false }): void {
    const { balance, lots } = this.current;
    const { memberId, entryCount, at } = this;
    updateAccount(this.tx, {
      memberId,
      balance,
      lots,
      entryCount,
      settledAt: at,
      dueAfter: lots[0]?.lastDay ?? null,
      closed,
    });
  }
}

export function openAccount(tx: Transaction, memberId: string): void {
  insertAccount(tx, {
    memberId,
    ...EMPTY_ACCOUNT,
    entryCount: 0,
    settledAt: 0,
    dueAfter: null,
    closed: false,
  });
}

/** Locks a member's account. Undefined if the member has been deleted, perhaps while we waited. */
export async function lockAccount(
  tx: Transaction,
  memberId: string,
  now: Instant,
): Promise<LockedAccount | undefined> {
  const row = await selectForUpdate(tx, { memberId });
  return row && !row.closed ? new LockedAccount(tx, row, now) : undefined;
}

/** Locks the account of the member who is calling. */
export async function lockOwnAccount(
  tx: Transaction,
  memberId: string,
  now: Instant,
): Promise<LockedAccount> {
  const account = await lockAccount(tx, memberId, now);
  if (!account) throw new Refusal('unauthorized');
  return account;
}
