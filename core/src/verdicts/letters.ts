import { compact, memoize, uniq } from 'es-toolkit'
import {
  arePlainlyDifferentForms,
  areSimilarStems,
  formWordingOf,
  isSameMaker,
  isSharedRegNumber,
  nameKeysOf,
  namesNoMaker,
  nameStemsOf,
  type ProductListing,
  regNumberKeys,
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
  handles: Handles
}

/** How a letter bears on a product. Only `applies` can change a verdict. */
export type LetterBearing = 'applies' | 'other_maker' | 'other_form' | 'similar_name'

/** What a letter and a product must have one of in common, for the letter to be worth a closer look. */
interface Handles {
  names: string[]
  /** The names less what they add in brackets. Two that differ only there may be two medicines. */
  bareNames: string[]
  stems: string[][]
  numbers: string[]
  all: string[]
}

/** Letters by the keys of their batches. */
type Shelf = Map<string, FiledLetter[]>

/** No batch's key holds a space. */
const EVERY_BATCH = ' '

const withoutBrackets = (name: string) => name.replace(/\([^()]*\)|\[[^[\]]*\]/g, '')

/** A letter may add a description after a comma. */
const namesIn = ({ tradeName }: RegulatorLetter) => uniq([tradeName, tradeName.replace(/, (?![^([]*[)\]]).*/, '')])

const overlap = (one: string[], other: string[]) => one.some(name => other.includes(name))

const shareName = (one: Handles, other: Handles) =>
  overlap(one.names, other.names) || overlap(one.bareNames, other.names) || overlap(one.names, other.bareNames)

function fileOn(shelf: Shelf, letter: FiledLetter) {
  for (const key of letter.scope.isEveryBatch ? [EVERY_BATCH] : letter.batchKeys) {
    const filed = shelf.get(key)
    if (filed) filed.push(letter)
    else shelf.set(key, [letter])
  }
  return shelf
}

/** The regulator's letters carry no barcode, so they are filed by batch, name and registration number. */
export class LetterIndex {
  private readonly byBatch: Shelf = new Map()
  private readonly byHandle = new Map<string, Shelf>()
  private readonly products = new WeakMap<ProductListing, { handles: Handles; shelves: Shelf[] }>()
  private readonly readName = memoize((name: string) => ({ stems: nameStemsOf(name), keys: nameKeysOf(name) }))
  private readonly makerMatcherFor = memoize((maker: string) => memoize((other: string) => isSameMaker(maker, other)))

  constructor(letters: Iterable<RegulatorLetter>) {
    const effectOf = memoize(letterEffectOf)
    for (const letter of [...letters].sort((a, b) => Number(a.date < b.date) - Number(a.date > b.date))) {
      const scope = readBatchScope(letter.batches)
      const handles = this.handlesOf(namesIn(letter), [letter.regNumber])
      const filed = { scope, handles, effect: effectOf(letter.type), batchKeys: scope.batches.map(batchKey), ...letter }
      fileOn(this.byBatch, filed)
      for (const handle of handles.all) this.byHandle.set(handle, fileOn(this.byHandle.get(handle) ?? new Map(), filed))
    }
  }

  /** The letters that list this batch, whatever their medicine, newest first. */
  listing(key: string): FiledLetter[] {
    return this.byBatch.get(key) ?? []
  }

  /** The letters that may be about this product, and that list this batch or are about every batch. */
  covering(key: string, product: ProductListing): FiledLetter[] {
    const found: FiledLetter[] = []
    for (const shelf of this.placeOf(product).shelves) {
      for (const letter of shelf.get(key) ?? []) found.push(letter)
      for (const letter of shelf.get(EVERY_BATCH) ?? []) if (!letter.batchKeys.includes(key)) found.push(letter)
    }
    return found.length > 1 ? uniq(found) : found
  }

  /** The letters that apply to some batch of this product. */
  applyingTo(product: ProductListing): FiledLetter[] {
    const named = this.placeOf(product).shelves.flatMap(shelf => [...shelf.values()].flat())
    return uniq(named).filter(letter => this.bearingOn(product, letter) === 'applies')
  }

  /** Undefined for a letter about an unrelated medicine. */
  bearingOn(product: ProductListing, letter: FiledLetter): LetterBearing | undefined {
    const own = this.placeOf(product).handles
    const numbers = letter.handles.numbers.filter(number => own.numbers.includes(number))
    if (!numbers.every(isSharedRegNumber)) return 'applies'
    if (numbers.length === 0 && !shareName(letter.handles, own)) {
      const isSimilar = own.stems.some(stems => letter.handles.stems.some(others => areSimilarStems(stems, others)))
      return isSimilar && this.mayBeMadeBy(product, letter.manufacturer) ? 'similar_name' : undefined
    }
    if (!this.mayBeMadeBy(product, letter.manufacturer)) return 'other_maker'
    return arePlainlyDifferentForms(letter.form, formWordingOf(product)) ? 'other_form' : 'applies'
  }

  private mayBeMadeBy({ aliases: { makers } }: ProductListing, maker: string): boolean {
    return namesNoMaker(maker) || makers.length === 0 || makers.some(own => this.makerMatcherFor(maker)(own))
  }

  private handlesOf(tradeNames: string[], regNumbers: string[]): Handles {
    const read = tradeNames.map(name => this.readName(name))
    const names = uniq(read.flatMap(name => name.keys))
    const bareNames = tradeNames.flatMap(name => this.readName(withoutBrackets(name)).keys)
    const numbers = regNumberKeys(regNumbers.join(';'))
    const stems = read.map(name => name.stems)
    return { names, bareNames, stems, numbers, all: uniq(names.concat(bareNames, numbers, ...stems)) }
  }

  /** Where a product's letters lie. It is worked out once, and may be asked for ahead of a check. */
  placeOf(product: ProductListing) {
    const known = this.products.get(product)
    if (known) return known
    const handles = this.handlesOf(product.aliases.tradeNames, product.aliases.regNumbers)
    const place = { handles, shelves: compact(handles.all.map(handle => this.byHandle.get(handle))) }
    this.products.set(product, place)
    return place
  }
}
