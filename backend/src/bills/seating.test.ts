import type { RouteInput } from '@karaoke/domain/contract';
import { MINUTE_MS } from '@karaoke/domain/time';
import { describe, expect, test } from 'vitest';
import { useFridays } from '../bookings/testing/fridays';
import { useChain } from '../testing/chain';

const chain = useChain();
const { time, book, statusOf, freeStarts } = useFridays(chain);
const CHECK_IN = 'POST /counter/check-ins';

const seatIn301 = () => chain.counter.call('POST /counter/bills', { body: { guests: 12, roomId: '301' } });

async function edit({ id }: { id: string }, body: RouteInput<'PATCH /counter/bills/:id'>['body']) {
  return (await chain.counter.attempt('PATCH /counter/bills/:id', { params: { id }, body })).body;
}

describe('checking in', () => {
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
    const tomorrow = await book(guest, '', { startAt: time('19:00', 1) });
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
    for (const plannedMinutes of [90, 120]) {
      expect(await edit(bill, { bookingId: booking.id, guests: 19, plannedMinutes })).toMatchObject({
        bookingId: booking.id,
        roomId: '301',
        guests: 19,
        plannedMinutes,
        members: [{ memberNo: guest.memberNo }],
      });
    }
    expect(await edit(bill, { bookingId: later.id })).toMatchObject({ code: 'invalid', field: 'bookingId' });
    await chain.advance(30 * MINUTE_MS);
    expect([await statusOf(guest, booking), (await freeStarts())[0]]).toEqual(['checkedIn', '14:00']);
  });

  test('a discarded check-in does not come back as a fourth future booking', async () => {
    const guest = await chain.signUp();
    const first = await book(guest, '13:00');
    const bill = await chain.counter.call(CHECK_IN, { body: { code: first.bookingNo } });
    for (const clock of ['15:00', '17:00', '19:00']) await book(guest, clock);
    await chain.counter.call('DELETE /counter/bills/:id', { params: bill });
    expect(await statusOf(guest, first)).toBe('cancelled');
    expect(await freeStarts()).toContain('13:00');
  });

  test('one whose start has passed is no future booking, and comes back', async () => {
    const guest = await chain.signUp();
    const first = await book(guest, '12:00');
    await chain.advance(5 * MINUTE_MS);
    const bill = await chain.counter.call(CHECK_IN, { body: { code: first.bookingNo } });
    for (const clock of ['15:00', '17:00', '19:00']) await book(guest, clock);
    await chain.counter.call('DELETE /counter/bills/:id', { params: bill });
    expect(await statusOf(guest, first)).toBe('confirmed');
  });

  test("a card scanned again checks in the party's second room, but not that evening's booking", async () => {
    const guest = await chain.signUp();
    await book(guest, '12:00');
    await book(guest, '12:15', { partySize: 2 });
    const evening = await book(guest, '19:00');
    const body = { code: (await guest.call('POST /me/card-token')).token };
    expect(await chain.counter.call(CHECK_IN, { body })).toMatchObject({ guests: 20 });
    const second = await chain.counter.call(CHECK_IN, { body });
    expect(second).toMatchObject({ guests: 2 });
    expect(await chain.counter.refusal(CHECK_IN, { body })).toMatchObject({
      code: 'already_checked_in',
      billId: second.id,
    });
    expect(await statusOf(guest, evening)).toBe('confirmed');
  });

  test('a booking is not in the way of the edit that checks it in', async () => {
    const booking = await book(await chain.signUp(), '13:00');
    expect(await edit(await seatIn301(), { bookingId: booking.id, startedAt: time('12:30') })).toMatchObject({
      roomId: '301',
      plannedEndAt: time('13:30'),
    });
  });
});

describe('holding a room', () => {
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

    expect(await edit(bill, { plannedMinutes: 150 })).toMatchObject({
      code: 'room_taken',
      bookingNo,
      at: time('14:00'),
    });
    expect(await edit(bill, { plannedMinutes: 150, roomId: '202' })).toMatchObject({
      roomId: '202',
      plannedEndAt: time('14:30'),
    });
    expect((await freeStarts())[0]).toBe('12:00');
  });

  test('a later end extends the hold, unless a booking is in the way', async () => {
    const { bookingNo } = await book(await chain.signUp(), '19:00');
    const bill = await seatIn301();
    expect(await edit(bill, { endedAt: time('15:00') })).toMatchObject({ plannedEndAt: time('15:00') });
    expect((await freeStarts())[0]).toBe('15:00');
    const otherStays = [{ guests: 2, startedAt: time('14:00'), endedAt: time('16:00') }];
    expect(await edit(bill, { otherStays })).toMatchObject({ plannedEndAt: time('16:00') });
    expect(await edit(bill, { endedAt: time('19:30') })).toMatchObject({ code: 'room_taken', bookingNo });
    expect(await edit(bill, { endedAt: time('19:30'), plannedMinutes: 420 })).toMatchObject({
      plannedEndAt: time('19:00'),
    });
    expect(await edit(bill, { endedAt: time('19:30'), guests: 13 })).toMatchObject({ guests: 15 });
  });

  test('the times of a party that has overstayed into a booking can still be put right', async () => {
    await book(await chain.signUp(), '13:00');
    const bill = await seatIn301();
    await chain.setClock(time('13:10'));
    expect(await edit(bill, { endedAt: time('13:05') })).toMatchObject({ plannedEndAt: time('13:00') });
    expect(await edit(bill, { startedAt: time('12:10'), plannedMinutes: 50 })).toMatchObject({
      roomId: '301',
      stays: [{ startedAt: time('12:10') }],
    });
  });
});
