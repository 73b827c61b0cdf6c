import { type ProductSummary, readProductSummary, SummaryMatcher } from '@sklyanka/core'
import {
  BadRow,
  createDateCells,
  type ImportJob,
  inSlices,
  MEBIBYTE,
  type NamedFile,
  readAhead,
  readWholeText,
  UnreadableFile,
} from '../imports'
import type { Catalogue } from '../products'
import { prepareSummary, storeSummary } from './store-summary'

const LACKING = {
  name: 'No product has its name or registration number',
  company: "The products of its name are other companies'",
  presentation: 'No product of its name surely has its form and strength',
}

/** Throws `UnreadableFile` with the cause. */
export async function readSummaryFile({ source, options }: ImportJob, bytes = source.bytes): Promise<ProductSummary> {
  const summary = readProductSummary(await readWholeText({ ...source, bytes }, MEBIBYTE))
  if ('error' in summary)
    throw new UnreadableFile(
      summary.error === 'no_sections'
        ? 'No numbered section of a product summary, such as "4.3. Противопоказания", was found.'
        : `Section ${summary.number} begins a second time on line ${summary.line}. Give one summary in a file.`,
    )
  if (summary.isFromScans && !options.includeScans)
    throw new UnreadableFile(
      'It was recognised from scans, so a digit may be wrong. Check it, then give --include-scans.',
    )
  return summary
}

export function revisionDayOf({ today }: ImportJob, day: string | undefined) {
  if (!day) throw new BadRow('The summary does not say when it was revised. Give the day with --date')
  return createDateCells(today).pastDay(day, 'source date')
}

/** A file counts as a row, and its place as the line. */
async function* readSummaries(job: ImportJob, catalogue: Catalogue) {
  const { source, report, options } = job
  const matcher = new SummaryMatcher()
  await inSlices(catalogue.all, product => matcher.add(product))
  let unmatched = 0

  async function readOne({ name, bytes }: NamedFile, place: number) {
    if (!/\.(md|txt)$/i.test(name)) throw new BadRow('Only .md and .txt files are read')
    const summary = await readSummaryFile(job, bytes)
    if (summary.subjects.length === 0)
      throw new BadRow('It has no section 1 that names a medicine and its form, so it may be a leaflet')
    const day = revisionDayOf(job, summary.revisedOn ?? options.date)
    const { products, lacking } = matcher.productsOf(summary)
    if (lacking) {
      unmatched++
      report.skip(place, `${name}: ${LACKING[lacking]}`)
    } else {
      report.stored++
      if (summary.missingSafetySections.length > 0)
        report.warn(`${name} lacks these sections on safety: ${summary.missingSafetySections.join(', ')}`)
    }
    return { ...prepareSummary(summary, products, day), place }
  }

  for await (const file of source.files ?? [{ name: job.fileName, bytes: source.bytes }]) {
    try {
      yield await readOne(file, ++report.read)
    } catch (error) {
      if (!(error instanceof BadRow || error instanceof UnreadableFile)) throw error
      report.skip(report.read, `${file.name}: ${error.message.replace(/\.$/, '')}`)
    }
  }
  if (report.stored + unmatched === 0)
    throw new UnreadableFile(`No summary could be read. ${report.skipped[0]?.reason ?? 'There are no files'}.`)
  if (unmatched > 0)
    report.warn(
      `Summaries that matched no product: ${unmatched}. They are kept only to be quoted, under their own names`,
    )
}

export const importSummaries = (job: ImportJob, catalogue: Catalogue) =>
  readAhead(readSummaries(job, catalogue), summaries =>
    job.store(async tx => {
      for await (const summary of summaries)
        if ((await storeSummary(tx, summary)).isNewerKept) job.report.warn('A newer text was kept', summary.place)
    }),
  )
