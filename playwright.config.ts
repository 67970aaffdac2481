import {defineConfig} from '@playwright/test';
import {getChromiumOptions} from './dev/chromium';

export default defineConfig({
  globalSetup: './test/support/browser/globalSetup.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // Most acceptance tests idle through a real countdown, so they exceed the core count.
  workers: 4,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: getChromiumOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'acceptance', testDir: 'test/acceptance'},
    {name: 'preview', testDir: 'test/preview'},
    {name: 'screens', testDir: 'test/screens'},
  ],
});
