import { sumBy, uniqBy } from 'es-toolkit'
import type { RequestedLine } from './schema'

// Enough for a family's month of medicines, each from its cheapest pharmacy.
export const MAX_OPEN_ORDERS = 20
export const MAX_OPEN_PACKS = 100

/** The limit that one buyer would pass by reserving these lines beside their open orders. */
export function limitPassedBy(lines: readonly RequestedLine[], open: readonly { lines: { qty: number }[] }[]) {
  if (open.length + uniqBy(lines, line => line.pharmacyId).length > MAX_OPEN_ORDERS) return 'too_many_orders'
  const packs = sumBy([...lines, ...open.flatMap(order => order.lines)], line => line.qty)
  return packs > MAX_OPEN_PACKS ? 'too_many_packs' : undefined
}
