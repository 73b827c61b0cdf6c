import { batchKey, type OrderLine } from '@sklyanka/core'
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm'
import type { Transaction } from '../database'
import { pharmacies } from '../pharmacies/tables'
import { offerFeeds, offers } from './tables'

/** Locks are always taken in one order, so none can deadlock: the user, then pharmacies' stock by id, then orders. */
export const lockStock = (tx: Transaction, pharmacyIds: number[]) =>
  tx
    .select()
    .from(offerFeeds)
    .where(inArray(offerFeeds.pharmacyId, pharmacyIds))
    .orderBy(offerFeeds.pharmacyId)
    .for('no key update')

/** Sold packs leave a locked stock before the next feed says so. */
export async function takeFromStock(tx: Transaction, pharmacyId: number, { productId, qty, batch = '' }: OrderLine) {
  const isSold = and(eq(offers.pharmacyId, pharmacyId), eq(offers.productId, productId))
  const [offer] = await tx.select().from(offers).where(isSold)
  if (!offer) return
  const less = <Counted extends { packs: number }>(counted: Counted) => ({
    ...counted,
    packs: Math.max(0, counted.packs - qty),
  })
  const lots = offer.lots?.map(lot => (lot.batch === batchKey(batch) ? less(lot) : lot))
  await tx
    .update(offers)
    .set({ packs: less(offer).packs, lots })
    .where(isSold)
}

/** Hides the offers of these pharmacies until their next feed, and stops any feed that is being stored. */
export async function withdrawOffers(tx: Transaction, whichPharmacies: SQL) {
  const ids = (await tx.select({ id: pharmacies.id }).from(pharmacies).where(whichPharmacies)).map(({ id }) => id)
  await lockStock(tx, ids)
  await tx
    .update(offerFeeds)
    .set({ fedAt: null, serial: sql`${offerFeeds.serial} + 1` })
    .where(inArray(offerFeeds.pharmacyId, ids))
}
