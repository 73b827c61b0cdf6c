import type { PacksOnSale } from '@sklyanka/core'
import { index, integer, jsonb, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core'
import { pharmacies } from '../pharmacies/tables'

/** A row for each pharmacy that has sent offers. Locking it locks that pharmacy's stock. */
export const offerFeeds = pgTable('offer_feeds', {
  pharmacyId: integer()
    .primaryKey()
    .references(() => pharmacies.id),
  /** Counts the feeds that have begun, so that one still being stored gives way to a newer one. */
  serial: integer().notNull().default(1),
  /** Null while the pharmacy's offers are withdrawn. */
  fedAt: timestamp({ withTimezone: true }),
})

export interface StoredLot extends PacksOnSale {
  /** Its `batchKey`. Empty for the rows of a feed that named none. */
  batch: string
}

// No foreign keys: checking them for every row of every feed would cost more than storing it.
export const offers = pgTable(
  'offers',
  {
    pharmacyId: integer().notNull(),
    productId: text().notNull(),
    kopecks: integer().notNull(),
    packs: integer().notNull(),
    /** The lots behind `kopecks` and `packs`, withdrawn ones included. Null if the feed named no batch. */
    lots: jsonb().$type<StoredLot[]>(),
  },
  table => [
    primaryKey({ name: 'offers_key', columns: [table.pharmacyId, table.productId] }),
    // It holds every column, since a product's rows lie all over the table.
    index('offers_by_product').on(table.productId, table.kopecks, table.pharmacyId, table.packs),
  ],
)

/** The packs that open orders hold. */
export const reservations = pgTable(
  'reservations',
  {
    orderId: uuid().notNull(),
    productId: text().notNull(),
    pharmacyId: integer().notNull(),
    packs: integer().notNull(),
    /** When its order times out. */
    until: timestamp({ withTimezone: true }),
  },
  table => [
    primaryKey({ name: 'reservations_key', columns: [table.orderId, table.productId] }),
    index('reservations_by_product').on(table.productId, table.pharmacyId),
  ],
)
