import { useRef, useState } from 'react';

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is still busy, and never rejects. */
  run: (...args: Args) => Promise<void>;
  isBusy: boolean;
  error: unknown;
  clearError: () => void;
}

/** A write behind a button: one at a time, with its busy and failed states. */
export function useAction<Args extends unknown[]>(act: (...args: Args) => Promise<unknown>): Action<Args> {
  const isRunning = useRef(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setError(undefined);
    await act(...args).catch(setError);
    isRunning.current = false;
    setBusy(false);
  }

  return { run, isBusy, error, clearError: () => setError(undefined) };
}
