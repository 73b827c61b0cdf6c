import type { CopyValue } from '../database'
import {
  appendToLedger,
  createDateCells,
  type DateCells,
  type ImportJob,
  type Layout,
  type Ledger,
  readTable,
} from '../imports'

/** Streams a file's rows straight into their table. */
export async function appendTable(
  job: ImportJob,
  ledger: Ledger,
  layouts: (dates: DateCells) => Layout<CopyValue[]>[],
) {
  const { tx, importId, source, report, today } = job
  const dates = createDateCells(today)
  report.stored = await appendToLedger(tx, ledger, importId, readTable(source, layouts(dates), report))
  dates.warnIfAmbiguous(report)
}
