import { groupBy, sortBy } from 'es-toolkit'
import { DOSAGE_FORMS, type Product } from '../products'
import { isNumber, searchWordsOf } from './words'

const SCALES = new Map([
  ['г', { by: 1000, unit: 'мг' }],
  ['g', { by: 1000, unit: 'мг' }],
  ['mg', { by: 1, unit: 'мг' }],
  ['мкг', { by: 0.001, unit: 'мг' }],
  ['mcg', { by: 0.001, unit: 'мг' }],
  ['тыс', { by: 1000, unit: '' }],
  ['млн', { by: 1_000_000, unit: '' }],
])
/** A plain coat changes nothing in how a tablet acts, unlike an enteric one or a slow release. */
const PLAIN_COAT = /^(покрыт|пленочн|оболочк|сахарн)/
const ENDING = /(ого|его|[аеиоуыя][ехмйяю]?)$/

/** A strength's words with its figures in common units, so that "0,5 г" and "500 мг" read alike. */
export function inCommonUnits(words: readonly string[]): string[] {
  const scaled = words.map((word, index) =>
    isNumber(word)
      ? String(Number((Number(word) * (SCALES.get(words[index + 1] ?? '')?.by ?? 1)).toPrecision(9)))
      : (SCALES.get(word)?.unit ?? word),
  )
  return scaled.filter(Boolean)
}

type Presented = Pick<Product, 'strength' | 'form' | 'formName'>

export function strengthKeyOf({ strength }: Pick<Product, 'strength'>): string {
  const words = searchWordsOf(strength.replace(/%/g, ' процент '))
  // In "50+250 мкг" the first figure has no unit of its own to be scaled by.
  const sharesUnit = words.some((word, index) => isNumber(word) && isNumber(words[index + 1]))
  return (sharesUnit ? words : inCommonUnits(words)).join(' ')
}

const formKeyOf = ({ formName = '' }: Presented) =>
  searchWordsOf(formName)
    .filter(word => !PLAIN_COAT.test(word))
    .map(word => word.replace(ENDING, ''))
    .join(' ')

/** Equal for products of one strength and form, however a publisher words them. */
export const presentationKeyOf = (product: Presented): string =>
  [product.form, formKeyOf(product), strengthKeyOf(product)].join('|')

/** A list for each strength and form: by form, then the weakest first; within it, the smallest pack first. */
export function groupByPresentation<Pack extends Product>(packs: readonly Pack[]): [Pack, ...Pack[]][] {
  const ordered = sortBy(
    packs.map(pack => ({
      pack,
      key: presentationKeyOf(pack),
      form: `${DOSAGE_FORMS.indexOf(pack.form)} ${formKeyOf(pack)}`,
      strength: parseFloat(strengthKeyOf(pack)) || 0,
    })),
    ['form', 'strength', ({ pack }) => pack.packQty, ({ pack }) => pack.manufacturer],
  )
  const groups = Object.values(groupBy(ordered, ({ key }) => key))
  return groups.map(group => group.map(({ pack }) => pack) as [Pack, ...Pack[]])
}
