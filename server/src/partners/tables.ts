import { integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core'

export const partners = pgTable('partners', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  name: text().notNull().unique('partners_name_unique'),
  /** Null while the key is revoked. */
  keyHash: text().unique('partners_key_hash_unique'),
  createdAt: timestamp({ withTimezone: true }).notNull(),
})
