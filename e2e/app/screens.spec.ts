import { DAY_MS } from '@karaoke/domain/time';
import type { Page } from '@playwright/test';
import type { Chain } from '../support/chain';
import { expect, test } from '../support/test';
import { DEVICES, inspector, LONG_NAME } from './inspector';

const WORDS = {
  en: {
    claim: 'Claim points',
    use: 'Use this coupon',
    send: 'Send me a code',
    create: 'Create my card',
    spent: /used at/,
    offline: /You are offline/,
  },
  ja: {
    claim: 'ポイントを受け取る',
    use: 'クーポンを使う',
    send: '認証コードを受け取る',
    create: '会員証を作成する',
    spent: /を利用しました/,
    offline: /オフラインです/,
  },
};

async function payFortune(chain: Chain) {
  const { id } = await chain.openBill({ totalYen: 1, guests: 4 });
  const { api } = await chain.staff('counter');
  const items = [{ name: '貸切', priceYen: 1_000_000, quantity: 100 }];
  const { totalYen } = await api('PATCH /counter/bills/:id', { params: { id }, body: { items } });
  return api('POST /counter/bills/:id/payment', { params: { id }, body: { totalYen, tender: 'card' } });
}

for (const language of ['ja', 'en'] as const) {
  for (const screen of DEVICES) {
    const { viewport, textPx } = screen;
    const words = WORDS[language];
    const device = { locale: language, viewport, permissions: ['camera'], path: '/healthz' };

    test.describe(`${language}, ${viewport.width} wide, ${textPx} px text`, () => {
      test('signing up is whole, translated and accessible', async ({ chain, openApp }) => {
        const page = await openApp(null, device);
        const { name } = await chain.api()('GET /chain');
        const inspect = await inspector(page, language, screen, [name]);
        await page.goto('/claim/AB1C2D3E4FG0');
        await inspect('welcome', page.getByRole('heading', { name }));

        const email = 'a-rather-long-address.of.a.guest@mail.example.com';
        await page.getByRole('textbox').fill(email);
        await page.getByRole('button', { name: words.send }).click();
        await inspect('code', page.getByText(email));

        await page.getByRole('textbox').fill(await chain.signInCode(email));
        await page.getByRole('button', { name: words.create }).click();
        await inspect('profile', page.getByRole('alert'));
      });

      test('the card, claiming, points and coupons are whole, translated and accessible', async ({
        chain,
        openApp,
      }) => {
        test.slow();
        const guest = await chain.signUp({ displayName: LONG_NAME });
        await chain.earn(guest, 12_300);
        await chain.advanceClock(345 * DAY_MS);
        const { claimCode } = await payFortune(chain);
        const page = await openApp(guest, device);
        const inspect = await inspector(page, language, screen, ['渋谷店']);
        const visit = async (path: string, name: string, readyWhen: ReturnType<Page['locator']>) => {
          await page.goto(path);
          await inspect(name, readyWhen);
        };
        const claim = page.getByRole('button', { name: words.claim });

        await visit('/claim', 'scan', page.locator('video'));
        await visit(`/claim/${claimCode}`, 'claim-link', claim);
        await claim.click();
        await inspect('claim-result', page.getByTestId('celebration'));
        await page.reload();
        await claim.click();
        await inspect('claim-refused', page.getByRole('alert'));

        await visit('/card', 'card', page.getByTestId('card-qr'));
        await chain.payBill({
          totalYen: 4000,
          members: [guest],
          points: [{ memberNo: guest.member.memberNo, points: 100 }],
        });
        await inspect('card-paid', page.getByText(words.spent));

        await visit('/', 'home', page.getByTestId('carousel'));
        await page.getByTestId('point-entry').last().scrollIntoViewIfNeeded();
        await inspect('home-end', page.getByTestId('point-entry'));
        await visit('/points', 'points', page.getByTestId('point-entry'));
        await visit('/rank', 'rank', page.getByTestId('tier-platinum'));
        await visit('/coupons', 'coupons', page.getByRole('button', { name: /OFF/ }));
        await page.getByRole('button', { name: /OFF/ }).first().click();
        await inspect('coupon', page.getByRole('button', { name: words.use }));
        await page.getByRole('button', { name: words.use }).click();
        await inspect('coupon-code', page.getByTestId('coupon-qr'));

        await page.goto('/card');
        await expect(page.getByTestId('card-qr')).toBeVisible();
        await page.context().setOffline(true);
        await inspect('card-offline', page.getByText(words.offline));
      });
    });
  }
}
