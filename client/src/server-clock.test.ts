import { HOUR_MS } from '@karaoke/domain/time';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createServerClock } from './server-clock';

const NOON = Date.parse('2027-01-13T12:00:00+09:00');

function aClock() {
  let state = { offsetMs: 0 };
  return createServerClock({ getState: () => state, setState: (next) => (state = next) });
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([-HOUR_MS, HOUR_MS])('follows the server on a device that is %i ms off', (errorMs) => {
  vi.setSystemTime(NOON + errorMs);
  const clock = aClock();
  clock.noteServerTime(NOON);
  vi.advanceTimersByTime(5000);
  expect(clock.serverNow()).toBe(NOON + 5000);
});

it('does not step back for an answer that was slow on the way', () => {
  vi.setSystemTime(NOON);
  const clock = aClock();
  clock.noteServerTime(NOON - 1500);
  expect(clock.serverNow()).toBe(NOON);
});
