import { ApiError } from '@karaoke/client/api';
import { searchKey } from '@karaoke/domain/input/text';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { DataProvider, GetListParams, GetListResult, RaRecord } from 'react-admin';
import { useParams } from 'react-router';
import { api } from '../api';

/** For the calls that go through every branch. */
export const LONG_CALL = { timeoutMs: 120_000 };

async function listBranches(): Promise<RaRecord[]> {
  return (await api('GET /office/branches')).items;
}

async function listCoupons(): Promise<RaRecord[]> {
  return (await api('GET /office/coupons')).items;
}

async function listStaff(): Promise<RaRecord[]> {
  const [{ items }, branches] = await Promise.all([api('GET /office/staff'), listBranches()]);
  const names = new Map(branches.map(({ id, name }) => [id, name]));
  return items.map((staff) => ({ ...staff, branchName: names.get(staff.branchId ?? '') }));
}

const LISTS = {
  branches: { read: listBranches, searched: ['id', 'name', 'prefecture', 'area'] },
  coupons: { read: listCoupons, searched: ['id', 'title', 'titleEn'] },
  staff: { read: listStaff, searched: ['login', 'branchId', 'branchName'] },
};
export type ListName = keyof typeof LISTS;

/** These lists come whole, so they are searched, sorted and paged here. Unsorted, they keep the server's order. */
async function getList(
  resource: string,
  { filter, sort, pagination }: GetListParams,
): Promise<GetListResult> {
  const { read, searched } = LISTS[resource as ListName];
  const wanted = searchKey(String(filter.q ?? ''));
  const rows = (await read()).filter((row) =>
    searched.some((field) => searchKey(row[field] ?? '').includes(wanted)),
  );
  if (sort) {
    const { compare } = new Intl.Collator('ja', { numeric: true });
    const sign = sort.order === 'ASC' ? 1 : -1;
    rows.sort((one, other) => sign * compare(String(one[sort.field] ?? ''), String(other[sort.field] ?? '')));
  }
  const { page = 1, perPage = rows.length } = pagination ?? {};
  return { data: rows.slice((page - 1) * perPage, page * perPage), total: rows.length };
}

/** Lists are all that react-admin fetches. Forms call the typed client, to keep versions and faults typed. */
export const dataProvider = { getList } as DataProvider;

/** What a form starts from. It is read once, since a background refresh would wipe what has been typed. */
export function useSnapshot<Data>(key: unknown[], read: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey: ['snapshot', ...key], queryFn: read, staleTime: Infinity, gcTime: 0 });
}

interface Choice {
  id: string;
  name: string;
}

export function useChoices(list: 'branches' | 'coupons'): UseQueryResult<Choice[]> {
  return useQuery({
    queryKey: ['choices', list],
    queryFn: async () =>
      (await LISTS[list].read()).map(({ id, name, title }) => ({
        id: String(id),
        name: `${name ?? title} (${id})`,
      })),
  });
}

/** The snapshot of the record that the address names, from a list that comes whole. */
export function useListed<Item extends { id: string }>(
  list: ListName,
  read: () => Promise<{ items: Item[] }>,
): UseQueryResult<Item> {
  const { id } = useParams();
  return useSnapshot([list, id], async () => {
    const record = (await read()).items.find((each) => each.id === id);
    if (!record) throw new ApiError(`GET /office/${list}`, 'not_found', 404);
    return record;
  });
}
