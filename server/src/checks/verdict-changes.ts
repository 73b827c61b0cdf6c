import { type BarcodeEvidence, judgeBatch, judgeKnownBatches, LetterMatcher } from '@sklyanka/core'
import { chunk, union } from 'es-toolkit'
import type { Transaction } from '../database'
import { type Importer, type ImportJob, inSlices } from '../imports'
import { loadCatalogue } from '../products'
import { findBarcodesAddedBy, findRowsByBarcode, loadLetters } from '../registry'
import { medicinesUnder, namesakesIn } from './knowledge'

const BARCODES_PER_QUERY = 200

async function loadMatches(tx: Transaction) {
  const catalogue = await loadCatalogue(tx)
  const matcher = new LetterMatcher(await loadLetters(tx), await namesakesIn(catalogue))
  const barcodesInLetters: string[] = []
  await inSlices(
    catalogue.all,
    product => matcher.matchesOf(product).length > 0 && barcodesInLetters.push(product.gtin),
  )
  return { catalogue, matcher, barcodesInLetters }
}
type Matches = Awaited<ReturnType<typeof loadMatches>>

function verdictsBy(evidence: BarcodeEvidence) {
  const known = new Map(judgeKnownBatches(evidence).map(({ key, verdict }) => [key, verdict]))
  return {
    keys: [...known.keys()],
    on: (key: string) => known.get(key) ?? judgeBatch(key, { ...evidence, rows: [] }).verdict,
  }
}

/** A range counts as one batch, and so do all those that nothing lists by number. */
function countDifferences(before: BarcodeEvidence, after: BarcodeEvidence): number {
  const [earlier, later] = [verdictsBy(before), verdictsBy(after)]
  return union(earlier.keys, later.keys).filter(key => earlier.on(key) !== later.on(key)).length
}

async function countChanges({ tx, importId }: ImportJob, before: Matches, after: Matches) {
  const barcodes = union(await findBarcodesAddedBy(tx, importId), [
    ...before.barcodesInLetters,
    ...after.barcodesInLetters,
  ])
  let changes = 0
  for (const gtins of chunk(barcodes, BARCODES_PER_QUERY)) {
    const rowsByGtin = await findRowsByBarcode(tx, gtins)
    for (const gtin of gtins) {
      const rows = rowsByGtin.get(gtin) ?? []
      changes += countDifferences(
        { medicines: medicinesUnder(before, gtin), rows: rows.filter(row => row.importId !== importId) },
        { medicines: medicinesUnder(after, gtin), rows },
      )
    }
  }
  return changes
}

/** Makes a dry run say how many batches would get another verdict. */
export const countingVerdictChanges = (importer: Importer): Importer => ({
  ...importer,
  async run(job) {
    if (!job.isDryRun) return importer.run(job)
    const before = await loadMatches(job.tx)
    await importer.run(job)
    job.report.verdictChanges = await countChanges(job, before, await loadMatches(job.tx))
  },
})
