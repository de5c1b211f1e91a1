import { useMemo, useState } from 'react';
import { type Action, useAction } from './use-action';

interface Page<Item> {
  items: Item[];
  next: string | null;
}

export interface Pages<Item> {
  items: Item[];
  hasMore: boolean;
  loadMore: Action<[]>;
}

/** The first page comes through the cache. Later ones hang on it, and are dropped when it changes. */
export function usePages<Item>(
  first: Page<Item> | undefined,
  fetchPage: (cursor: string) => Promise<Page<Item>>,
): Pages<Item> {
  const [later, setLater] = useState<Page<Item> & { after: Page<Item> }>();
  const rest = later?.after === first ? later : undefined;
  const cursor = (rest ?? first)?.next;

  const loadMore = useAction(async () => {
    if (!first || !cursor) return;
    const page = await fetchPage(cursor);
    setLater({ after: first, items: [...(rest?.items ?? []), ...page.items], next: page.next });
  });
  const items = useMemo(() => [...(first?.items ?? []), ...(rest?.items ?? [])], [first, rest]);
  return { items, hasMore: Boolean(cursor), loadMore };
}
