import type { PrintArea, PrintedLine, PrintPlace } from '@sklyanka/core'
import { clamp, mean, meanBy, sortBy, takeWhile } from 'es-toolkit'
import { findBlocks, findLines, lengthOf } from './find-lines'
import type { Models } from './models'
import { offsetIn, type Picture, pointIn } from './picture'
import { readLine, uprightness, type View } from './read-line'

/** A line on a page, which is a block of text seen upright. `x` is its middle there, and `area` is on the photo. */
export interface PageLine extends PrintedLine {
  x: number
  area: PrintArea
}

const FIRST_VIEW: View = { stretch: 1, margin: { along: 0.15, across: 0.03 }, inkShare: 0.15 }
const MAX_LINES = 30
const MAX_TOTAL_LENGTH = 150
const LEGIBLE = 0.75

export const legibilityOf = (lines: PrintedLine[]) =>
  meanBy(
    lines.flatMap(line => line.glyphs.filter(glyph => glyph.text !== ' ')),
    glyph => glyph.confidence,
  ) || 0

/** Where on the photo a stretch of a line is. */
export function areaOf({ area, x }: PageLine, { left, right }: Omit<PrintPlace, 'line'>): PrintArea {
  const [from = 0, to = 0] = [left, right].map(edge => clamp(edge - x, -area.width / 2, area.width / 2))
  return { ...area, ...pointIn(area, (from + to) / 2, 0), width: to - from }
}

/** The line with one stretch of it read anew. */
export async function readAgain(photo: Picture, line: PageLine, place: PrintPlace, view: View, models: Models) {
  const before = line.glyphs.filter(glyph => glyph.x < place.left + (glyph.text === ' ' ? line.height / 4 : 0))
  const after = line.glyphs.filter(glyph => glyph.x > place.right - (glyph.text === ' ' ? line.height / 4 : 0))
  const left = (before.findLast(glyph => glyph.text !== ' ')?.x ?? -Infinity) + line.height / 5
  const right = (after.find(glyph => glyph.text !== ' ')?.x ?? Infinity) - line.height / 5
  const area = areaOf(line, { left, right })
  const x = line.x + offsetIn(line.area, area).along
  const glyphs = (await readLine(photo, area, view, models)).map(glyph => ({ ...glyph, x: x + glyph.x }))
  const joined = [...before, ...glyphs.filter(glyph => glyph.x > left && glyph.x < right), ...after]
  return { ...line, glyphs: joined.filter((glyph, index) => glyph.text !== ' ' || joined[index + 1]?.text !== ' ') }
}

/** The work is bounded by leaving out the longest lines, which are prose. */
function worthReading(areas: PrintArea[]) {
  let total = 0
  return takeWhile(sortBy(areas, [lengthOf]), area => (total += lengthOf(area)) <= MAX_TOTAL_LENGTH).slice(-MAX_LINES)
}

async function readPage(photo: Picture, areas: PrintArea[], angle: number, rotation: number, models: Models) {
  const lines: PageLine[] = []
  for (const found of areas) {
    const area = { ...found, angle: (found.angle + rotation + 360) % 360 }
    const { along: x, down: y } = offsetIn({ x: 0, y: 0, angle: angle + rotation }, area)
    const glyphs = await readLine(photo, area, FIRST_VIEW, models)
    lines.push({ glyphs: glyphs.map(glyph => ({ ...glyph, x: x + glyph.x })), x, y, height: area.height, area })
  }
  return lines
}

/** The likeliest page comes first, and the work for the next is done only if it is asked for. */
export async function* pagesOn(photo: Picture, models: Models): AsyncGenerator<PageLine[]> {
  for (const isSideways of [false, true]) {
    for (const block of (await findBlocks(photo, isSideways, models)).slice(0, 2)) {
      const areas = worthReading(await findLines(photo, block, models))
      if (areas.length === 0) continue
      const vote = mean(await Promise.all(areas.map(area => uprightness(photo, area, models))))
      const page = await readPage(photo, areas, block.angle, vote > 0 ? 0 : 180, models)
      if (Math.abs(vote) > 0.4 && legibilityOf(page) > LEGIBLE) yield page
      else {
        const turnedOver = await readPage(photo, areas, block.angle, vote > 0 ? 180 : 0, models)
        const [worse = [], better = []] = sortBy([turnedOver, page], [legibilityOf])
        yield better
        // Two faces of a box may be printed head to head.
        const rest = worse.filter(
          (line, index) => legibilityOf([line]) > Math.max(LEGIBLE, legibilityOf(better.slice(index, index + 1))),
        )
        if (rest.length > 0) yield rest
      }
    }
  }
}
