import type { QuotableSection, SectionKind, SectionText, Subject } from '@sklyanka/core'
import { date, index, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core'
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

/** An EAEU product summary. One that no product has can still be quoted for its ingredients. */
export const summaries = pgTable(
  'summaries',
  {
    id: text().primaryKey(),
    subjects: json().$type<Subject[]>().notNull(),
    composition: text().notNull(),
    routes: text().array().notNull(),
    sourceUpdatedAt: date().notNull(),
    sections: json().$type<(SectionText & { kind: SectionKind })[]>().notNull(),
    quotable: json().$type<QuotableSection[]>().notNull(),
  },
  // A mixture's key is too long for a B-tree.
  table => [index('summaries_composition').using('hash', table.composition)],
)

export const productSummaries = pgTable('product_summaries', {
  productId: text()
    .primaryKey()
    .references(() => products.id),
  summaryId: text()
    .notNull()
    .references(() => summaries.id),
})
