import { sql } from 'drizzle-orm'
import { perContext, type Context } from '../context'
import type { Database, Transaction } from '../database'
import { cityMap } from './tables'

/** Call it first in a transaction that writes pharmacies or districts. It also lets such writers in one at a time. */
export const beginMapChange = (tx: Transaction) =>
  tx
    .insert(cityMap)
    .values({})
    .onConflictDoUpdate({ target: cityMap.id, set: { version: sql`default` } })

/** Keeps what `load` gives until any process changes the map. */
export function untilMapChanges<Value>(load: (db: Database) => Promise<Value>) {
  const cacheOf = perContext((): { version?: string; value?: Promise<Value> } => ({}))

  return async (context: Context) => {
    const [current] = await context.db.select({ version: cityMap.version }).from(cityMap)
    const cache = cacheOf(context)
    if (!cache.value || cache.version !== current?.version) {
      cache.version = current?.version
      cache.value = load(context.db)
      cache.value.catch(() => (cache.value = undefined))
    }
    return cache.value
  }
}
