import { expect, test } from 'vitest';
import { branchProblems } from './branch';
import { everyDay, SHIBUYA } from './testing/branch';

const problemsWith = (change: Partial<typeof SHIBUYA>) => branchProblems({ ...SHIBUYA, ...change });
const withWeekdayAfternoonUntil = (bandEnd: string) =>
  SHIBUYA.prices.with(0, { ...SHIBUYA.prices[0]!, bandEnd });

test('a sound branch has no problems', () => {
  expect(problemsWith({})).toEqual([]);
});

test('a gap or an overlap in the unit prices is named with its time', () => {
  expect(problemsWith({ prices: withWeekdayAfternoonUntil('17:30') })).toEqual([
    { kind: 'price_gap', dayType: 'weekday', time: '17:30' },
  ]);
  expect(problemsWith({ prices: withWeekdayAfternoonUntil('18:30') })).toEqual([
    { kind: 'price_overlap', dayType: 'weekday', time: '18:00' },
  ]);
});

test('longer hours need prices too', () => {
  expect(problemsWith({ hours: everyDay('10:00', '02:00') })).toContainEqual({
    kind: 'price_gap',
    dayType: 'holiday',
    time: '10:00',
  });
});

test('hours may not run into the next opening, and rooms need names of their own', () => {
  expect(
    problemsWith({ hours: SHIBUYA.hours.with(2, { day: 2, open: '12:00', close: '12:00' }) }),
  ).toContainEqual({ kind: 'hours_overlap', day: 2 });
  expect(problemsWith({ rooms: [SHIBUYA.rooms[0]!, SHIBUYA.rooms[0]!] })).toEqual([
    { kind: 'repeated_room', room: '101' },
  ]);
});
