import { defineConfig } from '@playwright/test';
import { SCREENS } from './support/screens';

export default defineConfig({
  outputDir: process.env.E2E_OUTPUT ?? 'test-results',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { locale: 'en-US', actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'app', testDir: 'app', use: SCREENS.phone },
    { name: 'counter', testDir: 'counter', use: SCREENS.tablet },
    { name: 'office', testDir: 'office', use: SCREENS.desk },
    { name: 'system', testDir: 'system' },
    { name: 'production', testDir: 'production', use: SCREENS.desk },
    { name: 'package', testDir: 'package', timeout: 20 * 60_000 },
  ],
});
