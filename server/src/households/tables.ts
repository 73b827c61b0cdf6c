import { RECORD_FORMAT } from '@sklyanka/core'
import { bigint, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core'
import { users } from '../accounts/tables'

/** Whose records and photos they are. An account's own household has the account's id. */
export const households = pgTable(
  'households',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The revision of the latest change. Every write raises it, so a household's writes commit in order. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    /** Follows the installation's epoch. It changes when a client shows that this household has lost writes. */
    epoch: text().notNull().default(''),
    /** The latest time in its records, in milliseconds since the epoch. */
    latestStamp: bigint({ mode: 'number' }).notNull().default(0),
    recordCount: integer().notNull().default(0),
    format: smallint().notNull().default(RECORD_FORMAT),
  },
  table => [index('households_owner').on(table.ownerId)],
)

/** The `household_id` of any table whose rows go with the household. */
export const householdColumn = () =>
  uuid('household_id')
    .notNull()
    .references(() => households.id, { onDelete: 'cascade' })
