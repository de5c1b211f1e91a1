import type { PointEntry, PointTotals } from '@karaoke/domain/contract';
import { type Account, expire, lastDayOf, type MovementKind } from '@karaoke/domain/ledger';
import { toIso } from '@karaoke/domain/time';
import type { EntryType } from '@karaoke/domain/vocabulary';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import { branchNameIn, type Catalog } from '../catalog/catalog';
import { query, queryOne } from '../db/statements';
import type { Context } from '../http/call';
import { lockAccount } from './locked-account';
import { pointEntries } from './tables';

const NEWEST = 2 ** 31 - 1;

const TYPE_OF_KIND: Record<MovementKind, EntryType> = {
  earn: 'earn',
  spend: 'spend',
  expire: 'expire',
  manual: 'adjust',
  void: 'adjust',
  forfeit: 'adjust',
};
const KINDS = Object.keys(TYPE_OF_KIND) as MovementKind[];

interface Holder {
  memberId: string;
  account: Account;
}

const selectPage = query(
  (orm, $: { memberId: string; before: number; kinds: MovementKind[]; limit: number }) =>
    orm
      .select()
      .from(pointEntries)
      .where(
        and(
          eq(pointEntries.memberId, $.memberId),
          lt(pointEntries.serial, $.before),
          sql`${pointEntries.kind} = any(${$.kinds})`,
        ),
      )
      .orderBy(desc(pointEntries.serial))
      .limit($.limit),
);

function totalOf(kind: MovementKind): SQL<number> {
  return sql`abs(coalesce(sum(${pointEntries.points}) filter (where ${pointEntries.kind} = ${kind}), 0))`.mapWith(
    Number,
  );
}

const selectTotals = queryOne((orm, $: { memberId: string }) =>
  orm
    .select({ earned: totalOf('earn'), spent: totalOf('spend'), expired: totalOf('expire') })
    .from(pointEntries)
    .where(eq(pointEntries.memberId, $.memberId)),
);

function entryView(catalog: Catalog, row: typeof pointEntries.$inferSelect): PointEntry {
  const { memberId, serial, kind, points, balance, at, branchId, claimCode } = row;
  return {
    id: `${memberId}:${serial}`,
    memberId,
    type: TYPE_OF_KIND[kind],
    points,
    balance,
    at: toIso(at),
    expiresAt: points > 0 && kind !== 'void' ? lastDayOf(at) : null,
    billClaimCode: claimCode,
    branchName: branchId && branchNameIn(catalog, branchId),
    cause: kind === 'void' || kind === 'manual' ? kind : null,
  };
}

/** Writes any expiry that is due, so that the entries about to be read add up to the balance. */
async function settle({ db, now }: Context, { memberId, account }: Holder): Promise<void> {
  if (expire(account, now).expired.length > 0) await db.transaction((tx) => lockAccount(tx, memberId, now));
}

export async function listEntries(
  context: Context,
  holder: Holder,
  { cursor = NEWEST, limit, type }: { cursor?: number; limit: number; type?: EntryType },
): Promise<{ items: PointEntry[]; next: string | null }> {
  await settle(context, holder);
  const kinds = KINDS.filter((kind) => !type || TYPE_OF_KIND[kind] === type);
  const rows = await selectPage(context.db, {
    memberId: holder.memberId,
    before: cursor,
    kinds,
    limit: limit + 1,
  });
  return {
    items: rows.slice(0, limit).map((row) => entryView(context.catalog, row)),
    next: rows.length > limit ? String(rows[limit - 1]?.serial) : null,
  };
}

export async function totalEntries(context: Context, holder: Holder): Promise<PointTotals> {
  await settle(context, holder);
  return (
    (await selectTotals(context.db, { memberId: holder.memberId })) ?? { earned: 0, spent: 0, expired: 0 }
  );
}
