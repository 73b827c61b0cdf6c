import type { CabinetItem } from '../records'

export type SupplyState = 'out' | 'low' | 'enough'

/** A fifth of a pack, in whole units, so that a full pack is never low. */
export const defaultLowStockAt = (packQty: number): number => Math.floor(packQty / 5)

/** True of an empty item too. */
export const isLowStock = (item: Pick<CabinetItem, 'lowStockAt'>, remaining: number): boolean =>
  remaining <= item.lowStockAt

export function supplyStateOf(item: Pick<CabinetItem, 'lowStockAt'>, remaining: number): SupplyState {
  if (remaining <= 0) return 'out'
  return isLowStock(item, remaining) ? 'low' : 'enough'
}
