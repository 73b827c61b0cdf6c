import type { CabinetItem, PackCounting } from '@sklyanka/core'
import { pick, uniqBy } from 'es-toolkit'
import { createPersistedStore } from '@/shared/storage'

// A deleted record is emptied of its content, so this is kept beside the records.
const useStore = createPersistedStore<{ packs: PackCounting[] }>('former-packs', { packs: [] }, { perUser: true })

/** How the last deleted pack of each product was counted. */
export const getFormerPacks = () => useStore.getState().packs

export function rememberCountingOf(item: CabinetItem) {
  if (!item.productId) return
  const counting = pick(item, ['productId', 'updatedAt', 'unit', 'packQty', 'lowStockAt', 'daysAfterOpening'])
  useStore.setState(({ packs }) => ({ packs: uniqBy([counting, ...packs], pack => pack.productId) }))
}
