import {
  citySchema,
  DAY_MS,
  offerSchema,
  orderSchema,
  type OrderStep,
  type Pharmacy,
  quoteChangedSchema,
} from '@sklyanka/core'
import { csvText, PRODUCT_HEADER, productRow } from '../../dev/sample-data/import-files'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { addPartner } from '../support/pharmacies'
import { describeContract } from './backends'

const { product } = SAMPLE_PACKS.approved
const pharmacy: Pharmacy = {
  id: '1',
  name: 'Аптека',
  address: 'Улица, 1',
  lat: 55.7,
  lon: 37.6,
  phone: '',
  hours: '24/7',
  is24h: true,
  city: 'moscow',
}
const line = { pharmacyId: pharmacy.id, productId: product.id, qty: 2, price: 99.9 }

describeContract('pharmacies and orders', backend => {
  let step: (orderId: string, body: OrderStep) => unknown
  let restock: () => unknown

  beforeAll(async () => {
    const { fake, real } = backend
    const goods = { price: line.price, inStock: 10 }
    if (real) {
      await real.cli(
        'import',
        'products',
        await real.writeFile('p.csv', csvText([[...PRODUCT_HEADER], productRow(product)])),
      )
      const partner = await addPartner(real)
      await partner.sendPharmacies([{ ...pharmacy, code: 'first' }])
      step = (id, body) => partner.http.post(`/partner/orders/${id}/state`, body)
      restock = () => partner.sendOffers(pharmacy.id, [{ ...goods, gtin: product.gtin }])
    } else if (fake) {
      step = fake.pharmacies.step
      restock = () => fake.pharmacies.stock(pharmacy, [{ ...goods, product }])
    }
  })
  beforeEach(async () => void (await restock()))

  const offers = async () =>
    offerSchema.array().parse((await backend.guest.get('/offers', { query: { productId: product.id } })).body.items)

  async function buyerIn(city: string) {
    const buyer = await backend.signIn()
    await buyer.put('/me', { city })
    return {
      ...buyer,
      reserve: (change = {}) => buyer.post('/orders', { id: 'basket', lines: [{ ...line, ...change }] }),
      orders: async () =>
        orderSchema
          .strict()
          .array()
          .parse((await buyer.get('/orders')).body.items),
    }
  }

  it('shows a guest the cities, pharmacies and offers, but no orders', async () => {
    const cities = citySchema.array().parse((await backend.guest.get('/cities')).body.items)
    expect(cities.filter(city => city.canReserve)).toMatchObject([{ code: 'moscow' }])
    expect((await backend.guest.get('/districts', { query: { q: 'нет' } })).body).toEqual({ items: [] })
    expect((await backend.guest.get('/pharmacies')).body).toEqual({ items: [pharmacy] })
    expect(await offers()).toMatchObject([{ pharmacyId: pharmacy.id, price: 99.9, inStock: 10 }])
    const lowest = await backend.guest.post('/offers/lowest', { productIds: [product.id, 'unknown'] })
    expect(lowest.body).toEqual({ items: [{ productId: product.id, price: 99.9 }] })
    expect((await backend.guest.get('/orders')).status).toBe(401)
  })

  it('refuses another city, and answers an old price with a quote', async () => {
    expect(await (await buyerIn('kazan')).reserve()).toMatchObject({
      status: 403,
      body: { error: { code: 'moscow_only' } },
    })
    const { status, body } = await (await buyerIn('moscow')).reserve({ price: 90 })
    expect([status, quoteChangedSchema.parse(body).error.quote]).toEqual([409, [{ ...line, inStock: 10 }]])
  })

  it('reserves once, and frees the packs on cancelling', async () => {
    const buyer = await buyerIn('moscow')
    const { body } = await buyer.reserve()
    expect((await buyer.reserve()).body).toEqual(body)
    expect(await buyer.orders()).toMatchObject([
      { state: 'pending', requestId: 'basket', pharmacy, total: 199.8, lines: [{ product }] },
    ])
    expect(await offers()).toMatchObject([{ inStock: 8 }])

    expect((await buyer.delete(`/orders/${body.items[0].id}`)).body.state).toBe('cancelled')
    expect(await offers()).toMatchObject([{ inStock: 10 }])
  })

  it('will not cancel a ready order, and puts a collected one in the cabinet', async () => {
    const buyer = await buyerIn('moscow')
    const { id, pickupCode } = (await buyer.reserve()).body.items[0]
    await step(id, { state: 'confirmed' })
    await step(id, { state: 'ready' })
    expect((await buyer.delete(`/orders/${id}`)).body.error).toMatchObject({ code: 'wrong_step', state: 'ready' })

    const lot = { productId: product.id, batch: 'B1', expiry: '2099-01-31' }
    await step(id, { state: 'collected', pickupCode, lines: [{ ...lot, qty: 2 }] })
    expect(await buyer.orders()).toMatchObject([{ state: 'collected', holdUntil: expect.any(String), lines: [lot] }])
    expect((await buyer.get('/cabinet')).body.items).toMatchObject([{ ...lot, source: 'order', remaining: 40 }])
    expect(await offers()).toMatchObject([{ inStock: 8 }])
  })

  it('gives up on a silent pharmacy: its order after a day, its offers after two', async () => {
    const buyer = await buyerIn('moscow')
    await buyer.reserve()
    backend.advanceClock(DAY_MS)
    const { body } = await (await backend.signIn(buyer.user.authId)).get('/orders')
    expect(body.items).toMatchObject([{ state: 'rejected', unanswered: true }])
    backend.advanceClock(DAY_MS)
    expect(await offers()).toEqual([])
  })
})
