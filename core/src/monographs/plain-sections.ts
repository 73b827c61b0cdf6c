import { commonWordsOf, type IsCommonWord } from './blocks'
import { type Chapter, chaptersOf } from './chapters'
import { type LaidOutParagraph, layOutSection } from './lay-out'
import { linesWithoutPageMarks } from './page-marks'
import { MIXED_TABLE_NOTICE, type Paragraph, sectionTextOf, tidyMonographText } from './paragraphs'
import type { MonographSection, SectionKind } from './schema'

// Plain sections are stored as they came: an operator's own texts, and the summaries that release 1.0.0 imported.

const UNTITLED_NUMBERS: Partial<Record<SectionKind, string>> = {
  composition: '2',
  dosage: '4.2',
  contraindications: '4.3',
}

/** Only a summary has numbered headings, and all its tabs have one date. It never fills the tab on usage. */
const isFromSummary = ({ kind, sourceUpdatedAt }: MonographSection, all: readonly MonographSection[]) =>
  kind !== 'usage' &&
  all.some(other => other.sourceUpdatedAt === sourceUpdatedAt && chaptersOf(other).some(({ heading }) => heading))

function layOutChapter({ heading, paragraphs }: Chapter, kind: SectionKind, isCommon: IsCommonWord) {
  const number = heading?.split('. ')[0] ?? UNTITLED_NUMBERS[kind] ?? ''
  return layOutSection(number, linesWithoutPageMarks(sectionTextOf(paragraphs).text).join('\n'), isCommon)
}

const commonWordsIn = (all: readonly MonographSection[], tradeName: string) =>
  commonWordsOf(all.map(({ text }) => text).join('\n'), [tradeName])

/** A chapter of one of a product's plain sections, laid out if it is a summary's. */
export const safeParagraphsOf = (
  chapter: Chapter,
  section: MonographSection,
  all: readonly MonographSection[],
  tradeName: string,
): LaidOutParagraph[] =>
  isFromSummary(section, all) ? layOutChapter(chapter, section.kind, commonWordsIn(all, tradeName)) : chapter.paragraphs

/**
 * A product's plain sections as people may read them. A summary loses its flattened tables, as it does on import. An
 * operator's own dosage may be a sound table, so it stays, under a warning.
 */
export function withSafeTables(all: readonly MonographSection[], tradeName: string): MonographSection[] {
  const isCommon = commonWordsIn(all, tradeName)
  return all.map(section => {
    const isSummary = isFromSummary(section, all)
    if (!isSummary && section.kind !== 'dosage') return section
    const laidOut = chaptersOf(section).flatMap((chapter): Paragraph[] => {
      const body = layOutChapter(chapter, section.kind, isCommon)
      return chapter.heading ? [{ kind: 'heading', text: chapter.heading }, ...body] : body
    })
    const hasTable = laidOut.some(({ kind }) => kind === 'table' || kind === 'mixedTable')
    if (!isSummary) return hasTable ? { ...section, text: `${MIXED_TABLE_NOTICE}\n\n${section.text}` } : section
    if (hasTable) return { ...section, ...sectionTextOf(laidOut) }
    return { ...section, text: tidyMonographText(linesWithoutPageMarks(section.text).join('\n')) }
  })
}
