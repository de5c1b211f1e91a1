import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';

const PATHS = [
  'branches',
  'branches/create',
  'coupons',
  'coupons/tokyo-fair',
  'ranks',
  'holidays',
  'members',
  'points',
  'staff',
  'staff/create',
  'settings',
  'log',
];
const RAW_KEY = /\b(ra|fields|faults|screens|resources)\.[a-z]|\{\{|%\{/;

for (const locale of ['ja-JP', 'en-US']) {
  test(`every screen is worded and accessible in ${locale}`, async ({ chain, openConsole }, testInfo) => {
    test.slow();
    const [{ api }, guest] = [
      await chain.staff('operator'),
      await chain.signUp({ displayName: '山田 花子' }),
    ];
    const { id } = await chain.earn(guest, 123_400);
    const adjustment = {
      params: { id },
      body: { points: -200, reason: '二重付与の訂正' },
      idempotencyKey: 'once',
    };
    await api('POST /office/members/:id/adjustments', adjustment);
    const { version } = await api('GET /office/holidays');
    await api('PUT /office/holidays', {
      body: { version, holidays: [{ date: '2027-08-13', name: 'お盆' }] },
    });
    const page = await openConsole('operator', { locale });

    async function check(name: string) {
      await expect(page.locator('h1')).toBeVisible();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await page.screenshot({
        path: testInfo.outputPath(`${name.replace('/', '-')}.png`),
        animations: 'disabled',
      });
      await expectAccessible(page);
      expect(await page.locator('body').ariaSnapshot()).not.toMatch(RAW_KEY);
    }
    const visit = (path: string) => page.goto(`/console/office/${path}`);

    await visit('csv');
    await check('csv');
    for (const [name, rows] of Object.entries({
      refused: 'shibuya,1月2日,四,X',
      preview: 'shibuya,101,4,X\ntokyo-01,A,2,X',
    })) {
      await visit('csv');
      const buffer = Buffer.from(`店舗ID,部屋名,定員,機種,メモ\n${rows}`);
      await page
        .locator('input[type=file]')
        .nth(2)
        .setInputFiles({ name: 'rooms.csv', mimeType: 'text/csv', buffer });
      await check(`csv-${name}`);
    }
    await api('POST /office/csv/:sheet', {
      params: { sheet: 'menu' },
      body: { file: btoa('id,category,name,priceYen\ntokyo-01,Tea,Matcha,400') },
    });

    for (const path of PATHS) {
      await visit(path);
      await check(path);
    }
    await visit(`members/${id}`);
    await check('member');
    await page.getByRole('button', { name: /Adjust|調整/ }).click();
    await page.getByRole('button', { name: /Save|保存/ }).click();
    await check('adjustment');
    await visit('branches/shibuya');
    for (const tab of [0, 1, 2, 3, 4]) {
      await page.getByRole('tab').nth(tab).click();
      await check(`branch-${tab}`);
    }
  });
}
