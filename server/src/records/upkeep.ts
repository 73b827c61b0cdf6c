import {
  asLive,
  MAX_RECORDS_PER_REQUEST,
  readWrite,
  RECORD_FORMAT,
  recordKey,
  RESTORABLE_FOR_MS,
  toInstant,
  upgradeRecord,
  usedSinceCount,
} from '@sklyanka/core'
import { and, eq, lt, sql } from 'drizzle-orm'
import { chunk, groupBy } from 'es-toolkit'
import type { Context } from '../context'
import { type DatabasePool, inTransaction, preparedSql, type Transaction } from '../database'
import { lockHousehold, serverAccessTo } from '../households'
import { households } from '../households/tables'
import { listRows } from './queries'
import { type RecordRow, rowsAsJson, upsertRows } from './rows'
import { records } from './tables'
import { dosesByPack } from './totals'
import { writeLocked } from './write'

/** Turns what was removed long enough ago into tombstones, which takes its photos too. */
export async function finishDeletions({ db, now }: Context) {
  const isDue = lt(records.removedAt, toInstant(now().getTime() - RESTORABLE_FOR_MS))
  for (;;) {
    const [next] = await db.select({ householdId: records.householdId }).from(records).where(isDue).limit(1)
    if (!next) return
    const access = serverAccessTo(next.householdId)
    await inTransaction(db, async tx => {
      await lockHousehold(tx, access)
      const due = await tx
        .select({ kind: records.kind, id: records.id })
        .from(records)
        .where(and(eq(records.householdId, next.householdId), isDue))
        .limit(MAX_RECORDS_PER_REQUEST)
      const tombstones = due.map(row => ({ ...row, deletedAt: now().toISOString() }))
      await writeLocked(tx, access, readWrite(groupBy(tombstones, ({ kind }) => kind)), { now: now() })
    })
  }
}

const HOUSEHOLDS_PER_UPGRADE = 100

const rewriteRows = preparedSql(
  'rewrite_records',
  sql`with target as (select ${sql.placeholder('householdId')}::uuid as id) ${upsertRows}`,
)

/** Revisions are not raised, since each phone upgrades its own copy and need not fetch it again. */
async function upgradeHousehold(tx: Transaction, householdId: string) {
  const stored = await listRows(tx, householdId)
  const byKey = new Map(stored.map(({ kind, record }) => [recordKey(kind, record.id), record]))
  const rows = stored.map(row => ({
    ...row,
    record: upgradeRecord(row.kind, row.record, (kind, id) => byKey.get(recordKey(kind, id))),
  }))
  const doses = dosesByPack(rows)
  let latestStamp = 0
  const rewritten = rows.flatMap((row, index): RecordRow[] => {
    const item = asLive('cabinet', row.kind, row.record)
    latestStamp = Math.max(latestStamp, Date.parse(row.record.updatedAt), item ? Date.parse(item.countedAt) : 0)
    if (item) return [{ ...row, used: usedSinceCount(item, doses.get(item.id) ?? []) }]
    return row.record === stored[index]?.record ? [] : [row]
  })
  for (const part of chunk(rewritten, MAX_RECORDS_PER_REQUEST))
    await rewriteRows(tx, { householdId, rows: rowsAsJson(part) })
  await tx
    .update(households)
    .set({ format: RECORD_FORMAT, latestStamp, recordCount: rows.length })
    .where(eq(households.id, householdId))
}

/** Runs after the migrations, before anything is served. It can be cut short, and several processes can run it at once. */
export async function upgradeStoredRecords(db: DatabasePool) {
  const isOld = lt(households.format, RECORD_FORMAT)
  const upgradeSome = async (tx: Transaction) => {
    const some = tx.select({ id: households.id }).from(households).where(isOld).orderBy(households.id)
    for (const { id } of await some.limit(HOUSEHOLDS_PER_UPGRADE).for('no key update')) await upgradeHousehold(tx, id)
  }
  while ((await db.$count(households, isOld)) > 0) await inTransaction(db, upgradeSome, { long: true })
}
