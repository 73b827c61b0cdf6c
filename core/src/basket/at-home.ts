import { groupBy, sortBy, sumBy } from 'es-toolkit'
import { fromParts, toParts, unitCodeOf } from '../amounts'
import { isSameMedicine, itemName, type MedicineFacts, medicineOfProduct } from '../cabinet'
import type { Product } from '../products'
import type { CabinetItem } from '../records'
import { type PackTrouble, packTroubleOf, type CabinetState } from '../safety'
import { compositionKeyOf } from '../search'

export interface HomeSupply {
  /** Sound packs, summed for each medicine. `isSame` is false for another brand or strength of the same ingredients. */
  usable: { item: CabinetItem; amount: number; isSame: boolean }[]
  /** Why a pack of this very medicine is not counted. */
  trouble?: Exclude<PackTrouble, 'empty'>
}

// A medicine typed in without its ingredients is often named after them.
const ingredientsOf = (medicine: MedicineFacts) => compositionKeyOf(medicine.inn || itemName(medicine))

/** What the cabinet already holds of a product that is about to be bought. */
export function homeSupplyOf(product: Product, cabinetState: CabinetState): HomeSupply {
  const wanted = medicineOfProduct(product)
  const ingredients = ingredientsOf(wanted)
  const related = cabinetState.items
    .map(item => ({ item, isSame: isSameMedicine(wanted, item) }))
    .filter(
      ({ item, isSame }) => isSame || (ingredients && item.form === wanted.form && ingredientsOf(item) === ingredients),
    )
    .map(pack => ({ ...pack, trouble: packTroubleOf(pack.item, cabinetState) }))

  const byMedicine = groupBy(
    related.filter(pack => !pack.trouble),
    ({ item, isSame }) => [isSame || `${itemName(item)} ${item.strength}`, unitCodeOf(item.unit) ?? item.unit].join(),
  )
  const usable = Object.values(byMedicine).flatMap(packs => {
    const amount = fromParts(sumBy(packs, ({ item }) => toParts(cabinetState.stock.get(item.id) ?? 0)))
    return packs.slice(0, 1).map(({ item, isSame }) => ({ item, amount, isSame }))
  })
  return {
    usable: sortBy(usable, [pack => !pack.isSame]),
    trouble: (['withdrawn', 'expired'] as const).find(kind =>
      related.some(pack => pack.isSame && pack.trouble === kind),
    ),
  }
}
