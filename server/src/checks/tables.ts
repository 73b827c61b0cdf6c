import type { Verdict } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { bigint, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core'
import { ownerColumn } from '../accounts/tables'

export const checks = pgTable(
  'checks',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Empty for a guest. */
    userId: ownerColumn(),
    gtin: text().notNull(),
    batch: text().notNull(),
    verdict: text().$type<Verdict>().notNull(),
    checkedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('checks_user')
      .on(table.userId)
      .where(sql`user_id is not null`),
  ],
)
