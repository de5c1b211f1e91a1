import { formatDateTime, formatYen } from '@karaoke/client/format';
import { colors, fontSizes, radii, shadows } from '@karaoke/client/tokens';
import type { BillSummary } from '@karaoke/domain/contract';
import { groupCode, parseClaimCode } from '@karaoke/domain/input/codes';
import { BILL } from '@karaoke/domain/limits';
import ReceiptLongRounded from '@mui/icons-material/ReceiptLongRounded';
import { Box, Button, ButtonBase, Paper, Stack, Typography } from '@mui/material';
import { useInfiniteQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Link } from 'react-router';
import { api } from '../../api';
import { useLanguage } from '../../i18n';
import { EmptyState } from '../../components/EmptyState';
import { Field, NumberField } from '../parts/fields';
import { Loaded } from '../../components/Loaded';
import { Pill } from '../parts/Pill';
import { billPath, useBranch } from '../queries';
import { useWords } from '../wording';
import { describeRoom } from '../wording/terms';
import { AROUND_MINUTES, type BillSearch, queryFor } from './bill-search';
import { DayScreen } from './DayScreen';

const EVERYTHING: BillSearch = { time: '', amount: '', code: '' };

const row = {
  width: '100%',
  px: 2,
  py: 1,
  gap: 2,
  bgcolor: colors.card,
  borderRadius: `${radii.card}px`,
  boxShadow: shadows.card,
};

function BillRow({ bill }: { bill: BillSummary }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const voided = bill.status === 'voided';
  return (
    <ButtonBase component={Link} to={billPath(bill.id)} sx={row}>
      <Box sx={{ flex: 1 }}>
        <Typography sx={{ fontWeight: 600 }}>
          {bill.visitedAt && formatDateTime(bill.visitedAt, language)}
        </Typography>
        <Typography variant="body2" color="textSecondary">
          {describeRoom(bill.roomId)} · {t('guests', { count: bill.guests })}
        </Typography>
      </Box>
      {bill.isCorrection && <Pill tone="info" label={t('floor.correction')} />}
      <Pill tone={voided ? 'bad' : 'good'} label={t(voided ? 'search.voided' : 'search.paid')} />
      <Typography color="textSecondary" sx={{ width: 140, fontFamily: 'monospace' }}>
        {groupCode(bill.claimCode ?? '')}
      </Typography>
      <Typography
        sx={{
          minWidth: 110,
          textAlign: 'right',
          fontSize: fontSizes.title,
          fontWeight: 800,
          textDecoration: voided ? 'line-through' : 'none',
        }}
      >
        {formatYen(bill.totalYen)}
      </Typography>
    </ButtonBase>
  );
}

function Found({ query }: { query: ReturnType<typeof queryFor> }): ReactNode {
  const t = useWords();
  const bills = useInfiniteQuery({
    queryKey: ['paid bills', query],
    queryFn: ({ pageParam }) => api('GET /counter/bills', { query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  return (
    <Loaded query={bills}>
      {(items) => (
        <Stack spacing={1}>
          {items.length === 0 && <EmptyState icon={<ReceiptLongRounded />} message={t('search.none')} />}
          {/* A bill paid between two pages shifts the list, so the second page can repeat a row. */}
          {[...new Map(items.map((bill) => [bill.id, bill])).values()].map((bill) => (
            <BillRow key={bill.id} bill={bill} />
          ))}
          {bills.hasNextPage && (
            <Button disabled={bills.isFetchingNextPage} onClick={() => void bills.fetchNextPage()}>
              {t('search.more')}
            </Button>
          )}
        </Stack>
      )}
    </Loaded>
  );
}

function SearchForm({ onSearch }: { onSearch: (search: BillSearch) => void }): ReactNode {
  const t = useWords();
  const { control, handleSubmit, reset } = useForm({ defaultValues: EVERYTHING });
  const clear = (): void => {
    reset();
    onSearch(EVERYTHING);
  };
  return (
    <Paper
      component="form"
      role="search"
      noValidate
      onSubmit={handleSubmit(onSearch)}
      sx={{
        p: 2,
        pb: 1,
        display: 'flex',
        gap: 1,
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        '& > div': { flex: '1 1 160px' },
        '& > button': { height: 56, minWidth: 88 },
      }}
    >
      <Field
        control={control}
        name="time"
        type="time"
        optional
        label={t('search.time')}
        helperText={t('search.timeHelp', { minutes: AROUND_MINUTES })}
        slotProps={{ inputLabel: { shrink: true } }}
      />
      <NumberField
        control={control}
        name="amount"
        optional
        label={t('search.amount')}
        helperText={t('search.amountHelp')}
        min={0}
        max={BILL.maxTotalYen}
      />
      <Field
        control={control}
        name="code"
        optional
        label={t('search.code')}
        helperText={t('search.codeHelp')}
        check={(typed) => (parseClaimCode(typed) ? undefined : t('search.badCode'))}
      />
      <Button type="submit" variant="contained">
        {t('search.submit')}
      </Button>
      <Button onClick={clear}>{t('search.clear')}</Button>
    </Paper>
  );
}

export function PaidBillsScreen(): ReactNode {
  const t = useWords();
  const branch = useBranch();
  const [search, setSearch] = useState(EVERYTHING);
  return (
    <DayScreen title={t('tabs.paid')}>
      {(date) => (
        <>
          <SearchForm onSearch={setSearch} />
          <Loaded query={branch}>{({ hours }) => <Found query={queryFor(search, date, hours)} />}</Loaded>
        </>
      )}
    </DayScreen>
  );
}
