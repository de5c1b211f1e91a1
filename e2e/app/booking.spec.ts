import { readFileSync } from 'node:fs';
import { expect, test } from '../support/test';
import { book, guestOnWednesday, TONIGHT } from './bookings';
import { Phone } from './phone';

const FORM = '/book?branchId=shibuya';

async function review(phone: Phone, time: string) {
  await phone.page.getByRole('radio', { name: time, exact: true }).click();
  await phone.button('Review booking').click();
}

test('acceptance check 3, same-day booking: 60 minutes for 3 is confirmed and listed', async ({
  chain,
  openApp,
}) => {
  const guest = await guestOnWednesday(chain);
  const phone = new Phone(
    await openApp(guest, {
      timezoneId: 'America/Los_Angeles',
      permissions: ['clipboard-read', 'clipboard-write'],
    }),
  );
  await phone.button('Book a room').click();
  await phone.field('Search by name or place').fill('渋谷店');
  await phone.button(/^渋谷店/).click();
  await phone.button('Increase People').click();
  await review(phone, '21:00');
  await expect(phone.text('¥2,520')).toBeVisible();
  await phone.button('Confirm booking').click();
  await expect(phone.text('Your room is booked')).toBeVisible();

  const { items } = await guest.api('GET /bookings', { query: {} });
  expect(items).toMatchObject([{ status: 'confirmed', startAt: TONIGHT, minutes: 60, partySize: 3 }]);
  await phone.button('Copy number').click();
  await expect.poll(() => phone.page.evaluate('navigator.clipboard.readText()')).toBe(items[0]!.bookingNo);
  const download = phone.page.waitForEvent('download');
  await phone.button('Add to calendar').click();
  expect(readFileSync(await (await download).path(), 'utf8').split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20270113T120000Z',
      'DTEND:20270113T130000Z',
      'SUMMARY:Karaoke at 渋谷店',
      'LOCATION:東京都渋谷区見本町1-2-3',
    ]),
  );

  await phone.button('Done').click();
  await phone.button('Back').click();
  await expect(phone.button(/21:00.*22:00/)).toBeVisible();
  await phone.openTab('Account');
  await phone.button(/^My Bookings/).click();
  await expect(phone.page.getByTestId('booking-card')).toHaveText(
    /Confirmed.*Wed 13 Jan 21:00–22:00渋谷店 · 3 people/,
  );
});

test('acceptance check 4, late change: 20 minutes before the start it is blocked with a message', async ({
  chain,
  openApp,
}) => {
  const guest = await guestOnWednesday(chain);
  const { id } = await book(guest);
  await chain.setClock('2027-01-13T20:40:00+09:00');
  const phone = new Phone(await openApp(guest, { path: `/bookings/${id}` }));
  const message = phone.text(/close 30 minutes before the start/);
  await expect(message).toBeVisible();
  await expect(phone.button('Change')).toBeDisabled();
  await expect(phone.button('Cancel booking')).toBeDisabled();

  await phone.page.goto(`/book?bookingId=${id}`);
  await expect(message).toBeVisible();
  await expect(phone.button('Review booking')).toBeDisabled();
});

test('acceptance check 11, offline: bookings and branches show from the cache, and booking is disabled', async ({
  chain,
  openApp,
}) => {
  const guest = await guestOnWednesday(chain);
  await book(guest);
  const phone = new Phone(await openApp(guest, { path: '/card' }));
  await phone.installed();
  await expect.poll(() => phone.page.evaluate('Object.keys(localStorage).join()')).toMatch(/GET \/branches/);
  await phone.page.context().setOffline(true);

  await phone.page.goto('/bookings');
  await expect(phone.text(/You are offline/)).toBeVisible();
  await expect(phone.button('Book a room')).toBeDisabled();
  await phone.page.getByTestId('booking-card').click();
  await expect(phone.button('Change')).toBeDisabled();

  await phone.page.goto('/branches');
  await phone.field('Search by name or place').fill('渋谷店');
  await expect(phone.button('Book 渋谷店')).toBeDisabled();
  await phone.page.context().setOffline(false);
  await expect(phone.button('Book 渋谷店')).toBeEnabled();
});

test('a slot taken while deciding gives other free times, and one of them books', async ({
  chain,
  openApp,
}) => {
  const guest = await guestOnWednesday(chain);
  const phone = new Phone(await openApp(guest, { path: FORM }));
  for (let people = 2; people < 9; people++) await phone.button('Increase People').click();
  await review(phone, '21:00');
  await book(await chain.signUp(), TONIGHT, { partySize: 20 });
  await phone.button('Confirm booking').click();
  await expect(phone.text('Sorry, that time has just been taken.')).toBeVisible();
  await phone.button(/Wed 13 Jan 22:00–23:00/).click();
  await phone.button('Confirm booking').click();
  await expect(phone.text('Your room is booked')).toBeVisible();
  expect((await guest.api('GET /bookings', { query: {} })).items).toMatchObject([
    { startAt: '2027-01-13T22:00:00+09:00', partySize: 9 },
  ]);
});

test('a lost reply and a retry make one booking, also when it is the third', async ({ chain, openApp }) => {
  const guest = await guestOnWednesday(chain);
  for (const day of [14, 15]) await book(guest, `2027-01-${day}T19:00:00+09:00`);
  const phone = new Phone(await openApp(guest, { path: FORM }));
  await review(phone, '00:30');
  // A browser repeats a request by itself when a kept-alive connection drops, so the loss is made here.
  await phone.page.route('**/api/v1/bookings', async (route) => (await route.fetch(), route.abort()), {
    times: 1,
  });
  await phone.button('Confirm booking').click();
  await expect(phone.text(/will not be done twice/)).toBeVisible();
  await phone.button('Confirm booking').click();
  await expect(phone.text('Thu 14 Jan 00:30–01:30').last()).toBeVisible();
  await expect(phone.text('Your room is booked')).toBeVisible();
  expect((await guest.api('GET /bookings', { query: {} })).items).toHaveLength(3);
});

test('a change starts from the booking, may overlap it, and says when the machine differs', async ({
  chain,
  openApp,
}) => {
  const guest = await guestOnWednesday(chain);
  const { id } = await book(guest, '2027-02-05T21:00:00+09:00', { partySize: 12 });
  const phone = new Phone(await openApp(guest, { path: `/bookings/${id}` }));
  await phone.button('Change').click();
  await expect(phone.page.getByRole('radio', { name: 'Fri 5 Feb', checked: true })).toBeInViewport();
  await expect(phone.page.getByRole('radio', { name: '21:00' })).toBeChecked();
  await phone.page.getByRole('radio', { name: 'LIVE DAM Ai' }).click();
  await review(phone, '21:15*');
  await expect(phone.text(/No room with LIVE DAM Ai is free.*JOYSOUND MAX GO/)).toBeVisible();
  await phone.button('Confirm change').click();
  await phone.button('Done').click();
  await expect(phone.text('Changed')).toBeVisible();
  expect(await guest.api('GET /bookings/:id', { params: { id } })).toMatchObject({
    startAt: '2027-02-05T21:15:00+09:00',
    partySize: 12,
  });
});

test('a fourth booking waits until one of three is cancelled', async ({ chain, openApp }) => {
  const guest = await guestOnWednesday(chain);
  for (const day of [14, 15, 16]) await book(guest, `2027-01-${day}T19:00:00+09:00`);
  const phone = new Phone(await openApp(guest, { path: FORM }));
  await expect(phone.text(/You can hold 3 bookings at a time/)).toBeVisible();
  await expect(phone.button('Review booking')).toBeDisabled();

  await phone.button('My Bookings').click();
  await phone.button(/Fri 15 Jan/).click();
  await phone.button('Cancel booking').click();
  await phone.button('Yes, cancel it').click();
  await expect(phone.text('Your booking is cancelled')).toBeVisible();
  await phone.button('Back').click();
  await phone.openTab('Past 1');
  await expect(phone.page.getByTestId('booking-card').filter({ visible: true })).toHaveText(
    /Cancelled.*Fri 15 Jan/,
  );
  await phone.button('Back').click();
  await expect(phone.button('Review booking')).toBeEnabled();
});

test('a member under 18 is told about evening hours before confirming', async ({ chain, openApp }) => {
  const phone = new Phone(
    await openApp(await guestOnWednesday(chain, { birthDate: '2010-04-01' }), { path: FORM }),
  );
  await review(phone, '21:00');
  await expect(phone.text(/guests under 18/)).toBeVisible();
});
