import { partition } from 'es-toolkit'
import { isLowStock } from '../cabinet'
import type { CabinetItem } from '../records'

export interface StockCrossings {
  /** Items that had enough at the last look and are low now. One that was added already low has crossed nothing. */
  fallen: CabinetItem[]
  /** To be kept for the next look. */
  enoughIds: string[]
}

export function stockCrossings(
  items: readonly CabinetItem[],
  stock: ReadonlyMap<string, number>,
  hadEnoughIds: readonly string[],
): StockCrossings {
  const hadEnough = new Set(hadEnoughIds)
  const [low, enough] = partition(items, item => isLowStock(item, stock.get(item.id) ?? item.counted))
  return { fallen: low.filter(({ id }) => hadEnough.has(id)), enoughIds: enough.map(({ id }) => id) }
}
