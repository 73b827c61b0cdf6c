import { memoize, sumBy, zip } from 'es-toolkit'
import type { Product } from '../products'
import { describerOf, isFiller, isUnit } from './describers'
import { inCommonUnits } from './presentation'
import { isNumber, searchWordsOf } from './words'

const MOST_DETAILS = 8
/** Letters such as the Н of Энап Н make another medicine, so they must not be taken for the beginning of a maker's name. */
const LONGEST_SUFFIX = 3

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

// Memoised for the catalogue's wordings only. Queries are unbounded, and must not go through these.
const wordsOfFact = memoize(searchWordsOf)
const numbersOfStrength = memoize((strength: string) => numbersIn(wordsOfFact(strength)))

function mentions({ strength, formName = '', tradeName, inn, manufacturer }: Product, word: string) {
  if (word.length > LONGEST_SUFFIX)
    return [strength, formName, tradeName, inn, manufacturer].some(fact =>
      wordsOfFact(fact).some(known => known.startsWith(word)),
    )
  if (wordsOfFact(tradeName).includes(word)) return true
  if (word.length === LONGEST_SUFFIX && wordsOfFact(manufacturer).includes(word)) return true
  return word.length > 1 && formName.startsWith(word)
}

/** Leaves out the units after a figure, as in "5 мг/мл", the N before one, and linking words. */
function tellingWordsOf(details: readonly string[]) {
  const firstFigure = details.findIndex(word => isNumber(word))
  return details.filter((word, place) => {
    const next = details[place + 1]
    const goesWithFigure = firstFigure >= 0 && (place > firstFigure ? isUnit(word) : word === 'n')
    // The "с" of "таблетки с пролонгированным высвобождением".
    const isPreposition = place > 0 && word.length === 1 && (next?.length ?? 0) > LONGEST_SUFFIX
    return !isNumber(word) && !goesWithFigure && !isPreposition && !isFiller(word, next)
  })
}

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
  const tests = tellingWordsOf(details).map(word => describerOf(word) ?? ((pack: Product) => mentions(pack, word)))
  return pack => ({
    strayWords: sumBy(tests, fits => Number(!fits(pack))),
    figureMisses: sumBy(numbers, ([figure, amount]) => missOf(pack, figure, amount)),
  })
}

export const byFit = (one: DetailFit, other: DetailFit) =>
  one.strayWords - other.strayWords || one.figureMisses - other.figureMisses
