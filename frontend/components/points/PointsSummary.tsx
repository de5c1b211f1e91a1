import { formatDate, formatNumber } from '@karaoke/client/format';
import type { Member, PointTotals } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/store/language';
import { colors, radii, shadows, spacing } from '@/styles/theme';
import { pointsText } from '@/utils/wording';
import { Text } from '../Text';
import { FigureTiles } from './FigureTiles';

/** A total that could not be read shows as a dash, never as 0. */
export function PointTotalTiles({ totals }: { totals?: PointTotals }): ReactElement {
  const { t } = useTranslation();
  const figures = (['earned', 'spent', 'expired'] as const).map((total) => ({
    label: t(`points.totals.${total}`),
    figure: totals ? formatNumber(totals[total]) : '–',
    note: t('points.unit'),
  }));
  return <FigureTiles figures={figures} />;
}

export function BalanceBanner({ member: { pointBalance, nextExpiry } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View accessible style={styles.banner}>
      <Text variant="label">{t('common.balance')}</Text>
      <Text variant="figure" maxFontSizeMultiplier={1.5}>
        {pointsText(pointBalance)}
      </Text>
      <Text variant="caption">{t(pointBalance < 0 ? 'points.negative' : 'points.worth')}</Text>
      {nextExpiry && (
        <Text variant="label">
          {t('points.expiring', {
            points: pointsText(nextExpiry.points),
            date: formatDate(nextExpiry.lastDay, language),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.brand,
    boxShadow: shadows.tile,
  },
});
