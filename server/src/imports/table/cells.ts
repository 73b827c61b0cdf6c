import { type Day, hasValidCheckDigit, readDay, readExpiry, readGtin } from '@sklyanka/core'
import { BadRow, type ImportReport, UnreadableFile } from '../report'

const MAX_REMEMBERED = 50_000
const SHOWN_LENGTH = 60

/** A cell's text as a message shows it. */
export const quoted = (cell: string) =>
  JSON.stringify(cell.length > SHOWN_LENGTH ? `${cell.slice(0, SHOWN_LENGTH)}…` : cell)

/** Text on one line, and empty where the cell only says that there is nothing. */
export const textCell = (cell: string) =>
  cell === '' || /^([~\-–—]|null|#?n\/a|#?н\/д|не указан[оа]?)$/i.test(cell)
    ? ''
    : cell.normalize().replace(/\s+/g, ' ')

export function requiredCell(cell: string, name: string): string {
  const text = textCell(cell)
  if (!text) throw new BadRow(`The ${name} is missing`)
  return text
}

export function refuseRounded(cell: string, name: string) {
  if (cell.includes('+') && /^\d([.,]\d+)?[eе]\+\d+$/i.test(cell))
    throw new BadRow(`A spreadsheet has rounded the ${name} to ${cell}. Format its column as text and export it again`)
}

/** The barcode in 14 digits. A wrong check digit only warns. */
export function gtinCell(cell: string, line: number, report: ImportReport): string {
  const gtin = readGtin(cell) ?? readGtin(cell.replace(/[.,]0+$/, ''))
  if (!gtin) {
    refuseRounded(requiredCell(cell, 'barcode'), 'barcode')
    throw new BadRow(`The barcode ${quoted(cell)} is not 8 to 14 digits`)
  }
  if (!hasValidCheckDigit(gtin)) report.warn('A barcode has a wrong check digit, and was taken as it is', line)
  return gtin
}

/** A file of millions of rows spells only a few thousand dates and statuses. */
export function remembered<Value>(read: (cell: string) => Value | undefined) {
  const values = new Map<string, Value | undefined>()
  return (cell: string) => {
    let value = values.get(cell)
    if (value !== undefined) return value
    value = read(cell)
    if (values.size < MAX_REMEMBERED) values.set(cell, value)
    return value
  }
}

/** Reads one file's dates, day first. A file that turns out to put the month first is refused rather than half misread. */
export function createDateCells(today: Day) {
  let ambiguous: string | undefined
  let monthFirst: string | undefined

  const watching = (read: (cell: string) => Day | undefined) =>
    remembered(cell => {
      const [, first = 0, second = 0] = /^(\d\d?)[/-](\d\d?)[/-]\d/.exec(cell)?.map(Number) ?? []
      if (first !== second && first <= 12 && second <= 12) ambiguous ??= cell
      if (first <= 12 && second > 12 && second <= 31) monthFirst ??= cell
      if (ambiguous && monthFirst)
        throw new UnreadableFile(
          `The date ${monthFirst} puts the month first, so ${ambiguous} is ambiguous. Write dates as 2026-12-31 or 31.12.2026.`,
        )
      return read(cell)
    })
  const dayOf = watching(readDay)
  const expiryOf = watching(readExpiry)

  return {
    pastDay(cell: string, name: string): Day {
      const day = dayOf(cell)
      if (!day)
        throw new BadRow(
          `The ${name} ${quoted(requiredCell(cell, name))} is not a date such as 2026-12-31 or 31.12.2026`,
        )
      if (day > today) throw new BadRow(`The ${name} ${quoted(cell)} is in the future`)
      return day
    },
    /** Undefined for an empty or unreadable cell. */
    expiry: (cell: string) => (cell === '' ? undefined : expiryOf(cell)),
    warnIfAmbiguous(report: ImportReport) {
      if (ambiguous) report.warn(`Dates such as ${ambiguous} were read day first`)
    },
  }
}

export type DateCells = ReturnType<typeof createDateCells>
