import { type PhotoRef, photosOf } from '../photos'
import {
  clampStamps,
  type FindRecord,
  followParents,
  isSameRecord,
  isTombstone,
  mapRecordKinds,
  mergeVersions,
  parentsOf,
  RECORD_KINDS,
  type RecordKind,
  type StoredRecord,
} from '../sync'

export type RecordLists = { [Kind in RecordKind]: StoredRecord<Kind>[] }

export type ImportOutcome = 'added' | 'updated' | 'unchanged' | 'staysDeleted' | 'lacksParent'

export interface ImportPlan {
  /** The versions to merge in. */
  records: RecordLists
  /** What becomes of the file's live records. */
  tally: Record<RecordKind, Record<ImportOutcome, number>>
  /** Every photo that a record lists once they are merged. */
  photos: PhotoRef[]
}

function outcomeOf(
  kind: RecordKind,
  held: StoredRecord | undefined,
  merged: StoredRecord,
  find: FindRecord,
): ImportOutcome {
  if (held && isTombstone(held)) return 'staysDeleted'
  if (held && isSameRecord(held, merged)) return 'unchanged'
  if (parentsOf(kind, merged).some(parent => !find(parent.kind, parent.id))) return 'lacksParent'
  return held ? 'updated' : 'added'
}

/**
 * A file's records merge as another phone's would, by id and stamp, so a repeat changes nothing. Unlike a phone, a file
 * deletes nothing: its tombstones are taken only for ids that the account has never held.
 */
export function planImport(account: RecordLists, file: RecordLists, now: string): ImportPlan {
  const standing = mapRecordKinds(
    kind => new Map<string, StoredRecord>(account[kind].map(record => [record.id, record])),
  )
  const find: FindRecord = (kind, id) => standing[kind].get(id)
  const records = mapRecordKinds((): StoredRecord[] => [])
  const tally = mapRecordKinds(() => ({ added: 0, updated: 0, unchanged: 0, staysDeleted: 0, lacksParent: 0 }))

  for (const kind of RECORD_KINDS) {
    for (const given of file[kind]) {
      const held = find(kind, given.id)
      if (held && isTombstone(given)) continue
      const version = followParents(kind, clampStamps(given, now), find)
      const merged = mergeVersions(kind, held, version)
      const outcome = outcomeOf(kind, held, merged, find)
      if (!isTombstone(given)) tally[kind][outcome]++
      if (outcome !== 'added' && outcome !== 'updated') continue
      standing[kind].set(given.id, merged)
      records[kind].push(version)
    }
  }

  const photos = RECORD_KINDS.flatMap(kind => [...standing[kind].values()].flatMap(record => photosOf(kind, record)))
  return { records: records as RecordLists, tally, photos }
}
