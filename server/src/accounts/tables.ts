import type { User } from '@sklyanka/core'
import { bigint, index, integer, pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core'

const instant = () => timestamp({ withTimezone: true }).notNull()

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authId: text().notNull().unique('users_auth_id_unique'),
  displayName: text(),
  city: text(),
  expiryWarnDays: smallint().$type<User['expiryWarnDays']>().notNull().default(30),
  createdAt: instant().defaultNow(),
  /** The version of the text by which the user agreed to the processing of their health data. */
  consentVersion: smallint(),
  consentedAt: timestamp({ withTimezone: true }),
})

/** The `user_id` of any table whose rows go with the account. */
export const ownerColumn = () => uuid('user_id').references(() => users.id, { onDelete: 'cascade' })

/** One phone's login. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: ownerColumn().notNull(),
    /** The number of the newest refresh token. */
    generation: integer().notNull().default(0),
    rotatedAt: instant(),
    /** The `requestId` of the last refresh, by which its phone can repeat it however late. */
    rotatedBy: text(),
  },
  table => [index('sessions_user').on(table.userId)],
)

/** The database's copy of the deletion list. It tells a deleted account from a lost one. */
export const deletedAccounts = pgTable('deleted_accounts', { idHash: text().primaryKey() })

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    addressHash: text().notNull(),
    codeHash: text().notNull(),
    tries: smallint().notNull().default(0),
    expiresAt: instant(),
    /** The `requestId` that used the code. */
    redeemedBy: text(),
  },
  table => [index('sign_in_codes_address').on(table.addressHash)],
)
