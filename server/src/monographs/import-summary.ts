import {
  formWordingOf,
  type Product,
  type ProductSummary,
  readGtin,
  readProductSummary,
  summaryMismatchOf,
} from '@sklyanka/core'
import { and, eq, inArray, lte } from 'drizzle-orm'
import { compact, uniq } from 'es-toolkit'
import {
  BadRow,
  createDateCells,
  type ImportJob,
  type ImportReport,
  MEBIBYTE,
  quoted,
  readWholeText,
  UnreadableFile,
} from '../imports'
import type { Catalogue } from '../products'
import { storeSections } from './queries'
import { soleProductUnder } from './sole-product'
import { monographSections } from './tables'

function readSummary(text: string) {
  const summary = readProductSummary(text)
  if (!('error' in summary)) return summary
  throw new UnreadableFile(
    summary.error === 'no_sections'
      ? 'No numbered section, such as "4.3. Противопоказания", was found. For a table, leave out --gtin.'
      : `Section ${summary.number} begins a second time on line ${summary.line}. Give one summary, without its contents page.`,
  )
}

function checkMatch(summary: ProductSummary, product: Product, report: ImportReport) {
  const mismatch = summaryMismatchOf(summary, product)
  if (!mismatch) return
  const subject = summary.subjects.length > 0 ? `is of ${quoted(summary.subjects.join(' '))}` : 'has no section 1'
  const described = compact([product.tradeName, product.strength, formWordingOf(product)]).join(', ')
  const message = `The summary ${subject}, and the barcode ${product.gtin} is that of ${described}`
  if (mismatch === 'name') report.warn(message)
  else throw new BadRow(message)
}

/** The options stand in for a table's cells, but a fault in one refuses the whole file. */
function readOptions({ options, report, today }: ImportJob, summary: ProductSummary, catalogue: Catalogue) {
  try {
    const products = (options.gtin ?? '').split(',').map(barcode => {
      const gtin = readGtin(barcode)
      if (!gtin) throw new BadRow(`The barcode ${quoted(barcode)} is not 8 to 14 digits`)
      return soleProductUnder(catalogue, gtin)
    })
    for (const product of products) checkMatch(summary, product, report)
    const date = options.date ?? summary.revisedOn
    if (!date) throw new BadRow('The summary does not say when it was revised. Give the day with --date')
    return {
      ids: uniq(products.map(({ id }) => id)),
      sourceUpdatedAt: createDateCells(today).pastDay(date, 'source date'),
    }
  } catch (error) {
    throw error instanceof BadRow ? new UnreadableFile(`${error.message}.`) : error
  }
}

export async function importSummary(job: ImportJob, catalogue: Catalogue) {
  const { tx, source, report } = job
  const summary = readSummary(await readWholeText(source, MEBIBYTE))
  const { ids, sourceUpdatedAt } = readOptions(job, summary, catalogue)
  if (summary.missingSafetySections.length > 0)
    report.warn(`The summary lacks these sections on safety: ${summary.missingSafetySections.join(', ')}`)

  const sections = ids.flatMap(productId =>
    summary.sections.map(section => ({ ...section, productId, sourceUpdatedAt })),
  )
  if ((await storeSections(tx, sections)).length > 0) report.warn('A newer text was kept for some sections')
  report.read = report.stored = sections.length

  // Section 4.2 covers the method of use too, so an older text on that would stand beside it and might disagree.
  if (summary.sections.some(({ kind }) => kind === 'dosage')) {
    const { productId, kind, sourceUpdatedAt: date } = monographSections
    await tx
      .delete(monographSections)
      .where(and(inArray(productId, ids), eq(kind, 'usage'), lte(date, sourceUpdatedAt)))
  }
}
