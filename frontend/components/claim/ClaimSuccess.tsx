import { formatYen } from '@karaoke/client/format';
import type { ClaimResult } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors, spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { multiplierText, pointsText, signedPointsText } from '@/utils/wording';
import { Announced } from '../Announced';
import { Card } from '../Card';
import { IconBadge } from '../Icon';
import { RankProgress } from '../rank/RankProgress';
import { FigureRow, MenuRow } from '../Rows';
import { Text } from '../Text';
import { RankUp } from './RankUp';

export function ClaimSuccess({ result }: { result: ClaimResult }): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayoutWidth();
  const { claimedCount, places } = result;
  const multiplier = multiplierText(result.earnMultiplier);
  const earned = signedPointsText(result.points);
  return (
    <>
      <Announced role="status" words={[t('claim.earned'), earned]} style={styles.earned}>
        {!result.rankUp && <IconBadge name="checkmark" tone="success" size={72} round />}
        <Text variant="section" heading={2} centered>
          {t('claim.earned')}
        </Text>
        <Text
          variant={isCramped ? 'figure' : 'hero'}
          maxFontSizeMultiplier={1.4}
          color={colors.success}
          centered
          testID="points-earned"
        >
          {earned}
        </Text>
      </Announced>
      {result.rankUp && <RankUp {...result.rankUp} />}
      <Card>
        <FigureRow
          label={t('claim.billAt', { branch: result.branchName })}
          value={formatYen(result.totalYen)}
        />
        <FigureRow
          label={t('claim.rate', { rank: t(`common.ranks.${result.earnedAsRankId}`) })}
          value={`×${multiplier}`}
        />
        <Text variant="caption" muted>
          {t('claim.sum', {
            total: formatYen(result.totalYen),
            multiplier,
            points: pointsText(result.points),
          })}
        </Text>
        <Divider />
        <FigureRow label={t('claim.newBalance')} value={pointsText(result.member.pointBalance)} />
        <RankProgress member={result.member} />
      </Card>
      <Card>
        <MenuRow
          icon="people"
          title={t(claimedCount <= places ? 'claim.guests' : 'claim.guestsBeyondPlaces', {
            claimed: claimedCount,
            count: places,
          })}
          subtitle={claimedCount < places ? t('claim.passOn') : undefined}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  earned: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.sm },
});
