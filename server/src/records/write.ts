import {
  type CabinetItem,
  type CheckedWrite,
  deletesAnItem,
  isPhotoKind,
  type KindedRecord,
  parentsOf,
  readWrite,
  recordKey,
  type RecordKind,
  recordLimitOf,
  settleWrite,
} from '@sklyanka/core'
import { and, eq, sql } from 'drizzle-orm'
import { invariant, uniq } from 'es-toolkit'
import { type Database, type DatabasePool, inTransaction, preparedSql, type Transaction } from '../database'
import { announceChange, type HouseholdAccess, judgeAgain, lockHousehold, serverAccessTo } from '../households'
import { households } from '../households/tables'
import { ApiError } from '../http'
import { followRecords } from '../photos/follow-records'
import { listRows, readRows } from './queries'
import { revisionAfter } from './revisions'
import { type RecordRow, rowsAsJson, toServed, upsertRows } from './rows'
import { signWrite } from './sign-write'
import { records, replacedRevisions } from './tables'
import { totalsAfter } from './totals'

interface WriteOptions {
  now: Date
  /** Stores the records that are not refused. Otherwise one refusal throws, and nothing is stored. */
  isPartial?: boolean
  isUnlimited?: boolean
}

export interface WriteOutcome extends Pick<CheckedWrite, 'refused'> {
  /** Each record as it is now served. */
  answers: KindedRecord[]
  changes: KindedRecord[]
  /** The write took the revisions after `from`, up to and including `to`. */
  revisions: { from: number; to: number }
}

const { placeholder } = sql
const keyOf = ({ kind, record }: KindedRecord) => recordKey(kind, record.id)

const storeUnlessOvertaken = preparedSql(
  'store_records',
  sql`with target as (
      update ${households} set revision = ${placeholder('to')}, latest_stamp = ${placeholder('latestStamp')},
        record_count = record_count + ${placeholder('added')}, ${judgeAgain}
      where id = ${placeholder('householdId')} and revision = ${placeholder('from')}
        and roster_revision = ${placeholder('rosterRevision')} returning id, ${announceChange}
    ), stored as (${upsertRows}), replaced as (
      insert into ${replacedRevisions} (household_id, revision, replaced_at)
      select id, unnest(${placeholder('replaced')}::text::bigint[]), ${placeholder('now')}::timestamptz from target
    ) select 1 from target`,
)

/** Every stored row that settling the write can depend on or change. */
async function readHeld(db: Database, access: HouseholdAccess, write: CheckedWrite) {
  const refs = write.records.flatMap(({ kind, record }) => [{ kind, id: record.id }, ...parentsOf(kind, record)])
  const { household, rows } = await readRows(db, access, refs)
  const held = new Map(rows.map(row => [keyOf(row), row]))
  const hold = (more: RecordRow[]) => more.forEach(row => held.set(keyOf(row), row))

  // A dose may name only its schedule, or have drawn on another item before.
  const further = rows
    .flatMap(row => parentsOf(row.kind, row.record))
    .filter(ref => !held.has(recordKey(ref.kind, ref.id)))
  if (further.length > 0) hold((await readRows(db, access, further)).rows)
  const schedules = deletesAnItem(write) ? await listRows(db, access.householdId, 'schedules') : []
  hold(schedules)
  return { household, held, schedules: schedules.map(({ record }) => record) }
}

/** Only a household that may be near a limit is counted. */
async function readRoom(db: Database, householdId: string, write: CheckedWrite, recordCount: number) {
  const room = new Map<RecordKind, number>()
  for (const kind of uniq(write.records.map(sent => sent.kind))) {
    if (recordCount + write.records.length <= recordLimitOf(kind)) continue
    const taken = await db.$count(records, and(eq(records.householdId, householdId), eq(records.kind, kind)))
    room.set(kind, recordLimitOf(kind) - taken)
  }
  return room
}

/** Reads, merges, and stores in one statement. Undefined, with nothing stored, if the household changed in between. */
async function tryWrite(
  db: Database,
  access: HouseholdAccess,
  sent: CheckedWrite,
  { now, isPartial, isUnlimited }: WriteOptions,
): Promise<WriteOutcome | undefined> {
  const { householdId } = access
  const { household, held, schedules } = await readHeld(db, access, sent)
  const write = await signWrite(db, access, sent)
  const room = isUnlimited ? undefined : await readRoom(db, householdId, write, household.recordCount)
  const { refused, answers, changes, latestStamp } = settleWrite(
    write,
    {
      find: (kind, id) => held.get(recordKey(kind, id))?.record,
      roomFor: kind => room?.get(kind) ?? Infinity,
      schedules,
    },
    { now: now.getTime(), latestStamp: household.latestStamp },
  )
  if (refused.length > 0 && !isPartial)
    throw new ApiError(422, 'records_refused', 'Some records were refused, so none was stored.', {
      refused: refused.map(({ kind, ...refusal }) => refusal),
    })

  const revisions = { from: household.head, to: household.head }
  const rows = new Map<string, RecordRow>()
  for (const { kind, record } of changes) {
    revisions.to = revisionAfter(revisions.to)
    rows.set(keyOf({ kind, record }), { kind, record, revision: revisions.to, used: null })
  }
  const replaced = [...rows.keys()].flatMap(key => held.get(key)?.revision ?? [])
  for (const [id, used] of await totalsAfter(db, householdId, changes, held)) {
    const row = rows.get(recordKey('cabinet', id)) ?? held.get(recordKey('cabinet', id))
    if (row) rows.set(keyOf(row), { ...row, used })
  }

  if (changes.length > 0) {
    const stored = await storeUnlessOvertaken(db, {
      ...revisions,
      householdId,
      rosterRevision: household.rosterRevision,
      latestStamp,
      added: changes.length - replaced.length,
      rows: rowsAsJson([...rows.values()]),
      replaced: `{${replaced.join()}}`,
      now: now.toISOString(),
    })
    if (stored.length === 0) return undefined
  }
  function served({ kind, record }: KindedRecord) {
    const key = recordKey(kind, record.id)
    return { kind, record: toServed({ kind, record, used: (rows.get(key) ?? held.get(key))?.used ?? null }) }
  }
  return { refused, changes, revisions, answers: answers.map(served) }
}

/** Merges checked records into what is stored, inside the caller's transaction. */
export async function writeLocked(
  tx: Transaction,
  access: HouseholdAccess,
  write: CheckedWrite,
  options: WriteOptions,
) {
  await lockHousehold(tx, access)
  const outcome = await tryWrite(tx, access, write, options)
  invariant(outcome, 'No write overtakes one that holds the lock')
  await followRecords(tx, access.householdId, outcome.changes, options.now)
  return outcome
}

/** Merges checked records into what is stored. It locks only when photos have to follow, or after losing a race. */
export async function writeRecords(
  db: DatabasePool,
  access: HouseholdAccess,
  write: CheckedWrite,
  options: WriteOptions,
) {
  const mayHavePhotos = write.records.some(({ kind }) => isPhotoKind(kind))
  const outcome = mayHavePhotos ? undefined : await tryWrite(db, access, write, options)
  return outcome ?? inTransaction(db, tx => writeLocked(tx, access, write, options))
}

export type NewCabinetItem = Omit<CabinetItem, 'updatedAt' | 'countedAt'>

/** Adds items, counted now, inside the caller's transaction. The household's phones get them at their next sync. */
export async function addCabinetItems(
  tx: Transaction,
  householdId: string,
  items: readonly NewCabinetItem[],
  now: Date,
) {
  // A full account must not keep a pharmacy from handing over an order.
  await writeLocked(tx, serverAccessTo(householdId), readWrite({ cabinet: items }), { now, isUnlimited: true })
}
