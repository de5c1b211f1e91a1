import { formatDay } from '@karaoke/client/format';
import { businessDateAt, businessDay } from '@karaoke/domain/business-day';
import type { Booking, BranchDetail, Slot } from '@karaoke/domain/contract';
import { dateOf } from '@karaoke/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/store/connection';
import { useLanguage } from '@/store/language';
import { datesOnOffer, firstPlan, fitPlan, moveToDate, type Plan } from '@/utils/bookings/plan';
import { changeObstacle, isAtLimit } from '@/utils/bookings/standing';
import { useBookings } from '@/utils/bookings/use-bookings';
import { refusalText, stayText } from '@/utils/bookings/wording';
import { useQuery } from '@/utils/use-query';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { MenuRow } from '../Rows';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { EmptyState, QueryView } from '../States';
import { Text } from '../Text';
import { ConfirmSheet } from './ConfirmSheet';
import { DateStrip } from './DateStrip';
import { PartyFields } from './PartyFields';
import { StartTimes } from './StartTimes';

interface BookingFormProps {
  title: string;
  branch: BranchDetail;
  /** The booking that is being changed. */
  booking?: Booking;
  /** What was chosen before a change of branch. */
  draft?: Plan;
  onOtherBranch: (draft: Plan) => void;
  onDone: (booking: Booking) => void;
}

export function BookingForm({
  title,
  branch,
  booking,
  draft,
  onOtherBranch,
  onDone,
}: BookingFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: held, now } = useBookings();
  const [reviewed, setReviewed] = useState<Slot>();

  const form = useFormik<Plan>({
    initialValues: draft ?? firstPlan(branch, now, booking),
    validateOnChange: false,
    validate: (): { startAt?: string } => (chosen ? {} : { startAt: t('bookings.chooseStart') }),
    onSubmit: async (): Promise<void> => setReviewed(chosen),
  });
  const plan: Plan = fitPlan(form.values, branch, now);
  const change = (changes: Partial<Plan>): void => void form.setValues({ ...plan, ...changes });

  const { date, minutes, partySize, machine } = plan;
  const slots = useQuery(
    'GET /branches/:id/slots',
    {
      params: { id: branch.id },
      query: { date, minutes, partySize, machine: machine ?? undefined, bookingId: booking?.id },
    },
    { persist: false },
  );
  const free = slots.data?.items.filter((slot) => Date.parse(slot.startAt) >= now) ?? [];
  const chosen = free.find((slot) => Date.parse(slot.startAt) === plan.startAt);
  const obstacle = booking
    ? changeObstacle(booking, now)
    : isAtLimit(held?.items ?? [], now) && 'too_many_bookings';

  const review = (slot: Slot | undefined): void => {
    setReviewed(slot);
    const startAt = slot && Date.parse(slot.startAt);
    if (startAt) change({ startAt, date: businessDateAt(branch.hours, startAt) });
  };

  const footer = (
    <>
      {chosen ? (
        <Text variant="label" centered>
          {stayText(chosen)}
        </Text>
      ) : (
        form.errors.startAt && <Notice tone="error" message={form.errors.startAt} />
      )}
      <Button
        label={t('bookings.review')}
        disabled={isOffline || Boolean(obstacle)}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen back title={title} onRefresh={slots.refresh} footer={footer}>
      {obstacle && !reviewed && (
        <Notice
          tone="error"
          message={refusalText(obstacle)}
          action={
            booking
              ? undefined
              : { label: t('bookings.mine'), onPress: () => navigation.navigate('MyBookings') }
          }
        />
      )}
      {isOffline && <Notice message={t('bookings.offline')} />}
      <Card>
        <MenuRow
          icon="location-outline"
          title={branch.name}
          subtitle={t('bookings.otherBranch')}
          onPress={() => onOtherBranch(plan)}
        />
      </Card>
      <Section title={formatDay(date, language)}>
        <DateStrip
          dates={datesOnOffer(branch, now)}
          today={dateOf(now)}
          value={date}
          onChange={(next) => change(moveToDate(plan, next))}
        />
      </Section>
      <PartyFields branch={branch} plan={plan} onChange={change} />
      {!isOffline && (
        <Section title={t('bookings.start')}>
          <QueryView query={slots}>
            {() =>
              free.length > 0 ? (
                <StartTimes slots={free} plan={plan} onChange={(startAt) => change({ startAt })} />
              ) : (
                <EmptyState
                  icon="time-outline"
                  title={t(businessDay(branch.hours, date) ? 'bookings.noSlots' : 'bookings.closedDay')}
                  message={t('bookings.noSlotsHint')}
                />
              )
            }
          </QueryView>
        </Section>
      )}
      <ConfirmSheet
        branch={branch}
        plan={plan}
        slot={reviewed}
        bookingId={booking?.id}
        onSlotChange={review}
        onDone={onDone}
      />
    </Screen>
  );
}
