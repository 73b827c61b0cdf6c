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

/** Spaces and hyphens are where people differ most: "Но-шпа", "но шпа", "ношпа". */
export const spellingKeyOf = (words: readonly string[]) => words.join('').replace(/\./g, '')

export const byText = (one: string, other: string) => (one < other ? -1 : Number(one !== other))
