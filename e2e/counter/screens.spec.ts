import { MINUTE_MS } from '@karaoke/domain/time';
import { expectAccessible } from '../support/axe';
import { SCREENS } from '../support/screens';
import { cardOf, couponOf, expect, friday, memberWith, test } from './scene';
import { Till } from './till';

const LABELS = {
  'en-US': {
    newBill: 'New bill',
    tabs: ['Bookings', 'Paid bills', 'Day summary'],
    all: 'Use all',
    split: 'Split',
    pay: 'Pay',
    openDialogs: [
      'Extend',
      'Move room',
      'Guests and times',
      'Menu',
      'Other item',
      'Take an amount off',
      'Discard bill',
      'Camera',
    ],
    paidDialogs: ['More places', 'Correct bill', 'Void bill'],
  },
  'ja-JP': {
    newBill: '新規受付',
    tabs: ['予約', '会計履歴', '日計'],
    all: 'すべて使う',
    split: '併用',
    pay: '会計する',
    openDialogs: [
      '延長',
      'ルーム移動',
      '人数・時刻',
      'メニュー',
      '手入力',
      '値引きする',
      '伝票を破棄',
      'カメラ',
    ],
    paidDialogs: ['受取人数を増やす', '会計を訂正', '会計を取消'],
  },
};

for (const [locale, labels] of Object.entries(LABELS)) {
  test(`every screen is accessible, worded and within a tablet's width in ${locale}`, async ({
    chain,
    openConsole,
    openDevice,
  }, testInfo) => {
    test.setTimeout(10 * MINUTE_MS);
    const hanako = await memberWith(chain, '山田 花子', 1240);
    const long = await memberWith(chain, 'Maximiliana Wolfeschlegelsteinhausenberg', 300);
    const { api } = await chain.staff('counter');
    await long.api('POST /bookings', {
      body: { branchId: 'shibuya', startAt: friday('22:00'), minutes: 90, partySize: 2 },
    });
    await api('POST /counter/bills', { body: { guests: 2, roomId: '103', plannedMinutes: 90 } });
    await api('POST /counter/bills', { body: { guests: 7, roomId: '202', plannedMinutes: 180 } });
    const { id } = await api('POST /counter/bills', {
      body: {
        guests: 4,
        roomId: '201',
        plannedMinutes: 120,
        otherStays: [{ guests: 1, startedAt: friday('20:00') }],
        items: [{ name: '生ビール', priceYen: 580, quantity: 4 }],
      },
    });
    await chain.setClock(friday('20:52'));

    // A till that is set to another zone still shows Japan's time.
    const till = new Till(await openConsole('manager', { locale, timezoneId: 'America/Los_Angeles' }));
    const { page } = till;
    let shots = 0;
    const check = async (name: string, screen = page) => {
      await expectAccessible(screen);
      await expect(screen.locator('body')).not.toContainText(/\{\{|undefined|NaN|\b[a-z]+\.[a-z]+[A-Z._]/);
      expect(await screen.evaluate(() => document.documentElement.scrollWidth <= innerWidth)).toBe(true);
      await screen.screenshot({
        path: testInfo.outputPath(`${String(++shots).padStart(2, '0')} ${name}.png`),
      });
    };
    const checkDialogs = async (names: string[]) => {
      for (const name of names) {
        await till.press(name);
        await expect(till.dialog).toBeVisible();
        await check(name);
        await page.keyboard.press('Escape');
        await expect(till.dialog).toBeHidden();
      }
    };

    const signedOut = await openDevice({ ...SCREENS.tablet, locale, path: '/console/' });
    await expect(signedOut.getByRole('heading')).toBeVisible();
    await check('sign-in', signedOut);
    await expect(page.getByText('19:00–21:00')).toBeVisible();
    await check('rooms');
    await checkDialogs([labels.newBill]);

    await till.showBill(id);
    await till.scan('123');
    await check('refused');
    await till.scan(await couponOf(hanako, 'welcome'));
    await till.scan(await cardOf(hanako));
    await till.press(labels.all);
    await check('bill');
    await till.scan(long.member.memberNo);
    await expect(till.verdict).toContainText('Maximiliana');
    await till.press(labels.split);
    await till.press('¥10,000');
    await check('split');
    await checkDialogs(labels.openDialogs);

    await page.route('**/payment', (route) => route.abort());
    await till.press(labels.pay);
    await expect(page.getByRole('alert').getByRole('heading', { level: 1 })).toBeVisible();
    await check('checking');
    await page.unrouteAll();
    await expect(till.receipt).toBeVisible();
    await check('paid');
    await checkDialogs(labels.paidDialogs);

    for (const name of labels.tabs) {
      await page.getByRole('link', { name, exact: true }).click();
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
      await expect(page.getByRole('progressbar')).toBeHidden();
      await check(name);
    }
  });
}
