import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { book, guestOnWednesday } from './bookings';
import { Phone } from './phone';

/** The titles of the notifications that the page has raised. */
async function watchNotifications(page: Page) {
  const titles: string[] = [];
  await page.exposeFunction('noteNotification', (title: string) => titles.push(title));
  await page.addInitScript(`window.Notification = class extends Notification {
    constructor(title, options) { super(title, options); noteNotification(title); }
  }`);
  return titles;
}

test('the profile is edited as people type, and the language stays chosen', async ({ chain, openApp }) => {
  const guest = await chain.signUp();
  const phone = new Phone(await openApp(guest, { path: '/account' }));
  await phone.button('Profile: Edit').click();
  await phone.field('Phone number').fill('+1 202 555 0100');
  await phone.button('Save').click();
  await expect(phone.text(/Enter a Japanese phone number/)).toBeVisible();
  await phone.button('Back').click();
  await phone.button('Keep editing').click();
  await phone.field('Phone number').fill('０８０ー２２２２ー３３３３');
  await phone.button('Save').click();
  await expect(phone.text('080-2222-3333')).toBeVisible();
  expect((await guest.api('GET /me')).phone).toBe('+818022223333');

  await phone.page.getByRole('radio', { name: '日本語' }).click();
  await phone.page.reload();
  await expect(phone.text('1990年4月1日')).toBeVisible();
});

test('the test notification and a booking reminder arrive, and the toggles are saved', async ({
  chain,
  openApp,
}) => {
  const guest = await guestOnWednesday(chain);
  await book(guest);
  const phone = new Phone(await openApp(guest, { path: '/healthz', permissions: ['notifications'] }));
  const titles = await watchNotifications(phone.page);
  await phone.page.clock.install();
  await phone.page.goto('/account');
  await phone.button('Send a test notification').click();
  await phone.page.getByRole('switch', { name: 'New coupons' }).click();
  await expect
    .poll(() => guest.api('GET /me/device-settings'))
    .toEqual({ pushId: expect.stringMatching(/^local-/), notifyBookings: true, notifyCoupons: false });
  await expect.poll(() => phone.page.evaluate('Object.keys(localStorage).join()')).toMatch(/GET \/bookings/);
  await phone.page.clock.fastForward('01:00:00');
  await expect.poll(() => titles).toEqual(['Test notification', 'Your room is booked for 21:00']);
});

test('signing out ends the session and empties the browser', async ({ chain, openApp }) => {
  const guest = await guestOnWednesday(chain);
  const { bookingNo } = await book(guest);
  const phone = new Phone(await openApp(guest, { path: '/account' }));
  const saved = () => phone.page.evaluate<string>('JSON.stringify(localStorage)');
  await expect.poll(saved).toContain(bookingNo);
  await phone.button('Sign out').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.field('Email address')).toBeVisible();
  await expect.poll(saved).not.toMatch(new RegExp(`${bookingNo}|${guest.email}`));
  await expect.poll(() => guest.api('GET /me').catch((error) => error.code)).toBe('unauthorized');
});

test('signing out offline ends the session once the connection is back', async ({ chain, openApp }) => {
  const guest = await chain.signUp();
  const phone = new Phone(await openApp(guest, { path: '/account' }));
  const saved = () => phone.page.evaluate<string>('JSON.stringify(localStorage)');
  await phone.button('Sign out').click();
  await phone.page.context().setOffline(true);
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(phone.field('Email address')).toBeVisible();
  await expect.poll(saved).not.toContain(guest.email);
  expect((await guest.api('GET /me')).email).toBe(guest.email);

  await phone.page.context().setOffline(false);
  await expect.poll(() => guest.api('GET /me').catch((error) => error.code)).toBe('unauthorized');
  await expect.poll(saved).not.toContain(guest.token);
});

test('deletion says how many points are lost, and the address can start again as a stranger', async ({
  chain,
  openApp,
}) => {
  const guest = await guestOnWednesday(chain);
  await book(guest);
  const phone = new Phone(await openApp(guest, { path: '/account' }));
  await expect(phone.text(guest.email)).toBeVisible();
  await chain.earn(guest, 12_300);
  await phone.button('Delete account').click();
  await expect(phone.text(/^You will lose 123 pt/)).toBeVisible();
  await phone.button('Delete for good').click();
  await expect(phone.text('Your account is deleted')).toBeVisible();

  await chain.advanceClock(60_000);
  await phone.signUp(chain, guest.email, 'Stranger');
  await phone.expectBalance(0);
  await expect(phone.button('Book a room')).toBeVisible();
});
