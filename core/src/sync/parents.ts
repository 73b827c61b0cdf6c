import type { Schedule } from '../records'
import { toInstant } from '../time'
import { withEdit } from './edit'
import { stampOfGroup } from './groups'
import { asLive, isTombstone, type RecordKind, rulesOf, type StoredRecord } from './kinds'

export interface RecordRef {
  kind: RecordKind
  id: string
}
export type FindRecord = (kind: RecordKind, id: string) => StoredRecord | undefined

export const recordKey = (kind: RecordKind, id: string): string => `${kind}/${id}`

export function parentsOf(kind: RecordKind, record: StoredRecord): (RecordRef & { field: string })[] {
  const refs = []
  for (const [field, parentKind] of Object.entries(rulesOf(kind).parents ?? {})) {
    const id: unknown = Reflect.get(record, field)
    if (typeof id === 'string') refs.push({ kind: parentKind as RecordKind, id, field })
  }
  return refs
}

/** The stamp moves by the least step: every side makes the same record, and a person's later edit still wins. */
function endOrphanedSchedule(schedule: Schedule): Schedule {
  const stamp = toInstant(stampOfGroup('schedules', schedule, 'state') + 1)
  return withEdit('schedules', schedule, { edit: schedule, set: { state: 'ended' } }, stamp)
}

/** A schedule ends with its item's tombstone, and a dose that names only its schedule draws on that schedule's item. */
export function followParents(kind: RecordKind, record: StoredRecord, find: FindRecord): StoredRecord {
  const schedule = asLive('schedules', kind, record)
  const item = schedule && find('cabinet', schedule.itemId)
  if (item && isTombstone(item)) return endOrphanedSchedule(schedule)

  const dose = asLive('doses', kind, record)
  if (!dose?.scheduleId || dose.itemId) return record
  const itemId =
    asLive('doses', kind, find(kind, dose.id))?.itemId ??
    asLive('schedules', 'schedules', find('schedules', dose.scheduleId))?.itemId
  return itemId ? { ...dose, itemId } : record
}
