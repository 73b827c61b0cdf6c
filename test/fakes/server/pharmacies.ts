import {
  areTwins,
  canMoveOrder,
  canReserveIn,
  changedQuote,
  CITIES,
  DEFAULT_ORDER_HOLD_MS,
  type District,
  handedOverLines,
  isOrderOpen,
  itemDraftFromProduct,
  limitPassedBy,
  linesLeftOut,
  lowestPricesRequestSchema,
  medicineKeyOf,
  type Offer,
  OFFER_LIFETIME_MS,
  type OfferScope,
  offersQuerySchema,
  type Order,
  type OrderActor,
  orderRequestSchema,
  orderStateAt,
  type OrderStep,
  orderTotal,
  type Pharmacy,
  type Product,
  type RequestedLine,
  searchDistricts,
  toInstant,
} from '@sklyanka/core'
import { sumBy, uniq, uniqBy } from 'es-toolkit'
import type { FakeAccounts } from './accounts'
import { type FakeCall, FakeRefusal, type FakeRoutes, parsed } from './frame'
import type { FakeMemberships } from './memberships'
import type { FakeRecords } from './records'

export interface Goods {
  product: Product
  price: number
  inStock: number
}

export function fakePharmacies(
  accounts: FakeAccounts,
  memberships: FakeMemberships,
  records: FakeRecords,
  now: () => number,
) {
  const shops = new Map<string, { pharmacy: Pharmacy; goods: Map<string, Goods>; fedAt: number }>()
  const placed: { userId: string; order: Order }[] = []
  const districts: District[] = []

  function asOfNow(order: Order): Order {
    const state = orderStateAt(order, now())
    const timedOutAs = (from: string) => (order.state === from && state === 'rejected') || undefined
    return { ...order, state, unanswered: timedOutAs('pending'), neverReadied: timedOutAs('confirmed') }
  }

  function offersOf(productId = ''): Offer[] {
    const open = placed.map(({ order }) => asOfNow(order)).filter(({ state }) => isOrderOpen(state))
    return [...shops].flatMap(([pharmacyId, { goods, fedAt }]) => {
      const onShelf = goods.get(productId)
      if (!onShelf || now() - fedAt >= OFFER_LIFETIME_MS) return []
      const lines = open.filter(order => order.pharmacyId === pharmacyId).flatMap(order => order.lines)
      const inStock = Math.max(0, onShelf.inStock - sumBy(lines, line => (line.productId === productId ? line.qty : 0)))
      return { pharmacyId, productId, price: onShelf.price, inStock, updatedAt: toInstant(fedAt) }
    })
  }

  /** It knows only the products that are stocked. */
  function searchOffers({ productId, scope }: { productId: string; scope: OfferScope }) {
    if (scope === 'barcode') return { items: offersOf(productId) }
    const stocked = [...shops.values()].flatMap(({ goods }) => [...goods.values()].map(({ product }) => product))
    const wanted = stocked.find(({ id }) => id === productId)
    const products = uniqBy(stocked, ({ id }) => id)
      .filter(pack => wanted && medicineKeyOf(pack) === medicineKeyOf(wanted))
      .filter(pack => scope === 'medicine' || areTwins(pack, wanted!))
    return { items: products.flatMap(({ id }) => offersOf(id)), products }
  }

  function lowestPriceOf(productId: string) {
    const prices = offersOf(productId)
      .filter(({ inStock, pharmacyId }) => inStock > 0 && canReserveIn(shops.get(pharmacyId)?.pharmacy.city))
      .map(({ price }) => price)
    return prices.length > 0 ? [{ productId, price: Math.min(...prices) }] : []
  }

  function newOrder(requestId: string, pharmacyId: string, basket: RequestedLine[]): Order {
    const { pharmacy, goods } = shops.get(pharmacyId)!
    const number = 1001 + placed.length
    const lines = basket
      .filter(line => line.pharmacyId === pharmacyId)
      .map(({ productId, qty, price }) => ({ productId, qty, price, product: goods.get(productId)!.product }))
    const stamps = { createdAt: toInstant(now()), updatedAt: toInstant(now()) }
    const names = { id: `order-${number}`, number, requestId, pickupCode: `42${number}` }
    return { ...names, ...stamps, pharmacyId, pharmacy, lines, state: 'pending', total: orderTotal(lines) }
  }

  function place(call: FakeCall) {
    const { id: userId, city } = accounts.userOf(call)
    const { id: requestId, lines } = parsed(orderRequestSchema, call.body)
    const ofRequest = () => placed.filter(entry => entry.userId === userId && entry.order.requestId === requestId)
    if (ofRequest().length === 0) {
      const { household } = memberships.enter(call, 'editor')
      const householdId = household.id === userId ? undefined : household.id
      if (!canReserveIn(city)) throw new FakeRefusal(403, 'moscow_only')
      const own = entriesOf(call).map(({ order }) => asOfNow(order))
      const limit = limitPassedBy(
        lines,
        own.filter(({ state }) => isOrderOpen(state)),
      )
      if (limit) throw new FakeRefusal(403, limit)
      const quote = changedQuote(
        lines,
        lines.flatMap(line => offersOf(line.productId)),
      )
      if (quote) throw new FakeRefusal(409, 'quote_changed', { quote })
      for (const id of uniq(lines.map(line => line.pharmacyId)))
        placed.push({ userId, order: { ...newOrder(requestId, id, lines), householdId } })
    }
    return { items: ofRequest().map(({ order }) => asOfNow(order)) }
  }

  function move(actor: OrderActor, entry: (typeof placed)[number] | undefined, step: OrderStep) {
    if (!entry) throw new FakeRefusal(404, 'not_found')
    const { order, userId } = entry
    const { state } = asOfNow(order)
    if (state === step.state) return asOfNow(order)
    if (!canMoveOrder(actor, state, step.state)) throw new FakeRefusal(409, 'wrong_step', { state })

    const updatedAt = toInstant(now())
    if (step.state === 'rejected') order.reason = step.reason ?? undefined
    if (step.state === 'ready') order.holdUntil = step.holdUntil ?? toInstant(now() + DEFAULT_ORDER_HOLD_MS)
    if (step.state === 'collected') {
      const { lines, problem } = handedOverLines(order.lines, step.lines)
      if (!lines) throw new Error(problem)
      Object.assign(order, { lines, leftOut: linesLeftOut(order.lines, lines), total: orderTotal(lines) })
      const household = [...memberships.all.values()].find(
        ({ id, members }) =>
          id === order.householdId && members.some(one => one.user.id === userId && one.role !== 'viewer'),
      )
      for (const { product, qty, batch, expiry } of lines) {
        shops.get(order.pharmacyId)!.goods.get(product.id)!.inStock -= qty
        const draft = itemDraftFromProduct(product, {
          source: 'order',
          countedAt: updatedAt,
          batch,
          expiry,
          packs: qty,
        })
        const item = { ...draft, id: `${order.id} ${product.id} ${batch}`, updatedAt }
        records.write(household?.id ?? userId, 'cabinet', [item])
      }
    }
    return Object.assign(order, { state: step.state, updatedAt })
  }

  function entriesOf(call: FakeCall) {
    const { id } = accounts.userOf(call)
    return placed.filter(({ userId }) => userId === id)
  }

  const routes: FakeRoutes = {
    'GET /cities': () => ({ items: CITIES }),
    'GET /districts': ({ query }) => ({ items: searchDistricts(districts, query.q ?? '') }),
    'GET /pharmacies': () => ({ items: [...shops.values()].map(shop => shop.pharmacy) }),
    'GET /offers': ({ query }) => searchOffers(parsed(offersQuerySchema, query)),
    'POST /offers/lowest': ({ body }) => ({
      items: uniq(parsed(lowestPricesRequestSchema, body).productIds).flatMap(lowestPriceOf),
    }),
    'POST /orders': place,
    'GET /orders': call => ({
      items: entriesOf(call)
        .map(({ order }) => asOfNow(order))
        .reverse(),
    }),
    'DELETE /orders/:id': call =>
      move(
        'buyer',
        entriesOf(call).find(({ order }) => order.id === call.params.id),
        { state: 'cancelled' },
      ),
  }

  return {
    routes,
    districts,
    /** What a partner's two feeds do. */
    stock(pharmacy: Pharmacy, goods: Goods[] = []) {
      shops.set(pharmacy.id, { pharmacy, goods: new Map(goods.map(one => [one.product.id, { ...one }])), fedAt: now() })
    },
    /** What a partner's step does. */
    step: (orderId: string, step: OrderStep) =>
      move(
        'pharmacy',
        placed.find(({ order }) => order.id === orderId),
        step,
      ),
  }
}
