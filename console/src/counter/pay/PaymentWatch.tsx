import { formatYen } from '@karaoke/client/format';
import { SECOND_MS } from '@karaoke/domain/time';
import { Alert, Button } from '@mui/material';
import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { Link, useMatch } from 'react-router';
import { billPath, useBranchId } from '../queries';
import { useWords } from '../wording';
import { describeRoom } from '../wording/terms';
import { type Attempt, forgetAttempt, sendAttempt, useAttempts } from './attempts';

const RETRY_MS = 2 * SECOND_MS;

const NOTICES = {
  sending: { severity: 'warning', text: 'unknown' },
  unknown: { severity: 'warning', text: 'unknown' },
  paid: { severity: 'success', text: 'paid' },
  refused: { severity: 'error', text: 'refused' },
} as const;

function Notice({ attempt }: { attempt: Attempt }): ReactNode {
  const t = useWords();
  const { severity, text } = NOTICES[attempt.problem?.code === 'already_paid' ? 'paid' : attempt.state];
  const link = (
    <Button component={Link} to={billPath(attempt.billId)} color="inherit">
      {t('pay.watch.show')}
    </Button>
  );
  return (
    <Alert severity={severity} square action={link} sx={{ py: 0 }}>
      {t(`pay.watch.${text}`, { room: describeRoom(attempt.roomId), yen: formatYen(attempt.body.totalYen) })}
    </Alert>
  );
}

/** Sees every unanswered payment through, and on other screens tells of it until staff have looked. */
export function PaymentWatch(): ReactNode {
  const branchId = useBranchId();
  const attempts = Object.values(useAttempts());
  const inFront = useMatch(billPath(':id'))?.params.id;

  useEffect(() => {
    const askAgain = (): void => {
      for (const attempt of Object.values(useAttempts.getState())) {
        if (attempt.state === 'unknown' && attempt.branchId === branchId) void sendAttempt(attempt);
      }
    };
    askAgain();
    const timer = setInterval(askAgain, RETRY_MS);
    return () => clearInterval(timer);
  }, [branchId]);

  const lastInFront = useRef(inFront);
  useLayoutEffect(() => {
    if (lastInFront.current && lastInFront.current !== inFront) forgetAttempt(lastInFront.current);
    lastInFront.current = inFront;
  }, [inFront]);

  return attempts
    .filter((attempt) => attempt.branchId === branchId && attempt.billId !== inFront && !attempt.printed)
    .map((attempt) => <Notice key={attempt.billId} attempt={attempt} />);
}
