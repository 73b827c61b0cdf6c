import { BATCH_STATUSES, batchKey, MAX_BATCH_LENGTH, readBatchStatus } from '@sklyanka/core'
import { BadRow, defineLayout, gtinCell, quoted, refuseRounded, remembered, textCell } from '../imports'
import { ledgerImporter } from './ledger-importer'
import { registryRows } from './tables'

function batchKeyCell(cell: string): string {
  refuseRounded(cell, 'batch')
  if (cell.length > MAX_BATCH_LENGTH) throw new BadRow(`The batch is longer than ${MAX_BATCH_LENGTH} characters`)
  const key = batchKey(cell)
  if (!key) throw new BadRow('The batch is missing')
  return key
}

export const registryImporter = ledgerImporter({
  kind: 'registry',
  summary: 'add approved, suspended and recalled batches',
  ledger: { table: registryRows, day: registryRows.statusDate },
  layouts(report, dates) {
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
  },
})
