import { compact, uniq } from 'es-toolkit'
import { foldToCyrillic } from './look-alikes'

const LONGEST_NAME = 500
const FORM_WORDS =
  'таб(?:л|лет[ко][а-я]*)?|капс(?:ул[аы])?|драже|пастилк[аи]|раствор|р-р|концентрат|суспензия|эмульсия|сироп|капли|спрей|аэрозоль|' +
  'мазь|крем|гель|линимент|паста|суппозитори[ийя]|свечи|порошок|гранул[аы]|лиофилизат|пластырь|субстанция|' +
  'растворитель|жидкость|настойка|эликсир|газ|микросферы|система|пленк[аи]|губка|набор|шампунь|имплантат|' +
  'для ин(?:ъекц|фуз)ий|всех? сери[ий]'
const STRENGTH = String.raw`\d[\d.,+]*\s?(?:мг|мкг|г|мл|ме|ед|%)`
const descriptionStart = new RegExp(String.raw`[\s,(®-](?:${FORM_WORDS}|${STRENGTH})(?![а-яё])`, 'i')
const leadingForm = new RegExp(`^(?:${FORM_WORDS}) (?!для )`, 'i')

/** Publishers often put form, strength and packaging in the name's cell: "Анальгин, таблетки 500 мг 10 шт.". */
export function splitTradeName(text: string): { name: string; description: string } {
  const start = text.slice(0, LONGEST_NAME).search(descriptionStart)
  if (start < 2) return { name: text, description: '' }
  return { name: text.slice(0, start).replace(/[\s,]+$/, ''), description: text.slice(start + 1) }
}

const wordsOf = (text: string) =>
  foldToCyrillic(
    text
      .normalize()
      .replace(/\((r|tm|тм)\)| (tm|тм)$|&\w+;|<\/?\w+>/gi, ' ')
      .replace(/ё/gi, 'е'),
  )
    .split(/[^\p{L}\d]+/u)
    .filter(Boolean)

/** Text without case, spaces, punctuation, ® or the difference between look-alike letters. */
export const wordingKey = (text: string): string => wordsOf(text).join('')

export const tradeNameKey = (tradeName: string): string => wordingKey(splitTradeName(tradeName).name)

const stemsOf = (text: string) =>
  wordsOf(text).map(word => (word.length > 5 ? word.replace(/[АЕОУИЙЫЬЮЯ]+$/, '') : word))

/** A trade name's words without their case endings. */
export const nameStemsOf = (tradeName: string): string[] => stemsOf(splitTradeName(tradeName).name)

/** Two spellings of one name share a key: "Кислота борная" and "Борная кислота", "Раствор глюкозы" and "Глюкоза". */
export const nameKeysOf = (tradeName: string): string[] =>
  uniq(
    compact([
      tradeNameKey(tradeName),
      ...[nameStemsOf(tradeName), nameStemsOf(tradeName.replace(leadingForm, '')), stemsOf(tradeName)].map(stems =>
        stems.sort().join(''),
      ),
    ]),
  )

/** "Ибупрофен" and "Ибупрофен Велфарм", or "Перекись водорода" and "Перекиси водорода раствор". */
export function areSimilarStems(one: string[], other: string[]): boolean {
  if (one.length > other.length) return areSimilarStems(other, one)
  return one.length > 0 && one.every(stem => other.includes(stem))
}
