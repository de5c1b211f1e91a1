import type { BranchRecord } from '@karaoke/domain/branch';
import type { Coupon } from '@karaoke/domain/contract';
import { PREFECTURE_NAMES, type Prefecture } from '@karaoke/domain/prefectures';
import type { RankRules } from '@karaoke/domain/rank';
import { Refusal } from '@karaoke/domain/refusal';
import type { Tariff } from '@karaoke/domain/room-charge';
import type { IsoDate } from '@karaoke/domain/time';
import { sql } from 'drizzle-orm';
import type { Database, Queryable } from '../db/database';
import { queryOne } from '../db/statements';
import { branches, catalogVersion, chainSettings, coupons, extraHolidays, ranks } from './tables';

/** What the back office edits and every request reads. Shared between requests: never change it. */
export interface Catalog {
  version: string;
  settings: typeof chainSettings.$inferSelect;
  ranks: RankRules;
  extraHolidays: ReadonlySet<IsoDate>;
  coupons: ReadonlyMap<string, Coupon>;
  /** North to south. */
  branches: ReadonlyMap<string, BranchRecord>;
}

/** Select this beside a session, and the request learns at no cost whether the cached catalog still holds. */
export const CURRENT_VERSION = sql<string>`(select version from ${catalogVersion})`;

const readVersion = queryOne((orm) => orm.select().from(catalogVersion));
const cache = new WeakMap<Database, { version: string; catalog: Promise<Catalog> }>();

function northToSouth(one: BranchRecord, other: BranchRecord): number {
  const place = (branch: BranchRecord): number => PREFECTURE_NAMES.indexOf(branch.prefecture as Prefecture);
  return place(one) - place(other);
}

async function load({ orm }: Queryable, version: string): Promise<Catalog> {
  const [[settings], [lowestRank, ...higherRanks], holidayRows, couponRows, branchRows] = await Promise.all([
    orm.select().from(chainSettings),
    orm.select().from(ranks).orderBy(ranks.minLifetimePoints),
    orm.select().from(extraHolidays),
    orm.select().from(coupons).orderBy(coupons.validTo, coupons.id),
    orm.select().from(branches).orderBy(branches.id),
  ]);
  if (!settings || !lowestRank) throw new Error("The chain's settings or ranks are missing");
  return {
    version,
    settings,
    ranks: [lowestRank, ...higherRanks],
    extraHolidays: new Set(holidayRows.map(({ date }) => date)),
    coupons: new Map(couponRows.map((coupon) => [coupon.id, coupon])),
    branches: new Map(branchRows.sort(northToSouth).map((branch) => [branch.id, branch])),
  };
}

/** The catalog at this version or a later one. */
export function catalogAt(db: Database, version: string): Promise<Catalog> {
  const cached = cache.get(db);
  if (cached?.version === version) return cached.catalog;
  const catalog = load(db, version);
  cache.set(db, { version, catalog });
  catalog.catch(() => cache.delete(db));
  return catalog;
}

export async function currentCatalog(db: Database): Promise<Catalog> {
  const row = await readVersion(db, {});
  if (!row) throw new Error("The catalog's version is missing");
  return catalogAt(db, row.version);
}

export function branchIn(catalog: Catalog, branchId: string): BranchRecord {
  const branch = catalog.branches.get(branchId);
  if (!branch) throw new Refusal('not_found', { detail: 'No such branch' });
  return branch;
}

export function branchNameIn(catalog: Catalog, branchId: string): string {
  return catalog.branches.get(branchId)?.name ?? branchId;
}

export function tariffIn(catalog: Catalog, branchId: string): Tariff {
  return { branch: branchIn(catalog, branchId), extraHolidays: catalog.extraHolidays };
}
