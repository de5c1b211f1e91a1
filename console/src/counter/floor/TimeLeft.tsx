import { MINUTE_MS } from '@karaoke/domain/time';
import type { ReactNode } from 'react';
import { Pill } from '../parts/Pill';
import { useNow } from '../queries';
import { useWords } from '../wording';
import { describeMinutes } from '../wording/terms';

/** When staff ring the room to ask about extending. */
const LAST_CALL_MINUTES = 10;

interface Props {
  plannedEndAt: string | null;
  checkedOut: boolean;
  isCorrection: boolean;
}

export function TimeLeft({ plannedEndAt, checkedOut, isCorrection }: Props): ReactNode {
  const t = useWords();
  const now = useNow();
  if (isCorrection) return <Pill tone="info" label={t('floor.correction')} />;
  if (checkedOut) return <Pill tone="info" label={t('floor.checkedOut')} />;
  if (!plannedEndAt) return <Pill tone="plain" label={t('floor.noEnd')} />;
  const minutes = Math.ceil((Date.parse(plannedEndAt) - now) / MINUTE_MS);
  const time = describeMinutes(Math.abs(minutes));
  if (minutes < 0) return <Pill tone="bad" label={t('floor.over', { time })} />;
  return <Pill tone={minutes <= LAST_CALL_MINUTES ? 'notice' : 'good'} label={t('floor.left', { time })} />;
}
