import { BranchInput } from '@karaoke/domain/contract';
import { formatPhone } from '@karaoke/domain/input/phone';
import { WEEK } from '@karaoke/domain/office/columns';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { api } from '../../api';
import { Loaded } from '../../components/Loaded';
import { useSnapshot } from '../data';
import { DeleteButton } from '../parts/DeleteButton';
import { FormScreen } from '../parts/FormScreen';
import { useWords } from '../wording';
import { BranchTabs } from './BranchTabs';

const BLANK = {
  fridayIsWeekend: false,
  facilities: [],
  hours: WEEK.map((day) => ({ day })),
  rooms: [],
  prices: [],
  menu: [],
};

export function BranchCreate(): ReactNode {
  const t = useWords();
  return (
    <FormScreen
      title={t('branches.add')}
      hint={t('branches.addHint')}
      schema={BranchInput}
      values={BLANK}
      save={(body) => api('POST /office/branches', { body })}
      thenTo="/office/branches"
    >
      <BranchTabs isNew />
    </FormScreen>
  );
}

export function BranchEdit(): ReactNode {
  const params = { id: useParams().id ?? '' };
  const query = useSnapshot(['branch', params], () => api('GET /office/branches/:id', { params }));
  return (
    <Loaded query={query}>
      {({ version, ...branch }) => (
        <FormScreen
          title={branch.name}
          subjectId={branch.id}
          schema={BranchInput}
          values={{ ...branch, phone: formatPhone(branch.phone) }}
          save={(body) => api('PUT /office/branches/:id', { params, body: { ...body, version } })}
          actions={
            <DeleteButton name={branch.name} erase={() => api('DELETE /office/branches/:id', { params })} />
          }
        >
          <BranchTabs />
        </FormScreen>
      )}
    </Loaded>
  );
}
