import { sql } from 'drizzle-orm'
import { boolean, check, pgTable, text } from 'drizzle-orm/pg-core'

/** The one row that describes this database as a whole. */
export const installation = pgTable(
  'installation',
  {
    id: boolean().primaryKey().default(true),
    secret: text().notNull(),
    /** Changes when the database is restored, which tells phones to pull and send everything again. */
    epoch: text().notNull(),
  },
  table => [check('installation_single_row', sql`${table.id}`)],
)
