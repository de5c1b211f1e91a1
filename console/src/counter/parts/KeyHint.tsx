import { Box } from '@mui/material';
import type { ReactNode } from 'react';

const keycap = {
  ml: 1,
  px: 0.5,
  border: 1,
  borderRadius: 0.5,
  font: 'inherit',
  fontSize: 12,
  '@media (pointer: coarse)': { display: 'none' },
};

/** Shown to those who have a keyboard. The control itself names its key in `aria-keyshortcuts`. */
export function KeyHint({ name }: { name: string }): ReactNode {
  return (
    <Box component="kbd" aria-hidden sx={keycap}>
      {name}
    </Box>
  );
}
