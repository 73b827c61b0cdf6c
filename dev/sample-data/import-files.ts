import { createWriteStream } from 'node:fs'
import { pipeline } from 'node:stream/promises'
import type { Day } from '@sklyanka/core'
import { sampleDay, type SampleProduct } from './packs'

export type CsvRow = (string | number | undefined)[]

const CHUNK_LENGTH = 64 * 1024

const csvCell = (value: CsvRow[number] = '') =>
  /[",\n]/.test(String(value)) ? `"${String(value).replaceAll('"', '""')}"` : value
export const csvText = (rows: CsvRow[]) => rows.map(row => `${row.map(csvCell).join(',')}\n`).join('')

export function writeCsv(path: string, header: CsvRow, ...parts: Iterable<CsvRow>[]) {
  function* chunks() {
    let chunk = csvText([header])
    for (const rows of parts)
      for (const row of rows) {
        chunk += csvText([row])
        if (chunk.length < CHUNK_LENGTH) continue
        yield chunk
        chunk = ''
      }
    yield chunk
  }
  return pipeline(chunks, createWriteStream(path))
}

export const PRODUCT_HEADER = [
  'gtin',
  'tradeName',
  'inn',
  'form',
  'strength',
  'packQty',
  'unit',
  'manufacturer',
  'country',
  'regNumber',
] as const
export const productRow = (product: SampleProduct): CsvRow =>
  PRODUCT_HEADER.map(column => product[column === 'form' ? 'formName' : column])

export const REGISTRY_HEADER = ['gtin', 'batch', 'status', 'statusDate', 'reason', 'expiry']

export interface SampleLetter {
  product: SampleProduct
  batch: string
  type?: 'Отзыв' | 'Приостановление реализации' | 'Разрешение реализации' | 'Информационное'
  status?: string
  reason?: string
  date?: Day
}

export const LETTER_HEADER = [
  'trade_name',
  'dosage_form_raw',
  'batch_number',
  'manufacturer_raw',
  'status',
  'regulatory_action',
  'letter_raw',
  'defect_parameter',
  'reg_number',
]

export function letterRow(
  {
    product,
    batch,
    type = 'Отзыв',
    status = 'недоброкачественное ЛС',
    reason = 'Растворение',
    date = sampleDay(-1),
  }: SampleLetter,
  index: number,
): CsvRow {
  const heading = `№ ДЕМО-${index + 1} от ${date.split('-').reverse().join('.')}`
  return [
    product.tradeName,
    product.formName,
    batch,
    product.manufacturer,
    status,
    type,
    heading,
    reason,
    product.regNumber,
  ]
}

/** A file for `import letters`. Given a sample pack alone, it recalls that pack as of yesterday. */
export const lettersCsv = (...letters: SampleLetter[]) => csvText([LETTER_HEADER, ...letters.map(letterRow)])
