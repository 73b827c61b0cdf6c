import type { CopyValue } from '../database'
import {
  appendToLedger,
  createDateCells,
  type DateCells,
  type Importer,
  type ImportReport,
  type Layout,
  type Ledger,
  readTable,
} from '../imports'

interface LedgerKind extends Pick<Importer, 'kind' | 'summary'> {
  ledger: Ledger
  layouts(report: ImportReport, dates: DateCells): Layout<CopyValue[]>[]
}

/** An importer that streams a table's rows straight into a ledger. */
export const ledgerImporter = ({ layouts, ...importer }: LedgerKind): Importer => ({
  ...importer,
  async run({ tx, importId, source, report, today }) {
    const dates = createDateCells(today)
    report.stored = await appendToLedger(
      tx,
      importer.ledger,
      importId,
      readTable(source, layouts(report, dates), report),
    )
    dates.warnIfAmbiguous(report)
  },
})
