import { formatNumber } from '@karaoke/client/format';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { FigureTiles } from '../../components/FigureTiles';
import { Loaded } from '../../components/Loaded';
import { useLanguage } from '../../i18n';
import { PlainTable } from '../parts/PlainTable';
import { Screen } from '../parts/Screen';
import { useWords } from '../wording';

export function OutstandingScreen(): ReactNode {
  const t = useWords();
  const months = new Intl.DateTimeFormat(useLanguage(), { year: 'numeric', month: 'long', timeZone: 'UTC' });
  const query = useQuery({
    queryKey: ['outstanding'],
    queryFn: () => api('GET /office/points-outstanding'),
  });
  return (
    <Screen title={t('screens.points')} hint={t('points.hint')}>
      <Loaded query={query}>
        {({ months: rows, owedPoints, totalPoints }) => (
          <>
            <FigureTiles
              figures={[
                [t('points.unspent'), formatNumber(totalPoints - owedPoints)],
                [t('points.owed'), formatNumber(owedPoints)],
                [t('points.total'), formatNumber(totalPoints)],
              ]}
            />
            <PlainTable
              items={rows}
              empty={t('points.none')}
              columns={[
                [t('points.month'), ({ month }) => months.format(Date.parse(month))],
                [t('points.members'), ({ members }) => formatNumber(members), 'right'],
                [t('fields.points'), ({ points }) => formatNumber(points), 'right'],
              ]}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
