import { defineConfig } from '@playwright/test';

import { launchOptions, phoneOptions } from './e2e/support/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phoneOptions, launchOptions },
});
