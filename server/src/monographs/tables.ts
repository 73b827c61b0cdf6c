import type { SectionKind } from '@sklyanka/core'
import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
import { products } from '../products/tables'

export const monographSections = pgTable(
  'monograph_sections',
  {
    productId: text()
      .notNull()
      .references(() => products.id),
    kind: text().$type<SectionKind>().notNull(),
    text: text().notNull(),
    sourceUpdatedAt: date().notNull(),
  },
  table => [primaryKey({ columns: [table.productId, table.kind] })],
)
