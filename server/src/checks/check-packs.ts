import {
  type BarcodeLookup,
  batchKey,
  cautionsForUnknownPack,
  type CheckResult,
  describeBarcode,
  judgeBatch,
  type ListedPack,
  readGtin,
} from '@sklyanka/core'
import type { Context } from '../context'
import { findBatchRows } from '../registry'
import { registryBarcodesOf, currentKnowledge, medicinesUnder, warningsUnder } from './knowledge'

/** The verdicts on many packs, in order, at the cost of one query. Call it outside a transaction. */
export async function checkPacks(context: Context, packs: ListedPack[]): Promise<CheckResult[]> {
  const knowledge = await currentKnowledge(context)
  const { catalogue, matcher, withdrawnRows, twinRows, registryAsOf } = knowledge
  const cases = packs.map(pack => {
    const [gtin, key] = [readGtin(pack.gtin), batchKey(pack.batch)]
    const lookups = gtin ? registryBarcodesOf(gtin, catalogue).map(barcode => ({ gtin: barcode, key })) : []
    return { pack, gtin, key, lookups }
  })
  const rowsOf = await findBatchRows(
    context.db,
    cases.flatMap(({ lookups }) => lookups),
  )

  return cases.map(({ pack, gtin, key, lookups }) => {
    const medicines = gtin ? medicinesUnder(knowledge, gtin, key) : []
    const ownRows = lookups.flatMap(lookup => rowsOf.get(lookup) ?? [])
    const otherRows = lookups
      .flatMap(lookup => withdrawnRows.get(lookup.gtin) ?? [])
      .filter(row => batchKey(row.batch) !== key)
    const judged = judgeBatch(key, { medicines, rows: ownRows.concat(otherRows), twinRows: twinRows.get(gtin ?? '') })
    return {
      gtin: pack.gtin,
      batch: pack.batch,
      name: pack.name,
      verdict: judged.verdict,
      statusDate: judged.statusDate,
      reason: judged.reason,
      letters: judged.letters,
      cautions:
        medicines.length > 0 ? judged.cautions : judged.cautions.concat(cautionsForUnknownPack(matcher.letters, pack)),
      products: medicines.map(({ product }) => product),
      byProduct: judged.byProduct,
      registryStatus: judged.registryStatus,
      expiry: judged.expiry,
      listsOtherBatches: (ownRows.length === 0 && lookups.some(lookup => rowsOf.has(lookup))) || undefined,
      registryAsOf,
      lettersAsOf: matcher.letters.newestDate,
    }
  })
}

/** The medicines under a 14-digit barcode, and which of their batches are withdrawn. */
export const lookUpBarcode = async (context: Context, gtin: string): Promise<BarcodeLookup> =>
  describeBarcode(warningsUnder(await currentKnowledge(context), gtin))
