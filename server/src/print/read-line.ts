import type { Glyph, PrintArea } from '@sklyanka/core'
import { clamp, dropRightWhile, dropWhile, median, range, sortBy } from 'es-toolkit'
import type { Models } from './models'
import { blackOnWhite, cutOut, type Picture, thicken, unslant } from './picture'

/** One way to show a line to the recogniser. */
export interface View {
  /** How much wider the letters are drawn. */
  stretch: number
  /** What is taken in around the line, in line heights. */
  margin: { along: number; across: number }
  /** Print that covers less of its line than this is thickened. */
  inkShare: number
}

const HEIGHT = 48
const STEP = 8
const MAX_WIDTH = 1280
const ORIENTING_WIDTH = 192
const FAINT = 0.2

/** The chances of the characters at one step, best first. Those that differ in case or size alone count as one. */
function candidatesIn(chances: Float32Array, alphabet: string[]) {
  const candidates = new Map<string, { key: string; text: string; best: number; confidence: number }>()
  for (let entry = 1; entry < chances.length; entry++) {
    const chance = chances[entry] ?? 0
    if (chance < 0.002) continue
    const text = alphabet[entry] ?? '?'
    const key = text.toUpperCase().replace('O', '0')
    const known = candidates.get(key) ?? { key, text, best: 0, confidence: 0 }
    candidates.set(key, {
      ...known,
      ...(chance > known.best && { text, best: chance }),
      confidence: known.confidence + chance,
    })
  }
  return [...candidates.values()].sort((one, other) => other.confidence - one.confidence)
}

/**
 * The usual decoding keeps a step's character only where it beats "nothing". A Russian letter often does not, and a
 * batch would lose it unnoticed, so a faint character is kept too, with its low confidence.
 */
function decode(chances: Float32Array, alphabet: string[]): Glyph[] {
  const steps = range(chances.length / alphabet.length).map(step => {
    const row = chances.subarray(step * alphabet.length, (step + 1) * alphabet.length)
    const nothing = row[0] ?? 1
    if (nothing > 1 - FAINT) return undefined
    const { key = '?', text = '?', confidence = 0 } = candidatesIn(row, alphabet)[0] ?? {}
    return { key, isFaint: confidence < nothing, glyph: { text, confidence, x: (step + 0.5) * STEP } }
  })
  const glyphs: Glyph[] = []
  for (const [index, step] of steps.entries()) {
    if (!step) continue
    const [before, after, last] = [steps[index - 1], steps[index + 1], glyphs.at(-1)]
    if (step.isFaint && (before?.key === step.key || (after?.key === step.key && !after.isFaint))) continue
    if (last && before?.key === step.key && !before.isFaint)
      last.confidence = Math.max(last.confidence, step.glyph.confidence)
    else glyphs.push(step.glyph)
  }
  return glyphs
}

const pitchOf = (glyphs: Glyph[]) => ((glyphs.at(-1)?.x ?? 0) - (glyphs[0]?.x ?? 0)) / (glyphs.length - 1)

/** The darkest grey in each column, leaving out the rows that the lines above and below may reach. */
const darkestOf = ({ pixels, width }: Picture) =>
  range(width).map(x => Math.min(...range(8, HEIGHT - 8).map(y => pixels[y * width + x] ?? 255)))

/** The recogniser may skip a Russian letter without a trace, so a letter's width of ink that it passed over gets a "?". */
function withSkippedLetters(glyphs: Glyph[], darkest: number[]): Glyph[] {
  const letters = glyphs.filter(glyph => glyph.text !== ' ')
  const pitch = pitchOf(letters)
  const columns = darkest.map(grey => (grey < 128 ? '#' : ' ')).join('')
  const skipped = [...columns.matchAll(/#+/g)]
    .map(({ 0: ink, index }) => ({ x: index + ink.length / 2, width: ink.length }))
    .filter(({ x }) => letters.some(glyph => glyph.x < x) && letters.some(glyph => glyph.x > x))
    .filter(
      ({ x, width }) => width > pitch / 2 && letters.every(glyph => Math.abs(glyph.x - x) > width / 2 + pitch * 0.3),
    )
  return sortBy([...glyphs, ...skipped.map(({ x }) => ({ text: '?', x: Math.round(x), confidence: 0 }))], ['x'])
}

/** The recogniser leaves out most spaces, so they are put back where the paper between two characters is wide. */
function withSpaces(glyphs: Glyph[], darkest: number[]): Glyph[] {
  const gaps = glyphs.map((glyph, index) => {
    const between = darkest.slice(glyphs[index - 1]?.x ?? glyph.x, glyph.x)
    const paper = (Math.min(...between) + 255) / 2
    let run = 0
    return Math.max(0, ...between.map(grey => (run = grey > paper ? run + 1 : 0)))
  })
  const pitch = pitchOf(glyphs)
  const usual = median(gaps.slice(1))
  return glyphs.flatMap((glyph, index) => {
    const neighbours = `${glyphs[index - 1]?.text ?? ' '}${glyph.text}`
    const narrowOnes = neighbours.replace(/[^1Iil.,:()/-]/g, '').length
    const isApart = !neighbours.includes(' ') && (gaps[index] ?? 0) > usual + pitch * (0.35 + 0.22 * narrowOnes)
    return isApart ? [{ text: ' ', x: glyph.x - pitch / 2, confidence: 1 }, glyph] : glyph
  })
}

/** A line's characters, each with its distance from the line's middle in the photo's pixels. */
export async function readLine(photo: Picture, line: PrintArea, view: View, { recognise, alphabet }: Models) {
  const { along, across } = view.margin
  const area = { ...line, width: line.width + 2 * along * line.height, height: line.height * (1 + 2 * across) }
  const width = STEP * Math.round(clamp((HEIGHT * view.stretch * area.width) / area.height, HEIGHT, MAX_WIDTH) / STEP)
  const picture = thicken(unslant(blackOnWhite(cutOut(photo, area, width, HEIGHT))), view.inkShare / (1 + 2 * across))
  const isSpace = (glyph: Glyph) => glyph.text === ' '
  const decoded = decode(await recognise(picture), alphabet)
  const darkest = darkestOf(picture)
  const glyphs = withSpaces(withSkippedLetters(dropRightWhile(dropWhile(decoded, isSpace), isSpace), darkest), darkest)
  return glyphs.map(glyph => ({ ...glyph, x: (glyph.x / width - 0.5) * area.width }))
}

/** From 1 for a line that is surely upright to -1 for one that is surely upside down. */
export async function uprightness(photo: Picture, line: PrintArea, { orient }: Models) {
  const middle = { ...line, width: Math.min(line.width, 5 * line.height) }
  const picture = blackOnWhite(cutOut(photo, middle, ORIENTING_WIDTH, HEIGHT))
  const [asItIs = 0] = await orient(picture)
  const [turnedOver = 0] = await orient({ ...picture, pixels: picture.pixels.toReversed() })
  return asItIs - turnedOver
}
