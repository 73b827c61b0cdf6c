import { DAY_MS, MONOGRAPH_LIMITS } from '@sklyanka/core'
import { once, pick } from 'es-toolkit'
import { loadProductGroups } from '@/entities/product-group'
import { apiErrorOf, isOnline } from '@/shared/api'
import type { HouseholdService } from '@/shared/records'
import { type Account, accountState, refreshWithCabinet } from '@/shared/session'
import { fetchMonograph } from '../api/fetch-monograph'
import { dropUnusedMonographs, getSavedMonographs, productIdsAtHome, saveMonograph } from './saved'

const REFRESH_AFTER_MS = 7 * DAY_MS

/** Answers that left no saved copy: a product that the server lacks, or a text with no room left for it. */
const unsavedOf = accountState('monographs-unsaved', { answeredAt: {} as Record<string, number> })

async function saveMissing(account: Account) {
  const unsaved = unsavedOf(account)
  const savedAtOf = (id: string) => getSavedMonographs(account).find(entry => entry.product.id === id)?.savedAt ?? 0
  const ids = [...productIdsAtHome(account)].slice(0, MONOGRAPH_LIMITS.atHome)
  const loadGroups = once(() => loadProductGroups(account, ids))
  for (const id of ids) {
    if (!isOnline() || !account.isOpen) return
    const savedAt = savedAtOf(id)
    if (Date.now() - Math.max(savedAt, unsaved.getState().answeredAt[id] ?? 0) < REFRESH_AFTER_MS) continue
    try {
      await saveMonograph(account, await fetchMonograph(id))
      await loadGroups()
    } catch (error) {
      if (apiErrorOf(error)?.status !== 404) return
    }
    if (savedAtOf(id) === savedAt)
      await unsaved.save(({ answeredAt }) => ({ answeredAt: { ...pick(answeredAt, ids), [id]: Date.now() } }))
  }
}

/** Keeps the texts of the cabinet's medicines on the phone, for when they are needed with no connection. */
export const cabinetMonographs: HouseholdService = {
  start: refreshWithCabinet(saveMissing),
  erase: ({ account }) => dropUnusedMonographs(account),
}
