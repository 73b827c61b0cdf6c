import {
  HOUR_MS,
  isOrderOpen,
  MINUTE_MS,
  ORDER_STATES,
  partnerOrderSchema,
  toInstant,
  type OrderState,
} from '@sklyanka/core'
import { sortBy } from 'es-toolkit'
import { handOverAll } from '../../../dev/partner-simulator'
import { SAMPLE_PACKS } from '../../../dev/sample-data/packs'
import {
  addPartner,
  openPharmacy,
  placeOrder,
  signInBuyer,
  startServerWithProducts,
} from '../../../test/support/pharmacies'
import type { TestServer } from '../../../test/support/server'
import { reservations } from '../offers/tables'
import { ORDER_OUTLIVES_BUYER_MS } from './lifecycle'
import { orders } from './tables'

const { product, gtin } = SAMPLE_PACKS.approved
const pack = { productId: product.id, qty: 1, batch: 'B1', expiry: '2099-05-31' }

let server: TestServer
beforeAll(async () => {
  server = await startServerWithProducts()
  server.clock.set(new Date())
})
afterAll(() => server.stop())

const inHours = (hours: number) => toInstant(server.clock.now().getTime() + hours * HOUR_MS)

/** An order for 3 of a pharmacy's 5 packs. */
async function orderThatIs(state: OrderState) {
  const shop = await openPharmacy(server)
  const { partner } = shop
  const buyer = await signInBuyer(server)
  const order = await placeOrder(buyer, { ...shop.line, qty: 3 })

  if (state === 'cancelled') await buyer.delete(`/orders/${order.id}`)
  else if (state === 'rejected') await partner.reject(order.id, 'Упаковка повреждена')
  else if (state !== 'pending') await partner.confirm(order.id)
  if (['ready', 'collected', 'expired'].includes(state)) await partner.makeReady(order.id, inHours(1))
  if (state === 'collected') await handOverAll(partner, order)
  if (state === 'expired') server.clock.advance(HOUR_MS)

  const path = `/partner/orders/${order.id}`
  return {
    ...shop,
    buyer,
    order,
    step: (body: object) =>
      partner.http.post(`${path}/state`, { pickupCode: order.pickupCode, lines: [pack], ...body }),
    seenByBuyer: async () => (await buyer.get('/orders')).body.items[0],
    seenByPartner: async () => (await partner.http.get(path)).body,
    cabinet: async () => (await buyer.get('/cabinet')).body.items,
  }
}

describe.each(ORDER_STATES)('an order that is %s', from => {
  const allowed = ['pending confirmed', 'pending rejected', 'confirmed ready', 'confirmed rejected', 'ready collected']

  it.each(ORDER_STATES)('is sent %s by its pharmacy', async to => {
    const { step, seenByBuyer } = await orderThatIs(from)
    const before = await seenByBuyer()
    server.clock.advance(1000)
    const { status } = await step({ state: to })

    const moves = allowed.includes(`${from} ${to}`)
    expect(before.state).toBe(from)
    expect(status).toBe(moves || from === to ? 200 : 409)
    expect(await seenByBuyer()).toMatchObject(moves ? { state: to } : before)
  })

  it('is cancelled by its buyer', async () => {
    const { buyer, order, seenByPartner, offerOf } = await orderThatIs(from)
    const { status } = await buyer.delete(`/orders/${order.id}`)

    const cancelled = ['pending', 'confirmed', 'cancelled'].includes(from)
    expect(status).toBe(cancelled ? 200 : 409)
    expect((await seenByPartner()).state).toBe(cancelled ? 'cancelled' : from)
    expect((await offerOf())?.inStock).toBe(['ready', 'collected'].includes(from) ? 2 : 5)
  })

  it("outlives its buyer's account, closed and with no trace of them", async () => {
    const { buyer, order, seenByPartner, offerOf } = await orderThatIs(from)
    expect((await buyer.delete('/me')).status).toBe(204)

    expect((await seenByPartner()).state).toBe(isOrderOpen(from) ? 'cancelled' : from)
    expect((await offerOf())?.inStock).toBe(from === 'collected' ? 2 : 5)
    const row = (await server.db.select().from(orders)).find(({ id }) => id === order.id)
    expect(row).toMatchObject({ userId: null, requestId: null, pickupCode: '', reason: null })
  })
})

it.each([
  ['pending', 409],
  ['ready', 400],
  ['collected', 200],
] as const)('answers a bare "collected" for an order that is %s with %d', async (state, status) => {
  const { partner, order } = await orderThatIs(state)
  expect((await partner.http.post(`/partner/orders/${order.id}/state`, { state: 'collected' })).status).toBe(status)
})

it("removes a deleted buyer's old orders at once, and the others a week after they ended", async () => {
  const [old, strangers] = [await orderThatIs('collected'), await orderThatIs('collected')]
  server.clock.advance(ORDER_OUTLIVES_BUYER_MS)
  const { partner, line } = await openPharmacy(server)
  await placeOrder(old.buyer, line)
  await old.buyer.delete('/me')
  expect(await old.partner.orders()).toEqual([])

  server.clock.advance(ORDER_OUTLIVES_BUYER_MS - 1)
  await server.runJobs()
  expect(await partner.orders()).toMatchObject([{ state: 'cancelled' }])
  server.clock.advance(1)
  await server.runJobs()
  expect(await partner.orders()).toEqual([])
  expect(await strangers.partner.orders()).toHaveLength(1)
})

describe('time-outs', () => {
  it('rejects an order unanswered for 24 hours, and frees its packs', async () => {
    const { partner, order, seenByBuyer, offerOf } = await orderThatIs('pending')
    server.clock.advance(24 * HOUR_MS - 1)
    expect([(await seenByBuyer()).state, (await offerOf())?.inStock]).toEqual(['pending', 2])

    server.clock.advance(1)
    const rejected = await seenByBuyer()
    expect(rejected).toMatchObject({ state: 'rejected', unanswered: true, updatedAt: inHours(0) })
    expect(await offerOf()).toMatchObject({ inStock: 5 })
    await expect(partner.confirm(order.id)).rejects.toThrow('The order is rejected')
    expect(await partner.orders('pending')).toEqual([])
    expect(await partner.orders('rejected')).toHaveLength(1)
    expect(await seenByBuyer()).toEqual(rejected)
  })

  it('keeps a confirmed order waiting, and then holds it for 48 hours', async () => {
    const { partner, order, seenByBuyer, offerOf } = await orderThatIs('confirmed')
    server.clock.advance(30 * HOUR_MS)
    expect(await offerOf()).toMatchObject({ inStock: 2 })
    expect(await partner.makeReady(order.id)).toMatchObject({ holdUntil: inHours(48) })

    server.clock.advance(48 * HOUR_MS)
    await server.runJobs()
    expect((await seenByBuyer()).state).toBe('expired')
    expect((await server.db.select().from(reservations)).map(row => row.orderId)).not.toContain(order.id)
  })

  it('rejects an order that is not ready 72 hours after it was confirmed, and frees its packs', async () => {
    const { partner, pharmacy, order, seenByBuyer, offerOf } = await orderThatIs('pending')
    server.clock.advance(HOUR_MS)
    await partner.confirm(order.id)
    server.clock.advance(72 * HOUR_MS - 1)
    await partner.sendOffers(pharmacy.id, [{ gtin, price: 120.5, inStock: 5 }])
    expect([(await seenByBuyer()).state, (await offerOf())?.inStock]).toEqual(['confirmed', 2])

    server.clock.advance(1)
    const rejected = await seenByBuyer()
    expect([rejected.state, rejected.neverReadied, rejected.unanswered]).toEqual(['rejected', true, undefined])
    expect(await offerOf()).toMatchObject({ inStock: 5 })
    await expect(partner.makeReady(order.id)).rejects.toThrow('The order is rejected')
    await server.runJobs()
    expect(await seenByBuyer()).toEqual(rejected)
  })

  it.each([0, 31 * 24])('refuses a hold of %i hours', async hours => {
    const { step } = await orderThatIs('confirmed')
    expect((await step({ state: 'ready', holdUntil: inHours(hours) })).status).toBe(400)
  })
})

describe('handing over', () => {
  it('adds an item for each batch to the cabinet, once', async () => {
    const { step, cabinet, seenByBuyer } = await orderThatIs('ready')
    const lines = [pack, { ...pack, batch: 'C2', expiry: '2098-01-31' }, { ...pack, batch: 'b 1' }]
    await Promise.all([step({ state: 'collected', lines }), step({ state: 'collected', lines })])

    expect(await cabinet()).toMatchObject([
      { source: 'order', productId: product.id, unit: 'tablet', batch: 'B1', expiry: '2099-05-31', remaining: 40 },
      { batch: 'C2', expiry: '2098-01-31', remaining: 20 },
    ])
    expect(await seenByBuyer()).toMatchObject({ total: 361.5, lines: [{ qty: 2, batch: 'B1' }, { qty: 1 }] })
  })

  it('charges for what was taken, and keeps it off the shelf until the next feed', async () => {
    const { step, offerOf, partner, pharmacy } = await orderThatIs('ready')
    expect((await step({ state: 'collected' })).body.total).toBe(120.5)
    expect(await offerOf()).toMatchObject({ inStock: 4 })
    await partner.sendOffers(pharmacy.id, [{ gtin, price: 120.5, inStock: 5 }])
    expect(await offerOf()).toMatchObject({ inStock: 5 })
  })

  it.each([
    [1, { packs: 2, bought: false }, [{ productId: product.id, qty: 2 }]],
    [3, { packs: 3, bought: true }, []],
  ])('takes %i of 3 packs off the shopping list, once, and shows what was left out', async (qty, line, leftOut) => {
    const { step, buyer, seenByBuyer } = await orderThatIs('ready')
    const listed = { id: 'a', name: 'Велоран', productId: product.id, packs: 3, bought: false, updatedAt: inHours(0) }
    const other = { ...listed, id: 'b', productId: SAMPLE_PACKS.secondBrand.product.id, anyMaker: true }
    await buyer.put('/purchases', { items: [listed, other] })
    await Promise.all([1, 2].map(() => step({ state: 'collected', lines: [{ ...pack, qty }] })))

    expect(sortBy((await buyer.get('/purchases')).body.items, ['id'])).toMatchObject([
      line,
      { packs: 3, bought: false },
    ])
    expect((await seenByBuyer()).leftOut ?? []).toMatchObject(leftOut)
  })

  it('counts the packs as the buyer counts that product', async () => {
    const { step, buyer, cabinet } = await orderThatIs('ready')
    const counting = { productId: product.id, unit: 'dose', packQty: 40, lowStockAt: 6, source: 'scan' }
    await buyer.put('/cabinet', { items: [{ ...counting, id: 'old', remaining: 1, updatedAt: inHours(0) }] })
    await step({ state: 'collected' })
    expect(await cabinet()).toMatchObject([{ id: 'old' }, { unit: 'dose', remaining: 40, lowStockAt: 6 }])
  })

  it.each([
    ['no lines', []],
    ['no batch', [{ ...pack, batch: ' ' }]],
    ['more packs than were ordered', [pack, { ...pack, qty: 3 }]],
    ['another product', [{ ...pack, productId: SAMPLE_PACKS.bottle.product.id }]],
    ['two expiries for one batch', [pack, { ...pack, expiry: '2098-01-31' }]],
  ])('refuses %s and changes nothing', async (_fault, lines) => {
    const { step, cabinet, seenByBuyer } = await orderThatIs('ready')
    expect((await step({ state: 'collected', lines })).status).toBe(400)
    expect([(await seenByBuyer()).state, await cabinet()]).toEqual(['ready', []])
  })

  it('needs the pickup code, and makes the pharmacy wait after ten wrong ones', async () => {
    const { step, cabinet } = await orderThatIs('ready')
    for (let tries = 0; tries < 10; tries++) {
      expect((await step({ state: 'collected', pickupCode: '' })).body.error.code).toBe('wrong_pickup_code')
    }
    expect((await step({ state: 'collected' })).status).toBe(429)
    expect(await cabinet()).toEqual([])
    server.clock.advance(5 * MINUTE_MS)
    expect((await step({ state: 'collected' })).status).toBe(200)
  })
})

describe('who sees what', () => {
  it('shows a pharmacy its code and the barcodes, and nothing of the buyer', async () => {
    const { partner, pharmacy } = await orderThatIs('pending')
    const [seen] = await partner.orders('pending')
    expect(partnerOrderSchema.strict().parse(seen)).toMatchObject({
      code: pharmacy.code,
      lines: [{ gtin: product.gtin }],
    })
    expect(JSON.stringify(seen)).not.toMatch(/pickup|user/i)
  })

  it("passes a pharmacy's reason on to the buyer", async () => {
    expect(await (await orderThatIs('rejected')).seenByBuyer()).toMatchObject({ reason: 'Упаковка повреждена' })
  })

  it('hides an order from other buyers and other partners', async () => {
    const { order, seenByBuyer } = await orderThatIs('pending')
    const [stranger, rival] = [await signInBuyer(server), await addPartner(server)]
    expect([(await stranger.get('/orders')).body.items, await rival.orders()]).toEqual([[], []])
    for (const id of [order.id, 'unknown']) {
      expect((await stranger.delete(`/orders/${id}`)).status).toBe(404)
      expect((await rival.http.get(`/partner/orders/${id}`)).status).toBe(404)
      expect((await rival.http.post(`/partner/orders/${id}/state`, { state: 'rejected' })).status).toBe(404)
    }
    expect((await seenByBuyer()).state).toBe('pending')
  })

  it("filters a partner's orders by state, time and number", async () => {
    const { partner, buyer, line, order } = await orderThatIs('cancelled')
    server.clock.advance(1)
    const later = await placeOrder(buyer, line)
    const listed = async (query: Record<string, string | number>) =>
      (await partner.http.get('/partner/orders', { query })).body

    expect(await listed({ state: 'cancelled,pending' })).toMatchObject({
      items: [{ id: later.id }, { id: order.id }],
      more: false,
    })
    expect((await listed({ since: inHours(0) })).items).toMatchObject([{ id: later.id }])
    expect((await listed({ before: later.number })).items).toMatchObject([{ id: order.id }])
    expect((await listed({ state: 'new' })).error.code).toBe('invalid_request')
  })
})
