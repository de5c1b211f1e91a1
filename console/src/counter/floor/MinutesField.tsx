import { formatTime } from '@karaoke/client/format';
import { BILL } from '@karaoke/domain/limits';
import { type Instant, MINUTE_MS } from '@karaoke/domain/time';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, useWatch } from 'react-hook-form';
import { NumberField, numberIn } from '../parts/fields';
import { useWords } from '../wording';
import { describeMinutes } from '../wording/terms';

export const MINUTES_STEP = 30;
const MAX_MINUTES = BILL.maxStayHours * 60;

interface Props<Values extends { minutes: string }> {
  control: Control<Values>;
  startAt: Instant;
  autoFocus?: boolean;
}

/** The planned length of a stay, with the time at which it would end. */
export function MinutesField<Values extends { minutes: string }>({
  startAt,
  ...props
}: Props<Values>): ReactNode {
  const t = useWords();
  const name = 'minutes' as FieldPath<Values>;
  const minutes = Math.min(MAX_MINUTES, numberIn(useWatch({ control: props.control, name })));
  const until = { length: describeMinutes(minutes), time: formatTime(startAt + minutes * MINUTE_MS) };
  return (
    <NumberField
      {...props}
      name={name}
      label={t('floor.minutes')}
      helperText={t('floor.until', until)}
      min={1}
      max={MAX_MINUTES}
      step={MINUTES_STEP}
    />
  );
}
