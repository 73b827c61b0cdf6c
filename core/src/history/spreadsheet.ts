import type { ClockTime, Day } from '../time'

/** A string is always text. Numbers, days and times are written so that a spreadsheet reads them as such. */
export type SpreadsheetCell = string | number | { day?: Day; time?: ClockTime } | undefined

const BYTE_ORDER_MARK = '\ufeff'
const FORMULA_START = /^[=+\-@＝＋－＠]/
/** Excel would turn "5/10" or "2.5" into a date, and "007" or "1E5" into a number. */
const NUMBER_LIKE = /^[\d\s.,:/%()+-]+(e[+-]?\d+)?$/i
/** Where the list separator is a comma, Excel starts a new cell after each one, even inside our quotes. */
const COMMA_BEFORE_FORMULA = /,(?="*[=+\-@])/g

function writeText(typed: string) {
  const line = typed
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(COMMA_BEFORE_FORMULA, ', ')
  const text = FORMULA_START.test(line) || NUMBER_LIKE.test(line) ? `'${line}` : line
  return /[";]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text
}

function writeCell(cell: SpreadsheetCell = '') {
  if (typeof cell === 'string') return writeText(cell)
  if (typeof cell === 'number') return String(cell).replace('.', ',')
  return [cell.day?.split('-').reverse().join('.'), cell.time].filter(Boolean).join(' ')
}

/** CSV as Excel expects it under Russian regional settings: marked as UTF-8, with semicolons and decimal commas. */
export const spreadsheetCsv = (rows: readonly (readonly SpreadsheetCell[])[]): string =>
  BYTE_ORDER_MARK + rows.map(row => `${row.map(cell => writeCell(cell)).join(';')}\r\n`).join('')
