import { formatYen } from '@karaoke/client/format';
import { colors } from '@karaoke/client/tokens';
import type { Bill } from '@karaoke/domain/contract';
import { Alert, Box, Button, Paper, Stack } from '@mui/material';
import { type ReactNode, useEffect } from 'react';
import { KEYS, useShortcut } from '../keyboard';
import { Figures } from '../parts/Figures';
import { KeyHint } from '../parts/KeyHint';
import { clearVerdict } from '../scan/verdict';
import { useWords } from '../wording';
import { describeRefusal } from '../wording/refusals';
import { describeDue } from '../wording/terms';
import { useIsWriting } from '../writes';
import { PAY_BUTTON_ID } from './AmountField';
import { forgetAttempt, pay, refusalOf, useAttempt } from './attempts';
import { useDraft } from './draft';
import { Members } from './Members';
import { planPayment, startingDraft } from './plan';
import { Tenders } from './Tenders';

interface Props {
  bill: Bill;
  /** The voided bill that this one corrects. */
  original?: Bill;
}

export function PayPanel({ bill, original }: Props): ReactNode {
  const t = useWords();
  const [entered, change] = useDraft(bill.id);
  const attempt = useAttempt(bill.id);
  const draft = { ...startingDraft(original), ...entered };
  const plan = planPayment(bill, draft);
  const sending = attempt?.state === 'sending';
  const writing = useIsWriting();
  // While a scan or an edit is on its way, the figures on the screen are about to change.
  const ready = !writing && !sending && !plan.obstacle;
  const submit = (): void => {
    if (!ready) return;
    clearVerdict();
    pay(bill, plan.body);
  };
  useShortcut(KEYS.pay, submit);
  // A refusal speaks of the bill as it was, so it goes when staff start to mend it.
  useEffect(() => {
    if (writing) forgetAttempt(bill.id);
  }, [writing, bill.id]);

  return (
    <Paper
      component="section"
      aria-label={t('pay.title')}
      sx={{ minHeight: 0, display: 'flex', flexDirection: 'column', overflowY: 'auto' }}
    >
      <Box sx={{ flex: 1, minHeight: 96, px: 2, pt: 1.5, overflowY: 'auto' }}>
        <Members
          bill={bill}
          shares={plan.shares}
          entries={draft.points}
          onEntries={(points) => change({ points })}
        />
      </Box>
      <Stack
        sx={{
          p: 2,
          pt: 1,
          gap: 1.25,
          bgcolor: colors.tintLight,
          borderTop: `1px solid ${colors.tintBorder}`,
        }}
      >
        <Figures
          rows={[
            [t('charges.total'), formatYen(bill.totalYen)],
            plan.pointsUsed > 0 && [t('charges.points'), formatYen(-plan.pointsUsed)],
            bill.correctionOf && [t('pay.paidBefore'), formatYen(-bill.correctionOf.paidYen)],
          ]}
          main={describeDue(plan.toCollectYen, bill.correctionOf !== null)}
        />
        {plan.toCollectYen !== 0 && <Tenders plan={plan} draft={draft} onChange={change} />}
        {plan.obstacle ? (
          <Alert severity="warning" sx={{ py: 0 }}>
            {t(`pay.obstacle.${plan.obstacle}`, { cash: formatYen(plan.cashDueYen) })}
          </Alert>
        ) : (
          attempt?.state === 'refused' && (
            <Alert severity="error" sx={{ py: 0 }}>
              <strong>{t('pay.notCharged')}</strong> {describeRefusal(refusalOf(attempt), bill)}
            </Alert>
          )
        )}
        <Button
          id={PAY_BUTTON_ID}
          variant="contained"
          size="large"
          disabled={!ready}
          aria-keyshortcuts={KEYS.pay}
          onClick={submit}
        >
          {t(sending ? 'pay.sending' : 'pay.submit')}
          <KeyHint name={KEYS.pay} />
        </Button>
      </Stack>
    </Paper>
  );
}
