import { sumOf } from '@karaoke/domain/sum';
import { MINUTE_MS } from '@karaoke/domain/time';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeFor, rowsOf, withEarlyLeaver, withLateJoiner } from './stay-rows';

const at = (time) => `2027-01-15T${time}+09:00`;
const billOf = (guests) => ({
  stays: [{ guests, startedAt: at('19:00:40'), endedAt: null }],
  plannedEndAt: at('21:00:40'),
});

test('a time that was left alone keeps its seconds', () => {
  expect(changeFor(billOf(3), rowsOf(billOf(3)))).toEqual({
    guests: 3,
    startedAt: at('19:00:40'),
    endedAt: null,
    otherStays: [],
  });
});

test('two who leave together share a stay, and one who leaves at once has a stay of no time', () => {
  const leave = (rows, time) => withEarlyLeaver(rows, 0, Date.parse(at(time)));
  const rows = leave(leave(leave(rowsOf(billOf(4)), '19:00:50'), '20:00:10'), '20:00:30');
  expect(changeFor(billOf(4), rows)).toMatchObject({
    guests: 1,
    otherStays: [
      { guests: 1, endedAt: at('19:00:40') },
      { guests: 2, startedAt: at('19:00:40'), endedAt: at('20:00:00') },
    ],
  });
});

test('when the first guest leaves, the late joiners’ clock runs on to the same planned end', () => {
  const joined = withLateJoiner(rowsOf(billOf(1)), Date.parse(at('19:30:00')));
  const change = changeFor(billOf(1), withEarlyLeaver(joined, 0, Date.parse(at('20:00:00'))));
  expect(change).toMatchObject({
    startedAt: at('19:30:00'),
    endedAt: null,
    plannedMinutes: 90,
    otherStays: [{ endedAt: at('20:00:00') }],
  });
});

test('leaving never changes how many guests a bill has', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 9 }),
      fc.array(fc.tuple(fc.nat(4), fc.nat(3))),
      (guests, leavers) => {
        const start = Date.parse(at('19:01:00'));
        const rows = leavers.reduce(
          (before, [row, minute]) => withEarlyLeaver(before, row, start + minute * MINUTE_MS),
          rowsOf(billOf(guests)),
        );
        expect(sumOf(rows, (row) => Number(row.guests))).toBe(guests);
      },
    ),
    { seed: 20270115 },
  );
});
