import { colors, fontSizes, radii } from '@karaoke/client/tokens';
import CancelRounded from '@mui/icons-material/CancelRounded';
import CheckCircleRounded from '@mui/icons-material/CheckCircleRounded';
import WarningRounded from '@mui/icons-material/WarningRounded';
import { Box, Button, keyframes, Stack, Typography } from '@mui/material';
import { type ReactNode, useEffect } from 'react';
import { useLocation, useMatch } from 'react-router';
import { billPath, useBill } from '../queries';
import { useWords } from '../wording';
import { describeVerdict } from '../wording/verdicts';
import { typeInScanBox } from './focus';
import { clearVerdict, toneOf, useVerdict, type Verdict } from './verdict';

const LOOKS = {
  accepted: { Icon: CheckCircleRounded, bgcolor: colors.success, color: colors.onDark },
  limited: { Icon: WarningRounded, bgcolor: colors.brand, color: colors.onBrand },
  refused: { Icon: CancelRounded, bgcolor: colors.error, color: colors.onDark },
};

const panel = {
  minHeight: 72,
  px: 2,
  py: 0.5,
  gap: 1.5,
  alignItems: 'center',
  borderRadius: `${radii.card}px`,
};
const pop = keyframes({ from: { transform: 'scale(0.94)' } });

function Answer({ verdict }: { verdict: Verdict }): ReactNode {
  const t = useWords();
  const { Icon, ...look } = LOOKS[toneOf(verdict)];
  const { headline, advice, offersNumber } = describeVerdict(verdict);
  return (
    <Stack
      direction="row"
      sx={{
        ...panel,
        ...look,
        '@media (prefers-reduced-motion: no-preference)': { animation: `${pop} 200ms` },
      }}
    >
      <Icon sx={{ fontSize: 44 }} />
      <Box sx={{ flex: 1, minWidth: 0, overflowWrap: 'anywhere' }}>
        <Typography sx={{ fontSize: fontSizes.title, fontWeight: 800, lineHeight: 1.25 }}>
          {headline}
        </Typography>
        <Typography variant="body2" sx={{ lineHeight: 1.3 }}>
          {advice}
        </Typography>
      </Box>
      {offersNumber && (
        <Button color="inherit" variant="outlined" onClick={typeInScanBox} sx={{ flexShrink: 0, px: 1.5 }}>
          {t('scan.takeNumber')}
        </Button>
      )}
    </Stack>
  );
}

function Hint(): ReactNode {
  const t = useWords();
  const billId = useMatch(billPath(':id'))?.params.id;
  const status = useBill(billId).data?.status ?? 'open';
  const screen = status === 'open' ? 'bill' : 'closedBill';
  return (
    <Stack direction="row" sx={{ ...panel, bgcolor: colors.page }}>
      <Typography variant="body2" color="textSecondary">
        {t(`scan.hint.${billId ? screen : 'desk'}`)}
      </Typography>
    </Stack>
  );
}

/** The answer to the last scan, large enough to read from arm's length. */
export function VerdictPanel(): ReactNode {
  const { pathname } = useLocation();
  const { verdict, path, serial } = useVerdict();
  useEffect(() => {
    if (useVerdict.getState().path !== pathname) clearVerdict();
  }, [pathname]);
  return (
    <Box role="status" sx={{ flex: '1 1 360px', minWidth: 0 }}>
      {verdict && path === pathname ? <Answer key={serial} verdict={verdict} /> : <Hint />}
    </Box>
  );
}
