import { memoize, sumBy, zip } from 'es-toolkit'
import type { Product } from '../products'
import { inCommonUnits } from './presentation'
import { isNumber, searchWordsOf } from './words'

const MOST_DETAILS = 8
/** A word as short as "мг" or "шт" says too little to count against a pack. */
const LONGEST_UNIT = 3

/** How well a pack answers what was typed after the name. */
export interface DetailFit {
  /** Words that its description lacks. */
  strayWords: number
  /** 0 when its strength has every typed figure. */
  figureMisses: number
}
export type FitOf = (pack: Product) => DetailFit

const numbersIn = (words: readonly string[]) => ({
  figures: words.filter(isNumber).map(figure => String(Number(figure))),
  amounts: inCommonUnits(words).filter(isNumber),
})

// These remember the catalogue's wordings, which repeat, and never a query.
const wordsOfFact = memoize(searchWordsOf)
const numbersOfStrength = memoize((strength: string) => numbersIn(wordsOfFact(strength)))

const mentions = ({ strength, formName = '', tradeName, inn, manufacturer }: Product, word: string) =>
  [strength, formName, tradeName, inn, manufacturer].some(fact =>
    wordsOfFact(fact).some(known => known.startsWith(word)),
  )

function missOf(pack: Product, figure: string, amount: string) {
  const { figures, amounts } = numbersOfStrength(pack.strength)
  if (amounts.includes(amount)) return 0
  if (figures.includes(figure)) return 0.1
  return String(pack.packQty) === figure || figures.some(known => known.startsWith(figure)) ? 0.5 : 1
}

export function fitterOf(typed: readonly string[]): FitOf | undefined {
  if (typed.length === 0) return undefined
  const details = typed.slice(0, MOST_DETAILS)
  const { figures, amounts } = numbersIn(details)
  const numbers = zip(figures, amounts)
  const words = details.filter(word => !isNumber(word) && (numbers.length === 0 || word.length > LONGEST_UNIT))
  return pack => ({
    strayWords: sumBy(words, word => Number(!mentions(pack, word))),
    figureMisses: sumBy(numbers, ([figure, amount]) => missOf(pack, figure, amount)),
  })
}

export const byFit = (one: DetailFit, other: DetailFit) =>
  one.strayWords - other.strayWords || one.figureMisses - other.figureMisses
