import { DAY_MS, HOUR_MS, SECOND_MS } from '@karaoke/domain/time';
import { readQr } from '../support/qr';
import { expect, test } from '../support/test';
import { Phone } from './phone';

test('acceptance check 2, rotating card: after 61 seconds the QR token has changed', async ({
  chain,
  openApp,
}) => {
  const guest = await chain.signUp();
  await chain.advanceClock(0);
  const phone = new Phone(await openApp(guest, { path: '/card' }));
  const before = await phone.readCard();
  expect(before).toMatch(/^\d{20}$/);

  await chain.advanceClock(61 * SECOND_MS);
  await expect.poll(() => phone.readCard()).not.toBe(before);
  expect(await phone.readCard()).toBe((await guest.api('POST /me/card-token')).token);
});

test('the countdown follows the server on a phone whose clock is days off', async ({ chain, openApp }) => {
  const guest = await chain.signUp();
  await chain.advanceClock(-3 * DAY_MS);
  const phone = new Phone(await openApp(guest, { path: '/card' }));
  await phone.readCard();
  await chain.advanceClock(30 * SECOND_MS);
  await expect(phone.text(/^New code in (30|2\d) s$/)).toBeVisible();
});

test('the open card tells of points spent, and leads on to Scan Bill', async ({ chain, openApp }) => {
  const guest = await chain.signUp();
  await chain.earn(guest, 50_000);
  const phone = new Phone(await openApp(guest, { path: '/card' }));
  const spentToken = await phone.readCard();

  const bill = await chain.payBill({
    totalYen: 2000,
    members: [guest],
    points: [{ memberNo: guest.member.memberNo, points: 300 }],
  });
  await expect(phone.text('300 pt used at 渋谷店')).toBeVisible();
  await expect(phone.text(/^Your balance is now 200 pt/)).toBeVisible();
  await expect.poll(() => phone.readCard()).not.toBe(spentToken);

  await phone.button('Scan Bill').click();
  await phone.typeClaimCode(bill.claimCode);
  await phone.expectEarned(20);
  await phone.button('Show my card').click();
  await expect(phone.text('220 pt')).toBeVisible();
  await expect(phone.text('300 pt used at 渋谷店')).toBeHidden();
});

test('acceptance check 11, offline card: the cached code shows with a banner, after a reload too', async ({
  chain,
  openApp,
}) => {
  const guest = await chain.signUp();
  await chain.advanceClock(0);
  const phone = new Phone(await openApp(guest));
  const context = phone.page.context();
  await phone.expectBalance(0);
  await phone.installed();
  const { token } = await guest.api('POST /me/card-token');
  const banner = phone.text('You are offline. Showing saved information.');

  await context.setOffline(true);
  await phone.openTab('Card');
  await expect(banner).toBeVisible();
  expect(await phone.readCard()).toBe(token);

  await phone.page.reload();
  await expect(banner).toBeVisible();
  expect(await phone.readCard()).toBe(token);
  await expect(phone.text(guest.member.memberNo)).toBeVisible();
  await expect(phone.text(/still gives member prices/)).toBeVisible();
  await expect(phone.button('Scan Bill')).toBeDisabled();

  await phone.openTab('Home');
  await phone.expectBalance(0);
  await expect(phone.button('Book a room')).toBeDisabled();
  await phone.openTab('Card');

  await context.clock.setSystemTime(Date.now() + 25 * HOUR_MS);
  await expect(phone.text('This code may be expired')).toBeVisible();

  await chain.advanceClock(25 * HOUR_MS);
  await context.setOffline(false);
  await expect(banner).toBeHidden();
  await expect.poll(() => phone.readCard()).not.toBe(token);
  await expect(phone.text(/^New code in/)).toBeVisible();
});

test('the code can be scanned while the app is still downloading, and the app then takes over', async ({
  chain,
  openApp,
}) => {
  const guest = await chain.signUp();
  await chain.advanceClock(0);
  const page = await openApp(guest, { path: '/manifest.webmanifest', serviceWorkers: 'block' });
  let finishDownload = () => {};
  const download = new Promise<void>((resolve) => (finishDownload = resolve));
  await page.route('**/index-*.js', (route) => download.then(() => route.continue()));
  await page.goto('/card', { waitUntil: 'commit' });

  const { token } = await guest.api('POST /me/card-token');
  expect(await readQr(page.locator('#splash svg'))).toBe(token);
  finishDownload();
  expect(await new Phone(page).readCard()).toBe(token);
  await expect(page.locator('#splash')).toHaveCount(0);
});
