import { defineConfig } from '@playwright/test'
import browserTests from '../../playwright.config.mts'

export default defineConfig({
  ...browserTests,
  testDir: '.',
  outputDir: '../../.cache/screens-results',
  globalSetup: [
    '../browser/support/global-setup.ts',
    ...(process.env.CATALOGUE === 'real' ? ['./real-database.ts'] : []),
  ],
  projects: undefined,
  timeout: 0,
})
