import { randomUUID } from 'node:crypto'
import type { Order, RequestedLine } from '@sklyanka/core'
import { countBy, range } from 'es-toolkit'
import { advanceOrders, INVENTED_PHARMACIES } from '../../dev/partner-simulator'
import { findPostgresBinaries, startPostgres } from '../../dev/postgres'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { startServerProcess } from '../../dev/server-process'
import { createHttpClient, outcomeOf } from '../support/http-client'
import { importSampleProducts, openPharmacy, placeOrder, signInBuyer } from '../support/pharmacies'
import { type SignedInClient, startServerOn } from '../support/server'

const tally = (replies: Parameters<typeof outcomeOf>[0][]) => countBy(replies, outcomeOf)

describe.skipIf(!findPostgresBinaries())('orders through two server processes on one PostgreSQL', () => {
  let cluster: Awaited<ReturnType<typeof startPostgres>>
  /** A third server, in this process, which sets each race up and reads its result. */
  let referee: Awaited<ReturnType<typeof startServerOn>>
  let processes: Awaited<ReturnType<typeof startServerProcess>>[] = []
  let buyers: SignedInClient[]

  beforeAll(async () => {
    cluster = await startPostgres({ fsync: 'off' })
    const settings = { DATABASE_URL: cluster.url, RATE_LIMIT_PER_MINUTE: '1000000' }
    referee = await startServerOn(settings)
    processes = await Promise.all([startServerProcess(settings), startServerProcess(settings)])
    await importSampleProducts(referee)
    buyers = await Promise.all(range(50).map(() => signInBuyer(referee)))
  })
  afterAll(async () => {
    await Promise.all([referee, ...processes].map(server => server?.stop()))
    await cluster.remove()
  })

  const through = (nth: number, token: string) => createHttpClient(processes[nth % 2]!.url, () => token)
  const asBuyer = (nth: number) => through(nth, buyers[nth]!.accessToken)
  const reserve = (nth: number, lines: RequestedLine[]) => asBuyer(nth).post('/orders', { id: randomUUID(), lines })

  /** One order for each buyer, taken this many steps from pending. */
  async function ordersAfter(steps: number) {
    const shop = await openPharmacy(referee, { inStock: 100 })
    const orders = await Promise.all(buyers.map(buyer => placeOrder(buyer, shop.line)))
    for (let taken = 0; taken < steps; taken++) await advanceOrders(shop.partner)
    const lines = [{ ...shop.line, batch: 'B1', expiry: '2099-01-31' }]
    const step = (nth: number, { id, pickupCode }: Order, state: string) =>
      through(nth, shop.partner.key).post(`/partner/orders/${id}/state`, { state, pickupCode, lines })
    return { ...shop, orders, step }
  }

  it('sells the last pack to one of 50 buyers', async () => {
    for (let round = 0; round < 3; round++) {
      const { line, offerOf, partner } = await openPharmacy(referee, { inStock: 1 })
      const replies = await Promise.all(buyers.map((_buyer, nth) => reserve(nth, [line])))
      expect(tally(replies)).toEqual({ ok: 1, '409 quote_changed': 49 })
      expect(await partner.orders()).toHaveLength(1)
      expect(await offerOf()).toMatchObject({ inStock: 0 })
    }
  })

  it('neither deadlocks nor half-fills baskets that name pharmacies in opposite orders, while feeds arrive', async () => {
    const shops = [await openPharmacy(referee, { inStock: 20 }), await openPharmacy(referee, { inStock: 30 })] as const
    const lines = shops.map(shop => shop.line)
    const { partner, pharmacy, line } = shops[1]
    const feeds = range(6).map(nth =>
      through(nth, partner.key).put(`/partner/pharmacies/${pharmacy.id}/offers`, {
        items: [{ gtin: SAMPLE_PACKS.approved.gtin, price: line.price, inStock: 31 }],
      }),
    )
    const baskets = buyers.map((_buyer, nth) => reserve(nth, nth % 4 < 2 ? lines : lines.toReversed()))

    expect(tally(await Promise.all([...baskets, ...feeds]))).toEqual({ ok: 26, '409 quote_changed': 30 })
    expect(await Promise.all(shops.map(shop => shop.offerOf()))).toMatchObject([{ inStock: 0 }, { inStock: 11 }])
  })

  it('makes one order of a request that reaches both', async () => {
    const { line, partner } = await openPharmacy(referee)
    const send = (nth: number) => through(nth, buyers[0]!.accessToken).post('/orders', { id: 'same', lines: [line] })
    expect(tally(await Promise.all(range(10).map(send)))).toEqual({ ok: 10 })
    expect(await partner.orders()).toHaveLength(1)
  })

  it('lets exactly one of cancel and ready win', async () => {
    const { orders, step, partner, offerOf } = await ordersAfter(1)
    const winners = new Map<string, string>()
    for (const [nth, order] of orders.entries()) {
      const cancel = async () => {
        // A cancel is the shorter request, so some start late.
        for (let waits = nth % 3; waits > 0; waits--) await asBuyer(nth).get('/health')
        return asBuyer(nth).delete(`/orders/${order.id}`)
      }
      const replies = await Promise.all([step(nth + 1, order, 'ready'), cancel()])
      expect(tally(replies)).toEqual({ ok: 1, '409 wrong_step': 1 })
      winners.set(order.id, replies[0].status === 200 ? 'ready' : 'cancelled')
    }
    expect(new Map((await partner.orders()).map(({ id, state }) => [id, state]))).toEqual(winners)
    expect((await offerOf())?.inStock).toBe(100 - (await partner.orders('ready')).length)
  })

  it('adds the packs once when "collected" is sent twice', async () => {
    const { orders, step, offerOf } = await ordersAfter(2)
    const replies = await Promise.all(orders.flatMap(order => [0, 1].map(nth => step(nth, order, 'collected'))))
    expect(tally(replies)).toEqual({ ok: 100 })
    for (const buyer of buyers) expect((await buyer.get('/cabinet')).body.items).toMatchObject([{ remaining: 20 }])
    expect(await offerOf()).toMatchObject({ inStock: 50 })
  })

  it('shows in one process at once the pharmacy that was sent to the other', async () => {
    const { partner } = await openPharmacy(referee)
    await asBuyer(0).get('/pharmacies')
    await through(1, partner.key).put('/partner/pharmacies', { items: [{ ...INVENTED_PHARMACIES[0], name: 'Новая' }] })
    expect((await asBuyer(0).get('/pharmacies')).body.items.at(-1).name).toBe('Новая')
  })

  it('deletes accounts while their orders are being collected', async () => {
    const { orders, step, partner, offerOf } = await ordersAfter(2)
    const races = orders.map((order, nth) =>
      Promise.all([step(nth + 1, order, 'collected'), asBuyer(nth).delete('/me')]),
    )
    for (const [collection, deletion] of await Promise.all(races)) {
      expect(`${collection.status} ${deletion.status}`).toMatch(/^(200|409) 204$/)
    }
    const [collected, cancelled] = [await partner.orders('collected'), await partner.orders('cancelled')]
    expect(collected.length + cancelled.length).toBe(50)
    expect((await offerOf())?.inStock).toBe(100 - collected.length)
  })
})
