import { couponTitle } from '@karaoke/client/coupon-wording';
import type { Coupon } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/store/language';
import { colors, spacing } from '@/styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** What a rank brings, each with a green tick: the given lines, then its perk coupons. */
export function Benefits({ lines = [], perks }: { lines?: string[]; perks: Coupon[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const perkLines = perks.map((perk) => t('rank.perk', { title: couponTitle(perk, language) }));
  return (
    <View role="list" style={styles.list}>
      {[...lines, ...perkLines].map((line, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Icon name="checkmark-circle" color={colors.success} />
          <Text style={styles.words}>{line}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'stretch', gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1 },
});
