import { csvText, PRODUCT_HEADER, productRow } from '../../dev/sample-data/import-files'
import { SAMPLE_PACKS, sampleDay, sampleProduct } from '../../dev/sample-data/packs'
import { GENERICS, importGenerics } from '../support/generics'
import { screenOf } from './support/packs'
import {
  type Chain,
  fillCart,
  groupOn,
  ON_THE_ARBAT,
  openPharmacies,
  importDistrict,
  selling,
  signInFromMoscow,
} from './support/pharmacies'
import { expect, test } from './support/test'

const { approved, recalled } = SAMPLE_PACKS
const IN_KAZAN = { latitude: 55.79, longitude: 49.12 }
const IN_KHIMKI = { latitude: 55.889, longitude: 37.445 }
let chain: Chain

test.use(ON_THE_ARBAT)
test.beforeEach(async ({ backend, phone }) => {
  chain = await openPharmacies(backend)
  await phone.open()
})

test('with the city set to Kazan there is no order button, even on a phone that is in Moscow', async ({
  phone,
  page,
}) => {
  const { button, choice, text } = screenOf(page)
  await phone.signIn()
  await phone.go('Settings')
  await button('City Not chosen').click()
  await choice('Kazan').click()
  await expect(button('City Kazan')).toBeVisible()

  for (const open of [
    () => phone.go('PharmacySearch'),
    () => phone.go('PharmacySearch', { productId: approved.product.id }),
    () => fillCart(phone, approved),
  ]) {
    await open()
    await expect(text('Available in Moscow only')).toBeVisible()
    await expect(button(/cart|reserv|order/i)).toHaveCount(0)
  }

  await button('Change city').click()
  await choice(/Use my location/).click()
  await expect(button(/Confirm reservation · 100/)).toBeVisible()
})

test('a city found by location follows the phone, and a guest takes it into the account', async ({
  phone,
  page,
  context,
}) => {
  const { button, text } = screenOf(page)
  await context.setGeolocation(IN_KAZAN)
  await phone.go('PharmacySearch')
  await expect(text('Your city: Kazan')).toBeVisible()

  await context.setGeolocation(ON_THE_ARBAT.geolocation)
  await phone.restart()
  await phone.go('PharmacySearch')
  await expect(text('Compare prices in Moscow')).toBeVisible()

  const saving = page.waitForRequest(request => request.method() === 'PUT' && request.url().endsWith('/me'))
  await phone.signIn()
  expect((await saving).postDataJSON()).toEqual({ city: 'moscow' })
  await phone.go('Settings')
  await expect(button('City Moscow, by location')).toBeVisible()
})

test('a guest compares offers by price and distance, and the position stays on the phone', async ({ phone, page }) => {
  const { button, choice, text } = screenOf(page)
  const sent: string[] = []
  page.on('request', request => sent.push(request.url() + request.postData()))
  await phone.go('PharmacySearch', { query: 'велоран' })
  await button(/^Велоран/).click()

  const offers = button(/in stock/)
  await expect(offers).toHaveText([
    /Мясницкая.*100\s₽5\s₽ per tablet.*3\skm2 in stock20\stablets.*Ясеньфарм/,
    /Тверская.*120\.50\s₽6\.03\s₽ per tabletOpen 24h.*1\.7\skm/,
    /Арбат.*140\s₽.*110\sm/,
  ])
  await expect(text('Consult your doctor')).toBeVisible()
  await choice('By distance').click()
  await expect(offers).toHaveText([/Арбат/, /Тверская/, /Мясницкая/])
  await page.getByRole('checkbox', { name: 'Open 24h' }).click()
  await expect(offers).toHaveText([/Тверская/])

  await offers.click()
  await expect(page.getByRole('dialog')).toContainText(/in stock.*pdated/)
  await button(/Pick up here/).click()
  await phone.signIn()
  await expect(choice(/My choice/)).toBeChecked()
  await button(/Confirm reservation · 120\.50/).click()
  await expect(text('Waiting for the pharmacy')).toBeVisible()
  expect(sent.filter(request => /55\.75\d\d|37\.59\d\d/.test(request))).toEqual([])
})

test('tells a pack that nobody sells from offers that failed to load', async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  await page.route('**/api/offers?*', route => route.fulfill({ status: 503 }))
  await phone.go('PharmacySearch', { productId: recalled.product.id })
  await expect(text('Could not load this')).toBeVisible()
  await page.unrouteAll()
  await button('Try again').click()
  await expect(text('No pharmacy has this medicine')).toBeVisible()
  await expect(button('Add to cart')).toBeHidden()
  await phone.goOffline()
  await expect(text('Needs internet connection')).toBeVisible()
})

test('the cheapest paracetamol of any maker is in the cart three taps after typing its name', async ({
  phone,
  page,
  backend,
}) => {
  const { button, choice, text } = screenOf(page)
  const { twenty, ten, suffixed, weaker, brand } = GENERICS
  await importGenerics(backend)
  await chain.sendOffers(chain.ids.tverskaya, [
    selling(twenty, 40),
    selling(ten, 15),
    selling(brand, 1),
    selling(weaker, 2),
  ])
  await chain.sendOffers(chain.ids.arbat, [selling(suffixed, 30, 1), selling(ten, 3, 0)])
  await signInFromMoscow(phone)
  await phone.go('PharmacySearch')
  await page.getByRole('searchbox').last().fill('парацетамол')
  await button(/^Парацетамол/)
    .first()
    .click()
  await button(/^500\sмг.*From 15\s₽/).click()
  const offers = button(/\d in stock/)
  await expect(offers).toHaveText([
    /1\s₽ per tablet.*Парацетамол-Норд.*Нордвальд$/,
    /Тверская.*,\u00a0\d.*1\.50\s₽.*Ладомед.*1 more option, at 40/,
  ])
  await button('Add to cart').click()
  await expect(button(/Confirm reservation · 30\s/)).toBeVisible()

  // Nobody has two packs of 30, so the basket takes six of 10.
  await button(/Increase: Packs of/).click()
  await expect(groupOn(page, 'Proposed basket')).toHaveText(/Тверская.*10\stablets90\s₽6\spacks ×\s15\s₽.*Ладомед/)
  await page.getByRole('switch', { name: 'Any maker' }).click()
  await expect(groupOn(page, 'Proposed basket')).toContainText('at most 1 pack')
  await page.getByRole('switch', { name: 'Any maker' }).click()
  await button(/Confirm reservation · 90/).click()
  await expect(text('Waiting for the pharmacy')).toBeVisible()
  await phone.go('Cart')
  await expect(text('Your cart is empty')).toBeVisible()

  await phone.go('PharmacySearch', { productId: ten.id })
  await button('Maker').click()
  await choice(/Ясеньфарм/).click()
  await expect(offers).toHaveText([/40\s₽/])
  await button('Add to cart').click()
  await expect(button(/Confirm reservation · 40/)).toBeVisible()
})

test("a medicine of one strength opens its offers at once, and a pharmacy's sheet has its other packs", async ({
  phone,
  page,
  backend,
}) => {
  const { button, choice } = screenOf(page)
  const fifty = sampleProduct(900, { ...approved.product, packQty: 50 })
  await backend.cli(
    'import',
    'products',
    await backend.writeFile('fifty.csv', csvText([[...PRODUCT_HEADER], productRow(fifty)])),
  )
  await chain.sendOffers(chain.ids.tverskaya, [selling(approved, 120), selling(fifty, 400)])
  await signInFromMoscow(phone)
  await phone.go('PharmacySearch', { query: 'велоран' })
  await button(/^Велоран/).click()
  await button(/Тверская.*1 more option/).click()
  await button(/Pick up here for 400/).click()
  await expect(choice(/My choice/)).toBeChecked()
  await expect(groupOn(page, 'Proposed basket')).toHaveText(/Тверская.*50\stablets400/)
})

test('at night the cart leads to the open pharmacy that was on top, and says when another is closed', async ({
  phone,
  page,
}) => {
  const { button, choice, text } = screenOf(page)
  await phone.setTime(`${sampleDay(1)}T02:00:00+03:00`)
  await signInFromMoscow(phone)
  await phone.go('PharmacySearch', { productId: approved.product.id })
  await page.getByRole('checkbox', { name: 'Open 24h' }).click()
  await expect(button('Near me')).toBeVisible()
  await choice('By distance').click()
  await button('Add to cart').click()
  await expect(groupOn(page, 'Proposed basket')).toHaveText(/Тверская.*Open 24h/)

  await page.getByRole('checkbox', { name: 'Open 24h', checked: true }).click()
  await choice(/Cheapest.*Closed now/).click()
  await expect(text(/Closed now · .*Мясницкая/)).toBeVisible()
})

test("after opening the cart in Khimki, Moscow's buttons come back with the phone", async ({
  phone,
  page,
  context,
  backend,
}) => {
  const { button, text } = screenOf(page)
  await importDistrict(backend, 'Арбат', { lat: 55.75, lon: 37.59 })
  await phone.signIn()
  await phone.call('saveRecord', 'purchases', {
    id: 'a',
    name: 'Велоран',
    productId: approved.product.id,
    packs: 1,
    bought: false,
  })
  await context.setGeolocation(IN_KHIMKI)
  await phone.go('Cart')
  await expect(text('Available in Moscow only')).toBeVisible()

  await context.setGeolocation(ON_THE_ARBAT.geolocation)
  await phone.restart()
  await phone.go('Purchases')
  await expect(button('Put 1 medicine in the cart')).toBeVisible()
})

test('shows the offers of a pharmacy that joins while the app is open', async ({ phone, page }) => {
  const { button } = screenOf(page)
  await phone.go('PharmacySearch', { productId: approved.product.id })
  await expect(button(/in stock/)).toHaveCount(3)
  const { items } = await chain.sendPharmacies([
    { code: 'new', name: 'Новая', address: 'Улица, 1', lat: 55.7, lon: 37.6 },
  ])
  await chain.sendOffers(items[0].id, [selling(recalled, 50)])
  await phone.go('PharmacySearch', { productId: recalled.product.id })
  await expect(button(/in stock/)).toHaveText([/Новая/])
})
