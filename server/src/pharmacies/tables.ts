import type { CityOutline } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { boolean, check, doublePrecision, integer, json, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core'
import { partners } from '../partners/tables'

const position = () => ({ lat: doublePrecision().notNull(), lon: doublePrecision().notNull() })

export const pharmacies = pgTable(
  'pharmacies',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    /** Null for a pharmacy that is on the map only. */
    partnerId: integer().references(() => partners.id),
    code: text().notNull(),
    name: text().notNull(),
    address: text().notNull(),
    ...position(),
    phone: text().notNull(),
    hours: text().notNull(),
    is24h: boolean('is_24h').notNull(),
    city: text().notNull(),
    /** False once its partner has removed it. The row stays for its orders. */
    listed: boolean().notNull(),
  },
  table => [unique('pharmacies_partner_code').on(table.partnerId, table.code)],
)

export const districts = pgTable('districts', {
  id: text().primaryKey(),
  name: text().notNull(),
  okrug: text().notNull(),
  okrugAbbr: text().notNull(),
  ...position(),
})

/** The one row by which every process learns that its copy of the pharmacies, districts or outline is stale. */
export const cityMap = pgTable(
  'city_map',
  {
    id: boolean().primaryKey().default(true),
    version: uuid().notNull().defaultRandom(),
    moscowOutline: json().$type<CityOutline>(),
  },
  table => [check('city_map_single_row', sql`${table.id}`)],
)
