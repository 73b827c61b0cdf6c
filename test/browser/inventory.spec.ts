import type { Page } from '@playwright/test'
import { range } from 'es-toolkit'
import { batchCodeOf, ean13Of, markingCodeOf } from '../../dev/barcodes'
import { drawFlap } from '../../dev/flaps'
import { SAMPLE_PACKS, UNKNOWN_BARCODE } from '../../dev/sample-data/packs'
import { printForm } from '../support/print'
import { joinFamily } from './support/family'
import { importLetter, importSamplePacks, putInCabinet, screenOf } from './support/packs'
import { filesOn } from './support/photos'
import { expect as expectSoon, test } from './support/test'

const { approved, recalled, bottle } = SAMPLE_PACKS
const READINGS = '**/api/print-readings'
const expect = expectSoon.configure({ timeout: 30_000 })
const flapOf = (pack: Parameters<typeof drawFlap>[0]) => drawFlap(pack, { width: 620 })

/** Stands in for the reader, where a test needs a certain misreading or no wait. Gives the list of its calls. */
async function readAs(page: Page, ...readings: object[]) {
  const calls: string[] = []
  await page.route(READINGS, route => {
    const reading = readings[calls.push(route.request().url()) - 1]
    return route.fulfill({ json: { ...reading, photo: { width: 640, height: 480 } } })
  })
  return calls
}

test.beforeEach(async ({ backend, phone }) => {
  await importSamplePacks(backend)
  await phone.signIn()
})

test('thirty packs take at most 60 taps and 50 typed characters', async ({ phone, page, camera, backend }) => {
  test.slow()
  const { button, choice, field, text } = screenOf(page)
  const samples = Object.values(SAMPLE_PACKS)
  const packs = range(30).map(
    number => samples[number] ?? { ...samples[number % samples.length], batch: `${number}0325` },
  )
  await backend.guest.post('/print-readings', printForm(await flapOf(approved)))
  await page.evaluate(() => {
    globalThis.effort = { pointerdown: 0, input: 0 }
    for (const event of ['pointerdown', 'input'])
      globalThis.addEventListener(event, () => globalThis.effort[event]++, true)
  })

  await button(/^Scan/).click()
  await choice('Fill the cabinet').click()
  for (const pack of packs) {
    await camera.show(await flapOf(pack))
    if (pack === approved) await button('Send and read').click()
    await expect(field('Batch number')).toHaveValue(pack.batch)
    await expect(page.getByRole('img', { name: /as printed/ })).toHaveCount(2)
    await expect(page.getByRole('dialog')).not.toContainText(/Approved|No recall/)
    if (pack === recalled) await expect(page.getByRole('dialog')).toContainText('Batch recalled')
    if (pack.gtin === SAMPLE_PACKS.twoProducts.gtin) await choice(/^Микозель/).click()
    await button('Confirm and save').click()
    await expect(page.getByRole('status')).toContainText(`Added: ${pack.product.tradeName}`)
  }
  await button('Done (30)').click()
  for (const tile of [/^30Added$/, /^0Already/, /^3Expired$/, /^2Recalled/]) await expect(text(tile)).toBeVisible()
  await button('Done').click()

  const { pointerdown: taps, input: typed } = await page.evaluate(() => globalThis.effort)
  expect({ taps, typed }).toEqual({ taps: 38, typed: 0 })
  const saved = packs.map(({ product, batch, expiry }) =>
    expect.objectContaining({ productId: product.id, batch, expiry, counted: product.packQty }),
  )
  expect(await phone.call('getRecords', 'cabinet')).toEqual(expect.arrayContaining(saved))
  await expect.poll(() => filesOn(phone)).toEqual([])
})

test('no picture is sent before consent, or after it is withdrawn', async ({ phone, page, camera }) => {
  const { banner, button, field } = screenOf(page)
  const sent = await readAs(page, { batch: approved.batch })
  await camera.show(markingCodeOf(approved))
  await phone.go('Scanner')
  await expect.poll(() => filesOn(phone)).toEqual([expect.stringContaining('scratch')])
  expect(sent).toEqual([])
  await button('Send and read').click()
  await expect(field('Batch number')).toHaveValue(approved.batch)
  await button('Check').click()
  await expect(banner('Approved')).toBeVisible()
  await expect.poll(() => filesOn(phone)).toEqual([])

  await phone.go('Settings')
  await page.getByRole('switch', { name: 'Read packs from a photo' }).uncheck()
  await camera.show(markingCodeOf(bottle))
  await phone.go('Scanner')
  await expect(field('Batch number')).toBeFocused()
  expect([sent.length, await filesOn(phone)]).toEqual([1, []])
})

test('a Б read as 5 cannot hide a recall', async ({ phone, page, camera, backend }) => {
  const { button, choice } = screenOf(page)
  await importLetter(backend, { ...approved, batch: 'Б120325' })
  await readAs(page, { batch: '5120325' })
  await camera.show(markingCodeOf(approved))
  await phone.go('Scanner', { intent: 'add' })
  await button('Send and read').click()
  await expect(choice(/^5120325/)).not.toBeChecked()
  await button('Confirm and save').click()
  await expect(page.getByRole('alert')).toHaveText('Choose the number that is on the pack')
  await choice(/^Б120325/).click()
  await button('Confirm and save').click()
  await expect(page.getByRole('status')).toContainText('Recalled')

  await button('Undo').click()
  await expect.poll(() => phone.call('getRecords', 'cabinet')).toEqual([])
})

test('the print on another side is photographed again', async ({ phone, page, camera }) => {
  const { button, field, text } = screenOf(page)
  await readAs(page, {}, { batch: 'A1', expiry: '2030-01-31' })
  await camera.show(ean13Of(approved))
  await phone.go('Scanner')
  await button('Send and read').click()
  await expect(text('The batch was not read')).toBeVisible()
  await field('Expiry').fill('0529')
  await button('Photograph the print').click()
  await button('Read it').click()
  await expect(field('Batch number')).toHaveValue('A1')
  await expect(field('Expiry')).toHaveValue('0529')

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click()
  await page.getByRole('alertdialog').getByRole('button').first().click()
  await expect.poll(() => filesOn(phone)).toEqual([])
})

test('a refused or unanswered picture leaves the sheet ready for typing', async ({ phone, page, camera }) => {
  const { button, field, text } = screenOf(page)
  const replies = [413, 415, 429, 503, 200, undefined]
  await phone.call('setPrintConsent', true)
  await phone.go('Scanner', { intent: 'add' })
  for (const [number, status] of replies.entries()) {
    await page.route(READINGS, route => status && route.fulfill({ status, body: '<h1>No</h1>' }))
    await camera.show(markingCodeOf(number % 2 ? approved : bottle))
    await expect(text(status ? 'The batch was not read' : 'Reading the print').last()).toBeVisible()
    await field('Batch number').fill(`T${number}`)
    await button('Confirm and save').click()
    await expect(button(`Done (${number + 1})`)).toBeVisible()
  }
})

test('offline, a pack is typed into the same sheet, and is checked later', async ({ phone, page, camera }) => {
  const { button, field, text } = screenOf(page)
  await phone.goOffline()
  await camera.show(markingCodeOf({ gtin: UNKNOWN_BARCODE }))
  await phone.go('Scanner', { intent: 'add' })
  await field('Expiry').fill('13.29')
  await button('Confirm and save').click()
  await expect(page.getByRole('alert')).toHaveText([/name/, /batch/, /date/, /number/])
  const entries = { 'Medicine name': 'Мята', 'Batch number': 'M1', Expiry: '0535', 'Left in it': '7,5' }
  for (const [name, value] of Object.entries(entries)) await field(name).fill(value)
  await button('Confirm and save').click()
  await button('Done (1)').click()
  await expect(text('Not checked yet: 1')).toBeVisible()
  expect(await phone.call('getRecords', 'cabinet')).toMatchObject([{ counted: 7.5, expiry: '2035-05-31' }])

  await phone.goOnline()
  await expect(button(/Мята.*Not found in registry/)).toBeVisible()
})

test('a pack that an order put in the cabinet does not double the stock', async ({ phone, page, camera }) => {
  const { button, choice, field, text } = screenOf(page)
  const stock = async () => (await phone.call('getRecords', 'cabinet')).map(it => `${it.batch} ${it.counted}`).sort()
  await putInCabinet(phone, approved, { source: 'order', counted: 40 })
  await putInCabinet(phone, bottle, { source: 'order', batch: undefined })
  await camera.show(batchCodeOf(bottle))
  await phone.go('Scanner')
  await button('Add to cabinet').click()
  await page.getByRole('alertdialog').getByRole('button', { name: 'The same pack' }).click()
  await expect(field('Batch')).toHaveValue(bottle.batch)

  await camera.show(batchCodeOf(approved))
  await phone.go('Scanner', { intent: 'add' })
  await expect(text('Your order has already put one like it')).toBeVisible()
  await button('Confirm and save').click()
  await expect(page.getByRole('alert')).toHaveText('Say whether it is the same pack')
  await choice('The same pack').click()
  await button('Confirm and save').click()
  await expect(page.getByRole('status')).toContainText('Already at home')
  expect(await stock()).toEqual([`${approved.batch} 40`, `${bottle.batch} 100`])

  await button('Scan it again').click()
  await choice('Another pack').click()
  await button('Confirm and save').click()
  await expect.poll(stock).toContain(`${approved.batch} 20`)
})

test('a viewer can check a pack, and cannot save it', async ({ backend, phone, secondPhone, camera }) => {
  const { button, choice } = screenOf(secondPhone.page)
  await joinFamily({ backend, phone, secondPhone }, { role: 'viewer' })
  await camera.show(markingCodeOf(approved))
  await secondPhone.go('Scanner', { intent: 'add' })
  await expect(button('Check')).toBeVisible()
  await expect(button(/save|Add to cabinet/).or(choice('Fill the cabinet'))).toHaveCount(0)
})
