import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from './testing/branch';
import { dateOf, HOUR_MS, timeOf, toIso } from './time';

test("an instant is written as JavaScript would write it, on Japan's clock", () => {
  const anyMs = fc.integer({ min: Date.parse('1900-01-01'), max: Date.parse('2200-01-01') });
  const instants = fc.oneof(
    anyMs,
    anyMs.map((at) => at - (at % 1000)),
  );
  fc.assert(
    fc.property(instants, (at) => {
      const wall = new Date(at + 9 * HOUR_MS).toISOString();
      expect([toIso(at), dateOf(at), timeOf(at)]).toEqual([
        wall.replace(/(\.000)?Z$/, '+09:00'),
        wall.slice(0, 10),
        wall.slice(11, 16),
      ]);
      expect(Date.parse(toIso(at))).toBe(at);
    }),
    SEEDED,
  );
});
