import { formatDay } from '@karaoke/client/format';
import { parseDate } from '@karaoke/domain/input/date';
import { addDays, type IsoDate } from '@karaoke/domain/time';
import ChevronLeftRounded from '@mui/icons-material/ChevronLeftRounded';
import ChevronRightRounded from '@mui/icons-material/ChevronRightRounded';
import { Button, IconButton, Stack, TextField, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useSearchParams } from 'react-router';
import { useLanguage } from '../../i18n';
import { Loaded } from '../../components/Loaded';
import { useFloor } from '../queries';
import { useWords } from '../wording';

interface Props {
  title: string;
  children: (date: IsoDate) => ReactNode;
}

/** A year is typed digit by digit, and 0002 is not yet the one that is meant. */
function dayIn(text: string | null): IsoDate | null {
  return text && /^2[01]/.test(text) ? parseDate(text) : null;
}

function Day({ title, today, children }: Props & { today: IsoDate }): ReactNode {
  const t = useWords();
  const language = useLanguage();
  const [params, setParams] = useSearchParams();
  const date = dayIn(params.get('date')) ?? today;
  const [typed, setTyped] = useState<string | null>(null);
  const show = (day: IsoDate): void => setParams(day === today ? {} : { date: day }, { replace: true });
  return (
    <Stack spacing={1.5} sx={{ mx: 'auto', maxWidth: 1280 }}>
      <Stack direction="row" sx={{ columnGap: 1, flexWrap: 'wrap', alignItems: 'center' }}>
        <Typography variant="h1">{title}</Typography>
        <Typography color="textSecondary" sx={{ ml: 0.5, flexGrow: 1 }}>
          {formatDay(date, language)}
        </Typography>
        {date !== today && <Button onClick={() => show(today)}>{t('day.today')}</Button>}
        <IconButton aria-label={t('day.previous')} onClick={() => show(addDays(date, -1))}>
          <ChevronLeftRounded />
        </IconButton>
        <TextField
          type="date"
          size="small"
          label={t('day.label')}
          value={typed ?? date}
          onChange={({ target: { value } }) => {
            setTyped(value);
            if (dayIn(value)) show(value);
          }}
          onBlur={() => setTyped(null)}
          slotProps={{ inputLabel: { shrink: true }, htmlInput: { style: { height: 27 } } }}
        />
        <IconButton aria-label={t('day.next')} onClick={() => show(addDays(date, 1))}>
          <ChevronRightRounded />
        </IconButton>
      </Stack>
      {children(date)}
    </Stack>
  );
}

/** A screen about one business day: the running one, unless its address names another. */
export function DayScreen(props: Props): ReactNode {
  return <Loaded query={useFloor()}>{({ businessDate }) => <Day {...props} today={businessDate} />}</Loaded>;
}
