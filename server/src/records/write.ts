import {
  asLive,
  type CabinetItem,
  type CheckedWrite,
  endOrphanedSchedule,
  isTombstone,
  parentsOf,
  readWrite,
  type RecordKind,
  recordLimitOf,
  type Schedule,
  settleWrite,
  type StoredRecord,
  stockUseOf,
} from '@sklyanka/core'
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm'
import { compact, mapValues, omit, uniq } from 'es-toolkit'
import { accountDeleted } from '../accounts'
import { users } from '../accounts/tables'
import { preparedSql, type Transaction } from '../database'
import { ApiError } from '../http'
import { loadRecords } from './queries'
import { columnsOf } from './rows'
import { cabinetItems, doses, schedules, tableOf } from './tables'

export interface WrittenRecords {
  userId: string
  kind: RecordKind
  changes: { before?: StoredRecord; after: StoredRecord }[]
}
type WriteListener = (tx: Transaction, written: WrittenRecords) => Promise<void>

const listeners: WriteListener[] = []

/** Lets another domain follow changes inside their transaction, such as to remove photos. A lone dose is not reported. */
export function onRecordsWritten(listener: WriteListener) {
  listeners.push(listener)
}

const selectLockedUser = preparedSql<{ revision: number }>(
  'lock_records',
  sql`select revision from ${users} where id = ${sql.placeholder('userId')} for no key update`,
)

/** One user's writes take turns, so that their revisions commit in order. */
export async function lockRecords(tx: Transaction, userId: string) {
  const [user] = await selectLockedUser(tx, { userId })
  if (!user) throw accountDeleted()
  return user
}

export const refsOf = (kind: RecordKind, record: StoredRecord) => [{ kind, id: record.id }, ...parentsOf(kind, record)]

async function storeRows(tx: Transaction, userId: string, kind: RecordKind, records: StoredRecord[]) {
  const [user] = await tx
    .update(users)
    .set({ revision: sql`${users.revision} + ${records.length}` })
    .where(eq(users.id, userId))
    .returning({ revision: users.revision })
  if (!user) throw accountDeleted()

  const table = tableOf(kind)
  const first = user.revision - records.length + 1
  const replaced = omit(getTableColumns(table), ['userId', 'id'])
  await tx
    .insert(table)
    .values(records.map((record, index) => ({ ...columnsOf(kind, record), userId, revision: first + index })))
    .onConflictDoUpdate({
      target: [table.userId, table.id],
      set: mapValues(replaced, column => sql`excluded.${sql.identifier(column.name)}`),
    })
}

const addUpDoses = preparedSql(
  'add_up_doses',
  sql`update ${cabinetItems} item set used = (
      select coalesce(sum(used), 0) from ${doses}
      where user_id = item.user_id and used_item_id = item.id and used_at > item.counted_at
    ) where user_id = ${sql.placeholder('userId')} and id = any(${sql.placeholder('itemIds')}::text[])`,
)

function itemsToAddUp({ kind, changes }: WrittenRecords) {
  if (kind === 'cabinet') return changes.map(({ after }) => after.id)
  const versions = changes.flatMap(({ before, after }) => [before, after].map(dose => asLive('doses', kind, dose)))
  return uniq(compact(versions.map(dose => dose && stockUseOf(dose)?.itemId)))
}

async function endSchedulesOf(tx: Transaction, userId: string, itemIds: string[]) {
  const rows = await tx
    .select({ record: schedules.record })
    .from(schedules)
    .where(and(eq(schedules.userId, userId), inArray(sql`${schedules.record}->>'itemId'`, itemIds)))
  const changes = rows
    .map(({ record }) => ({ before: record, after: endOrphanedSchedule(record as Schedule) }))
    .filter(({ before, after }) => before !== after)
  await applyChanges(tx, { userId, kind: 'schedules', changes })
}

async function applyChanges(tx: Transaction, written: WrittenRecords) {
  const { userId, kind } = written
  const records = written.changes.map(({ after }) => after)
  if (records.length === 0) return
  await storeRows(tx, userId, kind, records)

  const itemIds = itemsToAddUp(written)
  if (itemIds.length > 0) await addUpDoses(tx, { userId, itemIds })
  const deletedIds = records.filter(isTombstone).map(({ id }) => id)
  if (kind === 'cabinet' && deletedIds.length > 0) await endSchedulesOf(tx, userId, deletedIds)
  for (const listener of listeners) await listener(tx, written)
}

/** Merges checked records into what is stored, and gives the winner for each. Throws a refusal before storing any. */
export async function writeRecords(
  tx: Transaction,
  userId: string,
  kind: RecordKind,
  write: CheckedWrite,
  now: Date,
  limit = recordLimitOf(kind),
) {
  const { revision } = await lockRecords(tx, userId)
  // Every record has raised the revision, so only an account that may be near its limit is counted.
  const table = tableOf(kind)
  const taken = revision + write.records.length > limit ? await tx.$count(table, eq(table.userId, userId)) : revision
  const refs = write.records.flatMap(record => refsOf(kind, record))
  const find = await loadRecords(tx, userId, refs)
  const { refused, changed, answers } = settleWrite(kind, write, { find, room: limit - taken }, now.toISOString())
  if (refused.length > 0)
    throw new ApiError(422, 'records_refused', 'Some records were refused, so none was stored.', { refused })
  await applyChanges(tx, { userId, kind, changes: changed.map(after => ({ before: find(kind, after.id), after })) })
  return answers
}

export type NewCabinetItem = Omit<CabinetItem, 'updatedAt' | 'countedAt'>

/** Adds items, counted now, inside the caller's transaction. The user's phones get them at their next sync. */
export async function addCabinetItems(tx: Transaction, userId: string, items: readonly NewCabinetItem[], now: Date) {
  // A full account must not keep a pharmacy from handing over an order.
  await writeRecords(tx, userId, 'cabinet', readWrite('cabinet', items, now.toISOString()), now, Infinity)
}
