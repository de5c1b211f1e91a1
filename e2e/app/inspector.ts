import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from '../support/axe';
import { expect, test } from '../support/test';
import { layoutFaults } from './layout-faults';

export const LONG_NAME = 'Wolfeschlegelsteinhausen 寿限無寿限無五劫の擦り切れ海砂';

export const DEVICES = [
  { viewport: { width: 320, height: 568 }, textPx: 16 },
  { viewport: { width: 390, height: 844 }, textPx: 16 },
  { viewport: { width: 430, height: 932 }, textPx: 16 },
  { viewport: { width: 320, height: 568 }, textPx: 24 },
];

/**
 * Sets the browser's text size, and returns the check of one screen. Its picture is kept with the test's output.
 * `typed` is what the chain wrote, which stays in its own language.
 */
export async function inspector(
  page: Page,
  language: 'ja' | 'en',
  { viewport, textPx }: (typeof DEVICES)[number],
  typed: string[],
) {
  const verbatim = [LONG_NAME, '日本語', 'English', /\S+@\S+/g, ...typed];
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: textPx } });
  return async (name: string, readyWhen: Locator) => {
    await expect(readyWhen.filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    if (viewport.width === 390) await expectAccessible(page);
    await page.screenshot({ path: test.info().outputPath(`${name}.png`), animations: 'disabled' });
    await expect.soft
      .poll(() => layoutFaults(page, language, verbatim), { message: name, timeout: 5000 })
      .toEqual([]);
  };
}
