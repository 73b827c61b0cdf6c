import { isOrderOpen, type Offer, OPEN_ORDER_STATES, type Order, type PartnerOrder } from '@sklyanka/core'
import { sumBy } from 'es-toolkit'
import { SAMPLE_PACKS } from '../../dev/sample-data/packs'
import { openPharmacy } from '../support/pharmacies'
import type { Server } from './cast'
import type { Call, Network } from './network'

// So few that buyers compete for the last pack all the time.
const FULL_SHELF = 6
const NEXT_STATES: Record<string, string[]> = {
  pending: ['confirmed', 'confirmed', 'confirmed', 'rejected'],
  confirmed: ['ready'],
  ready: ['collected'],
}

/** Every acknowledged order by its id, in the furthest state that was acknowledged. */
export type OrderBook = Map<string, Order>

const packsIn = (orders: PartnerOrder[]) => sumBy(orders, order => sumBy(order.lines, line => line.qty))

/** A pharmacy that counts its own shelf, takes orders through their steps and restocks. */
export async function openCounter(server: Server, { insist, findings, random }: Network, book: OrderBook) {
  const { partner, pharmacy, line } = await openPharmacy(server, { inStock: FULL_SHELF })
  const send = (call: Call, ...fairRefusals: string[]) => insist(partner.key, call, ...fairRefusals)
  let shelf = FULL_SHELF

  async function advance({ id, state: from, lines }: PartnerOrder, placed: Order) {
    const state = random.pick(NEXT_STATES[from]!)
    const sold = lines.map(({ productId, qty }) => ({ productId, qty, batch: id, expiry: '2099-01-31' }))
    const step = { state, pickupCode: placed.pickupCode, lines: sold }
    const { status, body } = await send(client => client.post(`/partner/orders/${id}/state`, step), '409 wrong_step')
    if (status !== 200) return
    findings.count('acknowledged writes')
    // The buyer's cancellation may be acknowledged sooner than the step before it.
    if (placed.state !== 'cancelled') placed.state = body.state
    if (state !== 'collected') return
    shelf -= packsIn([body])
    findings.count('orders collected')
  }

  async function restock() {
    const items = [{ gtin: SAMPLE_PACKS.approved.gtin, price: line.price, inStock: FULL_SHELF }]
    await send(client => client.put(`/partner/pharmacies/${pharmacy.id}/offers`, { items }))
    shelf = FULL_SHELF
  }

  async function act() {
    const open: PartnerOrder[] = (await send(client => client.get(`/partner/orders?state=${OPEN_ORDER_STATES}`))).body
      .items
    findings.require(packsIn(open) <= shelf, `Oversold: ${packsIn(open)} packs are reserved, of ${shelf}`)
    if (shelf <= FULL_SHELF / 2) await restock()
    await Promise.all(open.flatMap(order => (book.has(order.id) ? advance(order, book.get(order.id)!) : [])))
  }

  async function allOrders(query = ''): Promise<PartnerOrder[]> {
    const { items, more } = (await send(client => client.get(`/partner/orders${query}`))).body
    return more ? [...items, ...(await allOrders(`?before=${items.at(-1).number}`))] : items
  }

  async function audit() {
    const orders = await allOrders()
    const statesOf = (some: (Order | PartnerOrder)[]) => new Map(some.map(({ id, state }) => [id, state]))
    const acknowledged = [...book.values()].filter(order => order.pharmacyId === pharmacy.id)
    findings.requireSameEntries('Order', statesOf(orders), statesOf(acknowledged))

    const offers: Offer[] = (await send(client => client.get(`/offers?productId=${line.productId}`))).body.items
    const free = shelf - packsIn(orders.filter(order => isOrderOpen(order.state)))
    findings.requireSame('Free packs', offers.find(offer => offer.pharmacyId === pharmacy.id)?.inStock, free)
  }

  return { line, act, audit }
}
