import { itemName, MAX_NAME_LENGTH, type Product, type Purchase, type PurchaseSuggestion } from '@sklyanka/core'
import { describeMedicine, describeProduct } from '@/entities/cabinet-item'
import { joinFacts } from '@/entities/dose'
import { format, t } from '@/shared/i18n'
import type { Household } from '@/shared/records'
import { showToast, trySaving } from '@/shared/ui'
import { addLines, changeLines, type Wanted } from './save-lines'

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

export const addToList = (household: Household, ...wanted: Wanted[]) => trySaving(() => addLines(household, wanted))

export const changeLine = (household: Household, line: Purchase, change: Partial<Purchase>) =>
  trySaving(() => changeLines(household, [line], change))

export async function removeLines(household: Household, lines: readonly Purchase[]) {
  if (!(await trySaving(() => household.commitChanges(lines.map(({ id }) => ({ kind: 'purchases', delete: id }))))))
    return
  const restore = () => household.commitChanges(lines.map(({ id }) => ({ kind: 'purchases', restore: id })))
  showToast(t('shopping.removed'), { onUndo: restore })
}
