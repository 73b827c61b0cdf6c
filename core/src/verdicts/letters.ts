import { memoize, uniq } from 'es-toolkit'
import { regNumberKeys, splitTradeName } from '../products'
import type { Day } from '../time'
import { looseBatchKey } from './batch'
import { type BatchScope, readBatchScope } from './letter-batches'
import { type LetterEffect, letterEffectOf } from './letter-types'
import { areOneName, areSimilarNames, type MedicineName, readMedicineName } from './medicine-names'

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
  link: string
}

/** A row with its type and its batch cell understood. */
export interface ReadLetter {
  row: RegulatorLetter
  effect: LetterEffect
  scope: BatchScope
}

export interface FiledLetter extends ReadLetter {
  name: MedicineName
  regNumbers: string[]
}

export const readLetter = (row: RegulatorLetter): ReadLetter => ({
  row,
  effect: letterEffectOf(row.type),
  scope: readBatchScope(row.batches),
})

/** Where a letter gives its medicine's form and strength. */
export const descriptionOf = ({ form, tradeName }: RegulatorLetter): string =>
  /\d/.test(form) ? form : `${form} ${splitTradeName(tradeName).description}`.trim()

export function append<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value) {
  const list = lists.get(key)
  if (list) list.push(value)
  else lists.set(key, [value])
}

/** Letters by the loose keys of their batches. */
type ByBatch = Map<string, FiledLetter[]>

/** Ranges and "все серии" are filed under this, since no batch's key holds a space. */
const MANY_BATCHES = ' '

const lettersNear = (byBatch: ByBatch, looseKey: string) => [
  ...(byBatch.get(looseKey) ?? []),
  ...(byBatch.get(MANY_BATCHES) ?? []),
]

/**
 * The regulator's letters carry no barcode, so they are filed by batch, name and registration number. It only narrows
 * the search: `LetterMatcher` says what a letter means for a product.
 */
export class LetterIndex {
  newestDate: Day | undefined
  private readonly byBatch: ByBatch = new Map()
  private readonly byName = new Map<MedicineName, ByBatch>()
  private readonly byRegNumber = new Map<string, ByBatch>()
  private readonly namesByWord = new Map<string, MedicineName[]>()
  private readonly nameOf = memoize(readMedicineName)
  private readonly regNumbersOf = memoize(regNumberKeys)

  constructor(rows: Iterable<RegulatorLetter> = []) {
    for (const row of rows) this.add(row)
  }

  add(row: RegulatorLetter) {
    const { effect, scope } = readLetter(row)
    const name = this.nameOf(row.tradeName)
    const letter = { row, effect, scope, name, regNumbers: this.regNumbersOf(row.regNumber) }
    const keys = uniq([...scope.keys.map(looseBatchKey), ...(scope.isEveryBatch || scope.ranges ? [MANY_BATCHES] : [])])
    function fileIn(byBatch: ByBatch = new Map()) {
      for (const key of keys) append(byBatch, key, letter)
      return byBatch
    }

    if (!this.byName.has(name)) for (const word of wordsOf(name)) append(this.namesByWord, word, name)
    fileIn(this.byBatch)
    this.byName.set(name, fileIn(this.byName.get(name)))
    for (const number of letter.regNumbers) this.byRegNumber.set(number, fileIn(this.byRegNumber.get(number)))
    if (!this.newestDate || row.date > this.newestDate) this.newestDate = row.date
  }

  /** The letters, about any medicine, that may cover this batch or one like it. */
  nearBatch(key: string): FiledLetter[] {
    return uniq(lettersNear(this.byBatch, looseBatchKey(key)))
  }

  /** The names in letters that are this one or similar to it. */
  namesLike(name: MedicineName): MedicineName[] {
    const sharingWord = uniq(wordsOf(name).flatMap(word => this.namesByWord.get(word) ?? []))
    return sharingWord.filter(other => areOneName(name, other) || areSimilarNames(name, other))
  }

  /** The letters under any of these names or numbers. With a key, only those that may cover that batch or one like it. */
  under(names: MedicineName[], regNumbers: string[], key?: string): FiledLetter[] {
    const found: FiledLetter[][] = []
    for (const byBatch of [...names.map(it => this.byName.get(it)), ...regNumbers.map(it => this.byRegNumber.get(it))])
      if (byBatch)
        found.push(key === undefined ? [...byBatch.values()].flat() : lettersNear(byBatch, looseBatchKey(key)))
    return found.length > 0 ? uniq(found.flat()) : []
  }
}

const wordsOf = ({ keys, bareKeys, stems }: MedicineName) => uniq(keys.concat(bareKeys, ...stems))
