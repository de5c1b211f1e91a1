import { colors, fontSizes, radii } from '@karaoke/client/tokens';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
// Paper's Babel plugin knows the light theme only by this name; any other would bundle all of Paper.
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { BROWSER_TEXT_SCALE } from './text-scale';

export {
  colors,
  fontSizes,
  MIN_TOUCH_SIZE,
  radii,
  rankColors,
  shadows,
  spacing,
} from '@karaoke/client/tokens';

/** On a tablet or a desktop browser the app keeps to a phone-like column. */
export const MAX_CONTENT_WIDTH = 560;

// Inter has no kana or kanji, so Japanese falls through to the system's font.
export const FONT_FAMILY = Platform.select({
  web: 'Inter, "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", system-ui, sans-serif',
  default: 'Inter',
});

function type(size: number, fontWeight: TextStyle['fontWeight'], leading = 1.45): TextStyle {
  const fontSize = size * BROWSER_TEXT_SCALE;
  return { fontFamily: FONT_FAMILY, fontSize, fontWeight, lineHeight: Math.round(fontSize * leading) };
}

export const typography = StyleSheet.create({
  caption: type(fontSizes.caption, '400'),
  body: type(fontSizes.body, '400', 1.55),
  label: type(fontSizes.body, '600'),
  input: type(fontSizes.section, '400'),
  section: type(fontSizes.section, '700'),
  header: type(fontSizes.header, '600', 1.3),
  title: type(fontSizes.title, '700', 1.3),
  heading: type(fontSizes.heading, '700', 1.3),
  figure: type(fontSizes.figure, '800', 1.2),
  hero: type(fontSizes.title * 2, '800', 1.2),
  code: {
    ...type(fontSizes.section, '700'),
    fontFamily: Platform.select({ ios: 'Menlo', android: 'monospace', default: 'ui-monospace, monospace' }),
  },
});

/** Ink and ground of notices, toasts and status pills. */
export const tones = {
  brand: { ink: colors.brandText, ground: colors.tint },
  success: { ink: colors.success, ground: colors.successTint },
  error: { ink: colors.error, ground: colors.errorTint },
  info: { ink: colors.info, ground: colors.infoTint },
  neutral: { ink: colors.textSecondary, ground: colors.line },
} as const;

export type Tone = keyof typeof tones;

export interface Palette {
  ink: string;
  ground: string;
}

export const paperTheme: typeof DefaultTheme = {
  ...DefaultTheme,
  roundness: radii.input,
  fonts: configureFonts({ config: { fontFamily: FONT_FAMILY, letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    onPrimary: colors.onBrand,
    primaryContainer: colors.tint,
    onPrimaryContainer: colors.brandText,
    secondaryContainer: colors.tint,
    onSecondaryContainer: colors.brandText,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.line,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    outline: colors.inputBorder,
    outlineVariant: colors.line,
    error: colors.error,
    backdrop: colors.scrim,
  },
};
