import { expect, type Locator, type Page } from '@playwright/test';
import { readQr } from '../support/qr';

/** The counter as staff work it, on a page that is in English. */
export class Till {
  readonly scanBox: Locator;
  /** The answer to the last scan. */
  readonly verdict: Locator;
  readonly payment: Locator;
  readonly payButton: Locator;
  readonly receipt: Locator;
  readonly dialog: Locator;

  constructor(readonly page: Page) {
    this.scanBox = page.locator('#scan-box');
    this.verdict = page.getByRole('status');
    this.payment = page.getByRole('region', { name: 'Payment' });
    this.payButton = page.getByRole('button', { name: 'Pay', exact: true });
    this.receipt = page.locator('#receipt');
    this.dialog = page.getByRole('dialog');
  }

  async signIn(login: string, password: string): Promise<void> {
    await this.page.getByLabel('Login').fill(login);
    await this.page.getByLabel('Password').fill(password);
    await this.press('Sign in');
  }

  async press(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async goTo(tab: 'Rooms' | 'Bookings' | 'Paid bills' | 'Day summary'): Promise<void> {
    await this.page.getByRole('navigation').getByRole('link', { name: tab }).click();
    await expect(this.page.getByRole('heading', { name: tab, level: 1 })).toBeVisible();
  }

  /** Fills in the open dialog's fields by their labels, and presses one of its buttons. */
  async answer(fields: Record<string, string | number>, button: string): Promise<void> {
    for (const [label, value] of Object.entries(fields)) {
      await this.dialog.getByLabel(label, { exact: true }).fill(String(value));
    }
    await this.dialog.getByRole('button', { name: button, exact: true }).click();
  }

  /** Seats a walk-in party, in the smallest free room unless one is named. Answers with the bill's id. */
  async openBill({
    guests,
    room,
    minutes = 60,
  }: {
    guests: number;
    room?: string;
    minutes?: number;
  }): Promise<string> {
    await this.goTo('Rooms');
    await this.page.getByRole('button', { name: room ? `${room} Free` : 'New bill' }).click();
    await this.answer({ Guests: guests, 'Planned minutes': minutes }, 'Open bill');
    await expect(this.payButton).toBeVisible();
    return this.page.url().split('/').at(-1)!;
  }

  async showBill(id: string): Promise<void> {
    await this.page.goto(`/console/bills/${id}`);
    await expect(this.page.getByRole('heading', { level: 1 })).toBeVisible();
  }

  /** Types a code and Enter wherever the cursor is, as a USB reader does. */
  async scan(code: string): Promise<void> {
    await this.page.keyboard.type(code);
    await this.page.keyboard.press('Enter');
  }

  /** Scans a card, or types a member number, and waits until its member is on the bill. */
  async scanMember(code: string, name: string): Promise<void> {
    await this.scan(code);
    await expect(this.verdict).toContainText(name);
    await expect(this.member(name)).toBeVisible();
  }

  member(name: string): Locator {
    return this.payment.getByRole('listitem', { name, exact: true });
  }

  pointsField(name: string): Locator {
    return this.page.getByLabel(`Points from ${name}`, { exact: true });
  }

  async usePoints(name: string, points: number | 'all'): Promise<void> {
    if (points === 'all') await this.member(name).getByRole('button', { name: 'Use all' }).click();
    else await this.pointsField(name).fill(String(points));
  }

  async addItem(name: string, priceYen: number | string, quantity = 1): Promise<void> {
    await this.press('Other item');
    await this.answer({ Name: name, 'Price with tax': priceYen, Quantity: quantity }, 'Add');
    await expect(this.dialog).toBeHidden();
  }

  /** The value beside a label, such as `Total` or `To pay`, in the payment panel or on the receipt. */
  figure(label: string, within = this.payment): Locator {
    return within.locator(`dt:text-is("${label}") + dd`);
  }

  async pay(): Promise<void> {
    await this.payButton.click();
    await this.expectPaid();
  }

  async expectPaid(): Promise<void> {
    await expect(this.page.getByRole('heading', { name: 'Paid', exact: true })).toBeVisible();
  }

  /** The link in the receipt's QR code, read off the screen, and the code as it is printed below. */
  async readReceipt(): Promise<{ link: string; code: string }> {
    return {
      link: await readQr(this.receipt.getByRole('img')),
      code: await this.receipt.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText(),
    };
  }
}
