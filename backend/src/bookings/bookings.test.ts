import { expect, test } from 'vitest';
import { runScheduledWork } from '../jobs';
import type { Caller } from '../testing/caller';
import { useChain } from '../testing/chain';
import { useFridays } from './testing/fridays';

const chain = useChain();
const { time, wish, book, statusOf, freeStarts } = useFridays(chain);
const CHECK_IN = 'POST /counter/check-ins';

const refusal = (guest: Caller, clock: string, change = {}) =>
  guest.refusal('POST /bookings', { body: wish(clock, change) });

test('a booking across midnight is offered, estimated and confirmed at once', async () => {
  const guest = await chain.signUp({ birthDate: '2012-01-01' });
  expect(await freeStarts()).toContain('23:30');
  const query = { startAt: time('23:30'), minutes: 60, partySize: 3 };
  expect(await guest.call('GET /branches/:id/estimate', { params: { id: 'shibuya' }, query })).toMatchObject({
    memberYen: 2520,
    minorsNotice: true,
  });
  const booking = await book(guest, '23:30', { partySize: 3, machine: 'JOYSOUND X1' });
  expect(booking).toMatchObject({
    status: 'confirmed',
    roomMachine: 'JOYSOUND X1',
    bookingNo: expect.stringMatching(/^\d{8}$/),
  });
  expect((await guest.call('GET /bookings', { query: {} })).items).toEqual([booking]);
  expect((await guest.call('GET /me/notices')).nextBooking).toEqual(booking);
});

test('a taken slot is refused with other times, and an impossible one with its reason', async () => {
  const guest = await chain.signUp();
  await book(await chain.signUp(), '19:00');
  const taken = await refusal(guest, '19:15');
  expect(taken).toMatchObject({ status: 409, code: 'slot_taken' });
  expect(taken.alternatives?.map(({ startAt }) => startAt)).toEqual(
    expect.arrayContaining([time('18:00'), time('20:00')]),
  );
  expect(await refusal(guest, '11:45')).toMatchObject({ code: 'too_late' });
  expect(await refusal(guest, '19:10')).toMatchObject({ field: 'startAt' });
  expect(await refusal(guest, '', { startAt: time('04:15', 1) })).toMatchObject({
    code: 'outside_hours',
  });
  expect(await refusal(guest, '', { startAt: time('14:00', 31) })).toMatchObject({
    field: 'startAt',
  });
});

test('a member holds three bookings, and neither a repeat nor a change adds one', async () => {
  const guest = await chain.signUp();
  const first = await guest.call('POST /bookings', { body: wish('13:00'), key: 'first' });
  await book(guest, '15:00');
  await book(guest, '17:00');
  expect(await guest.call('POST /bookings', { body: wish('13:00'), key: 'first' })).toEqual(first);
  expect(await refusal(guest, '13:00')).toMatchObject({ code: 'already_booked' });
  expect(await refusal(guest, '19:00')).toMatchObject({ code: 'too_many_bookings' });

  const move = (clock: string) =>
    guest.attempt('PATCH /bookings/:id', { params: first, body: { startAt: time(clock) } });
  const moved = await move('13:15');
  expect(moved.body).toMatchObject({ status: 'changed', bookingNo: first.bookingNo });
  expect((await move('14:30')).body.code).toBe('slot_taken');
  expect(await guest.call('GET /bookings/:id', { params: first })).toEqual(moved.body);
});

test('changing and cancelling close after exactly 30 minutes before the start', async () => {
  const guest = await chain.signUp();
  const [one, other] = [await book(guest, '19:00'), await book(guest, '19:00', { partySize: 2 })];
  await chain.setClock(time('18:30'));
  expect(await guest.call('POST /bookings/:id/cancel', { params: one })).toMatchObject({
    status: 'cancelled',
  });
  expect(await freeStarts()).toContain('19:00');
  await chain.advance(1);
  expect(await guest.refusal('POST /bookings/:id/cancel', { params: other })).toMatchObject({
    status: 422,
    code: 'too_late',
  });
  expect(await guest.refusal('PATCH /bookings/:id', { params: other, body: { minutes: 90 } })).toMatchObject({
    code: 'too_late',
  });
});

test.each([true, false])(
  'a no-show frees the room after 15 minutes (scheduled work ran: %s)',
  async (ran) => {
    const guest = await chain.signUp();
    const booking = await book(guest, '19:00');
    await chain.setClock(time('19:14'));
    expect([await statusOf(guest, booking), (await freeStarts())[0]]).toEqual(['confirmed', '20:00']);
    await chain.setClock(time('19:15'));
    if (ran) await runScheduledWork(chain.standIn.services);
    expect([await statusOf(guest, booking), (await freeStarts())[0]]).toEqual(['noShow', '19:15']);
    expect(await chain.counter.refusal(CHECK_IN, { body: { code: booking.bookingNo } })).toMatchObject({
      code: 'booking_closed',
    });
    expect(await book(await chain.signUp(), '19:15')).toMatchObject({ status: 'confirmed' });
  },
);
