import type { ClaimResult } from '@karaoke/domain/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '@/styles/theme';
import { useReducedMotion } from '@/utils/use-reduced-motion';
import { Announced } from '../Announced';
import { Button } from '../Button';
import { Card } from '../Card';
import { deferredMotion } from '../motion/deferred-motion';
import { Benefits } from '../rank/Benefits';
import { RankEmblem } from '../rank/RankBadge';
import { Text } from '../Text';

export function RankUp({ rankId, perks }: NonNullable<ClaimResult['rankUp']>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStill = useReducedMotion();
  const { module: motion } = deferredMotion.useModule(!isStill);
  const emblem = <RankEmblem rankId={rankId} size={88} />;
  const title = t('claim.rankUp', { rank: t(`common.ranks.${rankId}`) });
  return (
    <Card style={styles.card}>
      {motion && !isStill ? <motion.Celebration>{emblem}</motion.Celebration> : emblem}
      <Announced words={[title]}>
        <Text variant="title" heading={2} centered>
          {title}
        </Text>
      </Announced>
      <Benefits lines={[t('claim.higherRate')]} perks={perks} />
      {perks.length > 0 && (
        <Button
          kind="secondary"
          compact
          label={t('claim.seePerks')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Coupons' }, { pop: true })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingTop: spacing.xl,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.tintLight,
  },
});
