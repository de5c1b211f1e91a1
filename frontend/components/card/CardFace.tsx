import type { Member } from '@karaoke/domain/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '@/styles/theme';
import { pointsText } from '@/utils/wording';
import { Icon } from '../Icon';
import { RankBadge } from '../rank/RankBadge';
import { Text } from '../Text';

/** The orange card around the code, which is its child. */
export function CardFace({ member, children }: { member?: Member; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <View style={styles.caption}>
          <Icon name="mic" size={18} />
          <Text variant="label" style={styles.shrink}>
            {t('card.caption')}
          </Text>
        </View>
        {member && <RankBadge rankId={member.rankId} />}
      </View>
      <View style={styles.panel}>{children}</View>
      {member && (
        <>
          <Text variant="title" centered>
            {t('card.holder', { name: member.displayName })}
          </Text>
          <View style={styles.pairs}>
            <Pair label={t('card.memberNo')} value={member.memberNo} />
            <Pair label={t('common.balance')} value={pointsText(member.pointBalance)} />
          </View>
        </>
      )}
    </View>
  );
}

function Pair({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.pair}>
      <Text variant="caption">{label}</Text>
      <Text variant="section" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.brand,
    boxShadow: shadows.tile,
  },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  panel: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  pairs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexGrow: 1, alignItems: 'center' },
});
