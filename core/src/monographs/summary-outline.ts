import type { MonographSection, SectionKind } from './schema'

export interface OutlineEntry {
  number: string
  title: string
  /** Where its text is shown. The name and the registration's paperwork are not shown. */
  kind?: SectionKind
}

const entries: [string, string, SectionKind?][] = [
  ['1', 'Наименование лекарственного препарата'],
  ['2', 'Качественный и количественный состав', 'composition'],
  ['2.1', 'Общее описание', 'composition'],
  ['2.2', 'Качественный и количественный состав', 'composition'],
  ['3', 'Лекарственная форма', 'composition'],
  ['4', 'Клинические данные', 'instructions'],
  ['4.1', 'Показания к применению', 'instructions'],
  ['4.2', 'Режим дозирования и способ применения', 'dosage'],
  ['4.3', 'Противопоказания', 'contraindications'],
  ['4.4', 'Особые указания и меры предосторожности при применении', 'instructions'],
  ['4.5', 'Взаимодействие с другими лекарственными препаратами и другие виды взаимодействия', 'instructions'],
  ['4.6', 'Фертильность, беременность и лактация', 'instructions'],
  ['4.7', 'Влияние на способность управлять транспортными средствами и работать с механизмами', 'instructions'],
  ['4.8', 'Нежелательные реакции', 'instructions'],
  ['4.9', 'Передозировка', 'instructions'],
  ['5', 'Фармакологические свойства', 'instructions'],
  ['5.1', 'Фармакодинамические свойства', 'instructions'],
  ['5.2', 'Фармакокинетические свойства', 'instructions'],
  ['5.3', 'Данные доклинической безопасности', 'instructions'],
  ['6', 'Фармацевтические свойства', 'instructions'],
  ['6.1', 'Перечень вспомогательных веществ', 'composition'],
  ['6.2', 'Несовместимость', 'instructions'],
  ['6.3', 'Срок годности (срок хранения)', 'instructions'],
  ['6.4', 'Особые меры предосторожности при хранении', 'instructions'],
  ['6.5', 'Характер и содержание первичной упаковки', 'instructions'],
  ['6.6', 'Особые меры предосторожности при уничтожении', 'instructions'],
  ['7', 'Держатель регистрационного удостоверения'],
  ['8', 'Номер регистрационного удостоверения'],
  ['9', 'Дата первичной регистрации'],
  ['10', 'Дата пересмотра текста'],
]

/** The sections of an EAEU summary of product characteristics, by number. */
export const SUMMARY_OUTLINE = new Map<string, OutlineEntry>(
  entries.map(([number, title, kind]) => [number, { number, title, kind }]),
)

/** The number stays, because the text refers to its sections by it. */
export const subheadingOf = ({ number, title }: OutlineEntry) => `${number}. ${title}`

const subheadings = new Set([...SUMMARY_OUTLINE.values()].map(subheadingOf))

export const paragraphsOf = (text: string) =>
  text.split(/\n\s*\n/).map(paragraph => ({ text: paragraph, isSubheading: subheadings.has(paragraph) }))

/** A summary gives the dose and the method of use in one section. */
export const dosageCoversUsage = (sections: readonly MonographSection[]): boolean =>
  !sections.some(({ kind }) => kind === 'usage') &&
  sections.some(({ kind, text }) => kind === 'dosage' && /способ применения/i.test(text))
