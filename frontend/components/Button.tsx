import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '@/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ink: colors.onBrand, ground: colors.brand, pressed: colors.brandPressed, border: 'transparent' },
  secondary: { ink: colors.brandText, ground: colors.card, pressed: colors.tint, border: colors.tintBorder },
  plain: { ink: colors.brandText, ground: 'transparent', pressed: colors.tint, border: 'transparent' },
  dark: {
    ink: colors.onDark,
    ground: colors.darkGround,
    pressed: colors.textSecondary,
    border: 'transparent',
  },
  danger: { ink: colors.error, ground: colors.card, pressed: colors.errorTint, border: colors.error },
};
const DISABLED = {
  ink: colors.textSecondary,
  ground: colors.line,
  pressed: colors.line,
  border: 'transparent',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** A pill, for an action inside a card or a row. */
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  /** Says what a busy button is doing. */
  busyLabel?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

// Paper's Button cuts its label to one line, which large text would clip.
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  compact,
  disabled,
  busy,
  busyLabel = label,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { ink, ground, pressed, border } = disabled && kind !== 'plain' ? DISABLED : KINDS[kind];
  const color = disabled ? DISABLED.ink : ink;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: ground, borderColor: border },
        style,
      ]}
      pressedStyle={{ backgroundColor: pressed }}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={compact ? 'label' : 'section'} color={color} centered style={styles.label}>
        {busy ? busyLabel : label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, color, disabled, style }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.iconButton, style, disabled && styles.faded]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs, borderRadius: MIN_TOUCH_SIZE / 2 },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
  faded: { opacity: 0.35 },
});
