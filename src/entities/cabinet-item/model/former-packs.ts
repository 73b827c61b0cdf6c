import type { CabinetItem, MedicineTags, PackCounting } from '@sklyanka/core'
import { pick, uniqBy } from 'es-toolkit'
import { type Household, householdState } from '@/shared/records'

// A deleted record is emptied of its content, so this is kept beside the records.
const formerPacksOf = householdState<{ packs: (PackCounting & MedicineTags)[] }>('former-packs', { packs: [] })

/** How the last deleted pack of each product was counted and tagged. */
export const getFormerPacks = (household: Household) => formerPacksOf(household).getState().packs

export function rememberCountingOf(household: Household, item: CabinetItem) {
  if (!item.productId) return
  const counting = pick(item, [
    'productId',
    'updatedAt',
    'unit',
    'packQty',
    'lowStockAt',
    'daysAfterOpening',
    'face',
    'purposes',
  ])
  formerPacksOf(household).setState(({ packs }) => ({ packs: uniqBy([counting, ...packs], pack => pack.productId) }))
}
