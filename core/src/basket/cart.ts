import { clamp, sumBy, uniq } from 'es-toolkit'
import { MAX_ORDER_LINES, MAX_PACKS_PER_LINE, type QuotedLine } from '../orders'
import type { Offer } from '../pharmacies'

/** A cart has one line for each product. */
export interface CartLine {
  productId: string
  qty: number
}

const packsOf = (lines: readonly CartLine[], productId: string) =>
  sumBy(lines, line => (line.productId === productId ? line.qty : 0))

/**
 * The cart with at least the wanted packs, so that pressing "Replace it" twice buys one replacement. Products past
 * the limit of lines are left out.
 */
export function cartWith(cart: readonly CartLine[], wanted: readonly CartLine[]): CartLine[] {
  const productIds = uniq([...cart, ...wanted].map(line => line.productId)).slice(0, MAX_ORDER_LINES)
  return productIds.map(productId => {
    const qty = Math.max(packsOf(cart, productId), Math.ceil(packsOf(wanted, productId)))
    return { productId, qty: clamp(qty, 1, MAX_PACKS_PER_LINE) }
  })
}

/** What is still to buy once these packs are reserved. */
export const cartLess = (cart: readonly CartLine[], reserved: readonly CartLine[]): CartLine[] =>
  cart.map(line => ({ ...line, qty: line.qty - packsOf(reserved, line.productId) })).filter(line => line.qty > 0)

/** The offers as a refused reservation found them. */
export const offersAsQuoted = (offers: readonly Offer[], quote: readonly QuotedLine[]): Offer[] =>
  offers.flatMap(offer => {
    const quoted = quote.find(line => line.pharmacyId === offer.pharmacyId && line.productId === offer.productId)
    if (!quoted) return offer
    return quoted.price === undefined ? [] : { ...offer, price: quoted.price, inStock: quoted.inStock }
  })
