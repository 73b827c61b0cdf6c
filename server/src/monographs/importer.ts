import { type Importer, UnreadableFile } from '../imports'
import { currentCatalogue } from '../products'
import { importSummary } from './import-summary'
import { importSectionTable } from './import-table'

export const monographsImporter: Importer = {
  kind: 'monographs',
  summary: "add or update medicines' texts, from a table or from an EAEU product summary",
  options: {
    '--gtin <barcodes>': 'read the file as a product summary for these barcodes, separated by commas',
    '--date <day>': 'when the summary was revised, if it does not say',
  },
  async run(job) {
    const catalogue = await currentCatalogue(job.context, job.tx)
    if (job.options.gtin !== undefined) return importSummary(job, catalogue)
    if (job.options.date || /\.md$/i.test(job.fileName))
      throw new UnreadableFile("A product summary needs its medicine's barcode. Give it with --gtin.")
    return importSectionTable(job, catalogue)
  },
}
