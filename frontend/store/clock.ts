import { createServerClock } from '@karaoke/client/server-clock';
import { type Instant, SECOND_MS } from '@karaoke/domain/time';
import { useEffect, useState } from 'react';
import { createSavedStore } from './saved-store';

const useClock = createSavedStore('clock', { offsetMs: 0 });

export const { serverNow, noteServerTime } = createServerClock(useClock);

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
