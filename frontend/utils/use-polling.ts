import { useEffect, useEffectEvent } from 'react';

/**
 * Runs `poll` now and again after each pause, never two at once, while `isOn`. A failed round is
 * skipped: the API client has already reported it. The signal fires when polling stops.
 */
export function usePolling(
  poll: (signal: AbortSignal) => Promise<unknown>,
  pauseMs: number,
  isOn: boolean,
): void {
  const pollNow = useEffectEvent(poll);
  useEffect(() => {
    if (!isOn) return undefined;
    const stopped = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const round = async (): Promise<void> => {
      await pollNow(stopped.signal).catch(() => undefined);
      if (!stopped.signal.aborted) timer = setTimeout(round, pauseMs);
    };
    void round();
    return () => {
      stopped.abort();
      clearTimeout(timer);
    };
  }, [pauseMs, isOn]);
}
