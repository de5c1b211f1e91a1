import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WEB_FOLDERS } from '@karaoke/backend/web/folders';
import { test as base, expect } from '../support/test';
import { Phone } from './phone';

/** Serves a copy of the build, which a test may change. */
const test = base.extend({
  webOptions: [
    async ({ browserName }, use) => {
      const appFolder = mkdtempSync(join(tmpdir(), `karaoke-release-${browserName}-`));
      cpSync(process.env.E2E_APP_DIR ?? WEB_FOLDERS.appFolder, appFolder, {
        recursive: true,
        // Precompressed copies would be served in place of the files that a test rewrites.
        filter: (file) => !/\.(br|gz)$/.test(file),
      });
      await use({ appFolder });
      rmSync(appFolder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

test('the web app is installable, and its offline copy leaves the rest of the server alone', async ({
  openApp,
}) => {
  const phone = new Phone(await openApp());
  await phone.installed();
  const browser = await phone.page.context().newCDPSession(phone.page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== 'in-incognito')).toEqual(
    [],
  );

  for (const path of ['/healthz', '/api/v1/chain', '/console/', '/stand-in/mail?to=a@example.jp']) {
    expect((await phone.page.goto(path))?.fromServiceWorker(), path).toBe(false);
  }
  expect((await phone.page.goto('/claim/AB1C2D3E4FG0'))?.fromServiceWorker()).toBe(true);
});

test('a new release is taken up by itself, but not while something is being typed', async ({
  chain,
  openApp,
  webOptions,
}) => {
  const phone = new Phone(await openApp(await chain.signUp(), { path: '/claim' }));
  await phone.installed();
  await phone.field('Claim code').fill('AB1C');

  const rewrite = (name: string, before: string | RegExp, after: string) => {
    const file = join(webOptions.appFolder!, name);
    writeFileSync(file, readFileSync(file, 'utf8').replace(before, after));
  };
  rewrite('index.html', '<body>', '<body data-release="next">');
  rewrite('sw.js', /(?<=url:"index.html",revision:")\w+/, 'next');
  await phone.page.evaluate(async () => {
    const replaced = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    document.dispatchEvent(new Event('visibilitychange'));
    await replaced;
  });
  await expect(phone.field('Claim code')).toHaveValue('AB1C');

  await phone.button('Back').click();
  await expect(phone.page.locator('body')).toHaveAttribute('data-release', 'next');
  await phone.expectBalance(0);
});
