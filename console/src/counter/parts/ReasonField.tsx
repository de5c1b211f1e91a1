import { BILL } from '@karaoke/domain/limits';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useWords } from '../wording';
import { Field } from './fields';

interface Props<Values extends { reason: string }> {
  control: Control<Values>;
  autoFocus?: boolean;
}

export function ReasonField<Values extends { reason: string }>(props: Props<Values>): ReactNode {
  const t = useWords();
  return (
    <Field
      {...props}
      name={'reason' as FieldPath<Values>}
      label={t('reason.label')}
      helperText={t('reason.help')}
      slotProps={{ htmlInput: { maxLength: BILL.maxReasonLength } }}
    />
  );
}
