import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '@/styles/theme';
import { useLayoutWidth } from '@/styles/use-layout-width';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The room that a tile needs: for its words, or else for each character of its figure. */
const MIN_WIDTH = 88;
const DIGIT_WIDTH = 13;

export interface Figure {
  label: string;
  figure: string;
  note: string;
  onPress?: () => void;
}

/** Side by side while they fit; a long figure or large text moves a tile to a row of its own. */
export function FigureTiles({ figures, isBrand }: { figures: Figure[]; isBrand?: boolean }): ReactElement {
  const { textScale } = useLayoutWidth();
  return (
    <View style={styles.tiles}>
      {figures.map(({ label, figure, note, onPress }) => {
        const Tile = onPress ? Touchable : View;
        const flexBasis = Math.max(MIN_WIDTH, figure.length * DIGIT_WIDTH + 2 * spacing.sm) * textScale;
        return (
          <Tile
            key={label}
            accessible
            {...(onPress && { onPress: () => onPress() })}
            style={[styles.tile, isBrand && styles.brand, { flexBasis }]}
          >
            <Text variant="caption" muted={!isBrand} centered style={styles.label}>
              {label}
            </Text>
            <Text variant="title" centered style={styles.figure}>
              {figure}
            </Text>
            <Text variant="caption" muted={!isBrand} centered>
              {note}
            </Text>
          </Tile>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  brand: {
    paddingVertical: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.brand,
    boxShadow: shadows.tile,
  },
  label: { fontWeight: '600' },
  figure: { fontWeight: '800' },
});
