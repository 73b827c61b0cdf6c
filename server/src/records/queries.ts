import {
  FIRST_CURSOR,
  type FindRecord,
  isTombstone,
  mapRecordKinds,
  MAX_RECORDS_PER_REQUEST,
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
  type RecordRef,
  revisionAtCursor,
  type StoredRecord,
  toCursor,
} from '@sklyanka/core'
import { and, eq, not, sql, type SQL } from 'drizzle-orm'
import { groupBy, uniq } from 'es-toolkit'
import { type Login, requireLiveSession, sessionIsLive } from '../accounts'
import { type Database, preparedSql } from '../database'
import { unauthorized } from '../http'
import { installation } from '../installation/tables'
import { toReply } from './rows'
import { tableOf } from './tables'

const { placeholder } = sql
const ownRows = (kind: RecordKind) => sql`${tableOf(kind)} where user_id = ${placeholder('userId')}`
const lastRevisionOf = (kind: RecordKind) => sql`(select revision from ${ownRows(kind)} order by revision desc limit 1)`
const usedColumnOf = (kind: RecordKind) => sql.raw(kind === 'cabinet' ? 'used' : '0 as used')

/** One statement checks the login, reads the epoch and answers the question. */
function selectForLogin<Row>(name: string, columns: SQL) {
  const select = preparedSql<Row & { epoch: string }>(
    name,
    sql`select (select epoch from ${installation}), ${columns} where ${sessionIsLive}`,
  )
  return async (db: Database, login: Login, values?: object) => {
    const [row] = await select(db, { userId: login.userId, sessionId: login.sessionId, ...values })
    if (row) return row
    await requireLiveSession(db, login)
    throw unauthorized()
  }
}

const selectLastRevisions = selectForLogin<Record<RecordKind, number | null>>(
  'last_revisions',
  sql.join(
    RECORD_KINDS.map(kind => sql`${lastRevisionOf(kind)} as ${sql.identifier(kind)}`),
    sql`, `,
  ),
)

export async function readLatestCursors(db: Database, login: Login) {
  const { epoch, ...revisions } = await selectLastRevisions(db, login)
  return { epoch, cursors: mapRecordKinds(kind => toCursor({ epoch, revision: revisions[kind] ?? 0 })) }
}

type PageRow = [revision: number, record: StoredRecord, used: number]

// A listing without tombstones still reads a last one, so that its cursor is the latest. The limit is hidden from the
// planner, which expects an average user's few rows and would sort a long history for every page.
const selectPage = mapRecordKinds(kind =>
  selectForLogin<{ rows: PageRow[] | null }>(
    `page_of_${kind}`,
    sql`(select json_agg(json_build_array(revision, record, used) order by revision) from (
      select revision, record, ${usedColumnOf(kind)} from ${ownRows(kind)} and revision > ${placeholder('after')}
        and (not deleted or ${placeholder('withTombstones')} or revision = ${lastRevisionOf(kind)})
      order by revision limit (select ${sql.raw(String(MAX_RECORDS_PER_REQUEST + 1))})
    ) page) as rows`,
  ),
)

interface Page {
  items: ReturnType<typeof toReply>[]
  cursor: string
  more: boolean
}

/** Without `since`, the live records. With it, whatever changed after that cursor. */
export async function readPage(db: Database, login: Login, kind: RecordKind, since?: string): Promise<Page> {
  const withTombstones = since !== undefined
  const after = revisionAtCursor(since ?? FIRST_CURSOR)
  const { epoch, rows } = await selectPage[kind](db, login, { after, withTombstones })
  if (since && revisionAtCursor(since, epoch) !== after) return readPage(db, login, kind, FIRST_CURSOR)

  const page = rows?.slice(0, MAX_RECORDS_PER_REQUEST) ?? []
  return {
    items: page
      .filter(([, record]) => withTombstones || !isTombstone(record))
      .map(([, record, used]) => toReply(kind, record, used)),
    cursor: toCursor({ epoch, revision: page.at(-1)?.[0] ?? after }),
    more: page.length < (rows?.length ?? 0),
  }
}

// One lookup for each id. Given `id = any(…)`, the planner would rather read all of the user's rows.
const selectByIds = mapRecordKinds(kind =>
  preparedSql<{ record: StoredRecord; used: number }>(
    `${kind}_by_id`,
    sql`select found.* from unnest(${placeholder('ids')}::text[]) wanted,
      lateral (select record, ${usedColumnOf(kind)} from ${ownRows(kind)} and id = wanted limit 1) found`,
  ),
)

export async function readRows(db: Database, userId: string, kind: RecordKind, ids: readonly string[]) {
  const rows = await selectByIds[kind](db, { userId, ids: uniq(ids) })
  return new Map(rows.map(row => [row.record.id, row]))
}

/** Reads these records, tombstones included, and gives the function that finds one among them. */
export async function loadRecords(db: Database, userId: string, refs: readonly RecordRef[]): Promise<FindRecord> {
  const found = new Map<string, Awaited<ReturnType<typeof readRows>>>()
  for (const [kind, ofKind] of Object.entries(groupBy(refs, ref => ref.kind))) {
    const ids = ofKind.map(ref => ref.id)
    found.set(kind, await readRows(db, userId, kind as RecordKind, ids))
  }
  return (kind, id) => found.get(kind)?.get(id)?.record
}

/** A record of this user, or its tombstone. */
export async function findRecord<Kind extends RecordKind>(db: Database, userId: string, kind: Kind, id: string) {
  return (await readRows(db, userId, kind, [id])).get(id)?.record as StoredRecord<Kind> | undefined
}

/** All of this user's live records of a kind. */
export async function listRecords<Kind extends RecordKind>(db: Database, userId: string, kind: Kind) {
  const table = tableOf(kind)
  const rows = await db
    .select({ record: table.record })
    .from(table)
    .where(and(eq(table.userId, userId), not(table.deleted)))
  return rows.map(({ record }) => record as RecordOf<Kind>)
}
