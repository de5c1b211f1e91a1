import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bookableDates, freeSlots, needsMinorsNotice, periodOf, placeBooking } from './booking';
import { businessDateAt } from './business-day';
import { Refusal } from './refusal';
import type { Hold } from './rooms';
import { at, everyDay, SEEDED, SHIBUYA } from './testing/branch';
import { MINUTE_MS, timeOf } from './time';

const NOW = at('2027-01-15T10:00');
const EMPTY = { branch: SHIBUYA, holds: [], now: NOW };
const PARTY = { minutes: 60, partySize: 3, machine: null };

test('02:00 on Saturday belongs to Friday, which can still be booked', () => {
  expect(businessDateAt(SHIBUYA.hours, at('2027-01-16T02:00'))).toBe('2027-01-15');
  expect(bookableDates(SHIBUYA.hours, at('2027-01-16T02:00'))).toEqual({
    first: '2027-01-15',
    last: '2027-02-15',
  });
});

test('slots cross midnight and end by closing', () => {
  const starts = freeSlots(EMPTY, '2027-01-15', PARTY).map(({ startAt }) => timeOf(startAt));
  expect([starts[0], starts.at(-1)]).toEqual(['11:00', '04:00']);
  expect(starts).toContain('23:30');
});

test('the smallest room that fits is taken, with the preferred machine if one is free', () => {
  const roomFor = (machine: string | null) =>
    placeBooking(EMPTY, at('2027-01-15T19:00'), { ...PARTY, machine });
  expect(roomFor(null)).toMatchObject({ room: { name: '102' } });
  expect(roomFor('JOYSOUND X1')).toMatchObject({ room: { name: '103' } });
  expect(roomFor('no such model')).toMatchObject({ room: { name: '102' } });
});

test('a party that overstays keeps its room off sale', () => {
  const holds = [
    { roomId: '301', startAt: at('2027-01-15T12:00'), endAt: at('2027-01-15T13:00'), lapsesAt: null },
  ];
  const [first] = freeSlots({ ...EMPTY, holds, now: at('2027-01-15T14:00') }, '2027-01-15', {
    ...PARTY,
    partySize: 20,
  });
  expect(timeOf(first!.startAt)).toBe('14:30');
});

test('a minor is told about an evening, until their 18th birthday', () => {
  const stay = (start: string) => periodOf({ startAt: at(start), minutes: 60 });
  expect(needsMinorsNotice('2009-01-16', stay('2027-01-15T17:15'))).toBe(true);
  expect(needsMinorsNotice('2009-01-16', stay('2027-01-15T17:00'))).toBe(false);
  expect(needsMinorsNotice('2009-01-15', stay('2027-01-15T20:00'))).toBe(false);
});

test('every offered slot can be booked and no other can, across midnight and at 24-hour branches', () => {
  const quarter = (count: number) => at('2027-01-15T00:00') + count * 15 * MINUTE_MS;
  const hours = fc.constantFrom(
    SHIBUYA.hours,
    everyDay('06:00', '06:00'),
    everyDay('00:00', '00:00'),
    everyDay('10:10', '23:50'),
    everyDay('09:00', '09:00').filter(({ day }) => day !== 6),
  );
  const hold = fc
    .tuple(fc.constantFrom('202', '301'), fc.nat(190), fc.integer({ min: 2, max: 20 }), fc.boolean())
    .map(([roomId, from, length, isHere]): Hold => ({
      roomId,
      startAt: quarter(from),
      endAt: quarter(from + length),
      lapsesAt: isHere ? null : quarter(from + 1),
    }));
  const party = fc.record({
    minutes: fc.integer({ min: 2, max: 20 }).map((steps) => steps * 15),
    partySize: fc.integer({ min: 7, max: 20 }),
    machine: fc.constant(null),
  });
  const now = fc.nat(2000).map((minute) => quarter(0) + minute * MINUTE_MS);
  fc.assert(
    fc.property(hours, fc.array(hold, { maxLength: 8 }), party, now, (hours, holds, party, now) => {
      const availability = { branch: { ...SHIBUYA, hours }, holds, now };
      const offered = ['2027-01-14', '2027-01-15', '2027-01-16'].flatMap((date) =>
        freeSlots(availability, date, party).map(({ startAt }) => startAt),
      );
      const bookable = Array.from({ length: 192 }, (_, count) => quarter(count)).filter((startAt) => {
        try {
          return 'room' in placeBooking(availability, startAt, party);
        } catch (error) {
          if (error instanceof Refusal) return false;
          throw error;
        }
      });
      expect(bookable).toEqual(offered.filter((startAt) => startAt < quarter(192)));
    }),
    { ...SEEDED, numRuns: 40 },
  );
});
