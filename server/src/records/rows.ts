import {
  asLive,
  datedAtOf,
  isListed,
  type KindedRecord,
  RECORD_KINDS,
  type RecordKind,
  remainingStock,
  removedAtOf,
  type Used,
} from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { records } from './tables'

export interface RecordRow extends KindedRecord {
  revision: number
  used: Used | null
}

/** A cabinet item is stored and served with what remains of it. */
export function toServed({ kind, record, used }: Omit<RecordRow, 'revision'>) {
  const item = asLive('cabinet', kind, record)
  return item ? { ...item, remaining: remainingStock(item, used ?? []) } : record
}

export const kindList = (kinds: readonly RecordKind[] = RECORD_KINDS) => sql.raw(`'{${kinds.join()}}'::text[]`)

/** Stores the placeholder `rows`, from `rowsAsJson`, in each household that the table `target` lists by `id`. */
export const upsertRows = sql`
  insert into ${records} (household_id, kind, id, revision, listed, removed_at, dated_at, used, record)
  select target.id, sent.* from target, json_to_recordset(${sql.placeholder('rows')}::text::json) as sent (
    kind text, id text, revision bigint, listed boolean, removed_at timestamptz, dated_at timestamptz, used json, record json)
  on conflict (household_id, id, kind) do update set revision = excluded.revision, listed = excluded.listed,
    removed_at = excluded.removed_at, dated_at = excluded.dated_at, used = excluded.used, record = excluded.record`

export const rowsAsJson = (rows: readonly RecordRow[]) =>
  JSON.stringify(
    rows.map(row => ({
      kind: row.kind,
      id: row.record.id,
      revision: row.revision,
      listed: isListed(row.record),
      removed_at: removedAtOf(row.record),
      dated_at: datedAtOf(row),
      used: row.used,
      record: toServed(row),
    })),
  )
