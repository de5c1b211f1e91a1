import { formatDateTime, formatNumber } from '@karaoke/client/format';
import type { Member, PointEntry } from '@karaoke/domain/contract';
import { Box, Button, Paper, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useParams } from 'react-router';
import { api, queryClient } from '../../api';
import { FigureTiles } from '../../components/FigureTiles';
import { Loaded } from '../../components/Loaded';
import { useLanguage } from '../../i18n';
import { HistoryButton } from '../parts/FormScreen';
import { type Column, PagedTable } from '../parts/PlainTable';
import { Screen } from '../parts/Screen';
import { useWords } from '../wording';
import { showValue } from '../wording/values';
import { AdjustDialog, EmailDialog } from './MemberDialogs';

function Profile({ member }: { member: Member }): ReactNode {
  const t = useWords();
  return (
    <Paper component="dl" sx={{ m: 0, p: 2, display: 'flex', flexWrap: 'wrap', gap: 2, columnGap: 6 }}>
      {(['memberNo', 'email', 'phone', 'birthDate'] as const).map((field) => (
        <Box key={field}>
          <Typography component="dt" variant="body2" color="textSecondary">
            {t(`fields.${field}`)}
          </Typography>
          <Typography component="dd" sx={{ overflowWrap: 'anywhere' }}>
            {showValue(t, field, member[field])}
          </Typography>
        </Box>
      ))}
    </Paper>
  );
}

function Ledger({ params }: { params: { id: string } }): ReactNode {
  const [t, language] = [useWords(), useLanguage()];
  const columns: Column<PointEntry>[] = [
    [t('when'), ({ at }) => formatDateTime(at, language)],
    [t('members.entry'), ({ type, cause }) => t(`members.entries.${cause === 'void' ? cause : type}`)],
    [t('fields.branchId'), ({ branchName }) => branchName],
    [t('members.expires'), ({ expiresAt }) => expiresAt && showValue(t, 'date', expiresAt)],
    [t('fields.points'), ({ points }) => showValue(t, 'points', points), 'right'],
    [t('fields.balance'), ({ balance }) => formatNumber(balance), 'right'],
  ];
  return (
    <PagedTable
      queryKey={['member', params, 'ledger']}
      readPage={(cursor) => api('GET /office/members/:id/points', { params, query: { cursor } })}
      columns={columns}
      empty={t('members.noEntries')}
    />
  );
}

export function MemberScreen(): ReactNode {
  const t = useWords();
  const params = { id: useParams().id ?? '' };
  const query = useQuery({
    queryKey: ['member', params],
    queryFn: () => api('GET /office/members/:id', { params }),
  });
  const [dialog, setDialog] = useState<'adjust' | 'email'>();
  // Even a dialog that ended in an error may have got through.
  const close = (): void => {
    setDialog(undefined);
    void queryClient.invalidateQueries({ queryKey: ['member'] });
  };
  const actions = (
    <>
      <HistoryButton subjectId={params.id} />
      <Button variant="outlined" onClick={() => setDialog('email')}>
        {t('members.changeEmail')}
      </Button>
      <Button variant="contained" onClick={() => setDialog('adjust')}>
        {t('members.adjust')}
      </Button>
    </>
  );
  return (
    <Loaded query={query}>
      {(member) => (
        <Screen title={member.displayName} actions={actions}>
          <FigureTiles
            figures={[
              [t('fields.balance'), formatNumber(member.pointBalance)],
              [t('members.rank'), showValue(t, 'rankOnly', member.rankId)],
              [t('members.lifetime'), formatNumber(member.lifetimePoints)],
            ]}
          />
          <Profile member={member} />
          <Typography variant="h2">{t('members.ledger')}</Typography>
          <Ledger params={params} />
          {dialog === 'adjust' && <AdjustDialog params={params} close={close} />}
          {dialog === 'email' && <EmailDialog params={params} close={close} />}
        </Screen>
      )}
    </Loaded>
  );
}
