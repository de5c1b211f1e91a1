import type { Branch } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '@/store/connection';
import { colors, spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { distanceKm, type Place } from '@/utils/branches/geo';
import { distanceText, placeText, todaysHoursText } from '@/utils/branches/wording';
import { Button } from '../Button';
import { Card } from '../Card';
import { StatusPill } from '../Pills';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Wrap } from '../Wrap';

interface BranchCardProps {
  branch: Branch;
  isFavourite: boolean;
  /** The member's position, for the distance. */
  from?: Place;
  onOpen: (screen: 'BranchDetail' | 'Booking') => void;
}

export function BranchCard({ branch, isFavourite, from, onOpen }: BranchCardProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isCramped } = useLayoutWidth();
  return (
    <Card testID="branch-card">
      <View style={[styles.head, isCramped && styles.stacked]}>
        <Touchable onPress={() => onOpen('BranchDetail')} style={!isCramped && styles.words}>
          <Text variant="section">{branch.name}</Text>
          <Text variant="caption" muted>
            {placeText(branch)}
          </Text>
          <Text variant="caption" muted>
            {todaysHoursText(branch)}
          </Text>
          {from && (
            <Text variant="label" color={colors.brandText}>
              {distanceText(distanceKm(from, branch))}
            </Text>
          )}
        </Touchable>
        <Button
          compact
          label={t('branches.book')}
          accessibilityLabel={t('branches.bookAt', { name: branch.name })}
          disabled={isOffline}
          onPress={() => onOpen('Booking')}
        />
      </View>
      <Wrap style={styles.badges}>
        {isFavourite && <StatusPill icon="heart" label={t('branches.favourite')} />}
        {branch.machineModels.map((model) => (
          <StatusPill key={model} tone="neutral" label={model} />
        ))}
      </Wrap>
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  words: { flex: 1 },
  badges: { gap: spacing.xs },
});
