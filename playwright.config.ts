import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_URL,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 900, height: 890 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // Set E2E_URL to test a preview that is already running.
  webServer: process.env.E2E_URL
    ? undefined
    : {
        command: 'npm run dev -- --production',
        env: { PORT: '0' },
        // Playwright exports the named group to its workers as E2E_URL.
        wait: { stdout: /running at (?<e2e_url>http\S+)/ },
        timeout: 300_000,
      },
});
