import { Phone } from '../app/phone';
import { friday } from '../counter/scene';
import { Till } from '../counter/till';
import { SCREENS } from '../support/screens';
import { expect, test } from '../support/test';

test('two guests sign up, show their cards, pay partly with points, and both earn from the receipt', async ({
  chain,
  openApp,
  openDevice,
  camera,
}) => {
  test.slow();
  await chain.setClock(friday('14:00'));
  const aiko = new Phone(await openApp(null, { permissions: ['camera'] }));
  const ren = new Phone(await openApp(null, { permissions: [] }));
  const till = new Till(await openDevice({ ...SCREENS.tablet, path: '/console/' }));

  await test.step('everyone signs in', async () => {
    await aiko.signUp(chain, 'aiko@example.jp', 'Aiko');
    await ren.signUp(chain, 'ren@example.jp', 'Ren');
    await till.signIn('counter', 'stand-in');
  });

  await test.step('Aiko earns on an earlier bill', async () => {
    await till.openBill({ guests: 1 });
    await till.addItem('Party platter', 30_000);
    await expect(till.figure('Total')).toHaveText('¥30,000');
    await till.pay();
    camera.show((await till.readReceipt()).link);
    await aiko.button('Scan Bill').click();
    await aiko.expectEarned(300);
    await aiko.button('Done').click();
  });

  await test.step('both cards are read off their screens, and the bill gets member prices', async () => {
    await chain.setClock(friday('19:00'));
    await till.openBill({ guests: 2, minutes: 120 });
    await chain.setClock(friday('21:00'));
    await till.press('Check out');
    await expect(till.figure('Total')).toHaveText('¥4,480');

    for (const [phone, name] of [
      [aiko, 'Aiko'],
      [ren, 'Ren'],
    ] as const) {
      await phone.openTab('Card');
      await expect(phone.text(/^New code in/)).toBeVisible();
      await till.scanMember(await phone.readCard(), name);
    }
    await expect(till.figure('Total')).toHaveText('¥3,360');
  });

  await test.step('Aiko pays part with her points, and the receipt prints', async () => {
    await till.usePoints('Aiko', 200);
    await expect(till.figure('To pay')).toHaveText('¥3,160');
    await till.pay();
    await expect(aiko.text('200 pt used at 渋谷店')).toBeVisible();
    await expect(aiko.text(/^Your balance is now 100 pt/)).toBeVisible();
    await expect(ren.text('Bill paid at 渋谷店')).toBeVisible();
    await expect(till.figure('Points used', till.receipt)).toHaveText('¥200');

    await till.page.evaluate(() =>
      addEventListener('beforeprint', () => (document.body.dataset.printed = 'yes')),
    );
    await till.press('Print receipt');
    await expect(till.page.locator('body')).toHaveAttribute('data-printed', 'yes');
  });

  await test.step('Aiko scans the receipt, Ren types its code, and both earn', async () => {
    const receipt = await till.readReceipt();
    camera.show(receipt.link);
    await aiko.button('Scan Bill').click();
    await aiko.expectEarned(33);
    await expect(aiko.text('133 pt')).toBeVisible();

    await ren.button('Scan Bill').click();
    await expect(ren.text(/^The camera is not available/)).toBeVisible();
    await ren.typeClaimCode(receipt.code);
    await ren.expectEarned(33);
    await expect(ren.text('Claimed by 2 of 2 guests')).toBeVisible();
  });

  await test.step('a second scan is already claimed', async () => {
    await aiko.button('Done').click();
    await aiko.expectBalance(133);
    await aiko.button('Scan Bill').click();
    await expect(aiko.text('Already claimed')).toBeVisible();
  });
});
