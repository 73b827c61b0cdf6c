import { foldToLatin } from '../products/look-alikes'
import type { Day } from '../time'
import { findSpelledDates, readGs1Date, readUnbrokenDate } from './dates'
import { type Label, SERIAL_LENGTH } from './labels'
import { glyphsOf, matchesIn, type PrintedLine, type Span, textOf, wholeOf } from './lines'

/** A piece of a line that may be a field's value. Some, such as 0328, are both a code and a day. */
export interface Value extends Span {
  code?: string
  day?: Day
  /** The day that it is under a GS1 identifier. */
  gs1Day?: Day
  confidence: number
  /** The label that it follows in its line. */
  label?: Label
  /** Its line has words that are neither labels nor values, as an address or a strength has. */
  isInProse: boolean
}

export const isSerialOrGtin = (code: string) => code.split(/[./-]/).some(part => part.length >= SERIAL_LENGTH)

/** Most Russian batches are a counter, and then the month and year. */
export const isCountedBatch = (code: string) => /^\d{1,5}(0[1-9]|1[0-2])[1-3]\d$/.test(code)

/** Such as 05.2827, where a 0 was misread. */
export const isShapedAsDate = (code: string) => /^(\d\d?|\d{4})([./-]\d\d?)?[./-]\d{1,4}$/.test(code)

export const isWord = (span: Span) => /[a-z].*[a-z]|^\D{2,}$/.test(textOf(span)) && !isSerialOrGtin(textOf(span))

const TIME_OF_DAY = /\b[0-2]?\d:[0-5]\d(:[0-5]\d)?(?![\d./-])/g
const WORD = /[\p{L}\d?](?:(?:[^\s:;]| ?[/-] ?)*[\p{L}\d?])?/gu
// These small letters differ from their capitals in size alone.
const CODE_LETTERS = /^[\dA-ZПcikmopsuvwxyz ./-]+$/

/** A Russian month is known by its whole spelling, although the recogniser is unsure of its letters. */
const confidenceOf = (date: Span & { text: string }) =>
  Math.min(...glyphsOf(date).map(({ confidence }, at) => (/[\s.,:/А-Я-]/.test(date.text.charAt(at)) ? 1 : confidence)))

/** What is left of a span between some spans that lie in it, in order. */
const gapsIn = ({ line, start, end }: Span, taken: Span[]): Span[] =>
  [start, ...taken.map(span => span.end)].map((from, index) => ({ line, start: from, end: taken[index]?.start ?? end }))

function codeOf(span: Span) {
  const text = textOf(span)
  // An O with no other letter beside it is read as zero: only five of 6,600 batches in the regulator's letters have
  // one.
  const code = foldToLatin(text.replaceAll(' ', '')).replace(/O(?![A-NP-Z])|(?<![A-NP-Z])O/g, '0')
  const confidences = glyphsOf(span).flatMap(glyph => (glyph.text === ' ' ? [] : glyph.confidence))
  return { code, confidence: CODE_LETTERS.test(text) ? Math.min(...confidences) : 0 }
}

/** Joins "B 2201307" and a serial read in two pieces, and leaves "010325 0328" apart. */
function joinPieces(words: Span[], today: Day): Span[] {
  const joined: Span[] = []
  for (const word of words) {
    const last = joined.at(-1)
    const pieces = last ? [textOf(last), textOf(word)] : []
    const hasScrap = pieces.some(piece => piece.length <= 3) && pieces.every(piece => /^[\dA-Z./-]+$/.test(piece))
    const isSerial = /^\w{13,14}$/.test(pieces.join('')) && !pieces.some(piece => readUnbrokenDate(piece, today))
    if (last && (hasScrap || isSerial)) last.end = word.end
    else joined.push({ ...word })
  }
  return joined
}

export function findValues(line: PrintedLine, labels: Label[], today: Day): Value[] {
  const gaps = gapsIn(wholeOf(line), labels).flatMap(gap => gapsIn(gap, matchesIn(gap, TIME_OF_DAY)))
  const pieces = gaps.flatMap(gap => {
    const dates = findSpelledDates(gap, today)
    const words = gapsIn(gap, dates).flatMap(rest => joinPieces(matchesIn(rest, WORD), today))
    return [
      ...dates.map(date => ({
        ...date,
        // A batch may be printed as 01 03 25, or be V2030.
        code: /^(\d\d \d\d \d\d|[IVX]+\d+)$/.test(date.text) ? codeOf(date).code : undefined,
        confidence: confidenceOf(date),
      })),
      ...words.map(word => {
        const { code, confidence } = codeOf(word)
        return { ...word, code, confidence, day: readUnbrokenDate(code, today), gs1Day: readGs1Date(code, today) }
      }),
    ]
  })
  return pieces.map(piece => ({
    ...piece,
    label: labels.find(
      label => label.end <= piece.start && !/[\p{L}\d]/u.test(textOf({ line, start: label.end, end: piece.start })),
    ),
    isInProse: pieces.some(other => other !== piece && !other.day && isWord(other)),
  }))
}
