import { Readable } from 'node:stream'
import JSZip from 'jszip'
import { SaxesParser } from 'saxes'
import { UnreadableFile } from '../report'
import { decodedText, MEBIBYTE } from '../source'
import type { RawRow } from './layout'
import { formatNumber } from './xlsx-numbers'

const MAX_SHEET_LENGTH = 2048 * MEBIBYTE
/** For the parts that are held in memory. */
const MAX_PART_LENGTH = 256 * MEBIBYTE
/** Real sheets pack some 5 to 30 times. */
const MAX_PACKING_RATIO = 300
const MAX_DISTINCT_TEXTS = 4_000_000
const MAX_ROW_LENGTH = 8 * MEBIBYTE
/** worksheet > sheetData > row */
const ROW_DEPTH = 3
const MAX_DEPTH = 100

interface Archive {
  zip: JSZip
  size: number
}

type Attributes = Record<string, string | undefined>

interface Visitor {
  open?(tag: string, attributes: Attributes): void
  /** `text` is what the element holds after its last child. */
  close?(tag: string, text: string): void
}

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1)

/** Pauses after each chunk, so that the caller can pass on what the visitor has gathered. */
async function* walk({ zip, size }: Archive, path: string, limit: number, visitor: Visitor) {
  const part = zip.file(path)
  if (!part) return
  const parser = new SaxesParser<{ xmlns: false; position: false }>({ xmlns: false, position: false })
  const maxLength = Math.min(limit, 2 * MAX_ROW_LENGTH + size * MAX_PACKING_RATIO)
  let text = ''
  let [length, rowStart, depth] = [0, 0, 0]
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth > MAX_DEPTH) throw new UnreadableFile('The workbook nests too deeply.')
    text = ''
    visitor.open?.(withoutPrefix(name), attributes)
  })
  parser.on('text', value => (text += value))
  parser.on('cdata', value => (text += value))
  parser.on('closetag', ({ name }) => {
    if (depth-- <= ROW_DEPTH) rowStart = length
    visitor.close?.(withoutPrefix(name), text)
  })
  for await (const xml of decodedText({ bytes: new Readable().wrap(part.nodeStream()), encodingHint: '' })) {
    length += xml.length
    if (length > maxLength)
      throw new UnreadableFile(`The workbook unpacks to more than ${Math.floor(maxLength / MEBIBYTE)} MiB.`)
    if (length - rowStart > MAX_ROW_LENGTH)
      throw new UnreadableFile(`A row is longer than ${MAX_ROW_LENGTH / MEBIBYTE} MiB.`)
    parser.write(xml)
    yield
  }
  parser.close()
}

async function visit(archive: Archive, path: string, visitor: Visitor) {
  const steps = walk(archive, path, MAX_PART_LENGTH, visitor)
  while (!(await steps.next()).done);
}

const unescaped = (text: string) =>
  text.replace(/_x([\dA-F]{4})_/g, (_, code: string) => String.fromCharCode(parseInt(code, 16) || 32))

export async function readWorkbook(bytes: Buffer) {
  const archive = { zip: await JSZip.loadAsync(bytes), size: bytes.length }
  const paths = new Map<string | undefined, string>()
  await visit(archive, 'xl/_rels/workbook.xml.rels', {
    open: (_, { Id, Target = '' }) => paths.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`),
  })

  const sheets: { name: string; path: string; isHidden: boolean }[] = []
  let countsFrom1904 = false
  await visit(archive, 'xl/workbook.xml', {
    open(tag, { name = '', state = 'visible', date1904, ...others }) {
      const id = Object.entries(others).find(([key]) => key.endsWith(':id'))?.[1]
      if (tag === 'sheet') sheets.push({ name, path: paths.get(id) ?? '', isHidden: state !== 'visible' })
      if (date1904 === '1' || date1904 === 'true') countsFrom1904 = true
    },
  })

  const strings: string[] = []
  let runs = ''
  await visit(archive, 'xl/sharedStrings.xml', {
    close(tag, text) {
      if (tag === 't') runs += text
      if (tag !== 'si') return
      if (strings.push(unescaped(runs)) > MAX_DISTINCT_TEXTS)
        throw new UnreadableFile(`The workbook has more than ${MAX_DISTINCT_TEXTS} distinct texts. Save it as CSV.`)
      runs = ''
    },
  })

  const codes = new Map<string | undefined, string | undefined>()
  let formats: ReturnType<typeof formatNumber>[] = []
  await visit(archive, 'xl/styles.xml', {
    open(tag, { numFmtId, formatCode }) {
      if (tag === 'numFmt') codes.set(numFmtId, formatCode)
      if (tag === 'cellXfs') formats = []
      if (tag === 'xf') formats.push(formatNumber(Number(numFmtId), codes.get(numFmtId), countsFrom1904))
    },
  })
  return { archive, sheets, strings, formats }
}

function columnOf(reference: string): number {
  const letters = /^[A-Z]{1,3}/.exec(reference)?.[0] ?? 'A'
  return [...letters].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1
}

const plainNumber = formatNumber(0, undefined, false)

export async function* sheetRows(
  { archive, strings, formats }: Awaited<ReturnType<typeof readWorkbook>>,
  path: string,
) {
  const rows: RawRow[] = []
  let row: RawRow = { line: 0, cells: [] }
  let cell: Attributes = {}
  let value = ''

  function cellText() {
    if (value === '') return ''
    if (cell.t === 's') return strings[Number(value)] ?? ''
    if (cell.t === 'b') return String(value === '1')
    if (cell.t && cell.t !== 'n') return unescaped(value)
    return (formats[Number(cell.s ?? 0)] ?? plainNumber)(Number(value))
  }

  const steps = walk(archive, path, MAX_SHEET_LENGTH, {
    open(tag, attributes) {
      if (tag === 'row') row = { line: Number(attributes.r ?? row.line + 1), cells: [] }
      if (tag === 'c') [cell, value] = [attributes, '']
    },
    close(tag, text) {
      if (tag === 'v' || tag === 't') value += text
      if (tag === 'row') rows.push(row)
      if (tag !== 'c' || (value === '' && cell.r)) return
      const column = cell.r ? columnOf(cell.r) : row.cells.length
      while (row.cells.length < column) row.cells.push('')
      row.cells[column] = cellText()
    },
  })
  while (!(await steps.next()).done) yield rows.splice(0)
}
