import { type CabinetItem, RECORD_KINDS, type RecordKind, rulesOf, type StockTotal, type Used } from '@sklyanka/core'
import { sql, type SQL } from 'drizzle-orm'
import { partition } from 'es-toolkit'
import { type Database, preparedSql } from '../database'
import { selectInHousehold } from '../households'
import { listRows, pageAndOneMore } from './queries'
import { type CursorCheck, cursorCheck } from './revisions'
import { kindList, type RecordRow } from './rows'
import { records } from './tables'

// What a sync reads. `selectHead` checks who is asking, and comes before the others.

const { placeholder } = sql
const [DATED_KINDS, UNDATED_KINDS] = partition(RECORD_KINDS, kind => !!rulesOf(kind).datedAt)

export const selectHead = selectInHousehold<CursorCheck & { head: number; latestStamp: number }>('household_head', {
  columns: sql`${cursorCheck}, revision as head, latest_stamp as "latestStamp"`,
})

export const selectLastRevisions = selectInHousehold<CursorCheck & { kind: RecordKind; revision: number | null }>(
  'last_revisions',
  {
    columns: sql`${cursorCheck}, found.*`,
    found: sql`select wanted as kind, (select revision from ${records} where household_id = households.id and kind = wanted
      order by revision desc limit 1) from unnest(${kindList()}) wanted`,
  },
)

export type ChangedRow = Omit<RecordRow, 'used'>

const changedRows = (kinds: RecordKind[], condition: SQL, limit = pageAndOneMore) =>
  sql`select changed.* from unnest(${kindList(kinds)}) wanted, lateral (
      select kind, revision, record from ${records} where household_id = ${placeholder('householdId')} and kind = wanted
        and revision > ${placeholder('after')} and ${condition} order by revision ${limit}
    ) changed order by revision ${limit}`

const isHistory = sql`dated_at < ${placeholder('historyEnd')}`
const isOwnWrite = sql`(revision + 0 > ${placeholder('from')} and revision + 0 <= ${placeholder('to')})`

// Dated records are found by their date, or a new phone would wait for a scan of its history. `+ 0` rules out the other index.
export const selectNews = preparedSql<ChangedRow>(
  'sync_news',
  sql`(${changedRows(UNDATED_KINDS, sql`not ${isOwnWrite}`)}) union all (
      select kind, revision, record from ${records} where household_id = ${placeholder('householdId')}
        and not ${isHistory} and revision + 0 > ${placeholder('after')} and not ${isOwnWrite}
    ) order by revision ${pageAndOneMore}`,
)

export const selectFirstLeftOut = preparedSql<ChangedRow>(
  'sync_left_out',
  changedRows(DATED_KINDS, sql`${isHistory} and not ${isOwnWrite}`, sql`limit 1`),
)

/** Includes recent records, since the start of "recent" has moved since the news was read. */
export const selectHistory = preparedSql<ChangedRow>(
  'sync_history',
  changedRows(DATED_KINDS, sql`revision <= ${placeholder('upTo')}`),
)

export async function readTotals(db: Database, householdId: string): Promise<StockTotal[]> {
  const totalOf = ({ id, countedAt }: CabinetItem, used: Used) => ({ id, countedAt, used: [...used] })
  const rows = await listRows(db, householdId, 'cabinet')
  return rows.flatMap(({ record, used }) => (used?.length ? totalOf(record as CabinetItem, used) : []))
}
