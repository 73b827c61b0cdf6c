import { DAY_MS, DAYS_TO_RESTORE, hasUnseenEdit, type RemovedRecord, RESTORABLE_FOR_MS } from '@sklyanka/core'
import { groupBy } from 'es-toolkit'
import { t } from '@/shared/i18n'
import {
  type Household,
  removeRecord,
  restoreRecord,
  useHousehold,
  useRecords,
  useRemovedRecords,
  wasRemovedWith,
} from '@/shared/records'
import { showToast, trySaving } from '@/shared/ui'

export type Deletion = RemovedRecord & {
  /** What was deleted along with it, and comes back with it. */
  belongings: RemovedRecord[]
  daysLeft: number
  /** Someone changed it, or set a course on it, before they heard of the deletion. */
  hasKeptEdit: boolean
}

/** The latest first. */
export function useDeletions(): Deletion[] {
  const now = Date.parse(useHousehold().stampNow())
  const removed = useRemovedRecords()
  const running = useRecords('schedules').filter(({ state }) => state === 'active')
  const inUse = new Set(running.flatMap(({ itemId, personId }) => [itemId, personId]))
  const byInstant = groupBy(removed, ({ record }) => record.removedAt)

  return removed.flatMap(deletion => {
    const { id, removedAt } = deletion.record
    const together = byInstant[removedAt] ?? []
    const daysLeft = Math.min(DAYS_TO_RESTORE, Math.ceil((Date.parse(removedAt) + RESTORABLE_FOR_MS - now) / DAY_MS))
    if (daysLeft <= 0 || together.some(owner => wasRemovedWith(deletion, owner))) return []
    const belongings = together.filter(other => wasRemovedWith(other, deletion))
    const hasKeptEdit = inUse.has(id) || [deletion, ...belongings].some(({ record }) => hasUnseenEdit(record))
    return { ...deletion, belongings, daysLeft, hasKeptEdit }
  })
}

export async function restoreDeletion(household: Household, { kind, record }: Deletion) {
  if (await trySaving(() => restoreRecord(household, kind, record.id))) showToast(t('deleted.restored'))
}

/** Deleting it again takes in the edit, so no phone offers it any more. */
export const leaveDeleted = (household: Household, deletion: Deletion) =>
  trySaving(async () => {
    for (const { kind, record } of [deletion, ...deletion.belongings]) await removeRecord(household, kind, record.id)
  })
