import { date, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'

export const imports = pgTable('imports', {
  id: integer().primaryKey(),
  kind: text().notNull(),
  fileName: text().notNull(),
  read: integer().notNull(),
  stored: integer().notNull(),
  skipped: integer().notNull(),
  importedAt: timestamp({ withTimezone: true }).notNull(),
  undoneAt: timestamp({ withTimezone: true }),
})

/** The columns by which an imported row is traced to its import. A foreign key would halve the speed of a bulk load. */
export const provenanceColumns = () => ({ importId: integer().notNull(), position: integer().notNull() })

/** Runs of an earlier import's rows that a later file held too. */
export const importRepeats = pgTable('import_repeats', {
  importId: integer().notNull(),
  sourceImportId: integer().notNull(),
  firstPosition: integer().notNull(),
  lastPosition: integer().notNull(),
})

/** A row for each kind that has been imported. */
export const datasets = pgTable('datasets', {
  kind: text().primaryKey(),
  /** Random, so that a restored database never repeats one that a running process has cached. */
  revision: uuid().notNull(),
  /** The newest row's date. */
  asOf: date(),
  /** Until then, a serving process may answer from the revision before this one. */
  graceUntil: timestamp({ withTimezone: true }),
})
