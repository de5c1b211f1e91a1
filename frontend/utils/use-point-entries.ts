import type { PointEntry, RouteResponse } from '@karaoke/domain/contract';
import type { EntryType } from '@karaoke/domain/vocabulary';
import { useMemo, useState } from 'react';
import { api } from './api';
import { type Action, useAction } from './use-action';
import { type Query, useQuery } from './use-query';

const OLDER_PAGE_SIZE = 200;

type Page = RouteResponse<'GET /me/points'>;

interface PointEntries {
  newest: Query<Page>;
  entries: PointEntry[];
  hasMore: boolean;
  loadMore: Action<[]>;
}

/** The newest page comes through the cache. Older ones hang on it, and are dropped when it changes. */
export function usePointEntries(type: EntryType | undefined): PointEntries {
  const newest = useQuery('GET /me/points', { query: { type } });
  const [older, setOlder] = useState<Page & { after: Page }>();
  const first = newest.data;
  const rest = older?.after === first ? older : undefined;
  const cursor = (rest ?? first)?.next;

  const loadMore = useAction(async () => {
    if (!first || !cursor) return;
    const page = await api('GET /me/points', { query: { type, cursor, limit: OLDER_PAGE_SIZE } });
    setOlder({ after: first, items: [...(rest?.items ?? []), ...page.items], next: page.next });
  });
  const entries = useMemo(() => [...(first?.items ?? []), ...(rest?.items ?? [])], [first, rest]);
  return { newest, entries, hasMore: Boolean(cursor), loadMore };
}
