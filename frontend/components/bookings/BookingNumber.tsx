import type { Booking } from '@karaoke/domain/contract';
import { groupCode } from '@karaoke/domain/input/codes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showToast } from '@/store/toast';
import { colors, radii, spacing } from '@/styles/theme';
import { addToCalendar } from '@/utils/bookings/calendar';
import { copyText } from '@/utils/copy-text';
import { useAction } from '@/utils/use-action';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { Text } from '../Text';

/** The number to show at the counter, and the ways to keep it. */
export function BookingNumber({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const calendar = useAction(async () => {
    const outcome = await addToCalendar(booking).catch(() => 'failed' as const);
    if (outcome !== 'handedOver')
      showToast(t(`bookings.calendar.${outcome}`), outcome === 'saved' ? 'success' : 'error');
  });
  return (
    <>
      <View style={styles.panel}>
        <Text variant="caption" muted>
          {t('bookings.number')}
        </Text>
        <Text testID="booking-number" variant="figure" centered selectable maxFontSizeMultiplier={1.4}>
          {groupCode(booking.bookingNo, ' ')}
        </Text>
        <Text variant="caption" muted centered>
          {t('bookings.numberHint')}
        </Text>
      </View>
      <ButtonPair>
        <Button
          kind="secondary"
          compact
          icon="copy-outline"
          label={t('bookings.copy')}
          onPress={() => void copyText(booking.bookingNo)}
        />
        <Button
          kind="secondary"
          compact
          icon="calendar-outline"
          label={t('bookings.addToCalendar')}
          onPress={calendar.run}
        />
      </ButtonPair>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.tintLight,
  },
});
