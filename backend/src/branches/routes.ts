import { type BranchRecord, machineModelsOf } from '@karaoke/domain/branch';
import { searchBranches } from '@karaoke/domain/branch-search';
import type { Branch, RouteResponse } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import { and, eq } from 'drizzle-orm';
import { branchIn, type Catalog } from '../catalog/catalog';
import { query, wholeRow } from '../db/statements';
import type { Handlers } from '../http/call';
import { packed } from '../http/packed';
import { whole } from '../http/records';
import { favourites } from './tables';

type Favourite = typeof favourites.$inferSelect;

const listFavourites = query((orm, $: { memberId: string }) =>
  orm.select({ branchId: favourites.branchId }).from(favourites).where(eq(favourites.memberId, $.memberId)),
);

const addFavourite = query((orm, $: Favourite) =>
  orm.insert(favourites).values(wholeRow(favourites, $)).onConflictDoNothing(),
);

const removeFavourite = query((orm, $: Favourite) =>
  orm.delete(favourites).where(and(eq(favourites.memberId, $.memberId), eq(favourites.branchId, $.branchId))),
);

function branchView({ rooms, prices, menu, fridayIsWeekend, ...branch }: BranchRecord): Branch {
  return { ...branch, machineModels: machineModelsOf(rooms), roomCount: rooms.length };
}

type Directory = RouteResponse<'GET /branches'>;

const directories = new WeakMap<Catalog, Directory>();

/** A branch without rooms is not open yet, or has closed. */
function directoryOf(catalog: Catalog): Directory {
  const directory =
    directories.get(catalog) ??
    packed(whole([...catalog.branches.values()].filter(({ rooms }) => rooms.length > 0).map(branchView)));
  directories.set(catalog, directory);
  return directory;
}

export const branchHandlers = {
  'GET /chain': ({ catalog }) => ({ name: catalog.settings.name }),

  'GET /branches': ({ catalog, query }) => {
    const directory = directoryOf(catalog);
    const matching = searchBranches(directory.items, query);
    return matching.length === directory.items.length ? directory : whole(matching);
  },

  'GET /branches/:id': ({ catalog, params }) => {
    const branch = branchIn(catalog, params.id);
    const { fridayIsWeekend, prices, menu, rooms } = branch;
    const maxPartySize = Math.min(BOOKING.maxPartySize, Math.max(0, ...rooms.map((room) => room.capacity)));
    return { ...branchView(branch), fridayIsWeekend, maxPartySize, prices, menu };
  },

  'GET /me/favourites': async ({ db, profile }) => whole(await listFavourites(db, { memberId: profile.id })),

  'PUT /me/favourites/:id': async ({ db, catalog, profile, params }) => {
    await addFavourite(db, { memberId: profile.id, branchId: branchIn(catalog, params.id).id });
  },

  'DELETE /me/favourites/:id': async ({ db, profile, params }) => {
    await removeFavourite(db, { memberId: profile.id, branchId: params.id });
  },
} satisfies Partial<Handlers>;
