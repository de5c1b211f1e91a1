import { colors } from '@karaoke/client/tokens';
import { Chip } from '@mui/material';
import type { ReactNode } from 'react';

export const TONES = {
  plain: { color: colors.textSecondary, bgcolor: colors.page },
  good: { color: colors.success, bgcolor: colors.successTint },
  notice: { color: colors.brandText, bgcolor: colors.tint },
  info: { color: colors.info, bgcolor: colors.infoTint },
  bad: { color: colors.error, bgcolor: colors.errorTint },
} as const;

export type Tone = keyof typeof TONES;

export function Pill({ tone, label }: { tone: Tone; label: string }): ReactNode {
  return <Chip component="span" size="small" label={label} sx={TONES[tone]} />;
}
