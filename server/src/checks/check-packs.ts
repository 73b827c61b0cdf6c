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
import { uniq } from 'es-toolkit'
import type { Context } from '../context'
import type { Database } from '../database'
import { type Catalogue, currentCatalogue, publicProduct } from '../products'
import { type BatchLookup, currentLetters, fillBatchRows, findWithdrawalRows } from '../registry'

/** The base barcode's rows speak for a pack only where no product has the pack's own. */
const rowsFor = (gtin: string, rows: RegistryRow[], catalogue: Catalogue) =>
  catalogue.byGtin.has(gtin) ? rows.filter(row => row.gtin === gtin) : rows

/** The verdicts on many packs, in order, at the cost of one query. Inside a transaction, pass it as `db`. */
export async function checkPacks(
  context: Context,
  packs: PackQuery[],
  db: Database = context.db,
): Promise<CheckResult[]> {
  const lookups: BatchLookup[] = []
  const cases = packs.map(pack => {
    const lookup = { pack, gtin: readGtin(pack.gtin) ?? '', key: batchKey(pack.batch), rows: [] }
    if (!lookup.gtin) return lookup
    const base = baseGtin(lookup.gtin)
    if (base !== lookup.gtin) lookups.push({ ...lookup, gtin: base })
    lookups.push(lookup)
    return lookup
  })
  const states = await fillBatchRows(db, lookups)
  const catalogue = await currentCatalogue(context, db, states)
  const letters = await currentLetters(context, db, states)

  return cases.map(({ pack, gtin, key, rows }) => {
    const products = gtin ? catalogue.withBarcode(gtin) : []
    const { verdict, statusDate, reason, expiry, cautions } = judgeBatch(key, {
      products,
      rows: rowsFor(gtin, rows, catalogue),
      letters,
    })
    return {
      gtin: pack.gtin,
      batch: pack.batch,
      verdict,
      statusDate,
      reason,
      expiry,
      cautions,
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
    findWithdrawalRows(context.db, uniq([gtin, baseGtin(gtin)])),
  ])
  const products = catalogue.withBarcode(gtin)
  return {
    items: products.map(publicProduct),
    ...withdrawalsOf({ products, rows: rowsFor(gtin, rows, catalogue), letters }),
  }
}
