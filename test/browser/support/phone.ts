import type { Page } from '@playwright/test'
import { CONSENT_VERSION, readAddress } from '@sklyanka/core'
import type { Backend } from './backend'

export const TEST_LOGIN = 'tester@example.com'

/** One phone with the app on it. Shortcuts here set a scene; what a test is about, it does through the screen. */
export function createPhone(page: Page, backend: Backend) {
  const context = page.context()
  let hasOwnClock = false
  const started = () => page.getByRole('main').getByRole('heading').first().waitFor()
  const isAppFile = (url: URL) => !url.pathname.startsWith('/api/')

  /** Calls a function of dev/preview/console.ts inside the app. */
  const call = (name: string, ...args: unknown[]) =>
    page.evaluate(([method, values]) => globalThis.sklyanka[method](...values), [name, args] as const)

  async function open(query = '') {
    await page.goto(`${backend.appUrl}/${query}`)
    await call('setRemindersSetUp', true)
    await call('finishFirstRun')
    await page.getByRole('tablist', { includeHidden: true }).first().waitFor({ state: 'attached' })
  }

  async function restart() {
    await page.reload()
    await started()
  }

  return {
    page,
    call,
    open,
    go: (screen: string, params?: object) => call('navigate', screen, params),
    restart,
    /** As someone who has given their consent before. Opens the app if it is not open yet. */
    async signIn(address = TEST_LOGIN) {
      if (page.url() === 'about:blank') await open()
      await (await backend.signIn(readAddress(address).address)).put('/me/consent', { version: CONSENT_VERSION })
      await call('requestSignInCode', address, 'en')
      await call('signInWithCode', address, backend.inbox.codeFor(address))
    },
    /** Airplane mode. The app's own files still load, as they do from a phone's disk. */
    async goOffline() {
      await context.route(isAppFile, async route => route.fulfill({ response: await route.fetch() }))
      await context.setOffline(true)
    },
    goOnline: () => context.setOffline(false),
    /** Sets the phone's and the server's clocks, which then run on. Later calls jump forward and fire due timers. */
    async setTime(instant: string) {
      backend.clock.advance(Date.parse(instant) - backend.clock.now().getTime())
      if (hasOwnClock) return page.clock.fastForward(Date.parse(instant) - (await page.evaluate(() => Date.now())))
      hasOwnClock = true
      await page.clock.install({ time: new Date(instant) })
      // An open app has set its timers by the real clock.
      if (page.url() !== 'about:blank') await restart()
    },
    returnToApp: () => page.evaluate(() => globalThis.document.dispatchEvent(new Event('visibilitychange'))),
  }
}
export type Phone = ReturnType<typeof createPhone>
