import CloudOffRounded from '@mui/icons-material/CloudOffRounded';
import { Button } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from './Loading';
import { describeFailure } from '../i18n/failures';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A failure never looks like an empty list: it shows the last answer, or an error with a retry. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Loading />;
  return (
    <EmptyState icon={<CloudOffRounded />} message={describeFailure(query.error)}>
      <Button variant="contained" onClick={() => query.refetch()}>
        {t('retry')}
      </Button>
    </EmptyState>
  );
}
