import { uniq } from 'es-toolkit'
import { chaptersOf } from '../monographs/chapters'
import { sectionTextOf } from '../monographs/paragraphs'
import type { ProductSummary } from '../monographs/read-summary'
import type { MonographSection } from '../monographs/schema'
import { formWordingOf, type Product } from '../products'
import { type QuotableSection, type QuotableText, QUOTED_SECTIONS } from './schema'

export const quotableSectionsOf = ({ parts }: ProductSummary): QuotableSection[] =>
  QUOTED_SECTIONS.flatMap(number => {
    const paragraphs = parts.get(number) ?? []
    const words = paragraphs.flatMap(({ cells = '' }) => cells.toLowerCase().match(/\p{L}{3,}/gu) ?? [])
    const tableWords = uniq(words).sort().join(' ') || undefined
    return paragraphs.length > 0 ? { number, ...sectionTextOf(paragraphs), tableWords } : []
  })

/** The same from texts that were imported as a table, where section 4.5 is under its heading in the instructions. */
export function quotableTextOf(product: Product, texts: MonographSection[]): QuotableText[] {
  const found = texts.flatMap((text): (QuotableSection & { day: string })[] => {
    const day = text.sourceUpdatedAt
    if (text.kind === 'contraindications') return [{ number: '4.3', text: text.text, day }]
    const chapter = chaptersOf(text).find(({ heading }) => heading?.startsWith('4.5.'))
    return chapter ? [{ number: '4.5', ...sectionTextOf(chapter.paragraphs), day }] : []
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
