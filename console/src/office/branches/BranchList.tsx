import type { BranchSummary } from '@karaoke/domain/contract';
import { Chip } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';
import { ListScreen, OpenField } from '../parts/ListScreen';
import { useWords } from '../wording';
import { showValue } from '../wording/values';

const Column = DataTable.Col<BranchSummary>;

function stateOf({ roomCount, priceCount }: BranchSummary): 'listed' | 'needsRooms' | 'needsPrices' {
  if (roomCount > 0) return 'listed';
  return priceCount > 0 ? 'needsRooms' : 'needsPrices';
}

export function BranchList(): ReactNode {
  const t = useWords();
  return (
    <ListScreen list="branches">
      <Column source="name" label={t('branches.name')} field={OpenField} />
      <Column source="id" label={t('fields.id')} />
      <Column
        source="prefecture"
        label={t('fields.prefecture')}
        render={({ prefecture }) => showValue(t, 'prefecture', prefecture)}
      />
      <Column source="area" label={t('fields.area')} />
      <Column source="roomCount" label={t('fields.rooms')} align="right" />
      <Column source="menuCount" label={t('fields.menu')} align="right" />
      <Column
        label={t('state')}
        render={(branch) => (
          <Chip
            size="small"
            variant="outlined"
            color={branch.roomCount > 0 ? 'success' : 'warning'}
            label={t(`branches.${stateOf(branch)}`)}
          />
        )}
      />
    </ListScreen>
  );
}
