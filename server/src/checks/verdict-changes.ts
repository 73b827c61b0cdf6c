import { type BarcodeEvidence, judgeBatch, judgeKnownBatches, type LetterIndex, LetterMatcher } from '@sklyanka/core'
import { chunk, isEqual, union, uniq } from 'es-toolkit'
import type { Database, Transaction } from '../database'
import { type Importer, type ImportJob, inSlices } from '../imports'
import { type Catalogue, loadCatalogue } from '../products'
import { findBarcodesAddedBy, findRowsByBarcode, loadLetters } from '../registry'
import { medicinesUnder, namesakesIn } from './knowledge'

const BARCODES_PER_QUERY = 200

const matching = async (catalogue: Catalogue, letters: LetterIndex) => ({
  catalogue,
  matcher: new LetterMatcher(letters, await namesakesIn(catalogue)),
})
type Matching = Awaited<ReturnType<typeof matching>>

/** The barcodes that have letters, and whose letters or medicines are not what they were. */
async function barcodesThatDiffer(before: Matching, after: Matching) {
  const barcodes: string[] = []
  await inSlices(uniq(after.catalogue.all.map(({ gtin }) => gtin)), gtin => {
    const [earlier, later] = [medicinesUnder(before, gtin), medicinesUnder(after, gtin)]
    if ([...earlier, ...later].some(({ matches }) => matches.length > 0) && !isEqual(earlier, later))
      barcodes.push(gtin)
  })
  return barcodes
}

function verdictsBy(evidence: BarcodeEvidence) {
  const known = new Map(judgeKnownBatches(evidence).map(({ key, verdict }) => [key, verdict]))
  return {
    keys: [...known.keys()],
    on: (key: string) => known.get(key) ?? judgeBatch(key, { ...evidence, rows: [] }).verdict,
  }
}

/** A range counts as one batch, and so do all the unlisted batches together. */
function countDifferences(before: BarcodeEvidence, after: BarcodeEvidence): number {
  const [earlier, later] = [verdictsBy(before), verdictsBy(after)]
  return union(earlier.keys, later.keys).filter(key => earlier.on(key) !== later.on(key)).length
}

async function countChanges(db: Database, importId: number, barcodes: string[], before: Matching, after = before) {
  let changes = 0
  for (const gtins of chunk(barcodes, BARCODES_PER_QUERY)) {
    const rowsByGtin = await findRowsByBarcode(db, gtins)
    await inSlices(gtins, gtin => {
      const rows = rowsByGtin.get(gtin) ?? []
      changes += countDifferences(
        { medicines: medicinesUnder(before, gtin), rows: rows.filter(row => row.importId !== importId) },
        { medicines: medicinesUnder(after, gtin), rows },
      )
    })
  }
  return changes
}

/** Registry rows are too many to hold, so they are compared within the transaction, and the other kinds after it. */
async function runDry(importer: Importer, job: ImportJob) {
  const { db, importId, report } = job
  let [catalogue, letters] = [await loadCatalogue(db), await loadLetters(db)]
  const before = await matching(catalogue, letters)

  async function readResult(tx: Transaction) {
    if (importer.kind === 'products') catalogue = await loadCatalogue(tx)
    else if (importer.kind === 'letters') letters = await loadLetters(tx)
    else report.verdictChanges = await countChanges(tx, importId, await findBarcodesAddedBy(tx, importId), before)
  }
  await importer.run({ ...job, store: write => job.store(tx => write(tx).then(() => readResult(tx))) })
  if (report.verdictChanges !== undefined) return

  const after = await matching(catalogue, letters)
  report.verdictChanges = await countChanges(db, importId, await barcodesThatDiffer(before, after), before, after)
}

/** Makes a dry run say how many batches would get another verdict. */
export const countingVerdictChanges = (importer: Importer): Importer => ({
  ...importer,
  run: job => (job.isDryRun ? runDry(importer, job) : importer.run(job)),
})
