import { compact } from 'es-toolkit'
import { toKopecks } from '../amounts'
import { orderTotal, type RequestedLine } from '../orders'
import type { Offer } from '../pharmacies'
import type { CartLine } from './cart'
import { type NearbyPharmacy, nearerFirst } from './distance'
import { compareSellers, type OfferSort, type Sellers } from './offer-list'

/** The fourth preference, "open 24h", narrows the sellers that these choose among. */
export const BASKET_PREFERENCES = ['cheapest', 'nearest', 'single'] as const
export type BasketPreference = (typeof BASKET_PREFERENCES)[number]

export interface OfferedLine extends CartLine {
  offers: readonly Offer[]
}

export interface BasketStop extends NearbyPharmacy {
  lines: RequestedLine[]
}

export interface Basket {
  /** A stop for each pharmacy, nearest first. */
  stops: BasketStop[]
  unavailable: OfferedLine[]
  total: number
}

interface Choice {
  seller: NearbyPharmacy
  price: number
}

function bestOffer({ offers, qty }: OfferedLine, sellers: Sellers, sort: OfferSort) {
  const compare = compareSellers[sort]
  let best: Choice | undefined
  for (const { pharmacyId, price, inStock } of offers) {
    const seller = inStock >= qty && sellers.get(pharmacyId)
    if (seller && (!best || compare(seller, best.seller, price - best.price) < 0)) best = { seller, price }
  }
  return best
}

/** The pharmacy that fills the most lines, and among those the one with the lowest total. */
function widestSeller(lines: readonly OfferedLine[], sellers: Sellers): NearbyPharmacy | undefined {
  const covers = new Map<string, { lineCount: number; kopecks: number }>()
  for (const { offers, qty } of lines) {
    for (const { pharmacyId, price, inStock } of offers) {
      if (inStock < qty) continue
      let cover = covers.get(pharmacyId)
      if (!cover) covers.set(pharmacyId, (cover = { lineCount: 0, kopecks: 0 }))
      cover.lineCount += 1
      cover.kopecks += qty * toKopecks(price)
    }
  }

  let best: { seller: NearbyPharmacy; lineCount: number; kopecks: number } | undefined
  for (const [pharmacyId, { lineCount, kopecks }] of covers) {
    const seller = sellers.get(pharmacyId)
    if (!seller) continue
    if (!best || (best.lineCount - lineCount || compareSellers.price(seller, best.seller, kopecks - best.kopecks)) < 0)
      best = { seller, lineCount, kopecks }
  }
  return best?.seller
}

const onlyThese = (sellers: Sellers, ids: (string | undefined)[]): Sellers =>
  new Map(compact(compact(ids).map(id => sellers.get(id))).map(seller => [seller.pharmacy.id, seller]))

function basketOf(lines: readonly OfferedLine[], choose: (line: OfferedLine) => Choice | undefined): Basket {
  const stops = new Map<NearbyPharmacy, BasketStop>()
  const unavailable: OfferedLine[] = []
  for (const line of lines) {
    const best = choose(line)
    if (!best) {
      unavailable.push(line)
      continue
    }
    const stop = stops.get(best.seller) ?? { ...best.seller, lines: [] }
    stop.lines.push({ pharmacyId: stop.pharmacy.id, productId: line.productId, qty: line.qty, price: best.price })
    stops.set(best.seller, stop)
  }
  const inOrder = { stops: [...stops.values()].sort(nearerFirst) }
  return { ...inOrder, unavailable, total: orderTotal(basketLines(inOrder)) }
}

export const basketLines = ({ stops }: Pick<Basket, 'stops'>): RequestedLine[] => stops.flatMap(stop => stop.lines)

export function assembleBasket(lines: readonly OfferedLine[], sellers: Sellers, preference: BasketPreference): Basket {
  if (preference === 'nearest') return basketOf(lines, line => bestOffer(line, sellers, 'distance'))
  const among = preference === 'single' ? onlyThese(sellers, [widestSeller(lines, sellers)?.pharmacy.id]) : sellers
  return basketOf(lines, line => bestOffer(line, among, 'price'))
}

/**
 * `picks` gives the pharmacy that the person chose for a product, and such a line never moves. The other lines join
 * those pharmacies where they can.
 */
export function basketAsPicked(lines: readonly OfferedLine[], sellers: Sellers, picks: Record<string, string>): Basket {
  const picked = onlyThese(
    sellers,
    lines.map(line => picks[line.productId]),
  )
  return basketOf(lines, line =>
    picks[line.productId]
      ? bestOffer(line, onlyThese(sellers, [picks[line.productId]]), 'price')
      : (bestOffer(line, picked, 'price') ?? bestOffer(line, sellers, 'price')),
  )
}

/** The most packs that any one of the sellers has. */
export const mostInStock = (offers: readonly Offer[], sellers: Sellers): number =>
  offers.reduce((most, offer) => (offer.inStock > most && sellers.has(offer.pharmacyId) ? offer.inStock : most), 0)
