import type { Page } from '@playwright/test';
import type { Chain } from '../support/chain';
import { readQr } from '../support/qr';
import { expect } from '../support/test';

/** The member app as a guest uses it, in English. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Screens that are covered stay in the page, hidden. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  field(name: string) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async openTab(name: string | RegExp) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async signIn(chain: Pick<Chain, 'signInCode'>, email: string) {
    await this.field('Email address').fill(email);
    await this.button('Send me a code').click();
    await expect(this.field('Sign-in code')).toBeFocused();
    await this.page.keyboard.type(await chain.signInCode(email));
  }

  async fillProfile(displayName: string) {
    await this.field('Display name').fill(displayName);
    await this.field('Phone number').fill('090-1234-5678');
    await this.field('Birth date').fill('1990/4/1');
    await this.button('Create my card').click();
  }

  async signUp(chain: Pick<Chain, 'signInCode'>, email: string, displayName: string) {
    await this.signIn(chain, email);
    await this.fillProfile(displayName);
  }

  /** Decodes the card from a screenshot, as a reader at the counter would. */
  async readCard() {
    return readQr(this.page.getByTestId('card-qr'));
  }

  async typeClaimCode(code: string) {
    await this.field('Claim code').pressSequentially(code);
    await this.button('Claim points').click();
  }

  async expectEarned(points: number) {
    await expect(this.page.getByTestId('points-earned')).toHaveText(`+${points.toLocaleString('en-US')} pt`);
  }

  async expectBalance(points: number) {
    await expect(this.button(`Balance ${points.toLocaleString('en-US')} points`)).toBeVisible();
  }

  /** Waits until the service worker holds the whole app. */
  async installed() {
    await expect
      .poll(() => this.page.evaluate('navigator.serviceWorker.controller?.state'), { timeout: 60_000 })
      .toBe('activated');
  }
}
