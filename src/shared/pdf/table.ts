import { isEqual, sumBy } from 'es-toolkit'
import { drawHeading } from './blocks'
import type { PdfCell, PdfTable, PdfText } from './content'
import { INKS, LINE, type Paper, SIZES, WIDTH } from './paper'

const SIDE_PADDING = 5
const PADDING = 4
const PICTURE_SIZE = 2 * LINE
/** Between the rows of one group, which have no rule. */
const GROUP_GAP = 2
/** A taller row may be split between pages. */
const MOST_LINES_KEPT_TOGETHER = 16

/** The lines of each cell of a row. */
type SetRow = PdfText[][]

const lineCountOf = (row: SetRow) => Math.max(...row.map(lines => lines.length))
const heightOf = (row: SetRow) => Math.min(lineCountOf(row), MOST_LINES_KEPT_TOGETHER) * LINE + 2 * PADDING

export function drawTable(paper: Paper, { title, columns, rows, pictures, groupedByFirstColumn }: PdfTable) {
  const places = columns.map(({ share, isFigure }, index) => {
    const indent = pictures && index === 0 ? PICTURE_SIZE + SIDE_PADDING : 0
    const left = (sumBy(columns.slice(0, index), column => column.share) * WIDTH) / 100 + SIDE_PADDING + indent
    const width = (share * WIDTH) / 100 - 2 * SIDE_PADDING - indent
    return { width, x: isFigure ? left + width : left, anchor: isFigure ? ('end' as const) : undefined }
  })

  const setRow = (cells: readonly PdfCell[]): SetRow =>
    places.map(({ width }, index) =>
      (cells[index] ?? []).flatMap(paragraph => {
        const { text, bold, ink }: PdfText = typeof paragraph === 'string' ? { text: paragraph } : paragraph
        return paper.wrap(text, width, { bold }).map(line => ({ text: line, bold, ink }))
      }),
    )

  function drawLines(row: SetRow) {
    places.forEach(({ x, anchor }, index) =>
      row[index]?.forEach(({ text, bold, ink }, line) =>
        paper.write(text, x, paper.y + PADDING + line * LINE + SIZES.body, { bold, ink, anchor }),
      ),
    )
    paper.y += lineCountOf(row) * LINE + 2 * PADDING
  }

  const header = setRow(columns.map(column => [{ text: column.title, ink: 'grey' }]))
  function drawHeader() {
    paper.fill(0, paper.y, WIDTH, heightOf(header), INKS.ground)
    drawLines(header)
  }

  function continueOverleaf() {
    paper.turnPage()
    drawHeader()
  }

  function drawAcrossPages(row: SetRow) {
    const fitting = Math.floor((paper.roomLeft - PADDING) / LINE)
    drawLines(row.map(lines => lines.slice(0, fitting)))
    if (lineCountOf(row) <= fitting) return
    continueOverleaf()
    drawAcrossPages(row.map(lines => lines.slice(fitting)))
  }

  rows.forEach((cells, index) => {
    const row = setRow(cells)
    const picture = pictures?.[index]
    if (picture && lineCountOf(row) * LINE < PICTURE_SIZE) row[0]?.push({ text: '' })
    if (index === 0) {
      drawHeading(paper, title, heightOf(header) + heightOf(row) + 2 * LINE)
      drawHeader()
    } else if (heightOf(row) > paper.roomLeft) {
      continueOverleaf()
    } else if (groupedByFirstColumn && isEqual(cells[0], rows[index - 1]?.[0])) {
      row[0] = []
      paper.y -= 2 * PADDING - GROUP_GAP
    } else {
      paper.rule(paper.y)
    }
    if (picture) paper.draw(picture.layers, SIDE_PADDING, paper.y + PADDING, PICTURE_SIZE / picture.width)
    drawAcrossPages(row)
  })
}
