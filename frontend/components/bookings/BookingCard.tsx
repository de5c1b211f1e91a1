import type { Booking } from '@karaoke/domain/contract';
import { groupCode } from '@karaoke/domain/input/codes';
import type { BookingStatus } from '@karaoke/domain/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing, type Tone } from '@/styles/theme';
import { stayText } from '@/utils/bookings/wording';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { StatusPill } from '../Pills';
import { Text } from '../Text';
import { Wrap } from '../Wrap';

const TONES: Record<BookingStatus, Tone> = {
  confirmed: 'success',
  changed: 'success',
  checkedIn: 'info',
  completed: 'neutral',
  cancelled: 'neutral',
  noShow: 'error',
};

export function BookingStatusPill({ status }: { status: BookingStatus }): ReactElement {
  const { t } = useTranslation();
  return <StatusPill tone={TONES[status]} label={t(`bookings.status.${status}`)} />;
}

export function BookingCard({ booking, onPress }: { booking: Booking; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="booking-card" onPress={onPress} style={styles.card}>
      <View style={styles.words}>
        <Wrap>
          <BookingStatusPill status={booking.status} />
          <Text variant="code" muted>
            {groupCode(booking.bookingNo, ' ')}
          </Text>
        </Wrap>
        <Text variant="section">{stayText(booking)}</Text>
        <Text muted>
          {booking.branchName} · {t('bookings.people', { count: booking.partySize })}
        </Text>
      </View>
      <Icon name="chevron-forward" color={colors.textSecondary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: spacing.xs },
});
