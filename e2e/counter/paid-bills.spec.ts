import { writeFileSync } from 'node:fs';
import { decodeQr } from '../support/qr';
import { rasterise } from './pdf';
import { balanceOf, cardOf, couponOf, expect, friday, memberWith, ringUp, test } from './scene';

test('the receipt prints to one 80 mm page whose QR code claims the bill, and later prints are copies', async ({
  chain,
  till,
}, testInfo) => {
  const aiko = await chain.signUp();
  const id = await ringUp(till, chain, 6000, 4);
  const items = Array.from({ length: 30 }, (_, index) => ({
    name: `フライドポテト ${index}`,
    priceYen: 200,
    quantity: 1,
  }));
  await (await chain.staff('counter')).api('PATCH /counter/bills/:id', { params: { id }, body: { items } });
  await till.pay();
  for (const text of [
    '渋谷店',
    /Registration no\. T\d{13}/,
    '15 Jan 2027 19:00',
    'フライドポテト 29',
    'Claim by 22 Jan 2027 19:00',
  ]) {
    await expect(till.receipt).toContainText(text);
  }
  await expect(till.receipt).not.toContainText('COPY');
  const onScreen = await till.readReceipt();

  const printed = await rasterise(await till.page.pdf({ preferCSSPageSize: true }));
  writeFileSync(testInfo.outputPath('receipt.png'), printed.png);
  expect(printed.pages).toBe(1);
  expect(printed.widthMm).toBeCloseTo(80, 0);
  const link = decodeQr(printed.png)!;
  expect(link).toBe(`${chain.origin}/claim/${onScreen.code.replaceAll('-', '')}`);
  expect((await aiko.api('POST /claims', { body: { code: link } })).points).toBe(60);

  await expect(till.page.getByText('1 of 4')).toBeVisible();
  await expect(till.receipt).toContainText('COPY');
  await till.page.reload();
  await expect(till.page.getByRole('button', { name: 'Print a copy' })).toBeVisible();
});

test('a paid bill is found by time, also after midnight, by amount or by claim code', async ({
  chain,
  till,
}) => {
  const early = await chain.payBill({ totalYen: 1200 });
  await chain.setClock('2027-01-16T01:10:00+09:00');
  await chain.payBill({ totalYen: 3400 });
  await till.goTo('Paid bills');
  const rows = till.page.getByRole('main').getByRole('link');
  const find = async (label: string, typed: string) => {
    await till.press('Clear');
    await expect(rows).toHaveCount(2);
    await till.page.getByLabel(label).fill(typed);
    await till.press('Find');
  };

  await find('Paid at about', '01:00');
  await expect(rows).toHaveText([/¥3,400/]);
  await find('Amount', '１，２００');
  await expect(rows).toHaveText([/¥1,200/]);
  await find('Claim code', 'ABC');
  await expect(till.page.getByText('Enter the 12 characters')).toBeVisible();
  await find('Claim code', early.claimCode.toLowerCase());
  await till.press('Previous day');
  await expect(rows).toHaveText([/¥1,200/]);

  await till.scan(early.claimUrl);
  await till.expectPaid();
  await expect(till.receipt).toContainText('COPY');
});

test('staff raise the places after a miscount, but cannot void', async ({ chain, till }) => {
  const bill = await chain.payBill({ totalYen: 1000 });
  await till.showBill(bill.id);
  await expect(till.page.getByRole('button', { name: /Void|Correct/ })).toHaveCount(0);
  await till.press('More places');
  await till.answer({ Places: 3, Reason: 'Miscounted' }, 'Raise');
  await expect(till.page.getByText('0 of 3')).toBeVisible();
});

test('a void gives the points back, and a stray scan cannot confirm it', async ({
  chain,
  managerTill: till,
}) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  const bill = await chain.payBill({
    totalYen: 1000,
    members: [aiko],
    points: [{ memberNo: aiko.member.memberNo, points: 300 }],
  });
  await till.showBill(bill.id);
  await till.press('Void bill');
  await expect(till.dialog).toContainText('Refund ¥700');
  await till.scan(await cardOf(aiko));
  await expect(till.dialog).toContainText('That scan was not taken');
  expect(await balanceOf(aiko)).toBe(200);

  await till.answer({ Reason: 'Wrong table' }, 'Void');
  await expect(till.page.getByText(/Voided by manager .* Wrong table/)).toBeVisible();
  await expect(till.receipt).toContainText('VOID');
  await expect(till.receipt.getByRole('img')).toBeHidden();
  await expect(till.page.getByRole('button', { name: 'Correct bill', includeHidden: true })).toHaveCount(0);
  expect(await balanceOf(aiko)).toBe(500);
});

test('a correction keeps the points spent and handles only the difference, either way', async ({
  chain,
  managerTill: till,
}) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  const first = await chain.payBill({
    totalYen: 2000,
    members: [aiko],
    points: [{ memberNo: aiko.member.memberNo, points: 300 }],
  });
  const correct = async () => {
    await till.press('Correct bill');
    await till.answer({ Reason: 'Wrong item' }, 'Open the copy');
    await expect(till.pointsField('Aiko')).toHaveValue('300');
    await expect(till.figure('Difference to collect')).toHaveText('¥0');
  };
  await chain.setClock(friday('20:00'));
  await till.showBill(first.id);

  await correct();
  await till.addItem('Cake', 600);
  await expect(till.figure('Difference to collect')).toHaveText('¥600');
  await till.press('¥1,000');
  await till.pay();
  await expect(till.figure('Change', till.receipt)).toHaveText('¥400');
  await expect(till.page.getByText('Corrected copy · 15 Jan 2027 20:00')).toBeVisible();

  await correct();
  await till.scan(await cardOf(aiko));
  await expect(till.verdict).toContainText('May spend up to 500 pt');
  await till.usePoints('Aiko', 'all');
  await expect(till.figure('Difference to refund')).toHaveText('¥200');
  await till.pay();
  await expect(till.figure('Difference to refund', till.receipt)).toHaveText('¥200');

  expect((await aiko.api('POST /claims', { body: { code: first.claimCode } })).points).toBe(26);
  expect(await balanceOf(aiko)).toBe(26);
});

test('the day’s summary agrees with the bills and the member’s ledger', async ({
  chain,
  managerTill: till,
}) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  await ringUp(till, chain, 3300);
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.scan(await couponOf(aiko, 'welcome'));
  await till.usePoints('Aiko', 200);
  await till.press('Card');
  await till.pay();
  const { id } = await chain.payBill({ totalYen: 700 });
  await (
    await chain.staff('manager')
  ).api('POST /counter/bills/:id/void', { params: { id }, body: { reason: 'Twice' } });

  await till.goTo('Day summary');
  const line = (label: string) =>
    till.page.getByRole('listitem').filter({ has: till.page.getByText(label, { exact: true }) });
  const amounts = {
    Cash: '¥50,000',
    Card: '¥2,800',
    'Points used': '¥200',
    Total: '¥53,000',
    'Points earned': '500 pt',
    Coupons: '¥300',
    'Voids (not in sales)': '¥700',
  };
  for (const [label, amount] of Object.entries(amounts)) await expect(line(label)).toContainText(amount);
  expect(await balanceOf(aiko)).toBe(500 - 200);
  await till.press('Previous day');
  await expect(line('Total')).not.toContainText('¥53,000');
});
