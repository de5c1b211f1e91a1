import { type Instant, SECOND_MS } from '@karaoke/domain/time';
import { useEffect, useState } from 'react';
import { createSavedStore } from './saved-store';

/** An answer this much behind the estimate was slow on the way, and says nothing new about the clock. */
const LATENCY_MS = 2 * SECOND_MS;

const useClock = createSavedStore('clock', { offsetMs: 0 });

/** The server's time, whatever the phone's clock says. */
export function serverNow(): Instant {
  return Date.now() + useClock.getState().offsetMs;
}

export function noteServerTime(serverTime: Instant): void {
  const behindMs = serverNow() - serverTime;
  if (behindMs < 0 || behindMs > LATENCY_MS) useClock.setState({ offsetMs: serverTime - Date.now() });
}

/** The server's time, read again every `everyMs` while `isRunning`. */
export function useServerNow(everyMs = SECOND_MS, isRunning = true): Instant {
  const offsetMs = useClock((clock) => clock.offsetMs);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    if (!isRunning) return undefined;
    const read = (): void => setDeviceNow(Date.now());
    read();
    const timer = setInterval(read, everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isRunning, offsetMs]);
  return deviceNow + offsetMs;
}
