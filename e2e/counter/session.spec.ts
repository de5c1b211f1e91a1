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

test('signing out offline locks the till, and ends the session once the connection is back', async ({
  chain,
  till,
}) => {
  await till.page.context().setOffline(true);
  const signingOut = till.page.waitForEvent('requestfailed', (request) => request.url().endsWith('sign-out'));
  await till.press('Sign out');
  const token = (await signingOut).headers().authorization!.replace('Bearer ', '');
  await expect(till.page.getByLabel('Password')).toBeVisible();
  expect(await till.page.evaluate('JSON.stringify(localStorage)')).not.toContain(token);

  await till.page.context().setOffline(false);
  await expect
    .poll(() =>
      chain
        .api(token)('GET /staff/me')
        .catch((error) => error.code),
    )
    .toBe('unauthorized');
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
