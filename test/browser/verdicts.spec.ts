import { batchCodeOf, markingCodeOf } from '../../dev/barcodes'
import { SAMPLE_PACKS, SECOND_UNDER_BARCODE, UNKNOWN_BARCODE } from '../../dev/sample-data/packs'
import { notificationsOn } from './support/notifications'
import { importLetter, importSamplePacks, putInCabinet, screenOf } from './support/packs'
import { expect, test } from './support/test'

const { approved, expired, recalled, twoProducts } = SAMPLE_PACKS
const fakes = { ...approved, type: 'Информационное', status: 'фальсифицированное ЛС', reason: '' } as const
const GREENS = /43, 122, 61|58, 148, 78/

async function openCheck(phone, { gtin, batch }) {
  await phone.go('CheckResult', { checkId: await phone.call('askForCheck', { gtin: gtin.padStart(14, '0'), batch }) })
}

test.beforeEach(({ backend }) => importSamplePacks(backend))

test('an approved batch that fakes have copied is amber, with nothing green', async ({ phone, page, backend }) => {
  const { banner, text } = screenOf(page)
  await importLetter(backend, fakes)
  await phone.open()
  await openCheck(phone, approved)
  await expect(banner('May be a fake')).toHaveCSS('background-color', 'rgb(184, 92, 0)')
  for (const fact of [/No\.\sДЕМО-1/, 'Fakes were found', 'The registry approves the batch'])
    await expect(text(fact)).toBeVisible()
  const colours = await page
    .getByRole('main')
    .locator(':visible')
    .evaluateAll(elements =>
      elements.map(element => globalThis.getComputedStyle(element)).map(style => style.color + style.backgroundColor),
    )
  expect(colours.filter(colour => GREENS.test(colour))).toEqual([])
})

test('a letter is worded as a pack would print it', async ({ phone, page, backend }) => {
  const manufacturer = 'Акционерное общество "ЯСЕНЬФАРМ" (АО "ЯСЕНЬФАРМ")'
  const product = { ...approved.product, tradeName: 'ВЕЛОРАН', formName: 'таблетки 0.2 г', manufacturer }
  await importLetter(backend, { ...approved, product })
  await phone.open()
  await openCheck(phone, { ...approved, gtin: UNKNOWN_BARCODE })
  for (const words of [/^Велоран$/, /^таблетки 0,2\sг$/, /^АО\s«Ясеньфарм»$/])
    await expect(screenOf(page).text(words)).toBeVisible()
})

test('an expired pack has no badge of approval, in the recent checks or the cabinet', async ({ phone, page }) => {
  const { banner, button, text } = screenOf(page)
  await phone.signIn()
  await openCheck(phone, expired)
  await expect(banner('Expired')).toBeVisible()
  await phone.go('RecentChecks')
  await expect(button(/Ринолея.*Expired/)).not.toContainText('Approved')
  await phone.go('ItemEdit', { itemId: await putInCabinet(phone, expired) })
  await expect(text('It is checked again')).toBeVisible()
  await expect(text('Approved')).toBeHidden()
})

test('the verdict is that of the medicine which the person picks', async ({ phone, page, backend }) => {
  const { banner, choice } = screenOf(page)
  await importLetter(backend, { ...twoProducts, product: SECOND_UNDER_BARCODE })
  await phone.open()
  await openCheck(phone, twoProducts)
  await expect(banner('Recalled')).toContainText('it does not dissolve as it should')
  await choice(/Микозель/).click()
  await expect(banner('Approved')).toBeVisible()
  await choice(/Флоксарен/).click()
  await expect(banner('Recalled')).toBeVisible()
})

test('a blister is checked by name, and a confirmed letter reaches the second phone', async ({
  phone,
  secondPhone,
  page,
  backend,
}) => {
  const { banner, button, choice, field } = screenOf(page)
  await importLetter(backend, approved)
  await phone.signIn()
  await phone.go('PackEntry', {})
  await choice('By name').click()
  await field('Medicine name').fill('велоран')
  await field('Batch number').fill(`Серия ${approved.batch}`)
  await button('Check').click()
  await button('Mine is another').click()
  await expect(banner('No recall found')).toBeVisible()
  await button('Compare with the letters again').click()
  await expect(banner('Check the letter')).toBeVisible()
  await button('This is my medicine').click()
  await expect(banner('Recalled')).toBeVisible()
  await expect(notificationsOn(page)).toHaveCount(0)

  await button('Add to cabinet').click()
  await expect(field('Name')).toHaveValue('велоран')
  await putInCabinet(phone, approved, {
    gtin: undefined,
    productId: undefined,
    productName: undefined,
    customName: 'Велоран',
  })
  await phone.call('syncNow')
  await secondPhone.signIn()
  await expect(screenOf(secondPhone.page).text('Batch recalled')).toBeVisible()
})

test('with no signal a listed pack is red at once, also after a restart, and any other is pending', async ({
  phone,
  page,
  camera,
}) => {
  const { banner, field, text } = screenOf(page)
  await phone.open()
  await expect.poll(() => phone.call('hasWarningList')).toBe(true)
  await phone.goOffline()
  await phone.restart()
  await camera.show(markingCodeOf(recalled))
  await phone.go('Scanner')
  await expect(text('Some batches are withdrawn')).toBeVisible()
  await field('Batch number').pressSequentially(`${recalled.batch}\n`)
  await expect(banner('Recalled')).toBeVisible()
  await expect(text('saved on the phone')).toBeVisible()
  await openCheck(phone, { ...recalled, batch: 'Z999' })
  await expect(banner('Pending')).toBeVisible()
})

test('pending checks that come back with a caution or a letter reach the person', async ({ phone, page, backend }) => {
  const { banner, button } = screenOf(page)
  await phone.open()
  await phone.goOffline()
  for (const gtin of [approved.gtin, UNKNOWN_BARCODE]) await openCheck(phone, { ...approved, gtin })
  await expect(banner('Pending')).toBeVisible()
  await phone.go('Home')
  await importLetter(backend, fakes)
  await phone.goOnline()
  await expect(notificationsOn(page)).toHaveCount(2)
  for (const card of [/Fake or illegal packs.*Велоран/, /A letter names a medicine/])
    await expect(button(card)).toBeVisible()
  await phone.go('RecentChecks')
  await expect(button(/Batch A1217/)).toHaveText([/Check the letter/, /May be a fake/])
})

test('a server that hangs leaves neither a spinner nor a full green', async ({ phone, page }) => {
  const { banner, button } = screenOf(page)
  await phone.open()
  await openCheck(phone, approved)
  await expect(banner('Approved')).toBeVisible()
  await phone.go('Home')
  await page.route('**/api/checks*', () => undefined)
  await phone.go('RecentChecks')
  await button(/Велоран/).click()
  await expect(banner('Checking again')).toBeVisible()
  await expect(banner('Approved')).not.toHaveCSS('background-color', GREENS)

  await phone.go('Home')
  await openCheck(phone, SAMPLE_PACKS.bottle)
  await expect(banner('Pending')).toBeVisible()
  await expect(button('Add to cabinet')).toBeEnabled()
  await page.route('**/api/checks*', route => route.continue())
  await button('Try again').click()
  await expect(banner('Approved')).toBeVisible()
})

test('signing out names a pending check', async ({ phone, page }) => {
  const { button } = screenOf(page)
  await phone.signIn()
  await phone.goOffline()
  await phone.call('askForCheck', { gtin: approved.product.gtin, batch: 'Z999' })
  await phone.go('Settings')
  await button(/^Sign out/).click()
  await expect(page.getByText(/still pending.*Z999/)).toBeVisible()
})

test('Home names every cabinet that holds a recalled batch', async ({ phone, page }) => {
  await phone.signIn()
  await phone.call('saveRecord', 'places', { id: 'dacha', name: 'Дача', kind: 'dacha', tint: 'green' })
  await putInCabinet(phone, recalled)
  await putInCabinet(phone, recalled, { id: 'second', placeId: 'dacha' })
  await expect(screenOf(page).text(/^Kept in: .+, Дача$/)).toHaveCount(1)
})

test('a typed barcode stays when its medicine is unlinked', async ({ phone, page }) => {
  const { button, field } = screenOf(page)
  await phone.signIn()
  await phone.go('ItemEdit')
  await field('Barcode').fill(recalled.gtin)
  await field('Name').fill('бронхо')
  await button(/^Бронхолея/).click()
  await button(await phone.call('t', 'cabinet.item.unlink')).click()
  await expect(field('Barcode')).toHaveValue(recalled.gtin)
})

test('an expired pack is still expired when its numbers are typed', async ({ phone, page, camera }) => {
  const { banner, button, field } = screenOf(page)
  await phone.open()
  await camera.show(batchCodeOf(expired))
  await phone.go('Scanner')
  await expect(banner('Expired')).toBeVisible()
  // The registry's own expiry must not be what gives the answer.
  await page.route('**/api/checks?*', async route =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), expiry: undefined } }),
  )
  await phone.go('PackEntry', {})
  await field('Barcode').pressSequentially([...expired.gtin].join(' '))
  await field('Batch number').fill(expired.batch)
  await button('Check').click()
  await expect(banner('Approved')).toBeVisible()
  await expect(banner('Expired')).toBeVisible()
})

test.describe('with the camera refused', () => {
  test.use({ permissions: [] })

  test('the form is empty for the next pack', async ({ phone, page }) => {
    const { button, field } = screenOf(page)
    await phone.open()
    await phone.go('Scanner')
    await field('Barcode').fill(approved.gtin)
    await field('Batch number').fill(approved.batch)
    await button('Check').click()
    await button('Scan another pack').click()
    for (const name of ['Barcode', 'Batch number']) await expect(field(name)).toHaveValue('')
  })
})
