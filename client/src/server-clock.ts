import { type Instant, SECOND_MS } from '@karaoke/domain/time';

/** An answer this much behind the estimate was slow on the way, and says nothing new about the clock. */
const LATENCY_MS = 2 * SECOND_MS;

/** Holds the server's clock less the device's, which may be set wrong. */
interface OffsetStore {
  getState: () => { offsetMs: number };
  setState: (state: { offsetMs: number }) => void;
}

interface ServerClock {
  serverNow: () => Instant;
  /** Takes the time that an answer carried. */
  noteServerTime: (serverTime: Instant) => void;
}

export function createServerClock(store: OffsetStore): ServerClock {
  const serverNow = (): Instant => Date.now() + store.getState().offsetMs;
  return {
    serverNow,
    noteServerTime(serverTime) {
      const behindMs = serverNow() - serverTime;
      if (behindMs < 0 || behindMs > LATENCY_MS) store.setState({ offsetMs: serverTime - Date.now() });
    },
  };
}
