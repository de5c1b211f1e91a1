import { expect, test } from '../support/test';
import { Phone } from './phone';

const MODEL = 'JOYSOUND MAX GO';

async function choose(phone: Phone, filter: string, ...choices: string[]) {
  await phone.button(filter).click();
  for (const choice of choices)
    await phone.page.getByRole('dialog').getByText(choice, { exact: true }).click();
  await phone.button(/^Show \d+ branch/).click();
}

test('acceptance check 9, search filters: with Tokyo and one model, every result has that model', async ({
  chain,
  openApp,
}) => {
  const inTokyo = (await chain.api()('GET /branches', { query: { prefecture: '東京都' } })).items;
  const expected = inTokyo.filter((branch) => branch.machineModels.includes(MODEL));
  expect(expected.length).toBeGreaterThan(1);
  expect(expected.length).toBeLessThan(inTokyo.length);

  // Tall enough for the list to draw every result at once.
  const viewport = { width: 390, height: 600 + 200 * expected.length };
  const phone = new Phone(await openApp(await chain.signUp(), { path: '/branches', viewport }));
  await choose(phone, 'Area', 'Tokyo');
  await choose(phone, 'Machines', MODEL);
  await expect(phone.text(`${expected.length} branches`)).toBeVisible();
  const cards = phone.page.getByTestId('branch-card');
  await expect(cards).toHaveCount(expected.length);
  await expect(cards.filter({ hasText: MODEL }).filter({ hasText: 'Tokyo' })).toHaveCount(expected.length);
  for (const { name } of expected) await expect(phone.button(`Book ${name}`)).toBeVisible();
});

test('near me puts the nearest branch first, with its distance', async ({ chain, openApp }) => {
  const geolocation = { latitude: 35.6595, longitude: 139.7015 };
  const phone = new Phone(
    await openApp(await chain.signUp(), { path: '/branches', geolocation, permissions: ['geolocation'] }),
  );
  await phone.page.getByRole('checkbox', { name: 'Near me' }).click();
  const nearest = phone.page.getByTestId('branch-card').filter({ hasText: /^渋谷店.*90 m/ });
  await expect(nearest).toBeInViewport();
  const tops = await phone.page
    .getByTestId('branch-card')
    .evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().top));
  expect((await nearest.boundingBox())?.y).toBe(Math.min(...tops));
});

test('with location denied, search by area still works', async ({ chain, openApp }) => {
  const phone = new Phone(await openApp(await chain.signUp(), { path: '/branches' }));
  await phone.page.getByRole('checkbox', { name: 'Near me' }).click();
  await expect(phone.text(/Location is not allowed/)).toBeVisible();
  await choose(phone, 'Area', 'Tokyo', '渋谷');
  await expect(phone.button('Book 渋谷店')).toBeInViewport();
});

test('the map zooms from all of Japan to one branch, whose page has prices, photos and a favourite', async ({
  chain,
  openApp,
}) => {
  const guest = await chain.signUp();
  const phone = new Phone(await openApp(guest, { path: '/branches' }));
  await phone.openTab('Map');
  const map = phone.page.getByRole('group', { name: 'Map' });
  const pins = map.getByRole('button', { name: /^[^A-Z]+$/ });
  const crowds = map.getByRole('button', { name: /^Zoom to/ });
  await expect(crowds.first()).toBeVisible();
  const counts = (await crowds.allInnerTexts()).map(Number);
  expect(counts.reduce((sum, count) => sum + count) + (await pins.count())).toBe(360);
  do await crowds.first().click();
  while ((await pins.count()) === 0);
  await expect(phone.button('Zoom out')).toBeVisible();

  await phone.field('Search by name or place').fill('shibuya');
  await phone.button('渋谷店').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /^渋谷店/ })
    .click();
  await expect(phone.page.getByRole('row', { name: /11:00–18:00 Per 30 minutes ¥200 ¥280/ })).toBeVisible();
  const photo = phone.page.locator('img[src*="/pictures/"]').first();
  await photo.scrollIntoViewIfNeeded();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);

  await phone.button('Add to favourites').click();
  await expect(phone.button('Remove from favourites')).toBeVisible();
  await phone.page.goto('/book');
  await expect(phone.button(/^渋谷店/)).toBeVisible();
});
