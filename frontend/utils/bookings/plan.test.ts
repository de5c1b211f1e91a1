import { dateOf, instantAt, MINUTE_MS, toIso } from '@karaoke/domain/time';
import * as fc from 'fast-check';
import { SHIBUYA } from '@/testing/visits';
import { datesOnOffer, timetable } from './plan';

test('the timetable offers every free slot and no other, in whole hours under their own dates', () => {
  const property = fc.property(fc.uniqueArray(fc.integer({ min: 0, max: 95 })), (steps) => {
    const starts = steps
      .sort((one, other) => one - other)
      .map((step) => instantAt('2027-03-13', '11:00') + step * 15 * MINUTE_MS);
    const days = timetable(starts.map((at) => ({ startAt: toIso(at), endAt: '', machine: '' })));
    expect(days.flatMap((day) => day.steps.filter(({ slot }) => slot).map(({ startAt }) => startAt))).toEqual(
      starts,
    );
    for (const day of days) {
      expect(day.steps.length % 4).toBe(0);
      expect(day.steps.every(({ startAt }) => dateOf(startAt) === day.date)).toBe(true);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('the dates run from today in Japan to 30 days ahead', () => {
  const dates = datesOnOffer(SHIBUYA, Date.parse('2027-02-28T20:00:00Z'));
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-03-01', '2027-03-31', 31]);
});
