import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_SIZE, type Palette, radii, spacing, type Tone, tones } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** `checkbox` for a filter, `radio` or `tab` for one of several, `button` for one that opens something. */
  role?: 'checkbox' | 'radio' | 'tab' | 'button';
  icon?: IconName;
  disabled?: boolean;
  /** Takes a share of the row's spare width as its padding, so that more fit a narrow phone. */
  fill?: boolean;
}

export function Pill({
  label,
  onPress,
  selected = false,
  role = 'checkbox',
  icon,
  disabled,
  fill,
}: PillProps): ReactElement {
  const color = selected ? colors.onBrand : colors.textSecondary;
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? selected : undefined}
      aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.pill, fill && styles.fill, selected && styles.selected, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface PillTabsProps<Value> extends Pick<PillProps, 'fill'> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `radio` when the choice is a setting rather than a view. */
  role?: 'tab' | 'radio';
}

export function PillTabs<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  fill,
}: PillTabsProps<Value>): ReactElement {
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Pill
          key={option.value}
          role={role}
          fill={fill}
          label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

interface StatusPillProps {
  label: string;
  tone?: Tone;
  palette?: Palette;
  icon?: IconName;
}

export function StatusPill({
  label,
  tone = 'brand',
  palette = tones[tone],
  icon,
}: StatusPillProps): ReactElement {
  const { ink, ground } = palette;
  return (
    <View style={[styles.status, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={styles.statusLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  fill: { flexGrow: 1, paddingHorizontal: spacing.xs },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  statusLabel: { flexShrink: 1, fontWeight: '700' },
});
