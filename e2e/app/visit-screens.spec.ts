import type { Locator } from '@playwright/test';
import type { Chain } from '../support/chain';
import { test } from '../support/test';
import { book, guestOnWednesday, TONIGHT } from './bookings';
import { DEVICES, inspector, LONG_NAME } from './inspector';

const LONG_BRANCH = '渋谷センター街・道玄坂スクランブル交差点前グランドタワー本館プレミアムラウンジ店';

const WORDS = {
  en: {
    map: 'Map',
    area: 'Area',
    facilities: 'Facilities',
    close: 'Close',
    prices: 'Prices',
    review: 'Review booking',
    confirm: 'Confirm booking',
    done: 'Done',
    cancel: 'Cancel booking',
    remove: 'Delete account',
  },
  ja: {
    map: '地図',
    area: 'エリア',
    facilities: '設備',
    close: '閉じる',
    prices: '料金',
    review: '内容を確認する',
    confirm: '予約を確定する',
    done: '完了',
    cancel: '予約をキャンセル',
    remove: 'アカウントを削除',
  },
};

/** Gives Shibuya a long name, and returns all that the chain has typed, longest first. */
async function chainsOwnWords(chain: Chain) {
  const { api } = await chain.staff('operator');
  const params = { id: 'shibuya' };
  const shibuya = await api('GET /office/branches/:id', { params });
  await api('PUT /office/branches/:id', { params, body: { ...shibuya, name: LONG_BRANCH } });
  const { items } = await api('GET /branches', { query: {} });
  const typed = [
    ...items.flatMap(({ name, area }) => [name, area]),
    shibuya.address,
    ...shibuya.menu.flatMap(({ name, category }) => [name, category]),
  ];
  return [...typed.sort((one, other) => other.length - one.length), 'Natural Earth'];
}

for (const language of ['ja', 'en'] as const) {
  for (const device of DEVICES) {
    test(`branches, booking and the account are whole, translated and accessible: ${language}, ${device.viewport.width} wide, ${device.textPx} px text`, async ({
      chain,
      openApp,
    }) => {
      test.slow();
      const words = WORDS[language];
      const guest = await guestOnWednesday(chain, {
        displayName: LONG_NAME,
        birthDate: '2010-04-01',
        email: 'a-rather-long-address.of.a.guest@mail.example.com',
      });
      const typed = await chainsOwnWords(chain);
      await guest.api('PUT /me/favourites/:id', { params: { id: 'shibuya' } });
      const later = await book(guest, '2027-01-23T23:30:00+09:00', { partySize: 12, machine: 'LIVE DAM Ai' });
      const page = await openApp(guest, { locale: language, viewport: device.viewport, path: '/healthz' });
      const inspect = await inspector(page, language, device, typed);
      const button = (name: string) => page.getByRole('button', { name, exact: true });
      const dialog = page.getByRole('dialog');
      const visit = async (path: string, name: string, readyWhen: Locator) => {
        await page.goto(path);
        await inspect(name, readyWhen);
      };
      const scrollTo = async (name: string, target: Locator) => {
        await target.evaluate((element) => element.scrollIntoView());
        await inspect(name, target);
      };

      await visit('/branches', 'search', page.getByTestId('branch-card'));
      await page.getByRole('tab', { name: words.map }).click();
      const map = page.getByRole('group', { name: words.map });
      await scrollTo('map', map);
      await map.getByRole('button').first().click();
      await scrollTo('map-zoomed', map);
      for (const filter of ['area', 'facilities'] as const) {
        await button(words[filter]).click();
        await inspect(`filter-${filter}`, dialog);
        await button(words.close).click();
      }
      await visit('/branches/shibuya', 'branch', page.getByRole('table'));
      await scrollTo('branch-prices', page.getByRole('heading', { name: words.prices }));

      await visit('/book', 'choose-branch', page.getByRole('button', { name: LONG_BRANCH }));
      await visit(`/book?bookingId=${later.id}`, 'form', page.getByRole('radio', { name: '23:30*' }));
      await scrollTo('form-times', page.getByRole('radio', { name: '22:00*' }));
      await page.goto('/book?branchId=shibuya');
      await page.getByRole('radio', { name: '22:00' }).click();
      await button(words.review).click();
      await inspect('review', dialog.getByText('¥1,680'));
      const alternatives = [{ startAt: TONIGHT, endAt: '2027-01-13T22:00:00+09:00', machine: 'JOYSOUND X1' }];
      await chain.injectFault({
        route: 'POST /bookings',
        times: 1,
        code: 'slot_taken',
        details: { alternatives },
      });
      await button(words.confirm).click();
      await inspect('taken', dialog.getByRole('alert'));
      await dialog.getByRole('button', { name: /21:00/ }).click();
      await button(words.confirm).click();
      await inspect('booked', button(words.done));

      await visit('/bookings', 'my-bookings', page.getByTestId('booking-card'));
      await visit(`/bookings/${later.id}`, 'booking', page.getByTestId('booking-number'));
      await button(words.cancel).click();
      await inspect('cancel', dialog);

      await visit('/account/profile', 'edit-profile', page.getByRole('textbox'));
      await visit('/account', 'account', page.getByText(guest.email));
      await scrollTo('settings', page.getByRole('switch').first());
      await button(words.remove).click();
      await inspect('delete', dialog);
    });
  }
}
