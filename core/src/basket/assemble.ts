import { compact } from 'es-toolkit'
import { fromKopecks, toKopecks } from '../amounts'
import { MAX_PACKS_PER_LINE, type RequestedLine } from '../orders'
import type { Offer } from '../pharmacies'
import type { Product } from '../products'
import type { CartLine } from './cart'
import type { ProductsById } from './coverage'
import { type NearbyPharmacy, nearerFirst } from './distance'
import { compareSellers, type OfferSort, type Sellers } from './offer-list'
import { isAcceptablePack } from './same-medicine'
import { packsToMatch, packsWithin } from './unit-price'

/** "Open 24h" is not one of these: it filters the pharmacies before any of them is applied. */
export const BASKET_PREFERENCES = ['cheapest', 'nearest', 'single'] as const
export type BasketPreference = (typeof BASKET_PREFERENCES)[number]

export interface OfferedLine extends CartLine {
  offers: readonly Offer[]
  /** The products that will do, by id, each with how many of its packs fill the line. */
  packsNeeded: ReadonlyMap<string, number>
}

export function offeredLine(line: CartLine, offers: readonly Offer[], products: readonly Product[]): OfferedLine {
  const wanted = products.find(({ id }) => id === line.productId)
  const packsNeeded = new Map([[line.productId, line.qty]])
  for (const pack of products) {
    if (!wanted || pack === wanted || !isAcceptablePack(pack, wanted, line.anyMaker)) continue
    const packs = packsToMatch(line.qty, wanted, pack)
    if (packs <= MAX_PACKS_PER_LINE) packsNeeded.set(pack.id, packs)
  }
  return { ...line, offers, packsNeeded }
}

export interface BasketLine extends RequestedLine {
  /** The product of the cart's line that this one fills. */
  wantedId: string
}

export interface BasketStop extends NearbyPharmacy {
  lines: BasketLine[]
}

export interface Basket {
  /** A stop for each pharmacy, nearest first. */
  stops: BasketStop[]
  unavailable: OfferedLine[]
  total: number
}

interface Choice {
  seller: NearbyPharmacy
  offer: Offer
  qty: number
  kopecks: number
}

/** Within one pharmacy: the lower cost, then the fewer packs, then the product that was asked for. */
const compareChoices = (one: Choice, other: Choice, wantedId: string) =>
  one.kopecks - other.kopecks ||
  one.qty - other.qty ||
  Number(other.offer.productId === wantedId) - Number(one.offer.productId === wantedId) ||
  (one.offer.productId < other.offer.productId ? -1 : 1)

function choiceOf(line: OfferedLine, offer: Offer, sellers: Sellers): Choice | undefined {
  const qty = line.packsNeeded.get(offer.productId) ?? Infinity
  const seller = offer.inStock >= qty ? sellers.get(offer.pharmacyId) : undefined
  return seller && { seller, offer, qty, kopecks: qty * toKopecks(offer.price) }
}

function bestChoice(line: OfferedLine, sellers: Sellers, sort: OfferSort) {
  const isBetter = (one: Choice, other: Choice) =>
    (compareSellers[sort](one.seller, other.seller, one.kopecks - other.kopecks) ||
      compareChoices(one, other, line.productId)) < 0
  let best: Choice | undefined
  for (const offer of line.offers) {
    const choice = choiceOf(line, offer, sellers)
    if (choice && (!best || isBetter(choice, best))) best = choice
  }
  return best
}

interface Cover {
  seller: NearbyPharmacy
  lineCount: number
  kopecks: number
  /** The line being counted, and what it costs here by its best offer so far. */
  line?: OfferedLine
  lineKopecks: number
}

/** The pharmacy that fills the most lines, and among those the one with the lowest total. */
function widestSeller(lines: readonly OfferedLine[], sellers: Sellers): NearbyPharmacy | undefined {
  const covers = new Map<NearbyPharmacy, Cover>()
  for (const line of lines) {
    for (const offer of line.offers) {
      const choice = choiceOf(line, offer, sellers)
      if (!choice) continue
      const { seller, kopecks } = choice
      let cover = covers.get(seller)
      if (!cover) covers.set(seller, (cover = { seller, lineCount: 0, kopecks: 0, line: undefined, lineKopecks: 0 }))
      if (cover.line !== line) cover.lineCount += 1
      else if (kopecks < cover.lineKopecks) cover.kopecks -= cover.lineKopecks
      else continue
      cover.kopecks += kopecks
      cover.lineKopecks = kopecks
      cover.line = line
    }
  }

  const isWider = (one: Cover, other: Cover) =>
    (other.lineCount - one.lineCount || compareSellers.price(one.seller, other.seller, one.kopecks - other.kopecks)) < 0
  let best: Cover | undefined
  for (const cover of covers.values()) if (!best || isWider(cover, best)) best = cover
  return best?.seller
}

export const sellersWithIds = (sellers: Sellers, ids: (string | undefined)[]): Sellers =>
  new Map(compact(compact(ids).map(id => sellers.get(id))).map(seller => [seller.pharmacy.id, seller]))

function basketOf(lines: readonly OfferedLine[], choose: (line: OfferedLine) => Choice | undefined): Basket {
  const stops = new Map<NearbyPharmacy, BasketStop>()
  const unavailable: OfferedLine[] = []
  let kopecks = 0
  for (const line of lines) {
    const best = choose(line)
    if (!best) {
      unavailable.push(line)
      continue
    }
    const { pharmacyId, productId, price } = best.offer
    const stop = stops.get(best.seller) ?? { ...best.seller, lines: [] }
    stop.lines.push({ pharmacyId, productId, price, qty: best.qty, wantedId: line.productId })
    stops.set(best.seller, stop)
    kopecks += best.kopecks
  }
  return { stops: [...stops.values()].sort(nearerFirst), unavailable, total: fromKopecks(kopecks) }
}

export const basketLines = ({ stops }: Basket): BasketLine[] => stops.flatMap(stop => stop.lines)

export function assembleBasket(lines: readonly OfferedLine[], sellers: Sellers, preference: BasketPreference): Basket {
  if (preference === 'nearest') return basketOf(lines, line => bestChoice(line, sellers, 'distance'))
  const among = preference === 'single' ? sellersWithIds(sellers, [widestSeller(lines, sellers)?.pharmacy.id]) : sellers
  return basketOf(lines, line => bestChoice(line, among, 'price'))
}

/**
 * `picks` gives the pharmacy that the person chose for a product, and such a line never moves. The other lines join
 * those pharmacies where they can.
 */
export function basketAsPicked(lines: readonly OfferedLine[], sellers: Sellers, picks: Record<string, string>): Basket {
  const picked = sellersWithIds(
    sellers,
    lines.map(line => picks[line.productId]),
  )
  return basketOf(lines, line =>
    picks[line.productId]
      ? bestChoice(line, sellersWithIds(sellers, [picks[line.productId]]), 'price')
      : (bestChoice(line, picked, 'price') ?? bestChoice(line, sellers, 'price')),
  )
}

/** The largest quantity of a line, in its own packs, that one of the sellers could fill. */
export function mostInStock({ productId, offers, packsNeeded }: OfferedLine, sellers: Sellers, products: ProductsById) {
  let most = 0
  for (const offer of offers) {
    const product = packsNeeded.has(offer.productId) && sellers.has(offer.pharmacyId) && products[offer.productId]
    if (product) most = Math.max(most, packsWithin(offer.inStock, product, products[productId] ?? product))
  }
  return most
}
