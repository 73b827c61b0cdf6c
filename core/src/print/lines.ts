/** One character, the `x` of its middle, and the recogniser's confidence in it from 0 to 1. */
export interface Glyph {
  text: string
  x: number
  confidence: number
}

/** A line of upright text. `y` is its middle and grows downwards; any one unit serves for `x`, `y` and `height`. */
export interface PrintedLine {
  glyphs: Glyph[]
  y: number
  height: number
}

/** The glyphs of a line from `start` up to, and not including, `end`. */
export interface Span {
  line: PrintedLine
  start: number
  end: number
}

export const wholeOf = (line: PrintedLine): Span => ({ line, start: 0, end: line.glyphs.length })

export const glyphsOf = ({ line, start, end }: Span) => line.glyphs.slice(start, end)

export const textOf = (span: Span) =>
  glyphsOf(span)
    .map(glyph => glyph.text)
    .join('')

export const overlap = (one: Span, other: Span) =>
  one.line === other.line && one.start < other.end && other.start < one.end

/** `pattern` is global. It runs on `text`, which has a character for each glyph of the span. */
export const matchesIn = (span: Span, pattern: RegExp, text = textOf(span)) =>
  [...text.matchAll(pattern)].map(match => ({
    line: span.line,
    start: span.start + match.index,
    end: span.start + match.index + match[0].length,
    text: match[0],
    groups: match.slice(1),
  }))

export function edgesOf({ line, start, end }: Span) {
  const halfLetter = line.height / 4
  return { left: (line.glyphs[start]?.x ?? 0) - halfLetter, right: (line.glyphs[end - 1]?.x ?? 0) + halfLetter }
}

/** The way from one span to another, in line heights. `across` is the gap between them, negative to the left. */
export function wayBetween(from: Span, to: Span) {
  const height = (from.line.height + to.line.height) / 2
  const [one, other] = [edgesOf(from), edgesOf(to)]
  const across = Math.max(0, other.left - one.right) - Math.max(0, one.left - other.right)
  return { across: across / height, down: (to.line.y - from.line.y) / height }
}

export function isReadBefore(one: Span, other: Span) {
  const { down } = wayBetween(one, other)
  return Math.abs(down) < 0.6 ? edgesOf(one).left < edgesOf(other).left : down > 0
}
