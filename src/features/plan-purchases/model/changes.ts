import {
  isSamePurchase,
  itemName,
  MAX_NAME_LENGTH,
  MAX_PURCHASE_PACKS,
  type Product,
  type Purchase,
  purchasesCollected,
  type PurchaseSuggestion,
} from '@sklyanka/core'
import { describeMedicine, describeProduct } from '@/entities/cabinet-item'
import { joinFacts } from '@/entities/dose'
import { format, t } from '@/shared/i18n'
import { commitChanges, getRecords, newId, onRecordsChange, type RecordDraft } from '@/shared/records'
import { showToast, trySaving } from '@/shared/ui'

type Line = RecordDraft<'purchases'>
export type Wanted = Pick<Purchase, 'name' | 'details' | 'productId' | 'itemId'> & { packs?: number }

const fitted = (details: string) => details.slice(0, MAX_NAME_LENGTH) || undefined

export const wantedProduct = (product: Product): Wanted => ({
  name: product.tradeName,
  details: fitted(describeProduct(product)),
  productId: product.id,
})

export const wantedRestock = ({ item, packs }: PurchaseSuggestion): Wanted => ({
  name: itemName(item) || format.form(item.form ?? 'other'),
  details: fitted(
    joinFacts(describeMedicine(item), !!item.packQty && format.amount(item.packQty, item.unit), item.manufacturer),
  ),
  productId: item.productId,
  itemId: item.id,
  packs,
})

const saveLines = (lines: Line[]) => commitChanges(lines.map(line => ({ kind: 'purchases', save: line })))

/** What is on the list already gets more packs, or is unticked, rather than a twin. */
function lineFor({ packs = 1, ...wanted }: Wanted): Line {
  const twin = getRecords('purchases').find(line => isSamePurchase(line, wanted))
  const packsBefore = twin && !twin.bought ? twin.packs : 0
  return { id: newId(), ...wanted, ...twin, packs: Math.min(MAX_PURCHASE_PACKS, packsBefore + packs), bought: false }
}

export const addToList = (...wanted: Wanted[]) => trySaving(() => saveLines(wanted.map(lineFor)))

export const changeLine = (line: Purchase, change: Partial<Line>) =>
  trySaving(() => saveLines([{ ...line, ...change }]))

export async function removeLines(lines: readonly Purchase[]) {
  if (!(await trySaving(() => commitChanges(lines.map(({ id }) => ({ kind: 'purchases', delete: id })))))) return
  // A deleted id is never used again.
  showToast(t('shopping.removed'), { onUndo: () => saveLines(lines.map(line => ({ ...line, id: newId() }))) })
}

export function startTickingCollected() {
  onRecordsChange(async kinds => {
    const collected = kinds.includes('cabinet')
      ? purchasesCollected(getRecords('purchases'), getRecords('cabinet'))
      : []
    if (collected.length > 0) await saveLines(collected.map(line => ({ ...line, bought: true })))
  })
}
