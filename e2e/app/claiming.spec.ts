import { DAY_MS } from '@karaoke/domain/time';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/test';
import { Phone } from './phone';

const WITH_CAMERA = { permissions: ['camera'] };

function countClaims(page: Page) {
  let claims = 0;
  page.on('request', (request) => request.url().endsWith('/claims') && claims++);
  return () => claims;
}

test('acceptance check 5, group claim: both members earn, and a second scan is already claimed', async ({
  chain,
  openApp,
  camera,
}) => {
  const members = [await chain.signUp(), await chain.signUp()];
  camera.show((await chain.payBill({ totalYen: 4800, members })).claimUrl);

  for (const [index, member] of members.entries()) {
    const phone = new Phone(await openApp(member, WITH_CAMERA));
    const claims = countClaims(phone.page);
    const reminder = phone.button(/^Points are waiting from 渋谷店/);
    await reminder.click();
    await phone.expectEarned(48);
    await expect(phone.text(`Claimed by ${index + 1} of 2 guests`)).toBeVisible();
    await phone.button('Done').click();
    await phone.expectBalance(48);
    await expect(reminder).toBeHidden();
    expect(claims()).toBe(1);

    await phone.button('Scan Bill').click();
    await expect(phone.text('Already claimed')).toBeVisible();
    await expect(phone.text('You earned 48 pt from this bill.')).toBeVisible();
    expect((await member.api('GET /me')).pointBalance).toBe(48);
  }
});

test('acceptance check 6, points formula: a Silver member earns 30 points from ¥2,500', async ({
  chain,
  openApp,
}) => {
  const guest = await chain.signUp();
  expect((await chain.earn(guest, 100_000)).rankId).toBe('silver');
  const { claimCode } = await chain.payBill({ totalYen: 2500 });
  const phone = new Phone(await openApp(guest, { path: '/claim' }));

  await phone.typeClaimCode(claimCode);
  await phone.expectEarned(30);
  await expect(phone.text('¥2,500 ÷ 100 × 1.2 = 30 pt, rounded down')).toBeVisible();
  await expect(phone.text('1,030 pt')).toBeVisible();
  await expect(phone.text('1,970 pt to Gold')).toBeVisible();
});

test('acceptance check 7, rank-up: 990 and 20 points make Silver, and the perk coupon appears', async ({
  chain,
  openApp,
}) => {
  const guest = await chain.signUp();
  await chain.earn(guest, 99_000);
  const { claimCode } = await chain.payBill({ totalYen: 2000 });
  const phone = new Phone(await openApp(guest, { path: '/coupons' }));
  const perk = phone.button(/Silver perk: ¥500 off/);
  await expect(phone.button(/App only: 10% off/)).toBeVisible();
  await expect(perk).toBeHidden();

  await phone.openTab('Home');
  await phone.button('Scan Bill').click();
  await phone.typeClaimCode(claimCode);
  await phone.expectEarned(20);
  await expect(phone.text('You reached Silver!')).toBeVisible();
  await expect(phone.page.getByTestId('celebration')).toBeVisible();
  await expect(phone.text('Coupon: Silver perk: ¥500 off')).toBeVisible();

  await phone.button('See my coupons').click();
  await expect(perk).toBeVisible();
  await phone.openTab('Home');
  await expect(phone.button('Silver member')).toBeVisible();
});

test('acceptance check 10, camera denied: typing the code works', async ({ chain, openApp }) => {
  const { claimCode } = await chain.payBill({ totalYen: 3000 });
  const phone = new Phone(await openApp(await chain.signUp(), { permissions: [] }));
  await phone.button('Scan Bill').click();
  await expect(phone.text(/^The camera is not available/)).toBeVisible();

  await phone
    .field('Claim code')
    .pressSequentially(claimCode.toLowerCase().replace(/0/g, 'o').replace(/1/g, 'l'));
  await expect(phone.field('Claim code')).toHaveValue(claimCode.match(/.{4}/g)!.join('-'));
  await phone.page.keyboard.press('Enter');
  await phone.expectEarned(30);
});

test("a receipt's link takes a new guest through sign-up and back to the claim, which needs a tap", async ({
  chain,
  openApp,
}) => {
  const { claimUrl, claimCode } = await chain.payBill({ totalYen: 6100 });
  const phone = new Phone(await openApp(null, { path: new URL(claimUrl).pathname }));
  const claims = countClaims(phone.page);
  await expect(phone.text(/you can claim the points on this receipt/)).toBeVisible();
  await phone.page.reload();
  await phone.signUp(chain, 'new@example.jp', 'Mio');

  await expect(phone.field('Claim code')).toHaveValue(claimCode.match(/.{4}/g)!.join('-'));
  expect(claims()).toBe(0);
  await phone.button('Claim points').click();
  await phone.expectEarned(61);
});

test('a QR code that is not ours gets a plain word, and the next receipt still scans', async ({
  chain,
  openApp,
  camera,
}) => {
  const { claimUrl } = await chain.payBill({ totalYen: 1500 });
  camera.show('https://example.com/menu');
  const phone = new Phone(await openApp(await chain.signUp(), { ...WITH_CAMERA, path: '/claim' }));
  await expect(phone.text('That QR code is not from one of our receipts.')).toBeVisible();
  camera.show(claimUrl);
  await phone.expectEarned(15);
});

test('after a lost reply and a reload, trying again shows the success once', async ({ chain, openApp }) => {
  const guest = await chain.signUp();
  const { claimCode } = await chain.payBill({ totalYen: 2200 });
  const phone = new Phone(await openApp(guest, { path: `/claim/${claimCode}` }));
  await chain.injectFault({ route: 'POST /claims', loseReply: true });
  await phone.button('Claim points').click();
  await expect(phone.text(/^We did not get an answer/)).toBeVisible();

  await phone.page.reload();
  await phone.button('Claim points').click();
  await phone.expectEarned(22);
  expect((await guest.api('GET /me')).pointBalance).toBe(22);
});

test('each refusal of the server has its own words', async ({ chain, openApp }) => {
  const late = await chain.payBill({ totalYen: 1000 });
  await chain.advanceClock(8 * DAY_MS);
  const voided = await chain.payBill({ totalYen: 1000 });
  await (
    await chain.staff('manager')
  ).api('POST /counter/bills/:id/void', { params: { id: voided.id }, body: { reason: 'Wrong room' } });
  const full = await chain.payBill({ totalYen: 1000, members: [await chain.signUp()] });
  const phone = new Phone(await openApp(await chain.signUp(), { path: '/claim' }));

  for (const [bill, words] of [
    [late, 'Claim period ended'],
    [voided, 'This bill was voided'],
    [full, 'Every place is taken'],
  ] as const) {
    await phone.typeClaimCode(bill.claimCode);
    await expect(phone.text(words)).toBeVisible();
    await phone.button('Scan another receipt').click();
  }
  await phone.typeClaimCode('AB1C2D3E4FG0');
  await expect(phone.text(/^No receipt has this code/)).toBeVisible();
});
