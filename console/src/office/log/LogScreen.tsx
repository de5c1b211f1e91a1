import { formatDateTime } from '@karaoke/client/format';
import type { LogLine } from '@karaoke/domain/contract';
import { LOG_SUBJECTS } from '@karaoke/domain/office/vocabulary';
import { Box, Button, Link as MuiLink, Stack } from '@mui/material';
import type { ReactNode } from 'react';
import { Link, useSearchParams } from 'react-router';
import { api } from '../../api';
import { useLanguage } from '../../i18n';
import { type Column, PagedTable } from '../parts/PlainTable';
import { Screen } from '../parts/Screen';
import { useWords, type Words } from '../wording';
import { wordsOr } from '../wording/values';
import { LineDetails } from './LineDetails';

const SHORT_ID_LENGTH = 8;

function subjectOf(t: Words, { action, subjectId, subjectName }: LogLine): string {
  if (action.startsWith('chain.')) return wordsOr(t, `screens.${subjectId}`, subjectId);
  if (action.startsWith('bill.')) return subjectId.slice(0, SHORT_ID_LENGTH);
  return subjectName ?? (action.startsWith('member.') ? t('log.deletedMember') : subjectId);
}

function Narrowing({ to, children }: { to: Record<string, string>; children: string }): ReactNode {
  return (
    <MuiLink component={Link} to={`?${new URLSearchParams(to)}`}>
      {children}
    </MuiLink>
  );
}

export function LogScreen(): ReactNode {
  const [t, language] = [useWords(), useLanguage()];
  const [search, setSearch] = useSearchParams();
  const filter = {
    subject: LOG_SUBJECTS.find((each) => each === search.get('subject')),
    subjectId: search.get('subjectId') ?? undefined,
    login: search.get('login') ?? undefined,
  };
  const narrow = (content: ReactNode): ReactNode => (
    <Box sx={{ width: 'max-content', maxWidth: 170 }}>{content}</Box>
  );
  const columns: Column<LogLine>[] = [
    [t('when'), ({ at }) => narrow(formatDateTime(at, language))],
    [t('log.who'), ({ login }) => narrow(<Narrowing to={{ login }}>{login}</Narrowing>)],
    [t('log.what'), ({ action }) => narrow(wordsOr(t, `log.actions.${action}`, action))],
    [
      t('log.subject'),
      (line) => narrow(<Narrowing to={{ subjectId: line.subjectId }}>{subjectOf(t, line)}</Narrowing>),
    ],
    [t('log.details'), (line) => <LineDetails key={line.id} line={line} />],
  ];
  return (
    <Screen title={t('screens.log')} hint={t(filter.subjectId || filter.login ? 'log.narrowed' : 'log.hint')}>
      <Stack direction="row" sx={{ gap: 1, flexWrap: 'wrap' }}>
        {[undefined, ...LOG_SUBJECTS].map((subject) => {
          const chosen = subject ? subject === filter.subject : search.size === 0;
          return (
            <Button
              key={subject ?? 'all'}
              variant={chosen ? 'contained' : 'outlined'}
              aria-pressed={chosen}
              onClick={() => setSearch(subject ? { subject } : {})}
            >
              {t(`log.subjects.${subject ?? 'all'}`)}
            </Button>
          );
        })}
      </Stack>
      <PagedTable
        queryKey={['log', filter]}
        readPage={(cursor) => api('GET /office/log', { query: { ...filter, cursor } })}
        columns={columns}
        empty={t('log.none')}
      />
    </Screen>
  );
}
