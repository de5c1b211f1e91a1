import type { Rank } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/styles/theme';
import { multiplierText, pointsText } from '@/utils/wording';
import { Card } from '../Card';
import { StatusPill } from '../Pills';
import { Text } from '../Text';
import { Benefits } from './Benefits';
import { RankEmblem } from './RankBadge';

const OWN_PILL = { ink: colors.onBrand, ground: colors.brand };

export function TierCard({ rank, isOwn }: { rank: Rank; isOwn: boolean }): ReactElement {
  const { t } = useTranslation();
  const multiplier = multiplierText(rank.earnMultiplier);
  return (
    <Card testID={`tier-${rank.id}`} style={isOwn && styles.own}>
      {isOwn && (
        <View style={styles.ownPill}>
          <StatusPill label={t('rank.yours')} palette={OWN_PILL} />
        </View>
      )}
      <View style={styles.head}>
        <RankEmblem rankId={rank.id} size={44} />
        <View style={styles.name}>
          <Text variant="header" heading={2}>
            {t(`common.ranks.${rank.id}`)}
          </Text>
          <Text variant="caption" muted>
            {rank.minLifetimePoints > 0
              ? t('rank.from', { points: pointsText(rank.minLifetimePoints) })
              : t('rank.fromJoining')}
          </Text>
        </View>
        <Text variant="figure" color={colors.brandText}>
          ×{multiplier}
        </Text>
      </View>
      <Benefits lines={[t('rank.earns', { multiplier }), t('rank.memberPrices')]} perks={rank.perks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  own: { marginTop: spacing.sm, borderWidth: 2, borderColor: colors.brand },
  ownPill: { alignSelf: 'center', marginTop: -spacing.lg - spacing.md, marginBottom: -spacing.xs },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  name: { flexGrow: 1, maxWidth: '100%' },
});
