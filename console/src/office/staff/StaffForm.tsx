import { NewStaffInput, StaffInput } from '@karaoke/domain/contract';
import { OFFICE } from '@karaoke/domain/office/vocabulary';
import { STAFF_ROLES } from '@karaoke/domain/vocabulary';
import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { api } from '../../api';
import { Loaded } from '../../components/Loaded';
import { useListed } from '../data';
import { FormScreen } from '../parts/FormScreen';
import { Picker, Row, Select, Text, Toggle } from '../parts/inputs';
import { useWords } from '../wording';
import { choicesOf } from '../wording/values';

const BLANK = { role: 'counter', branchId: null };
const FORM = {
  toRecord: (values: FieldValues) => ({
    ...values,
    branchId: values.role === 'operator' ? null : values.branchId,
  }),
  thenTo: '/office/staff',
};

function Fields({ isNew }: { isNew?: boolean }): ReactNode {
  const t = useWords();
  const role = useWatch({ name: 'role' });
  const passwordHint = t(isNew ? 'staff.passwordHint' : 'staff.newPasswordHint', {
    limit: OFFICE.minPasswordLength,
  });
  return (
    <>
      <Row>
        <Text source="login" readOnly={!isNew} />
        <Text source="password" type="password" autoComplete="new-password" helperText={passwordHint} />
      </Row>
      <Row>
        <Select source="role" choices={choicesOf(t, 'role', STAFF_ROLES)} />
        {role !== 'operator' && <Picker source="branchId" from="branches" />}
      </Row>
      {!isNew && <Toggle source="active" />}
    </>
  );
}

export function StaffCreate(): ReactNode {
  const t = useWords();
  return (
    <FormScreen
      {...FORM}
      title={t('staff.add')}
      hint={t('staff.rolesHint')}
      schema={NewStaffInput}
      values={BLANK}
      save={(body) => api('POST /office/staff', { body })}
    >
      <Fields isNew />
    </FormScreen>
  );
}

export function StaffEdit(): ReactNode {
  const t = useWords();
  return (
    <Loaded query={useListed('staff', () => api('GET /office/staff'))}>
      {({ version, ...staff }) => (
        <FormScreen
          {...FORM}
          title={staff.login}
          hint={t('staff.editHint')}
          subjectId={staff.id}
          schema={StaffInput}
          values={staff}
          save={(body) =>
            api('PUT /office/staff/:id', { params: { id: staff.id }, body: { ...body, version } })
          }
        >
          <Fields />
        </FormScreen>
      )}
    </Loaded>
  );
}
