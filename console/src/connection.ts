import { createServerClock } from '@karaoke/client/server-clock';
import type { Instant } from '@karaoke/domain/time';
import { create } from 'zustand';

export const useConnection = create(() => ({ reachable: true, offsetMs: 0 }));

const clock = createServerClock(useConnection);

export const { serverNow } = clock;

export function noteAnswer(serverTime: Instant): void {
  clock.noteServerTime(serverTime);
  useConnection.setState({ reachable: true });
}

export function noteNoAnswer(): void {
  useConnection.setState({ reachable: false });
}
