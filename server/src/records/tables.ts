import type { RecordKind, StoredRecord, Used } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { bigint, boolean, index, json, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core'
import { householdColumn } from '../households/tables'

const instant = () => timestamp({ withTimezone: true, mode: 'string' })

/** Records of every kind. Each is kept whole, as it goes on the wire, and the other columns follow from it. */
export const records = pgTable(
  'records',
  {
    householdId: householdColumn(),
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    /** The household's revision at this record's last change. No two of its records share one. */
    revision: bigint({ mode: 'number' }).notNull(),
    /** Neither removed nor a tombstone. */
    listed: boolean().notNull(),
    removedAt: instant(),
    datedAt: instant(),
    /** For a cabinet item, what was taken since its count. */
    used: json().$type<Used>(),
    record: json().$type<StoredRecord>().notNull(),
  },
  table => [
    primaryKey({ name: 'records_pkey', columns: [table.householdId, table.id, table.kind] }),
    index('records_revision').on(table.householdId, table.kind, table.revision),
    index('records_dated')
      .on(table.householdId, table.datedAt)
      .where(sql`${table.datedAt} is not null`),
    index('records_removed')
      .on(table.removedAt)
      .where(sql`${table.removedAt} is not null`),
  ],
)

/** Revisions whose records have changed again since. A client's cursor may still name one. */
export const replacedRevisions = pgTable(
  'replaced_revisions',
  {
    householdId: householdColumn(),
    revision: bigint({ mode: 'number' }).notNull(),
    replacedAt: instant().notNull(),
  },
  table => [
    primaryKey({ name: 'replaced_revisions_pkey', columns: [table.householdId, table.revision] }),
    index('replaced_revisions_age').on(table.replacedAt),
  ],
)
