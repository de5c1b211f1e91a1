import { ApiError } from '@karaoke/client/api';
import type { Booking, BranchDetail, RouteInput, Slot } from '@karaoke/domain/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverNow } from '@/store/clock';
import { useIsOffline } from '@/store/connection';
import { api } from '@/utils/api';
import type { Plan } from '@/utils/bookings/plan';
import { useBookingWrite } from '@/utils/bookings/use-booking-write';
import { refusalText, stayText, writeFailureText } from '@/utils/bookings/wording';
import { failureCode } from '@/utils/failure-text';
import { buzz } from '@/utils/haptics';
import { useQuery } from '@/utils/use-query';
import { Button } from '../Button';
import { IconBadge } from '../Icon';
import { Notice } from '../Notice';
import { MenuRow } from '../Rows';
import { Section } from '../Section';
import { Sheet } from '../Sheet';
import { QueryView } from '../States';
import { BookingNumber } from './BookingNumber';
import { BookingTerms } from './BookingTerms';
import { StayFacts } from './StayFacts';

type Wish = RouteInput<'POST /bookings'>['body'];

interface ConfirmSheetProps {
  branch: BranchDetail;
  plan: Plan;
  /** The slot under review. Without one the sheet is closed. */
  slot?: Slot;
  /** The booking that is being changed. */
  bookingId?: string;
  onSlotChange: (slot: Slot | undefined) => void;
  onDone: (booking: Booking) => void;
}

/** Steps from the review to the booking number, by way of other free times if the slot has gone. */
export function ConfirmSheet({
  branch,
  plan,
  slot,
  bookingId,
  onSlotChange,
  onDone,
}: ConfirmSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [saved, setSaved] = useState<Booking>();
  const { minutes, partySize, machine } = plan;
  const estimate = useQuery(
    'GET /branches/:id/estimate',
    { params: { id: branch.id }, query: { startAt: slot?.startAt ?? '', minutes, partySize } },
    { enabled: slot !== undefined, persist: false },
  );
  const write = useBookingWrite(
    (body: Wish, idempotencyKey) =>
      bookingId
        ? api('PATCH /bookings/:id', { params: { id: bookingId }, body, idempotencyKey })
        : api('POST /bookings', { body, idempotencyKey }),
    (booking) => {
      buzz('Success');
      setSaved(booking);
    },
  );

  if (saved) {
    const finish = (): void => onDone(saved);
    return (
      <Sheet
        visible
        title={t(bookingId ? 'bookings.changed' : 'bookings.booked')}
        onClose={finish}
        footer={<Button label={t('bookings.done')} onPress={finish} />}
      >
        <View style={styles.tick}>
          <IconBadge name="checkmark" tone="success" size={64} round />
        </View>
        <BookingNumber booking={saved} />
        <StayFacts stay={saved} />
      </Sheet>
    );
  }
  if (!slot) return null;

  const review = (next?: Slot): void => {
    if (write.isBusy) return;
    write.clearError();
    onSlotChange(next);
  };

  if (write.error instanceof ApiError && write.error.code === 'slot_taken') {
    const { alternatives = [] } = write.error.problem;
    return (
      <Sheet
        visible
        title={t('bookings.reviewTitle')}
        onClose={() => review()}
        footer={<Button kind="secondary" label={t('bookings.otherTime')} onPress={review} />}
      >
        <Notice tone="error" message={refusalText('slot_taken')} />
        {alternatives.length > 0 && (
          <Section title={t('bookings.alternatives')}>
            {alternatives.map((other) => (
              <MenuRow
                key={other.startAt}
                icon="time-outline"
                title={stayText(other)}
                subtitle={other.machine}
                onPress={() => review(other)}
              />
            ))}
          </Section>
        )}
      </Sheet>
    );
  }

  // The API says `too_late` both of a start that has passed and of a change after the cut-off.
  const hasStartPassed =
    failureCode(write.error) === 'too_late' && (!bookingId || Date.parse(slot.startAt) < serverNow());
  const footer = (
    <>
      {write.error ? (
        <Notice
          tone="error"
          message={hasStartPassed ? refusalText('start_passed') : writeFailureText(write.error)}
        />
      ) : null}
      {isOffline && <Notice message={t('bookings.offline')} />}
      <Button
        label={t(bookingId ? 'bookings.confirmChange' : 'bookings.confirm')}
        busy={write.isBusy}
        busyLabel={t('bookings.confirming')}
        disabled={isOffline || !estimate.data}
        onPress={() =>
          void write.run({ branchId: branch.id, startAt: slot.startAt, minutes, partySize, machine })
        }
      />
    </>
  );
  return (
    <Sheet visible title={t('bookings.reviewTitle')} onClose={() => review()} footer={footer}>
      <QueryView query={estimate}>
        {(terms) => (
          <BookingTerms estimate={terms} startAt={slot.startAt}>
            <StayFacts
              stay={{
                ...slot,
                branchName: branch.name,
                minutes,
                partySize,
                machine,
                roomMachine: slot.machine,
              }}
            />
          </BookingTerms>
        )}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tick: { alignItems: 'center' },
});
