import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, radii, spacing, typography } from '@/styles/theme';
import { Announced } from './Announced';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose icon and placeholder say enough. It is drawn as a pill. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  /** Sits inside the box, after the text. */
  trailing?: ReactElement;
  ref?: Ref<TextInput>;
}

/** A text box with its label above, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  icon,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View
        style={[
          styles.box,
          hideLabel && styles.pill,
          input.readOnly && styles.locked,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {icon && <Icon name={icon} color={colors.textSecondary} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={1.6}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[typography.input, styles.input, style]}
        />
        {trailing}
      </View>
      {error ? (
        <Announced role="alert" words={[error]}>
          <Text variant="caption" color={colors.error}>
            {error}
          </Text>
        </Announced>
      ) : hint ? (
        <Text variant="caption" muted>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  pill: { borderRadius: 26, paddingHorizontal: spacing.lg },
  locked: { backgroundColor: colors.line },
  focused: { borderColor: colors.brandText, boxShadow: `0 0 0 1px ${colors.brandText}` },
  invalid: { borderColor: colors.error },
  // The box shows the focus.
  input: { flex: 1, minWidth: 0, minHeight: 50, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
});
