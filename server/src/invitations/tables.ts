import type { InvitedRole } from '@sklyanka/core'
import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core'
import { householdColumn } from '../households/tables'

export const invitations = pgTable(
  'invitations',
  {
    codeHash: text().primaryKey(),
    householdId: householdColumn(),
    role: text().$type<InvitedRole>().notNull(),
    /** The person whom the invited one becomes. Null adds a new one. */
    personId: text(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    /** A hash of the account and the `requestId` that used it. */
    acceptedBy: text(),
  },
  table => [index('invitations_household').on(table.householdId)],
)
