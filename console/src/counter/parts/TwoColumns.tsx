import { Box } from '@mui/material';
import type { ReactNode } from 'react';

/** On a wide screen the columns scroll apart, so that the side one stays under the thumb. */
export function TwoColumns({ side, children }: { side: ReactNode; children: ReactNode }): ReactNode {
  return (
    <Box
      sx={{
        mx: 'auto',
        maxWidth: 1280,
        height: { md: '100%' },
        display: 'grid',
        gap: 2,
        gridTemplate: { xs: 'auto / minmax(0, 1fr)', md: 'minmax(0, 1fr) / minmax(0, 1fr) 420px' },
      }}
    >
      <Box sx={{ overflowY: 'auto', m: -1, p: 1 }}>{children}</Box>
      {side}
    </Box>
  );
}
