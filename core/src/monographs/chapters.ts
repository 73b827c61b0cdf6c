import { type Paragraph, paragraphsOf } from './paragraphs'
import type { MonographSection, SectionKind, SectionText } from './schema'

const MOST_SEARCHED_WORDS = 8

/** A numbered section within a tab. What stands before the first heading has none. */
export interface Chapter {
  heading?: string
  paragraphs: Paragraph[]
}

export interface TextRange {
  start: number
  end: number
}

export interface FoundParagraph {
  kind: SectionKind
  /** Its chapter's place in the section, and its own in the chapter. */
  chapter: number
  place: number
  /** The heading and subheadings above it: a dose means nothing without "Дети". */
  trail: string[]
  text: string
  ranges: TextRange[]
}

export function chaptersOf(section: SectionText): Chapter[] {
  const chapters: Chapter[] = [{ paragraphs: [] }]
  for (const paragraph of paragraphsOf(section)) {
    if (paragraph.kind === 'heading') chapters.push({ heading: paragraph.text, paragraphs: [] })
    else chapters[chapters.length - 1]?.paragraphs.push(paragraph)
  }
  return chapters.filter(({ paragraphs }) => paragraphs.length > 0)
}

const plain = (text: string) => text.toLowerCase().replace(/ё/g, 'е')

/** Finds each typed word in any case: "беременность" finds "беременности", and "почки" finds "почек". */
function patternsOf(query: string) {
  return (plain(query).match(/[\p{L}\d]+/gu) ?? []).slice(0, MOST_SEARCHED_WORDS).map(word => {
    const stem = word.length > 3 ? word.replace(/(ами|ого|ой|ая|ые|ый|ий|ие|ия|[аеиуыьюя])$/, '') : word
    const source = stem.length > 3 ? stem.replace(/([^аеиоуыя])[ео]?к$/, '$1[ео]?к') : stem
    return new RegExp(`(^|[^а-яa-z\\d])(${source}[а-яa-z]*)`, 'g')
  })
}

/** The paragraphs that have every word of the query, in reading order. */
export function findInSections(sections: MonographSection[], query: string): FoundParagraph[] {
  const patterns = patternsOf(query)
  const found: FoundParagraph[] = []
  for (const section of patterns.length > 0 ? sections : []) {
    for (const [chapter, { heading, paragraphs }] of chaptersOf(section).entries()) {
      let subheadings: string[] = []
      for (const [place, { kind, text }] of paragraphs.entries()) {
        if (kind === 'subheading' && paragraphs[place - 1]?.kind !== 'subheading') subheadings = []
        // A chapter is found by its heading too, at its first paragraph.
        const searched = plain(place === 0 && heading ? `${text}\n${heading}` : text)
        const matches = patterns.map(pattern => Array.from(searched.matchAll(pattern)))
        if (matches.every(some => some.length > 0)) {
          const ranges = matches
            .flat()
            .map(({ index, 0: whole, 1: before = '' }) => ({ start: index + before.length, end: index + whole.length }))
            .filter(({ end }) => end <= text.length)
            .sort((one, other) => one.start - other.start)
          found.push({
            kind: section.kind,
            chapter,
            place,
            trail: heading ? [heading, ...subheadings] : subheadings,
            text,
            ranges,
          })
        }
        if (kind === 'subheading') subheadings = [...subheadings, text]
      }
    }
  }
  return found
}
