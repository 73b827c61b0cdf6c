import { type CabinetItem, findPackAtHome, type PackInHand } from '@sklyanka/core'
import { type Household, useRecords, useStock } from '@/shared/records'

/** The item that this pack may already be, and what is left of it. One that is used up is not the pack in hand. */
export function usePackAtHome(pack: PackInHand | undefined, exceptId?: string) {
  const stock = useStock()
  const remainingOf = (item: CabinetItem) => stock.get(item.id) ?? item.counted
  const inStock = useRecords('cabinet').filter(item => item.id !== exceptId && remainingOf(item) > 0)
  const item = pack && findPackAtHome(pack, inStock)
  return item && { item, remaining: remainingOf(item) }
}

export type PackAtHome = NonNullable<ReturnType<typeof usePackAtHome>>

/** Gives an item what its own pack says. The stock changes only if it was `counted`. */
export function completeItem(household: Household, item: CabinetItem, pack: PackInHand, counted?: number) {
  const facts = {
    gtin: item.gtin || pack.gtin || undefined,
    batch: item.batch ?? pack.batch,
    expiry: pack.expiry ?? item.expiry,
  }
  return household.commitChanges([
    { kind: 'cabinet', edit: item, set: { ...facts, ...(counted !== undefined && { counted }) } },
  ])
}
