import { withDatedTerms } from '../schedules/dated-terms'
import { digestOf } from '../schedules/digest'
import { DAY_MS } from '../time'
import { canonicalText } from './groups'
import { asLive, RECORD_KINDS, RECORD_SCHEMAS, type RecordKind, type RecordOf, type StoredRecord } from './kinds'

// What a person deletes is "removed": hidden, but whole and still merging. Later the server makes it a tombstone.

export const DAYS_TO_RESTORE = 30
export const RESTORABLE_FOR_MS = DAYS_TO_RESTORE * DAY_MS

export type RemovableKind = {
  [Kind in RecordKind]: 'removedAt' extends keyof RecordOf<Kind> ? Kind : never
}[RecordKind]
export type RemovedRecord<Kinds extends RemovableKind = RemovableKind> = {
  [Kind in Kinds]: { kind: Kind; record: RecordOf<Kind> & { removedAt: string } }
}[Kinds]

export const isRemovableKind = (kind: RecordKind): kind is RemovableKind => 'removedAt' in RECORD_SCHEMAS[kind].shape
export const REMOVABLE_KINDS = RECORD_KINDS.filter(isRemovableKind)

export const removedAtOf = (record: StoredRecord): string | undefined => (record as { removedAt?: string }).removedAt

/** Neither removed nor a tombstone. */
export const isListed = (record: StoredRecord): boolean => !('deletedAt' in record) && !removedAtOf(record)

function digestOfContent(record: RecordOf<RemovableKind>) {
  const { updatedAt, stamps, removedAt, removedAs, ...content } = record
  return digestOf(canonicalText(content))
}

export const removalOf = (record: RecordOf<RemovableKind>, removedAt: string) => ({
  removedAt,
  removedAs: digestOfContent(record),
})
export const NOT_REMOVED = { removedAt: undefined, removedAs: undefined }

/** True of a removed record that holds an edit which whoever removed it had not seen. */
export const hasUnseenEdit = (record: RecordOf<RemovableKind>): boolean =>
  record.removedAs !== undefined && record.removedAs !== digestOfContent(record)

/**
 * A record as the routes of its kind give it. They know only live records and tombstones, so a removed one passes for a
 * tombstone. A schedule also gets the dates that follow from its lengths.
 */
export function asServedByKind(kind: RecordKind, record: StoredRecord) {
  const deletedAt = removedAtOf(record)
  if (deletedAt) return { id: record.id, updatedAt: record.updatedAt, deletedAt, restorable: true }
  const schedule = asLive('schedules', kind, record)
  return schedule ? withDatedTerms(schedule) : record
}
