import { Box, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  detail?: string;
  /** Controls that sit between the label and the amount. */
  children?: ReactNode;
  amount: string;
}

/** One row of a sum. */
export function Line({ label, detail, children, amount }: Props): ReactNode {
  return (
    <Stack component="li" direction="row" sx={{ py: 0.5, minHeight: 40, gap: 1, alignItems: 'center' }}>
      <Box sx={{ flex: 1, minWidth: 0, overflowWrap: 'anywhere' }}>
        <Typography>{label}</Typography>
        {detail && (
          <Typography variant="body2" color="textSecondary">
            {detail}
          </Typography>
        )}
      </Box>
      {children}
      <Typography sx={{ minWidth: 76, textAlign: 'right', fontWeight: 600 }}>{amount}</Typography>
    </Stack>
  );
}

export function Lines({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box component="ul" sx={{ m: 0, p: 0, '& > li + li': { borderTop: 1, borderColor: 'divider' } }}>
      {children}
    </Box>
  );
}
