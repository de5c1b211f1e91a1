import { formatNumber } from '@karaoke/client/format';
import type { Member } from '@karaoke/domain/contract';
import { Button, Link as MuiLink, Paper, TextField } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { api } from '../../api';
import { Failure } from '../parts/Failure';
import { type Column, PlainTable } from '../parts/PlainTable';
import { Screen } from '../parts/Screen';
import { useWords } from '../wording';
import { showValue } from '../wording/values';

/** What is typed here stays out of the address bar and the browser's history. */
export function MemberSearch(): ReactNode {
  const t = useWords();
  const [query, setQuery] = useState('');
  const search = useMutation({ mutationFn: () => api('POST /office/member-search', { body: { query } }) });
  const columns: Column<Member>[] = [
    [
      t('fields.displayName'),
      ({ id, displayName }) => (
        <MuiLink component={Link} to={`/office/members/${id}`} sx={{ fontWeight: 600 }}>
          {displayName}
        </MuiLink>
      ),
    ],
    [t('fields.memberNo'), ({ memberNo }) => memberNo],
    [t('fields.email'), ({ email }) => email],
    [t('members.rank'), ({ rankId }) => showValue(t, 'rankOnly', rankId)],
    [t('fields.balance'), ({ pointBalance }) => formatNumber(pointBalance), 'right'],
  ];
  return (
    <Screen title={t('screens.members')} hint={t('members.hint')}>
      <Paper
        component="form"
        role="search"
        sx={{ p: 2, gap: 1, display: 'flex', alignItems: 'center' }}
        onSubmit={(event) => {
          event.preventDefault();
          search.mutate();
        }}
      >
        <TextField
          autoFocus
          fullWidth
          size="small"
          autoComplete="off"
          label={t('fields.query')}
          value={query}
          onChange={(event) => setQuery(event.target.value)}
        />
        <Button type="submit" variant="contained" disabled={search.isPending} sx={{ px: 4, flexShrink: 0 }}>
          {t('fields.q')}
        </Button>
      </Paper>
      <Failure error={search.error} />
      {search.data && <PlainTable columns={columns} items={search.data.items} empty={t('members.none')} />}
    </Screen>
  );
}
