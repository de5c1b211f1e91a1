import { formatYen } from '@karaoke/client/format';
import { colors } from '@karaoke/client/tokens';
import { sumOf } from '@karaoke/domain/sum';
import { Box, CircularProgress, Paper, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Figures } from '../parts/Figures';
import { useWords } from '../wording';
import { describeRoom } from '../wording/terms';
import type { Attempt } from './attempts';

/** Stands in for the bill until the server has said how its payment ended, so nothing can be pressed twice. */
export function PaymentUnknown({ attempt: { roomId, body } }: { attempt: Attempt }): ReactNode {
  const t = useWords();
  const points = sumOf(body.points ?? [], (share) => share.points);
  return (
    <Paper role="alert" sx={{ mx: 'auto', mt: 3, maxWidth: 560, p: 4, border: 2, borderColor: colors.brand }}>
      <Stack spacing={2} sx={{ alignItems: 'center', textAlign: 'center' }}>
        <CircularProgress aria-hidden />
        <Typography variant="h1">{t('pay.unknown.title')}</Typography>
        <Typography>{t('pay.unknown.body')}</Typography>
        <Box sx={{ width: 280 }}>
          <Typography variant="h2">{describeRoom(roomId)}</Typography>
          <Figures
            rows={[
              [t('charges.total'), formatYen(body.totalYen)],
              points > 0 && [t('charges.points'), formatYen(-points)],
              body.cashReceivedYen !== undefined && [t('pay.cashReceived'), formatYen(body.cashReceivedYen)],
            ]}
          />
        </Box>
      </Stack>
    </Paper>
  );
}
