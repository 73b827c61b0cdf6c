import { defineConfig } from '@playwright/test'

const PATIENCE_MS = process.env.CI ? 30_000 : 10_000

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/browser-results',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: process.env.CI ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: PATIENCE_MS },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Moscow',
    actionTimeout: PATIENCE_MS,
    screenshot: 'only-on-failure',
    permissions: ['camera'],
  },
})
