import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './scripts/chromium';

/** Set `APP_URL` to test a running `npm run dev` in place of a fresh preview build. */
const runningApp = process.env.APP_URL;
const PREVIEW_URL = 'http://127.0.0.1:8090';

export default defineConfig({
  testDir: 'test/browser',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: runningApp ?? PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
  webServer: runningApp
    ? undefined
    : {
        command: `npm run build:preview && tsx dev/serve-preview.ts ${PREVIEW_URL}`,
        url: PREVIEW_URL,
        timeout: 900_000,
      },
});
