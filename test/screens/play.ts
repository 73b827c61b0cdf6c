import type { Page, Route } from '@playwright/test'
import { padGtin } from '@sklyanka/core'
import { withTimeout } from 'es-toolkit'
import { drawFlap } from '../../dev/flaps'
import type { Backend } from '../browser/support/backend'
import { setPhoneSettings } from '../browser/support/notifications'
import { ON_THE_ARBAT } from '../browser/support/pharmacies'
import type { Phone } from '../browser/support/phone'
import { expect, test } from '../browser/support/test'
import { openings } from './chapters'
import type { Look } from './looks'
import { CHAPTERS, type Scene } from './scene'
import type { NamedScene } from './scenes'
import { takeStep } from './steps'

export const browserOptionsOf = ({ locale, colorScheme, viewport }: Look) => ({
  ...ON_THE_ARBAT,
  ...{ locale, colorScheme, viewport },
})

/** Resolves once nothing on the page has changed or spun for a moment. */
export const stillness = (page: Page, { maySpin = false } = {}) =>
  withTimeout(() => page.evaluate(waitOutMotion, maySpin), 60_000)

async function waitOutMotion(maySpin: boolean) {
  const { document, MutationObserver, requestAnimationFrame } = globalThis
  const QUIET_MS = 300
  const GLANCE_MS = 50

  function isSpinning() {
    // A button spins for as long as the question that it asked is open.
    const front =
      [...document.querySelectorAll('[role$=dialog]')].findLast(dialog => dialog.checkVisibility()) ?? document
    const spinners = [...front.querySelectorAll('[role=progressbar][aria-valuemax="1"]')]
    const isMapDrawing = !!document.querySelector('.maplibregl-map') && !globalThis.previewMap?.loaded()
    return isMapDrawing || spinners.some(spinner => spinner.checkVisibility())
  }

  // Counted, and not read off the clock, so that a page which was kept waiting does not pass for a still one.
  let quietMs = 0
  const observer = new MutationObserver(() => (quietMs = -GLANCE_MS))
  observer.observe(document.body, { subtree: true, childList: true, attributes: true })
  while (quietMs < QUIET_MS) {
    await new Promise(resolve => setTimeout(resolve, GLANCE_MS))
    quietMs = !maySpin && isSpinning() ? 0 : quietMs + GLANCE_MS
    if (quietMs >= QUIET_MS) await new Promise(resolve => requestAnimationFrame(resolve))
  }
  observer.disconnect()
}

/** Gives the function that lifts them. */
async function imposeConditions(phone: Phone, { network, spoiled, refused, phoneSettings, firstReminder }: Scene) {
  const { page } = phone
  const context = page.context()
  const held: Route[] = []
  if (network) await page.evaluate('sklyanka.forgetReplies()')
  if (network === 'offline') await phone.goOffline()
  if (network === 'silent') await context.route('**/api/**', route => void held.push(route))
  if (network === 'failing') {
    const json = { error: { code: 'internal', message: 'Something went wrong' } }
    await context.route('**/api/**', route => route.fulfill({ status: 500, json }))
  }
  if (spoiled) {
    await context.route('**/api/**', route => {
      const body = route.request().postDataJSON() ?? undefined
      return route.continue({ postData: JSON.stringify(body, (field, value) => spoiled[field] ?? value) })
    })
  }
  if (refused) await context.clearPermissions().then(() => context.grantPermissions([]))
  if (phoneSettings) await setPhoneSettings(page, phoneSettings)
  if (firstReminder) await phone.call('setRemindersSetUp', false)

  return async () => {
    await Promise.allSettled(held.map(route => route.continue()))
    if (network || spoiled) await context.unrouteAll({ behavior: 'ignoreErrors' }).then(phone.goOnline)
    if (refused) await context.grantPermissions(ON_THE_ARBAT.permissions)
    if (phoneSettings) await setPhoneSettings(page, {})
  }
}

/** Shows it to the demo's camera. Without a flap, the browser's own camera is back. */
async function holdUp({ page }: Phone, flap: Scene['flap']) {
  const picture = flap && `data:image/png;base64,${(await drawFlap(flap, { width: 600 })).toString('base64')}`
  const held = { 'demo.heldCode': picture ?? '', 'demo.ownCamera': String(!flap) }
  await page.evaluate(items => void Object.assign(globalThis.localStorage, items), held)
  if (flap) await page.addScriptTag({ path: 'dev/demo/static/camera.js' })
}

async function enter(phone: Phone, { screen, params, check, flap, firstFlap, network, steps = [] }: Scene) {
  const checkId = check && (await phone.call('askForCheck', { gtin: padGtin(check.gtin), batch: check.batch }))
  if (flap) await Promise.all([holdUp(phone, flap), phone.call('setPrintConsent', firstFlap ? undefined : true)])
  if (screen) await phone.go(screen, checkId ? { checkId } : params)
  if (flap)
    await phone.page
      .getByRole('dialog')
      .waitFor()
      .then(() => stillness(phone.page))
  for (const step of steps) await takeStep(phone, step)
  await stillness(phone.page, { maySpin: network === 'silent' })
}

async function returnHome(phone: Phone) {
  const { page } = phone
  const backOut = page.getByRole('alertdialog').getByRole('button').last()
  if (await backOut.isVisible()) await backOut.click()
  await phone.call('setRemindersSetUp', true)
  await phone.call('leaveSimpleMode')
  await page.evaluate(`sklyanka.hideToast(), sklyanka.navigationRef.resetRoot({ routes: [{ name: 'Tabs' }] })`)
  // A form with changes asks before it closes.
  if (await backOut.isVisible()) await phone.restart()
  await page.locator('[role=dialog]').waitFor({ state: 'detached' })
}

/** Plays the scenes on one phone, and hands each over while it is on show. A scene that fails does not stop the rest. */
export async function playScenes(
  { phone, backend, look }: { phone: Phone; backend: Backend; look: Look },
  scenes: NamedScene[],
  onShow: (scene: NamedScene) => Promise<void>,
) {
  async function play(scene: NamedScene) {
    const lift = await imposeConditions(phone, scene)
    const shown = enter(phone, scene).then(() => onShow(scene))
    await expect.soft(shown, scene.name).resolves.toBeUndefined()
    if (scene.screen) await returnHome(phone)
    if (scene.flap) await holdUp(phone, undefined)
    await lift()
  }

  const lastChapter = CHAPTERS.findLastIndex(chapter => scenes.some(scene => scene.chapter === chapter))
  for (const chapter of CHAPTERS.slice(0, lastChapter + 1)) {
    await openings(phone, backend, look)[chapter]()
    for (const scene of scenes.filter(one => one.chapter === chapter)) await test.step(scene.name, () => play(scene))
  }
}
