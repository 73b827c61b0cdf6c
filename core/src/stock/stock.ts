import { sumBy } from 'es-toolkit'
import { fromParts, isSameUnit, toParts, unitKeyOf } from '../amounts'
import { type CabinetItem, type Dose, packQtyIn, stockTimeOf } from '../records'

type CountedItem = Pick<CabinetItem, 'id' | 'countedAt'>
type Counting = Pick<CabinetItem, 'unit' | 'packQty' | 'otherUnits'>
type Count = Pick<CabinetItem, 'counted' | 'setAside' | 'countedWithout'>

/** What was taken from an item, in each unit that doses were recorded in. It is converted once, so it is rounded once. */
export type Used = readonly { unit: string; parts: number }[]

export function addUsed(used: Used, more: Used, sign: 1 | -1 = 1): Used {
  const sums = new Map(used.map(({ unit, parts }) => [unit, parts]))
  for (const { unit, parts } of more) sums.set(unit, (sums.get(unit) ?? 0) + sign * parts)
  return Array.from(sums, ([unit, parts]) => ({ unit, parts })).filter(({ parts }) => parts !== 0)
}

/** The items that a dose draws on once it is taken. */
export const packsOf = ({ itemId, secondItemId }: Dose): string[] =>
  [itemId, secondItemId].filter(id => id !== undefined)

function partsFrom(itemId: string, dose: Dose) {
  const fromSecond = toParts(dose.secondAmount ?? 0)
  if (itemId === dose.secondItemId) return fromSecond
  return itemId === dose.itemId ? toParts(dose.amount) - fromSecond : 0
}

/**
 * What was taken from an item since it was counted. The sum over a history is the sum over its parts, so phone and
 * server each keep a running total and neither reads years of doses to show a cabinet.
 */
export function usedSinceCount(item: CountedItem, doses: Iterable<Dose>): Used {
  const counting = [...doses].filter(dose => (stockTimeOf(dose) ?? '') > item.countedAt)
  return addUsed(
    [],
    counting.map(dose => ({ unit: unitKeyOf(dose.unit ?? ''), parts: partsFrom(item.id, dose) })),
  )
}

/**
 * An amount in the item's unit, by what the person said that one pack holds in each. Undefined where they never said.
 * An amount with no unit is in the item's.
 */
export function inUnitOf(item: Counting, amount: number, unit: string | undefined): number | undefined {
  if (!unit || isSameUnit(unit, item.unit)) return amount
  const [from, to] = [packQtyIn(item, unit), packQtyIn(item, item.unit)]
  return from && to ? (amount * to) / from : undefined
}

/** `used` is the total of `usedSinceCount`. What cannot be converted is not subtracted. */
export function remainingStock(item: Counting & Count, used: Used): number {
  const sealedInCount = (item.setAside ?? [])
    .filter(({ itemId }) => !item.countedWithout?.includes(itemId))
    .map(({ unit, amount }) => ({ unit, parts: toParts(amount) }))
  const gone = Math.round(sumBy([...used, ...sealedInCount], ({ unit, parts }) => inUnitOf(item, parts, unit) ?? 0))
  return fromParts(Math.max(0, toParts(item.counted) - gone))
}

/** Goes with a new count of this version of an item, which leaves out every pack that the version has set aside. */
export const withoutSealedPacks = ({ setAside }: Pick<Count, 'setAside'>): Pick<Count, 'countedWithout'> => ({
  countedWithout: setAside?.map(({ itemId }) => itemId),
})

/** The API serves an item with its `remaining`, which is derived and so no part of the record. */
export const withoutRemaining = <Served extends object>({ remaining, ...record }: Served & { remaining?: unknown }) =>
  record as Served
