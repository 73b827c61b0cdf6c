import type { CopyValue } from '../database'
import {
  appendRows,
  createDateCells,
  type DateCells,
  type ImportJob,
  type Layout,
  type AppendOnlyTable,
  readTable,
} from '../imports'

/** Streams a file's rows straight into their table. */
export async function appendTable(
  job: ImportJob,
  appendOnly: AppendOnlyTable,
  layouts: (dates: DateCells) => Layout<CopyValue[]>[],
) {
  const { tx, importId, source, report, today } = job
  const dates = createDateCells(today)
  report.stored = await appendRows(tx, appendOnly, importId, readTable(source, layouts(dates), report))
  dates.warnIfAmbiguous(report)
}
