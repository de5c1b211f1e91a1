import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/styles/theme';
import { Announced } from './Announced';
import { IconButton } from './Button';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          color={colors.brandText}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
          style={styles.button}
        />
        <Announced changesOnly words={[format(value)]} style={styles.value}>
          <Text variant="section" centered>
            {format(value)}
          </Text>
        </Announced>
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          color={colors.brandText}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
  button: { backgroundColor: colors.tint },
  value: { minWidth: 92, flexShrink: 1 },
});
