import { readQr } from '../support/qr';
import { expect, test } from '../support/test';
import { Phone } from './phone';

test('acceptance check 8, expired coupon: it is in the expired tab, without a use button', async ({
  chain,
  openApp,
}) => {
  const phone = new Phone(
    await openApp(await chain.signUp(), { path: '/coupons', timezoneId: 'America/Los_Angeles' }),
  );
  const endedYesterday = phone.button(/Limited time: 20% off/);
  await expect(phone.button(/App only: 10% off/)).toBeVisible();
  await expect(endedYesterday).toBeHidden();

  await phone.openTab('Expired 1');
  await endedYesterday.click();
  await expect(phone.text('Every branch')).toBeVisible();
  await expect(phone.text(/^Ended on/)).toBeVisible();
  await expect(phone.button('Use this coupon')).toBeHidden();
});

for (const locale of ['ja', 'en']) {
  test(`the three tabs share a row on the narrowest phone, in ${locale}`, async ({ chain, openApp }) => {
    const viewport = { width: 320, height: 568 };
    const page = await openApp(await chain.signUp(), { path: '/coupons', locale, viewport });
    const tabs = page.getByRole('tab', { name: /\d$/ });
    await expect(tabs).toHaveCount(3);
    const tops = await tabs.evaluateAll((all) => all.map((tab) => tab.getBoundingClientRect().top));
    expect(new Set(tops).size).toBe(1);
  });
}

test("a coupon's code scans at the counter, and paying moves it to Used", async ({ chain, openApp }) => {
  const phone = new Phone(
    await openApp(await chain.signUp(), {
      path: '/coupons',
      permissions: ['clipboard-read', 'clipboard-write'],
    }),
  );
  await phone.button(/Encore: ¥500 off/).click();
  await phone.button('Use this coupon').click();
  const code = await readQr(phone.page.getByTestId('coupon-qr'));
  await phone.button('Copy the code').click();
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe(code);

  const { api } = await chain.staff('counter');
  const params = { id: (await chain.openBill({ totalYen: 2000 })).id };
  await api('POST /counter/bills/:id/scans', { params, body: { code } });
  await api('POST /counter/bills/:id/payment', { params, body: { totalYen: 1500, tender: 'cash' } });

  await expect(phone.page.getByTestId('coupon-qr')).toBeHidden();
  await expect(phone.text(/^Used on/)).toBeVisible();
  await phone.button('Back').click();
  await phone.openTab('Used 1');
  await expect(phone.button(/Encore: ¥500 off/)).toBeVisible();
});

test("Home's carousel turns by a swipe, which opens nothing, and a tap opens the coupon", async ({
  chain,
  openApp,
}) => {
  const guest = await chain.signUp();
  const second = (await guest.api('GET /me/coupons')).items.filter(
    ({ status }) => status === 'available',
  )[1]!;
  const phone = new Phone(await openApp(guest));
  const { mouse } = phone.page;
  const carousel = phone.page.getByTestId('carousel');
  await carousel.scrollIntoViewIfNeeded();
  await expect(phone.button('Previous coupon')).toBeDisabled();

  const { y, height } = (await carousel.boundingBox())!;
  await mouse.move(340, y + height / 2);
  await mouse.down();
  await mouse.move(60, y + height / 2, { steps: 12 });
  await mouse.up();
  await expect(phone.button('Previous coupon')).toBeEnabled();
  await expect(phone.page).toHaveURL('/');

  await phone.text(second.titleEn!).click();
  await expect(phone.page).toHaveURL(`/coupons/${encodeURIComponent(second.id)}`);
});
