import { MINUTE_MS } from '@karaoke/domain/time';
import { SCREENS } from '../support/screens';
import { balanceOf, cardOf, couponOf, expect, friday, memberWith, ringUp, test } from './scene';
import { Till } from './till';

/** Counts the print dialogs that a page asks for. */
async function watchPrinting({ page }: Till) {
  let prints = 0;
  await page.exposeFunction('countPrint', () => prints++);
  await page.evaluate('window.print = () => void countPrint(); undefined');
  return () => prints;
}

test('by touch, one scan and three presses use all points, pay and print', async ({ chain, till }) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  await ringUp(till, chain, 3000);
  const prints = await watchPrinting(till);

  await till.scan(await cardOf(aiko));
  for (const name of ['Use all', 'Pay', 'Print receipt']) {
    const button = till.page.getByRole('button', { name, exact: true });
    await expect(button).toBeInViewport({ ratio: 1 });
    await button.tap();
  }

  await expect.poll(prints).toBe(1);
  await expect(till.figure('Points used', till.receipt)).toHaveText('¥500');
  await expect(till.figure('Cash', till.receipt)).toHaveText('¥2,500');
  expect(await balanceOf(aiko)).toBe(0);
});

test('by keyboard alone, from sign-in to the receipt, paying takes one scan and three keys', async ({
  chain,
  openDevice,
}) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  const till = new Till(await openDevice({ ...SCREENS.desk, path: '/console/' }));
  const { page } = till;
  const tabTo = async (name: string) => {
    const button = page.getByRole('button', { name });
    await expect(button).toBeVisible();
    for (let presses = 0; presses < 20 && !(await button.evaluate((it) => it.matches(':focus'))); presses++) {
      await page.keyboard.press('Tab');
    }
    await expect(button).toBeFocused();
  };
  const prints = await watchPrinting(till);

  await expect(page.getByLabel('Login')).toBeFocused();
  await page.keyboard.type('counter');
  await page.keyboard.press('Tab');
  await page.keyboard.type('stand-in\n');
  await tabTo('102 Free');
  await page.keyboard.press('Enter');
  await expect(till.dialog.getByLabel('Guests', { exact: true })).toBeFocused();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(till.scanBox).toBeFocused();
  await chain.setClock(friday('20:00'));
  await tabTo('Check out');
  await page.keyboard.press('Enter');
  await expect(till.figure('Total')).toHaveText('¥3,360');

  await till.scanMember(await cardOf(aiko), 'Aiko');
  await expect(till.payButton).toBeEnabled();
  await page.keyboard.press('F8');
  await page.keyboard.press('F9');
  await till.expectPaid();
  await page.keyboard.press('Enter');

  await expect.poll(prints).toBe(1);
  await expect(till.figure('Cash', till.receipt)).toHaveText('¥2,020');
  expect(await balanceOf(aiko)).toBe(0);
});

test('several members put in points, and the rest is split between card and cash with change', async ({
  chain,
  till,
}) => {
  const [aiko, ben] = [await memberWith(chain, 'Aiko', 500), await memberWith(chain, 'Ben', 900)];
  await ringUp(till, chain, 6000);
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.scanMember(await cardOf(ben), 'Ben');
  await till.usePoints('Aiko', 'all');
  await till.usePoints('Ben', 901);
  await expect(till.member('Ben')).toContainText('At most 900 pt.');
  await expect(till.payButton).toBeDisabled();
  await till.pointsField('Ben').fill('３００');
  await expect(till.figure('To pay')).toHaveText('¥5,200');

  await till.press('Split');
  await till.payment.getByLabel('Card').fill('¥2,000');
  await till.page.getByLabel('Cash received').fill('3000');
  await expect(till.payment).toContainText('The cash received is less than ¥3,200.');
  await till.press('¥5,000');
  await expect(till.payment.getByRole('group', { name: 'Change' })).toContainText('¥1,800');
  await till.pay();

  const printed = {
    Total: '¥6,000',
    'Consumption tax (10%)': '¥545',
    'Points used': '¥800',
    Cash: '¥3,200',
    Card: '¥2,000',
    Change: '¥1,800',
    'Share per guest': '¥2,600',
  };
  for (const [label, value] of Object.entries(printed))
    await expect(till.figure(label, till.receipt)).toHaveText(value);
  expect([await balanceOf(aiko), await balanceOf(ben)]).toEqual([0, 600]);
});

test('"use all" stops at the total and follows it when a coupon comes and goes', async ({ chain, till }) => {
  const aiko = await memberWith(chain, 'Aiko', 900);
  await ringUp(till, chain, 800);
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.usePoints('Aiko', 'all');
  await expect(till.pointsField('Aiko')).toHaveValue('800');

  await till.scan(await couponOf(aiko, 'welcome'));
  await expect(till.verdict).toContainText('Coupon applied: ¥300 off');
  await expect(till.pointsField('Aiko')).toHaveValue('500');
  await till.press('Take the coupon off');
  await expect(till.pointsField('Aiko')).toHaveValue('800');
  await till.pay();
  expect(await balanceOf(aiko)).toBe(100);
});

test('a member scanned by mistake comes off with their points, and one member too many stops the payment', async ({
  chain,
  till,
}) => {
  const [aiko, ben] = [await memberWith(chain, 'Aiko', 500), await memberWith(chain, 'Ben', 200)];
  await ringUp(till, chain, 1000, 1);
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.usePoints('Aiko', 'all');
  await till.scanMember(await cardOf(ben), 'Ben');
  await expect(till.payment).toContainText('More members than guests');
  await expect(till.payButton).toBeDisabled();

  await till.press('Take Aiko off the bill');
  await expect(till.figure('To pay')).toHaveText('¥1,000');
  await till.pay();
  expect([await balanceOf(aiko), await balanceOf(ben)]).toEqual([500, 200]);
});

test('points entered under a scan that has run out are not silently turned into cash', async ({
  chain,
  till,
}) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  await ringUp(till, chain, 1000);
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.usePoints('Aiko', 200);
  await chain.advanceClock(11 * MINUTE_MS);

  await expect(till.member('Aiko')).toContainText('Scan the card again');
  await expect(till.payButton).toBeDisabled();
  await till.scan(await cardOf(aiko));
  await expect(till.figure('To pay')).toHaveText('¥800');
  await till.pay();
  expect(await balanceOf(aiko)).toBe(300);
});

test('a total that moved since it was shown charges nothing and is shown anew', async ({ chain, till }) => {
  await till.openBill({ guests: 1 });
  await chain.setClock(friday('19:30'));
  await expect(till.figure('Total')).toHaveText('¥560');
  await till.page.route('**/payment', async (route) => {
    await chain.setClock(friday('19:31'));
    await route.continue();
  });

  await till.payButton.click();
  await expect(till.payment).toContainText('Nothing was charged. The total has changed to ¥1,120.');
  await expect(till.figure('To pay')).toHaveText('¥1,120');
  await till.pay();
  await expect(till.figure('Total', till.receipt)).toHaveText('¥1,120');
});

test('a balance that another till has just spent is refused by name', async ({ chain, till }) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  await ringUp(till, chain, 1000);
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.usePoints('Aiko', 'all');
  await chain.advanceClock(MINUTE_MS);
  await till.page.route('**/payment', async (route) => {
    await chain.payBill({
      totalYen: 500,
      members: [aiko],
      points: [{ memberNo: aiko.member.memberNo, points: 500 }],
    });
    await route.continue();
  });

  await till.payButton.click();
  await expect(till.payment).toContainText('Nothing was charged. The balance of Aiko has changed.');
  await expect(till.figure('To pay')).toHaveText('¥1,000');
  expect(await balanceOf(aiko)).toBe(0);
});
