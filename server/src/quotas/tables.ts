import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core'

/** The columns that rate-limiter-flexible expects, in its order. */
export const quotaCounters = pgTable('quota_counters', {
  key: text().primaryKey(),
  points: integer().notNull(),
  /** In milliseconds since the epoch. */
  expire: bigint({ mode: 'number' }).notNull(),
})
