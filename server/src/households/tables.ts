import { type Departure, FOUNDER, RECORD_FORMAT } from '@sklyanka/core'
import { isNotNull, sql } from 'drizzle-orm'
import {
  type AnyPgColumn,
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { ownerColumn, sessions, users } from '../accounts/tables'

/** Whose records and photos they are. An account's own household has the account's id. */
export const households = pgTable(
  'households',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text(),
    /** Kept for a founder who has left. One who is a member goes by their display name. */
    founderName: text(),
    /** Rises with each change to the members, their phones, alerts and invitations. */
    rosterRevision: integer().notNull().default(0),
    /** When its carers' alerts are to be looked at next. Null while it has none. */
    judgeAt: timestamp({ withTimezone: true }),
    /** The revision of the latest change. Every write raises it, so a household's writes commit in order. */
    revision: bigint({ mode: 'number' }).notNull().default(0),
    /** Follows the installation's epoch. It changes when a client shows that this household has lost writes. */
    epoch: text().notNull().default(''),
    /** The latest time in its records, in milliseconds since the epoch. */
    latestStamp: bigint({ mode: 'number' }).notNull().default(0),
    recordCount: integer().notNull().default(0),
    format: smallint().notNull().default(RECORD_FORMAT),
  },
  table => [
    index('households_owner').on(table.ownerId),
    index('households_judge').on(table.judgeAt).where(isNotNull(table.judgeAt)),
  ],
)

/** The `household_id` of any table whose rows go with the household. */
export const householdColumn = () =>
  uuid('household_id')
    .notNull()
    .references(() => households.id, { onDelete: 'cascade' })

/** Includes the owner. */
export const members = pgTable(
  'members',
  {
    /** New at each joining. It is the `codeHash` of the invitation, if any, so one line of the deletion list ends both. */
    key: text()
      .notNull()
      .default(sql`gen_random_uuid()`),
    householdId: householdColumn(),
    userId: ownerColumn().notNull(),
    personId: text().notNull().default(FOUNDER),
    canEdit: boolean().notNull().default(true),
    /** How many times their role has been changed. */
    roleChanges: integer().notNull().default(0),
    zone: text(),
    /** In order of joining. */
    position: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
  },
  table => [
    primaryKey({ name: 'members_pkey', columns: [table.householdId, table.userId] }),
    unique('members_person').on(table.householdId, table.personId),
    index('members_user').on(table.userId),
  ],
)

/** The households that an account has left, from which it must still be erased when it is deleted. */
export const formerMembers = pgTable(
  'former_members',
  {
    id: uuid().primaryKey().defaultRandom(),
    householdId: householdColumn(),
    userId: ownerColumn().notNull(),
    /** Null once a later member has been this person. */
    personId: text(),
  },
  table => [index('former_members_household').on(table.householdId), index('former_members_user').on(table.userId)],
)

/** With `memberKey`, for a table whose rows go with the membership. */
export const memberColumns = () => ({ householdId: uuid().notNull(), userId: uuid().notNull() })

export const memberKey = (name: string, table: Record<'householdId' | 'userId', AnyPgColumn>) =>
  foreignKey({
    name,
    columns: [table.householdId, table.userId],
    foreignColumns: [members.householdId, members.userId],
  }).onDelete('cascade')

/** What each signed-in phone last said of itself in a sync of the household. */
export const phones = pgTable(
  'phones',
  {
    ...memberColumns(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    zone: text().notNull(),
    ringsFor: jsonb().$type<string[]>().notNull(),
    seenAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ name: 'phones_pkey', columns: [table.householdId, table.sessionId] }),
    memberKey('phones_member', table),
    index('phones_session').on(table.sessionId),
  ],
)

/** Ended memberships. A phone wipes a household only if it is listed here, since a restore can lose a membership too. */
export const departures = pgTable(
  'departures',
  {
    userId: ownerColumn().notNull(),
    householdHash: text().notNull(),
    cause: text().$type<Departure>().notNull(),
  },
  table => [primaryKey({ name: 'departures_pkey', columns: [table.userId, table.householdHash] })],
)
