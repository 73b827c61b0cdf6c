import type { Order } from '@sklyanka/core'
import { SAMPLE_PACKS, sampleDay, SPARE_BATCH } from '../../dev/sample-data/packs'
import { placeOrder } from '../support/pharmacies'
import { armedNotifications, grantBackgroundRun, notificationsOn } from './support/notifications'
import { inWords, screenOf } from './support/packs'
import {
  type Chain,
  fillCart,
  groupOn,
  openPharmacies,
  pickupCodeOn,
  signInFromMoscow,
  SOLD_EXPIRY,
} from './support/pharmacies'
import { type Phone, TEST_LOGIN } from './support/phone'
import { expect, test } from './support/test'

const DAYS = [1, 2, 3].map(sampleDay)
const onDay = (number: number, time: string) => `${DAYS[number - 1]}T${time}:00+03:00`

let chain: Chain
let reserve: (qty?: number) => Promise<Order>

/** The phone then follows it, as it would one that it had placed itself. */
async function seeOnce(phone: Phone, order: Order) {
  await phone.go('Orders')
  await groupOn(phone.page, `Order ${order.number}`).waitFor()
  await phone.go('Home')
  return order
}

test.beforeEach(async ({ backend, phone }) => {
  await phone.setTime(onDay(1, '15:00'))
  chain = await openPharmacies(backend)
  await signInFromMoscow(phone)
  const buyer = await backend.signIn(TEST_LOGIN)
  const line = { pharmacyId: chain.ids.tverskaya, productId: SAMPLE_PACKS.approved.product.id, price: 120.5 }
  reserve = (qty = 1) => placeOrder(buyer, { ...line, qty })
})

test('a ready order that the pharmacy marks collected arrives in the cabinet with batch and expiry', async ({
  phone,
  page,
}) => {
  const { button, field, text } = screenOf(page)
  const order = await seeOnce(phone, await reserve(2))
  await chain.prepare(order.id)
  await phone.returnToApp()
  await button(/is ready to collect/).click()
  await expect(pickupCodeOn(page)).toHaveText(order.pickupCode)
  await expect.poll(() => armedNotifications(page)).toMatchObject([{ text: expect.stringContaining('ends soon') }])

  await chain.sell(order, order.pickupCode)
  await button('Open cabinet').click({ timeout: 30_000 })
  await button(/Велоран.*40\stablets/).click()
  await expect(field('Batch')).toHaveValue(SPARE_BATCH)
  await expect(text(`Use by ${inWords(SOLD_EXPIRY)}`)).toBeVisible()
  await expect(notificationsOn(page)).toHaveText([/collected.*added to your cabinet/])
  await expect.poll(async () => JSON.stringify(await armedNotifications(page))).not.toContain('ends soon')
})

test('each step is told once in the background; offline the code shows until the hold ends', async ({
  phone,
  page,
}) => {
  const notices = notificationsOn(page)
  const order = await seeOnce(phone, await reserve())
  const card = groupOn(page, `Order ${order.number}`)
  await chain.confirm(order.id)
  await grantBackgroundRun(page)
  await expect(notices).toHaveText([/confirmed.*Тверская/])
  await chain.makeReady(order.id, new Date(onDay(3, '15:00')).toISOString())
  await grantBackgroundRun(page)
  await notices.getByText(/: ready/).click()
  await expect(card).toHaveText(/Ready.*Held until \d+ \w+, 15:00/)
  await expect(card.getByRole('button', { name: 'Cancel order' })).toBeHidden()
  await grantBackgroundRun(page)
  await expect(notices).toHaveCount(0)

  await phone.goOffline()
  await phone.restart()
  await phone.go('Orders')
  await expect(pickupCodeOn(page)).toHaveText(order.pickupCode)
  await expect(screenOf(page).text('Pickup codes work offline')).toBeVisible()
  await phone.setTime(onDay(3, '12:01'))
  await expect(notices).toHaveText([/ends soon.*Collect it by \d+ \w+, 15:00/])
  await phone.setTime(onDay(3, '15:01'))
  await expect(card).toContainText('Expired')
  await expect(pickupCodeOn(page)).toBeHidden()
})

test('an order placed on another phone is found in the background within half a day', async ({ phone, page }) => {
  await phone.go('Orders')
  await expect(screenOf(page).text('No orders yet')).toBeVisible()
  await phone.go('Home')
  await chain.prepare((await reserve()).id)
  await phone.setTime(onDay(2, '03:30'))
  await grantBackgroundRun(page)
  await expect(screenOf(page).button(/is ready to collect/)).toBeVisible()
})

test('cancels an order unless it became ready first, and says why others were rejected', async ({ phone, page }) => {
  const { text } = screenOf(page)
  const [ignored, refused, late, unwanted] = [await reserve(), await reserve(3), await reserve(), await reserve()]
  const cardOf = ({ number }: Order) => groupOn(page, `Order ${number}`)
  const sure = page.getByRole('alertdialog').getByRole('button', { name: 'Cancel order' })
  await chain.reject(refused.id, 'Нужен рецепт')
  await phone.go('Orders')

  await cardOf(unwanted).getByRole('button', { name: 'Cancel order' }).click()
  await sure.click()
  await expect(cardOf(unwanted)).toContainText('Cancelled')

  await cardOf(late).getByRole('button', { name: 'Cancel order' }).click()
  await chain.prepare(late.id)
  await sure.click()
  await expect(text('can no longer be cancelled')).toBeVisible()
  await expect(cardOf(late)).toContainText('Ready')

  await phone.setTime(onDay(2, '16:00'))
  await expect(cardOf(ignored)).toHaveText(/Rejected.*did not answer/)
  await expect(cardOf(refused)).toHaveText(/Rejected.*Нужен рецепт/)
  await cardOf(refused).getByRole('button', { name: 'Order again' }).click()
  await expect(groupOn(page, 'Packs of Велоран')).toContainText('3')
})

test('Home tells of a rejection, and ordering again leads to another pharmacy', async ({ phone, page }) => {
  const { button, text } = screenOf(page)
  await fillCart(phone, SAMPLE_PACKS.approved)
  await button(/Confirm reservation · 100/).click()
  await expect(text('Waiting for the pharmacy')).toBeVisible()
  await phone.go('Home')
  const [{ id }] = await chain.orders('pending')
  await chain.confirm(id)
  await chain.reject(id, 'Упаковка повреждена')
  await phone.returnToApp()
  await expect(text(/Order \d+ was rejected/)).toBeVisible()

  await button('Order elsewhere').click()
  await expect(groupOn(page, 'Proposed basket')).toHaveText(/rejected your order is left out.*Тверская/)
  await button(/Confirm reservation · 120/).click()
  await expect(text('Waiting for the pharmacy')).toBeVisible()
  await phone.go('Home')
  await expect(page.getByText(/was rejected/)).toHaveCount(0)
})

test('the list says what is in an order, and keeps what the pharmacy left out', async ({ phone, page }) => {
  const { button } = screenOf(page)
  const { product } = SAMPLE_PACKS.approved
  const line = page.getByRole('checkbox', { name: /Велоран/ })
  await phone.call('saveRecord', 'purchases', {
    id: 'a',
    name: 'Велоран',
    productId: product.id,
    packs: 3,
    bought: false,
  })
  await phone.call('syncNow')
  const order = await seeOnce(phone, await reserve(3))
  await phone.go('Purchases')
  await expect(line).toContainText('In an order')
  await expect(button(/in the cart/)).toBeHidden()

  await chain.prepare(order.id)
  await chain.sell({ ...order, lines: [{ productId: product.id, qty: 1 }] }, order.pickupCode)
  await button('My orders').click()
  await expect(groupOn(page, `Order ${order.number}`)).toHaveText(/120.*1\spack.*Not handed over.*Велоран.*2\spacks/)
  await phone.go('Purchases')
  await expect(line).toHaveText(/Велоран2\spacks$/)

  const [pack] = await phone.call('getRecords', 'cabinet')
  await phone.call('commitChanges', [{ kind: 'cabinet', edit: pack, set: { counted: 60 } }])
  await phone.call('syncNow')
  await expect(line).not.toBeChecked()

  const rest = await reserve(2)
  await chain.prepare(rest.id)
  await chain.sell(rest, rest.pickupCode)
  await phone.call('syncNow')
  await expect(line).toBeChecked()
  await expect(button(/scan/i)).toHaveCount(0)
})
