import { memoize } from 'es-toolkit'
import {
  arePlainlyDifferentForms,
  areSimilarNames,
  formWordingOf,
  isSameMaker,
  isSharedRegNumber,
  namesNoMaker,
  type ProductListing,
  regNumberKeys,
  tradeNameKey,
} from '../products'
import type { Day } from '../time'
import { batchKey } from './batch'
import { type BatchScope, readBatchScope } from './letter-batches'
import { type LetterEffect, letterEffectOf } from './letter-types'

/** A row of the regulator's letters, in its own words. What it does not give is empty. */
export interface RegulatorLetter {
  tradeName: string
  form: string
  batches: string
  manufacturer: string
  regNumber: string
  /** What the medicine was found to be, such as "недоброкачественное ЛС". */
  status: string
  /** What was decided, such as "Отзыв". */
  type: string
  defect: string
  number: string
  date: Day
}

export interface FiledLetter extends RegulatorLetter {
  effect: LetterEffect
  scope: BatchScope
  batchKeys: string[]
  nameKey: string
  regKeys: string[]
}

/** How a letter bears on a product. Only `applies` can change a verdict. */
export type LetterBearing = 'applies' | 'other_maker' | 'other_form' | 'similar_name'

function fileUnder(index: Map<string, FiledLetter[]>, keys: string[], letter: FiledLetter) {
  for (const key of keys) {
    const filed = index.get(key)
    if (filed) filed.push(letter)
    else index.set(key, [letter])
  }
}

/** The regulator's letters carry no barcode, so they are filed by batch, name and registration number. */
export class LetterIndex {
  private readonly byBatch = new Map<string, FiledLetter[]>()
  private readonly byMedicine = new Map<string, FiledLetter[]>()
  private readonly everyBatchByMedicine = new Map<string, FiledLetter[]>()
  private readonly nameKeyOf = memoize(tradeNameKey)
  private readonly regKeysOf = memoize(regNumberKeys)
  private readonly makerMatcherFor = memoize((maker: string) => memoize((other: string) => isSameMaker(maker, other)))
  private readonly keysOf = memoize(({ aliases }: ProductListing) => [
    ...aliases.tradeNames.map(name => this.nameKeyOf(name)).filter(Boolean),
    ...aliases.regNumbers.flatMap(number => this.regKeysOf(number)),
  ])

  constructor(letters: Iterable<RegulatorLetter>) {
    const effectOf = memoize(letterEffectOf)
    for (const letter of letters) {
      const scope = readBatchScope(letter.batches)
      const filed: FiledLetter = {
        ...letter,
        scope,
        effect: effectOf(letter.type),
        batchKeys: scope.batches.map(batchKey),
        nameKey: this.nameKeyOf(letter.tradeName),
        regKeys: this.regKeysOf(letter.regNumber),
      }
      const medicineKeys = [filed.nameKey, ...filed.regKeys]
      fileUnder(this.byMedicine, medicineKeys, filed)
      if (scope.isEveryBatch) fileUnder(this.everyBatchByMedicine, medicineKeys, filed)
      else fileUnder(this.byBatch, filed.batchKeys, filed)
    }
  }

  /** The letters that list this batch, whatever their medicine. */
  listing(key: string): FiledLetter[] {
    return this.byBatch.get(key) ?? []
  }

  /** The letters that list this batch, and those about every batch of a medicine with this product's name or number. */
  covering(key: string, product: ProductListing): FiledLetter[] {
    const general = this.keysOf(product).flatMap(medicine => this.everyBatchByMedicine.get(medicine) ?? [])
    return [...this.listing(key), ...general.filter(letter => !letter.batchKeys.includes(key))]
  }

  /** The letters that apply to some batch of this product. */
  applyingTo(product: ProductListing): FiledLetter[] {
    const named = new Set(this.keysOf(product).flatMap(medicine => this.byMedicine.get(medicine) ?? []))
    return [...named].filter(letter => this.bearingOn(product, letter) === 'applies')
  }

  /** Undefined for a letter about an unrelated medicine. */
  bearingOn(product: ProductListing, letter: FiledLetter): LetterBearing | undefined {
    const keys = this.keysOf(product)
    const numbers = letter.regKeys.filter(key => keys.includes(key))
    if (!numbers.every(isSharedRegNumber)) return 'applies'
    if (numbers.length === 0 && !keys.includes(letter.nameKey)) {
      const isSimilar =
        keys.some(key => key.includes(letter.nameKey.slice(0, 5)) || letter.nameKey.includes(key.slice(0, 5))) &&
        product.aliases.tradeNames.some(name => areSimilarNames(name, letter.tradeName))
      return isSimilar && this.mayBeMadeBy(product, letter.manufacturer) ? 'similar_name' : undefined
    }
    if (!this.mayBeMadeBy(product, letter.manufacturer)) return 'other_maker'
    return arePlainlyDifferentForms(letter.form, formWordingOf(product)) ? 'other_form' : 'applies'
  }

  private mayBeMadeBy({ aliases: { makers } }: ProductListing, maker: string): boolean {
    return namesNoMaker(maker) || makers.length === 0 || makers.some(own => this.makerMatcherFor(maker)(own))
  }
}
