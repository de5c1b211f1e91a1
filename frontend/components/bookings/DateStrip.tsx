import { formatDay, WEEKDAY_NAMES } from '@karaoke/client/format';
import { type IsoDate, weekdayOf } from '@karaoke/domain/time';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useLanguage } from '@/store/language';
import { spacing } from '@/styles/theme';
import { Text } from '../Text';
import { ChoiceTile } from './ChoiceTile';

const TILE_WIDTH = 60;

interface DateStripProps {
  dates: IsoDate[];
  today: IsoDate;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function DateStrip({ dates, today, value, onChange }: DateStripProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const strip = useRef<ScrollView>(null);
  const showChosen = (width: number): void =>
    strip.current?.scrollTo({
      x: (width / dates.length) * Math.max(0, dates.indexOf(value) - 1),
      animated: false,
    });
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="radiogroup"
      aria-label={t('bookings.date')}
      onContentSizeChange={showChosen}
      style={styles.strip}
      contentContainerStyle={styles.dates}
    >
      {dates.map((date) => (
        <ChoiceTile
          key={date}
          label={formatDay(date, language)}
          selected={date === value}
          onPress={() => onChange(date)}
          style={styles.date}
        >
          <Text variant="caption">
            {date === today ? t('bookings.today') : WEEKDAY_NAMES[language][weekdayOf(date)]}
          </Text>
          <Text variant="header">{Number(date.slice(8))}</Text>
        </ChoiceTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  dates: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  date: { minWidth: TILE_WIDTH, padding: spacing.sm },
});
