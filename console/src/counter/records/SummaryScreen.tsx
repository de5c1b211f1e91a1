import { formatNumber, formatYen } from '@karaoke/client/format';
import type { DaySummary } from '@karaoke/domain/contract';
import type { IsoDate } from '@karaoke/domain/time';
import { TENDERS } from '@karaoke/domain/vocabulary';
import { Box } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { FigureTiles } from '../../components/FigureTiles';
import { Line, Lines } from '../parts/Line';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { POLL_MS } from '../queries';
import { useWords } from '../wording';
import { DayScreen } from './DayScreen';

function Takings({ day }: { day: DaySummary }): ReactNode {
  const t = useWords();
  return (
    <>
      <FigureTiles
        figures={[
          [t('summary.sales'), formatYen(day.totalYen)],
          [t('summary.bills'), formatNumber(day.bills)],
          [t('summary.guests'), formatNumber(day.guests)],
        ]}
      />
      <Box sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: { md: '1fr 1fr' } }}>
        <Section title={t('summary.byTender')}>
          <Lines>
            {TENDERS.map((tender) => (
              <Line key={tender} label={t(`tenders.${tender}`)} amount={formatYen(day.tenders[tender])} />
            ))}
            <Line label={t('charges.points')} amount={formatYen(day.pointsSpent)} />
            <Line
              label={t('charges.total')}
              detail={t('summary.tax', { yen: formatYen(day.taxYen) })}
              amount={formatYen(day.totalYen)}
            />
          </Lines>
        </Section>
        <Section title={t('summary.other')}>
          <Lines>
            <Line
              label={t('summary.earned')}
              detail={t('summary.earnedHelp')}
              amount={`${formatNumber(day.pointsEarned)} pt`}
            />
            <Line
              label={t('summary.coupons')}
              detail={t('summary.count', { count: day.coupons.count })}
              amount={formatYen(day.coupons.yen)}
            />
            <Line label={t('summary.discounts')} amount={formatYen(day.manualDiscountYen)} />
            <Line
              label={t('summary.voids')}
              detail={t('summary.count', { count: day.voids.count })}
              amount={formatYen(day.voids.totalYen)}
            />
          </Lines>
        </Section>
      </Box>
    </>
  );
}

function Summary({ date }: { date: IsoDate }): ReactNode {
  const summary = useQuery({
    queryKey: ['summary', date],
    queryFn: () => api('GET /counter/summary', { query: { date } }),
    refetchInterval: 5 * POLL_MS,
  });
  return <Loaded query={summary}>{(day) => <Takings day={day} />}</Loaded>;
}

export function SummaryScreen(): ReactNode {
  const t = useWords();
  return <DayScreen title={t('tabs.summary')}>{(date) => <Summary date={date} />}</DayScreen>;
}
