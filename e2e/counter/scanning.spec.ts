import { MINUTE_MS } from '@karaoke/domain/time';
import type { Page } from '@playwright/test';
import { balanceOf, cardOf, couponOf, expect, memberWith, ringUp, test } from './scene';
import { Till } from './till';

function fullWidth(digits: string) {
  return digits.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!);
}

/** The input method gathers full-width digits, and keeps the reader's one Enter to commit them. */
async function scanThroughInputMethod(page: Page, code: string) {
  const browser = await page.context().newCDPSession(page);
  const swallowedKey = (name: string) =>
    browser.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Process',
      code: name,
      windowsVirtualKeyCode: 229,
    });
  for (let length = 1; length <= code.length; length++) {
    await swallowedKey(`Digit${code[length - 1]}`);
    await browser.send('Input.imeSetComposition', {
      text: fullWidth(code.slice(0, length)),
      selectionStart: length,
      selectionEnd: length,
    });
  }
  await swallowedKey('Enter');
  await browser.send('Input.insertText', { text: fullWidth(code) });
}

function scansSentBy({ page }: Till) {
  const codes: string[] = [];
  page.on(
    'request',
    (request) => request.url().endsWith('/scans') && codes.push(request.postDataJSON().code),
  );
  return codes;
}

test('a reader typing through a Japanese input method gives one whole half-width code', async ({
  chain,
  till,
}) => {
  const cards = [
    await cardOf(await chain.signUp({ displayName: 'Aiko' })),
    await cardOf(await chain.signUp({ displayName: 'Ben' })),
  ];
  await ringUp(till, chain, 1000);
  const sent = scansSentBy(till);

  await scanThroughInputMethod(till.page, cards[0]!);
  await expect(till.verdict).toContainText('Aiko (Regular)');
  await expect(till.scanBox).toHaveValue('');
  for (const digit of fullWidth(cards[1]!)) await till.page.keyboard.insertText(digit);
  await till.page.keyboard.press('Enter');
  await expect(till.verdict).toContainText('Ben (Regular)');

  expect(sent).toEqual(cards);
});

test('a scan is a scan wherever the cursor is, and its Enter never pays', async ({ chain, till }) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  const [ben, chie] = [
    await chain.signUp({ displayName: 'Ben' }),
    await chain.signUp({ displayName: 'Chie' }),
  ];
  await ringUp(till, chain, 1000, 3);

  await till.payButton.focus();
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.usePoints('Aiko', 120);
  await till.scanMember(await cardOf(ben), 'Ben');
  await till.page.getByLabel('Cash received').fill('5000');
  await scanThroughInputMethod(till.page, await cardOf(chie));

  await expect(till.member('Chie')).toBeVisible();
  await expect(till.pointsField('Aiko')).toHaveValue('120');
  await expect(till.page.getByLabel('Cash received')).toHaveValue('5000');
  await expect(till.payButton).toBeEnabled();
  expect(await balanceOf(aiko)).toBe(500);
});

test('the camera reads a card once, with our own decoder, and is turned off again', async ({
  chain,
  camera,
  openConsole,
}) => {
  const till = new Till(await openConsole('counter', { permissions: ['camera'] }));
  const card = await cardOf(await chain.signUp({ displayName: 'Aiko' }));
  await ringUp(till, chain, 1000);
  const sent = scansSentBy(till);

  await till.press('Camera');
  await expect(till.page.locator('video')).toHaveJSProperty('paused', false);
  const stream = await till.page
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
  camera.show(card);

  await expect(till.verdict).toContainText('Aiko (Regular)');
  expect(sent).toEqual([card]);
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
});

test('a blocked camera says what to use instead', async ({ till }) => {
  await till.press('Camera');
  await expect(till.dialog).toContainText('use the reader or type the number', { ignoreCase: true });
});

test('an old card gives member pricing without points, and a replaced one leads to the member number', async ({
  chain,
  till,
}) => {
  const aiko = await memberWith(chain, 'Aiko', 500);
  const oldCard = await cardOf(aiko);
  await chain.advanceClock(3 * MINUTE_MS);
  await ringUp(till, chain, 1000);

  await till.scanMember(oldCard, 'Aiko');
  await expect(till.verdict).toContainText('ask the guest to go online and show the card again');
  await expect(till.member('Aiko')).toContainText('Pricing only');
  await expect(till.payment).not.toContainText('500');
  await till.press('Take Aiko off the bill');

  for (let rotation = 0; rotation < 2; rotation++) {
    await cardOf(aiko);
    await chain.advanceClock(2 * MINUTE_MS);
  }
  await till.scan(oldCard);
  await expect(till.verdict).toContainText('This is an old code');
  await till.press('Type member number');
  await expect(till.scanBox).toBeFocused();
  await expect(till.scanBox).toHaveAttribute('inputmode', 'numeric');
  await till.scanMember(aiko.member.memberNo.replace(/^\d{5}/, '$& '), 'Aiko');
  await expect(till.verdict).toContainText('Spending points takes a scan of the card');
  await expect(till.pointsField('Aiko')).toBeHidden();
});

test('each refusal says what to tell the guest', async ({ chain, till }) => {
  const aiko = await chain.signUp();
  await expect(till.scanBox).toBeFocused();
  await till.scan(await couponOf(aiko, 'welcome'));
  await expect(till.verdict).toContainText('Open the bill first');

  await ringUp(till, chain, 1000);
  const answers = {
    '4901234567894': 'Not one of our codes',
    '00000000000000000000': 'No such code',
    '12345678': 'Eight digits is a booking number',
    [await couponOf(aiko, 'sapporo-fair')]: 'this coupon is for other branches',
  };
  for (const [code, answer] of Object.entries(answers)) {
    await till.scan(code);
    await expect(till.verdict).toContainText(answer);
  }

  await till.page.context().setOffline(true);
  await till.scan(await cardOf(aiko));
  await expect(till.verdict).toContainText('No answer to that scan');
  await expect(till.figure('Total')).toHaveText('¥1,000');
});

test('the key for "use all" never spends the points of anyone but the member just scanned', async ({
  chain,
  till,
}) => {
  const [aiko, ben] = [await memberWith(chain, 'Aiko', 500), await memberWith(chain, 'Ben', 200)];
  await ringUp(till, chain, 1000);
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.scanMember(ben.member.memberNo, 'Ben');
  await expect(till.payButton).toBeEnabled();
  await till.page.keyboard.press('F8');

  await till.scan(await cardOf(ben));
  await expect(till.verdict).toContainText('May spend up to 200 pt');
  await expect(till.payButton).toBeEnabled();
  await till.page.keyboard.press('F8');
  await expect(till.figure('To pay')).toHaveText('¥800');
});

test('a scan over a selected amount leaves the amount, and one in the menu orders nothing', async ({
  chain,
  till,
}) => {
  const [aiko, ben] = [await memberWith(chain, 'Aiko', 500), await chain.signUp({ displayName: 'Ben' })];
  await ringUp(till, chain, 1000);
  await till.scanMember(await cardOf(aiko), 'Aiko');
  await till.usePoints('Aiko', 'all');
  await till.page.keyboard.press('Shift+Tab');
  await expect(till.pointsField('Aiko')).toBeFocused();
  await till.scanMember(await cardOf(ben), 'Ben');
  await expect(till.pointsField('Aiko')).toHaveValue('500');

  await till.press('Menu');
  await till.dialog.getByRole('button', { name: '¥' }).first().focus();
  await till.scan(await cardOf(ben));
  await expect(till.dialog).toContainText('That scan was not taken');
  await till.press('Close');
  await till.pay();
  await expect(till.figure('Total', till.receipt)).toHaveText('¥1,000');
});

test('in a large party, the member just scanned comes into view', async ({ chain, till }) => {
  await ringUp(till, chain, 1000, 6);
  for (const name of ['Aiko', 'Ben', 'Chie', 'Dai', 'Emi']) {
    await till.scanMember(await cardOf(await memberWith(chain, name, 10)), name);
    await expect(till.member(name).getByRole('button', { name: 'Use all' })).toBeInViewport({ ratio: 1 });
  }
  await expect(till.payButton).toBeInViewport({ ratio: 1 });
});
