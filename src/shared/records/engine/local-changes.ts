import {
  asLive,
  changedFields,
  type Dose,
  followParents,
  isRemovableKind,
  isSameRecord,
  isTombstone,
  mergeVersions,
  NOT_REMOVED,
  readRecord,
  RECORD_SCHEMAS,
  type RecordEdit,
  type RecordKind,
  type RecordOf,
  removalOf,
  type RemovableKind,
  removedAtOf,
  stampAfter,
  type StoredRecord,
  toInstant,
  withEdit,
  withoutAttribution,
  withoutSealedPacks,
} from '@sklyanka/core'
import { omit, omitBy, pick } from 'es-toolkit'
import type { EntryStore } from './entry-store'
import { intakeTimesOf, issueStamp } from './stamps'
import type { RecordChange, RecordDraft } from './types'

export class InvalidRecordError extends Error {}
/** The record was deleted for good. What was entered can be saved only under a new id. */
export class DeletedRecordError extends Error {}

export function checkRecord(kind: RecordKind, fields: object, stamp: string): StoredRecord {
  const reading = readRecord(kind, fields, stamp)
  if ('fault' in reading) throw new InvalidRecordError(`Not a valid record of ${kind}. ${reading.fault}`)
  return reading.record
}

/** The check drops the fields that a newer release added, and they are put back. */
const checkKeepingNewerFields = (kind: RecordKind, fields: object, held: RecordOf | undefined, stamp: string) => ({
  ...omitBy({ ...held }, (_, field) => field in RECORD_SCHEMAS[kind].shape),
  ...checkRecord(kind, fields, stamp),
})

/** Merges a version made or imported on this phone, and marks the result unsent. False if it changed nothing. */
export async function mergeOwnVersion(entryStore: EntryStore, kind: RecordKind, version: StoredRecord) {
  const held = await entryStore.get(kind, version.id)
  const record = followParents(kind, mergeVersions(kind, held?.record, version), entryStore.findParent)
  if (held && isSameRecord(held.record, record)) return false
  await entryStore.put({
    kind,
    record,
    unsent: held?.unsent ?? { since: toInstant(entryStore.now()), accepted: held?.record },
  })
  return true
}

/** A corrected or restored answer keeps the `actedBy` that the server gave it. Any other Taken is a new intake. */
function attributionOf(draft: RecordDraft<'doses'>, held: Dose | undefined) {
  if (draft.status !== 'taken') return undefined
  const isPutBack = (draft.actedAt ?? '') < (held?.actedAt ?? '')
  const attributed = held?.status === 'taken' ? held : isPutBack && draft
  return attributed && pick(attributed, ['actedBy', 'alsoTaken'])
}

function savedDose(entryStore: EntryStore, draft: RecordDraft<'doses'>, held: Dose | undefined, commitStamp: string) {
  // Years of missed doses in one commit would otherwise carry the stamps into the future.
  const stamp = held || draft.actedAt || draft.status === 'taken' ? issueStamp(entryStore, held) : commitStamp
  const fields = {
    ...withoutAttribution(draft),
    ...attributionOf(draft, held),
    ...intakeTimesOf(entryStore, draft, held, stamp),
    updatedAt: stamp,
  }
  const dose = checkKeepingNewerFields('doses', fields, held, stamp)
  if (!held) return dose

  // Only what a person really changed may beat what another phone did in the meantime.
  if (isSameRecord({ ...withoutAttribution(dose), updatedAt: held.updatedAt }, withoutAttribution(held))) return held
  const isSameUndo = held.status === 'pending' && draft.status === 'pending' && held.actedAt === draft.actedAt
  return isSameUndo ? { ...dose, updatedAt: stampAfter(held.updatedAt) } : dose
}

function newRecord(
  entryStore: EntryStore,
  kind: RecordKind,
  draft: Partial<RecordOf<'cabinet'>>,
  held: RecordOf | undefined,
) {
  if (!held) {
    const stamp = issueStamp(entryStore)
    return checkRecord(kind, { ...draft, updatedAt: stamp, stamps: undefined }, stamp)
  }
  const repeated = { ...held, ...omit(draft, ['updatedAt', 'countedAt', 'stamps']) }
  if (Object.keys(changedFields(held, repeated)).length === 0) return held
  throw new InvalidRecordError(`This record of ${kind} exists, so only an edit can change it`)
}

function editedRecord(entryStore: EntryStore, kind: RecordKind, { edit, set }: RecordEdit, held = edit) {
  const stamp = issueStamp(entryStore, held)
  const isRecount = 'counted' in set && !set.countedAt
  const recount = isRecount && { countedAt: stamp, ...withoutSealedPacks({ ...edit, ...set }) }
  const version = withEdit(kind, held, { edit, set: { ...set, ...recount } }, stamp)
  return checkKeepingNewerFields(kind, version, held, stamp)
}

function versionAfter(
  entryStore: EntryStore,
  change: RecordChange,
  held: StoredRecord | undefined,
  commitStamp: string,
) {
  const { kind } = change
  if ('delete' in change) {
    if (held && isTombstone(held)) return held
    if (!held || !isRemovableKind(kind))
      return checkRecord(kind, { id: change.delete, deletedAt: commitStamp }, commitStamp)
    const set = removalOf(held as RecordOf<RemovableKind>, removedAtOf(held) ?? commitStamp)
    return editedRecord(entryStore, kind, { edit: held, set })
  }

  if (held && isTombstone(held)) throw new DeletedRecordError(`This record of ${kind} was deleted for good`)
  if ('restore' in change) return held && editedRecord(entryStore, kind, { edit: held, set: NOT_REMOVED })
  if ('edit' in change) return editedRecord(entryStore, kind, change, held)
  if (change.kind === 'doses') return savedDose(entryStore, change.save, asLive('doses', kind, held), commitStamp)
  return newRecord(entryStore, kind, change.save, held)
}

function idOf(change: RecordChange) {
  if ('delete' in change) return change.delete
  if ('restore' in change) return change.restore
  return 'edit' in change ? change.edit.id : change.save.id
}

/** Gives each record as it now stands. Those that one commit deletes share their `removedAt`, and come back together. */
export async function applyChanges(entryStore: EntryStore, changes: readonly RecordChange[]): Promise<StoredRecord[]> {
  const commitStamp = issueStamp(entryStore)
  const records: StoredRecord[] = []
  await entryStore.writeEach(changes, async change => {
    const current = async () => (await entryStore.get(change.kind, idOf(change)))?.record
    const version = versionAfter(entryStore, change, await current(), commitStamp)
    if (!version) return
    await mergeOwnVersion(entryStore, change.kind, version)
    records.push((await current()) ?? version)
  })
  return records
}
