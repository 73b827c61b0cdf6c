import type { Page } from '@playwright/test'
import { INVENTED_PHARMACIES } from '../../dev/partner-simulator'
import { lacksSharedFile, sharedFile } from '../support/shared-files'
import { screenOf } from './support/packs'
import { importDistrict, ON_THE_ARBAT, openPharmacies } from './support/pharmacies'
import { expect, test } from './support/test'

/** What the map has drawn in a layer, once it has come to rest. */
const drawn = (page: Page, layer: string) =>
  page.evaluate(id => {
    const map = globalThis.previewMap
    if (!map?.getLayer(id) || map.isMoving() || !map.loaded()) return []
    return map.queryRenderedFeatures({ layers: [id] }).map(({ properties, geometry }) => ({
      ...properties,
      position: geometry.type === 'Point' && { ...map.project(geometry.coordinates) },
    }))
  }, layer)

// Drawing is done in software here, and is slow.
const expectDrawn = (page: Page, layer: string) => expect.poll(() => drawn(page, layer), { timeout: 60_000 })

async function pressFirst(page: Page, layer: string) {
  await expectDrawn(page, layer).not.toEqual([])
  const [{ position }] = await drawn(page, layer)
  await page.getByRole('region', { name: 'Map of pharmacies' }).click({ position })
}

test.describe('with location allowed', () => {
  test.use(ON_THE_ARBAT)

  test('draws real streets and clustered pins, light and dark', async ({ phone, page, backend }, testInfo) => {
    test.skip(lacksSharedFile('data/moscow/tiles.pmtiles'))
    await backend.cli('import', 'pharmacies', sharedFile('data/moscow/pharmacies-2013.csv'))
    await phone.open()
    await phone.go('Pharmacies')
    for (const [colorScheme, land] of [
      ['light', '#F4F2ED'],
      ['dark', '#1F2224'],
    ] as const) {
      await page.emulateMedia({ colorScheme })
      await page.waitForFunction(
        colour => globalThis.previewMap?.getStyle()?.layers[0].paint['background-color'] === colour,
        land,
      )
      await expectDrawn(page, 'street-names').toContainEqual(
        expect.objectContaining({ name: expect.stringMatching(/переулок/) }),
      )
      await expectDrawn(page, 'clusters').not.toEqual([])
      await page.screenshot({ path: testInfo.outputPath(`map-${colorScheme}.png`) })
    }
    await expect(screenOf(page).text('© OpenMapTiles © OpenStreetMap contributors')).toBeInViewport()
  })

  test('finds a real metro station and the nearest house', async ({ phone, page, backend }) => {
    test.skip(lacksSharedFile('data/moscow/tiles.pmtiles'))
    const { button } = screenOf(page)
    const search = page.getByRole('searchbox', { name: 'Metro, district or address' })
    await backend.cli('import', 'pharmacies', sharedFile('data/moscow/pharmacies-2013.csv'))
    await phone.open()
    await phone.go('Pharmacies')
    await button('List').click()
    await button('Near me').click()
    const first = page
      .getByRole('dialog')
      .getByRole('button', { name: /Ленинский/ })
      .first()
    await search.fill('Ленинский проспект 120')
    await expect(first).toHaveText(/д\.\s?123/)
    await search.fill('Ленинский проспект, д. 99, кв. 12')
    await expect(first).toHaveText(/д\.\s?99/)
    await search.fill('м. сокол')
    await button('Сокол Metro station').click()
    await expect(button(/\d\sm$/).first()).toContainText('Ленинградский')
  })

  test('the 24h filter brings the nearest such pharmacy into view, "my location" leaves a district, and Kazan is told', async ({
    phone,
    page,
    backend,
  }) => {
    const { button, text } = screenOf(page)
    await openPharmacies(backend)
    await importDistrict(backend, 'Арбат', INVENTED_PHARMACIES[1])
    await page.route('**/map/**', route => route.fulfill({ status: 404 }))
    await phone.signIn()
    await phone.go('Pharmacies')
    await button('Near me').click()
    await page.getByRole('dialog').getByRole('button', { name: 'Арбат' }).click()
    await expect(button('Near me')).toBeHidden()
    await button('Back to my place').click()
    await expect(button('Near me')).toBeVisible()

    await page.waitForFunction(() => globalThis.previewMap?.getZoom() === 14)
    await page.getByRole('checkbox', { name: 'Open 24h' }).click()
    await expectDrawn(page, 'always').toHaveLength(1)

    await phone.call('updateProfile', { city: 'kazan' })
    await button('List').click()
    await expect(button(/Аптека/)).toHaveCount(1)
    await expect(text('Available in Moscow only')).toBeVisible()
  })

  test('with no tiles, says how to add them; a cluster opens, and a pin leads to hours and a call', async ({
    phone,
    page,
    backend,
  }) => {
    const { button, text } = screenOf(page)
    await openPharmacies(backend)
    await page.route('**/map/**', route => route.fulfill({ status: 404 }))
    await phone.open()
    await phone.go('Pharmacies')
    await expect(text('npm run map')).toBeVisible()

    await pressFirst(page, 'daytime')
    await expect(page.getByRole('dialog')).toHaveText(/Мензурка.*ул\. Арбат.*110\sm.*Every day08:00–22:00/)
    const dialling = page.evaluate(
      () =>
        new Promise(resolve =>
          globalThis.navigation.addEventListener('navigate', event => {
            event.preventDefault()
            resolve(event.destination.url)
          }),
        ),
    )
    await button('+7 (400) 000-00-11 Call').click()
    expect(await dialling).toBe('tel:+74000000011')
    await button('Close').click()

    await page.evaluate(() => void globalThis.previewMap.setZoom(8))
    await expectDrawn(page, 'clusters').toMatchObject([{ point_count: 3 }])
    await pressFirst(page, 'clusters')
    await expectDrawn(page, 'daytime').not.toEqual([])
    await page.getByRole('checkbox', { name: 'Open 24h' }).click()
    await expectDrawn(page, 'always').toHaveLength(1)
    await button('List').click()
    await expect(button(/Аптека/)).toHaveText([/Тверская.*Open 24h/])
  })
})

test('with location refused, a district or an address says what is near', async ({ phone, page, backend }) => {
  const { button } = screenOf(page)
  await openPharmacies(backend)
  await importDistrict(backend, 'Басманный', INVENTED_PHARMACIES[2])
  await phone.open()
  await phone.go('Pharmacies')
  await button('List').click()

  await button(/No access to your location/).click()
  await button('Басманный').click()
  await expect(button(/Аптека/)).toHaveText([/Мясницкая.*\d\sm$/, /Тверская/, /Арбат/])

  await phone.restart()
  await phone.go('Pharmacies')
  await button('List').click()
  await button('Басманный').click()
  await page.getByRole('searchbox', { name: 'Metro, district or address' }).fill('улица Арбат, д. 5')
  await page.getByRole('dialog').getByRole('button', { name: /Арбат/ }).click()
  await expect(button(/Аптека/)).toHaveText([/Арбат/, /Тверская/, /Мясницкая/])
})
