import { type Importer, UnreadableFile } from '../imports'
import { loadCatalogue } from '../products'
import { importSummaries } from './import-summaries'
import { importSummary } from './import-summary'
import { importSectionTable } from './import-table'

export const monographsImporter: Importer = {
  kind: 'monographs',
  summary: "add or update medicines' texts, from a table or from EAEU product summaries: one, a folder or a ZIP",
  options: {
    '--gtin <barcodes>': 'read the file as a product summary for these barcodes, separated by commas',
    '--date <day>': 'when the summary was revised, if it does not say',
    '--include-scans': 'also take summaries that were recognised from scans',
  },
  async run(job) {
    const catalogue = await loadCatalogue(job.db)
    const isMany = job.source.files !== undefined
    if (isMany && job.options.gtin !== undefined)
      throw new UnreadableFile('--gtin is for one summary, not for a folder or a ZIP.')
    if (job.options.gtin !== undefined) return importSummary(job, catalogue)
    if (isMany || job.options.date || /\.md$/i.test(job.fileName)) return importSummaries(job, catalogue)
    return importSectionTable(job, catalogue)
  },
}
