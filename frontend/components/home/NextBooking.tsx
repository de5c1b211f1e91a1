import { formatDay, formatTime } from '@karaoke/client/format';
import type { Booking } from '@karaoke/domain/contract';
import { dateOf } from '@karaoke/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/store/connection';
import { useLanguage } from '@/store/language';
import { Button } from '../Button';
import { Card } from '../Card';
import { MenuRow } from '../Rows';

export function NextBooking({ booking }: { booking: Booking | null }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  if (!booking) {
    return (
      <Card>
        <MenuRow icon="calendar-outline" title={t('home.noBooking')} subtitle={t('home.noBookingHint')} />
        <Button
          kind="secondary"
          compact
          label={t('home.book')}
          disabled={isOffline}
          onPress={() => navigation.navigate('Booking')}
        />
      </Card>
    );
  }
  const when = {
    day: formatDay(dateOf(Date.parse(booking.startAt)), language),
    from: formatTime(booking.startAt),
    to: formatTime(booking.endAt),
  };
  return (
    <Card>
      <MenuRow
        icon="calendar"
        title={t('home.bookingTime', when)}
        subtitle={t('home.bookingParty', { branch: booking.branchName, count: booking.partySize })}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
    </Card>
  );
}
