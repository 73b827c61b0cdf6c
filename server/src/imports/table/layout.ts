import { maxBy } from 'es-toolkit'
import { BadRow, UnreadableFile } from '../report'

export const MAX_LINES_ABOVE_HEADER = 50
/** The most that a spreadsheet's cell holds. */
const MAX_CELL_LENGTH = 32_767

export interface RawRow {
  line: number
  cells: string[]
}

/** One way that a kind of table is laid out. */
export interface Layout<Value, Column extends string = string> {
  /** For each column, the headings that it may have, best first. Case, spaces and punctuation are ignored. */
  columns: Record<Column, string[]>
  /** Columns that a file may lack. Their cells then read as empty. */
  optional?: NoInfer<Column>[]
  /** Gets trimmed cells. Throws `BadRow` to skip the row. */
  read(cells: Record<Column, string>, line: number): Value
}

export const defineLayout = <Value, Column extends string>(layout: Layout<Value, Column>): Layout<Value> => layout

const headingKey = (heading: string) =>
  heading
    .normalize()
    .toLowerCase()
    .replaceAll('ё', 'е')
    .replace(/[^\p{L}\d]/gu, '')

function fit<Value>(layout: Layout<Value>, headings: string[]) {
  const keys = headings.map(headingKey)
  const columns = Object.entries(layout.columns).map(([name, spellings]) => ({
    name,
    heading: spellings[0] ?? name,
    position: spellings.map(spelling => keys.indexOf(headingKey(spelling))).find(index => index >= 0) ?? -1,
  }))
  const missing = columns.filter(({ name, position }) => position < 0 && !layout.optional?.includes(name))
  const found = columns.filter(({ position }) => position >= 0)
  const doubled = found.find(({ position }) => keys.lastIndexOf(keys[position] ?? '') !== position)
  return { layout, columns, found, missing, doubled }
}

function cleaned(cell: string): string {
  if (cell.length > MAX_CELL_LENGTH) throw new BadRow(`A cell is longer than ${MAX_CELL_LENGTH} characters`)
  const text = cell.trim()
  // The CSV parser leaves the quotes round a cell that is padded after them.
  if (text[0] === '"' && /"\s+$/.test(cell)) return text.slice(1, -1).trim()
  // ="0123" and '0123 are how people keep a spreadsheet from taking a code for a number.
  return text[0] === '=' || text[0] === "'" ? text.replace(/^="(.*)"$|^'(\d[^']*)'?$/, '$1$2') : text
}

/** A reader of the rows below `headings`, or undefined if they are not the header of any layout. */
export function rowReaderFor<Value>(layouts: Layout<Value>[], headings: string[]) {
  const match = layouts.map(layout => fit(layout, headings)).find(({ missing }) => missing.length === 0)
  if (!match) return undefined
  if (match.doubled) throw new UnreadableFile(`Two columns are named ${headings[match.doubled.position]}. Remove one.`)
  const blank = Object.fromEntries(match.columns.map(({ name }) => [name, '']))
  return ({ cells, line }: RawRow) => {
    const named = { ...blank }
    for (const { name, position } of match.found) named[name] = cleaned(cells[position] ?? '')
    return match.layout.read(named, line)
  }
}

/** Names what the likeliest header lacks. */
export function missingHeader(layouts: Layout<unknown>[], candidates: RawRow[]): UnreadableFile {
  if (candidates.every(({ cells }) => isBlank(cells))) return new UnreadableFile('The file is empty.')
  const fits = candidates.flatMap(({ cells, line }) => layouts.map(layout => ({ line, ...fit(layout, cells) })))
  const nearest = maxBy(fits, ({ found }) => found.length)
  const names = nearest?.missing.map(({ heading }) => heading).join(', ')
  return new UnreadableFile(
    nearest?.found.length
      ? `The header on line ${nearest.line} lacks these columns: ${names}.`
      : `No header was found in the first ${MAX_LINES_ABOVE_HEADER} lines. A CSV or xlsx table needs these columns: ${names}.`,
  )
}

export const isBlank = (cells: string[]) => cells.every(cell => cell.trim() === '')

/** Consecutive rows of one table, with the way to read them. */
export interface RowBatch<Value> {
  rows: RawRow[]
  read(row: RawRow): Value
  /** Set where a workbook has several sheets. */
  sheet?: string
}
