import { searchBranches } from '@karaoke/domain/branch-search';
import type { Branch } from '@karaoke/domain/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lastBranchId } from '@/utils/bookings/standing';
import { useBookings } from '@/utils/bookings/use-bookings';
import { useFavouriteIds } from '@/utils/branches/use-favourites';
import { placeText } from '@/utils/branches/wording';
import { useQuery } from '@/utils/use-query';
import { SearchField } from '../branches/SearchField';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { MenuRow } from '../Rows';
import { Section } from '../Section';
import { EmptyState, QueryView } from '../States';
import { Text } from '../Text';

const MOST_MATCHES = 20;

/** The last branch and the favourites, or the matches for a typed name. */
export function BranchPicker({ onPick }: { onPick: (branchId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const branches = useQuery('GET /branches');
  const favouriteIds = useFavouriteIds();
  const lastId = lastBranchId(useBookings().data?.items ?? []);

  const group = (title: string, icon: IconName, shown: Branch[]): ReactElement | false =>
    shown.length > 0 && (
      <Section title={title}>
        <Card>
          {shown.map((branch) => (
            <MenuRow
              key={branch.id}
              icon={icon}
              title={branch.name}
              subtitle={placeText(branch)}
              onPress={() => onPick(branch.id)}
            />
          ))}
        </Card>
      </Section>
    );
  const results = (matches: Branch[]): ReactElement => (
    <>
      {group(
        t('branches.count', { count: matches.length }),
        'location-outline',
        matches.slice(0, MOST_MATCHES),
      )}
      {matches.length > MOST_MATCHES && (
        <Text muted>{t('bookings.more', { count: matches.length - MOST_MATCHES })}</Text>
      )}
      {matches.length === 0 && (
        <EmptyState icon="search" title={t('branches.none')} message={t('branches.noneHint')} />
      )}
    </>
  );

  return (
    <>
      <SearchField value={q} onChange={setQ} />
      <QueryView query={branches}>
        {({ items }) =>
          q.trim() ? (
            results(searchBranches(items, { q }))
          ) : (
            <>
              {group(
                t('bookings.lastBranch'),
                'time-outline',
                items.filter(({ id }) => id === lastId),
              )}
              {group(
                t('branches.favourite'),
                'heart',
                items.filter(({ id }) => favouriteIds.includes(id)),
              )}
            </>
          )
        }
      </QueryView>
    </>
  );
}
