import { padGtin, type RegistryRow } from '@sklyanka/core'
import { eq, inArray, type SQL, sql } from 'drizzle-orm'
import { groupBy } from 'es-toolkit'
import { type Database, preparedSql } from '../database'
import { cachedUntilImport } from '../imports'
import { registryRows } from './tables'

// Behind a subquery the list's length is hidden from the planner, which would otherwise plan every call anew.
const wordsOf = (name: string) => sql`string_to_array((select ${sql.placeholder(name)}::text), ' ')`

const rowFields = sql`batch, status, status_date::text as "statusDate", reason, expiry::text`

const selectBatches = preparedSql<{ place: number } & (Omit<RegistryRow, 'gtin'> | { batch: null })>(
  'registry_batches',
  sql`
    select place::int, ${rowFields}
    from unnest(${wordsOf('gtins')}::bigint[], ${wordsOf('keys')}) with ordinality as wanted (gtin, key, place)
    left join lateral (
      select * from ${registryRows} where gtin = wanted.gtin and batch_key = key order by import_id, position
    ) found on true
    where batch is not null or (select true from ${registryRows} where gtin = wanted.gtin order by batch_key limit 1)`,
)

/** The rows of many batches, in one round trip. A batch has no entry at all if the registry lacks its barcode. */
export async function findBatchRows(db: Database, batches: { gtin: string; key: string }[]) {
  const found = await selectBatches(db, {
    gtins: batches.map(({ gtin }) => gtin).join(' '),
    keys: batches.map(({ key }) => key).join(' '),
  })
  const rowsOf = new Map<(typeof batches)[number], RegistryRow[]>()
  for (const row of found) {
    const asked = batches[row.place - 1]
    if (asked) rowsOf.set(asked, row.batch === null ? [] : [...(rowsOf.get(asked) ?? []), { gtin: asked.gtin, ...row }])
  }
  return rowsOf
}

async function findRows(db: Database, condition: SQL) {
  const { rows } = await db.execute<Pick<RegistryRow, keyof RegistryRow> & { importId: number }>(sql`
    select lpad(gtin::text, 14, '0') as gtin, ${rowFields}, import_id as "importId"
    from ${registryRows} where ${condition} order by import_id, position`)
  return new Map(Object.entries(groupBy(rows, row => row.gtin)))
}

export const findRowsByBarcode = (db: Database, gtins: string[]) =>
  findRows(db, inArray(registryRows.gtin, gtins.map(Number)))

/** By barcode, all rows of the batches that have ever been recalled or suspended. */
export const currentWithdrawnRows = cachedUntilImport('registry', db =>
  findRows(db, sql`(gtin, batch_key) in (select gtin, batch_key from ${registryRows} where status <> 'approved')`),
)

export async function findBarcodesAddedBy(db: Database, importId: number) {
  const rows = await db
    .selectDistinct({ gtin: registryRows.gtin })
    .from(registryRows)
    .where(eq(registryRows.importId, importId))
  return rows.map(({ gtin }) => padGtin(String(gtin)))
}
