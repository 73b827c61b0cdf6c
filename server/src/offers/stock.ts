import { fromKopecks, MOSCOW, OFFER_LIFETIME_MS } from '@sklyanka/core'
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import { preparedSql, type Database, type Transaction } from '../database'
import { pharmacies } from '../pharmacies/tables'
import { offerFeeds, offers } from './tables'

const now = sql`${sql.placeholder('now')}::timestamptz`

/** The live offers of one product, each with the packs that are not reserved. */
const availableOffersOf = (productId: SQL) => sql`
  select o.pharmacy_id, o.kopecks, greatest(0, o.packs - coalesce(held.packs, 0))::int as packs, f.fed_at
  from offers o
  join offer_feeds f using (pharmacy_id)
  left join (
    select pharmacy_id, sum(packs) as packs from reservations
    where product_id = ${productId} and (until is null or until > ${now})
    group by pharmacy_id
  ) held using (pharmacy_id)
  where o.product_id = ${productId} and f.fed_at > ${now} - interval '${sql.raw(String(OFFER_LIFETIME_MS))} ms'`

const selectOffers = preparedSql<{ pharmacyId: string; kopecks: number; inStock: number; updatedAt: string }>(
  'offers_of_product',
  sql`
    select pharmacy_id::text as "pharmacyId", kopecks, packs as "inStock",
      to_char(fed_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"
    from (${availableOffersOf(sql`${sql.placeholder('productId')}`)}) available`,
)

export async function listOffers(db: Database, productId: string, at: Date) {
  const rows = await selectOffers(db, { productId, now: at.toISOString() })
  return rows.map(({ pharmacyId, kopecks, inStock, updatedAt }) => ({
    pharmacyId,
    productId,
    price: fromKopecks(kopecks),
    inStock,
    updatedAt,
  }))
}

const selectLowestPrices = preparedSql<{ productId: string; kopecks: number }>(
  'lowest_prices',
  sql`
    select wanted.id as "productId", kopecks
    from unnest(${sql.placeholder('productIds')}::text[]) as wanted (id), lateral (
      select kopecks from (${availableOffersOf(sql`wanted.id`)}) available
      join pharmacies on pharmacies.id = pharmacy_id and city = ${MOSCOW}
      where packs > 0 order by kopecks limit 1
    ) lowest`,
)

export async function lowestPricesOf(db: Database, productIds: string[], at: Date) {
  const rows = await selectLowestPrices(db, { productIds: [...new Set(productIds)], now: at.toISOString() })
  return rows.map(({ productId, kopecks }) => ({ productId, price: fromKopecks(kopecks) }))
}

export interface Shelf {
  pharmacyId: number
  productId: string
}

const selectOffersOnShelves = preparedSql<Shelf & { kopecks: number; packs: number }>(
  'offers_on_shelves',
  sql`
    select shelf.*, kopecks, packs
    from json_to_recordset(${sql.placeholder('shelves')}::text::json) as shelf ("pharmacyId" int, "productId" text)
    join lateral (${availableOffersOf(sql`shelf."productId"`)}) available on pharmacy_id = shelf."pharmacyId"`,
)

export async function offersOn(db: Database, shelves: Shelf[], at: Date) {
  const rows = await selectOffersOnShelves(db, { shelves: JSON.stringify(shelves), now: at.toISOString() })
  return rows.map(({ pharmacyId, productId, kopecks, packs }) => ({
    pharmacyId: String(pharmacyId),
    productId,
    price: fromKopecks(kopecks),
    inStock: packs,
  }))
}

/** Locks are always taken in one order, so none can deadlock: the user, then pharmacies' stock by id, then orders. */
export const lockStock = (tx: Transaction, pharmacyIds: number[]) =>
  tx
    .select()
    .from(offerFeeds)
    .where(inArray(offerFeeds.pharmacyId, pharmacyIds))
    .orderBy(offerFeeds.pharmacyId)
    .for('no key update')

/** Sold packs are gone from the shelf before the next feed says so. */
export const takeFromShelf = (tx: Transaction, { pharmacyId, productId }: Shelf, packs: number) =>
  tx
    .update(offers)
    .set({ packs: sql`greatest(0, ${offers.packs} - ${packs})` })
    .where(and(eq(offers.pharmacyId, pharmacyId), eq(offers.productId, productId)))

/** Hides the offers of these pharmacies until their next feed, and stops any feed that is being stored. */
export async function withdrawOffers(tx: Transaction, whichPharmacies: SQL) {
  const ids = (await tx.select({ id: pharmacies.id }).from(pharmacies).where(whichPharmacies)).map(({ id }) => id)
  await lockStock(tx, ids)
  await tx
    .update(offerFeeds)
    .set({ fedAt: null, serial: sql`${offerFeeds.serial} + 1` })
    .where(inArray(offerFeeds.pharmacyId, ids))
}
