import type { Member } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import { pointsText } from '@/utils/wording';
import { Meter } from '../Meter';
import { Text } from '../Text';

export function RankProgress({ member: { nextRank, lifetimePoints } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.progress}>
      <Text variant="label">
        {nextRank
          ? t('rank.toNext', {
              points: pointsText(nextRank.pointsNeeded),
              rank: t(`common.ranks.${nextRank.rankId}`),
            })
          : t('rank.atTop')}
      </Text>
      <Meter share={nextRank ? lifetimePoints / (lifetimePoints + nextRank.pointsNeeded) : 1} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
