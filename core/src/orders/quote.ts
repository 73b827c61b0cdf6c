import { sumBy } from 'es-toolkit'
import { fromKopecks, toKopecks } from '../amounts'
import type { Offer } from '../pharmacies'
import type { QuotedLine, RequestedLine } from './schema'

export const orderTotal = (lines: readonly { qty: number; price: number }[]): number =>
  fromKopecks(sumBy(lines, line => line.qty * toKopecks(line.price)))

/** Undefined if every line can be reserved as requested. A lower price is a change too: the person accepts what they pay. */
export function changedQuote(
  lines: readonly RequestedLine[],
  offers: readonly Omit<Offer, 'updatedAt'>[],
): QuotedLine[] | undefined {
  let changed = false
  const quote = lines.map(line => {
    const offer = offers.find(one => one.pharmacyId === line.pharmacyId && one.productId === line.productId)
    changed ||= !offer || offer.inStock < line.qty || toKopecks(offer.price) !== toKopecks(line.price)
    return { ...line, price: offer?.price, inStock: offer?.inStock ?? 0 }
  })
  return changed ? quote : undefined
}
