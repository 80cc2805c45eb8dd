import { defineConfig } from '@playwright/test';

import { findChromium, MISSING_CHROMIUM_MESSAGE, OFFLINE_ARGUMENTS } from './dev/server/chromium.mts';

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

const port = process.env.FIRN_TEST_PORT ?? '5199';
const baseURL = `http://127.0.0.1:${port}`;
const executablePath = findChromium();
if (executablePath === null) throw new Error(MISSING_CHROMIUM_MESSAGE);

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  retries: 0,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 45_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: OFFLINE_ARGUMENTS },
  },
  webServer: {
    // Each test starts with an empty cache, where one bundle loads many times faster than unbundled modules.
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${port} --strictPort`,
    url: baseURL,
    timeout: 300_000,
    // FIRN_TEST_PORT may name the port of a running `npm run dev`.
    reuseExistingServer: process.env.FIRN_TEST_PORT !== undefined,
  },
});
