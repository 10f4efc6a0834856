import { defineConfig } from '@playwright/test';

import { PHONE, findChromium } from '../dev/browser/chromium.js';

export default defineConfig({
  testDir: 'browser',
  testMatch: '*.e2e.ts',
  globalSetup: '../dev/browser/build-web-app.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
