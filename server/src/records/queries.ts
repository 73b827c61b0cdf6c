import {
  asServedByKind,
  FIRST_CURSOR,
  isListed,
  MAX_RECORDS_PER_REQUEST,
  readCursor,
  recordKey,
  type RecordKind,
  type RecordOf,
  type RecordRef,
  type StoredRecord,
  toCursor,
  withoutRemaining,
} from '@sklyanka/core'
import { and, eq, sql } from 'drizzle-orm'
import { uniqBy } from 'es-toolkit'
import { type Database, hiddenFromPlanner } from '../database'
import { type HouseholdAccess, selectInHousehold } from '../households'
import { RawJson } from '../http'
import { type CursorCheck, cursorCheck, noticeRestore } from './revisions'
import type { RecordRow } from './rows'
import { records } from './tables'

const { placeholder } = sql

/** Hidden from the planner, which expects an average household's few rows and would sort a long history for every page. */
export const pageAndOneMore = sql`limit (select ${sql.raw(String(MAX_RECORDS_PER_REQUEST + 1))})`

const ofKind = sql`${records} where household_id = households.id and kind = ${hiddenFromPlanner('kind', 'text')}`

// A listing of live records still reads the kind's last row, so that its cursor is the latest.
const selectPage = selectInHousehold<CursorCheck & { revision: number | null; listed: boolean; text: string }>(
  'page_of_records',
  {
    columns: sql`${cursorCheck}, found.*`,
    found: sql`select revision, listed, record::text as text from ${ofKind} and revision > ${hiddenFromPlanner('after', 'bigint')}
      and (listed or ${hiddenFromPlanner('withDeleted', 'boolean')} or revision = (select revision from ${ofKind} order by revision desc limit 1))
      order by revision ${pageAndOneMore}`,
    tail: sql`order by found.revision`,
  },
)

/** Without `since`, the live records. With it, whatever changed after that cursor. Most go out as they are stored. */
export async function readPage(
  db: Database,
  access: HouseholdAccess,
  kind: RecordKind,
  since?: string,
): Promise<RawJson> {
  const withDeleted = since !== undefined
  const from = readCursor(since ?? FIRST_CURSOR)
  const rows = await selectPage(db, access, { kind, withDeleted, after: from.revision, seen: from.revision })
  if (await noticeRestore(db, access.householdId, from, rows[0])) return readPage(db, access, kind, FIRST_CURSOR)

  const page = rows[0].revision === null ? [] : rows.slice(0, MAX_RECORDS_PER_REQUEST)
  const items = page
    .filter(({ listed }) => listed || withDeleted)
    .map(({ listed, text }) =>
      listed && kind !== 'schedules' ? text : JSON.stringify(asServedByKind(kind, JSON.parse(text))),
    )
  const cursor = toCursor({ epoch: rows[0].epoch, revision: page.at(-1)?.revision ?? from.revision })
  return new RawJson(`{"items":[${items.join()}],"cursor":"${cursor}","more":${rows.length > MAX_RECORDS_PER_REQUEST}}`)
}

export interface HouseholdHead {
  head: number
  rosterRevision: number
  latestStamp: number
  recordCount: number
}

// One lookup for each, by the primary key. Given `id = any(…)` or a bare `kind`, the planner may read a whole history.
const selectByRefs = selectInHousehold<HouseholdHead & (RecordRow | { record: null })>('records_by_ref', {
  columns: sql`households.revision as head, roster_revision as "rosterRevision", latest_stamp as "latestStamp",
    record_count as "recordCount", found.*`,
  found: sql`select one.* from json_to_recordset(${placeholder('refs')}::text::json) as wanted (kind text, id text),
    lateral (select kind, revision, used, record from ${records}
      where household_id = households.id and id = wanted.id and kind || '' = wanted.kind limit 1) one`,
})

/** These records, deleted ones included, and their household as it stood at the same moment. */
export async function readRows(db: Database, access: HouseholdAccess, refs: readonly RecordRef[]) {
  const distinct = uniqBy(refs, ({ kind, id }) => recordKey(kind, id))
  const found = await selectByRefs(db, access, { refs: JSON.stringify(distinct) })
  const rows = found.flatMap((row): RecordRow[] =>
    row.record
      ? [{ kind: row.kind, revision: row.revision, used: row.used, record: withoutRemaining(row.record) }]
      : [],
  )
  return { household: found[0] as HouseholdHead, rows }
}

/** A record, removed or not, or its tombstone. */
export async function findRecord<Kind extends RecordKind>(
  db: Database,
  access: HouseholdAccess,
  kind: Kind,
  id: string,
) {
  const { rows } = await readRows(db, access, [{ kind, id }])
  return rows[0]?.record as StoredRecord<Kind> | undefined
}

/** Every row of the household, or of one kind in it. The caller has checked who is asking. */
export async function listRows(db: Database, householdId: string, kind?: RecordKind): Promise<RecordRow[]> {
  const rows = await db
    .select({ kind: records.kind, revision: records.revision, used: records.used, record: records.record })
    .from(records)
    .where(and(eq(records.householdId, householdId), kind && eq(records.kind, kind)))
  return rows.map(row => ({ ...row, record: withoutRemaining(row.record) }))
}

/** The household's live records of a kind. The caller has checked who is asking. */
export async function listRecords<Kind extends RecordKind>(db: Database, householdId: string, kind: Kind) {
  const rows = await listRows(db, householdId, kind)
  return rows.map(({ record }) => record).filter(isListed) as RecordOf<Kind>[]
}
