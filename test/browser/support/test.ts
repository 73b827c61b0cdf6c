import { mkdirSync } from 'node:fs'
import { resolve } from 'node:path'
import { test as base, expect, type Page } from '@playwright/test'
import { CHROMIUM_FLAGS, findChromium } from '../../../dev/chromium'
import { lacksPostgres } from '../../support/postgres-setup'
import { type Backend, startBackend } from './backend'
import { createCamera } from './camera'
import { createPhone, type Phone } from './phone'

export { expect }

const DISABLED_FEATURES = [
  // Each new window would spend half a second on the address bar's popups.
  ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // Playwright's own list, which a second `--disable-features` replaces.
  ['AimEnabled', 'AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync', 'LensOverlay'],
  ['DestroyProfileOnBrowserClose', 'HttpsFirstBalancedModeAutoEnable', 'HttpsUpgrades', 'MediaRouter', 'PaintHolding'],
  ['NetworkTimeServiceQuerying', 'OptimizationHints', 'ThirdPartyStoragePartitioning'],
].flat()

interface Fixtures {
  /** PostgreSQL where there is one, because it makes a fresh database several times sooner. */
  databaseKind: 'embedded' | 'postgres'
  backend: Backend
  phone: Phone
  /** Another browser, with its own storage, on the same server. */
  secondPhone: Phone
}

/** Every test also proves that the app threw nothing and talked to our server only. */
async function withPhone(page: Page, backend: Backend, provide: (phone: Phone) => Promise<void>) {
  const faults: string[] = []
  page.on('pageerror', error => faults.push(error.stack ?? error.message))
  page.on('request', request => {
    const url = request.url()
    if (url.startsWith('http') && !url.startsWith(backend.appUrl)) faults.push(`A request left for ${url}`)
  })
  await provide(createPhone(page, backend))
  await page.context().unrouteAll({ behavior: 'ignoreErrors' })
  expect(faults).toEqual([])
}

export const test = base.extend<Fixtures, { camera: ReturnType<typeof createCamera> }>({
  camera: [
    async ({ browserName }, provide, { project, workerIndex }) => {
      mkdirSync(project.outputDir, { recursive: true })
      const camera = createCamera(resolve(project.outputDir, `${browserName}-camera-${workerIndex}.y4m`))
      camera.clear()
      await provide(camera)
    },
    { scope: 'worker' },
  ],
  launchOptions: [
    ({ camera }, provide) =>
      provide({
        executablePath: findChromium(),
        args: [...CHROMIUM_FLAGS, ...camera.flags, `--disable-features=${DISABLED_FEATURES.join()}`],
      }),
    { scope: 'worker' },
  ],
  databaseKind: [lacksPostgres() ? 'embedded' : 'postgres', { option: true }],
  async backend({ camera, databaseKind }, provide) {
    camera.clear()
    const backend = await startBackend({}, databaseKind)
    await provide(backend)
    await backend.stop()
  },
  phone: ({ page, backend }, provide) => withPhone(page, backend, provide),
  async secondPhone({ browser, backend }, provide) {
    const context = await browser.newContext()
    await withPhone(await context.newPage(), backend, provide)
    await context.close()
  },
})
