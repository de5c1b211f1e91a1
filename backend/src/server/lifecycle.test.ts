import { MINUTE_MS } from '@karaoke/domain/time';
import { expect, test, vi } from 'vitest';
import { schedule } from './lifecycle';
import { createLogger } from './logging';

test('scheduled work goes on after a failure, never overlaps, and is awaited when stopping', async ({
  onTestFinished,
}) => {
  vi.useFakeTimers({ now: Date.parse('2027-01-13T14:00:30+09:00') });
  onTestFinished(() => void vi.useRealTimers());
  const write = vi.fn();
  const work = vi
    .fn(() => new Promise<void>((resolve) => setTimeout(resolve, 5 * MINUTE_MS)))
    .mockRejectedValueOnce(new Error('no database'));
  const stop = schedule(createLogger('error', { write }), work);

  await vi.advanceTimersByTimeAsync(4 * MINUTE_MS);
  expect(work).toHaveBeenCalledTimes(2);
  expect(write).toHaveBeenCalledExactlyOnceWith(expect.stringContaining('scheduled work failed'));

  const stopped = vi.fn();
  void stop().then(stopped);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(stopped).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
  expect(stopped).toHaveBeenCalled();
  expect(work).toHaveBeenCalledTimes(2);
});
