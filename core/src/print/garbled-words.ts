import { sumBy } from 'es-toolkit'
import { foldToLatin } from '../products/look-alikes'
import type { Glyph } from './lines'

// The recogniser knows no Russian. A letter with no Latin twin comes out as one of these, as anything at all with low
// confidence, or not at all: «Серия» is "CepW9", and «Годен до» is "ToeH Ao".
const STAND_INS: Record<string, string | undefined> = {
  Б: '65B',
  Г: 'RTF',
  Д: 'ANDJI',
  З: '3',
  И: 'NHMWVU',
  Й: 'NHMWVUИ',
  Л: 'NJAI',
  П: 'NIHT',
  Ы: 'B',
  Ь: 'B',
  Я: 'A9RGH',
}
const SEPARATORS = ' .,:;/-'
const DOUBTFUL = 0.8

const worthOf = (letter: string) => (letter === ' ' ? 0 : STAND_INS[letter] ? 0.6 : 1)

function scoreOfMatch(letter: string, { text, confidence }: Glyph) {
  if (letter === ' ' || SEPARATORS.includes(text)) return letter === ' ' && SEPARATORS.includes(text) ? 0 : -2
  const standIns = STAND_INS[letter]
  if (letter === text || (letter === 'O' && text === '0') || standIns?.includes(text)) return worthOf(letter)
  if (confidence < DOUBTFUL) return standIns ? 0.4 : -0.3
  return text >= '0' && text <= '9' ? -2 : -1
}

const scoreOfLostLetter = (letter: string) => (letter === ' ' ? 0 : STAND_INS[letter] ? -0.1 : -1)

function scoreOfExtraGlyph({ text, confidence }: Glyph, afterLetter: string) {
  if (SEPARATORS.includes(text)) return afterLetter === ' ' ? 0 : -0.8
  return confidence < DOUBTFUL || (text === 'I' && STAND_INS[afterLetter]) ? -0.15 : -1.2
}

export const foldGlyphs = (glyphs: Glyph[]) => glyphs.map(glyph => ({ ...glyph, text: foldToLatin(glyph.text) }))

/**
 * For each glyph, the best alignment of a wording with the glyphs that end there. `score` grows with the letters
 * found, and `likeness` is its share of a perfect score. The glyphs have been through `foldGlyphs`.
 */
export function alignWording(wording: string, glyphs: Glyph[]) {
  const letters = [...foldToLatin(wording)]
  const perfect = sumBy(letters, worthOf)
  const better = <Way extends { score: number }>(one: Way, other: Way) => (other.score > one.score ? other : one)
  let lost = 0
  let column = letters.map(letter => ({ letter, start: 0, score: (lost += scoreOfLostLetter(letter)) }))

  return glyphs.map((glyph, index) => {
    let diagonal = { start: index, score: 0 }
    let best = { start: index + 1, score: 0 }
    column = column.map(before => {
      const { letter } = before
      const matched = { start: diagonal.start, score: diagonal.score + scoreOfMatch(letter, glyph) }
      const withoutLetter = { start: best.start, score: best.score + scoreOfLostLetter(letter) }
      const withExtra = { start: before.start, score: before.score + scoreOfExtraGlyph(glyph, letter) }
      best = better(better(withoutLetter, matched), withExtra)
      diagonal = before
      return { letter, start: best.start, score: best.score }
    })
    return { start: best.start, end: index + 1, score: best.score, likeness: best.score / perfect }
  })
}
