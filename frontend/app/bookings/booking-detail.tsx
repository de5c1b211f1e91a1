import { isAwaited } from '@karaoke/domain/booking';
import { groupCode } from '@karaoke/domain/input/codes';
import type { Booking } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingActions } from '@/components/bookings/BookingActions';
import { BookingStatusPill } from '@/components/bookings/BookingCard';
import { BookingNumber } from '@/components/bookings/BookingNumber';
import { StayFacts } from '@/components/bookings/StayFacts';
import { CallRow } from '@/components/branches/CallRow';
import { Card } from '@/components/Card';
import { InfoRow, MenuRow } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/States';
import { Text } from '@/components/Text';
import { useBooking } from '@/utils/bookings/use-bookings';
import { momentText } from '@/utils/bookings/wording';
import { useBranch } from '@/utils/branches/use-branch';
import type { ScreenProps } from '../navigation/routes';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useBooking(route.params.bookingId);
  const awaited = query.data && isAwaited(query.data.status) ? query.data : undefined;
  return (
    <Screen
      back
      title={t('bookings.detail')}
      onRefresh={query.refresh}
      footer={awaited && <BookingActions booking={awaited} />}
    >
      <QueryView query={query}>
        {(booking) => (
          <>
            <Card>
              <BookingStatusPill status={booking.status} />
              {awaited ? (
                <BookingNumber booking={booking} />
              ) : (
                <InfoRow
                  icon="receipt-outline"
                  label={t('bookings.number')}
                  value={groupCode(booking.bookingNo, ' ')}
                />
              )}
              <StayFacts stay={booking} />
            </Card>
            <BranchLinks booking={booking} />
            {awaited && (
              <Text variant="caption" muted>
                {t('bookings.changeUntil', { deadline: momentText(booking.changeDeadline) })}
                {'\n'}
                {t('bookings.noShowRule', { minutes: BOOKING.noShowMinutes })}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function BranchLinks({ booking: { branchId, branchName } }: { booking: Booking }): ReactElement {
  const navigation = useNavigation();
  const { branch } = useBranch(branchId);
  return (
    <Card>
      <MenuRow
        icon="location-outline"
        title={branchName}
        subtitle={branch?.address}
        onPress={() => navigation.navigate('BranchDetail', { branchId })}
      />
      {branch && <CallRow phone={branch.phone} />}
    </Card>
  );
}
