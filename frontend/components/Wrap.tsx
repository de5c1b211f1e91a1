import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '@/styles/theme';

/** Pills or small buttons side by side, on as many lines as they need. */
export function Wrap({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
