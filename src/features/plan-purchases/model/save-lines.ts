import { isSamePurchase, MAX_PURCHASE_PACKS, type Purchase } from '@sklyanka/core'
import { type Household, newId, type RecordDraft } from '@/shared/records'

export type Line = RecordDraft<'purchases'>
export type Wanted = Pick<Purchase, 'name' | 'details' | 'productId' | 'itemId'> & { packs?: number }

export const saveLines = (household: Household, lines: Line[]) =>
  household.commitChanges(lines.map(line => ({ kind: 'purchases', save: line })))

/** What is on the list already gets more packs, or is unticked, rather than a twin. */
function lineFor(household: Household, { packs = 1, ...wanted }: Wanted): Line {
  const twin = household.getRecords('purchases').find(line => isSamePurchase(line, wanted))
  const packsBefore = twin && !twin.bought ? twin.packs : 0
  return { id: newId(), ...wanted, ...twin, packs: Math.min(MAX_PURCHASE_PACKS, packsBefore + packs), bought: false }
}

export const addLines = (household: Household, wanted: readonly Wanted[]) =>
  saveLines(
    household,
    wanted.map(each => lineFor(household, each)),
  )

export const saveLineChange = (household: Household, line: Purchase, change: Partial<Line>) =>
  saveLines(household, [{ ...line, ...change }])
