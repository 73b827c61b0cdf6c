import { foldToCyrillic } from '../products/look-alikes'

const TRADE_MARKS = /[®™©]|\((r|tm|тм)\)/gi
const WORD_OR_NUMBER = /\p{L}+|\d+(?:[.,]\d+)?/gu

const isOfMixedScript = (word: string) => /[a-z]/.test(word) && /[а-я]/.test(word)

export const isNumber = (word = '') => /^\d/.test(word)

/** Lower-case words and numbers, without ё, accents, trade marks or a Latin letter posing as a Cyrillic one. */
export function searchWordsOf(text: string): string[] {
  const plain = text
    .replace(TRADE_MARKS, ' ')
    .toLowerCase()
    .normalize('NFD')
    .replace(/и\u0306/g, 'й')
    .replace(/[\p{M}\p{Cf}]/gu, '')
  return (plain.match(WORD_OR_NUMBER) ?? []).map(word =>
    isOfMixedScript(word) ? foldToCyrillic(word).toLowerCase() : word.replace(',', '.'),
  )
}

export const nameKeyOf = (text: string) => searchWordsOf(text).join('')

// prettier-ignore
const LONE_LETTERS: Record<string, string> = { a: 'а', b: 'в', c: 'с', d: 'д', e: 'е', h: 'н', k: 'к', l: 'л', m: 'м' }

/** Spaces and hyphens are where people differ most: "Но-шпа", "но шпа", "ношпа". So is the alphabet of the B in "Магне B6". */
export const spellingKeyOf = (words: readonly string[]) =>
  words
    .map(word => (words.length > 1 && word.length === 1 && LONE_LETTERS[word]) || word)
    .join('')
    .replace(/\./g, '')

export const byText = (one: string, other: string) => (one < other ? -1 : Number(one !== other))
