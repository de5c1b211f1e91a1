import { formatYen } from '@karaoke/client/format';
import type { Bill } from '@karaoke/domain/contract';
import { Button, Stack } from '@mui/material';
import { type ReactNode, useState } from 'react';
import { useIsManager } from '../../session/store';
import { Line, Lines } from '../parts/Line';
import { Section } from '../../components/Section';
import { useWords } from '../wording';
import { CorrectDialog, PlacesDialog, VoidDialog } from './AfterwardsDialogs';

const DIALOGS = { places: PlacesDialog, correct: CorrectDialog, void: VoidDialog };
const COUNTER_ACTIONS = ['places'] as const;
const MANAGER_ACTIONS = [...COUNTER_ACTIONS, 'correct', 'void'] as const;

/** Who was on a paid bill, how many have claimed it, and what can still be done about it. */
export function Afterwards({ bill }: { bill: Bill }): ReactNode {
  const t = useWords();
  const isManager = useIsManager();
  const [open, setOpen] = useState<keyof typeof DIALOGS | null>(null);
  const Dialog = open && DIALOGS[open];
  // A void has been refunded, so a copy of it would wrongly count that money as paid.
  const actions = bill.voided ? [] : isManager ? MANAGER_ACTIONS : COUNTER_ACTIONS;
  return (
    <Section title={t('paid.afterwards')}>
      <Lines>
        {bill.members.map(({ memberNo, displayName, spentPoints }) => (
          <Line
            key={memberNo}
            label={displayName}
            amount={spentPoints ? t('paid.spent', { yen: formatYen(spentPoints) }) : ''}
          />
        ))}
        <Line
          label={t('paid.claimed')}
          amount={t('paid.claimedOf', { claimed: bill.claimedCount, places: bill.places })}
        />
      </Lines>
      <Stack direction="row" sx={{ py: 1, gap: 1, flexWrap: 'wrap' }}>
        {actions.map((name) => (
          <Button
            key={name}
            variant="outlined"
            color={name === 'void' ? 'error' : 'primary'}
            onClick={() => setOpen(name)}
          >
            {t(`paid.${name}.action`)}
          </Button>
        ))}
      </Stack>
      {Dialog && <Dialog bill={bill} onClose={() => setOpen(null)} />}
    </Section>
  );
}
