import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import Fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { serveWeb, type WebOptions } from './web';

const folder = mkdtempSync(join(tmpdir(), 'karaoke-web-'));
afterAll(() => rmSync(folder, { recursive: true }));

for (const [file, content] of Object.entries({
  'outside.txt': 'outside',
  'app/.inputs': 'stamp',
  'app/index.html': 'the app',
  'app/sw.js': 'the worker',
  'app/_expo/static/js/index-1a2b.js': 'the bundle',
  'app/_expo/static/js/index-1a2b.js.br': brotliCompressSync('the bundle'),
  'console/index.html': 'the console',
  'console/assets/index-3c4d.js': 'the till',
})) {
  mkdirSync(dirname(join(folder, file)), { recursive: true });
  writeFileSync(join(folder, file), content);
}

async function get(url: string, options: Partial<WebOptions> = {}, headers = {}) {
  const app = Fastify();
  await serveWeb(app, {
    appFolder: join(folder, 'app'),
    consoleFolder: join(folder, 'console'),
    https: false,
    ...options,
  });
  return app.inject({ url, headers });
}

test.each([
  ['/', 'the app', 'no-cache'],
  ['/claim/AB1C2D3E4FG0?from=receipt', 'the app', 'no-cache'],
  ['/sw.js', 'the worker', 'no-cache'],
  ['/_expo/static/js/index-1a2b.js', 'the bundle', 'public, max-age=31536000, immutable'],
  ['/console', 'the console', 'no-cache'],
  ['/console/', 'the console', 'no-cache'],
  ['/console/office/branches/shibuya', 'the console', 'no-cache'],
  ['/console/assets/index-3c4d.js', 'the till', 'public, max-age=31536000, immutable'],
])('%s is %s, %s', async (url, body, cacheControl) => {
  expect(await get(url)).toMatchObject({ statusCode: 200, body, headers: { 'cache-control': cacheControl } });
});

test.each([
  '/_expo/static/js/of-an-old-release.js',
  '/api/v1/nothing',
  '/stand-in/mail',
  '/demo/mailbox',
  '/.well-known/apple-app-site-association',
  '/console/..%2Foutside.txt',
])('%s is refused, not answered with the page', async (url) => {
  expect([403, 404]).toContain((await get(url)).statusCode);
});

test('a browser that takes brotli gets the compressed file', async () => {
  const { headers, rawPayload } = await get(
    '/_expo/static/js/index-1a2b.js',
    {},
    { 'accept-encoding': 'gzip, br' },
  );
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
  });
  expect(brotliDecompressSync(rawPayload).toString()).toBe('the bundle');
});

test('without builds the pages are missing and the server still starts', async () => {
  expect((await get('/', { appFolder: join(folder, 'none') })).statusCode).toBe(404);
});

test("scripts come from our origin only, and connections go there and to Sentry's", async () => {
  const { headers } = await get('/', { sentryDsn: 'https://key@errors.example.jp/7' });
  expect(String(headers['content-security-policy']).split(';')).toEqual(
    expect.arrayContaining([
      "script-src 'self' 'wasm-unsafe-eval'",
      "connect-src 'self' https://errors.example.jp",
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers).toMatchObject({ 'referrer-policy': 'no-referrer', 'x-content-type-options': 'nosniff' });
});

test('only a server with an https address pins browsers to https', async () => {
  expect((await get('/', { https: true })).headers).toHaveProperty('strict-transport-security');
  expect(JSON.stringify((await get('/')).headers)).not.toMatch(/strict-transport|upgrade-insecure/);
});

test('the association files name the installed apps', async () => {
  const options = {
    iosAppId: 'ABCDE12345.jp.example.app',
    android: { packageName: 'jp.example.app', certificateSha256: ['14:6D'] },
  };
  expect((await get('/.well-known/apple-app-site-association', options)).json().applinks.details).toEqual([
    { appIDs: [options.iosAppId], components: [{ '/': '/claim/*' }] },
  ]);
  expect((await get('/.well-known/assetlinks.json', options)).json()).toMatchObject([
    { target: { package_name: 'jp.example.app', sha256_cert_fingerprints: ['14:6D'] } },
  ]);
});
