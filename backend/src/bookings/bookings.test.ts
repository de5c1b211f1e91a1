import { addDays, MINUTE_MS } from '@karaoke/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { runScheduledWork } from '../jobs';
import type { Caller } from '../testing/caller';
import { useChain } from '../testing/chain';

const chain = useChain();
const CHECK_IN = 'POST /counter/check-ins';

// Each test has a Friday of its own. A party of 20 fits only room 301.
let date = '2027-01-08';
const time = (clock: string) => `${date}T${clock}:00+09:00`;
const wish = (clock: string, change = {}) => ({
  branchId: 'shibuya',
  startAt: time(clock),
  minutes: 60,
  partySize: 20,
  ...change,
});
const book = (guest: Caller, clock: string, change = {}) =>
  guest.call('POST /bookings', { body: wish(clock, change) });
const refusal = (guest: Caller, clock: string, change = {}) =>
  guest.refusal('POST /bookings', { body: wish(clock, change) });
const statusOf = async (guest: Caller, { id }: { id: string }) =>
  (await guest.call('GET /bookings/:id', { params: { id } })).status;

async function freeStarts() {
  const { items } = await chain.nobody.call('GET /branches/:id/slots', {
    params: { id: 'shibuya' },
    query: { date, minutes: 60, partySize: 20 },
  });
  return items.map(({ startAt }) => startAt.slice(11, 16));
}

beforeEach(async () => {
  date = addDays(date, 7);
  await chain.setClock(time('12:00'));
  for (const { id } of (await chain.counter.call('GET /counter/floor')).bills) {
    await chain.counter.call('DELETE /counter/bills/:id', { params: { id } });
  }
});

describe('in the app', () => {
  test('a booking across midnight is offered, estimated and confirmed at once', async () => {
    const guest = await chain.signUp({ birthDate: '2012-01-01' });
    expect(await freeStarts()).toContain('23:30');
    const query = { startAt: time('23:30'), minutes: 60, partySize: 3 };
    expect(
      await guest.call('GET /branches/:id/estimate', { params: { id: 'shibuya' }, query }),
    ).toMatchObject({ memberYen: 2520, minorsNotice: true });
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
    expect(await refusal(guest, '', { startAt: `${addDays(date, 1)}T04:15:00+09:00` })).toMatchObject({
      code: 'outside_hours',
    });
    expect(await refusal(guest, '', { startAt: `${addDays(date, 31)}T14:00:00+09:00` })).toMatchObject({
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
    expect(
      await guest.refusal('PATCH /bookings/:id', { params: other, body: { minutes: 90 } }),
    ).toMatchObject({ code: 'too_late' });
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
});

describe('at the counter', () => {
  test('checking in by card opens the bill at member prices, and paying completes the booking', async () => {
    const guest = await chain.signUp();
    const booking = await book(guest, '19:00');
    await chain.setClock(time('19:10'));
    const body = { code: (await guest.call('POST /me/card-token')).token };
    const bill = await chain.counter.call(CHECK_IN, { body });
    expect(bill).toMatchObject({
      guests: 20,
      roomId: '301',
      plannedEndAt: time('20:00'),
      members: [{ canSpend: true }],
    });
    expect(await chain.counter.refusal(CHECK_IN, { body })).toMatchObject({
      code: 'already_checked_in',
      billId: bill.id,
    });
    expect((await chain.counter.call('GET /counter/bookings', { query: {} })).items).toMatchObject([
      { status: 'checkedIn', rankId: 'regular' },
    ]);

    await chain.advance(20 * MINUTE_MS);
    await chain.pay({ id: bill.id, totalYen: 20 * 420 });
    expect([await statusOf(guest, booking), (await freeStarts())[0]]).toEqual(['completed', '19:30']);
  });

  test("another day's booking cannot be checked in, and a check-in by mistake can be discarded", async () => {
    const guest = await chain.signUp();
    const tomorrow = await book(guest, '', { startAt: `${addDays(date, 1)}T19:00:00+09:00` });
    expect(await chain.counter.refusal(CHECK_IN, { body: { code: tomorrow.bookingNo } })).toMatchObject({
      code: 'no_booking',
    });
    const tonight = await book(guest, '19:00');
    const bill = await chain.counter.call('POST /counter/bills', {
      body: { guests: 18, bookingId: tonight.id },
    });
    await chain.counter.call('DELETE /counter/bills/:id', { params: bill });
    expect(await statusOf(guest, tonight)).toBe('confirmed');
    expect(await freeStarts()).not.toContain('19:00');
  });

  test("a booking can be checked in on a bill that was opened as a walk-in's", async () => {
    const guest = await chain.signUp();
    const [booking, later] = [await book(guest, '12:00'), await book(guest, '19:00')];
    const bill = await chain.counter.call('POST /counter/bills', { body: { guests: 18 } });
    const edit = (body: object) => chain.counter.attempt('PATCH /counter/bills/:id', { params: bill, body });
    for (const plannedMinutes of [90, 120]) {
      expect((await edit({ bookingId: booking.id, guests: 19, plannedMinutes })).body).toMatchObject({
        bookingId: booking.id,
        roomId: '301',
        guests: 19,
        plannedMinutes,
        members: [{ memberNo: guest.memberNo }],
      });
    }
    expect((await edit({ bookingId: later.id })).body).toMatchObject({ code: 'invalid', field: 'bookingId' });
    await chain.advance(30 * MINUTE_MS);
    expect([await statusOf(guest, booking), (await freeStarts())[0]]).toEqual(['checkedIn', '14:00']);
  });

  test('a party whose end is known holds its room until then', async () => {
    await chain.counter.call('POST /counter/bills', {
      body: { guests: 12, roomId: '301', endedAt: time('16:00') },
    });
    expect((await freeStarts())[0]).toBe('16:00');
  });

  test('walk-ins and bookings hold the same rooms', async () => {
    const { bookingNo } = await book(await chain.signUp(), '14:00');
    const bill = await chain.counter.call('POST /counter/bills', {
      body: { guests: 12, plannedMinutes: 60 },
    });
    expect([bill.roomId, (await freeStarts()).slice(0, 2)]).toEqual(['301', ['13:00', '15:00']]);
    expect((await chain.counter.call('GET /counter/floor')).rooms.at(-1)).toMatchObject({
      billId: bill.id,
      nextBookingAt: time('14:00'),
    });

    const edit = (body: object) => chain.counter.attempt('PATCH /counter/bills/:id', { params: bill, body });
    expect((await edit({ plannedMinutes: 150 })).body).toMatchObject({
      code: 'room_taken',
      bookingNo,
      at: time('14:00'),
    });
    expect((await edit({ plannedMinutes: 150, roomId: '202' })).body).toMatchObject({
      roomId: '202',
      plannedEndAt: time('14:30'),
    });
    expect((await freeStarts())[0]).toBe('12:00');
  });
});
