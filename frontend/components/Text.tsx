import type { ReactElement } from 'react';
import { Platform, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { colors, typography } from '@/styles/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  /** Secondary text. */
  muted?: boolean;
  centered?: boolean;
  /** Makes the text a heading of this level. The screen's title is level 1. */
  heading?: 1 | 2 | 3;
}

const MAX_TEXT_SCALE = 2;

export function Text({
  variant = 'body',
  muted,
  color = muted ? colors.textSecondary : colors.text,
  centered,
  heading,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...(heading && { role: 'heading', ...(Platform.OS === 'web' && { 'aria-level': heading }) })}
      {...props}
      style={[typography[variant], { color }, centered && { textAlign: 'center' }, style]}
    >
      {children}
    </PaperText>
  );
}
