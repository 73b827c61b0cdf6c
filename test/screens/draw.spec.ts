// [SCENES=pattern] [CATALOGUE=real] npm run screens [-- --grep look]
import { mkdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { Page } from '@playwright/test'
import { test } from '../browser/support/test'
import { CATALOGUE_NAME } from './catalogue'
import { type Picture, TALLEST_PICTURE, writeContactSheets } from './contact-sheets'
import { findFlaws } from './flaws'
import { type Look, LOOKS } from './looks'
import { browserOptionsOf, playScenes, stillness } from './play'
import { startBackendOnRealFiles } from './real-database'
import { CHOSEN_SCENES } from './scenes'

/** How much the screen has below its fold. A sheet or a dialog is drawn as the phone shows it. */
function measureHiddenHeight() {
  const { document, getComputedStyle } = globalThis
  if (document.querySelector('[role=dialog], [role=alertdialog]')) return 0
  const scrolling = [...document.querySelectorAll('div')].filter(box => getComputedStyle(box).overflowY === 'auto')
  return Math.max(0, ...scrolling.map(box => box.scrollHeight - box.clientHeight))
}

/** Saves what the phone shows, and gives the screen unrolled to its full length. */
async function draw(page: Page, { viewport }: Look, path: string) {
  const atFirstSight = await page.screenshot({ path: `${path}.png` })
  const hidden = await page.evaluate(measureHiddenHeight)
  if (hidden === 0) return atFirstSight
  await page.setViewportSize({ ...viewport, height: Math.min(viewport.height + hidden, TALLEST_PICTURE) })
  await stillness(page, { maySpin: true })
  const unrolled = await page.screenshot({ path: `${path}.unrolled.png` })
  await page.setViewportSize(viewport)
  return unrolled
}

if (CATALOGUE_NAME === 'real')
  test.use({
    async backend({ backend: empty }, provide) {
      const backend = await startBackendOnRealFiles(`${empty.environment.DATA_DIR}-real`)
      await provide(backend)
      await backend.stop()
    },
  })

for (const [lookName, look] of Object.entries(LOOKS))
  test.describe(() => {
    test.use(browserOptionsOf(look))
    test(lookName, async ({ phone, backend, page }) => {
      const folder = join('.cache/screens', CATALOGUE_NAME, lookName)
      const pictures: Picture[] = []
      await rm(folder, { recursive: true, force: true })
      await mkdir(folder, { recursive: true })
      await playScenes({ phone, backend, look }, CHOSEN_SCENES, async ({ name }) => {
        for (const flaw of await findFlaws(page)) console.log(`${lookName}/${name}: ${flaw}`)
        pictures.push({ name, png: await draw(page, look, join(folder, 'scenes', name)) })
      })
      await writeContactSheets(folder, pictures)
      console.log(`${pictures.length} scenes are drawn in ${folder}`)
    })
  })
