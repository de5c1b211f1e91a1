import { ApiError } from '@karaoke/client/api';
import { formatYen } from '@karaoke/client/format';
import type { Bill } from '@karaoke/domain/contract';
import { BILL } from '@karaoke/domain/limits';
import { Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { api } from '../../api';
import { type BillDialogProps, useDialogWrite } from '../parts/bill-dialog';
import { NumberField, numberIn } from '../parts/fields';
import { Figures } from '../parts/Figures';
import { FormDialog } from '../parts/FormDialog';
import { ReasonField } from '../parts/ReasonField';
import { billPath } from '../queries';
import { useWords } from '../wording';
import { tenderFigures } from '../wording/terms';
import { useIdempotencyKey } from '../writes';

interface UndoProps extends BillDialogProps {
  kind: 'void' | 'correct';
  call: (request: {
    params: { id: string };
    body: { reason: string };
    idempotencyKey: string;
  }) => Promise<Bill>;
  onDone: (bill: Bill) => void;
}

function UndoDialog({ bill, onClose, kind, call, onDone }: UndoProps): ReactNode {
  const t = useWords();
  const idempotencyKey = useIdempotencyKey();
  const [write, send] = useDialogWrite(onDone);
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const run = handleSubmit((body) => send(() => call({ params: { id: bill.id }, body, idempotencyKey })));
  return (
    <FormDialog
      title={t(`paid.${kind}.title`)}
      submit={{ label: t(`paid.${kind}.confirm`), run, destructive: true }}
      write={write}
      onClose={onClose}
    >
      <Typography>{t(`paid.${kind}.body`, { yen: formatYen(bill.dueYen) })}</Typography>
      {kind === 'void' && <Figures rows={tenderFigures(bill)} />}
      <ReasonField control={control} autoFocus />
    </FormDialog>
  );
}

export function VoidDialog(props: BillDialogProps): ReactNode {
  return (
    <UndoDialog
      {...props}
      kind="void"
      call={(request) => api('POST /counter/bills/:id/void', request)}
      onDone={props.onClose}
    />
  );
}

/** A bill has one corrected copy, so asking for another leads to that one. */
const correct: UndoProps['call'] = (request) =>
  api('POST /counter/bills/:id/correction', request).catch((error: unknown) => {
    const id = error instanceof ApiError && error.problem.billId;
    if (!id) throw error;
    return api('GET /counter/bills/:id', { params: { id } });
  });

export function CorrectDialog(props: BillDialogProps): ReactNode {
  const navigate = useNavigate();
  return (
    <UndoDialog
      {...props}
      kind="correct"
      call={correct}
      onDone={(copy) => void navigate(billPath(copy.id))}
    />
  );
}

export function PlacesDialog({ bill, onClose }: BillDialogProps): ReactNode {
  const t = useWords();
  const [write, send] = useDialogWrite(onClose);
  const least = (bill.places ?? bill.guests) + 1;
  const { control, handleSubmit } = useForm({ defaultValues: { places: String(least), reason: '' } });
  const run = handleSubmit(({ places, reason }) =>
    send(() =>
      api('PUT /counter/bills/:id/places', {
        params: { id: bill.id },
        body: { places: numberIn(places), reason },
      }),
    ),
  );
  return (
    <FormDialog
      title={t('paid.places.action')}
      submit={{ label: t('paid.places.confirm'), run }}
      write={write}
      onClose={onClose}
    >
      <Typography>{t('paid.places.body')}</Typography>
      <NumberField
        control={control}
        name="places"
        label={t('paid.places.label')}
        min={least}
        max={BILL.maxGuests}
        step={1}
        autoFocus
      />
      <ReasonField control={control} />
    </FormDialog>
  );
}
