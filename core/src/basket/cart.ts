import { clamp, sumBy, uniq } from 'es-toolkit'
import { MAX_ORDER_LINES, MAX_PACKS_PER_LINE, type OrderLine, type QuotedLine } from '../orders'
import type { Offer } from '../pharmacies'
import { packsCovered, type ProductsById, type WantedPacks } from './coverage'
import { isAcceptablePack } from './same-medicine'
import { packsToMatch } from './unit-price'

/** A cart has one line for each product. */
export type CartLine = WantedPacks

const packsOf = (lines: readonly CartLine[], productId: string) =>
  sumBy(lines, line => (line.productId === productId ? line.qty : 0))

/**
 * The cart with at least the wanted packs, so that pressing "Replace it" twice buys one replacement. Products past
 * the limit of lines are left out. A line allows any maker only if every request for it did.
 */
export function cartWith(cart: readonly CartLine[], wanted: readonly CartLine[]): CartLine[] {
  const productIds = uniq([...cart, ...wanted].map(line => line.productId)).slice(0, MAX_ORDER_LINES)
  return productIds.map(productId => {
    const qty = Math.max(packsOf(cart, productId), Math.ceil(packsOf(wanted, productId)))
    const anyMaker = [...cart, ...wanted].every(line => line.productId !== productId || line.anyMaker) || undefined
    return { productId, qty: clamp(qty, 1, MAX_PACKS_PER_LINE), anyMaker }
  })
}

/**
 * Folds each line into another whose pack will do for it, so that a medicine is not bought twice and no two lines
 * compete for one offer. `picks` follow their lines.
 */
export function joinLines(cart: readonly CartLine[], products: ProductsById, picks: Record<string, string>) {
  const joined = { lines: cart.map(line => ({ ...line })), picks: { ...picks } }
  for (const line of [...joined.lines].reverse()) {
    const wanted = products[line.productId]
    for (const other of joined.lines) {
      const pack = products[other.productId]
      if (other === line || !wanted || !pack || !isAcceptablePack(pack, wanted, line.anyMaker)) continue
      other.qty = clamp(packsToMatch(line.qty, wanted, pack), other.qty, MAX_PACKS_PER_LINE)
      const latestFirst = joined.lines.filter(one => one === line || one === other).reverse()
      const pharmacyId = latestFirst.map(one => joined.picks[one.productId]).find(Boolean)
      if (pharmacyId) joined.picks[other.productId] = pharmacyId
      delete joined.picks[line.productId]
      joined.lines = joined.lines.filter(kept => kept !== line)
      break
    }
  }
  return joined
}

/** What is still to buy once these packs are reserved. */
export function cartLess(
  cart: readonly CartLine[],
  products: ProductsById,
  reserved: readonly OrderLine[],
): CartLine[] {
  const covered = packsCovered(cart, products, reserved)
  return cart.map((line, index) => ({ ...line, qty: line.qty - (covered[index] ?? 0) })).filter(line => line.qty > 0)
}

/** The offers as a refused reservation found them. */
export const offersAsQuoted = (offers: readonly Offer[], quote: readonly QuotedLine[]): Offer[] =>
  offers.flatMap(offer => {
    const quoted = quote.find(line => line.pharmacyId === offer.pharmacyId && line.productId === offer.productId)
    if (!quoted) return offer
    return quoted.price === undefined ? [] : { ...offer, price: quoted.price, inStock: quoted.inStock }
  })
