import { randomUUID } from 'node:crypto'
import { HOUR_MS, MAX_OPEN_ORDERS, MAX_OPEN_PACKS, orderSchema, quoteChangedSchema } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { INVENTED_PHARMACIES } from '../../../dev/partner-simulator'
import { csvText, PRODUCT_HEADER, productRow } from '../../../dev/sample-data/import-files'
import { SAMPLE_PACKS } from '../../../dev/sample-data/packs'
import type { HttpClient } from '../../../test/support/http-client'
import { openPharmacy, placeOrder, signInBuyer, startServerWithProducts } from '../../../test/support/pharmacies'
import type { TestServer } from '../../../test/support/server'
import * as loading from '../imports/loading'
import { loadCatalogue } from '../products'

const { approved } = SAMPLE_PACKS
const reserve = (buyer: HttpClient, ...lines: object[]) => buyer.post('/orders', { id: randomUUID(), lines })

let server: TestServer
beforeAll(async () => void (server = await startServerWithProducts()))
afterAll(() => server.stop())

it('makes an order for each pharmacy, with all that its screen shows', async () => {
  const [one, other] = [await openPharmacy(server), await openPharmacy(server, { price: 0.1 })]
  const buyer = await signInBuyer(server)
  const { body } = await reserve(buyer, { ...other.line, qty: 3 }, one.line)

  const { code, ...pharmacy } = other.pharmacy
  expect(orderSchema.array().parse(body.items)).toMatchObject([
    { state: 'pending', pharmacy, total: 0.3, lines: [{ qty: 3, price: 0.1, product: approved.product }] },
    { pharmacyId: one.pharmacy.id, total: 120.5, pickupCode: expect.stringMatching(/^\d{6}$/) },
  ])
  expect((await buyer.get('/orders')).body.items).toEqual(body.items.toReversed())
  expect(await other.offerOf()).toMatchObject({ inStock: 2 })
})

it('gives the same orders for a repeated id, even at once and after the last pack went', async () => {
  const { line, offerOf } = await openPharmacy(server, { inStock: 2 })
  const [buyer, neighbour] = [await signInBuyer(server), await signInBuyer(server)]
  const request = { id: 'basket', lines: [line] }

  const replies = await Promise.all(range(5).map(() => buyer.post('/orders', request)))
  expect(await offerOf()).toMatchObject({ inStock: 1 })
  const theirs = await neighbour.post('/orders', request)
  const { body } = await buyer.post('/orders', request)

  expect(replies.map(reply => reply.body)).toEqual(Array(5).fill(body))
  expect(theirs.body.items[0].id).not.toBe(body.items[0].id)
})

it.each([
  ['a higher price', [{ price: 121, inStock: 5 }], { price: 121, inStock: 5 }],
  ['a lower price', [{ price: 99, inStock: 5 }], { price: 99, inStock: 5 }],
  ['too few packs', [{ price: 120.5, inStock: 1 }], { price: 120.5, inStock: 1 }],
  ['an offer that is gone', [], { price: undefined, inStock: 0 }],
])('answers %s with a new quote, and reserves no part of the basket', async (_change, feed, quoted) => {
  const [steady, changed] = [await openPharmacy(server), await openPharmacy(server)]
  await changed.partner.sendOffers(
    changed.pharmacy.id,
    feed.map(entry => ({ gtin: approved.gtin, ...entry })),
  )
  const buyer = await signInBuyer(server)
  const { status, body } = await reserve(buyer, steady.line, { ...changed.line, qty: 2 })

  expect(status).toBe(409)
  expect(quoteChangedSchema.parse(body).error.quote).toEqual([
    { ...steady.line, inStock: 5 },
    { ...changed.line, qty: 2, ...quoted },
  ])
  expect((await buyer.get('/orders')).body.items).toEqual([])
  expect(await steady.offerOf()).toMatchObject({ inStock: 5 })
})

it('reserves only for someone in Moscow, and only in Moscow', async () => {
  const { line, partner } = await openPharmacy(server)
  const refused = { status: 403, body: { error: { code: 'moscow_only' } } }
  expect((await reserve(server.guest, line)).status).toBe(401)
  expect(await reserve(await server.signIn(), line)).toMatchObject(refused)
  expect(await reserve(await signInBuyer(server, 'kazan'), line)).toMatchObject(refused)

  await partner.sendPharmacies([{ ...INVENTED_PHARMACIES[0]!, lat: 55.79, lon: 49.12 }])
  expect(await reserve(await signInBuyer(server), line)).toMatchObject(refused)
})

it('gives as the lowest price only one at which a pack can be reserved', async () => {
  const [inKazan, lastPack] = [
    await openPharmacy(server, { price: 0.01 }),
    await openPharmacy(server, { price: 0.02, inStock: 1 }),
  ]
  await openPharmacy(server, { price: 0.03 })
  await inKazan.partner.sendPharmacies([{ ...INVENTED_PHARMACIES[0]!, lat: 55.79, lon: 49.12 }])
  const productIds = [approved.product.id, approved.product.id, '{"\\']
  const lowest = async () => (await server.guest.post('/offers/lowest', { productIds })).body.items

  expect(await lowest()).toEqual([{ productId: approved.product.id, price: 0.02 }])
  await placeOrder(await signInBuyer(server), lastPack.line)
  expect(await lowest()).toMatchObject([{ price: 0.03 }])
})

it('refuses malformed baskets, and quotes unknown ids as gone', async () => {
  const { line } = await openPharmacy(server)
  const buyer = await signInBuyer(server)
  for (const lines of [[], [line, line], ...[0, -1, 1.5, 100].map(qty => [{ ...line, qty }])]) {
    expect((await reserve(buyer, ...lines)).status).toBe(400)
  }
  for (const change of [{ pharmacyId: 'x' }, { pharmacyId: `0${line.pharmacyId}` }, { productId: '"' }]) {
    expect((await reserve(buyer, { ...line, ...change })).status).toBe(409)
  }
})

it('limits how many orders one buyer holds', async () => {
  const { line } = await openPharmacy(server, { inStock: 1000 })
  const buyer = await signInBuyer(server)
  const [first] = await Promise.all(range(MAX_OPEN_ORDERS).map(() => placeOrder(buyer, line)))
  expect((await reserve(buyer, line)).body.error.code).toBe('too_many_orders')
  await buyer.delete(`/orders/${first?.id}`)
  expect((await reserve(buyer, line)).status).toBe(200)
})

it('limits how many packs one buyer holds, in all pharmacies together', async () => {
  const [one, other] = [await openPharmacy(server, { inStock: 100_000 }), await openPharmacy(server)]
  const buyer = await signInBuyer(server)
  await placeOrder(buyer, { ...one.line, qty: MAX_OPEN_PACKS - 1 })
  expect(await reserve(buyer, one.line, other.line)).toMatchObject({
    status: 403,
    body: { error: { code: 'too_many_packs' } },
  })
  expect((await reserve(buyer, other.line)).status).toBe(200)
})

it('serves eight buyers who order at once after an import from one catalogue', async () => {
  const { line } = await openPharmacy(server, { inStock: 8 })
  const buyers = await Promise.all(range(8).map(() => signInBuyer(server)))
  const changed = csvText([[...PRODUCT_HEADER], productRow({ ...approved.product, country: 'Сербия' })])
  await server.cli('import', 'products', await server.writeFile('changed.csv', changed))

  const loads = vi.spyOn(loading, 'forEachRow')
  const orders = await Promise.all(buyers.map(buyer => placeOrder(buyer, line)))
  expect(orders.map(order => order.lines[0]?.product.country)).toEqual(Array(8).fill('Сербия'))
  expect(loads).not.toHaveBeenCalled()
  await loadCatalogue(server.context.db)
  expect(loads).toHaveBeenCalledOnce()
})

it('neither shows nor sells from a feed that has been silent for 48 hours', async () => {
  server.clock.set(server.clock.now())
  const { line, offerOf } = await openPharmacy(server)
  server.clock.advance(48 * HOUR_MS - 1)
  expect(await offerOf()).toBeDefined()
  server.clock.advance(1)
  expect(await offerOf()).toBeUndefined()
  expect((await reserve(await signInBuyer(server), line)).status).toBe(409)
})
