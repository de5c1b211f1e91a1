import { formatTime } from '@karaoke/client/format';
import type { Slot } from '@karaoke/domain/contract';
import { type Instant, instantAt } from '@karaoke/domain/time';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { type Plan, timetable } from '@/utils/bookings/plan';
import { dayText } from '@/utils/bookings/wording';
import { Text } from '../Text';
import { ChoiceTile } from './ChoiceTile';

interface StartTimesProps {
  slots: Slot[];
  plan: Plan;
  onChange: (startAt: Instant) => void;
}

/** An hour to a row, with the times that are not free struck out. */
export function StartTimes({ slots, plan, onChange }: StartTimesProps): ReactElement {
  const { t } = useTranslation();
  const { isCramped } = useLayoutWidth();
  const hasOtherMachine = (slot?: Slot): boolean =>
    Boolean(slot && plan.machine && slot.machine !== plan.machine);
  return (
    <>
      {slots.some(hasOtherMachine) && (
        <Text variant="caption" muted>
          {t('bookings.otherMachineMark')}
        </Text>
      )}
      {timetable(slots).map(({ date, steps }) => {
        const title =
          date > plan.date ? t('bookings.afterMidnight', { day: dayText(instantAt(date)) }) : undefined;
        return (
          <Fragment key={date}>
            {title && <Text variant="label">{title}</Text>}
            <View role="radiogroup" aria-label={title ?? t('bookings.start')} style={styles.grid}>
              {steps.map(({ startAt, slot }) => {
                const label = formatTime(startAt) + (hasOtherMachine(slot) ? '*' : '');
                return (
                  <ChoiceTile
                    key={startAt}
                    label={label}
                    selected={slot !== undefined && startAt === plan.startAt}
                    disabled={!slot}
                    onPress={() => onChange(startAt)}
                    style={isCramped ? styles.half : styles.quarter}
                  >
                    <Text variant={slot ? 'label' : 'body'} muted={!slot} style={!slot && styles.struck}>
                      {label}
                    </Text>
                  </ChoiceTile>
                );
              })}
            </View>
          </Fragment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quarter: { flexGrow: 1, flexBasis: '21%' },
  half: { flexGrow: 1, flexBasis: '40%' },
  struck: { textDecorationLine: 'line-through' },
});
