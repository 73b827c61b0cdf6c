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
import { compact, mapValues, omit } from 'es-toolkit'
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

const addUses = preparedSql(
  'add_uses',
  sql`with uses as (
      select * from json_to_recordset(${sql.placeholder('uses')}::text::json)
        as use ("itemId" text, at timestamptz, thousandths integer)
    )
    update ${cabinetItems} item set used = used + (
      select coalesce(sum(thousandths), 0) from uses where "itemId" = item.id and at > item.counted_at
    ) where user_id = ${sql.placeholder('userId')} and id in (select "itemId" from uses)`,
)

function signedUseOf(record: StoredRecord | undefined, sign: 1 | -1) {
  const dose = asLive('doses', 'doses', record)
  const use = dose && stockUseOf(dose)
  return use && { ...use, thousandths: sign * use.thousandths }
}

/** A written item is added up afresh. A dose moves its item's total by its own share, however long the history. */
async function keepTotals(tx: Transaction, { userId, kind, changes }: WrittenRecords) {
  if (kind === 'cabinet') await addUpDoses(tx, { userId, itemIds: changes.map(({ after }) => after.id) })
  if (kind !== 'doses') return
  const uses = compact(changes.flatMap(({ before, after }) => [signedUseOf(before, -1), signedUseOf(after, 1)]))
  await addUses(tx, { userId, uses: JSON.stringify(uses) })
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

  await keepTotals(tx, written)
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
