import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './dev/scripts/chromium';
import { APP_URL, TIME_ZONE } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // A shared machine can stall a browser past a timeout. The report lists each retried test.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    launchOptions: getChromiumOptions(),
  },
  webServer: {
    command: 'npm run preview',
    url: APP_URL,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
