import { formatDateTime } from '@karaoke/client/format';
import type { CardToken } from '@karaoke/domain/contract';
import { groupCode } from '@karaoke/domain/input/codes';
import { CARD } from '@karaoke/domain/limits';
import type { Instant } from '@karaoke/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '@/store/language';
import { colors, spacing } from '@/styles/theme';
import { cardStanding, secondsToRotation } from '@/utils/card-standing';
import { Meter } from '../Meter';
import { QrCode } from '../QrCode';
import { Text } from '../Text';

const MAX_QR_SIZE = 280;
const MIN_QR_SIZE = 210;
/** The page's gutters and the card's padding. */
const SIDE_ROOM = 2 * (spacing.lg + spacing.xl);
const HEIGHT_SHARE = 0.34;

interface RotatingCodeProps {
  token: CardToken;
  now: Instant;
  /** No new token can be had just now. */
  isStuck: boolean;
}

export function RotatingCode({ token, now, isStuck }: RotatingCodeProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_QR_SIZE, width - SIDE_ROOM, Math.max(MIN_QR_SIZE, height * HEIGHT_SHARE));
  const seconds = secondsToRotation(token, now);
  const mayBeExpired = cardStanding(token, now) === 'mayBeExpired';

  function status(): string {
    if (mayBeExpired) return t('card.mayBeExpired');
    if (isStuck) return t('card.savedAt', { time: formatDateTime(token.issuedAt, language) });
    return seconds > 0 ? t('card.rotatesIn', { seconds }) : t('card.rotating');
  }

  return (
    <View style={styles.code}>
      <QrCode value={token.token} label={t('card.qrLabel')} maxSize={size} testID="card-qr" />
      <View style={styles.below}>
        <Text variant="caption" muted centered testID="card-token" style={styles.figures}>
          {groupCode(token.token, ' ')}
        </Text>
        {!isStuck && <Meter share={seconds / CARD.rotateSeconds} />}
        <Text
          variant="label"
          centered
          color={mayBeExpired ? colors.error : colors.text}
          style={styles.figures}
        >
          {status()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center' },
  below: { alignSelf: 'stretch', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  figures: { fontVariant: ['tabular-nums'] },
});
