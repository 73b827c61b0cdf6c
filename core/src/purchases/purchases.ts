import { sortBy, sumBy, zip } from 'es-toolkit'
import { packsCovered, type ProductsById } from '../basket'
import { isLowStock, isSameMedicine, plainWording } from '../cabinet'
import type { OrderLine } from '../orders'
import { type CabinetItem, MAX_PURCHASE_PACKS, type Purchase } from '../records'
import { findShortages, type CabinetState, sparePacksOf } from '../safety'
import type { DoseSources } from '../schedules'
import { withEdit } from '../sync'
import { type Day, DAY_MS, type Moment, toInstant } from '../time'

/** A ticked line left on the list for longer says nothing about what is at home. */
const TIME_TO_UNPACK_MS = 3 * DAY_MS

export interface PurchaseSuggestion {
  item: CabinetItem
  packs: number
  /** What is left of the medicine, spare packs included. */
  available: number
  /** Set where a schedule uses it up within a week. */
  runsOutOn?: Day
}

function lowOnStock(cabinetState: CabinetState): PurchaseSuggestion[] {
  const leftOf = (item: CabinetItem) => cabinetState.stock.get(item.id) ?? item.counted
  return cabinetState.items
    .filter(item => isLowStock(item, leftOf(item)))
    .map(item => ({ item, packs: 1, available: sumBy([item, ...sparePacksOf(item, cabinetState)], leftOf) }))
    .filter(({ item, available }) => isLowStock(item, available))
}

/** Each medicine that is running out or low and is not on the list yet, the most urgent first. */
export function suggestPurchases(
  sources: DoseSources,
  cabinetState: CabinetState,
  moment: Moment,
  list: readonly Purchase[],
) {
  const current = list.filter(line => !line.bought || moment.now - Date.parse(line.updatedAt) < TIME_TO_UNPACK_MS)
  const listed = cabinetState.items.filter(item =>
    current.some(({ itemId, productId }) => itemId === item.id || (productId && productId === item.productId)),
  )
  const suggestions: PurchaseSuggestion[] = []
  for (const { item, packs, available, runsOutOn } of [
    ...findShortages(sources, cabinetState, moment),
    ...lowOnStock(cabinetState),
  ]) {
    if (listed.some(other => other === item || isSameMedicine(other, item))) continue
    const same = suggestions.find(other => isSameMedicine(other.item, item))
    if (!same) suggestions.push({ item, packs: Math.max(1, packs), available, runsOutOn })
    // Two people may each take it from a pack of their own.
    else if (runsOutOn) same.packs = Math.min(MAX_PURCHASE_PACKS, same.packs + packs)
  }
  return suggestions
}

type Wanted = Pick<Purchase, 'name' | 'details' | 'productId'>

export const isSamePurchase = (one: Wanted, other: Wanted): boolean =>
  one.productId === other.productId &&
  (one.productId !== undefined ||
    (plainWording(one.name) === plainWording(other.name) && one.details === other.details))

/** The open lines that these ordered packs go towards, each with how many of its packs they make up. */
export function purchasesCovered(list: readonly Purchase[], products: ProductsById, ordered: readonly OrderLine[]) {
  const open = sortBy(list, ['id']).flatMap(line =>
    !line.bought && line.productId ? { line, productId: line.productId, qty: line.packs, anyMaker: line.anyMaker } : [],
  )
  return zip(open, packsCovered(open, products, ordered))
    .map(([{ line }, packs]) => ({ line, packs }))
    .filter(({ packs }) => packs > 0)
}

/** The lines that collected packs change: one is ticked once all its packs have come, and otherwise keeps the rest. */
export const purchasesAfterCollecting = (
  list: readonly Purchase[],
  products: ProductsById,
  collected: readonly OrderLine[],
  now: number,
): Purchase[] =>
  purchasesCovered(list, products, collected).map(({ line, packs }) => {
    const set = packs < line.packs ? { packs: line.packs - packs } : { bought: true }
    return withEdit('purchases', line, { edit: line, set }, toInstant(Math.max(now, Date.parse(line.updatedAt) + 1)))
  })
