import { uniq } from 'es-toolkit'
import { circle } from '../drawings/layers'
import { lightTheme } from '../theme/themes'
import { drawHeading } from './blocks'
import type { PdfLines } from './content'
import { INKS, LINE, type Paper, SIZES, WIDTH } from './paper'

const HEIGHT = 100
/** For the levels, and the names of the lanes. */
const LABEL_WIDTH = 110
const SPAN = WIDTH - LABEL_WIDTH - 4
const MOST_POINTS_LABELLED = 24
const MOST_POINTS_DOTTED = 130
const SMALL = { size: SIZES.small, ink: 'grey' } as const

const { colors, tones } = lightTheme
const xOf = (share: number) => Number((LABEL_WIDTH + share * SPAN).toFixed(1))

export function drawLines(paper: Paper, { title, lines, levels, ticks, lanes }: PdfLines) {
  drawHeading(paper, title, HEIGHT + (3 + Math.min(lanes.length, 12)) * LINE)
  const bottom = paper.y + LINE + HEIGHT
  const yOf = (share: number) => Number((bottom - share * HEIGHT).toFixed(1))

  levels.forEach((level, index) => {
    const y = yOf(index / (levels.length - 1))
    paper.fill(LABEL_WIDTH, y, SPAN, index === 0 ? 0.4 : 0.15, INKS.rule)
    paper.write(level, LABEL_WIDTH - 14, y + 2.5, { ...SMALL, anchor: 'end' })
  })
  for (const points of lines) {
    const path = `M${points.map(({ x, y }) => `${xOf(x)} ${yOf(y)}`).join('L')}`
    paper.draw([{ d: path, stroke: tones.blue.text, strokeWidth: points.length > MOST_POINTS_DOTTED ? 0.5 : 1.2 }])
    if (points.length > MOST_POINTS_DOTTED) continue
    paper.draw([{ d: points.map(({ x, y }) => circle(xOf(x), yOf(y), 2)).join(''), fill: tones.blue.text }])
    let free = 0
    for (const { x, y, label } of points.length > MOST_POINTS_LABELLED ? [] : points) {
      if (xOf(x) < free) continue
      paper.write(label, xOf(x), yOf(y) - 5, { size: SIZES.small, bold: true, anchor: 'middle' })
      free = xOf(x) + paper.widthOf(label, SMALL) + 3
    }
  }
  ticks.forEach((tick, index) => {
    const anchor = index === 0 ? 'start' : index === ticks.length - 1 ? 'end' : 'middle'
    paper.write(tick, xOf(index / (ticks.length - 1)), bottom + LINE, { ...SMALL, anchor })
  })

  paper.y = bottom + 1.5 * LINE
  for (const { label, xs } of lanes) {
    paper.keepTogether(LINE)
    const y = paper.y + LINE / 2
    const [start = '', more] = paper.wrap(label, LABEL_WIDTH - 14, SMALL)
    paper.write(more ? `${start}…` : start, 0, y + 2.5, { size: SIZES.small })
    paper.fill(LABEL_WIDTH, y, SPAN, 0.15, INKS.rule)
    paper.draw([
      { d: uniq(xs.map(x => circle(Math.round(xOf(x)), y, xs.length > 62 ? 1 : 2.5))).join(''), fill: colors.brand },
    ])
    paper.y += LINE
  }
}
