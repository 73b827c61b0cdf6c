import type { DosageForm, ProductAliases } from '@sklyanka/core'
import { boolean, doublePrecision, index, json, pgTable, text } from 'drizzle-orm/pg-core'

/** A product is never deleted, since cabinets and orders hold its id. */
export const products = pgTable(
  'products',
  {
    id: text().primaryKey(),
    /** 14 digits. A few barcodes name two medicines. */
    gtin: text().notNull(),
    tradeName: text().notNull(),
    inn: text().notNull(),
    form: text().$type<DosageForm>().notNull(),
    formName: text(),
    strength: text().notNull(),
    packQty: doublePrecision().notNull(),
    unit: text().notNull(),
    manufacturer: text().notNull(),
    country: text().notNull(),
    regNumber: text(),
    aliases: json().$type<ProductAliases>().notNull(),
    isRegistered: boolean(),
    container: text(),
  },
  table => [index('products_gtin').on(table.gtin)],
)
