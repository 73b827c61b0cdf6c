import type { Schedule } from '../records'
import { asLive, isTombstone, RECORD_RULES, type RecordKind, type StoredRecord } from './kinds'
import { stampAfter } from './merge'

export interface RecordRef {
  kind: RecordKind
  id: string
}
export type FindRecord = (kind: RecordKind, id: string) => StoredRecord | undefined

export function parentsOf(kind: RecordKind, record: StoredRecord): (RecordRef & { field: string })[] {
  return Object.entries(RECORD_RULES[kind]?.parents ?? {}).flatMap(([field, parentKind]) => {
    const id: unknown = Reflect.get(record, field)
    return typeof id === 'string' ? [{ kind: parentKind, id, field }] : []
  })
}

/** The stamp moves by the least step: every side makes the same record, and a person's later edit still wins. */
export const endOrphanedSchedule = (schedule: Schedule): Schedule =>
  schedule.state === 'ended' ? schedule : { ...schedule, state: 'ended', updatedAt: stampAfter(schedule.updatedAt) }

/** A schedule ends with its item, and a dose that names only its schedule draws on that schedule's item. */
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
