import { LetterIndex, padGtin, type RegistryRow, type RegulatorLetter } from '@sklyanka/core'
import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm'
import { type Database, preparedSql } from '../database'
import { cachedUntilImport, type DatasetStates, datasetStatesSql, loadTable } from '../imports'
import { letters, registryRows } from './tables'

export const loadLetters = async (db: Database) => new LetterIndex(await loadTable<RegulatorLetter>(db, letters))

export const currentLetters = cachedUntilImport('letters', loadLetters)

/** One batch to look up, and the list that its rows are to be added to. */
export interface BatchLookup {
  gtin: string
  key: string
  rows: RegistryRow[]
}

// Behind a subquery the list's length is hidden from the planner, which would otherwise plan every call anew.
const wordsOf = (name: string) => sql`string_to_array((select ${sql.placeholder(name)}::text), ' ')`

const selectBatches = preparedSql<RegistryRow & { place: number; states: DatasetStates | null }>(
  'registry_batches',
  sql`
    select place::int, null::json as states, wanted.gtin, found.*
    from unnest(${wordsOf('gtins')}, ${wordsOf('keys')}) with ordinality as wanted (gtin, key, place),
    lateral (
      select batch, status, status_date::text as "statusDate", reason, expiry::text
      from ${registryRows} stored where stored.gtin = wanted.gtin::bigint and batch_key = key
      order by import_id, position
    ) found
    union all
    select 0, ${datasetStatesSql}, null, null, null, null, null, null`,
)

/** Finds the rows of many batches and gives the state of every dataset, in one round trip and as of one instant. */
export async function fillBatchRows(db: Database, lookups: BatchLookup[]): Promise<DatasetStates> {
  const found = await selectBatches(db, {
    gtins: lookups.map(({ gtin }) => gtin).join(' '),
    keys: lookups.map(({ key }) => key).join(' '),
  })
  for (const row of found) lookups[row.place - 1]?.rows.push(row)
  return found.findLast(({ states }) => states)?.states ?? {}
}

const underBarcodes = (gtins: string[]) => inArray(registryRows.gtin, gtins.map(Number))

export async function findBarcodeRows(db: Database, gtins: string[], condition?: SQL) {
  const rows = await db
    .select()
    .from(registryRows)
    .where(and(underBarcodes(gtins), condition))
    .orderBy(registryRows.importId, registryRows.position)
  return rows.map(row => ({ ...row, gtin: padGtin(String(row.gtin)) }))
}

/** All rows of the batches that have ever been recalled or suspended. */
export function findWithdrawalRows(db: Database, gtins: string[]) {
  const withdrawn = db
    .select({ key: registryRows.batchKey })
    .from(registryRows)
    .where(and(underBarcodes(gtins), ne(registryRows.status, 'approved')))
  return findBarcodeRows(db, gtins, inArray(registryRows.batchKey, withdrawn))
}

export async function findBarcodesAddedBy(db: Database, importId: number) {
  const rows = await db
    .selectDistinct({ gtin: registryRows.gtin })
    .from(registryRows)
    .where(eq(registryRows.importId, importId))
  return rows.map(({ gtin }) => padGtin(String(gtin)))
}
