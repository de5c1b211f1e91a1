import { isDeepStrictEqual } from 'node:util';
import type { BranchRecord } from '@karaoke/domain/branch';
import type { BranchSummary, Fault } from '@karaoke/domain/contract';
import { branchFaults, needFaults, type RoomNeed } from '@karaoke/domain/office/branch-faults';
import { refusalOf, refuseFaults } from '@karaoke/domain/office/faults';
import { guestsOf } from '@karaoke/domain/stays';
import type { Instant } from '@karaoke/domain/time';
import { and, type Column, eq, gt, isNull, or, type SQL, sql } from 'drizzle-orm';
import { bills } from '../bills/tables';
import { bookings, roomHolds } from '../bookings/tables';
import { branches, coupons } from '../catalog/tables';
import type { Queryable, Transaction } from '../db/database';
import { offeredRow } from '../db/statements';
import { staff } from '../staff/tables';
import { type Desk, type Editable, remove } from './editing';

export interface BranchEdit {
  before: BranchRecord | undefined;
  after: BranchRecord;
}

/** Keeps a statement well below PostgreSQL's limit on parameters. */
const ROWS_PER_WRITE = 500;

function isAnyOf(column: Column, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)})`;
}

export function readBranches({ orm }: Queryable, ids: readonly string[]): Promise<BranchRecord[]> {
  return orm.select().from(branches).where(isAnyOf(branches.id, ids)).orderBy(branches.id);
}

/** Only an edit of rooms or hours can take anything from those who hold a room. */
function touchesRooms({ before, after }: BranchEdit): boolean {
  return !isDeepStrictEqual([before?.rooms, before?.hours], [after.rooms, after.hours]);
}

/** Takes the lock that booking and seating take, so nobody gets a room between the check and the commit. */
async function lockNeeds(
  { orm }: Transaction,
  edits: readonly BranchEdit[],
  now: Instant,
): Promise<Map<string, RoomNeed[]>> {
  const idOf = ({ after }: BranchEdit): string => after.id;
  await orm
    .select({ id: branches.id })
    .from(branches)
    .where(isAnyOf(branches.id, edits.map(idOf)))
    .orderBy(branches.id)
    .for('no key update');
  const ids = edits.filter(touchesRooms).map(idOf);
  const rows = await orm
    .select({ hold: roomHolds, partySize: bookings.partySize, stays: bills.stays })
    .from(roomHolds)
    .leftJoin(bookings, eq(bookings.id, roomHolds.holderId))
    .leftJoin(bills, eq(bills.id, roomHolds.holderId))
    .where(and(isAnyOf(roomHolds.branchId, ids), or(isNull(roomHolds.lapsesAt), gt(roomHolds.lapsesAt, now))))
    .orderBy(roomHolds.startAt);
  const needs = new Map<string, RoomNeed[]>(ids.map((id) => [id, []]));
  for (const { hold, partySize, stays } of rows)
    needs.get(hold.branchId)?.push({ ...hold, guests: partySize ?? guestsOf(stays ?? []) });
  return needs;
}

/** Locks the branches, and finds all that speaks against these edits. */
export async function checkBranches(
  tx: Transaction,
  edits: readonly BranchEdit[],
  now: Instant,
): Promise<(Fault & { branchId: string })[]> {
  const needs = await lockNeeds(tx, edits, now);
  return edits.flatMap(({ before, after }) =>
    [...branchFaults(after), ...needFaults(before ?? after, after, needs.get(after.id) ?? [], now)].map(
      (fault) => ({
        ...fault,
        branchId: after.id,
      }),
    ),
  );
}

export async function writeBranches({ orm }: Transaction, records: readonly BranchRecord[]): Promise<void> {
  for (let start = 0; start < records.length; start += ROWS_PER_WRITE) {
    await orm
      .insert(branches)
      .values(records.slice(start, start + ROWS_PER_WRITE))
      .onConflictDoUpdate({ target: branches.id, set: offeredRow(branches, 'id') });
  }
}

export function editableBranch(id: string, now: Instant): Editable<BranchRecord> {
  return {
    subject: 'branch',
    id,
    read: async (db) => (await readBranches(db, [id]))[0],
    async write(tx, after, before) {
      refuseFaults(await checkBranches(tx, [{ before, after }], now));
      await writeBranches(tx, [
        { ...after, hours: after.hours.toSorted((one, other) => one.day - other.day) },
      ]);
    },
  };
}

export function deleteBranch(desk: Desk, id: string): Promise<void> {
  return remove(desk, editableBranch(id, desk.now), async ({ orm }) => {
    await orm.select({ id: branches.id }).from(branches).where(eq(branches.id, id)).for('update');
    const uses = await Promise.all([
      ...[staff, bookings, bills].map((table) =>
        orm.select({ id: table.id }).from(table).where(eq(table.branchId, id)).limit(1),
      ),
      orm
        .select({ id: coupons.id })
        .from(coupons)
        .where(sql`${coupons.branchIds} @> jsonb_build_array(${id}::text)`),
    ]);
    if (uses.flat().length > 0) throw refusalOf([{ kind: 'branch_in_use' }]);
    await orm.delete(branches).where(eq(branches.id, id));
  });
}

export function branchSummary({
  id,
  name,
  prefecture,
  area,
  rooms,
  prices,
  menu,
}: BranchRecord): BranchSummary {
  return {
    id,
    name,
    prefecture,
    area,
    roomCount: rooms.length,
    priceCount: prices.length,
    menuCount: menu.length,
  };
}
