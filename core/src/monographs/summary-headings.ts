import { maxBy, memoize } from 'es-toolkit'
import { OTHER_TITLE_WORDS, type OutlineEntry, SUMMARY_OUTLINE } from './summary-outline'

/** Stands for a line that the source itself has lost. */
export const GAP = '[…]'

const OUTLINE = [...SUMMARY_OUTLINE.values()]
const MOST_CANDIDATES = 500
const TITLE_STEM_LENGTH = 12
const NUMBERED_LINE = /^(\d\d?(?:\. ?\d)?)\.? ?(\p{Lu}.*)$/u
const TRAILING_NUMBER = /(?:^| )(\d\d?\.(?:\d\.?)?)$/
const BEFORE_CROSS_REFERENCE = /(раздел\p{L}*|пункт\p{L}*|(^|[^\d] |\()(см|п)\.( также)?|\d\.\d\.?(,| и)|[«(])$/iu
const CLOSES_CROSS_REFERENCE = /^[^(«]*[)»]/

interface Line {
  text: string
  isMarkedUp: boolean
  /** Counted from 1. */
  number: number
}

interface Candidate {
  entry: OutlineEntry
  /** Its place among the lines that are not empty. */
  place: number
  words: string
  weight: number
}

export type SummaryFault = { error: 'no_sections' } | { error: 'repeated_section'; number: string; line: number }

const beginsLike = ({ title }: OutlineEntry, words: string) =>
  words.toLowerCase().startsWith(title.slice(0, TITLE_STEM_LENGTH).toLowerCase())

/** A PDF's text may leave a heading's number on the line before. It replaces any number that a converter added. */
function rejoinNumbers(lines: Line[]) {
  for (const [place, line] of lines.entries()) {
    const [next, found] = [lines[place + 1], TRAILING_NUMBER.exec(line.text.slice(-8))]
    const entry = SUMMARY_OUTLINE.get(found?.[1]?.replace(/\.$/, '') ?? '')
    if (!next || !found || !entry) continue
    const before = line.text.slice(0, -found[0].length)
    const words = (next.isMarkedUp && NUMBERED_LINE.exec(next.text)?.[2]) || next.text
    if (!beginsLike(entry, words) && !entry.opening.test(words)) continue
    if (BEFORE_CROSS_REFERENCE.test((before || (lines[place - 1]?.text ?? '')).slice(-20))) continue
    next.text = `${entry.number}. ${next.isMarkedUp ? entry.title : words}`
    line.text = before
  }
  return lines.filter(({ text }) => text)
}

/** A numbered step, such as "2. Взболтайте флакон", is told from a heading by its words. They also outweigh a misprinted number. */
function candidateAt(lines: Line[], place: number): Candidate[] {
  const { text, isMarkedUp } = lines[place] as Line
  const [, printed, words = ''] = NUMBERED_LINE.exec(text) ?? []
  if (!printed) return []
  const number = printed.replace(' ', '')
  const own = SUMMARY_OUTLINE.get(number)
  const entry =
    own && (own.opening.test(words) || beginsLike(own, words))
      ? own
      : OUTLINE.find(
          other => other.number.startsWith(`${number[0]}.`) && number[1] === '.' && other.opening.test(words),
        )
  const isCrossReference =
    CLOSES_CROSS_REFERENCE.test(words) || BEFORE_CROSS_REFERENCE.test(lines[place - 1]?.text.slice(-20) ?? '')
  if (!entry || (isCrossReference && !isMarkedUp)) return []
  const isTitleAlone = words.length <= entry.title.length
  return [{ entry, place, words, weight: (isMarkedUp ? 4 : isTitleAlone ? 6 : 3) - Number(entry !== own) }]
}

/** The best-scoring run of candidates in the outline's order. The later wins a tie, which skips a table of contents. */
function inOutlineOrder(candidates: Candidate[]): Candidate[] {
  const runs: { weight: number; headings: Candidate[] }[] = []
  for (const candidate of candidates) {
    const rank = OUTLINE.indexOf(candidate.entry)
    const earlier = runs.filter(({ headings }) => headings.every(({ entry }) => OUTLINE.indexOf(entry) < rank))
    const best = maxBy(earlier, ({ weight }) => weight)
    runs.unshift({ weight: (best?.weight ?? 0) + candidate.weight, headings: [...(best?.headings ?? []), candidate] })
  }
  return maxBy(runs, ({ weight }) => weight)?.headings ?? []
}

const stemOf = (word: string) => word.toLowerCase().slice(0, 5)

const titleStemsOf = memoize(
  ({ number, title }: OutlineEntry) =>
    new Set(`${title} ${OTHER_TITLE_WORDS[number] ?? ''}`.match(/\p{L}+/gu)?.map(stemOf)),
)

/** A title may run over several lines, and the text may begin on its last. */
function withoutTitle(text: string, entry: OutlineEntry) {
  let end = 0
  for (const [whole, word = ''] of text.matchAll(/[\s,(/]*(\p{L}+)\)?/guy)) {
    const isInCapitals = word === word.toUpperCase() && (word.length > 1 || !/\p{Ll}/u.test(text.slice(0, end + 5)))
    const beginsSentence = end > 0 && word !== word.toLowerCase() && !isInCapitals
    if (beginsSentence || !titleStemsOf(entry).has(stemOf(word))) break
    // A warning in capitals may begin with a word of the title.
    if (entry.number.includes('.') && isInCapitals && whole.includes('\n') && end >= entry.title.length) break
    end += whole.length
  }
  return text.slice(end).replace(/^[ .:*]+/, '')
}

/** Converters take a line such as "Влияние на плод" for a heading and write the usual title in its place. */
const isFalseHeading = ({ text, isMarkedUp }: Line) =>
  isMarkedUp &&
  SUMMARY_OUTLINE.has(NUMBERED_LINE.exec(text)?.[1] ?? '') &&
  candidateAt([{ text, isMarkedUp, number: 0 }], 0).length > 0

/** The text under each number, and under '' what stands above the first. An empty line marks the end of a page or block. */
export function splitByHeadings(rawLines: string[]): Map<string, string> | SummaryFault {
  const lines = rejoinNumbers(
    rawLines.flatMap((raw, index) => {
      const text = raw.replace(/^#+ |^\*\*(?=\S)(.*\S)\*\*$/g, '$1')
      return text ? { text, isMarkedUp: /^#+ /.test(raw), number: index + 1 } : []
    }),
  )
  const candidates = lines.flatMap((_, place) => candidateAt(lines, place)).slice(0, MOST_CANDIDATES)
  const [, secondName] = candidates.filter(
    ({ entry, place }, index) => entry.number === '1' && candidates[index + 1]?.place !== place + 1,
  )
  if (secondName) return { error: 'repeated_section', number: '1', line: lines[secondName.place]?.number ?? 0 }

  const textBetween = (start: number, end?: number) =>
    lines
      .slice(start, end)
      .map((line, offset) => {
        const isAfterGap = lines[start + offset - 1]?.number !== line.number - 1
        return `${isAfterGap ? '\n\n' : '\n'}${isFalseHeading(line) ? GAP : line.text}`
      })
      .join('')
  const headings = inOutlineOrder(candidates)
  const parts = new Map([['', textBetween(0, headings[0]?.place)]])
  for (const [index, { entry, place, words }] of headings.entries()) {
    const text = withoutTitle(words + textBetween(place + 1, headings[index + 1]?.place), entry).trim()
    parts.set(entry.number, text === GAP ? '' : text)
  }
  return parts
}
