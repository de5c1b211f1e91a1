import { colors } from '@karaoke/client/tokens';
import { refusalOf } from '@karaoke/domain/office/faults';
import { readTyped } from '@karaoke/domain/office/typed-fields';
import { Button, Stack } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { Form, useNotify } from 'react-admin';
import { type FieldValues, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Navigate } from 'react-router';
import type { z } from 'zod';
import { queryClient } from '../../api';
import { useWords } from '../wording';
import { describeFault, faultsOf } from '../wording/describe';
import { Failure } from './Failure';

export interface RecordFormProps<Schema extends z.ZodType> {
  /** The contract's own, so that the form refuses what the server would. */
  schema: Schema;
  values: object;
  /** For a form whose fields are not quite the record's. */
  toRecord?: (values: FieldValues) => FieldValues;
  save: (record: z.output<Schema>) => Promise<unknown>;
  /** Where to go once it is saved. */
  thenTo?: string;
  saveLabel?: string;
  /** Shown beside the save button. */
  actions?: ReactNode;
  children: ReactNode;
}

const stickyBar = {
  position: 'sticky',
  bottom: 0,
  zIndex: 2,
  py: 1.5,
  gap: 1,
  bgcolor: colors.card,
  borderTop: 1,
  borderColor: 'divider',
};

function SaveButton({ label, thenTo }: { label?: string; thenTo?: string }): ReactNode {
  const { t } = useTranslation();
  const { clearErrors, getValues, reset } = useFormContext();
  const { isSubmitting, isSubmitSuccessful } = useFormState();
  // What was saved is the new starting point, so that the next change is guarded again.
  useEffect(() => {
    if (isSubmitSuccessful && !thenTo) reset(getValues());
  }, [isSubmitSuccessful, thenTo, reset, getValues]);
  if (thenTo && isSubmitSuccessful) return <Navigate to={thenTo} />;
  // A fault on a field that is out of view would otherwise hold up the next try.
  return (
    <Button
      type="submit"
      variant="contained"
      disabled={isSubmitting}
      onClick={() => clearErrors()}
      sx={{ px: 4 }}
    >
      {isSubmitting ? t('saving') : (label ?? t('save'))}
    </Button>
  );
}

export function RecordForm<Schema extends z.ZodType>(props: RecordFormProps<Schema>): ReactNode {
  const { schema, values, toRecord = (typed) => typed, save, thenTo, saveLabel, actions, children } = props;
  const t = useWords();
  const notify = useNotify();
  const saving = useMutation({
    async mutationFn(typed: FieldValues) {
      const { record, faults } = readTyped(schema, toRecord(typed));
      if (faults) throw refusalOf(faults);
      await save(record);
      notify(t('saved'), { type: 'success' });
      // Reading the record again resets the form, which would forget that it was about to leave.
      if (!thenTo) await queryClient.invalidateQueries();
    },
  });

  /** Answers with the errors by field, which also keeps the form marked as unsaved. */
  function submit(typed: FieldValues): Promise<Record<string, string> | undefined> {
    return saving.mutateAsync(typed).then(
      () => undefined,
      (error: Error) => ({
        'root.save': error.message,
        ...Object.fromEntries(
          faultsOf(error).faults.flatMap((fault) =>
            fault.field && !Array.isArray(typed[fault.field]) ? [[fault.field, describeFault(t, fault)]] : [],
          ),
        ),
      }),
    );
  }

  return (
    <Form record={values} onSubmit={submit} noValidate warnWhenUnsavedChanges disableInvalidFormNotification>
      <Stack sx={{ gap: 2.5 }}>
        <Failure error={saving.error} />
        {children}
        <Stack direction="row" sx={stickyBar}>
          <SaveButton label={saveLabel} thenTo={thenTo} />
          {actions}
        </Stack>
      </Stack>
    </Form>
  );
}
