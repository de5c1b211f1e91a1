import { Paper, Stack, Typography } from '@mui/material';
import { type ReactNode, useId } from 'react';

interface Props {
  title: string;
  /** Shown at the right end of the title's row. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: Props): ReactNode {
  const titleId = useId();
  return (
    <Paper component="section" aria-labelledby={titleId} sx={{ px: 2, py: 1 }}>
      <Stack direction="row" sx={{ minHeight: 36, gap: 1, alignItems: 'center' }}>
        <Typography id={titleId} variant="h2" sx={{ flex: 1 }}>
          {title}
        </Typography>
        {aside}
      </Stack>
      {children}
    </Paper>
  );
}
