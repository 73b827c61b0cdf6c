import { isListItem } from './blocks'
import type { MonographSection, SectionText } from './schema'
import { SUMMARY_OUTLINE } from './summary-outline'

// These notices are put into the text itself, so that every API client shows them.
export const TABLE_NOTICE = '[Здесь таблица. Смотрите её в листке-вкладыше.]'
export const MIXED_TABLE_NOTICE =
  '[Ниже таблица без разметки: её столбцы могли смешаться. Сверьте с листком-вкладышем.]'

export interface Paragraph {
  kind: 'heading' | 'subheading' | 'text' | 'item' | 'table' | 'mixedTable'
  text: string
}

/** The same lines, single-spaced, with no more than one empty line between any two. */
export const tidyMonographText = (text: string) =>
  text
    .normalize()
    .split(/\r\n?|\n/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()

function isHeading(text: string) {
  const [, number = '', words = ''] = /^(\d(?:\.\d)?)\. (.{12,90})$/.exec(text) ?? []
  return SUMMARY_OUTLINE.get(number)?.title.startsWith(words) ?? false
}

function kindOf(text: string): Paragraph['kind'] {
  if (text === TABLE_NOTICE) return 'table'
  if (text === MIXED_TABLE_NOTICE) return 'mixedTable'
  if (isHeading(text)) return 'heading'
  return isListItem(text) ? 'item' : 'text'
}

export function paragraphsOf({ text, subheadings }: SectionText): Paragraph[] {
  const marked = new Set(subheadings)
  return text
    .split('\n\n')
    .map((words, place) => ({ text: words, kind: marked.has(place) ? 'subheading' : kindOf(words) }))
}

export const sectionTextOf = (paragraphs: Paragraph[]): SectionText => ({
  text: paragraphs.map(({ text }) => text).join('\n\n'),
  subheadings: paragraphs.flatMap(({ kind }, place) => (kind === 'subheading' ? place : [])),
})

/** "По 12 капли" and "23 раза в день" were 1-2 and 2-3, until a converter took the dash at a line's end for a hyphen. */
export const doubtfulFigureIn = (text: string): string | undefined =>
  /(?:^|[ (])((?:12|13|23|34|45|46|56) (?:раза|таблетки|капсулы|капли|дозы|пакетика|(?:чайн|столов)ые ложки))(?![а-я])/.exec(
    text,
  )?.[1]

/** A summary gives the dose and the method of use in one section. */
export const dosageCoversUsage = (sections: readonly MonographSection[]): boolean =>
  !sections.some(({ kind }) => kind === 'usage') &&
  sections.some(({ kind, text, subheadings }) => kind === 'dosage' && (subheadings || /способ применения/i.test(text)))
