import type { CareAlert } from '@sklyanka/core'
import { index, jsonb, pgTable, primaryKey, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { ownerColumn } from '../accounts/tables'
import { memberColumns, memberKey } from '../households/tables'
import type { EndingCause } from './wording'

const instant = () => timestamp({ withTimezone: true })

/** A member's wish to be told when a person's dose is not confirmed. */
export const careAlerts = pgTable(
  'care_alerts',
  {
    ...memberColumns(),
    personId: text().notNull(),
    delayMinutes: smallint().notNull(),
    quietHours: jsonb().$type<CareAlert['quietHours']>(),
    language: text().$type<'ru' | 'en'>().notNull(),
    /** Doses due up to this instant need no message any more. */
    toldUntil: instant().notNull(),
    /** Until then one process is sending, or the last try has failed. */
    claimedUntil: instant(),
    /** The member's day on which `sentCount` messages went out. */
    sentOn: text(),
    sentCount: smallint().notNull().default(0),
  },
  table => [
    primaryKey({ name: 'care_alerts_pkey', columns: [table.householdId, table.userId, table.personId] }),
    memberKey('care_alerts_member', table),
    index('care_alerts_user').on(table.userId),
  ],
)

/** An alert whose member has yet to be told that it has ended. */
export const endedAlerts = pgTable('ended_alerts', {
  id: uuid().primaryKey().defaultRandom(),
  userId: ownerColumn().notNull(),
  language: text().$type<'ru' | 'en'>().notNull(),
  cause: text().$type<EndingCause>().notNull(),
  personName: text(),
  dueAt: instant().notNull(),
  expiresAt: instant().notNull(),
  tries: smallint().notNull().default(0),
})
