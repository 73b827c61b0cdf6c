import {
  addUsed,
  asLive,
  type Dose,
  packsOf,
  recordKey,
  type SettledWrite,
  type StoredRecord,
  type Used,
  usedSinceCount,
} from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { type Database, preparedSql } from '../database'
import type { RecordRow } from './rows'
import { records } from './tables'

const selectDatedAfter = preparedSql<Pick<RecordRow, 'kind' | 'record'>>(
  'records_dated_after',
  sql`select kind, record from ${records}
    where household_id = ${sql.placeholder('householdId')} and dated_at > ${sql.placeholder('after')}`,
)

/** Doses by each item that they draw on. */
export function dosesByPack(versions: readonly { kind: RecordRow['kind']; record: StoredRecord | undefined }[]) {
  const byPack = new Map<string, Dose[]>()
  for (const { kind, record } of versions) {
    const dose = asLive('doses', kind, record)
    if (!dose) continue
    for (const id of packsOf(dose)) {
      if (!byPack.has(id)) byPack.set(id, [])
      byPack.get(id)?.push(dose)
    }
  }
  return byPack
}

/**
 * The running total of each item that a write touches, by its id. A dose moves it by its own share, however long the
 * history. Only a new count reads stored doses, and only those that follow it.
 */
export async function totalsAfter(
  db: Database,
  householdId: string,
  changes: SettledWrite['changes'],
  held: ReadonlyMap<string, RecordRow>,
) {
  const [added, replaced] = [dosesByPack(changes), dosesByPack(changes.map(one => ({ ...one, record: one.before })))]
  const written = new Map(changes.filter(({ kind }) => kind === 'cabinet').map(({ record }) => [record.id, record]))
  const touched = [...new Set([...written.keys(), ...added.keys(), ...replaced.keys()])].flatMap(id => {
    const row = held.get(recordKey('cabinet', id))
    const item = asLive('cabinet', 'cabinet', written.get(id) ?? row?.record)
    const countedBefore = asLive('cabinet', 'cabinet', row?.record)?.countedAt
    return item ? { item, kept: row && countedBefore !== item.countedAt ? undefined : (row?.used ?? []) } : []
  })

  const [after] = touched.flatMap(({ item, kept }) => (kept ? [] : item.countedAt)).sort()
  const stored = dosesByPack(after ? await selectDatedAfter(db, { householdId, after }) : [])
  return new Map<string, Used>(
    touched.map(({ item, kept }) => {
      const usedBy = (doses: Map<string, Dose[]>) => usedSinceCount(item, doses.get(item.id) ?? [])
      return [item.id, addUsed(addUsed(kept ?? usedBy(stored), usedBy(replaced), -1), usedBy(added))]
    }),
  )
}
