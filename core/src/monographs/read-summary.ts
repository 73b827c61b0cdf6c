import { compact } from 'es-toolkit'
import { type Day, readDay } from '../time'
import { SECTION_KINDS, type SectionKind } from './schema'
import { type OutlineEntry, subheadingOf, SUMMARY_OUTLINE } from './summary-outline'

/** Without these, what is shown of a medicine is one-sided. */
const SAFETY_SECTIONS = ['4.3', '4.4', '4.5', '4.6', '4.8', '4.9']
/** Each fills a tab of its own, whose name is heading enough. */
const UNTITLED_SECTIONS = ['2', '4.2', '4.3']
const TITLE_STEM_LENGTH = 12
const NUMBERED_LINE = /^(\d\d?(?:\.\d)?)\.?\s*(\p{Lu}.*)?$/u
const BEFORE_CROSS_REFERENCE = /(раздел\p{L}*|пункт\p{L}*|[\s(](см|п)\.|\d\.\d\.?(,| и))$/iu
const DATE = /\d{4}-\d\d-\d\d|\d\d?\.\d\d?\.\d{4}|\d\d? \p{L}{3,8} \d{4}/u

export interface ProductSummary {
  /** The lines of section 1, such as "Кларитин, 10 мг, таблетки.". */
  subjects: string[]
  sections: { kind: SectionKind; text: string }[]
  revisedOn?: Day
  missingSafetySections: string[]
}

export type SummaryFault = { error: 'no_sections' } | { error: 'repeated_section'; number: string; line: number }

/** The same lines, single-spaced, with no more than one empty line between any two. */
export const tidyMonographText = (text: string) =>
  text
    .normalize()
    .split(/\r\n?|\n/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()

/** A numbered step of the text, such as "2. Взболтайте флакон", is told from a heading by its words. */
function readHeading(line: string): { entry: OutlineEntry; rest: string } | undefined {
  const [, number = '', words = ''] = NUMBERED_LINE.exec(line) ?? []
  const entry = SUMMARY_OUTLINE.get(number)
  if (!entry || !words) return undefined
  const [given, usual] = [words.toLowerCase(), entry.title.toLowerCase()]
  if (given.startsWith(usual)) return { entry, rest: words.slice(usual.length).replace(/^[\s.:]+/, '') }
  const isReworded =
    given.startsWith(usual.slice(0, TITLE_STEM_LENGTH)) || (line.startsWith(`${number}.`) && number.includes('.'))
  return isReworded ? { entry, rest: usual.startsWith(given) ? '' : words } : undefined
}

/** A PDF's text layer may put a heading's number on a line of its own. */
function readSplitHeading(line: string, next: string) {
  const [, number, words] = NUMBERED_LINE.exec(line) ?? []
  if (!number || words) return undefined
  const stem = SUMMARY_OUTLINE.get(number)?.title.slice(0, TITLE_STEM_LENGTH).toLowerCase()
  const heading = readHeading(stem && next.toLowerCase().startsWith(stem) ? `${number}. ${next}` : next)
  return heading?.entry.number === number ? heading : undefined
}

const withoutMarkup = (line: string) =>
  line
    .replace(/\s+/g, ' ')
    .replace(/^ ?#+ ?|\*\*(?=\S)(.*?\S)\*\*/g, '$1')
    .trim()

/** The text under each number, and under '' what stands above the first. */
function splitByNumber(text: string): Map<string, string> | SummaryFault {
  const lines = text
    .normalize()
    .split(/\r\n?|\n/)
    .map((line, index) => ({ text: withoutMarkup(line), number: index + 1 }))
    .filter(line => line.text)
  const parts = new Map([['', '']])
  let current = ''
  let headingEnd = -1
  for (const [index, line] of lines.entries()) {
    if (index === headingEnd) continue
    const previous = lines[index - 1]
    const splitHeading = readSplitHeading(line.text, lines[index + 1]?.text ?? '')
    const heading = splitHeading ?? readHeading(line.text)
    if (!heading || BEFORE_CROSS_REFERENCE.test(previous?.text.slice(-20) ?? '')) {
      parts.set(current, parts.get(current) + (previous?.number === line.number - 1 ? '\n' : '\n\n') + line.text)
      continue
    }
    current = heading.entry.number
    if (parts.has(current)) return { error: 'repeated_section', number: current, line: line.number }
    parts.set(current, heading.rest)
    if (splitHeading) headingEnd = index + 1
  }
  return parts
}

/** Reads an EAEU summary of product characteristics, as plain text or Markdown. */
export function readProductSummary(text: string): ProductSummary | SummaryFault {
  const parts = splitByNumber(text)
  if ('error' in parts) return parts
  const textUnder = (number: string) => parts.get(number)?.trim() ?? ''

  function titled(entry: OutlineEntry) {
    const body = textUnder(entry.number)
    return body && !UNTITLED_SECTIONS.includes(entry.number) ? `${subheadingOf(entry)}\n\n${body}` : body
  }
  const sections = SECTION_KINDS.map(kind => ({
    kind,
    text: compact([...SUMMARY_OUTLINE.values()].filter(entry => entry.kind === kind).map(titled)).join('\n\n'),
  })).filter(section => section.text)
  if (sections.length === 0) return { error: 'no_sections' }

  const dated = /(?:документ|редакци|верси|пересмотр).*/i.exec(textUnder(''))?.[0] ?? ''
  return {
    // A line that begins with a small letter is the end of the one before.
    subjects: compact(
      textUnder('1')
        .replace(/\n+(?=\p{Ll})/gu, ' ')
        .split('\n'),
    ),
    sections,
    revisedOn: readDay(DATE.exec(`${textUnder('10')}\n${dated}`)?.[0] ?? ''),
    missingSafetySections: SAFETY_SECTIONS.filter(number => !textUnder(number)),
  }
}
