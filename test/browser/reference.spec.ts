import type { Page } from '@playwright/test'
import { batchCodeOf } from '../../dev/barcodes'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { FLATTENED_DOSAGE, loadReference, summaryText, VELORAN } from '../support/reference-samples'
import { importSamplePacks, putInCabinet, screenOf } from './support/packs'
import { expect, test } from './support/test'

const { approved, bottle, unknownBatch, secondBrand } = SAMPLE_PACKS

const referenceOf = (page: Page) => ({
  ...screenOf(page),
  search: (query: string) => page.getByRole('searchbox', { name: 'Name or ingredient' }).fill(query),
  openTab: (name: string) => page.getByRole('tab', { name }).click(),
  group: (name: string) => page.getByRole('group', { name }),
  panel: page.getByRole('tabpanel'),
})

test.beforeEach(async ({ backend, phone }) => {
  await importSamplePacks(backend)
  await loadReference(
    backend,
    Object.values(VELORAN),
    Object.values(SAMPLE_PACKS).map(pack => pack.product),
  )
  await phone.open()
})

test('a guest searches in the wrong layout, picks a pack and reads every tab', async ({ phone, page }) => {
  const { search, button, text, openTab, panel, group } = referenceOf(page)
  await phone.go('Reference')
  await search('щщщщщщ')
  await expect(text('Nothing found')).toBeVisible()
  await search('dtkfhfy')
  await expect(text('No exact match')).toBeVisible()
  await expect(text('Consult your doctor')).toBeInViewport()
  await button(/^Велоран.*400/).click()
  await page.getByRole('dialog').getByRole('button', { name: '200 мг' }).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^50\stablets/ })
    .click()

  await expect(panel).toContainText('Source updated 15 September 2025')
  for (const [tab, words] of Object.entries({
    Composition: /велопрофен, 200 мг/,
    Dosage: /Взрослым.*Methods of use.*В одно и то же время/,
    Contraindications: /Возраст до 12 лет/,
    'Manufacturer and country': /Ясеньфарм.*Россия/,
  })) {
    await openTab(tab)
    await expect(panel).toContainText(words)
    await expect(text('Consult your doctor')).toBeInViewport()
  }

  await group('Same active ingredient').getByRole('button').click()
  await expect(panel).toContainText('Долнефен показан')
})

test('forms under one name say their ingredients where those differ', async ({ phone, page, backend }) => {
  const { search, button } = referenceOf(page)
  await loadReference(backend, [{ ...bottle.product, tradeName: 'Велоран' }], [approved.product])
  await phone.go('Reference')
  await search('велоран')
  await button(/^Велоран.*liquid/).click()
  await expect(page.getByRole('dialog')).toContainText(new RegExp(`${approved.product.inn}.*${bottle.product.inn}`))
})

test('a missing section says so, and another strength borrows no text', async ({ phone, page }) => {
  const { openTab, panel, text } = referenceOf(page)
  await phone.go('Monograph', { productId: unknownBatch.product.id })
  await openTab('Contraindications')
  await expect(panel).toContainText('That does not mean there are none')

  await phone.go('Monograph', { productId: VELORAN.stronger.id })
  await expect(text('400 мг · таблетки')).toBeVisible()
  await expect(panel).toContainText('This section is not in the reference')
  await referenceOf(page)
    .group('Another pack has instructions')
    .getByRole('button', { name: /200\sмг/ })
    .click()
  await expect(panel).toContainText('Велоран показан')

  await phone.go('Monograph', { productId: 'none' })
  await expect(text('This medicine is not in the reference')).toBeVisible()
})

test('an entry opened from Check Result can be found and read offline, unlike one never opened', async ({
  phone,
  page,
  camera,
}) => {
  const { search, button, text, panel, group } = referenceOf(page)
  await camera.show(batchCodeOf(approved))
  await phone.go('Scanner')
  await button('Open reference').click()
  await expect(panel).toContainText('Велоран показан')

  await phone.goOffline()
  await phone.restart()
  await phone.go('Reference')
  await expect(group('Recently viewed')).toContainText('Велоран')
  await search('велопроф')
  await expect(text('Needs internet connection')).toBeVisible()
  await group('Saved on this phone').getByRole('button').click()
  await expect(panel).toContainText('Велоран показан')
  await expect(text('could not be checked for updates')).toBeVisible()

  await phone.go('Monograph', { productId: secondBrand.product.id })
  await expect(text('Needs internet connection')).toBeVisible()
  await phone.goOnline()
  await expect(panel).toContainText('Долнефен показан')
})

test("a cabinet's medicine opens offline though never viewed, and is forgotten on sign-out", async ({
  phone,
  page,
}) => {
  const { button, text, panel, group } = referenceOf(page)
  await phone.signIn()
  const itemId = await putInCabinet(phone, bottle)
  await phone.go('Reference')
  await expect(group('In your cabinet')).toContainText('Бронхолея')

  await phone.goOffline()
  await phone.restart()
  await phone.go('ItemEdit', { itemId })
  await button('Open reference').click()
  await expect(panel).toContainText('Бронхолея показан')

  await page.route('**/monograph', route => route.abort())
  await phone.goOnline()
  await phone.call('endLogin')
  await phone.restart()
  await phone.signIn()
  await phone.go('Monograph', { productId: bottle.product.id })
  await expect(text('Needs internet connection')).toBeVisible()
})

test('a summary has contents and a search, and shows no cell of a flattened table', async ({
  phone,
  page,
  backend,
}) => {
  const { button, text, panel, group } = referenceOf(page)
  const properties = `${'Вымышленное свойство.\n'.repeat(150)}Выводится почками.\n${'Иное свойство.\n'.repeat(150)}`
  const summary = summaryText({ dosage: FLATTENED_DOSAGE, properties, day: '2025-10-01' })
  await backend.cli(
    'import',
    'monographs',
    await backend.writeFile('summary.md', summary),
    '--gtin',
    approved.product.gtin,
  )
  await backend.cli(
    'import',
    'groups',
    await backend.writeFile('groups.csv', 'tradeName,inn,form,atc,dispensing\nВелоран,,таблетки,M01,по рецепту'),
  )
  await phone.go('Monograph', { productId: approved.product.id })
  await expect(text('Prescription only')).toBeVisible()

  await button('Contents and search').click()
  await group('Contents').getByRole('button', { name: '4.2. Dosage' }).click()
  await expect(panel.getByRole('heading', { name: 'Дети' })).toBeVisible()
  await expect(panel).toContainText(/This table is in the leaflet.*Не давать более 2 доз/)
  await expect(panel).not.toContainText('6 мл')

  await button('Contents and search').click()
  await page.getByRole('searchbox', { name: 'Find in this entry' }).fill('почки')
  await button(/5\.1\..*Выводится почками/).click()
  await expect(panel.getByText('Выводится почками')).toBeInViewport()

  await phone.signIn()
  await phone.call('updateProfile', { city: 'moscow' })
  await phone.go('PharmacySearch', { productId: approved.product.id })
  await expect(text('Prescription only')).toBeVisible()
})

test("a guest's entry survives signing in, and opens while the connection hangs or is lost", async ({
  phone,
  page,
}) => {
  const { search, button, panel, group } = referenceOf(page)
  await phone.go('Monograph', { productId: approved.product.id })
  await expect(panel).toContainText('Велоран показан')
  await phone.signIn()
  await phone.go('Reference')
  await search('долнефен')
  await expect(button(/Долнефен/)).toBeVisible()

  await page.route('**/products?q=*', () => undefined)
  await search('велора')
  await expect(group('Saved on this phone')).toContainText('Велоран')
  await expect(button(/Долнефен/)).toBeHidden()

  await page.unroute('**/products?q=*')
  await search('велоран')
  await expect(button(/^Велоран.*200.*400/)).toBeVisible()
  await phone.goOffline()
  await button(/^Велоран.*200.*400/).click()
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Велоран/ })
    .click()
  await expect(panel).toContainText('Велоран показан')
})

test('the cabinet is divided by ATC group and the cart marks a prescription, offline too', async ({
  phone,
  page,
  backend,
}) => {
  const { button, group } = referenceOf(page)
  const register =
    'tradeName,inn,form,atc,dispensing\nВелоран,,таблетки,M01,по рецепту\nБронхолея,,сироп,R05,без рецепта'
  await backend.cli('import', 'groups', await backend.writeFile('groups.csv', register))
  await phone.signIn()
  await phone.call('updateProfile', { city: 'moscow' })
  for (const pack of [secondBrand, bottle, approved]) await putInCabinet(phone, pack)
  const grouped = /Bones, muscles and joints.*Велоран.*Respiratory system.*Бронхолея.*No group.*Долнефен/
  await phone.go('Cabinet')
  await expect(page.getByRole('main')).toContainText(grouped)
  await phone.go('Monograph', { productId: approved.product.id })
  await button('Add to list').click()
  await phone.go('Purchases')
  await button(/cart|Reserve/)
    .first()
    .click()
  await phone.go('Cart')
  await expect(group('Велоран').first()).toContainText('Prescription only')

  await phone.goOffline()
  await phone.restart()
  await phone.go('Cabinet')
  await expect(page.getByRole('main')).toContainText(grouped)
})
