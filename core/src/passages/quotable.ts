import { uniq } from 'es-toolkit'
import { chaptersOf } from '../monographs/chapters'
import type { LaidOutParagraph } from '../monographs/lay-out'
import { paragraphsOf, sectionTextOf } from '../monographs/paragraphs'
import { safeParagraphsOf } from '../monographs/plain-sections'
import type { ProductSummary } from '../monographs/read-summary'
import type { MonographSection } from '../monographs/schema'
import { formWordingOf, type Product } from '../products'
import { type QuotableSection, type QuotableText, QUOTED_SECTIONS } from './schema'

function quotableSectionOf(number: QuotableSection['number'], paragraphs: LaidOutParagraph[]): QuotableSection {
  const words = paragraphs.flatMap(({ cells = '' }) => cells.toLowerCase().match(/\p{L}{3,}/gu) ?? [])
  return { number, ...sectionTextOf(paragraphs), tableWords: uniq(words).sort().join(' ') || undefined }
}

export const quotableSectionsOf = ({ parts }: ProductSummary): QuotableSection[] =>
  QUOTED_SECTIONS.flatMap(number => {
    const paragraphs = parts.get(number) ?? []
    return paragraphs.length > 0 ? quotableSectionOf(number, paragraphs) : []
  })

/** The same from texts that were imported as a table, where section 4.5 is under its heading in the instructions. */
export function quotableTextOf(product: Product, texts: MonographSection[]): QuotableText[] {
  const found = texts.flatMap((text): (QuotableSection & { day: string })[] => {
    const number = text.kind === 'contraindications' ? '4.3' : '4.5'
    const chapter =
      number === '4.3'
        ? { paragraphs: paragraphsOf(text) }
        : chaptersOf(text).find(({ heading }) => heading?.startsWith('4.5.'))
    const paragraphs = chapter && safeParagraphsOf(chapter, text, texts, product.tradeName)
    return paragraphs ? [{ ...quotableSectionOf(number, paragraphs), day: text.sourceUpdatedAt }] : []
  })
  const [sourceUpdatedAt] = found.map(({ day }) => day).sort()
  const sections = QUOTED_SECTIONS.flatMap(number => found.filter(it => it.number === number)).map(
    ({ day: _day, ...section }) => section,
  )
  return sourceUpdatedAt
    ? [{ name: product.tradeName, form: formWordingOf(product), isOwn: true, sourceUpdatedAt, sections }]
    : []
}

export const coversInteractions = ({ sections }: Pick<QuotableText, 'sections'>) =>
  sections.some(({ number }) => number === '4.5')
