import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { screenOf } from './support/packs'
import { fillCart, ON_THE_ARBAT, openPharmacies } from './support/pharmacies'
import { expect, test } from './support/test'

const { approved, recalled } = SAMPLE_PACKS
const IN_KAZAN = { latitude: 55.79, longitude: 49.12 }

test.use(ON_THE_ARBAT)
test.beforeEach(async ({ backend, phone }) => {
  await openPharmacies(backend)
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
    /Мясницкая.*100\s₽5\s₽ per tablet.*3\skm2 in stock.*pdated/,
    /Тверская.*120\.50\s₽6\.03\s₽ per tabletOpen 24h.*1\.7\skm/,
    /Арбат.*140\s₽.*110\sm/,
  ])
  await expect(text('Consult your doctor')).toBeVisible()
  await choice('By distance').click()
  await expect(offers).toHaveText([/Арбат/, /Тверская/, /Мясницкая/])
  await page.getByRole('checkbox', { name: 'Open 24h' }).click()
  await expect(offers).toHaveText([/Тверская/])

  await offers.click()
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
  await expect(text('No pharmacy has this pack')).toBeVisible()
  await expect(button('Add to cart')).toBeHidden()
  await phone.goOffline()
  await expect(text('Needs internet connection')).toBeVisible()
})
