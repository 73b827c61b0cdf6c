import type { OrderLine, OrderState } from '@sklyanka/core'
import { isNotNull } from 'drizzle-orm'
import { boolean, index, integer, jsonb, pgTable, text, timestamp, unique, uuid } from 'drizzle-orm/pg-core'
import { users } from '../accounts/tables'
import { households } from '../households/tables'
import { partners } from '../partners/tables'
import { pharmacies } from '../pharmacies/tables'

const moment = () => timestamp({ withTimezone: true })

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    number: integer().notNull().generatedAlwaysAsIdentity({ startWith: 1001 }),
    /** Null once the account is deleted, as is the phone's `requestId`. The pharmacy sees its side for a week more. */
    userId: uuid().references(() => users.id),
    requestId: text(),
    /** Where the packs go. Null for the buyer's own. */
    householdId: uuid().references(() => households.id, { onDelete: 'set null' }),
    partnerId: integer()
      .notNull()
      .references(() => partners.id),
    pharmacyId: integer()
      .notNull()
      .references(() => pharmacies.id),
    state: text().$type<OrderState>().notNull(),
    reason: text(),
    unanswered: boolean().notNull().default(false),
    neverReadied: boolean().notNull().default(false),
    /** Each with its product as it was when ordered, which a later import does not change. */
    lines: jsonb().$type<OrderLine[]>().notNull(),
    leftOut: jsonb().$type<OrderLine[]>(),
    pickupCode: text().notNull(),
    wrongCodes: integer().notNull().default(0),
    wrongCodeAt: moment(),
    holdUntil: moment(),
    /** When the state ends by itself. */
    deadline: moment(),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  table => [
    unique('orders_request').on(table.userId, table.requestId, table.pharmacyId),
    index('orders_by_partner').on(table.partnerId, table.state, table.number),
    index('orders_by_household').on(table.householdId).where(isNotNull(table.householdId)),
    index('orders_by_deadline').on(table.deadline).where(isNotNull(table.deadline)),
  ],
)
