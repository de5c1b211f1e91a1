import AddRounded from '@mui/icons-material/AddRounded';
import SearchRounded from '@mui/icons-material/SearchRounded';
import { Box, Button, Link as MuiLink, Paper } from '@mui/material';
import type { ReactNode } from 'react';
import {
  DataTable,
  FilterLiveForm,
  ListBase,
  Pagination,
  useListContext,
  useRecordContext,
  useResourceContext,
} from 'react-admin';
import { Link } from 'react-router';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import type { ListName } from '../data';
import { useWords } from '../wording';
import { Text } from './inputs';
import { Screen } from './Screen';

interface Props {
  list: ListName;
  /** The table's columns. */
  children: ReactNode;
}

const SERVER_ORDER = { field: 'none', order: 'ASC' } as const;

function Rows({ list, children }: Props): ReactNode {
  const t = useWords();
  const { data, error = null, refetch, filterValues } = useListContext();
  return (
    <Loaded query={{ data, error, refetch }}>
      {(rows) =>
        rows.length === 0 ? (
          <EmptyState icon={<SearchRounded />} message={t(filterValues.q ? 'noMatch' : `${list}.empty`)} />
        ) : (
          <>
            <DataTable bulkActionButtons={false} rowClick={false} size="medium">
              {children}
            </DataTable>
            <Pagination rowsPerPageOptions={[]} />
          </>
        )
      }
    </Loaded>
  );
}

export function ListScreen({ list, children }: Props): ReactNode {
  const t = useWords();
  const add = (
    <Button component={Link} to="create" variant="contained" startIcon={<AddRounded />}>
      {t(`${list}.add`)}
    </Button>
  );
  return (
    <Screen title={t(`screens.${list}`)} actions={add}>
      <ListBase perPage={25} sort={SERVER_ORDER} queryOptions={{ onError: () => undefined }}>
        <Paper>
          <Box sx={{ p: 2, maxWidth: 400 }}>
            <FilterLiveForm>
              <Text source="q" />
            </FilterLiveForm>
          </Box>
          <Rows list={list}>{children}</Rows>
        </Paper>
      </ListBase>
    </Screen>
  );
}

/** A row's name, which opens its form. */
export function OpenField({ source }: { source: string }): ReactNode {
  const [resource, record] = [useResourceContext(), useRecordContext()];
  return (
    <MuiLink component={Link} to={`/office/${resource}/${record?.id}`} sx={{ fontWeight: 600 }}>
      {record?.[source]}
    </MuiLink>
  );
}
