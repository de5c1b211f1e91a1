import { colors } from '@karaoke/client/tokens';
import { Avatar, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

interface Props {
  icon: ReactNode;
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props): ReactNode {
  return (
    <Stack spacing={1.5} sx={{ py: 5, px: 3, alignItems: 'center', textAlign: 'center' }}>
      <Avatar sx={{ width: 56, height: 56, bgcolor: colors.tint, color: colors.brandText }}>{icon}</Avatar>
      <Typography color="textSecondary">{message}</Typography>
      {children}
    </Stack>
  );
}
