import type { RecordKind, StoredRecord } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { bigint, boolean, index, integer, json, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core'
import type { ExtraConfigColumn } from 'drizzle-orm/pg-core'
import { ownerColumn } from '../accounts/tables'

/** The record is kept whole, as it goes on the wire. Any other column is derived from it, for queries. */
const recordColumns = () => ({
  userId: ownerColumn().notNull(),
  id: text().notNull(),
  /** The user's counter at this record's last change. No two of their records share one. */
  revision: bigint({ mode: 'number' }).notNull(),
  deleted: boolean().notNull(),
  record: json().$type<StoredRecord>().notNull(),
})

const recordKeys = (
  name: string,
  { userId, id, revision }: Record<'userId' | 'id' | 'revision', ExtraConfigColumn>,
) => [primaryKey({ name: `${name}_pkey`, columns: [userId, id] }), index(`${name}_revision`).on(userId, revision)]

const recordTable = (name: string) => pgTable(name, recordColumns(), table => recordKeys(name, table))

export const people = recordTable('people')
export const places = recordTable('places')
export const schedules = recordTable('schedules')
export const prescriptions = recordTable('prescriptions')
export const purchases = recordTable('purchases')
export const acknowledgements = recordTable('acknowledgements')

export const cabinetItems = pgTable(
  'cabinet_items',
  {
    ...recordColumns(),
    countedAt: timestamp('counted_at', { withTimezone: true, mode: 'string' }),
    /** Thousandths taken since the count, kept up by every write of an item or a dose. */
    used: bigint({ mode: 'number' }).notNull().default(0),
  },
  table => recordKeys('cabinet_items', table),
)

export const doses = pgTable(
  'doses',
  {
    ...recordColumns(),
    precedence: text().notNull(),
    // Set while the dose draws on stock.
    usedItemId: text('used_item_id'),
    usedAt: timestamp('used_at', { withTimezone: true, mode: 'string' }),
    used: integer(),
  },
  table => [
    ...recordKeys('doses', table),
    index('doses_use')
      .on(table.userId, table.usedItemId, table.usedAt)
      .where(sql`${table.usedItemId} is not null`),
  ],
)

export type RecordTable = ReturnType<typeof recordTable>

const tablesByKind = {
  people,
  places,
  cabinet: cabinetItems,
  schedules,
  doses,
  prescriptions,
  purchases,
  acknowledgements,
} satisfies Record<RecordKind, unknown>

export const tableOf = (kind: RecordKind) => tablesByKind[kind] as RecordTable
