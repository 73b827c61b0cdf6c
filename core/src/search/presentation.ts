import { memoize } from 'es-toolkit'
import { DOSAGE_FORMS, fullStrengthOf, type Product } from '../products'
import { byText, isNumber, searchWordsOf } from './words'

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

export const strengthKeyOf = memoize((strength: string): string => {
  const words = searchWordsOf(strength.replace(/%/g, ' процент '))
  // In "50+250 мкг" the first figure has no unit of its own to be scaled by.
  const sharesUnit = words.some((word, index) => isNumber(word) && isNumber(words[index + 1]))
  return (sharesUnit ? words : inCommonUnits(words)).join(' ')
})

const formKeyOf = memoize((formName: string = '') =>
  searchWordsOf(formName)
    .filter(word => !PLAIN_COAT.test(word))
    .map(word => word.replace(ENDING, ''))
    .join(' '),
)

const fullStrengthKeyOf = (product: Pick<Product, 'strength' | 'container'>) => strengthKeyOf(fullStrengthOf(product))

/** Equal for products of one strength, container and form, however a publisher words them. */
export const presentationKeyOf = (product: Pick<Product, 'strength' | 'container' | 'form' | 'formName'>): string =>
  `${product.form}|${formKeyOf(product.formName)}|${fullStrengthKeyOf(product)}`

const weightOf = (product: Product) => parseFloat(fullStrengthKeyOf(product)) || 0
const volumeOf = ({ container = '' }: Product) => parseFloat(strengthKeyOf(container).replace(/^\D+/, '')) || 0

const byPresentation = (one: Product, other: Product) =>
  DOSAGE_FORMS.indexOf(one.form) - DOSAGE_FORMS.indexOf(other.form) ||
  byText(formKeyOf(one.formName), formKeyOf(other.formName)) ||
  weightOf(one) - weightOf(other) ||
  volumeOf(one) - volumeOf(other) ||
  byText(fullStrengthKeyOf(one), fullStrengthKeyOf(other))

/** A list for each strength and form: by form, then the weakest first; within it, the smallest pack first. */
export function groupByPresentation(packs: readonly Product[]): [Product, ...Product[]][] {
  const ordered = [...packs].sort(
    (one, other) =>
      byPresentation(one, other) || one.packQty - other.packQty || byText(one.manufacturer, other.manufacturer),
  )
  const groups: [Product, ...Product[]][] = []
  for (const pack of ordered) {
    const last = groups[groups.length - 1]
    if (last && byPresentation(last[0], pack) === 0) last.push(pack)
    else groups.push([pack])
  }
  return groups
}
