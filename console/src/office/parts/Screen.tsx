import { Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  title: string;
  hint?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, hint, actions, children }: Props): ReactNode {
  return (
    <>
      <Stack direction="row" sx={{ minHeight: 44, gap: 1, alignItems: 'center', flexWrap: 'wrap' }}>
        <Typography variant="h1" sx={{ flex: 1, overflowWrap: 'anywhere' }}>
          {title}
        </Typography>
        {actions}
      </Stack>
      {hint && <Hint>{hint}</Hint>}
      {children}
    </>
  );
}

export function Hint({ children }: { children: string }): ReactNode {
  return (
    <Typography variant="body2" color="textSecondary">
      {children}
    </Typography>
  );
}
