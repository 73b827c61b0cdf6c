import { BATCH_STATUSES, batchKey, MAX_BATCH_LENGTH, readBatchStatus } from '@sklyanka/core'
import {
  appendRows,
  BadRow,
  createDateCells,
  type DateCells,
  defineLayout,
  gtinCell,
  type Importer,
  type ImportReport,
  quoted,
  readTable,
  refuseRounded,
  remembered,
  textCell,
} from '../imports'
import { registryRows } from './tables'

function batchKeyCell(cell: string): string {
  refuseRounded(cell, 'batch')
  if (cell.length > MAX_BATCH_LENGTH) throw new BadRow(`The batch is longer than ${MAX_BATCH_LENGTH} characters`)
  const key = batchKey(cell)
  if (!key) throw new BadRow('The batch is missing')
  return key
}

function registryLayouts(report: ImportReport, dates: DateCells) {
  const statusOf = remembered(readBatchStatus)
  return [
    defineLayout({
      columns: {
        gtin: ['gtin', 'barcode', 'ean', 'штрихкод'],
        batch: ['batch', 'batch number', 'series', 'серия', 'номер серии'],
        status: ['status', 'статус'],
        statusDate: ['statusDate', 'дата статуса', 'дата решения', 'date', 'дата'],
        reason: ['reason', 'причина'],
        expiry: ['expiry', 'expiry date', 'срок годности', 'годен до'],
      },
      optional: ['reason', 'expiry'],
      read(cells, line) {
        const gtin = gtinCell(cells.gtin, line, report)
        const key = batchKeyCell(cells.batch)
        const status = statusOf(cells.status)
        if (!status) throw new BadRow(`The status ${quoted(cells.status)} is none of ${BATCH_STATUSES.join(', ')}`)
        const statusDate = dates.pastDay(cells.statusDate, 'status date')
        const expiry = dates.expiry(cells.expiry)
        if (!expiry && textCell(cells.expiry)) {
          if (status === 'approved') throw new BadRow(`The expiry ${quoted(cells.expiry)} is not a date or a month`)
          report.warn('A withdrawn batch has an unreadable expiry, and was stored without it', line)
        }
        return [gtin, key, cells.batch, status, statusDate, textCell(cells.reason) || null, expiry]
      },
    }),
  ]
}

const appendOnly = { table: registryRows, day: registryRows.statusDate }

export const registryImporter: Importer = {
  kind: 'registry',
  summary: 'add approved, suspended and recalled batches',
  appendOnly,
  needsEveryRow: true,
  async run({ store, importId, source, report, today }) {
    const dates = createDateCells(today)
    // Not read ahead: these rows take longer to index than to read, and PostgreSQL does both at once.
    await store(async tx => {
      report.stored = await appendRows(
        tx,
        appendOnly,
        importId,
        readTable(source, registryLayouts(report, dates), report),
      )
      dates.warnIfAmbiguous(report)
    })
  },
}
