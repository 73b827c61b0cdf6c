import type { BatchStatus } from '@sklyanka/core'
import { bigint, customType, date, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { provenanceColumns } from '../imports/tables'

/** Compared byte by byte, which is quicker than by the database's language. */
const keyText = customType<{ data: string }>({ dataType: () => 'text collate "C"' })

export const registryRows = pgTable(
  'registry_rows',
  {
    ...provenanceColumns(),
    gtin: bigint({ mode: 'number' }).notNull(),
    batchKey: keyText().notNull(),
    batch: text().notNull(),
    status: text().$type<BatchStatus>().notNull(),
    statusDate: date().notNull(),
    reason: text(),
    expiry: date(),
  },
  table => [index('registry_rows_batch').on(table.gtin, table.batchKey)],
)

/** Kept in the regulator's words and matched when they are loaded, so that better matching needs no new import. */
export const letters = pgTable(
  'letters',
  {
    ...provenanceColumns(),
    tradeName: text().notNull(),
    form: text().notNull(),
    batches: text().notNull(),
    manufacturer: text().notNull(),
    regNumber: text().notNull(),
    status: text().notNull(),
    type: text().notNull(),
    defect: text().notNull(),
    number: text().notNull(),
    date: date().notNull(),
    link: text().notNull().default(''),
  },
  table => [primaryKey({ columns: [table.importId, table.position] })],
)

/** Rows of `letters` that an operator took back. `retractedBy` is that act's own entry in the list of imports. */
export const letterRetractions = pgTable('letter_retractions', {
  ...provenanceColumns(),
  retractedBy: integer().notNull(),
})
