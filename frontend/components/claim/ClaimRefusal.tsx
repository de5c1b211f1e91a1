import { ApiError } from '@karaoke/client/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '@/styles/theme';
import { pointsText } from '@/utils/wording';
import { Announced } from '../Announced';
import { IconBadge } from '../Icon';
import { Text } from '../Text';

const LOOKS = {
  already_claimed: { name: 'checkmark-done', tone: 'info' },
  bill_voided: { name: 'close-circle-outline', tone: 'error' },
  claim_period_ended: { name: 'time-outline', tone: 'error' },
  claim_places_taken: { name: 'people-outline', tone: 'error' },
} as const;

/** A refusal that neither retyping nor retrying would change. */
export type FinalRefusal = ApiError & { code: keyof typeof LOOKS };

export function isFinalRefusal(error: unknown): error is FinalRefusal {
  return error instanceof ApiError && error.code in LOOKS;
}

export function ClaimRefusal({ refusal: { code, problem } }: { refusal: FinalRefusal }): ReactElement {
  const { t } = useTranslation();
  const title = t(`claim.refusals.${code}.title`);
  const message = t(`claim.refusals.${code}.message`, { points: pointsText(problem.points ?? 0) });
  return (
    <Announced role="alert" words={[title, message]} style={styles.refusal}>
      <IconBadge {...LOOKS[code]} size={80} round />
      <Text variant="title" heading={2} centered>
        {title}
      </Text>
      <Text muted centered>
        {message}
      </Text>
    </Announced>
  );
}

const styles = StyleSheet.create({
  refusal: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
