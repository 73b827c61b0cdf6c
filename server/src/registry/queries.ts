import { LetterIndex, padGtin, type RegistryRow } from '@sklyanka/core'
import { eq, inArray, sql } from 'drizzle-orm'
import { type Database, preparedSql } from '../database'
import { cachedUntilImport, type DatasetStates, datasetStatesSql } from '../imports'
import { letters, registryRows } from './tables'

export const loadLetters = async (db: Database) => new LetterIndex(await db.select().from(letters))

export const currentLetters = cachedUntilImport('letters', loadLetters)

/** One batch to look up. Its rows come back under `asker`, which several lookups may share. */
export interface BatchLookup {
  asker: number
  gtin: string
  key: string
}

// `offset 0` keeps the planner from trading the index lookups for a scan of the whole table.
const selectBatches = preparedSql<{ states: DatasetStates; rows: (RegistryRow & { asker: number })[] | null }>(
  'registry_batches',
  sql`
    select ${datasetStatesSql} as states, (
      select json_agg(found) from json_to_recordset(${sql.placeholder('lookups')}::text::json) as wanted (asker int, gtin text, key text),
      lateral (
        select asker, wanted.gtin, batch, status, status_date as "statusDate", reason, expiry
        from ${registryRows} stored where stored.gtin = wanted.gtin::bigint and batch_key = key
        order by import_id, position offset 0
      ) found
    ) as rows`,
)

/** The rows of many batches and the state of every dataset, in one round trip and as of one instant. */
export async function findBatchRows(db: Database, lookups: BatchLookup[]) {
  const [found] = await selectBatches(db, { lookups: JSON.stringify(lookups) })
  return { states: found?.states ?? {}, rows: found?.rows ?? [] }
}

export async function findBarcodeRows(db: Database, gtins: string[]) {
  const rows = await db
    .select()
    .from(registryRows)
    .where(inArray(registryRows.gtin, gtins.map(Number)))
    .orderBy(registryRows.importId, registryRows.position)
  return rows.map(row => ({ ...row, gtin: padGtin(String(row.gtin)) }))
}

export async function findBarcodesAddedBy(db: Database, importId: number) {
  const rows = await db
    .selectDistinct({ gtin: registryRows.gtin })
    .from(registryRows)
    .where(eq(registryRows.importId, importId))
  return rows.map(({ gtin }) => padGtin(String(gtin)))
}
