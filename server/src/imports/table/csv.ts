import { finished } from 'node:stream/promises'
import { CsvError, parse } from 'csv-parse'
import { parse as parseText } from 'csv-parse/sync'
import { attempt, noop } from 'es-toolkit'
import { BadRow, UnreadableFile } from '../report'
import { decodedText, MEBIBYTE, peek, type Source } from '../source'
import {
  isBlank,
  type Layout,
  MAX_LINES_ABOVE_HEADER,
  missingHeader,
  type RawRow,
  type RowBatch,
  rowReaderFor,
} from './layout'

const SEPARATORS = [',', ';', '\t']
const HEAD_LENGTH = 64 * 1024
const PIECE_LENGTH = 32 * 1024
/** Beyond one for each row. The parser is far slower on an empty line than on a full one. */
const MAX_SPARE_EMPTY_LINES = 20_000
const LINE_END = /\r\n?|\n/g
// Makers' names are often written ООО "Озон" in a cell that is not itself quoted.
const dialect = { relax_quotes: true, relax_column_count: true, ltrim: true, record_delimiter: ['\r\n', '\n', '\r'] }

function findHeader<Value>(head: string, layouts: Layout<Value>[]) {
  const lineStarts = [0, ...[...head.matchAll(LINE_END)].map(end => end.index + end[0].length)]
  const candidates: RawRow[] = []
  for (const [index, offset] of lineStarts.slice(0, MAX_LINES_ABOVE_HEADER).entries()) {
    for (const delimiter of SEPARATORS) {
      const [, records] = attempt(() => parseText(head.slice(offset), { ...dialect, delimiter, to: 1 }))
      const cells = records?.[0] ?? []
      const read = rowReaderFor(layouts, cells)
      if (read) return { read, delimiter, offset, line: index + 1, width: cells.length }
      candidates.push({ cells, line: index + 1 })
    }
  }
  throw missingHeader(layouts, candidates)
}

async function* piecesAfter(offset: number, texts: AsyncIterable<string>) {
  for await (const text of texts) {
    for (let start = offset; start < text.length; start += PIECE_LENGTH) yield text.slice(start, start + PIECE_LENGTH)
    offset = Math.max(0, offset - text.length)
  }
}

/** Unlike the parser's own iterator, it yields every record before a fault, so that the fault's line can be counted. */
async function* recordsOf(texts: AsyncIterable<string>, delimiter: string) {
  const records: string[][] = []
  const parser = parse({ ...dialect, delimiter })
  // The parser's own limit does not count empty cells.
  let rowLength = 0
  parser.on('data', cells => records.push(cells)).on('error', noop)
  for await (const text of texts) {
    const fault = await new Promise(resolve => parser.write(text, resolve))
    rowLength = records.length > 0 ? 0 : rowLength + text.length
    yield records.splice(0)
    if (fault) throw fault
    if (rowLength > MEBIBYTE) throw new CsvError('CSV_MAX_RECORD_SIZE', 'It is longer than 1 MiB.')
  }
  const fault = await finished(parser.end()).catch(error => error)
  yield records
  if (fault) throw fault
}

const unclosedQuote = (line: number) => new UnreadableFile(`A quote opened on line ${line} is not closed.`)

/** The separator is whichever of the three makes a line a known header. */
export async function* readCsv<Value>(source: Source, layouts: Layout<Value>[]): AsyncGenerator<RowBatch<Value>> {
  const { head, whole } = await peek(decodedText(source), HEAD_LENGTH)
  const header = findHeader(head.join('').slice(0, HEAD_LENGTH), layouts)
  const { delimiter, width } = header
  let line = header.line
  let spareEmptyLines = 0

  function read(row: RawRow) {
    if (row.cells.length > width && !isBlank(row.cells.slice(width)))
      throw new BadRow(
        `The row has ${row.cells.length} cells and the header ${width}. Quote a cell that holds the separator`,
      )
    return header.read(row)
  }

  function lineEndsWithin(cell: string) {
    if (!cell.includes('\n') && !cell.includes('\r')) return 0
    const lines = cell.split(LINE_END)
    // A stray quote runs on to the next one, and the rows between would be silently lost.
    // The parser leaves the opening quote in a cell that did not end at its closing one.
    if (cell.startsWith('"') && cell.includes(delimiter)) throw unclosedQuote(line)
    return lines.length - 1
  }

  try {
    for await (const records of recordsOf(piecesAfter(header.offset, whole), delimiter)) {
      const rows: RawRow[] = []
      for (const cells of records) {
        if (line > header.line) rows.push({ line, cells })
        for (const cell of cells) line += lineEndsWithin(cell)
        line++
        spareEmptyLines += isBlank(cells) ? Number(cells.length !== width) : -1
      }
      if (spareEmptyLines > MAX_SPARE_EMPTY_LINES)
        throw new UnreadableFile(`The file has more than ${MAX_SPARE_EMPTY_LINES} empty lines. Remove them.`)
      yield { rows, read }
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    if (error.code === 'CSV_QUOTE_NOT_CLOSED') throw unclosedQuote(line)
    throw new UnreadableFile(`The row on line ${line} cannot be read. Is a quote left open? ${error.message}`)
  }
}
