import type { PointEntry, RouteResponse } from '@karaoke/domain/contract';
import type { EntryType } from '@karaoke/domain/vocabulary';
import { api } from './api';
import { type Pages, usePages } from './use-pages';
import { type Query, useQuery } from './use-query';

const OLDER_PAGE_SIZE = 200;

export function usePointEntries(
  type: EntryType | undefined,
): Pages<PointEntry> & { newest: Query<RouteResponse<'GET /me/points'>> } {
  const newest = useQuery('GET /me/points', { query: { type } });
  const pages = usePages(newest.data, (cursor) =>
    api('GET /me/points', { query: { type, cursor, limit: OLDER_PAGE_SIZE } }),
  );
  return { ...pages, newest };
}
