import { formatTime } from '@karaoke/client/format';
import type { Bill } from '@karaoke/domain/contract';
import { Alert, Button, Paper, Stack, Typography } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { api } from '../../api';
import { TimeLeft } from '../floor/TimeLeft';
import { useWords } from '../wording';
import { describeRefusal } from '../wording/refusals';
import { describeRoom } from '../wording/terms';
import { reviseBill, useBillWrite } from '../writes';
import { ExtendDialog, MoveDialog } from './RoomDialogs';
import { resumeClock } from './stay-rows';
import { StaysDialog } from './StaysDialog';

const DIALOGS = { extend: ExtendDialog, move: MoveDialog, stays: StaysDialog };

export function StayHeader({ bill, original }: { bill: Bill; original?: Bill }): ReactNode {
  const t = useWords();
  const write = useBillWrite();
  const [open, setOpen] = useState<keyof typeof DIALOGS | null>(null);
  const Dialog = open && DIALOGS[open];
  const [main] = bill.stays;
  const checkedOut = Boolean(main?.endedAt);
  const times = [main?.startedAt, main?.endedAt ?? bill.plannedEndAt].map((at) => at && formatTime(at));
  const toggleClock = (): Promise<Bill> =>
    checkedOut
      ? reviseBill(bill.id, resumeClock)
      : api('POST /counter/bills/:id/check-out', { params: { id: bill.id } });

  return (
    <Paper sx={{ p: 2, pt: 1.5 }}>
      <Stack direction="row" sx={{ columnGap: 1.5, flexWrap: 'wrap', alignItems: 'center' }}>
        <Typography variant="h1">{describeRoom((original ?? bill).roomId)}</Typography>
        <Typography color="textSecondary" sx={{ flexGrow: 1 }}>
          {t('guests', { count: bill.guests })} · {times.join('–')}
        </Typography>
        <TimeLeft
          plannedEndAt={bill.plannedEndAt}
          checkedOut={checkedOut}
          isCorrection={bill.correctionOf !== null}
        />
      </Stack>
      <Stack direction="row" sx={{ mt: 1, gap: 1, flexWrap: 'wrap', '& > button': { flexGrow: 1, px: 1 } }}>
        {(checkedOut ? (['stays'] as const) : (['extend', 'move', 'stays'] as const)).map((name) => (
          <Button key={name} variant="outlined" onClick={() => setOpen(name)}>
            {t(`bill.${name}`)}
          </Button>
        ))}
        {!bill.correctionOf && (
          <Button
            variant={checkedOut ? 'outlined' : 'contained'}
            onClick={() => !write.isPending && write.mutate(toggleClock)}
          >
            {t(checkedOut ? 'bill.resume' : 'bill.checkOut')}
          </Button>
        )}
      </Stack>
      {write.error && (
        <Alert severity="error" sx={{ mt: 1 }}>
          {describeRefusal(write.error)}
        </Alert>
      )}
      {Dialog && <Dialog bill={bill} onClose={() => setOpen(null)} />}
    </Paper>
  );
}
