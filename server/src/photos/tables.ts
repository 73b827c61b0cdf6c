import type { PhotoKind } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { customType, index, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core'
import { householdColumn } from '../households/tables'

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' })

export const photos = pgTable(
  'photos',
  {
    householdId: householdColumn(),
    kind: text().$type<PhotoKind>().notNull(),
    recordId: text('record_id').notNull(),
    id: text().notNull(),
    jpeg: bytea().notNull(),
    /** Set while the photo is ahead of the edit that lists it. */
    unlistedSince: timestamp('unlisted_since', { withTimezone: true }),
    /** Set once its record no longer lists it. */
    droppedAt: timestamp('dropped_at', { withTimezone: true }),
  },
  table => [
    primaryKey({ name: 'photos_pkey', columns: [table.householdId, table.kind, table.recordId, table.id] }),
    index('photos_unlisted')
      .on(table.unlistedSince)
      .where(sql`${table.unlistedSince} is not null`),
    index('photos_dropped')
      .on(table.droppedAt)
      .where(sql`${table.droppedAt} is not null`),
  ],
)
