import { expect, test } from '../support/test';
import { Phone } from './phone';

test('acceptance check 1, sign-up: Home shows Regular rank, 0 points and no booking', async ({
  chain,
  openApp,
}) => {
  const phone = new Phone(await openApp());
  await phone.signUp(chain, 'hana@example.jp', 'Hana');

  await expect(phone.page.getByRole('heading', { name: 'Hana', level: 1 })).toBeVisible();
  await expect(phone.button('Regular member')).toHaveText(/Regular/);
  await phone.expectBalance(0);
  await expect(phone.text('No upcoming booking')).toBeVisible();
});

test('signing up takes full-width input, and survives a reload at each step', async ({ chain, openApp }) => {
  const phone = new Phone(await openApp());
  await phone.field('Email address').fill(' Ａ..ｂ.＠docomo.example ');
  await phone.button('Send me a code').click();
  await expect(phone.text('a..b.@docomo.example')).toBeVisible();
  await phone.page.reload();

  const code = await chain.signInCode('a..b.@docomo.example');
  await phone
    .field('Sign-in code')
    .fill(code.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!));
  await expect(phone.field('Display name')).toBeVisible();
  await phone.page.reload();

  await phone.field('Display name').fill('<b>花子</b> {{name}}');
  await phone.field('Phone number').fill('０９０ー１２３４ー５６７８');
  await phone.field('Birth date').fill('１９９０年４月１日');
  const created = phone.page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/me'),
  );
  await phone.button('Create my card').click();
  expect(await (await created).json()).toMatchObject({ phone: '+819012345678', birthDate: '1990-04-01' });
  await expect(phone.page.getByRole('heading', { level: 1 })).toHaveText('<b>花子</b> {{name}}');
});

test('a revoked session leads to Welcome, and leaves nothing for the next member', async ({
  chain,
  openApp,
}) => {
  const [first, second] = [
    await chain.signUp({ displayName: 'Aiko' }),
    await chain.signUp({ displayName: 'Ren' }),
  ];
  await chain.earn(first, 77_700);
  const phone = new Phone(await openApp(first));
  await phone.expectBalance(777);
  await phone.openTab('Card');
  const firstCard = await phone.readCard();

  await first.api('POST /auth/sign-out');
  await expect(phone.field('Email address')).toBeVisible();
  const saved = await phone.page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [first.token, first.email, 'Aiko', firstCard]) expect(saved).not.toContain(trace);

  await chain.advanceClock(60_000);
  await phone.signIn(chain, second.email);
  await phone.expectBalance(0);
  await phone.openTab('Card');
  expect(await phone.readCard()).toBe((await second.api('POST /me/card-token')).token);
});
