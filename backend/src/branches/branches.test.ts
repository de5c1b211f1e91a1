import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { useChain } from '../testing/chain';

const chain = useChain();
const search = async (query: object) => (await chain.nobody.call('GET /branches', { query })).items;

test('a search takes any of the machines and all of the facilities', async () => {
  const all = await search({});
  const machine = ['JOYSOUND MAX GO', 'LIVE DAM Ai'];
  const expected = all.filter(
    (branch) =>
      branch.prefecture === '東京都' &&
      machine.some((model) => branch.machineModels.includes(model)) &&
      branch.facilities.includes('wifi') &&
      branch.facilities.includes('partyRoom'),
  );
  expect(all).toHaveLength(360);
  expect(expected.map(({ id }) => id)).toContain('shibuya');
  expect(await search({ prefecture: '東京都', machine, facility: ['wifi', 'partyRoom'] })).toEqual(expected);
  expect(
    await search({
      prefecture: 'tokyo',
      area: '',
      machine: 'joysound max go,ＬＩＶＥ　ＤＡＭ　Ａｉ',
      facility: 'WiFi,partyRoom',
    }),
  ).toEqual(expected);
});

test('every word of a name has to match, and wildcards are just text', async () => {
  expect(await search({ q: '東京　渋谷店' })).toMatchObject([{ id: 'shibuya' }]);
  expect(await search({ q: '%' })).toEqual([]);
});

test('a branch shows its prices and what follows from its rooms', async () => {
  const branch = await chain.nobody.call('GET /branches/:id', { params: { id: 'shibuya' } });
  expect(branch).toMatchObject({
    roomCount: 6,
    maxPartySize: 20,
    machineModels: ['JOYSOUND MAX GO', 'JOYSOUND X1', 'LIVE DAM Ai'],
  });
  expect(branch.prices).toHaveLength(12);
  expect(await chain.nobody.refusal('GET /branches/:id', { params: { id: 'nowhere' } })).toMatchObject({
    status: 404,
  });
});

test('favouriting and unfavouriting can be repeated', async () => {
  const guest = await chain.signUp();
  for (const id of ['shibuya', 'shibuya', 'tokyo-01'])
    await guest.call('PUT /me/favourites/:id', { params: { id } });
  for (const id of ['tokyo-01', 'tokyo-01'])
    await guest.call('DELETE /me/favourites/:id', { params: { id } });
  expect((await guest.call('GET /me/favourites')).items).toEqual([{ branchId: 'shibuya' }]);
});

test('the whole list comes compressed to a caller who can take that', async () => {
  const list = (encodings: string) =>
    chain.standIn.app.inject({ url: '/api/v1/branches', headers: { 'accept-encoding': encodings } });
  const [plain, gzip, brotli] = await Promise.all([list('deflate'), list('gzip, br;q=0'), list('gzip, br')]);
  expect([plain, gzip, brotli].map(({ headers }) => headers['content-encoding'])).toEqual([
    undefined,
    'gzip',
    'br',
  ]);
  expect(plain.json().items).toHaveLength(360);
  expect(gunzipSync(gzip.rawPayload).toString()).toBe(plain.body);
  expect(brotliDecompressSync(brotli.rawPayload).toString()).toBe(plain.body);
  expect(brotli.rawPayload.length).toBeLessThan(plain.rawPayload.length / 10);
});
