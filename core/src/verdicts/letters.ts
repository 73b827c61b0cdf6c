import { difference, memoize, uniq } from 'es-toolkit'
import { append } from '../lists'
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

/** One object for all the rows that describe their medicine in the same words. */
export interface LetterMedicine {
  /** The first of them. */
  row: RegulatorLetter
  name: MedicineName
  regNumbers: string[]
}

export interface FiledLetter extends ReadLetter {
  medicine: LetterMedicine
}

/** Where a letter gives its medicine's form and strength. */
export const descriptionOf = ({ form, tradeName }: RegulatorLetter): string =>
  /\d/.test(form) ? form : `${form} ${splitTradeName(tradeName).description}`.trim()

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
  /** Under their keys and their first stems. */
  private readonly namesByLead = new Map<string, MedicineName[]>()
  private readonly namesByLaterStem = new Map<string, MedicineName[]>()
  private readonly nameOf = memoize(readMedicineName)
  private readonly effectOf = memoize(letterEffectOf)
  private readonly regNumbersOf = memoize(regNumberKeys)
  private readonly numbersGivenFor = memoize((_wording: string): string[] => [])

  /** A row with no registration number has those that any other row gives for the same name, maker and form. */
  private readonly medicineOf = memoize(
    (row: RegulatorLetter): LetterMedicine => {
      const [own, givenAnywhere] = [this.regNumbersOf(row.regNumber), this.numbersGivenFor(wordingOf(row))]
      givenAnywhere.push(...difference(own, givenAnywhere))
      return { row, name: this.nameOf(row.tradeName), regNumbers: own.length > 0 ? own : givenAnywhere }
    },
    { getCacheKey: row => wordingOf(row) + row.regNumber },
  )

  constructor(rows: Iterable<RegulatorLetter> = []) {
    for (const row of rows) this.add(row)
  }

  add(row: RegulatorLetter) {
    const scope = readBatchScope(row.batches)
    const letter = { row, scope, effect: this.effectOf(row.type), medicine: this.medicineOf(row) }
    const { name } = letter.medicine
    const keys = uniq([...scope.keys.map(looseBatchKey), ...(scope.isEveryBatch || scope.ranges ? [MANY_BATCHES] : [])])
    function fileIn(byBatch: ByBatch = new Map()) {
      for (const key of keys) append(byBatch, key, letter)
      return byBatch
    }

    if (!this.byName.has(name)) {
      for (const word of leadsOf(name)) append(this.namesByLead, word, name)
      for (const stem of laterStemsOf(name)) append(this.namesByLaterStem, stem, name)
    }
    fileIn(this.byBatch)
    this.byName.set(name, fileIn(this.byName.get(name)))
    for (const number of this.regNumbersOf(row.regNumber))
      this.byRegNumber.set(number, fileIn(this.byRegNumber.get(number)))
    if (!this.newestDate || row.date > this.newestDate) this.newestDate = row.date
  }

  /** The letters, about any medicine, that may cover this batch or one like it. */
  nearBatch(key: string): FiledLetter[] {
    return uniq(lettersNear(this.byBatch, looseBatchKey(key)))
  }

  /** False for nearly every pack, which then needs no matching at all. */
  hasNearBatch(key: string): boolean {
    return this.byBatch.has(MANY_BATCHES) || this.byBatch.has(looseBatchKey(key))
  }

  /** The names in letters that are this one or similar to it. */
  namesLike(name: MedicineName): MedicineName[] {
    // One of two similar names holds the other's first stem, so those that share only a "форте" need no comparing.
    const sharingWord = uniq([
      ...leadsOf(name)
        .concat(laterStemsOf(name))
        .flatMap(word => this.namesByLead.get(word) ?? []),
      ...leadsOf(name).flatMap(word => this.namesByLaterStem.get(word) ?? []),
    ])
    return sharingWord.filter(other => areOneName(name, other) || areSimilarNames(name, other))
  }

  /** The letters under any of these names or numbers. With a key, only those that may cover that batch or one like it. */
  under(names: MedicineName[], regNumbers: string[], key?: string): FiledLetter[] {
    const found = new Set<FiledLetter>()
    for (const byBatch of [
      ...names.map(it => this.byName.get(it)),
      ...regNumbers.map(it => this.byRegNumber.get(it)),
    ]) {
      if (!byBatch) continue
      const lists = key === undefined ? byBatch.values() : [lettersNear(byBatch, looseBatchKey(key))]
      for (const letters of lists) for (const letter of letters) found.add(letter)
    }
    return [...found]
  }
}

const wordingOf = ({ tradeName, manufacturer, form }: RegulatorLetter) => tradeName + manufacturer + form

const leadsOf = ({ keys, bareKeys, stems }: MedicineName) =>
  uniq(keys.concat(bareKeys, ...stems.map(all => all.slice(0, 1))))
const laterStemsOf = ({ stems }: MedicineName) => uniq(stems.flatMap(all => all.slice(1)))
