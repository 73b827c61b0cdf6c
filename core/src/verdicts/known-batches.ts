import { groupBy, orderBy, uniqBy } from 'es-toolkit'
import { batchKey } from './batch'
import { type BarcodeEvidence, judgeBatch } from './judge'
import type { BarcodeLookup } from './schema'
import { withdrawalOf } from './warnings'

/** No batch has this key, so only letters about every batch cover it. */
export const UNLISTED_BATCH = ''

/**
 * The verdict on every batch of a barcode that the registry or a letter names, and on `UNLISTED_BATCH`.
 * A range is judged by its first batch.
 */
export function judgeKnownBatches({ medicines, rows }: BarcodeEvidence) {
  const applying = medicines.map(it => ({ ...it, matches: it.matches.filter(({ bearing }) => bearing === 'applies') }))
  const scopes = applying.flatMap(({ matches }) => matches.map(({ letter }) => letter.scope))
  const batches = [
    UNLISTED_BATCH,
    ...rows.map(row => row.batch),
    ...scopes.flatMap(it => [...it.batches, ...(it.except?.batches ?? [])]),
  ]
  const named: { batch: string; through?: string }[] = [
    ...batches.map(batch => ({ batch })),
    ...scopes.flatMap(({ ranges = [] }) => ranges.map(([batch, through]) => ({ batch, through }))),
  ]
  const rowsByKey = groupBy(rows, row => batchKey(row.batch))
  return uniqBy(named, ({ batch, through }) => `${batchKey(batch)} ${through}`).map(entry => {
    const key = batchKey(entry.batch)
    const { verdict, statusDate } = judgeBatch(key, { medicines: applying, rows: rowsByKey[key] ?? [] })
    return { ...entry, key, verdict, statusDate }
  })
}

/** What to say before the batch is known. */
export function describeBarcode(evidence: BarcodeEvidence): BarcodeLookup {
  const newestFirst = orderBy(judgeKnownBatches(evidence), [it => it.statusDate ?? '', 'batch'], ['desc', 'asc'])
  const withdrawn = newestFirst.flatMap(judged => {
    const verdict = withdrawalOf(judged)
    return verdict ? { batch: judged.batch, through: judged.through, verdict } : []
  })
  return {
    items: evidence.medicines.map(({ product }) => product),
    withdrawnBatches: withdrawn.filter(({ batch }) => batch !== UNLISTED_BATCH),
    everyBatch: withdrawn.find(({ batch }) => batch === UNLISTED_BATCH)?.verdict,
  }
}
