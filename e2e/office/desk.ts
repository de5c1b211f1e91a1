import { expect, type Locator, type Page } from '@playwright/test';
import { test as base } from '../support/test';

/** The back office as an operator works it, on a page that is in English. */
export class Desk {
  readonly dialog: Locator;
  /** Why nothing was saved. */
  readonly refusal: Locator;

  constructor(readonly page: Page) {
    this.dialog = page.getByRole('dialog');
    this.refusal = page.locator('[role=alert][tabindex="-1"]');
  }

  async goTo(screen: string): Promise<void> {
    await this.page.getByRole('navigation').getByRole('link', { name: screen, exact: true }).click();
    await this.expectScreen(screen);
  }

  async expectScreen(title: string): Promise<void> {
    await expect(this.page.getByRole('heading', { name: title, level: 1, exact: true })).toBeVisible();
  }

  async follow(name: string): Promise<void> {
    await this.page.getByRole('main').getByRole('link', { name, exact: true }).click();
  }

  async press(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** A row of the list in the open form, counted from 1. */
  row(number: number): Locator {
    return this.page
      .getByRole('main')
      .getByRole('listitem')
      .filter({ has: this.page.getByRole('textbox') })
      .nth(number - 1);
  }

  async fill(fields: Record<string, string>, within: Page | Locator = this.page): Promise<void> {
    for (const [label, value] of Object.entries(fields))
      await within.getByLabel(label, { exact: true }).fill(value);
  }

  /** Chooses from a select or, typing `search` first, from a picker. */
  async choose(
    label: string,
    option: string,
    { search = '', within = this.page as Page | Locator } = {},
  ): Promise<void> {
    const box = within.getByRole('combobox', { name: new RegExp(`^${label}`) });
    await box.click();
    if (search) await box.pressSequentially(search);
    await this.page.getByRole('option', { name: option }).click();
    await expect(this.page.getByRole('listbox')).toBeHidden();
  }

  async save(): Promise<void> {
    const answer = this.page.waitForResponse((response) => response.request().method() !== 'GET');
    await this.press('Save');
    expect((await answer).status()).toBeLessThan(300);
    await expect(this.page.getByRole('button', { name: 'Saving…' })).toBeHidden();
  }

  /** Chooses a file for a sheet, which opens its preview. */
  async upload(sheet: string, content: string | Buffer): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.page.getByRole('region', { name: sheet }).getByRole('button', { name: 'Import' }).click();
    await (await chooser).setFiles({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  }

  async import(sheet: string, content: string | Buffer): Promise<void> {
    await this.upload(sheet, content);
    await this.press('Apply');
    await expect(this.dialog).toContainText('Imported.');
    await this.press('Close');
  }

  figure(label: string): Locator {
    return this.page.locator(`dt:text-is("${label}") + dd`);
  }
}

export const test = base.extend<{ desk: Desk }>({
  desk: async ({ chain, openConsole }, use) => {
    await chain.setClock('2027-01-13T14:00:00+09:00');
    await use(new Desk(await openConsole('operator')));
  },
});
