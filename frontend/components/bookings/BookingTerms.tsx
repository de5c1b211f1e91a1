import { formatYen } from '@karaoke/client/format';
import { changeDeadline } from '@karaoke/domain/booking';
import type { Estimate } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '@/store/clock';
import { colors, radii, spacing } from '@/styles/theme';
import { momentText } from '@/utils/bookings/wording';
import { Notice } from '../Notice';
import { Text } from '../Text';

interface BookingTermsProps {
  estimate: Estimate;
  startAt: string;
  /** The stay, below the warnings so that a small screen never hides those. */
  children: ReactNode;
}

/** What the member should know before confirming: the limits on minors, the charge and the cut-off. */
export function BookingTerms({ estimate, startAt, children }: BookingTermsProps): ReactElement {
  const { t } = useTranslation();
  const { memberYen, regularYen } = estimate;
  const deadline = changeDeadline(Date.parse(startAt));
  const isFinal = serverNow() > deadline;
  return (
    <>
      {estimate.minorsNotice && <Notice tone="brand" message={t('bookings.minors')} />}
      {isFinal && (
        <Notice tone="brand" message={t('bookings.startsSoon', { minutes: BOOKING.changeCutOffMinutes })} />
      )}
      {children}
      {memberYen === null ? (
        <Notice message={t('bookings.noEstimate')} />
      ) : (
        <View accessible style={styles.total}>
          <Text variant="label" color={colors.success}>
            {t('bookings.estimate')}
          </Text>
          <Text variant="figure" color={colors.success}>
            {formatYen(memberYen)}
          </Text>
          <Text variant="caption" color={colors.success} centered>
            {regularYen !== null && regularYen > memberYen
              ? `${t('bookings.saving', { yen: formatYen(regularYen - memberYen) })}\n`
              : ''}
            {t('bookings.estimateNote')}
          </Text>
        </View>
      )}
      <Text variant="caption" muted>
        {isFinal ? '' : `${t('bookings.changeUntil', { deadline: momentText(deadline) })}\n`}
        {t('bookings.noShowRule', { minutes: BOOKING.noShowMinutes })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.successTint,
  },
});
