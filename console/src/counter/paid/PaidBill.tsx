import { formatDateTime, formatYen } from '@karaoke/client/format';
import type { Bill } from '@karaoke/domain/contract';
import BlockRounded from '@mui/icons-material/BlockRounded';
import CheckRounded from '@mui/icons-material/CheckRounded';
import PrintRounded from '@mui/icons-material/PrintRounded';
import { Alert, Avatar, Box, Button, Paper, Stack, Typography } from '@mui/material';
import { type ReactNode, useEffect } from 'react';
import { Link } from 'react-router';
import { useLanguage } from '../../i18n';
import { type Figure, Figures } from '../parts/Figures';
import { TONES } from '../parts/Pill';
import { TwoColumns } from '../parts/TwoColumns';
import { saveAttempt, useAttempt } from '../pay/attempts';
import { useWords } from '../wording';
import { describeDue, describeRoom, paymentFigures } from '../wording/terms';
import { Afterwards } from './Afterwards';
import { Receipt } from './Receipt';

function Outcome({ bill }: { bill: Bill }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  return (
    <Stack direction="row" sx={{ gap: 2, alignItems: 'center' }}>
      <Avatar sx={{ width: 56, height: 56, ...TONES[bill.voided ? 'bad' : 'good'] }}>
        {bill.voided ? <BlockRounded fontSize="large" /> : <CheckRounded fontSize="large" />}
      </Avatar>
      <div>
        <Typography variant="h1">{t(bill.voided ? 'paid.voidedTitle' : 'paid.title')}</Typography>
        <Typography color="textSecondary">
          {bill.correctionOf ? t('floor.correction') : describeRoom(bill.roomId)} ·{' '}
          {bill.visitedAt && formatDateTime(bill.visitedAt, language)}
        </Typography>
      </div>
    </Stack>
  );
}

export function PaidBill({ bill }: { bill: Bill }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const attempt = useAttempt(bill.id);
  const { payment, voided } = bill;
  // Only the till that took the payment prints an original, and only once.
  const isCopy = attempt?.state !== 'paid' || attempt.printed === true;
  useEffect(() => {
    if (!attempt || isCopy) return;
    const markPrinted = (): void => saveAttempt({ ...attempt, printed: true });
    addEventListener('afterprint', markPrinted);
    return () => removeEventListener('afterprint', markPrinted);
  }, [attempt, isCopy]);

  const rows: Figure[] = [[t('charges.total'), formatYen(bill.totalYen)], ...paymentFigures(bill)];
  const differenceYen = payment?.differenceYen ?? null;
  // What staff still have to hand over is set large.
  const [handOver] = payment?.changeYen
    ? [t('pay.change')]
    : differenceYen === null
      ? []
      : describeDue(differenceYen, true);
  const main = voided ? undefined : rows.find(([label]) => label === handOver);

  return (
    <TwoColumns
      side={
        <Box
          role="region"
          aria-label={t('paid.preview')}
          tabIndex={0}
          sx={{ overflowY: 'auto', p: 1, m: -1 }}
        >
          <Receipt bill={bill} isCopy={isCopy} />
        </Box>
      }
    >
      <Stack spacing={1.5}>
        <Paper component={Stack} sx={{ p: 2, gap: 1.5 }}>
          <Outcome bill={bill} />
          {attempt?.state === 'refused' && <Alert severity="warning">{t('paid.paidElsewhere')}</Alert>}
          {voided && (
            <Alert severity="error">
              {t('paid.voidedBy', { ...voided, at: formatDateTime(voided.at, language) })}
            </Alert>
          )}
          <Figures rows={rows.filter((row) => row !== main)} main={main} />
          <Stack direction="row" sx={{ gap: 1, '& > *': { flexGrow: 1 } }}>
            {!voided && (
              <Button
                autoFocus
                variant="contained"
                size="large"
                startIcon={<PrintRounded />}
                onClick={() => print()}
              >
                {t(isCopy ? 'paid.reprint' : 'paid.print')}
              </Button>
            )}
            <Button component={Link} to="/" variant="outlined" size="large">
              {t('backToFloor')}
            </Button>
          </Stack>
        </Paper>
        <Afterwards bill={bill} />
      </Stack>
    </TwoColumns>
  );
}
