import { INVENTED_PHARMACIES } from '../../dev/partner-simulator'
import { csvText, PRODUCT_HEADER, productRow } from '../../dev/sample-data/import-files'
import { SAMPLE_PACKS, sampleDay, sampleProduct } from '../../dev/sample-data/packs'
import { addPartner } from '../support/pharmacies'
import { sampleSchedule } from '../support/schedule-samples'
import { putInCabinet, screenOf } from './support/packs'
import { signInFromMoscow } from './support/pharmacies'
import { TEST_LOGIN } from './support/phone'
import { expect, test } from './support/test'

const { approved, bottle, expired, expiring } = SAMPLE_PACKS
// The preview draws neither the status bar nor the home bar of a 390 by 844 phone.
const SYSTEM_BARS = 47 + 34

test.describe('in Russian, on a usual phone,', () => {
  test.use({ locale: 'ru-RU', viewport: { width: 390, height: 844 - SYSTEM_BARS } })

  test('the cabinet shows seven packs of seven groups, and the create button covers none', async ({
    phone,
    page,
    backend,
  }) => {
    const { button } = screenOf(page)
    const packs = [...'ABCDJMNR'].map((group, index) => {
      const pack = [approved, bottle, expired, expiring][index % 4]!
      const product = sampleProduct(910 + index, { ...pack.product, tradeName: `Пробол${'абвгдежз'[index]}н` })
      return { ...pack, product, gtin: product.gtin, group }
    })
    const files = {
      products: [PRODUCT_HEADER, ...packs.map(({ product }) => productRow(product))],
      groups: [
        ['tradeName', 'inn', 'form', 'atc', 'dispensing'],
        ...packs.map(({ product, group }) => [product.tradeName, '', product.formName, `${group}01`, '']),
      ],
    }
    for (const [kind, rows] of Object.entries(files))
      await backend.cli('import', kind, await backend.writeFile(`${kind}.csv`, csvText(rows)))
    await phone.signIn()
    await phone.call('saveRecord', 'places', { id: 'car', name: 'Машина', kind: 'car', tint: 'blue' })
    for (const pack of packs) await putInCabinet(phone, pack, { id: pack.group })
    await phone.go('Cabinet')
    await expect(page.getByRole('heading', { name: /^Нервная/ })).toBeInViewport()

    const seventh = button(/до\s\d\d\./).nth(6)
    await expect(seventh).toBeInViewport({ ratio: 1 })
    const [create, tabs] = [await button('Добавить').boundingBox(), await page.getByRole('tablist').boundingBox()]
    expect(create!.y).toBeGreaterThanOrEqual(tabs!.y)
  })
})

test('the headers follow a switch to dark while the app is open', async ({ phone, page }) => {
  const whiteBars = () =>
    page
      .getByRole('main')
      .locator('div')
      .evaluateAll(
        boxes =>
          boxes.filter(
            box => box.clientWidth > 300 && globalThis.getComputedStyle(box).backgroundColor === 'rgb(255, 255, 255)',
          ).length,
      )
  await phone.open()
  for (const screen of ['Home', 'Settings']) {
    await phone.go(screen)
    await page.emulateMedia({ colorScheme: 'light' })
    await expect.poll(whiteBars).toBeGreaterThan(0)
    await page.emulateMedia({ colorScheme: 'dark' })
    await expect.poll(whiteBars).toBe(0)
  }
})

test('a guest sees what each locked screen gives, and gets the screen after signing in', async ({
  phone,
  page,
  backend,
}) => {
  const { button, field, text } = screenOf(page)
  await phone.open()
  for (const [screen, gain] of Object.entries({
    Today: 'Reminders come even offline',
    History: 'A PDF report for the doctor',
    People: 'See whose dose is due',
    Prescriptions: 'Their photos, with your note',
    Purchases: 'See what is running low',
    Orders: 'Pay at the pharmacy',
    Transfer: 'Export them to one file',
    Cabinet: 'Hear if a batch is recalled',
  })) {
    await phone.go(screen)
    await expect(text(gain)).toBeVisible()
  }

  await button('Sign in').click()
  await field('E-mail address').fill(TEST_LOGIN)
  await button('Get a code').click()
  await field('Code').waitFor()
  await field('Code').fill(backend.inbox.codeFor(TEST_LOGIN))
  await button('I agree').click()
  await expect(text('Your cabinet is empty')).toBeVisible()
})

test('the last tick of the day is felt and praised', async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  await phone.setTime(`${sampleDay(0)}T08:50:00+03:00`)
  await phone.signIn()
  const itemId = await putInCabinet(phone, approved)
  await phone.call('saveRecord', 'schedules', sampleSchedule({ itemId, times: ['09:00'], startDate: sampleDay(0) }))
  await phone.go('Today')
  await expect(button(/^Taken/)).toBeVisible()
  await expect(text('Everything is taken')).toBeHidden()
  await button(/^Taken/).click()
  await expect(text('Everything is taken')).toBeVisible()
  expect(await page.evaluate('previewHaptics')).toEqual(['impactMedium'])
})

for (const [reducedMotion, fades] of [
  ['no-preference', true],
  ['reduce', false],
] as const)
  test(`a picture ${fades ? 'fades in' : 'is shown at once under reduced motion'}`, async ({ phone, page }) => {
    await page.emulateMedia({ reducedMotion })
    await page.clock.install()
    await phone.open()
    await page.clock.pauseAt(Date.now() + 600_000)
    await phone.go('Orders')
    const picture = page.locator('div:has(> svg[viewBox="0 0 240 160"])')
    const opacity = () => picture.evaluate(box => Number(globalThis.getComputedStyle(box).opacity))
    await expect.poll(() => page.clock.runFor(16).then(opacity)).toBeGreaterThan(0)
    expect((await opacity()) < 1).toBe(fades)
  })

test('syringes are told apart by volume, and a pack with two barcodes is one row with the offers of both', async ({
  phone,
  page,
  backend,
}) => {
  const { button, text } = screenOf(page)
  const syringes = { ...approved.product, tradeName: 'ТРОМБОВЕЛЬ', strength: '12.50 мг/мл', packQty: 2, unit: 'piece' }
  const products = [900, 901, 902].map(number => sampleProduct(number, syringes))
  const rows = products.map((product, index) => [...productRow(product), index < 2 ? 'шприц 0.2 мл' : 'шприц 0.6 мл'])
  await backend.cli(
    'import',
    'products',
    await backend.writeFile('packs.csv', csvText([[...PRODUCT_HEADER, 'container'], ...rows])),
  )
  const partner = await addPartner(backend)
  const { items } = await partner.sendPharmacies(INVENTED_PHARMACIES.slice(0, 1))
  await partner.sendOffers(items[0]!.id, [{ gtin: products[1]!.gtin, price: 777, inStock: 3 }])

  await signInFromMoscow(phone)
  await phone.go('PharmacySearch', { query: 'тромбовель' })
  await button(/^Тромбовель/).click()
  await expect(button(/12,5 мг\/мл, шприц 0,6 мл/)).toBeVisible()
  await button(/шприц 0,2 мл/).click()
  await button('Add to cart').click()
  await expect(button(/Confirm reservation · 777/)).toBeVisible()
  await expect(text(/шприц 0,2 мл/).first()).toBeVisible()
})

test('a face and purposes hold for every pack of a medicine, and find it offline with the expired last', async ({
  phone,
  page,
}) => {
  const { button, choice, field } = screenOf(page)
  const rows = button(/Use by/)
  await phone.signIn()
  await putInCabinet(phone, approved, { id: 'old', expiry: sampleDay(-5) })
  await putInCabinet(phone, bottle)
  const itemId = await putInCabinet(phone, approved)
  await phone.goOffline()
  await phone.go('ItemEdit', { itemId })
  await button(/^What it is for/).click()
  await page.getByRole('checkbox', { name: 'Throat' }).click()
  await field('Something else').fill('спина')
  await button('Done').click()
  await button(/^Appearance/).click()
  await choice('Heart-shaped tablet').click()
  await choice('Pink').first().click()
  await button('Done').click()
  await button('Save').click()
  await expect(field('Name')).toBeHidden()

  await phone.go('ItemEdit', {
    pack: { gtin: approved.product.gtin, product: approved.product, expiry: approved.expiry },
  })
  await button('Save').click()
  await expect(field('Name')).toBeHidden()
  const packs = (await phone.call('getRecords', 'cabinet')).filter(item => item.productId === approved.product.id)
  expect(packs).toMatchObject(
    Array(3).fill({ face: { shape: 'heart', colour: 'pink' }, purposes: ['throat', 'Спина'] }),
  )

  await phone.go('Cabinet', { query: 'горло' })
  await expect(rows).toHaveText([/Велоран/, /Велоран/, /Велоран.*Expired/])
  await page.getByRole('checkbox', { name: 'Спина' }).click()
  await expect(rows).toHaveCount(3)
})

test('the cabinet’s search opens from the header, and closing it lists everything again', async ({ phone, page }) => {
  const { button } = screenOf(page)
  await phone.signIn()
  for (const pack of [approved, bottle]) await putInCabinet(phone, pack)
  await phone.go('Cabinet')
  await button('Search the cabinet').click()
  await expect(page.getByRole('searchbox', { name: 'Search the cabinet' })).toBeFocused()
  await page.keyboard.insertText('бронх')
  await expect(button(/Use by/)).toHaveText([/Бронхолея/])
  await button('Search the cabinet').click()
  await expect(button(/Use by/)).toHaveCount(2)
})

test('a saved item opens on its overview, and an expired one is not offered for taking', async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  await phone.signIn()
  await phone.go('ItemEdit', { itemId: await putInCabinet(phone, expired) })
  await expect(text('Expired')).toBeInViewport()
  await expect(button('Take now')).toBeHidden()

  await phone.go('ItemEdit', { itemId: await putInCabinet(phone, approved) })
  await expect(text(/^20\stablets$/)).toBeInViewport()
  await button('Take now').click()
  await expect.poll(() => page.evaluate('sklyanka.navigationRef.getCurrentRoute().name')).toBe('AsNeeded')
})
