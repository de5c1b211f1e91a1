import { type BranchFilter, searchBranches } from '@karaoke/domain/branch-search';
import type { Branch } from '@karaoke/domain/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Announced } from '@/components/Announced';
import { BranchCard } from '@/components/branches/BranchCard';
import { BranchFilters } from '@/components/branches/BranchFilters';
import { CardList } from '@/components/CardList';
import { BranchMap } from '@/components/map/BranchMap';
import { PillTabs } from '@/components/Pills';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { EmptyState, QueryView } from '@/components/States';
import { Text } from '@/components/Text';
import { Wrap } from '@/components/Wrap';
import { spacing } from '@/styles/theme';
import { nearestFirst } from '@/utils/branches/geo';
import { useFavouriteIds } from '@/utils/branches/use-favourites';
import { useNearMe } from '@/utils/branches/use-near-me';
import { useQuery } from '@/utils/use-query';

const VIEWS = ['list', 'map'] as const;
const MAP_HEIGHT = 420;
const NEAREST_ON_MAP = 8;

/** Searches the saved list of all branches on the device, so it works offline too. */
export function BranchSearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const branches = useQuery('GET /branches');
  const favouriteIds = useFavouriteIds();
  const nearMe = useNearMe();
  const { position } = nearMe;
  const [filter, setFilter] = useState<BranchFilter>({});
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [pinned, setPinned] = useState<Branch[]>([]);

  const matches = useMemo(() => {
    const found = searchBranches(branches.data?.items ?? [], filter);
    return position ? nearestFirst(found, position) : found;
  }, [branches.data, filter, position]);
  const isFavourite = ({ id }: Branch): boolean => favouriteIds.includes(id);
  const listed = position
    ? matches
    : [...matches].sort((one, other) => Number(isFavourite(other)) - Number(isFavourite(one)));

  const card = (branch: Branch): ReactElement => (
    <BranchCard
      branch={branch}
      isFavourite={isFavourite(branch)}
      from={position}
      onOpen={(screen) => {
        setPinned([]);
        navigation.navigate(screen, { branchId: branch.id });
      }}
    />
  );

  const count = t('branches.count', { count: matches.length });
  const header = (
    <QueryView query={branches}>
      {({ items }) => (
        <>
          <BranchFilters
            branches={items}
            filter={filter}
            onChange={(changes) => setFilter({ ...filter, ...changes })}
            nearMe={nearMe}
            matchCount={matches.length}
          />
          <Wrap style={styles.results}>
            <Announced changesOnly words={[count]}>
              <Text variant="section">{count}</Text>
            </Announced>
            <PillTabs
              label={t('branches.view')}
              options={VIEWS.map((value) => ({ value, label: t(`branches.${value}`) }))}
              value={view}
              onChange={setView}
            />
          </Wrap>
          {matches.length === 0 && (
            <EmptyState
              icon="search"
              title={t('branches.none')}
              message={t('branches.noneHint')}
              action={{ label: t('branches.clearAll'), onPress: () => setFilter({}) }}
            />
          )}
          {matches.length > 0 && view === 'map' && (
            <BranchMap
              branches={matches}
              focus={position && matches.slice(0, NEAREST_ON_MAP)}
              height={MAP_HEIGHT}
              onSelect={setPinned}
            />
          )}
        </>
      )}
    </QueryView>
  );

  return (
    <Screen title={t('branches.title')} scroll={false}>
      <CardList
        items={view === 'list' ? listed : []}
        renderItem={card}
        header={header}
        onRefresh={branches.refresh}
      />
      <Sheet visible={pinned.length > 0} title={t('branches.detail')} onClose={() => setPinned([])}>
        {pinned.map((branch) => (
          <View key={branch.id} style={styles.pinned}>
            {card(branch)}
          </View>
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { justifyContent: 'space-between' },
  pinned: { paddingBottom: spacing.md },
});
