import InboxOutlined from '@mui/icons-material/InboxOutlined';
import { Button, Paper, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { useWords } from '../wording';
import { Failure } from './Failure';

export type Column<Item> = [header: string, cell: (item: Item) => ReactNode, align?: 'right'];

interface Props<Item> {
  columns: Column<Item>[];
  /** What to say when there are no rows. */
  empty: string;
}

export function PlainTable<Item>({ columns, empty, items }: Props<Item> & { items: Item[] }): ReactNode {
  if (items.length === 0) return <EmptyState icon={<InboxOutlined />} message={empty} />;
  return (
    <Paper sx={{ overflow: 'hidden' }}>
      <Table
        sx={{
          '& td': { py: 1.5, verticalAlign: 'top', overflowWrap: 'anywhere' },
          '& th': { whiteSpace: 'nowrap' },
        }}
      >
        <TableHead>
          <TableRow>
            {columns.map(([header, , align]) => (
              <TableCell key={header} align={align}>
                {header}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {items.map((item, index) => (
            <TableRow key={index}>
              {columns.map(([header, cell, align]) => (
                <TableCell key={header} align={align}>
                  {cell(item)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Paper>
  );
}

interface PagedProps<Item> extends Props<Item> {
  queryKey: unknown[];
  readPage: (cursor: string | undefined) => Promise<{ items: Item[]; next: string | null }>;
}

/** A table that grows by a page at a time. */
export function PagedTable<Item>({ queryKey, readPage, ...table }: PagedProps<Item>): ReactNode {
  const t = useWords();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });
  return (
    <Loaded query={query}>
      {({ pages }) => (
        <>
          <PlainTable {...table} items={pages.flatMap(({ items }) => items)} />
          {query.isFetchNextPageError && <Failure error={query.error} />}
          {query.hasNextPage && (
            <Button disabled={query.isFetching} onClick={() => query.fetchNextPage()}>
              {t('older')}
            </Button>
          )}
        </>
      )}
    </Loaded>
  );
}
