import { memoize } from 'es-toolkit'
import {
  arePlainlyDifferentForms,
  formWordingOf,
  isSameMaker,
  isSharedRegNumber,
  namesNoMaker,
  type ProductListing,
  regNumberKeys,
} from '../products'
import { ownershipOfName } from './brands'
import { descriptionOf, type LetterIndex, type LetterMedicine, type ReadLetter } from './letters'
import { areOneName, isIngredientName, mayShareIngredient, type MedicineName, readMedicineName } from './medicine-names'
import type { Namesakes } from './namesakes'
import { compareStrengths, readStrengths } from './strengths'

/** How a letter bears on a product. Only `applies` can change a verdict. */
export type LetterBearing = 'applies' | 'other_maker' | 'other_form' | 'other_strength' | 'similar_name'

export interface LetterMatch {
  letter: ReadLetter
  bearing: LetterBearing
}

const IN_NO_LETTER: Record<'same' | 'alike', MedicineName[]> = { same: [], alike: [] }

const regNumbersOf = ({ aliases }: ProductListing) => regNumberKeys(aliases.regNumbers.join(';'))

/** Says which letters are about which products, for one catalogue and one set of letters. */
export class LetterMatcher {
  private readonly makerTest = memoize((maker: string) => memoize((other: string) => isSameMaker(maker, other)))
  private readonly strengthsIn = memoize(readStrengths)

  /** The names in letters that are this trade name, and those that are it or like it. */
  private readonly namesInLetters = memoize((tradeName: string) => {
    const name = readMedicineName(tradeName)
    const alike = this.letters.namesLike(name)
    return alike.length > 0 ? { same: alike.filter(other => areOneName(name, other)), alike } : IN_NO_LETTER
  })

  private readonly ownershipOf = memoize((tradeName: string) =>
    ownershipOfName(this.namesakes.of(tradeName), (product, maker) => this.mayBeMadeBy(product, maker)),
  )

  constructor(
    readonly letters: LetterIndex,
    private readonly namesakes: Namesakes,
  ) {}

  /** The letters that bear on a product. With a key, only those that may cover that batch or one like it. */
  matchesOf(product: ProductListing, key?: string): LetterMatch[] {
    if (key !== undefined && !this.letters.hasNearBatch(key)) return []
    const names = product.aliases.tradeNames.flatMap(name => this.namesInLetters(name).alike)
    const bearings = new Map<LetterMedicine, LetterBearing | undefined>()
    return this.letters.under(names, regNumbersOf(product), key).flatMap(letter => {
      // A letter has a row for each batch, and may have hundreds about one medicine.
      const { medicine } = letter
      if (!bearings.has(medicine)) bearings.set(medicine, this.bearingOn(product, medicine))
      const bearing = bearings.get(medicine)
      return bearing ? { letter, bearing } : []
    })
  }

  /** Not the ingredient's name, and given by the catalogue to one maker only. */
  isBrand(tradeName: string): boolean {
    return this.ownershipOf(tradeName).isBrand
  }

  private bearingOn(product: ProductListing, letter: LetterMedicine): LetterBearing | undefined {
    const bearing = this.bearingAtAnyStrength(product, letter)
    return bearing === 'applies' && this.isAboutOtherStrength(product, letter) ? 'other_strength' : bearing
  }

  private bearingAtAnyStrength(product: ProductListing, letter: LetterMedicine): LetterBearing | undefined {
    const numbers = regNumbersOf(product).filter(number => letter.regNumbers.includes(number))
    const names = product.aliases.tradeNames.map(name => this.namesInLetters(name))
    const hasName = names.some(({ same }) => same.includes(letter.name))
    const hasSimilarName = names.some(({ alike }) => alike.includes(letter.name))
    if (!numbers.every(isSharedRegNumber))
      return hasSimilarName || !this.namesOtherMedicine(product, letter) ? 'applies' : 'similar_name'
    if (numbers.length === 0 && !hasName)
      return hasSimilarName && this.mayBeOfItsFamily(product, letter) ? 'similar_name' : undefined
    if (!this.isFromItsMaker(product, letter)) return 'other_maker'
    return arePlainlyDifferentForms(letter.row.form, formWordingOf(product)) ? 'other_form' : 'applies'
  }

  /** In a letter about many medicines, the regulator's file may give every row the registration number of one. */
  private namesOtherMedicine(product: ProductListing, { row }: LetterMedicine): boolean {
    const namesakes = this.ownershipOf(row.tradeName).sources.map(source => source.product)
    const subjects = namesakes.filter(other => this.mayBeMadeBy(other, row.manufacturer))
    return subjects.length > 0 && !subjects.some(other => mayShareIngredient(product.inn, other.inn))
  }

  /** A letter about "Тобрекс 2Х", which the catalogue lacks, may be about the brand Тобрекс, whoever made it. */
  private mayBeOfItsFamily(product: ProductListing, { row }: LetterMedicine): boolean {
    if (this.mayBeMadeBy(product, row.manufacturer)) return true
    const isUncatalogued =
      this.namesakes.of(row.tradeName).length === 0 && !isIngredientName(row.tradeName, product.inn)
    return isUncatalogued && this.isBrand(product.tradeName)
  }

  private isFromItsMaker(product: ProductListing, { row, regNumbers }: LetterMedicine): boolean {
    if (this.mayBeMadeBy(product, row.manufacturer)) return true
    const { sources, isBrand, hasOneHolder } = this.ownershipOf(product.tradeName)
    if (isBrand) return true
    if (sources.some(source => this.mayBeMadeBy(source.product, row.manufacturer))) return false
    // The catalogue has no such maker of this medicine, so the letter names a holder or a plant's former name.
    const registered = sources.filter(({ numbers }) => numbers.some(number => regNumbers.includes(number)))
    return hasOneHolder || registered.some(source => this.shareMaker(product, source.product))
  }

  private isAboutOtherStrength(product: ProductListing, letter: LetterMedicine): boolean {
    const strengths = this.strengthsIn(descriptionOf(letter.row))
    const compared = (other: ProductListing) => compareStrengths(strengths, this.strengthsIn(other.strength))
    const isItsSubject = (other: ProductListing) =>
      compared(other) === 'alike' && this.bearingAtAnyStrength(other, letter) === 'applies'
    return (
      compared(product) === 'different' &&
      [product, letter.row].some(({ tradeName }) => this.namesakes.of(tradeName).some(isItsSubject))
    )
  }

  private mayBeMadeBy({ aliases: { makers } }: ProductListing, maker: string): boolean {
    return makers.length === 0 || makers.some(own => this.makerTest(maker)(own)) || namesNoMaker(maker)
  }

  private shareMaker(one: ProductListing, other: ProductListing): boolean {
    return one.aliases.makers.some(maker => this.mayBeMadeBy(other, maker))
  }
}
