import type { BranchDetail } from '@karaoke/domain/contract';
import { BOOKING } from '@karaoke/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { largestParty, type Plan } from '@/utils/bookings/plan';
import { lengthText } from '@/utils/bookings/wording';
import { Card } from '../Card';
import { PillTabs } from '../Pills';
import { Stepper } from '../Stepper';
import { Text } from '../Text';

interface PartyFieldsProps {
  branch: BranchDetail;
  plan: Plan;
  onChange: (changes: Partial<Plan>) => void;
}

export function PartyFields({ branch, plan, onChange }: PartyFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Stepper
        label={t('bookings.party')}
        value={plan.partySize}
        min={1}
        max={largestParty(branch)}
        format={(count) => t('bookings.people', { count })}
        onChange={(partySize) => onChange({ partySize })}
      />
      <Stepper
        label={t('bookings.length')}
        value={plan.minutes}
        min={BOOKING.minMinutes}
        max={BOOKING.maxMinutes}
        step={BOOKING.stepMinutes}
        format={lengthText}
        onChange={(minutes) => onChange({ minutes })}
      />
      <Text variant="label">{t('bookings.machineWish')}</Text>
      <PillTabs
        role="radio"
        label={t('bookings.machineWish')}
        options={['', ...branch.machineModels].map((value) => ({
          value,
          label: value || t('bookings.anyMachine'),
        }))}
        value={plan.machine ?? ''}
        onChange={(machine) => onChange({ machine: machine || null })}
      />
    </Card>
  );
}
