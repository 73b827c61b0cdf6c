import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'
import { lacksPostgres } from './test/support/postgres-setup.ts'

const serverTests = ['server/src/**/*.test.ts', 'test/contract/**/*.test.ts']
const skipsPostgres = lacksPostgres()
if (skipsPostgres) console.warn('Skipped: PostgreSQL is not installed and TEST_DATABASE_URL is not set')

export default defineConfig({
  cacheDir: '.cache/vitest',
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    globals: true,
    maxWorkers: '100%',
    // Loading the server and compiling PGlite take seconds, so the files of one worker share their modules.
    isolate: false,
    restoreMocks: true,
    testTimeout: 600_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 60_000 } },
    setupFiles: ['test/support/seed-properties.ts'],
    projects: [
      { extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'server', include: serverTests, env: { TEST_DATABASE: 'embedded' } } },
      {
        extends: true,
        test: {
          name: 'server-postgres',
          include: skipsPostgres ? [] : serverTests,
          env: { TEST_DATABASE: 'postgres' },
          globalSetup: ['test/support/postgres-setup.ts'],
        },
      },
      {
        extends: true,
        // Only here may a test use `vi.mock`.
        test: { name: 'system', include: ['test/system/**/*.test.ts', '{dev,scripts}/**/*.test.ts'], isolate: true },
      },
      { extends: true, test: { name: 'phone', include: ['test/phone/**/*.test.ts'] } },
    ],
  },
})
