import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii } from '@/styles/theme';
import { Touchable, type TouchableProps } from '../Touchable';

/** One date or start time among many. */
export function ChoiceTile({
  label,
  selected,
  style,
  ...props
}: TouchableProps & { label: string; selected: boolean }): ReactElement {
  return (
    <Touchable
      {...props}
      role="radio"
      aria-label={label}
      aria-checked={selected}
      style={[styles.tile, selected && styles.selected, props.disabled && styles.unavailable, style]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  unavailable: { borderColor: colors.line, backgroundColor: colors.line },
});
