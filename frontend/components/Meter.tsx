import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { colors } from '@/styles/theme';

const HEIGHT = 6;

/** A share from 0 to 1. The text beside it says the same to a screen reader. */
export function Meter({ share }: { share: number }): ReactElement {
  return (
    <View aria-hidden style={styles.meter}>
      <ProgressBar animatedValue={share} color={colors.brand} style={styles.track} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch', height: HEIGHT },
  track: { height: HEIGHT, borderRadius: HEIGHT / 2, backgroundColor: colors.tintBorder },
});
