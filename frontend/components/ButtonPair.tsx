import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';

/** Two buttons that share a line, or stack when the text is large. */
export function ButtonPair({ children }: { children: ReactNode }): ReactElement {
  const { isCramped } = useLayoutWidth();
  return (
    <View style={[styles.pair, !isCramped && styles.row]}>
      {Children.map(children, (button) => (
        <View style={styles.half}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexGrow: 1 },
});
