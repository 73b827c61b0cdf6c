import { type BarcodeEvidence, judgeKnownBatches, UNLISTED_BATCH } from '@sklyanka/core'
import { chunk, groupBy, union } from 'es-toolkit'
import type { Transaction } from '../database'
import type { Importer, ImportJob } from '../imports'
import { loadCatalogue } from '../products'
import { findBarcodeRows, findBarcodesAddedBy, loadLetters } from '../registry'

const BARCODES_PER_QUERY = 200

const loadKnowledge = async (tx: Transaction) => ({
  catalogue: await loadCatalogue(tx),
  letters: await loadLetters(tx),
})
type Knowledge = Awaited<ReturnType<typeof loadKnowledge>>

const barcodesWithLetters = ({ catalogue, letters }: Knowledge) =>
  catalogue.all.filter(product => letters.applyingTo(product).length > 0).map(product => product.gtin)

/** The batches that nothing lists by number count as one. */
function countDifferences(before: BarcodeEvidence, after: BarcodeEvidence): number {
  const [earlier, later] = [judgeKnownBatches(before), judgeKnownBatches(after)]
  const verdictOn = (key: string, judged: typeof earlier) => (judged.get(key) ?? judged.get(UNLISTED_BATCH))?.verdict
  return union([...earlier.keys()], [...later.keys()]).filter(key => verdictOn(key, earlier) !== verdictOn(key, later))
    .length
}

async function countChanges({ tx, importId }: ImportJob, before: Knowledge, after: Knowledge) {
  const barcodes = union(await findBarcodesAddedBy(tx, importId), [before, after].flatMap(barcodesWithLetters))
  let changes = 0
  for (const gtins of chunk(barcodes, BARCODES_PER_QUERY)) {
    const rowsByGtin = groupBy(await findBarcodeRows(tx, gtins), row => row.gtin)
    for (const gtin of gtins) {
      const rows = rowsByGtin[gtin] ?? []
      const earlierRows = rows.filter(row => row.importId !== importId)
      changes += countDifferences(
        { products: before.catalogue.withBarcode(gtin), letters: before.letters, rows: earlierRows },
        { products: after.catalogue.withBarcode(gtin), letters: after.letters, rows },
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
    const before = await loadKnowledge(job.tx)
    await importer.run(job)
    job.report.verdictChanges = await countChanges(job, before, await loadKnowledge(job.tx))
  },
})
