import { type PhotoRef, photosOf } from '../photos'
import {
  clampStamps,
  type FindRecord,
  followParents,
  isListed,
  isSameRecord,
  mapRecordKinds,
  mergeVersions,
  parentsOf,
  RECORD_KINDS,
  type RecordKind,
  type StoredRecord,
  upgradeRecord,
  withoutAttribution,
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

const byId = (lists: RecordLists) =>
  mapRecordKinds(kind => new Map<string, StoredRecord>(lists[kind].map(record => [record.id, record])))

/** For a file of format 1. Its amounts are in the units of its own items, whatever the account's are by now. */
export function upgradeFile(file: RecordLists): RecordLists {
  const held = byId(file)
  const find: FindRecord = (kind, id) => held[kind].get(id)
  return mapRecordKinds(kind => file[kind].map(record => upgradeRecord(kind, record, find))) as RecordLists
}

function outcomeOf(
  kind: RecordKind,
  held: StoredRecord | undefined,
  merged: StoredRecord,
  find: FindRecord,
): ImportOutcome {
  if (held && !isListed(held)) return 'staysDeleted'
  // The server attributes an imported dose to this login, so a different `actedBy` in the file is no change.
  if (held && isSameRecord(withoutAttribution(held), withoutAttribution(merged))) return 'unchanged'
  if (parentsOf(kind, merged).some(parent => !find(parent.kind, parent.id))) return 'lacksParent'
  return held ? 'updated' : 'added'
}

/**
 * A file's records merge as another phone's would, by id and stamp, so a repeat changes nothing. Unlike a phone, a file
 * deletes nothing: its deletions are taken only for ids that the account has never held.
 */
export function planImport(account: RecordLists, file: RecordLists, now: string): ImportPlan {
  const current = byId(account)
  const find: FindRecord = (kind, id) => current[kind].get(id)
  const records = mapRecordKinds((): StoredRecord[] => [])
  const tally = mapRecordKinds(() => ({ added: 0, updated: 0, unchanged: 0, staysDeleted: 0, lacksParent: 0 }))

  for (const kind of RECORD_KINDS) {
    for (const given of file[kind]) {
      const held = find(kind, given.id)
      if (held && !isListed(given)) continue
      const version = clampStamps(given, now)
      const merged = followParents(kind, mergeVersions(kind, held, version), find)
      const outcome = outcomeOf(kind, held, merged, find)
      if (isListed(given)) tally[kind][outcome]++
      if (outcome !== 'added' && outcome !== 'updated') continue
      current[kind].set(given.id, merged)
      records[kind].push(merged)
    }
  }

  const photos = RECORD_KINDS.flatMap(kind => [...current[kind].values()].flatMap(record => photosOf(kind, record)))
  return { records: records as RecordLists, tally, photos }
}
