import { BadRow, type ImportReport, UnreadableFile } from '../report'
import { peek, type Source } from '../source'
import { readCsv } from './csv'
import { isBlank, type Layout } from './layout'

const ZIP_SIGNATURE = '504b0304'
const OLD_OFFICE_SIGNATURE = 'd0cf11e0'

async function openTable<Value>(source: Source, layouts: Layout<Value>[], report: ImportReport) {
  const { head, whole: bytes } = await peek(source.bytes, 4)
  const signature = Buffer.concat(head, 4).toString('hex')
  if (signature === OLD_OFFICE_SIGNATURE)
    throw new UnreadableFile('The file is an old or password-protected workbook. Save it as xlsx or CSV.')
  if (signature !== ZIP_SIGNATURE) return readCsv({ ...source, bytes }, layouts)
  const { readXlsx } = await import('./xlsx')
  return readXlsx({ ...source, bytes }, layouts, report)
}

/**
 * Streams a CSV or xlsx table through the first layout that fits its header, and yields the good rows' values in batches.
 * It counts `report.read` and reports the bad rows; `report.stored` is the caller's.
 */
export async function* readTable<Value>(source: Source, layouts: Layout<Value>[], report: ImportReport) {
  for await (const { rows, read, sheet } of await openTable(source, layouts, report)) {
    const values: Value[] = []
    for (const row of rows) {
      if (isBlank(row.cells)) continue
      report.read++
      try {
        values.push(read(row))
      } catch (error) {
        if (!(error instanceof BadRow)) throw error
        report.skip(row.line, sheet ? `${error.message} (sheet "${sheet}")` : error.message)
      }
    }
    if (values.length > 0) yield values
  }
  if (report.read === 0) report.warn('The file has a header but no rows')
}
