import { expect, test } from './scene';
import { Till } from './till';

test('staff sign in, choose a language that lasts, and sign out for good', async ({ chain, page }) => {
  const till = new Till(page);
  await page.goto('/console/bookings');
  await till.signIn('counter', 'wrong');
  await expect(page.getByText('The login or password is wrong.')).toBeVisible();
  await till.signIn('ＣＯＵＮＴＥＲ', 'stand-in');
  await expect(page.getByRole('heading', { name: 'Bookings' })).toBeVisible();

  await till.press('日本語');
  await page.reload();
  await expect(page.getByRole('heading', { name: '予約' })).toBeVisible();

  const signingOut = page.waitForResponse('**/staff/sign-out');
  await till.press('ログアウト');
  const token = (await signingOut).request().headers().authorization!.replace('Bearer ', '');
  await expect(page.getByLabel('パスワード')).toBeVisible();
  await expect(chain.api(token)('GET /staff/me')).rejects.toMatchObject({ code: 'unauthorized' });
});

test('an operator lands in the back office, and counter staff cannot get there', async ({ openConsole }) => {
  await expect(await openConsole('operator')).toHaveURL(/\/console\/office/);
  const page = await openConsole('counter', { path: '/console/office' });
  await expect(page.getByRole('heading', { name: 'Rooms' })).toBeVisible();
});

test('a list that failed to load shows an error with a retry, not an empty day', async ({ till }) => {
  await till.page.route('**/counter/bills?*', (route) => route.abort());
  await till.goTo('Paid bills');
  await expect(till.page.getByText('Could not reach the server.')).toBeVisible();
  await till.page.unrouteAll();
  await till.press('Try again');
  await expect(till.page.getByText('No paid bill matches.')).toBeVisible();
});
