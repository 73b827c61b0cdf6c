import { formWordingOf, type Product, type ProductSummary, readGtin, summaryMismatchOf } from '@sklyanka/core'
import { compact, uniq } from 'es-toolkit'
import { BadRow, type ImportJob, type ImportReport, quoted, UnreadableFile } from '../imports'
import type { Catalogue } from '../products'
import { readSummaryFile, revisionDayOf } from './import-summaries'
import { soleProductUnder } from './sole-product'
import { prepareSummary, storeSummary } from './store-summary'

function checkMatch(summary: ProductSummary, product: Product, report: ImportReport) {
  const mismatch = summaryMismatchOf(summary, product)
  if (!mismatch) return
  const subjects = summary.subjects.map(({ name, strength, form }) => compact([name, strength, form]).join(', '))
  const subject = subjects.length > 0 ? `is of ${quoted(subjects.join('; '))}` : 'has no section 1'
  const described = compact([product.tradeName, product.strength, formWordingOf(product)]).join(', ')
  const message = `The summary ${subject}, and the barcode ${product.gtin} is that of ${described}`
  if (mismatch === 'name') report.warn(message)
  else throw new BadRow(message)
}

/** The options stand in for a table's cells, but a fault in one refuses the whole file. */
function readOptions(job: ImportJob, summary: ProductSummary, catalogue: Catalogue) {
  const { options, report } = job
  try {
    const products = (options.gtin ?? '').split(',').map(barcode => {
      const gtin = readGtin(barcode)
      if (!gtin) throw new BadRow(`The barcode ${quoted(barcode)} is not 8 to 14 digits`)
      return soleProductUnder(catalogue, gtin)
    })
    for (const product of products) checkMatch(summary, product, report)
    return { products: uniq(products), day: revisionDayOf(job, options.date ?? summary.revisedOn) }
  } catch (error) {
    throw error instanceof BadRow ? new UnreadableFile(`${error.message}.`) : error
  }
}

/** One summary, for the barcodes that the operator names. */
export async function importSummary(job: ImportJob, catalogue: Catalogue) {
  const { store, report } = job
  const summary = await readSummaryFile(job)
  const { products, day } = readOptions(job, summary, catalogue)
  if (summary.missingSafetySections.length > 0)
    report.warn(`The summary lacks these sections on safety: ${summary.missingSafetySections.join(', ')}`)

  const prepared = prepareSummary(summary, products, day)
  report.read = report.stored = prepared.row.sections.length * products.length
  await store(async tx => {
    if ((await storeSummary(tx, prepared)).isNewerKept) report.warn('A newer text was kept for some sections')
  })
}
