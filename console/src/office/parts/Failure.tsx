import type { Fault } from '@karaoke/domain/contract';
import { Alert, AlertTitle, Box } from '@mui/material';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWords } from '../wording';
import { describeFault, describeRefusal, faultsOf, placeOf } from '../wording/describe';

/** Why nothing was saved. It takes the focus, so that it is seen however long the form is. */
export function Failure({
  error,
  describePlace,
}: {
  error: Error | null;
  describePlace?: (fault: Fault) => string;
}): ReactNode {
  const t = useWords();
  const alert = useRef<HTMLDivElement>(null);
  useEffect(() => alert.current?.focus(), [error]);
  if (!error) return null;
  const { faults, count } = faultsOf(error);
  return (
    <Alert ref={alert} tabIndex={-1} severity="error" sx={{ outline: 0, overflowWrap: 'anywhere' }}>
      {faults.length === 0 ? (
        describeRefusal(t, error)
      ) : (
        <>
          <AlertTitle>{t('nothingChanged')}</AlertTitle>
          <Box component="ul" sx={{ m: 0, pl: 2 }}>
            {faults.map((fault, index) => (
              <li key={index}>
                {[describePlace?.(fault) ?? placeOf(t, fault), describeFault(t, fault)]
                  .filter(Boolean)
                  .join(t('colon'))}
              </li>
            ))}
          </Box>
          {count > faults.length && t('moreFaults', { number: count - faults.length })}
        </>
      )}
    </Alert>
  );
}
