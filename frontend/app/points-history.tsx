import { ENTRY_TYPES, type EntryType } from '@karaoke/domain/vocabulary';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { PillTabs } from '@/components/Pills';
import { EntryRow } from '@/components/points/EntryRow';
import { BalanceBanner, PointTotalTiles } from '@/components/points/PointsSummary';
import { Screen } from '@/components/Screen';
import { EmptyState, ErrorState, LoadingState, QueryView, StaleNotice } from '@/components/States';
import { usePointEntries } from '@/utils/use-point-entries';
import { useQuery } from '@/utils/use-query';

const FILTERS = ['all', ...ENTRY_TYPES] as const;

export function PointsHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<EntryType | 'all'>('all');
  const member = useQuery('GET /me');
  const totals = useQuery('GET /me/points/totals');
  const {
    newest,
    items: entries,
    hasMore,
    loadMore,
  } = usePointEntries(filter === 'all' ? undefined : filter);
  const queries = [member, totals, newest];

  const header = (
    <>
      <StaleNotice queries={queries} />
      {member.data && <BalanceBanner member={member.data} />}
      <PointTotalTiles totals={totals.data} />
      <PillTabs
        fill
        label={t('points.filter')}
        options={FILTERS.map((value) => ({ value, label: t(`points.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryView query={newest} hideStale>
        {({ items }) =>
          items.length === 0 && (
            <EmptyState
              icon="receipt-outline"
              title={t('points.empty')}
              message={t(filter === 'all' ? 'points.emptyHint' : 'points.emptyFilterHint')}
            />
          )
        }
      </QueryView>
    </>
  );

  return (
    <Screen back title={t('points.title')} scroll={false}>
      <CardList
        testID="point-entries"
        items={entries}
        renderItem={(entry) => (
          <Card>
            <EntryRow entry={entry} />
          </Card>
        )}
        header={header}
        footer={
          hasMore &&
          (loadMore.error ? <ErrorState error={loadMore.error} onRetry={loadMore.run} /> : <LoadingState />)
        }
        onEndReached={hasMore && !loadMore.error ? loadMore.run : undefined}
        onRefresh={() => Promise.all(queries.map((query) => query.refresh()))}
      />
    </Screen>
  );
}
