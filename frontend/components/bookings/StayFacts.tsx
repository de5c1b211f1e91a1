import type { Booking } from '@karaoke/domain/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lengthText, stayText } from '@/utils/bookings/wording';
import { Notice } from '../Notice';
import { InfoRow } from '../Rows';

export type Stay = Pick<
  Booking,
  'branchName' | 'startAt' | 'endAt' | 'minutes' | 'partySize' | 'machine' | 'roomMachine'
>;

/** When, for how many and on which machine, before and after booking. */
export function StayFacts({ stay }: { stay: Stay }): ReactElement {
  const { t } = useTranslation();
  const party = [t('bookings.people', { count: stay.partySize }), lengthText(stay.minutes)].join(' · ');
  return (
    <>
      {stay.machine && stay.machine !== stay.roomMachine ? (
        <Notice
          tone="brand"
          message={t('bookings.otherMachine', { wish: stay.machine, machine: stay.roomMachine })}
        />
      ) : null}
      <InfoRow icon="calendar-outline" label={stay.branchName} value={stayText(stay)} />
      <InfoRow icon="people-outline" label={t('bookings.partyAndLength')} value={party} />
      <InfoRow icon="mic-outline" label={t('bookings.machine')} value={stay.roomMachine} />
    </>
  );
}
