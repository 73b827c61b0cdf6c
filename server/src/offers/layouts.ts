import {
  MAX_BATCH_LENGTH,
  MAX_PACK_PRICE,
  MAX_PACKS_IN_STOCK,
  readAmount,
  toKopecks,
  wholePacksOf,
  type Day,
  type PacksOnSale,
} from '@sklyanka/core'
import { isPlainObject, mapValues } from 'es-toolkit'
import {
  BadRow,
  createDateCells,
  defineLayout,
  gtinCell,
  quoted,
  refuseRounded,
  requiredCell,
  textCell,
  type ImportReport,
} from '../imports'

/** One row of a feed. */
export interface Lot extends PacksOnSale {
  line: number
  gtin: string
  batch: string
  expiry?: Day
}

// Ours first, then the eFarma2 till's, then what a person would write.
const COLUMNS = {
  gtin: ['gtin', 'EXTERNAL_BARCODE', 'barcode', 'ean', 'штрихкод'],
  price: ['price', 'PRICE_SAL', 'цена'],
  inStock: ['inStock', 'QUANTITY_REM', 'остаток', 'количество'],
  batch: ['batch', 'SERIES_NUMBER', 'серия'],
  expiry: ['expiry', 'BEST_BEFORE', 'срок годности', 'годен до'],
  numerator: ['NUMERATOR'],
  denominator: ['DENOMINATOR'],
}

function numberCell(cell: string, name: string) {
  const grouped = /^\d{1,3}(,\d{3})+\.\d+$|^\d{1,3}(\.\d{3})+,\d+$/.test(cell)
  const value = readAmount(grouped ? cell.replace(/[.,](?=.*[.,])/g, '') : cell)
  if (value === undefined)
    throw new BadRow(`The ${name} ${quoted(requiredCell(cell, name))} is not a number of 0 or more`)
  return value
}

const mayBeThousands = (cell: string) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(cell)

function priceCell(cell: string) {
  const text = cell.replace(/^₽\s*|\s*(₽|руб\.?|р\.?|rub)$/i, '')
  if (mayBeThousands(text))
    throw new BadRow(`The price ${quoted(cell)} may or may not be in thousands. Write two decimals`)
  return numberCell(text, 'price')
}

/** The two ways to read a row of one feed: from a table, and from a JSON item. */
export function createLotReaders(report: ImportReport, today: Day) {
  const dates = createDateCells(today)

  function read(cells: Record<keyof typeof COLUMNS, string>, line: number): Lot {
    const gtin = gtinCell(cells.gtin, line, report)
    const { packs, kopecks } = wholePacksOf({
      quantity: numberCell(cells.inStock, 'stock'),
      price: priceCell(cells.price),
      numerator: cells.numerator ? numberCell(cells.numerator, 'numerator') : 1,
      denominator: cells.denominator ? numberCell(cells.denominator, 'denominator') : 1,
    })
    if (!(kopecks >= 1 && kopecks <= toKopecks(MAX_PACK_PRICE))) {
      throw new BadRow(`The price of a pack must be from 0.01 to ${MAX_PACK_PRICE}`)
    }
    if (packs > MAX_PACKS_IN_STOCK) throw new BadRow(`The stock is above ${MAX_PACKS_IN_STOCK} packs`)
    if (mayBeThousands(cells.inStock)) report.warn('A stock such as 2,000 was read as 2 and not as thousands', line)

    refuseRounded(cells.batch, 'batch')
    if (cells.batch.length > MAX_BATCH_LENGTH || /\0|\p{Surrogate}/u.test(cells.batch)) {
      throw new BadRow(`The batch is not text of up to ${MAX_BATCH_LENGTH} characters`)
    }
    const expiry = dates.expiry(cells.expiry)
    if (!expiry && textCell(cells.expiry))
      throw new BadRow(`The expiry ${quoted(cells.expiry)} is not a date or a month`)
    dates.warnIfAmbiguous(report)
    return { line, gtin, packs, kopecks, batch: cells.batch, expiry }
  }

  return {
    layout: defineLayout({ columns: COLUMNS, optional: ['batch', 'expiry', 'numerator', 'denominator'], read }),
    readItem(item: unknown, line: number) {
      if (!isPlainObject(item)) throw new BadRow('The item is not an object')
      const cells = mapValues(COLUMNS, (_headings, name) => {
        const value: unknown = item[name] ?? ''
        if (typeof value === 'object') throw new BadRow(`${name} is neither text nor a number`)
        return String(value).trim()
      })
      return read(cells, line)
    },
  }
}
