import { type Day, readDay } from '../time'
import { commonWordsOf } from './blocks'
import { type LaidOutParagraph, layOutSection } from './lay-out'
import { linesWithoutPageMarks } from './page-marks'
import { type Paragraph, sectionTextOf } from './paragraphs'
import { SECTION_KINDS, type SectionKind, type SectionText } from './schema'
import { readHolder, readIngredients, readSubjects, type Subject } from './subjects'
import { splitByHeadings, type SummaryFault } from './summary-headings'
import { headingOf, SUMMARY_OUTLINE } from './summary-outline'

/** A summary without these would show a medicine's uses but not its risks. */
const SAFETY_SECTIONS = ['4.3', '4.4', '4.5', '4.6', '4.8', '4.9']
/** Each fills a tab of its own, whose name is heading enough. */
const UNTITLED_SECTIONS = ['2', '4.2', '4.3']
const DATE = /\d{4}-\d\d-\d\d|\d\d?\.\d\d?\.\d{4}|\d\d? \p{L}{3,8} \d{4}/u

/** The medicine is read from the summary's own sections. File names and headers are ignored, since some are wrong. */
export interface ProductSummary {
  subjects: Subject[]
  ingredients: string
  holder: string
  /** The text of section 8. */
  registration: string
  /** The sections that are shown, by number. */
  parts: Map<string, LaidOutParagraph[]>
  revisedOn?: Day
  isFromScans: boolean
  missingSafetySections: string[]
}

/** Reads an EAEU summary of product characteristics, as plain text or Markdown. */
export function readProductSummary(text: string): ProductSummary | SummaryFault {
  const texts = splitByHeadings(linesWithoutPageMarks(text))
  if ('error' in texts) return texts
  const textUnder = (number: string) => texts.get(number) ?? ''
  const shown = [...SUMMARY_OUTLINE.values()].filter(({ kind, number }) => kind && textUnder(number))
  if (shown.length === 0) return { error: 'no_sections' }

  const subjects = readSubjects(textUnder('1'))
  const isCommon = commonWordsOf(
    text,
    subjects.map(({ name }) => name),
  )
  const dated = /(?:документ|редакци|верси|пересмотр).*/i.exec(textUnder(''))?.[0] ?? ''
  return {
    subjects,
    ingredients: readIngredients(['2', '2.1', '2.2'].map(textUnder).join('\n'), subjects),
    holder: readHolder(textUnder('7')),
    registration: textUnder('8'),
    parts: new Map(shown.map(({ number }) => [number, layOutSection(number, textUnder(number), isCommon)])),
    revisedOn: readDay(DATE.exec(`${textUnder('10').slice(0, 100)}\n${dated}`)?.[0] ?? ''),
    isFromScans: /распознан|\bOCR\b/i.test(textUnder('')),
    missingSafetySections: SAFETY_SECTIONS.filter(number => !textUnder(number)),
  }
}

/** A summary's numbered sections, gathered under the entry's tabs. */
export function sectionsOfSummary({ parts }: ProductSummary): (SectionText & { kind: SectionKind })[] {
  return SECTION_KINDS.flatMap(kind => {
    const paragraphs = [...SUMMARY_OUTLINE.values()].flatMap((entry): Paragraph[] => {
      const body = entry.kind === kind ? parts.get(entry.number) : undefined
      if (!body || UNTITLED_SECTIONS.includes(entry.number)) return body ?? []
      return [{ kind: 'heading', text: headingOf(entry) }, ...body]
    })
    return paragraphs.length > 0 ? { kind, ...sectionTextOf(paragraphs) } : []
  })
}
