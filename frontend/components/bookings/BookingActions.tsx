import type { Booking } from '@karaoke/domain/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { serverNow } from '@/store/clock';
import { useIsOffline } from '@/store/connection';
import { showToast } from '@/store/toast';
import { api } from '@/utils/api';
import { changeObstacle } from '@/utils/bookings/standing';
import { useBookingWrite } from '@/utils/bookings/use-booking-write';
import { momentText, refusalText, writeFailureText } from '@/utils/bookings/wording';
import { Button } from '../Button';
import { ButtonPair } from '../ButtonPair';
import { ConfirmDialog } from '../ConfirmDialog';
import { Notice } from '../Notice';

/** Change and cancel, or why they are closed, for a booking that is still awaited. */
export function BookingActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [isAsking, setAsking] = useState(false);
  const obstacle = changeObstacle(booking, serverNow());
  const cancel = useBookingWrite(
    (id: string, idempotencyKey) => api('POST /bookings/:id/cancel', { params: { id }, idempotencyKey }),
    () => showToast(t('bookings.cancelled')),
  );
  const isBlocked = isOffline || obstacle !== undefined;

  return (
    <>
      {isBlocked && (
        <Notice tone="brand" message={obstacle ? refusalText(obstacle) : t('bookings.offline')} />
      )}
      <ButtonPair>
        <Button
          kind="danger"
          label={t('bookings.cancel')}
          disabled={isBlocked}
          onPress={() => setAsking(true)}
        />
        <Button
          label={t('bookings.changeAction')}
          disabled={isBlocked}
          onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        />
      </ButtonPair>
      <ConfirmDialog
        visible={isAsking}
        title={t('bookings.cancelTitle')}
        message={t('bookings.cancelMessage', {
          branch: booking.branchName,
          when: momentText(booking.startAt),
        })}
        confirmLabel={t('bookings.cancelConfirm')}
        cancelLabel={t('bookings.cancelKeep')}
        busy={cancel.isBusy}
        busyLabel={t('bookings.cancelling')}
        error={cancel.error ? writeFailureText(cancel.error) : undefined}
        onConfirm={() => void cancel.run(booking.id)}
        onCancel={() => {
          cancel.clearError();
          setAsking(false);
        }}
      />
    </>
  );
}
