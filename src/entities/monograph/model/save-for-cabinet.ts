import { DAY_MS, MONOGRAPH_LIMITS } from '@sklyanka/core'
import { apiErrorOf, isOnline, onReconnect } from '@/shared/api'
import { onForeground } from '@/shared/clock'
import { oneAtATime } from '@/shared/events'
import { onRecordsChange, recordsReady } from '@/shared/records'
import { onLocalWipe, onUserChange } from '@/shared/session'
import { fetchMonograph } from '../api/fetch-monograph'
import { currentReader, listSavedMonographs, productIdsAtHome, saveMonograph, wipeSavedMonographs } from './saved'

const REFRESH_AFTER_MS = 7 * DAY_MS

/** Answers that left no saved copy: a product that the server lacks, or a text with no room left for it. */
const answeredAt = new Map<string, number>()

const saveMissing = oneAtATime(async () => {
  await recordsReady()
  const reader = currentReader()
  const savedAt = new Map((await listSavedMonographs()).map(entry => [entry.product.id, entry.savedAt]))
  for (const id of [...productIdsAtHome()].slice(0, MONOGRAPH_LIMITS.atHome)) {
    if (!isOnline() || reader !== currentReader()) return
    if (Date.now() - Math.max(savedAt.get(id) ?? 0, answeredAt.get(id) ?? 0) < REFRESH_AFTER_MS) continue
    try {
      await saveMonograph(reader, await fetchMonograph(id))
    } catch (error) {
      if (apiErrorOf(error)?.status !== 404) return
    }
    const isSaved = (await listSavedMonographs()).some(
      entry => entry.product.id === id && entry.savedAt !== savedAt.get(id),
    )
    if (!isSaved) answeredAt.set(id, Date.now())
  }
})

/** Keeps the texts of the cabinet's medicines on the phone, for when they are needed with no connection. */
export function startSavingMonographs() {
  onLocalWipe(wipeSavedMonographs)
  onUserChange(() => answeredAt.clear())
  onRecordsChange(kinds => void (kinds.includes('cabinet') && saveMissing()))
  onReconnect(saveMissing)
  onForeground(saveMissing)
  void saveMissing()
}
