import { defineConfig } from '@playwright/test';

import config from '../../playwright.config';

export default defineConfig({
  ...config,
  testDir: '.',
  testMatch: '*.screens.ts',
  timeout: 900_000,
  outputDir: '../../test-results',
});
