import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import type { WebOptions } from '@karaoke/backend/web/web';
import type { StaffRole } from '@karaoke/domain/vocabulary';
import { FakeCamera } from './camera';
import { Chain, type SignedInMember } from './chain';
import { CHROMIUM_FLAGS, findChromium } from './chromium';
import { watchForFaults } from './guard';
import { SCREENS } from './screens';
import { StandIns } from './stand-ins';

export { expect } from '@playwright/test';

export type DeviceOptions = BrowserContextOptions & { path?: string };

interface TestFixtures {
  /** What the guard has seen. A test that provokes a fault on purpose takes it out again. */
  faults: string[];
  /** A stand-in of this test's own: the demo's branches and coupons, no members, a running clock. */
  chain: Chain;
  /** Another browser, with storage of its own. */
  openDevice: (options: DeviceOptions, storage?: Record<string, unknown>) => Promise<Page>;
  /** The app on a phone, signed in if a member is given. Use `permissions: ['camera']` to allow the camera. */
  openApp: (member?: SignedInMember | null, options?: DeviceOptions) => Promise<Page>;
  /** The console, signed in: on a tablet, or at a desk for the operator. */
  openConsole: (login: StaffRole, options?: DeviceOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** What every page of this worker's browser sees once it may use the camera. */
  camera: FakeCamera;
  /** Set with `test.use`, for instance to allow a Sentry receiver. */
  webOptions: Partial<WebOptions>;
  standIns: StandIns;
}

/** Pages with the guard and the camera, for tests that start a server of their own. */
export const browserTest = base.extend<
  Pick<TestFixtures, 'faults' | 'openDevice'>,
  Pick<WorkerFixtures, 'camera'>
>({
  camera: [
    async ({ browserName }, use) => {
      const folder = mkdtempSync(join(tmpdir(), `karaoke-${browserName}-`));
      await use(new FakeCamera(join(folder, 'camera.y4m')));
      rmSync(folder, { recursive: true, force: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ camera }, use) => use({ executablePath: findChromium(), args: [...CHROMIUM_FLAGS, ...camera.flags] }),
    { scope: 'worker' },
  ],

  faults: [
    async ({ browser, camera }, use) => {
      const faults: string[] = [];
      const watch = (context: BrowserContext) => watchForFaults(context, faults);
      camera.show(null);
      browser.on('context', watch);
      await use(faults);
      browser.off('context', watch);
      base.expect(faults, 'no page throws or contacts another host').toEqual([]);
    },
    { auto: true },
  ],

  openDevice: async ({ browser, baseURL }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ path = '/', ...options }, storage = {}) => {
      const origin = options.baseURL ?? baseURL ?? new URL(path).origin;
      const localStorage = Object.entries(storage).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      const storageState = { cookies: [], origins: [{ origin, localStorage }] };
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const test = browserTest.extend<
  Omit<TestFixtures, 'faults' | 'openDevice'>,
  Omit<WorkerFixtures, 'camera'>
>({
  webOptions: [{}, { scope: 'worker', option: true }],

  standIns: [
    async ({ webOptions }, use) => {
      const standIns = new StandIns(webOptions);
      await use(standIns);
      await standIns.stop();
    },
    { scope: 'worker' },
  ],

  chain: async ({ standIns }, use) => use(new Chain(await standIns.next())),

  baseURL: ({ chain }, use) => use(chain.origin),

  openApp: ({ openDevice }, use) =>
    use((member, options) =>
      openDevice(
        { ...SCREENS.phone, ...options },
        member ? { session: { token: member.token, email: member.email, hasProfile: true } } : {},
      ),
    ),

  openConsole: ({ openDevice, chain }, use) =>
    use(async (login, options) => {
      const { token, staff } = await chain.signInStaff(login);
      const screen = login === 'operator' ? SCREENS.desk : SCREENS.tablet;
      return openDevice(
        { path: '/console/', ...screen, ...options },
        { 'console.session': { state: { token, staff }, version: 0 } },
      );
    }),
});
