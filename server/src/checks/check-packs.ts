import {
  type BarcodeLookup,
  baseGtin,
  batchKey,
  type CheckResult,
  judgeBatch,
  type PackQuery,
  readGtin,
  type RegistryRow,
  withdrawalsOf,
} from '@sklyanka/core'
import { groupBy, uniq } from 'es-toolkit'
import type { Context } from '../context'
import type { Database } from '../database'
import { type Catalogue, currentCatalogue, publicProduct } from '../products'
import { currentLetters, findBarcodeRows, findBatchRows } from '../registry'

/** The base barcode's rows speak for a pack only where no product has the pack's own. */
const rowsFor = (gtin: string, rows: RegistryRow[], catalogue: Catalogue) =>
  catalogue.byGtin.has(gtin) ? rows.filter(row => row.gtin === gtin) : rows

const withBase = (gtin: string) => uniq([gtin, baseGtin(gtin)])

/** The verdicts on many packs, in order, at the cost of one query. Inside a transaction, pass it as `db`. */
export async function checkPacks(
  context: Context,
  packs: PackQuery[],
  db: Database = context.db,
): Promise<CheckResult[]> {
  const keyed = packs.map(pack => ({ pack, gtin: readGtin(pack.gtin), key: batchKey(pack.batch) }))
  const lookups = keyed.flatMap(({ gtin, key }, asker) =>
    gtin ? withBase(gtin).map(it => ({ asker, gtin: it, key })) : [],
  )
  const { states, rows } = await findBatchRows(db, lookups)
  const catalogue = await currentCatalogue(context, db, states)
  const letters = await currentLetters(context, db, states)
  const rowsByAsker = groupBy(rows, row => row.asker)

  return keyed.map(({ pack, gtin = '', key }, asker) => {
    const products = gtin ? catalogue.withBarcode(gtin) : []
    return {
      gtin: pack.gtin,
      batch: pack.batch,
      ...judgeBatch(key, { products, rows: rowsFor(gtin, rowsByAsker[asker] ?? [], catalogue), letters }),
      products: products.map(publicProduct),
      registryAsOf: states.registry?.asOf ?? undefined,
      lettersAsOf: states.letters?.asOf ?? undefined,
    }
  })
}

/** The medicines under a 14-digit barcode, and which of their batches are withdrawn. */
export async function lookUpBarcode(context: Context, gtin: string): Promise<BarcodeLookup> {
  const [catalogue, letters, rows] = await Promise.all([
    currentCatalogue(context),
    currentLetters(context),
    findBarcodeRows(context.db, withBase(gtin)),
  ])
  const products = catalogue.withBarcode(gtin)
  return {
    items: products.map(publicProduct),
    ...withdrawalsOf({ products, rows: rowsFor(gtin, rows, catalogue), letters }),
  }
}
