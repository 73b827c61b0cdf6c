import { z } from 'zod'
import { textSchema } from '../records/fields'

/** The beginnings of the words by which people look for each purpose, in both languages. */
const STEMS = {
  fever: 'температур жар жаропониж лихорад fever temperature',
  pain: 'боль боли обезбол голов pain ache headache',
  throat: 'горл throat',
  cough: 'кашел кашл cough',
  nose: 'насморк нос nose runny',
  allergy: 'аллерг allerg',
  stomach: 'живот желуд кишеч пищевар stomach digest',
  heart: 'сердц сердеч давлен heart blood pressure',
  sleep: 'сон сна бессон нерв успоко sleep nerves',
  skin: 'кож ран skin wound',
  eyes: 'глаз eye',
  vitamins: 'витамин vitamin',
}
export type Purpose = keyof typeof STEMS
export const PURPOSES = Object.keys(STEMS) as Purpose[]
export const isListedPurpose = (purpose: string): purpose is Purpose => (PURPOSES as string[]).includes(purpose)

export const MAX_PURPOSE_LENGTH = 40
export const MAX_PURPOSES = 30

/** What the person keeps a medicine for: any of `PURPOSES`, or their own words. The app never suggests one. */
export const purposesSchema = z.array(textSchema(MAX_PURPOSE_LENGTH).min(1)).max(MAX_PURPOSES)

const FILLER = /^(от|для|при|в|и|болит|болят|for|and|a|sore)$/
const LONGEST_ENDING = 3
const LONG_STEM = 6

const wordsOf = (text: string) =>
  (
    text
      .toLowerCase()
      .replace(/ё/g, 'е')
      .match(/[\p{L}\d]+/gu) ?? []
  ).filter(word => !FILLER.test(word))

const stemsOf = (purpose: string) =>
  isListedPurpose(purpose)
    ? STEMS[purpose].split(' ')
    : wordsOf(purpose).map(word => word.replace(/(.{3})[аеиоуыьюяй]+$/, '$1'))

/** "раны" has the stem "ран", and "ранитидин" only starts like it. A word may also be half typed. */
const hasStem = (word: string, stem: string) =>
  stem.startsWith(word) ||
  (word.startsWith(stem) && (stem.length >= LONG_STEM || word.length <= stem.length + LONGEST_ENDING))

/** Whether a query such as "горло" or "от боли в горле" names one of the purposes. */
export function namesPurpose(query: string, purposes: readonly string[] = []): boolean {
  const stems = purposes.flatMap(stemsOf)
  const words = wordsOf(query)
  // "Боль в горле" asks for throat medicines, so "pain" is dropped when there are other words.
  const telling = words.length > 1 ? words.filter(word => !/^(бол[ьи]|pain)$/.test(word)) : words
  return telling.length > 0 && telling.every(word => stems.some(stem => hasStem(word, stem)))
}
