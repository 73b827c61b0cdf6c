import { fromThousandths, toThousandths } from '../amounts'
import type { CabinetItem, Dose } from '../records'

type CountedItem = Pick<CabinetItem, 'id' | 'counted' | 'countedAt'>

/** What a dose took out of the cabinet, and when. */
export interface StockUse {
  itemId: string
  at: string
  thousandths: number
}

export function stockUseOf(dose: Dose): StockUse | undefined {
  if (dose.status !== 'taken' || dose.itemId === undefined) return undefined
  const at = dose.takenAt ?? dose.actedAt ?? dose.updatedAt
  return { itemId: dose.itemId, at, thousandths: toThousandths(dose.amount) }
}

/**
 * Thousandths taken from an item since it was counted. The sum over a history is the sum over its parts, so phone and
 * server each keep a running total and neither reads years of doses to show a cabinet.
 */
export function usedSinceCount(item: CountedItem, doses: Iterable<Dose>): number {
  let used = 0
  for (const dose of doses) {
    const use = stockUseOf(dose)
    if (use?.itemId === item.id && use.at > item.countedAt) used += use.thousandths
  }
  return used
}

/** `used` is the total of `usedSinceCount`. */
export const remainingStock = (item: Pick<CabinetItem, 'counted'>, used: number): number =>
  fromThousandths(Math.max(0, toThousandths(item.counted) - used))
