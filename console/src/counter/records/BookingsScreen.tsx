import { formatTime } from '@karaoke/client/format';
import { fontSizes } from '@karaoke/client/tokens';
import type { CounterBooking } from '@karaoke/domain/contract';
import { type IsoDate, MINUTE_MS } from '@karaoke/domain/time';
import type { BookingStatus } from '@karaoke/domain/vocabulary';
import EventAvailableRounded from '@mui/icons-material/EventAvailableRounded';
import { Box, Button, Paper, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Pill, type Tone } from '../parts/Pill';
import { POLL_MS } from '../queries';
import { useScan } from '../scan/useScan';
import { useWords } from '../wording';
import { describeRoom } from '../wording/terms';
import { DayScreen } from './DayScreen';

const STATUSES: Record<BookingStatus, { tone: Tone; action?: 'checkIn' | 'showBill' }> = {
  confirmed: { tone: 'info', action: 'checkIn' },
  changed: { tone: 'info', action: 'checkIn' },
  checkedIn: { tone: 'good', action: 'showBill' },
  completed: { tone: 'plain' },
  cancelled: { tone: 'plain' },
  noShow: { tone: 'bad' },
};

function BookingCard({ booking }: { booking: CounterBooking }): ReactNode {
  const t = useWords();
  const shell = useTranslation().t;
  const scan = useScan();
  const { tone, action } = STATUSES[booking.status];
  const startAt = Date.parse(booking.startAt);
  return (
    <Paper component="li" sx={{ px: 2, py: 1.5, display: 'flex', gap: 2, alignItems: 'center' }}>
      <Typography sx={{ fontSize: fontSizes.title, fontWeight: 800, whiteSpace: 'nowrap' }}>
        {formatTime(startAt)}–{formatTime(startAt + booking.minutes * MINUTE_MS)}
      </Typography>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Stack direction="row" sx={{ gap: 1, alignItems: 'center' }}>
          <Typography noWrap sx={{ fontWeight: 600 }}>
            {booking.displayName ?? t('bookings.formerMember')}
          </Typography>
          {booking.rankId && <Pill tone="notice" label={shell(`ranks.${booking.rankId}`)} />}
        </Stack>
        <Typography variant="body2" color="textSecondary">
          {describeRoom(booking.roomId)} · {t('guests', { count: booking.partySize })} ·{' '}
          {t('bookings.number', { number: booking.bookingNo })}
        </Typography>
      </Box>
      <Pill tone={tone} label={t(`bookings.status.${booking.status}`)} />
      <Box sx={{ width: 128, flexShrink: 0 }}>
        {action && (
          <Button
            fullWidth
            variant={action === 'checkIn' ? 'contained' : 'outlined'}
            onClick={() => scan(booking.bookingNo)}
          >
            {t(`bookings.${action}`)}
          </Button>
        )}
      </Box>
    </Paper>
  );
}

function Bookings({ date }: { date: IsoDate }): ReactNode {
  const t = useWords();
  const bookings = useQuery({
    queryKey: ['bookings', date],
    queryFn: () => api('GET /counter/bookings', { query: { date } }),
    refetchInterval: POLL_MS,
  });
  return (
    <Loaded query={bookings}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={<EventAvailableRounded />} message={t('bookings.none')} />
        ) : (
          <Stack component="ul" spacing={1} sx={{ p: 0 }}>
            {items.map((booking) => (
              <BookingCard key={booking.id} booking={booking} />
            ))}
          </Stack>
        )
      }
    </Loaded>
  );
}

export function BookingsScreen(): ReactNode {
  const t = useWords();
  return <DayScreen title={t('tabs.bookings')}>{(date) => <Bookings date={date} />}</DayScreen>;
}
