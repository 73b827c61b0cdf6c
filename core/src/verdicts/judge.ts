import { orderBy } from 'es-toolkit'
import { namesNoMaker, type ProductListing } from '../products'
import { batchKey } from './batch'
import { singleBatchesOf } from './letter-batches'
import type { FiledLetter, LetterIndex } from './letters'
import { mostSevereRuling, registryExpiryOf, type RegistryRow, registryRulingOf, type Ruling } from './registry-rows'
import type { BarcodeLookup, Caution, CheckResult } from './schema'

/** What is known about one barcode. */
export interface BarcodeEvidence {
  products: ProductListing[]
  /** In the order of their import. */
  rows: RegistryRow[]
  letters: LetterIndex
}

export type Judgement = Pick<CheckResult, 'verdict' | 'statusDate' | 'reason' | 'expiry' | 'cautions'>

/** A batch number such as "1" has been in letters for decades. */
const MAX_LETTERS_FOR_UNKNOWN_BARCODE = 50

const reasonOf = (letter: FiledLetter) => letter.defect || [letter.status, letter.type].filter(Boolean).join(', ')

function rulingsOf(applying: FiledLetter[]): Ruling[] {
  const isLifted = (suspension: FiledLetter) =>
    applying.some(letter => letter.effect === 'permits' && letter.date > suspension.date)
  const standing = applying.filter(it => it.effect === 'recalls' || (it.effect === 'suspends' && !isLifted(it)))
  // Sorted, so that among letters of one day the reason does not depend on the order of import.
  return orderBy(standing, [letter => letter.defect !== '', reasonOf], ['asc']).map(letter => ({
    status: letter.effect === 'recalls' ? 'recalled' : 'suspended',
    statusDate: letter.date,
    reason: reasonOf(letter),
  }))
}

const cautionOf = (kind: Caution['kind'], letter: FiledLetter, key: string): Caution => ({
  kind,
  tradeName: letter.tradeName || letter.regNumber,
  manufacturer: namesNoMaker(letter.manufacturer) ? undefined : letter.manufacturer,
  batch: letter.scope.batches[letter.batchKeys.indexOf(key)] ?? letter.batches,
  action: letter.type,
  reason: letter.defect || letter.status || undefined,
  letterNumber: letter.number || undefined,
  date: letter.date,
})

function distinctNewestFirst(cautions: Caution[]): Caution[] {
  const distinct = new Map(cautions.map(caution => [caution.date + JSON.stringify(caution), caution]))
  return [...distinct].sort(([a], [b]) => (a < b ? 1 : -1)).map(([, caution]) => caution)
}

/** The verdict on the batch whose `batchKey` is `key`. `rows` are that batch's only. */
export function judgeBatch(key: string, { products, rows, letters }: BarcodeEvidence): Judgement {
  const registered = registryRulingOf(rows)
  const rulings = registered ? [registered] : []
  const strangers = products.length > 0 ? [] : letters.listing(key).slice(0, MAX_LETTERS_FOR_UNKNOWN_BARCODE)
  const cautions = strangers.map(letter => cautionOf('unknown_product', letter, key))

  for (const product of products) {
    const applying: FiledLetter[] = []
    for (const letter of letters.covering(key, product)) {
      const bearing = letters.bearingOn(product, letter)
      if (!bearing) continue
      if (bearing !== 'applies') cautions.push(cautionOf(bearing, letter, key))
      else if (letter.effect === 'informs' || letter.effect === 'unknown')
        cautions.push(cautionOf('informational', letter, key))
      else applying.push(letter)
    }
    if (applying.length > 0) rulings.push(...rulingsOf(applying))
  }

  const ruling = mostSevereRuling(rulings)
  return {
    verdict: ruling?.status ?? 'not_found',
    statusDate: ruling?.statusDate,
    reason: ruling?.reason ?? undefined,
    expiry: registryExpiryOf(rows),
    cautions: cautions.length > 1 ? distinctNewestFirst(cautions) : cautions,
  }
}

/** No batch has this key, so only letters about every batch cover it. */
export const UNLISTED_BATCH = ''

/** The verdict on every batch of a barcode that the registry or a letter names, and on `UNLISTED_BATCH`, by key. */
export function judgeKnownBatches(evidence: BarcodeEvidence): Map<string, Judgement & { batch: string }> {
  const known = new Map<string, { batch: string; rows: RegistryRow[] }>()
  const entryFor = (batch: string) => {
    const entry = known.get(batchKey(batch)) ?? { batch, rows: [] }
    known.set(batchKey(batch), entry)
    return entry
  }
  entryFor(UNLISTED_BATCH)
  for (const row of evidence.rows) entryFor(row.batch).rows.push(row)
  for (const letter of evidence.products.flatMap(product => evidence.letters.applyingTo(product)))
    singleBatchesOf(letter.scope).forEach(entryFor)
  return new Map(
    [...known].map(([key, { batch, rows }]) => [key, { batch, ...judgeBatch(key, { ...evidence, rows }) }]),
  )
}

/** What to warn about before the batch is known. `rows` are all of the barcode's. */
export function withdrawalsOf(evidence: BarcodeEvidence): Omit<BarcodeLookup, 'items'> {
  const withdrawn = orderBy(
    [...judgeKnownBatches(evidence).values()],
    [it => it.statusDate ?? '', 'batch'],
    ['desc', 'asc'],
  ).flatMap(({ batch, verdict }) => (verdict === 'recalled' || verdict === 'suspended' ? { batch, verdict } : []))
  return {
    withdrawnBatches: withdrawn.filter(({ batch }) => batch !== UNLISTED_BATCH),
    everyBatch: withdrawn.find(({ batch }) => batch === UNLISTED_BATCH)?.verdict,
  }
}
