import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@karaoke/domain/refusal';
import { type branches, catalogVersion, type coupons } from '../catalog/tables';
import type { Queryable, Transaction } from '../db/database';
import type { Context, StaffCaller } from '../http/call';
import { found } from '../http/records';
import { digest } from '../secrets';
import { logAction } from '../staff/log';
import { changesBetween } from './changes';

export type Desk = Context & StaffCaller;
export type Versioned<Content> = Content & { version: string };

/** Something that an operator edits as a whole. */
export interface Editable<Content> {
  /** What the log calls it: `branch` gives `branch.edit`. */
  subject: string;
  id: string;
  read(db: Queryable): Promise<Content | undefined>;
  /** Refuses what would break something. */
  write(tx: Transaction, next: Content, before: Content | undefined): Promise<void>;
}

/** Give it a record as the database returns it, which fixes the order of its keys. */
export function versionOf(stored: object): string {
  return digest(JSON.stringify(stored)).slice(0, 22);
}

export function versioned<Content extends object>(stored: Content): Versioned<Content> {
  return { ...stored, version: versionOf(stored) };
}

export function checkVersion(stored: object, version: string): void {
  if (version !== versionOf(stored)) throw new Refusal('edit_conflict');
}

/** Operators' edits run one at a time, so a check across records still holds at the commit. Readers never wait. */
export function inTurn<Result>({ db }: Desk, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
  return db.transaction(async (tx) => {
    await tx.orm.select().from(catalogVersion).for('update');
    return work(tx);
  });
}

export async function idsIn(
  { orm }: Queryable,
  table: typeof branches | typeof coupons,
): Promise<Set<string>> {
  return new Set((await orm.select({ id: table.id }).from(table)).map(({ id }) => id));
}

export async function show<Content extends object>(
  db: Queryable,
  record: Editable<Content>,
): Promise<Versioned<Content>> {
  return versioned(found(await record.read(db)));
}

export function create<Content extends object>(
  desk: Desk,
  record: Editable<Content>,
  content: Content,
): Promise<Versioned<Content>> {
  return inTurn(desk, async (tx) => {
    if (await record.read(tx))
      throw new Refusal('already_exists', { field: 'id', detail: 'That id is taken' });
    await record.write(tx, content, undefined);
    const details = { changes: changesBetween({}, content) };
    logAction(tx, desk, { action: `${record.subject}.create`, subjectId: record.id, details });
    return show(tx, record);
  });
}

/** Saving what is already there succeeds whatever the version, so a lost reply can be retried. */
export function save<Content extends object>(
  desk: Desk,
  record: Editable<Content>,
  { version, ...fields }: Versioned<NoInfer<Content>>,
): Promise<Versioned<Content>> {
  const next = fields as Content;
  return inTurn(desk, async (tx) => {
    const before = found(await record.read(tx));
    if (isDeepStrictEqual(before, next)) return versioned(before);
    checkVersion(before, version);
    await record.write(tx, next, before);
    const after = found(await record.read(tx));
    const details = { changes: changesBetween(before, after) };
    logAction(tx, desk, { action: `${record.subject}.edit`, subjectId: record.id, details });
    return versioned(after);
  });
}

export function remove<Content extends object>(
  desk: Desk,
  record: Editable<Content>,
  erase: (tx: Transaction) => Promise<void>,
): Promise<void> {
  return inTurn(desk, async (tx) => {
    const changes = changesBetween(found(await record.read(tx)), {});
    await erase(tx);
    logAction(tx, desk, { action: `${record.subject}.delete`, subjectId: record.id, details: { changes } });
  });
}
