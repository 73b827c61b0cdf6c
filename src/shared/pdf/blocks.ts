import type { Labelled, PdfBars } from './content'
import { INKS, LINE, type Paper, SIZES, TOP, WIDTH } from './paper'

const GAP = 8
const SECTION_GAP = 20
const HEADING_HEIGHT = 20

/** Moves to the next page unless `heightBelow` fits under the heading. */
export function drawHeading(paper: Paper, title: string, heightBelow: number) {
  paper.keepTogether(SECTION_GAP + HEADING_HEIGHT + heightBelow)
  if (paper.y > TOP) paper.y += SECTION_GAP
  paper.write(title, 0, paper.y + SIZES.heading, { size: SIZES.heading, bold: true })
  paper.y += HEADING_HEIGHT
}

export function drawNote(paper: Paper, text: string) {
  const style = { size: SIZES.small, ink: 'grey' } as const
  paper.y += GAP / 2
  for (const line of paper.wrap(text, WIDTH, style)) {
    paper.keepTogether(LINE)
    paper.y += SIZES.small + 3
    paper.write(line, 0, paper.y, style)
  }
}

export function drawFacts(paper: Paper, facts: readonly Labelled[]) {
  const style = { size: 10 }
  const indent = Math.max(...facts.map(({ label }) => paper.widthOf(label, style))) + 2 * GAP
  for (const { label, value } of facts) {
    paper.write(label, 0, paper.y + style.size, { ...style, ink: 'grey' })
    for (const line of paper.wrap(value, WIDTH - indent, style)) {
      paper.write(line, indent, paper.y + style.size, style)
      paper.y += 1.5 * style.size
    }
  }
}

/** A row of tiles, of which the first is the main one. */
export function drawFigures(paper: Paper, figures: readonly Labelled[]) {
  const height = 46
  const pitch = (WIDTH + GAP) / figures.length
  paper.keepTogether(LINE + height)
  paper.y += LINE
  figures.forEach(({ label, value }, index) => {
    const [x, isMain] = [index * pitch, index === 0]
    paper.fill(x, paper.y, pitch - GAP, height, isMain ? INKS.tint : INKS.ground)
    paper.write(value, x + GAP, paper.y + 22, { size: SIZES.figure, bold: true, ink: isMain ? 'green' : 'black' })
    paper.write(label, x + GAP, paper.y + 37, { ink: 'grey' })
  })
  paper.y += height
}

export function drawBars(paper: Paper, { title, bars }: PdfBars) {
  const tallest = 48
  const height = tallest + 2 * LINE
  const style = { size: SIZES.small, anchor: 'middle' } as const
  const pitch = WIDTH / bars.length
  const barWidth = Math.min(36, pitch * 0.7)
  const barsPerLabel = Math.ceil(Math.max(...bars.map(({ label }) => paper.widthOf(label, style) + 4)) / pitch)
  drawHeading(paper, title, height)
  const axis = paper.y + LINE + tallest
  bars.forEach((bar, index) => {
    const [middle, top] = [(index + 0.5) * pitch, axis - bar.height * tallest]
    if (bar.height > 0) paper.fill(middle - barWidth / 2, top, barWidth, axis - top, INKS.brand)
    paper.write(bar.value, middle, top - 3, { ...style, bold: true })
    if (index % barsPerLabel === 0) paper.write(bar.label, middle, axis + LINE, { ...style, ink: 'grey' })
  })
  paper.rule(axis)
  paper.y += height
}
