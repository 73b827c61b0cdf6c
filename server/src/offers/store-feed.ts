import { setImmediate as afterPendingRequests } from 'node:timers/promises'
import { and, eq, isNotNull, sql } from 'drizzle-orm'
import { invariant, isEqual } from 'es-toolkit'
import type { Context } from '../context'
import { preparedSql, type Database } from '../database'
import { inChunks } from '../partners'
import { partners } from '../partners/tables'
import { pharmacies } from '../pharmacies/tables'
import { offerFeeds } from './tables'
import type { StoredOffer } from './withdrawals'

const { placeholder } = sql

/** An offer as it should be, or with no price one to remove. */
interface Change extends Partial<StoredOffer> {
  id: string
}

const selectPage = preparedSql<{ id: string } & StoredOffer>(
  'offers_page',
  sql`
    select product_id as id, kopecks, packs, lots from offers
    where pharmacy_id = ${placeholder('pharmacyId')} and product_id > ${placeholder('after')}
    order by product_id limit 200`,
)

// Once a newer feed has begun, `feed` is empty and nothing is written.
const applyChanges = preparedSql(
  'apply_offer_changes',
  sql`
    with feed as (
      select pharmacy_id from offer_feeds
      where pharmacy_id = ${placeholder('pharmacyId')} and serial = ${placeholder('serial')} for no key update
    ), changes as (
      select * from feed, json_to_recordset(${placeholder('changes')}::text::json)
        as sent (id text, kopecks int, packs int, lots jsonb)
    ), removed as (
      delete from offers
      where pharmacy_id = (table feed) and product_id = any(array(select id from changes where kopecks is null))
    )
    insert into offers (pharmacy_id, product_id, kopecks, packs, lots) select * from changes where kopecks is not null
    on conflict (pharmacy_id, product_id)
    do update set kopecks = excluded.kopecks, packs = excluded.packs, lots = excluded.lots`,
)

async function changesTo(db: Database, pharmacyId: number, onSale: ReadonlyMap<string, StoredOffer>) {
  const unchanged = new Set<string>()
  const changes: Change[] = []
  for (let after: string | undefined = ''; after !== undefined; await afterPendingRequests()) {
    const page = await selectPage(db, { pharmacyId, after })
    for (const { id, ...stored } of page) {
      const sent = onSale.get(id)
      if (!sent) changes.push({ id })
      else if (isEqual(sent, stored)) unchanged.add(id)
    }
    after = page.at(-1)?.id
  }
  for (const [id, offer] of onSale) if (!unchanged.has(id)) changes.push({ id, ...offer })
  return changes
}

/**
 * Replaces a pharmacy's offers, and gives false if something newer took over meanwhile. It writes only what differs, in
 * short statements: one long transaction would hold up orders, and on the embedded database every request.
 */
export async function storeFeed({ db, now }: Context, pharmacyId: number, onSale: ReadonlyMap<string, StoredOffer>) {
  const [feed] = await db
    .insert(offerFeeds)
    .values({ pharmacyId })
    .onConflictDoUpdate({ target: offerFeeds.pharmacyId, set: { serial: sql`${offerFeeds.serial} + 1` } })
    .returning({ serial: offerFeeds.serial })
  invariant(feed, 'An upsert returns its row')

  for await (const changes of inChunks(await changesTo(db, pharmacyId, onSale))) {
    await applyChanges(db, { pharmacyId, serial: feed.serial, changes: JSON.stringify(changes) })
  }

  // The key may have been revoked, or the pharmacy removed, while this feed waited for the lock.
  const isStillWanted = and(eq(offerFeeds.serial, feed.serial), pharmacies.listed, isNotNull(partners.keyHash))
  const finished = await db
    .update(offerFeeds)
    .set({ fedAt: now() })
    .from(pharmacies)
    .innerJoin(partners, eq(partners.id, pharmacies.partnerId))
    .where(and(eq(offerFeeds.pharmacyId, pharmacyId), eq(pharmacies.id, pharmacyId), isStillWanted))
    .returning({ serial: offerFeeds.serial })
  return finished.length > 0
}
