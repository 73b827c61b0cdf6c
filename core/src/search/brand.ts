import { sumBy, uniq, uniqBy, zip } from 'es-toolkit'
import type { Product } from '../products'
import { groupByPresentation, inCommonUnits, strengthKeyOf } from './presentation'
import type { MedicineSummary } from './schema'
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

function described(product: Product) {
  const strength = searchWordsOf(product.strength)
  return {
    product,
    strengthKey: strengthKeyOf(product),
    figures: strength.filter(isNumber).map(figure => String(Number(figure))),
    amounts: inCommonUnits(strength).filter(isNumber),
    words: searchWordsOf(
      [product.strength, product.formName, product.tradeName, product.inn, product.manufacturer].join(' '),
    ),
  }
}
type DescribedPack = ReturnType<typeof described>

function fitterOf(typed: readonly string[]) {
  const details = typed.slice(0, MOST_DETAILS)
  const figures = details.filter(isNumber).map(figure => String(Number(figure)))
  const amounts = inCommonUnits(details).filter(isNumber)
  const words = details.filter(word => !isNumber(word) && (figures.length === 0 || word.length > LONGEST_UNIT))

  return (pack: DescribedPack): DetailFit => ({
    strayWords: sumBy(words, word => Number(!pack.words.some(known => known.startsWith(word)))),
    figureMisses: sumBy(zip(figures, amounts), ([figure, amount]) => {
      if (pack.amounts.includes(amount)) return 0
      if (pack.figures.includes(figure)) return 0.1
      const mayBeMeant = String(pack.product.packQty) === figure || pack.figures.some(it => it.startsWith(figure))
      return mayBeMeant ? 0.5 : 1
    }),
  })
}

const byFit = (one: DetailFit, other: DetailFit) =>
  one.strayWords - other.strayWords || one.figureMisses - other.figureMisses

/** Everything sold under one trade name, whatever the strength, form, pack or maker. */
export class Brand {
  private description?: DescribedPack[]

  constructor(
    readonly key: string,
    readonly packs: Product[] = [],
  ) {}

  add(product: Product) {
    this.packs.push(product)
    this.description = undefined
  }

  /** A pack of each strength and form comes before a second of any, so the first few show the whole range. */
  private get described(): DescribedPack[] {
    return (this.description ??= zip(...groupByPresentation(this.packs))
      .flat()
      .filter(Boolean)
      .map(described))
  }

  bestFit(details: readonly string[]): DetailFit {
    return this.described.map(fitterOf(details)).reduce((best, fit) => (byFit(fit, best) < 0 ? fit : best))
  }

  /** Its packs, those that fit the details first, and among equals those named to the letter. */
  packsFor(details: readonly string[] = [], typedName = ''): Product[] {
    const fitOf = fitterOf(details)
    return this.described
      .map(pack => ({ pack: pack.product, fit: fitOf(pack), isNamed: pack.product.tradeName === typedName }))
      .sort((one, other) => byFit(one.fit, other.fit) || Number(other.isNamed) - Number(one.isNamed))
      .map(({ pack }) => pack)
  }

  get range(): Omit<MedicineSummary, 'product'> {
    const strengths = uniqBy(this.described, pack => pack.strengthKey).map(pack => pack.product.strength)
    return {
      packCount: this.packs.length,
      strengths: strengths.filter(Boolean),
      forms: uniq(this.described.map(pack => pack.product.form)),
    }
  }
}

/** The more packs a name is sold in, the likelier it is the one wanted. */
export const byRenown = (one: Brand, other: Brand) =>
  other.packs.length - one.packs.length || one.key.length - other.key.length || (one.key < other.key ? -1 : 1)
