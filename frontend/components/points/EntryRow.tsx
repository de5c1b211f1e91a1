import { formatDate, formatDateTime } from '@karaoke/client/format';
import type { PointEntry } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '@/store/language';
import { colors, spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { pointsText, signedPointsText } from '@/utils/wording';
import { IconBadge } from '../Icon';
import { Text } from '../Text';

const LOOKS = {
  earn: { name: 'add', tone: 'success' },
  spend: { name: 'wallet-outline', tone: 'brand' },
  expire: { name: 'hourglass-outline', tone: 'neutral' },
  adjust: { name: 'swap-vertical', tone: 'info' },
} as const;

export function EntryRow({ entry }: { entry: PointEntry }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCramped } = useLayoutWidth();
  const kind = t(`points.kinds.${entry.cause ?? entry.type}`);
  return (
    <View accessible testID="point-entry" style={styles.row}>
      <IconBadge {...LOOKS[entry.type]} size={36} round />
      <View style={styles.lines}>
        <View style={[styles.line, isCramped && styles.stacked]}>
          <Text variant="label" style={styles.shrink}>
            {entry.branchName ? t('points.kindAt', { kind, branch: entry.branchName }) : kind}
          </Text>
          <Text
            variant="section"
            color={entry.points > 0 ? colors.success : colors.text}
            style={styles.amount}
          >
            {signedPointsText(entry.points)}
          </Text>
        </View>
        <View style={[styles.line, styles.wrap]}>
          <Text variant="caption" muted>
            {formatDateTime(entry.at, language)}
          </Text>
          <Text variant="caption" muted>
            {t('points.balanceAfter', { points: pointsText(entry.balance) })}
          </Text>
        </View>
        {entry.expiresAt && (
          <Text variant="caption" muted>
            {t('points.validUntil', { date: formatDate(entry.expiresAt, language) })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1 },
  line: { flexDirection: 'row', justifyContent: 'space-between', columnGap: spacing.sm },
  stacked: { flexDirection: 'column' },
  wrap: { flexWrap: 'wrap' },
  shrink: { flexShrink: 1 },
  amount: { flexShrink: 0 },
});
