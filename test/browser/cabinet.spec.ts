import { SAMPLE_PACKS, sampleDay } from '../../dev/sample-data/packs'
import { importSamplePacks, putInCabinet, screenOf } from './support/packs'
import { expect, test } from './support/test'

const { approved, expired, expiring, bottle } = SAMPLE_PACKS
const drops = { ...expired, expiry: sampleDay(400) }
const scheduleFor = (itemId: string, dose: number) => ({
  id: 'schedule',
  itemId,
  dose,
  times: ['09:00'],
  pattern: 'daily',
  startDate: sampleDay(2),
  remind: false,
  state: 'active',
})

test.beforeEach(async ({ phone }) => {
  await phone.setTime(`${sampleDay(0)}T12:00:00+03:00`)
  await phone.signIn()
})

test('an empty cabinet asks for a scan, and takes a medicine typed offline', async ({ phone, page }) => {
  const { button, field, text } = screenOf(page)
  await phone.go('Cabinet')
  await expect(text('Your cabinet is empty — scan a pack to start')).toBeVisible()
  await expect(button('Scan a pack')).toBeVisible()

  await phone.goOffline()
  await button('Add manually').click()
  await field('Expiry').fill('13.2060')
  await button('Save').click()
  await expect(page.getByRole('alert')).toHaveText([/Enter the name/, /Enter a number/, /Enter a date/])
  await field('Name').fill('Зелёнка')
  await field('Pack quantity').fill('30')
  await expect(field('Remaining quantity')).toHaveValue('30')
  await expect(field('Low stock at')).toHaveValue('6')
  await field('Remaining quantity').fill('12,5')
  await field('Expiry').fill('02.2060')
  await expect(text('Use by 29 February 2060')).toBeVisible()
  await button('Save').click()
  await expect(button(/Зелёнка/)).toBeVisible()

  await phone.restart()
  await phone.go('Cabinet')
  await expect(button(/Зелёнка.*12\.5\stablets.*29\.02\.2060/)).toBeVisible()
})

test('a typed name brings suggestions that fill the form', async ({ phone, page, backend }) => {
  const { button, field } = screenOf(page)
  await importSamplePacks(backend)
  await phone.go('ItemEdit')
  await field('Name').fill('бронх')
  await button(/Бронхолея/).click()
  await expect(field('Remaining quantity')).toHaveValue('100')
  await button('Save').click()
  await expect
    .poll(() => phone.call('getRecords', 'cabinet'))
    .toMatchObject([{ productId: bottle.product.id, gtin: bottle.product.gtin, unit: 'ml', source: 'manual' }])
})

test('filters, searches and sorts', async ({ phone, page }) => {
  const { button, choice } = screenOf(page)
  const cards = button(/Use by/)
  await putInCabinet(phone, approved, { counted: 4 })
  for (const pack of [expired, expiring, bottle]) await putInCabinet(phone, pack)
  await phone.go('Cabinet')
  await expect(cards).toHaveText([/Бронхолея/, /Велоран/, /Дермавель/, /Ринолея/])

  await choice('Expiring soon').click()
  await expect(cards).toHaveText([/Дермавель.*Expires in/])
  await choice('Expired').click()
  await expect(cards).toHaveText([/Ринолея.*Expired/])
  await choice('Low stock').click()
  await expect(cards).toHaveText([/Велоран.*Low stock/])

  await choice('All').click()
  await button('Sort').click()
  await choice('Soonest to expire').click()
  await expect(cards).toHaveText([/Ринолея/, /Дермавель/, /Велоран/, /Бронхолея/])
  await button('Search the cabinet').click()
  await page.getByRole('searchbox').fill('ТЕМБРОК')
  await expect(cards).toHaveText([/Бронхолея/])
})

test('a dose taken while the form is open is not undone by saving it', async ({ phone, page }) => {
  const { button, field } = screenOf(page)
  const itemId = await putInCabinet(phone, approved)
  await phone.go('Cabinet')
  await button(/Велоран/).click()
  await field('Name').fill('For headaches')
  const now = await page.evaluate(() => new Date().toISOString())
  await phone.call('saveRecord', 'doses', { id: 'dose', itemId, dueAt: now, actedAt: now, status: 'taken', amount: 2 })
  await expect(field('Remaining quantity')).toHaveValue('18')

  await phone.go('Home')
  await page.getByRole('alertdialog').getByRole('button', { name: 'Keep editing' }).click()
  await button('Save').click()
  await expect(button(/For headaches.*18\stablets/)).toBeVisible()
  expect(await phone.call('getRecord', 'cabinet', itemId)).toMatchObject({ counted: 20 })
})

test('counting in drops asks for the scheduled dose anew, and the next pack inherits it', async ({ phone, page }) => {
  const { button, choice, field, text } = screenOf(page)
  const itemId = await putInCabinet(phone, drops, { counted: 5 })
  await phone.call('saveRecord', 'schedules', scheduleFor(itemId, 0.1))
  await phone.go('ItemEdit', { itemId })
  await button('Unit: ml').click()
  await choice('drops').click()
  await expect(field('Pack quantity')).toHaveValue('200')
  await field('Pack quantity').fill('250')
  await expect(field('Remaining quantity')).toHaveValue('125')

  await button('Save').click()
  await expect(text('A dose is above 0')).toBeVisible()
  await field('Dose in place of 0.1 ml').fill('2')
  await button('Save').click()
  await expect(field('Name')).toBeHidden()
  expect(await phone.call('getRecords', 'schedules')).toMatchObject([{ dose: 2, state: 'active' }])

  await phone.go('ItemEdit', { pack: { gtin: drops.product.gtin, product: drops.product } })
  await expect(button('Unit: drops')).toBeVisible()
  await expect(field('Remaining quantity')).toHaveValue('250')
})

test('a pack is counted as the last one was, though that was used up and deleted', async ({ phone, page }) => {
  const { button, field } = screenOf(page)
  await phone.go('ItemEdit', { itemId: await putInCabinet(phone, drops, { unit: 'drop', packQty: 250, counted: 0 }) })
  await button('Delete medicine').click()
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()
  await expect(field('Name')).toBeHidden()

  await phone.restart()
  await phone.go('ItemEdit', { pack: { gtin: drops.product.gtin, product: drops.product } })
  await expect(button('Unit: drops')).toBeVisible()
  await expect(field('Pack quantity')).toHaveValue('250')
})

test('deleting a medicine asks about its schedules', async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  await phone.call('saveRecord', 'schedules', scheduleFor(await putInCabinet(phone, approved), 1))
  await phone.go('Cabinet')
  await button(/Велоран.*20\stablets · 22 days/).click()
  await button('Delete medicine').click()
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Delete/ })
    .first()
    .click()
  await expect(text('Your cabinet is empty')).toBeVisible()
  expect(await phone.call('getRecords', 'schedules')).toEqual([])
})

test('an opened pack is split off, expires sooner and moves to another cabinet', async ({ phone, page }) => {
  const { button, choice, field, text } = screenOf(page)
  const cards = button(/Use by/)
  await putInCabinet(phone, bottle, { counted: 300 })
  await phone.go('Cabinet')
  await cards.click()
  await button(/^Opened on/).click()
  await button('Done').click()
  await field('Shelf life after opening, days').fill('28')
  await expect(text('will be listed apart')).toBeVisible()
  await button('Save').click()
  await expect(cards).toHaveText([/Expires in 2\d days.*Opened.*100\sml/, /200\sml/])

  await button('Cabinets').click()
  await button('Add a cabinet').click()
  await choice('Car').click()
  await button('Save').click()
  await button(/^Home cabinet/).click()
  await button(/Opened/).click()
  await button('Kept in: Home cabinet').click()
  await choice('Car').click()
  await button('Save').click()
  await expect(cards).toHaveText([/200\sml/])
  await choice('Car').click()
  await expect(cards).toHaveText([/Car.*100\sml/])

  await button('Cabinets').click()
  await button('Edit Car').click()
  await button('Delete cabinet').click()
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click()
  await expect(button(/^Home cabinet/)).toContainText('2 medicines')
})
