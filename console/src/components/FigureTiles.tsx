import { colors, fontSizes, radii, shadows } from '@karaoke/client/tokens';
import { Box, Typography } from '@mui/material';
import type { ReactNode } from 'react';

const tile = {
  flex: 1,
  px: 2,
  py: 1,
  bgcolor: colors.card,
  borderRadius: `${radii.card}px`,
  boxShadow: shadows.card,
};

export function FigureTiles({ figures }: { figures: [label: string, figure: string][] }): ReactNode {
  return (
    <Box
      component="dl"
      sx={{ m: 0, p: 1, display: 'flex', gap: 1, bgcolor: colors.brand, borderRadius: `${radii.tile}px` }}
    >
      {figures.map(([label, figure]) => (
        <Box key={label} sx={tile}>
          <Typography component="dt" variant="h3" color="textSecondary">
            {label}
          </Typography>
          <Typography
            component="dd"
            color="primary"
            sx={{ fontSize: fontSizes.figure, fontWeight: 800, lineHeight: 1.2 }}
          >
            {figure}
          </Typography>
        </Box>
      ))}
    </Box>
  );
}
