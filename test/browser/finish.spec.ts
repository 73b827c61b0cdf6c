import type { Page } from '@playwright/test'
import axe from 'axe-core'
import { findFlaws } from '../screens/flaws'
import { LOOKS } from '../screens/looks'
import { browserOptionsOf, playScenes } from '../screens/play'
import { CHOSEN_SCENES, SCENES } from '../screens/scenes'
import { expect, test } from './support/test'

const PATIENCE_PER_SCENE_MS = 15_000

const findBarriers = (page: Page) =>
  page.evaluate(async () => {
    const { violations }: axe.AxeResults = await globalThis.axe.run({ resultTypes: ['violations'] })
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`))
  })

for (const lookName of ['ru-dark-320', 'en-light-320-large'] as const)
  test.describe(lookName, () => {
    const look = LOOKS[lookName]
    test.use(browserOptionsOf(look))
    test('every scene is accessible, translated and fits the phone', async ({ phone, backend, page }) => {
      test.setTimeout(SCENES.length * PATIENCE_PER_SCENE_MS)
      // AxeBuilder would send this megabyte to the page twice for every scene.
      await page.addInitScript(axe.source)
      await playScenes({ phone, backend, look }, CHOSEN_SCENES, async ({ name, chapter }) => {
        // A word that is wider than its column has to break.
        const mayBreak = look.textScale > 1 || chapter === 'longNames'
        const flaws = (await findFlaws(page)).filter(flaw => !(mayBreak && flaw.startsWith('broken word')))
        expect.soft([...flaws, ...(await findBarriers(page))], name).toEqual([])
      })
    })
  })

test('every route has a scene', async ({ phone, page }) => {
  await phone.open()
  await phone.go('More')
  const stack = await page.evaluate(() => globalThis.sklyanka.navigationRef.getRootState())
  const routes = [...stack.routeNames, ...stack.routes[0].state.routeNames].filter(name => name !== 'Tabs')
  expect(new Set(SCENES.flatMap(({ screen }) => screen ?? []))).toEqual(new Set(routes))
})

test('the open app follows the phone into its dark theme and back', async ({ phone, page }) => {
  await phone.open()
  const brand = page.getByRole('heading', { name: 'Sklyanka' })
  await page.emulateMedia({ colorScheme: 'dark' })
  await expect(brand).toHaveCSS('color', 'rgb(255, 255, 255)')
  await page.emulateMedia({ colorScheme: 'light' })
  await expect(brand).toHaveCSS('color', 'rgb(26, 26, 26)')
})

// axe may take a full-screen tab for a modal, and then leaves this undecided.
test('a tab behind the open one is out of the keyboard’s reach', async ({ phone, page }) => {
  const homeSearch = page.getByRole('searchbox', { includeHidden: true })
  await phone.open()
  await expect(homeSearch).toBeVisible()
  await phone.go('More')
  await expect(homeSearch).toBeHidden()
})
