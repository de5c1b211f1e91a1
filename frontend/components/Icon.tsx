import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type Palette, radii, type Tone, tones } from '@/styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  /** Write names out in full: the web build keeps only the glyphs whose names it finds in the source. */
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.text }: IconProps): ReactElement {
  return (
    <View aria-hidden style={[styles.centre, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  palette?: Palette;
  size?: number;
  round?: boolean;
}

/** An icon on a tinted rounded square or circle. */
export function IconBadge({
  name,
  tone = 'brand',
  palette = tones[tone],
  size = 40,
  round,
}: IconBadgeProps): ReactElement {
  const shape = { width: size, height: size, borderRadius: round ? size / 2 : radii.card };
  return (
    <View style={[styles.centre, shape, { backgroundColor: palette.ground }]}>
      <Icon name={name} size={Math.round(size * 0.52)} color={palette.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
