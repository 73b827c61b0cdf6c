import { fromKopecks, MOSCOW, type Offer, OFFER_LIFETIME_MS, toInstant } from '@sklyanka/core'
import { sql, type SQL } from 'drizzle-orm'
import { uniq } from 'es-toolkit'
import type { Context } from '../context'
import { type Database, hiddenFromPlanner, preparedSql } from '../database'
import { currentWithdrawals, type StoredOffer, type Withdrawals } from './withdrawals'

/** Its `packs` are less the reserved ones, and can be below zero. */
interface OfferRow extends StoredOffer {
  pharmacyId: string
  productId: string
  updatedAt: string
}

const productIds = sql`${hiddenFromPlanner('productIds', 'text[]')}::text[]`
const doubtfulIds = sql`${hiddenFromPlanner('doubtful', 'text[]')}::text[]`

// The index has every column but the lots, so the table itself is read only for a doubtful product.
const liveOffersOf = (productId: SQL, condition = sql`true`) => sql`
  select o.pharmacy_id::text as "pharmacyId", o.product_id as "productId", o.kopecks,
    o.packs - coalesce(held.packs, 0) as packs,
    to_char(f.fed_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt",
    case when o.product_id = any(${doubtfulIds})
      then (select lots from offers where pharmacy_id = o.pharmacy_id and product_id = o.product_id)
    end as lots
  from offers o
  join offer_feeds f using (pharmacy_id)
  left join (
    select pharmacy_id, product_id, sum(packs)::int as packs from reservations
    where product_id = ${productId} and until > ${hiddenFromPlanner('now', 'timestamptz')}
    group by product_id, pharmacy_id
  ) held using (pharmacy_id, product_id)
  where o.product_id = ${productId} and ${condition}
    and f.fed_at > ${hiddenFromPlanner('fedSince', 'timestamptz')}`

const selectOffers = preparedSql<OfferRow>('offers_of_products', liveOffersOf(sql`any(${productIds})`))

const isInMoscow = sql`o.pharmacy_id in (select id from pharmacies where city = ${MOSCOW})`

// A doubtful product's price is known only once its lots are judged, so all of its offers are read.
const selectCheapest = preparedSql<OfferRow>(
  'cheapest_offers',
  sql`
    select cheapest.* from unnest(${productIds}) as wanted (id), lateral (
      select * from (${liveOffersOf(sql`wanted.id`, isInMoscow)}) live where packs > 0 order by kopecks
      limit case when wanted.id <> all(${doubtfulIds}) then 1 end
    ) cheapest`,
)

const selectRequested = preparedSql<OfferRow>(
  'requested_offers',
  sql`
    select live.* from unnest(${sql.placeholder('pharmacyIds')}::int[], ${productIds}) as wanted (pharmacy, id),
      lateral (${liveOffersOf(sql`wanted.id`, sql`o.pharmacy_id = wanted.pharmacy`)}) live`,
)

/** Where and when offers are read, and what is withdrawn by then. */
export interface OfferSource {
  db: Database
  at: Date
  withdrawals: Withdrawals
}

export const offerSourceOf = async (context: Context): Promise<OfferSource> => ({
  db: context.db,
  withdrawals: await currentWithdrawals(context),
  at: context.now(),
})

/** Each offer has the packs that are neither withdrawn nor reserved. */
async function readOffers(
  { db, at, withdrawals }: OfferSource,
  select: typeof selectOffers,
  wanted: { productIds: string[]; pharmacyIds?: number[] },
) {
  const doubtful = withdrawals.doubtfulAmong(wanted.productIds)
  const isDoubtful = new Set(doubtful)
  const offers: Offer[] = []
  const fedSince = toInstant(at.getTime() - OFFER_LIFETIME_MS)
  for (const row of await select(db, { doubtful, now: at.toISOString(), fedSince, ...wanted })) {
    const { pharmacyId, productId, updatedAt } = row
    const onSale = isDoubtful.has(productId) ? withdrawals.onSale(productId, row) : row
    if (!onSale) continue
    const inStock = Math.max(0, onSale.packs)
    offers.push({ pharmacyId, productId, price: fromKopecks(onSale.kopecks), inStock, updatedAt })
  }
  return offers
}

export const offersOf = (source: OfferSource, ids: string[]) => readOffers(source, selectOffers, { productIds: ids })

export const offersFor = (source: OfferSource, lines: { pharmacyId: number; productId: string }[]) =>
  readOffers(source, selectRequested, {
    pharmacyIds: lines.map(line => line.pharmacyId),
    productIds: lines.map(line => line.productId),
  })

/** By product id, for those that can be reserved. */
export async function lowestPricesOf(source: OfferSource, ids: string[]) {
  const prices = new Map<string, number>()
  for (const { productId, price, inStock } of await readOffers(source, selectCheapest, { productIds: uniq(ids) }))
    if (inStock > 0) prices.set(productId, Math.min(price, prices.get(productId) ?? price))
  return prices
}
