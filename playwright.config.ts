import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // A zone far from India exposes any use of the browser's local time.
    timezoneId: 'America/Los_Angeles',
    locale: 'en-IN',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '{acceptance,flows}/*.spec.ts' },
    { name: 'bench', testDir: 'e2e/bench', timeout: 300_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 300_000 },
  ],
});
