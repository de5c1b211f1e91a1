import { formatTime, formatYen } from '@karaoke/client/format';
import { colors, fontSizes, radii, shadows } from '@karaoke/client/tokens';
import type { BillSummary, Floor } from '@karaoke/domain/contract';
import { Box, ButtonBase, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Pill } from '../parts/Pill';
import { billPath } from '../queries';
import { useWords } from '../wording';
import { TimeLeft } from './TimeLeft';

export type FloorRoom = Floor['rooms'][number];

const card = {
  width: '100%',
  minHeight: 120,
  p: 1.5,
  gap: 0.25,
  flexDirection: 'column',
  alignItems: 'stretch',
  justifyContent: 'flex-start',
  textAlign: 'left',
  font: 'inherit',
  border: 2,
  borderRadius: `${radii.card}px`,
  bgcolor: colors.card,
} as const;

export function CardGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <Box sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: 'repeat(auto-fill, minmax(220px, 1fr))' }}>
      {children}
    </Box>
  );
}

function Top({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <Stack
      component="span"
      direction="row"
      sx={{ columnGap: 1, flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' }}
    >
      <Box component="span" sx={{ fontSize: fontSizes.title, fontWeight: 800, overflowWrap: 'anywhere' }}>
        {name}
      </Box>
      {children}
    </Stack>
  );
}

function Detail({ children }: { children: ReactNode }): ReactNode {
  return (
    <Typography component="span" variant="body2" color="textSecondary">
      {children}
    </Typography>
  );
}

function Foot({ room, amount }: { room?: FloorRoom; amount?: string }): ReactNode {
  const t = useWords();
  return (
    <Stack
      component="span"
      direction="row"
      sx={{ mt: 'auto', alignItems: 'baseline', justifyContent: 'space-between' }}
    >
      <Typography component="span" variant="h3" color="info">
        {room?.nextBookingAt && t('floor.nextBooking', { time: formatTime(room.nextBookingAt) })}
      </Typography>
      <Box component="span" sx={{ fontSize: fontSizes.title, fontWeight: 800 }}>
        {amount}
      </Box>
    </Stack>
  );
}

export function FreeRoomCard({ room, onPress }: { room: FloorRoom; onPress: () => void }): ReactNode {
  const t = useWords();
  return (
    <ButtonBase onClick={onPress} sx={{ ...card, borderColor: colors.line }}>
      <Top name={room.name}>
        <Pill tone="plain" label={t('floor.free')} />
      </Top>
      <Detail>{t('floor.roomFacts', room)}</Detail>
      <Foot room={room} />
    </ButtonBase>
  );
}

export function OpenBillCard({ bill, room }: { bill: BillSummary; room?: FloorRoom }): ReactNode {
  const t = useWords();
  const until = bill.plannedEndAt ? formatTime(bill.plannedEndAt) : '';
  return (
    <ButtonBase
      component={Link}
      to={billPath(bill.id)}
      sx={{ ...card, borderColor: colors.brand, boxShadow: shadows.card }}
    >
      <Top name={bill.roomId ?? t('noRoom')}>
        <TimeLeft {...bill} />
      </Top>
      <Detail>
        {t('guests', { count: bill.guests })} · {formatTime(bill.startedAt)}–{until}
      </Detail>
      {bill.memberCount > 0 && <Detail>{t('members', { count: bill.memberCount })}</Detail>}
      <Foot room={room} amount={formatYen(bill.totalYen)} />
    </ButtonBase>
  );
}
