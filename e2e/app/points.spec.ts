import { expect, test } from '../support/test';
import { Phone } from './phone';

const ENTRIES = 10_000;

test('the history pages through 10,000 entries with only a screenful in the page', async ({
  chain,
  openApp,
}) => {
  test.slow();
  const guest = await chain.signUp();
  await chain.earn(guest, 100);
  const [entry] = (await guest.api('GET /me/points')).items;
  const phone = new Phone(await openApp(guest, { path: '/card', serviceWorkers: 'block' }));
  // Writing so many entries through the API would take minutes, so one real entry is served many times.
  await phone.page.route(/\/me\/points(\?|$)/, (route) => {
    const query = new URL(route.request().url()).searchParams;
    const from = Number(query.get('cursor') ?? ENTRIES);
    const to = Math.max(0, from - Number(query.get('limit') ?? 50));
    const items = Array.from({ length: from - to }, (_, index) => ({
      ...entry,
      id: String(from - index),
      balance: from - index,
    }));
    return route.fulfill({
      headers: { 'x-server-time': String(Date.now()) },
      json: { items, next: to > 0 ? String(to) : null },
    });
  });
  await phone.page.goto('/points');
  await expect(phone.text('Balance 10,000 pt')).toBeVisible();

  const rows = phone.page.getByTestId('point-entries').getByTestId('point-entry');
  await phone.page.mouse.move(200, 600);
  await expect(async () => {
    await phone.page.mouse.wheel(0, 100_000);
    expect(await phone.text('Balance 1 pt').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  expect(await rows.count()).toBeLessThan(60);
});

test('a failed call shows an error with a retry, never a zero or an empty list', async ({
  chain,
  openApp,
}) => {
  const guest = await chain.signUp();
  await chain.earn(guest, 42_000);
  await chain.injectFault({ route: '*', status: 500, times: 1000 });
  const phone = new Phone(await openApp(guest));
  await expect(phone.text('This could not be loaded').first()).toBeVisible();
  await expect(phone.text(/^(0|No entries yet|No upcoming booking)$/)).toHaveCount(0);

  await chain.clearFaults();
  await phone.button('Try again').first().click();
  await phone.expectBalance(420);
});
