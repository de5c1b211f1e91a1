import type { Instant } from '@karaoke/domain/time';
import { create } from 'zustand';

interface Connection {
  reachable: boolean;
  /** The server's clock less the till's, which may be set wrong. */
  clockOffsetMs: number;
}

export const useConnection = create<Connection>(() => ({ reachable: true, clockOffsetMs: 0 }));

export function noteAnswer(serverTime: Instant): void {
  useConnection.setState({ reachable: true, clockOffsetMs: serverTime - Date.now() });
}

export function noteNoAnswer(): void {
  useConnection.setState({ reachable: false });
}

export function serverNow(): Instant {
  return Date.now() + useConnection.getState().clockOffsetMs;
}
