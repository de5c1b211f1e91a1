import HistoryRounded from '@mui/icons-material/HistoryRounded';
import { Button, Paper } from '@mui/material';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import type { z } from 'zod';
import { useWords } from '../wording';
import { RecordForm, type RecordFormProps } from './RecordForm';
import { Screen } from './Screen';

interface Props<Schema extends z.ZodType> extends RecordFormProps<Schema> {
  title: string;
  hint?: string;
  /** What the log calls this record, once it exists. */
  subjectId?: string;
}

export function HistoryButton({ subjectId }: { subjectId: string }): ReactNode {
  const t = useWords();
  return (
    <Button
      component={Link}
      to={`/office/log?${new URLSearchParams({ subjectId })}`}
      startIcon={<HistoryRounded />}
    >
      {t('history')}
    </Button>
  );
}

export function FormScreen<Schema extends z.ZodType>({
  title,
  hint,
  subjectId,
  ...form
}: Props<Schema>): ReactNode {
  return (
    <Screen title={title} hint={hint} actions={subjectId && <HistoryButton subjectId={subjectId} />}>
      <Paper sx={{ p: 2, pt: 2.5, pb: 1 }}>
        <RecordForm {...form} />
      </Paper>
    </Screen>
  );
}
