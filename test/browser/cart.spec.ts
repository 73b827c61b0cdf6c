import type { Route } from '@playwright/test'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { putInCabinet, screenOf } from './support/packs'
import {
  type Chain,
  fillCart,
  groupOn,
  ON_THE_ARBAT,
  openPharmacies,
  selling,
  signInFromMoscow,
} from './support/pharmacies'
import { expect, test } from './support/test'

const { approved, bottle, recalled, secondBrand } = SAMPLE_PACKS
let chain: Chain

const pendingTotals = async () => (await chain.orders('pending')).map(order => order.total).sort()

async function loseReply(route: Route) {
  await route.fetch()
  await route.abort()
}

test.use(ON_THE_ARBAT)
test.beforeEach(async ({ backend, phone }) => {
  chain = await openPharmacies(backend)
  await signInFromMoscow(phone)
})

test('compares the preferences, and reserves at two pharmacies what can be had', async ({ phone, page }) => {
  const { button, choice } = screenOf(page)
  const [basket, only24h] = [groupOn(page, 'Proposed basket'), page.getByRole('checkbox', { name: 'Open 24h' })]
  await fillCart(phone, approved, bottle, recalled)
  await expect(page.getByRole('radio')).toHaveText([
    /Cheapest2 pharmacies · up to 3\skm.*Without 1 medicine300\s₽/,
    /Nearest1 pharmacy · 110\sm.*400\s₽/,
    /A single pharmacy1 pharmacy · 1\.7\skm.*320\.50\s₽/,
  ])
  await expect(basket).toHaveText(/UnavailableКардовель.*Тверская.*Бронхолея.*Мясницкая.*Велоран/)

  await choice(/Nearest/).click()
  await expect(basket).toHaveText(/Арбат.*Велоран.*Бронхолея/)
  await only24h.click()
  await expect(basket).toHaveText(/Тверская.*Велоран.*Бронхолея/)
  await only24h.click()
  await choice(/Cheapest/).click()

  await button(/Confirm reservation · 300/).dblclick()
  await expect(button('Cancel order')).toHaveCount(2)
  expect(await pendingTotals()).toEqual([100, 200])
  await phone.go('Cart')
  await expect(button(/^Remove/)).toHaveAccessibleName('Remove: Кардовель')
})

test('survives a restart with no connection, and never queues an order', async ({ phone, page }) => {
  const { button, choice, text } = screenOf(page)
  await fillCart(phone, approved)
  await button('Increase: Packs of Велоран').click()
  await choice(/Nearest/).click()
  await expect(button(/Confirm reservation · 280/)).toBeVisible()

  await phone.goOffline()
  await phone.restart()
  await phone.go('Cart')
  await expect(groupOn(page, 'Packs of Велоран')).toContainText('2')
  await expect(text('Your cart is saved')).toBeVisible()
  await expect(button(/Confirm reservation/)).toBeHidden()

  await phone.goOnline()
  await expect(button(/Confirm reservation · 280/)).toBeVisible()
  expect(await pendingTotals()).toEqual([])
})

test('a changed price, then changed stock, shows the new basket before anything is reserved', async ({
  phone,
  page,
}) => {
  const sheet = page.getByRole('dialog', { name: 'The basket has changed' })
  const reserve = page.getByRole('button', { name: /Confirm reservation/ }).last()
  await fillCart(phone, approved, approved)
  await expect(reserve).toContainText('200')

  await chain.sendOffers(chain.ids.myasnitskaya, [selling(approved, 110)])
  await reserve.click()
  await expect(sheet).toHaveText(/was 100\s₽, now 110\s₽.*Мясницкая.*Confirm reservation · 220/)

  await chain.sendOffers(chain.ids.myasnitskaya, [selling(approved, 110, 1)])
  await reserve.click()
  await expect(sheet).toHaveText(/only 1 left there.*Тверская.*Confirm reservation · 241/)
  expect(await pendingTotals()).toEqual([])

  await reserve.click()
  await expect.poll(pendingTotals).toEqual([241])
})

test('a reservation whose reply was lost is not doubled, after a restart and an edit', async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  await fillCart(phone, approved, approved)
  await page.route('**/api/orders', loseReply)
  await button(/Confirm reservation · 200/).click()
  await expect(text('No answer from the server')).toBeVisible()

  // The first order holds the last cheap packs, so the second basket leads to another pharmacy.
  await phone.restart()
  await fillCart(phone, bottle)
  await expect(text('Your reservation may have gone through')).toBeVisible()
  await page.route('**/api/orders', route => (route.request().method() === 'POST' ? route.continue() : route.abort()))
  await button(/Confirm reservation · 441/).click()
  await expect(text('Your earlier reservation had gone through')).toBeVisible()
  expect(await pendingTotals()).toEqual([200])

  await page.unrouteAll({ behavior: 'wait' })
  await page.route('**/api/orders', route =>
    route.request().method() === 'POST' ? loseReply(route) : route.continue(),
  )
  await phone.go('Cart')
  await expect(button(/^Remove/)).toHaveAccessibleName('Remove: Бронхолея')
  await button(/Confirm reservation · 200/).click()
  await expect(button('Cancel order')).toHaveCount(2)
  expect(await pendingTotals()).toEqual([200, 200])
})

test('a refused reservation is not announced as made by a cart further down the stack', async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  const reserve = button(/Confirm reservation · 100/)
  await fillCart(phone, approved)
  await expect(reserve).toBeVisible()
  await phone.go('Purchases')
  await expect(text('Nothing to buy')).toBeVisible()
  await fillCart(phone, approved)
  await expect(page.getByText(/Confirm reservation/)).toHaveCount(2)

  await chain.sendOffers(chain.ids.myasnitskaya, [selling(approved, 110)])
  // The sheet that follows fresh offers would hide a toast, so they never come.
  await page.route(/\/api\/offers\?/, () => {})
  await Promise.all([page.waitForRequest(/\/api\/offers\?/), reserve.click()])
  await expect(groupOn(page, 'Proposed basket')).toContainText(/Велоран 200 мг, 20\stablets110\s₽1\spack/)
  expect(await page.getByText('Your reservation did go through').count()).toBe(0)
})

test('says what is at home and what is cheaper, and swaps only when asked', async ({ phone, page }) => {
  const { button } = screenOf(page)
  await putInCabinet(phone, approved, { counted: 12 })
  await putInCabinet(phone, secondBrand, { counted: 5 })
  await fillCart(phone, approved, approved, approved)
  await expect(groupOn(page, 'Велоран')).toHaveText(
    /At home: 12\stablets.*same ingredient: Долнефен 200 мг, 5\stablets/,
  )

  await button(/Cheaper: from 3\s₽ per tablet/).click()
  const sheet = page.getByRole('dialog')
  await expect(sheet).toHaveText(/Ask your doctor or pharmacist.*Велоран.*6\.03\s₽ per tablet.*Долнефен.*150\s₽/)
  await expect(sheet).not.toContainText('Гриппозель')
  await expect(button(/Confirm reservation · 361\.50/)).toBeAttached()

  await button('Swap for 2 packs').click()
  await expect(button(/^Remove/)).toHaveAccessibleName('Remove: Долнефен')
  await button('Undo').click()
  await expect(button(/^Remove/)).toHaveAccessibleName('Remove: Велоран')
  await expect(button(/Confirm reservation · 361\.50/)).toBeVisible()
})

test('a chosen pharmacy stays when the medicine is added again, and says how few it has', async ({ phone, page }) => {
  const { button, choice } = screenOf(page)
  await chain.sendOffers(chain.ids.arbat, [selling(approved, 140, 1)])
  await phone.go('Cart', { add: [{ productId: approved.product.id, packs: 1, pharmacyId: chain.ids.arbat }] })
  await expect(choice(/My choice/)).toBeChecked()
  await fillCart(phone, approved, bottle)
  await expect(choice(/My choice.*340/)).toBeChecked()
  await button('Remove: Бронхолея').click()
  await button('Increase: Packs of Велоран').click()
  await expect(choice(/My choice Only 1 there/)).toBeChecked()
  await expect(groupOn(page, 'Proposed basket')).toContainText('only 1 there')
})

test('answers within 20 seconds when every request hangs', async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  await page.clock.install()
  await fillCart(phone, approved)
  await expect(button(/Confirm reservation/)).toBeVisible()
  await page.route('**/api/**', () => {})
  await phone.call('updateProfile', { expiryWarnDays: 7 })
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000)
  await button(/Confirm reservation/).dispatchEvent('click')
  for (let seconds = 0; seconds < 20; seconds++) await page.clock.runFor(1000)
  await expect(text('Your reservation may have gone through')).toBeVisible()
})
