import { isSamePurchase, MAX_PURCHASE_PACKS, type Purchase } from '@sklyanka/core'
import { type Household, newId, type RecordChange } from '@/shared/records'

export type Wanted = Pick<Purchase, 'name' | 'details' | 'productId' | 'itemId'> & { packs?: number }

/** A line that is on the list already gets more packs, or is unticked, rather than being added twice. */
function changeFor(household: Household, { packs = 1, ...wanted }: Wanted): RecordChange {
  const existing = household.getRecords('purchases').find(line => isSamePurchase(line, wanted))
  const packsBefore = existing && !existing.bought ? existing.packs : 0
  const set = { packs: Math.min(MAX_PURCHASE_PACKS, packsBefore + packs), bought: false }
  return existing
    ? { kind: 'purchases', edit: existing, set }
    : { kind: 'purchases', save: { id: newId(), ...wanted, ...set } }
}

export const addLines = (household: Household, wanted: readonly Wanted[]) =>
  household.commitChanges(wanted.map(each => changeFor(household, each)))

export const changeLines = (household: Household, lines: readonly Purchase[], set: Partial<Purchase>) =>
  household.commitChanges(lines.map(line => ({ kind: 'purchases', edit: line, set })))

/** Links a typed line to a catalogue product. If that is on the list already, the typed line's packs go there. */
export function matchLine(household: Household, typed: Purchase, wanted: Wanted) {
  const existing = household.getRecords('purchases').find(line => isSamePurchase(line, wanted))
  if (!existing || existing.id === typed.id) return changeLines(household, [typed], wanted)
  const moved = typed.bought ? [] : [changeFor(household, { ...wanted, packs: typed.packs })]
  return household.commitChanges([...moved, { kind: 'purchases', delete: typed.id }])
}
