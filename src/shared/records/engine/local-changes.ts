import {
  asLive,
  type CabinetItem,
  type Dose,
  followParents,
  isSameRecord,
  isTombstone,
  mergeVersions,
  readRecord,
  RECORD_SCHEMAS,
  type RecordKind,
  type StoredRecord,
  stampAfter,
  stockUseOf,
  toInstant,
} from '@sklyanka/core'
import { omitBy } from 'es-toolkit'
import type { Ledger } from './ledger'
import { byServerClock, issueStamp } from './stamps'
import type { RecordChange, RecordDraft } from './types'

export class InvalidRecordError extends Error {}
/** The record was deleted, perhaps on another phone. What was entered can be saved only under a new id. */
export class DeletedRecordError extends Error {}

export function checkRecord(kind: RecordKind, fields: object, stamp: string): StoredRecord {
  const reading = readRecord(kind, fields, stamp)
  if ('fault' in reading) throw new InvalidRecordError(`Not a valid record of ${kind}. ${reading.fault}`)
  return reading.record
}

/** Merges a version made or imported on this phone, and marks the result unsent. False if it changed nothing. */
export async function mergeOwnVersion(ledger: Ledger, kind: RecordKind, version: StoredRecord) {
  const held = await ledger.get(kind, version.id)
  const record = mergeVersions(kind, held?.record, followParents(kind, version, ledger.findParent))
  if (held && isSameRecord(held.record, record)) return false
  await ledger.put({ kind, record, unsent: held?.unsent ?? { since: toInstant(ledger.now()), accepted: held?.record } })

  if (kind === 'cabinet' && isTombstone(record)) {
    for (const { record: schedule } of ledger.entriesOf('schedules')) {
      if ('itemId' in schedule && schedule.itemId === record.id) await mergeOwnVersion(ledger, 'schedules', schedule)
    }
  }
  return true
}

function countOf({ counted, countedAt }: RecordDraft<'cabinet'>, held: CabinetItem | undefined, stamp: string) {
  if (counted === undefined) return { counted: held?.counted, countedAt: held?.countedAt }
  const changedInPlace = countedAt === held?.countedAt && counted !== held?.counted
  // A form opened before another phone's count arrived still carries the older one, which then loses the merge.
  return { counted, countedAt: countedAt === undefined || changedInPlace ? stamp : countedAt }
}

function takenAtOf({ status, takenAt }: RecordDraft<'doses'>, held: Dose | undefined, stamp: string, offset: number) {
  if (status !== 'taken') return undefined
  return takenAt ? byServerClock(takenAt, offset) : ((held && stockUseOf(held)?.at) ?? stamp)
}

/** Only what a person really changed may beat what another phone did in the meantime. */
function stampOfEdit(kind: RecordKind, held: StoredRecord, version: StoredRecord) {
  const { counted, countedAt } = asLive('cabinet', kind, held) ?? {}
  if (isSameRecord({ ...version, ...{ counted, countedAt }, updatedAt: held.updatedAt }, held)) return held.updatedAt

  const [undone, dose] = [asLive('doses', kind, held), asLive('doses', kind, version)]
  const isSameUndo = undone?.status === 'pending' && dose?.status === 'pending' && undone.actedAt === dose.actedAt
  return isSameUndo ? stampAfter(held.updatedAt) : version.updatedAt
}

function versionFrom(ledger: Ledger, change: RecordChange, held: StoredRecord | undefined): StoredRecord {
  const { kind } = change
  const [stamp, offset] = [issueStamp(ledger, held), ledger.state.clockOffset]
  if ('delete' in change) return checkRecord(kind, { id: change.delete, deletedAt: stamp }, stamp)
  if (held && isTombstone(held)) throw new DeletedRecordError(`This record of ${kind} was deleted`)

  const fields = {
    ...change.save,
    ...(change.kind === 'cabinet' && countOf(change.save, asLive('cabinet', kind, held), stamp)),
    ...(change.kind === 'doses' && { takenAt: takenAtOf(change.save, asLive('doses', kind, held), stamp, offset) }),
    updatedAt: stamp,
  }
  const fromNewerRelease = omitBy({ ...held }, (_, field) => field in RECORD_SCHEMAS[kind].shape)
  const version = { ...fromNewerRelease, ...checkRecord(kind, fields, stamp) }
  return held ? { ...version, updatedAt: stampOfEdit(kind, held, version) } : version
}

/** Gives the record as it now stands. */
export async function applyChange(ledger: Ledger, change: RecordChange): Promise<StoredRecord> {
  const id = 'delete' in change ? change.delete : change.save.id
  const held = (await ledger.get(change.kind, id))?.record
  const version = versionFrom(ledger, change, held)
  await mergeOwnVersion(ledger, change.kind, version)
  return (await ledger.get(change.kind, id))?.record ?? version
}
