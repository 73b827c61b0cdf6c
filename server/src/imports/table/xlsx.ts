import { type ImportReport, UnreadableFile } from '../report'
import { MEBIBYTE, readWholeFile, type Source } from '../source'
import {
  isBlank,
  type Layout,
  MAX_LINES_ABOVE_HEADER,
  missingHeader,
  type RawRow,
  type RowBatch,
  rowReaderFor,
} from './layout'
import { readWorkbook, sheetRows } from './xlsx-parts'

const MAX_WORKBOOK_BYTES = 200 * MEBIBYTE

async function* tableOn<Value>(sheet: AsyncIterable<RawRow[]>, layouts: Layout<Value>[], above: RawRow[]) {
  let read: RowBatch<Value>['read'] | undefined
  for await (const rows of sheet) {
    for (let row; !read && (row = rows.shift());) {
      if (above.push(row) > MAX_LINES_ABOVE_HEADER) return
      read = rowReaderFor(layouts, row.cells)
    }
    if (read) yield { rows, read }
  }
}

/** Reads every visible sheet that has a known header, since long lists are often split by year. */
export async function* readXlsx<Value>(
  source: Source,
  layouts: Layout<Value>[],
  report: ImportReport,
): AsyncGenerator<RowBatch<Value>> {
  const archive = await readWholeFile(source, MAX_WORKBOOK_BYTES)
  const candidates: RawRow[] = []
  let hasTable = false
  try {
    const workbook = await readWorkbook(archive)
    if (workbook.sheets.length === 0) throw new UnreadableFile('The file is a zip archive, but not an xlsx workbook.')
    for (const { name, path, isHidden } of workbook.sheets) {
      const above: RawRow[] = []
      let isRead = false
      for await (const batch of isHidden ? [] : tableOn(sheetRows(workbook, path), layouts, above)) {
        hasTable = isRead = true
        yield { ...batch, sheet: workbook.sheets.length > 1 ? name : undefined }
      }
      if (isHidden) report.warn(`Sheet "${name}" is hidden, and was not read`)
      else if (!isRead && above.some(row => !isBlank(row.cells)))
        report.warn(`Sheet "${name}" has no known header, and was not read`)
      candidates.push(...above)
    }
  } catch (error) {
    if (error instanceof UnreadableFile || !(error instanceof Error)) throw error
    throw new UnreadableFile(`The workbook is damaged: ${error.message}`)
  }
  if (!hasTable) throw missingHeader(layouts, candidates)
}
