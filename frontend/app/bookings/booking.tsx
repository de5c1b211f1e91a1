import type { Booking } from '@karaoke/domain/contract';
import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingForm } from '@/components/bookings/BookingForm';
import { BranchPicker } from '@/components/bookings/BranchPicker';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { QueryView } from '@/components/States';
import type { Plan } from '@/utils/bookings/plan';
import { useBooking } from '@/utils/bookings/use-bookings';
import { offerReminders } from '@/utils/push/settings';
import { type Query, useQuery } from '@/utils/use-query';
import type { ScreenProps } from '../navigation/routes';

/** The arrow or Android's button, and the swipe on iOS. */
const STEPS_BACK = ['GO_BACK', 'POP'];

export function BookingScreen({ route: { params } }: ScreenProps<'Booking'>): ReactElement {
  return params?.bookingId ? (
    <ChangeFlow key={params.bookingId} bookingId={params.bookingId} />
  ) : (
    <BookingFlow key={params?.branchId} firstBranchId={params?.branchId} />
  );
}

function ChangeFlow({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const booking = useBooking(bookingId);
  if (!booking.data) return <Waiting title={t('bookings.change')} query={booking} />;
  return <BookingFlow firstBranchId={booking.data.branchId} booking={booking.data} />;
}

function BookingFlow({
  firstBranchId,
  booking,
}: {
  firstBranchId?: string;
  booking?: Booking;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [branchId, setBranchId] = useState(firstBranchId);
  const [isPicking, setPicking] = useState(false);
  const [draft, setDraft] = useState<Plan>();
  const branch = useQuery(
    'GET /branches/:id',
    { params: { id: branchId ?? '' } },
    { enabled: Boolean(branchId) },
  );
  const title = t(booking ? 'bookings.change' : 'bookings.book');

  // Going back from a change of branch returns to the form, with what was chosen on it.
  usePreventRemove(isPicking, ({ data: { action } }) =>
    STEPS_BACK.includes(action.type) ? setPicking(false) : navigation.dispatch(action),
  );

  if (!branchId || isPicking) {
    const pick = (id: string): void => {
      setBranchId(id);
      setPicking(false);
    };
    const browse = (): void => navigation.navigate('Tabs', { screen: 'Branches' }, { pop: true });
    return (
      <Screen back title={t('bookings.chooseBranch')}>
        <BranchPicker onPick={pick} />
        {branchId ? (
          <Button kind="secondary" label={t('bookings.keepBranch')} onPress={() => pick(branchId)} />
        ) : (
          <Button kind="secondary" icon="map-outline" label={t('bookings.browse')} onPress={browse} />
        )}
      </Screen>
    );
  }
  if (!branch.data) return <Waiting title={title} query={branch} />;
  return (
    <BookingForm
      title={title}
      branch={branch.data}
      booking={booking}
      draft={draft}
      onOtherBranch={(plan) => {
        setDraft(plan);
        setPicking(true);
      }}
      onDone={({ id }) => {
        offerReminders();
        navigation.dispatch(StackActions[booking ? 'popTo' : 'replace']('BookingDetail', { bookingId: id }));
      }}
    />
  );
}

function Waiting({ title, query }: { title: string; query: Query<unknown> }): ReactElement {
  return (
    <Screen back title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
