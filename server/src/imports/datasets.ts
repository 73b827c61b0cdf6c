import { randomUUID } from 'node:crypto'
import type { Day } from '@sklyanka/core'
import { getTableColumns, sql } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import { type Context, perContext } from '../context'
import { type Database, preparedSql, type Transaction } from '../database'
import type { Importer } from './importer'
import { datasets } from './tables'

export type DatasetStates = Record<string, { revision: string; asOf: Day | null } | undefined>

/** A `DatasetStates`, for a query that wants to learn in passing whether its caches still hold. */
export const datasetStatesSql = sql`(
  select coalesce(json_object_agg(kind, json_build_object('revision', revision, 'asOf', as_of)), '{}') from ${datasets}
)`

const selectStates = preparedSql<{ states: DatasetStates }>('dataset_states', sql`select ${datasetStatesSql} as states`)

export async function markChanged(tx: Transaction, { kind, ledger }: Importer) {
  const state = { revision: randomUUID(), asOf: ledger ? sql`(select max(${ledger.day}) from ${ledger.table})` : null }
  await tx
    .insert(datasets)
    .values({ kind, ...state })
    .onConflictDoUpdate({
      target: datasets.kind,
      set: { revision: state.revision, asOf: sql`excluded.as_of` },
    })
}

/** A whole table, without its nulls. As JSON it loads several times faster than through Drizzle's row mapping. */
export async function loadTable<Row>(db: Database, table: PgTable): Promise<Row[]> {
  const fields = Object.entries(getTableColumns(table)).map(
    ([name, column]) => sql`${column} as ${sql.identifier(name)}`,
  )
  const { rows } = await db.execute<{ item: Row }>(
    sql`select json_strip_nulls(row_to_json(named)) as item from (select ${sql.join(fields, sql`, `)} from ${table}) named`,
  )
  return rows.map(({ item }) => item)
}

/**
 * Keeps what `load` gives until any process imports or undoes a file of this kind. Asking costs one tiny query, or none
 * if `states` is at hand. Inside a transaction, pass it as `db`.
 */
export function cachedUntilImport<Value>(kind: string, load: (db: Database) => Promise<Value>) {
  type Entry = { revision?: string; value: Promise<Value> }
  const cacheOf = perContext((): { loaded?: Entry; loading?: Entry } => ({}))

  return async (context: Context, db: Database = context.db, states?: DatasetStates): Promise<Value> => {
    const revision = (states ?? (await selectStates(db))[0]?.states)?.[kind]?.revision
    const cache = cacheOf(context)
    // A transaction must not wait for another caller's load, which may itself be waiting for this connection.
    const mayShare = db === context.db
    const known = [cache.loaded, mayShare ? cache.loading : undefined].find(it => it && it.revision === revision)
    if (known) return known.value

    const entry = { revision, value: load(db) }
    if (mayShare) cache.loading = entry
    try {
      const value = await entry.value
      cache.loaded = entry
      return value
    } finally {
      if (cache.loading === entry) cache.loading = undefined
    }
  }
}
