import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@karaoke/domain/time';
import { beforeEach, expect, test } from 'vitest';
import type { Caller } from '../testing/caller';
import { runner, scheduledWork, tally, useRacetrack } from './testing/racetrack';

const track = useRacetrack();
const { chain } = track;

/** Only room 301 takes twenty. */
function wish(minutesFromNow: number, partySize = 20, branchId = 'shibuya') {
  return { branchId, startAt: toIso(chain.now + minutesFromNow * MINUTE_MS), minutes: 60, partySize };
}

const book = (guest: Caller, body: ReturnType<typeof wish>, key?: string) =>
  runner(guest, 'POST /bookings', { body, key });
const signUp = (count: number) => Promise.all(Array.from({ length: count }, () => chain.signUp()));
const nextDay = () => chain.advance(DAY_MS);

beforeEach(nextDay);

test('fifty requests for the last room give one booking', async () => {
  const answers = await track.atOnce((await signUp(50)).map((guest) => book(guest, wish(300))));
  expect(tally(answers)).toEqual({ ok: 1, slot_taken: 49 });
});

test('ten requests for 19:00 and 19:15 give one booking, and other times to the rest', async () => {
  const guests = await signUp(10);
  const answers = await track.atOnce(guests.map((guest, index) => book(guest, wish(index < 5 ? 300 : 315))));
  expect(tally(answers)).toEqual({ ok: 1, slot_taken: 9 });
  expect(answers.filter(({ body }) => body.alternatives?.length > 0)).toHaveLength(9);
});

test('requests at many branches at once never take a member past three bookings', async () => {
  const guest = await chain.signUp();
  const branchIds = Array.from({ length: 9 }, (_, index) => `tokyo-0${index + 1}`);
  const answers = await track.atOnce(branchIds.map((id) => book(guest, wish(300, 2, id))));
  expect(tally(answers)).toEqual({ ok: 3, too_many_bookings: 6 });
});

test('a double tap books once, with a key or without', async () => {
  const guest = await chain.signUp();
  const taps = (minutes: number, key?: string) =>
    track.atOnce(Array(6).fill(book(guest, wish(minutes, 2), key)));
  expect(tally(await taps(60, 'tap'))).toEqual({ ok: 6 });
  expect(tally(await taps(180))).toEqual({ ok: 1, already_booked: 5 });
  expect((await guest.call('GET /bookings')).items).toHaveLength(2);
});

test('two bookings trade branches at once', () =>
  track.atEveryWrite(async () => {
    await nextDay();
    const move = async (from: string, branchId: string) => {
      const guest = await chain.signUp();
      const { id } = await guest.call('POST /bookings', { body: wish(300, 2, from) });
      return runner(guest, 'PATCH /bookings/:id', { params: { id }, body: { branchId } });
    };
    return {
      runners: [await move('shibuya', 'tokyo-04'), await move('tokyo-04', 'shibuya')],
      judge: (answers) => expect(tally(answers)).toEqual({ ok: 2 }),
    };
  }));

test('a booking is checked in once at two tills', () =>
  track.atEveryWrite(async () => {
    await nextDay();
    const { bookingNo } = await (
      await chain.signUp()
    ).call('POST /bookings', { body: wish(0, 2, 'tokyo-04') });
    const till = await chain.staff('counter', 'tokyo-04');
    const checkIn = runner(till, 'POST /counter/check-ins', { body: { code: bookingNo } });
    return {
      runners: [checkIn, checkIn],
      async judge(answers) {
        expect(tally(answers)).toEqual({ ok: 1, already_checked_in: 1 });
        await till.call('DELETE /counter/bills/:id', { params: { id: answers[0]!.body.id } });
      },
    };
  }));

test("a no-show's room is sold once while both processes run the scheduled work", async () => {
  const [absent, ...guests] = await signUp(7);
  const { id } = await absent!.call('POST /bookings', { body: { ...wish(0), minutes: 180 } });
  await chain.advance(HOUR_MS);
  const answers = await track.atOnce([
    scheduledWork,
    scheduledWork,
    ...guests.map((each) => book(each, wish(0))),
  ]);
  expect(tally(answers)).toEqual({ ok: 3, slot_taken: 5 });
  expect(await absent!.call('GET /bookings/:id', { params: { id } })).toMatchObject({ status: 'noShow' });
});

test('a walk-in party and a booking never get the same room', () =>
  track.bothWays(async () => {
    await nextDay();
    for (const { id } of (await chain.counter.call('GET /counter/floor')).bills) {
      await chain.counter.call('DELETE /counter/bills/:id', { params: { id } });
    }
    const walkIn = runner(chain.counter, 'POST /counter/bills', { body: { guests: 20, roomId: '301' } });
    return {
      runners: [walkIn, book(await chain.signUp(), wish(30))],
      judge: (answers) =>
        expect([
          { ok: 1, slot_taken: 1 },
          { ok: 1, room_taken: 1 },
        ]).toContainEqual(tally(answers)),
    };
  }));
