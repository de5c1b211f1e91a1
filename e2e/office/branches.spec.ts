import { readFile } from 'node:fs/promises';
import { expect } from '../support/test';
import { Desk, test } from './desk';

test.slow();

const SHIBUYA = { params: { id: 'shibuya' } };

test('an operator adds a branch by hand, typing as people do, and deletes it', async ({ desk, chain }) => {
  await desk.follow('Add a branch');
  await desk.fill({
    ID: 'Ｕｍｅｄａ',
    'Branch name': '梅田店',
    Phone: '06-12',
    Area: '梅田',
    Address: '大阪市北区1-2-3',
  });
  await desk.fill({ Latitude: '34.7025', Longitude: '１３５．４９５９' });
  await desk.choose('Prefecture', 'Osaka');
  await desk.page.getByLabel('Drink bar').check();
  await desk.openTab('Hours');
  for (let left = 7; left > 1; left--)
    await desk.row(1).getByRole('button', { name: 'Remove this row' }).click();
  await desk.press('Save');
  await expect(desk.refusal).toContainText('Phone: Enter a Japanese phone number');
  await expect(desk.refusal).toContainText('Hours, row 1, Opens: Please fill this in.');

  await desk.fill({ Opens: '9:00', Closes: '25:00' });
  await desk.openTab('Details');
  await desk.fill({ Phone: '06-1234-5678' });
  await desk.save();
  await desk.expectScreen('Branches');
  expect(await chain.api()('GET /branches/:id', { params: { id: 'umeda' } })).toMatchObject({
    prefecture: '大阪府',
    lng: 135.4959,
    facilities: ['drinkBar'],
    hours: [{ day: 6, open: '09:00', close: '01:00' }],
  });

  await desk.fill({ Search: 'umeda' });
  await expect(desk.page.getByRole('row', { name: '梅田店' })).toContainText('Needs prices');
  await desk.follow('梅田店');
  await desk.press('Delete');
  await desk.dialog.getByRole('button', { name: 'Delete' }).click();
  await desk.expectScreen('Branches');
  await expect(chain.api()('GET /branches/:id', { params: { id: 'umeda' } })).rejects.toThrow('not_found');
});

test('a gap in prices and a booked room are refused with the reason, and nothing typed is lost', async ({
  desk,
  chain,
}) => {
  const body = { branchId: 'shibuya', startAt: '2027-01-15T19:00:00+09:00', minutes: 60, partySize: 2 };
  const { bookingNo } = await (await chain.signUp()).api('POST /bookings', { body });
  await desk.page.goto('/console/office/branches/shibuya');
  await desk.openTab('Prices');
  await desk.fill({ Until: '17:00', 'Member price': '¥1,200' }, desk.row(1));
  await desk.openTab('Rooms');
  await desk.row(1).getByRole('button', { name: 'Remove this row' }).click();
  await desk.press('Save');
  await expect(desk.refusal).toContainText('Weekday prices have a gap: the branch is open at 17:00');
  await expect(desk.refusal).toContainText(
    `Room 101 cannot be removed or renamed: booking ${bookingNo} (15 Jan 2027 19:00)`,
  );
  await desk.press('日本語');
  await expect(desk.refusal).toContainText('平日の17:00から、営業時間内なのに30分料金がありません。');
  await desk.press('English');

  await desk.press('Add a row');
  await desk.fill({ Room: '101', Capacity: '２', Machine: 'LIVE DAM Ai' }, desk.row(6));
  await desk.openTab('Prices');
  await desk.fill({ Until: '18:00' }, desk.row(1));
  await desk.save();
  expect((await chain.api()('GET /branches/:id', SHIBUYA)).prices[0]!.memberYen).toBe(1200);
  await desk.follow('History');
  await expect(desk.page.getByRole('row', { name: 'Edited a branch' })).toContainText(/¥200 .* → .*¥1,200/);
});

test('the second of two operators is told, and leaving a changed form asks first', async ({
  desk,
  chain,
  openConsole,
}) => {
  const other = new Desk(await openConsole('operator'));
  for (const [each, area] of [
    [desk, '原宿'],
    [other, '恵比寿'],
  ] as const) {
    await each.page.goto('/console/office/branches/shibuya');
    await each.fill({ Area: area });
  }
  await desk.save();
  await other.press('Save');
  await expect(other.refusal).toContainText('Someone else changed this');
  expect((await chain.api()('GET /branches/:id', SHIBUYA)).area).toBe('原宿');

  await desk.fill({ Area: '代官山' });
  const question = desk.page
    .waitForEvent('dialog')
    .then((dialog) => dialog.dismiss().then(() => dialog.message()));
  await desk.page.getByRole('link', { name: 'Coupons' }).click();
  expect(await question).toContain('not saved');
  await desk.save();
  expect((await chain.api()('GET /branches/:id', SHIBUYA)).area).toBe('代官山');
});

test('an export comes back unchanged, and a wrong file names its cells', async ({ desk, chain }) => {
  await desk.goTo('Import and export');
  const download = desk.page.waitForEvent('download');
  await desk.page.getByRole('region', { name: 'Rooms' }).getByRole('button', { name: 'Export' }).click();
  const file = await readFile(await (await download).path());
  expect(file.toString()).toMatch(/^\uFEFFBranch ID,Branch name,Room,/);
  await desk.upload('Rooms', file);
  await expect(desk.dialog).toContainText('nothing to change');
  await desk.press('Close');

  await desk.upload('Rooms', 'Branch ID,Room,Capacity,Machine\nshibuya,101,four,X');
  await expect(desk.refusal).toContainText('Row 2, column C (Capacity) “four”: Enter a whole number');
  await desk.press('Close');

  await desk.upload('Rooms', 'Branch ID,Room,Capacity,Machine\nshibuya,101,4,X');
  await expect(desk.figure('Removed')).toHaveText('5');
  expect((await chain.api()('GET /branches/:id', SHIBUYA)).roomCount).toBe(6);
  await desk.press('Apply');
  await expect(desk.dialog).toContainText('Imported.');
  expect((await chain.api()('GET /branches/:id', SHIBUYA)).roomCount).toBe(1);
});
