import type { Route } from '@playwright/test';
import type { SignedInMember } from '../support/chain';
import { balanceOf, cardOf, expect, memberWith, ringUp, test as base } from './scene';

const CHECKING = 'Checking whether the payment went through';

/** Aiko, with 500 points, is about to put 300 of them into a bill of ¥2,000. */
const test = base.extend<{ aiko: SignedInMember }>({
  aiko: [
    async ({ chain, till }, use) => {
      const aiko = await memberWith(chain, 'Aiko', 500);
      await ringUp(till, chain, 2000);
      await till.scanMember(await cardOf(aiko), 'Aiko');
      await till.usePoints('Aiko', 300);
      await use(aiko);
    },
    { auto: true },
  ],
});

async function loseReply(route: Route) {
  await route.fetch();
  await route.abort();
}

async function expectSpentOnce({ api }: SignedInMember) {
  const { items } = await api('GET /me/points', { query: {} });
  expect(items.map(({ points }) => points)).toEqual([-300, 500]);
}

test('a typed item that is added again after a lost reply is charged once', async ({ till }) => {
  let isLost = true;
  await till.page.route('**/counter/bills/*', (route) =>
    isLost && route.request().method() === 'PATCH' ? loseReply(route) : route.continue(),
  );
  await till.press('Other item');
  await till.answer({ Name: 'Cake', 'Price with tax': 700, Quantity: 2 }, 'Add');
  await expect(till.dialog).toContainText('Could not reach the server.');
  isLost = false;
  await till.answer({}, 'Add');
  await expect(till.dialog).toBeHidden();
  await expect(till.figure('Total')).toHaveText('¥3,400');
});

test('a double tap pays once', async ({ till, aiko }) => {
  await till.payButton.dblclick();
  await till.expectPaid();
  await expect(till.page.getByRole('button', { name: 'Print receipt' })).toBeVisible();
  await expectSpentOnce(aiko);
});

test('when the reply is lost, the till asks again with the same key until it knows', async ({
  till,
  aiko,
}) => {
  const keys: string[] = [];
  let connected = false;
  await till.page.route('**/payment', (route) => {
    keys.push(route.request().headers()['idempotency-key']!);
    return connected ? route.continue() : loseReply(route);
  });

  await till.payButton.click();
  await expect(till.page.getByText(CHECKING)).toBeVisible();
  await expect(till.payButton).toBeHidden();
  await till.scan(aiko.member.memberNo);
  await expect(till.verdict).toContainText('The payment is being checked');
  connected = true;

  await till.expectPaid();
  await expect(till.verdict).not.toContainText('being checked');
  expect(keys.length).toBeGreaterThan(1);
  expect(new Set(keys).size).toBe(1);
  await expectSpentOnce(aiko);
});

for (const [when, interrupt] of [
  ['before the server has it', () => undefined],
  ['after the server has taken it', (route: Route) => route.fetch()],
] as const) {
  test(`a reload in mid-payment, ${when}, ends with one payment and its receipt`, async ({ till, aiko }) => {
    let interrupted = false;
    await till.page.route('**/payment', async (route) => {
      if (interrupted) return route.continue();
      await interrupt(route);
      interrupted = true;
    });
    await till.payButton.click();
    await expect.poll(() => interrupted).toBe(true);
    await till.page.reload();

    await till.expectPaid();
    await expect(till.receipt).not.toContainText('COPY');
    await expectSpentOnce(aiko);
  });
}

test('a payment made offline is reported on any screen once the connection is back', async ({
  till,
  aiko,
}) => {
  await till.page.context().setOffline(true);
  await till.payButton.click();
  await expect(till.page.getByText('The server cannot be reached')).toBeVisible();
  await till.page.getByRole('link', { name: 'Rooms' }).click();
  await expect(till.page.getByText(`¥2,000: ${CHECKING}`)).toBeVisible();
  expect(await balanceOf(aiko)).toBe(500);

  await till.page.context().setOffline(false);
  await expect(till.page.getByText('¥2,000: paid.')).toBeVisible();
  await till.page.getByRole('link', { name: 'Show bill' }).click();
  await till.expectPaid();
  await expectSpentOnce(aiko);
});

test('a bill that another till paid meanwhile is not charged again', async ({ till, managerTill, aiko }) => {
  await till.page.context().setOffline(true);
  await till.payButton.click();
  await expect(till.page.getByText(CHECKING)).toBeVisible();
  await managerTill.page.goto(till.page.url());
  await managerTill.pay();

  await till.page.context().setOffline(false);
  await expect(till.page.getByText('had already been paid, and was not charged again')).toBeVisible();
  expect(await balanceOf(aiko)).toBe(500);
});

test('a payment outlasts the end of the session', async ({ chain, till, aiko }) => {
  await till.page.route(
    '**/payment',
    async (route) => {
      await route.fetch();
      await chain.api(route.request().headers().authorization!.replace('Bearer ', ''))(
        'POST /staff/sign-out',
      );
      await route.abort();
    },
    { times: 1 },
  );
  await till.payButton.click();
  await till.signIn('counter', 'stand-in');
  await till.expectPaid();
  await expectSpentOnce(aiko);
});

test('what was entered is still there after a reload', async ({ till }) => {
  await till.page.getByLabel('Cash received').fill('5000');
  await till.page.reload();
  await expect(till.pointsField('Aiko')).toHaveValue('300');
  await expect(till.payment.getByRole('group', { name: 'Change' })).toContainText('¥3,300');
});
