import type { OfficeStaff } from '@karaoke/domain/contract';
import { Chip } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable } from 'react-admin';
import { ListScreen, OpenField } from '../parts/ListScreen';
import { useWords } from '../wording';
import { showValue } from '../wording/values';

const Column = DataTable.Col<OfficeStaff & { branchName?: string }>;

export function StaffList(): ReactNode {
  const t = useWords();
  return (
    <ListScreen list="staff">
      <Column source="login" label={t('fields.login')} field={OpenField} />
      <Column source="role" label={t('fields.role')} render={({ role }) => showValue(t, 'role', role)} />
      <Column source="branchName" label={t('fields.branchId')} />
      <Column
        source="active"
        label={t('state')}
        render={({ active }) => (
          <Chip
            size="small"
            variant="outlined"
            color={active ? 'success' : 'default'}
            label={t(active ? 'staff.on' : 'staff.off')}
          />
        )}
      />
    </ListScreen>
  );
}
