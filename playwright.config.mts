import { defineConfig } from '@playwright/test'

const PATIENCE_MS = 30_000
const LONGEST = ['finish.spec.ts', 'inventory.spec.ts']

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/browser-results',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Projects start in this order, so no worker is left alone with a long test at the end.
  projects: [
    { name: 'long', testMatch: LONGEST },
    { name: 'short', testIgnore: LONGEST },
  ],
  // A worker takes seconds to start, which a run of a few tests does not repay. `test:browser` asks for one a core.
  workers: 1,
  timeout: 300_000,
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
