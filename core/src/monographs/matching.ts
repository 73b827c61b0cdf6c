import {
  arePlainlyDifferentForms,
  formWordingOf,
  type Product,
  splitTradeName,
  tradeNameKey,
  wordingKey,
} from '../products'
import { splitIngredients } from '../safety'
import { strengthKeyOf } from '../search'
import type { ProductSummary } from './read-summary'

const STRENGTH = /\d[\d.,]*\s?[^\s,\d]*(\s?[+/]?\s?\d[\d.,]*\s?[^\s,\d]*)*/
const PLAIN_MASS = /^[\d.]+ мг$/
const INGREDIENT_STEM_LENGTH = 6

function mayDescribe(subject: string, product: Product) {
  const { description } = splitTradeName(subject.replace(/[®™]/g, ''))
  const form = description.replace(STRENGTH, '').replace(/^[\s,]+/, '')
  const strengths = [STRENGTH.exec(description)?.[0] ?? '', product.strength].map(strength => strengthKeyOf(strength))
  const differInStrength = strengths.every(key => PLAIN_MASS.test(key)) && strengths[0] !== strengths[1]
  return !differInStrength && !arePlainlyDifferentForms(form, formWordingOf(product))
}

/** How a summary plainly differs from the product that it is given for. Brands are renamed, so `name` may be harmless. */
export function summaryMismatchOf(
  { subjects, sections }: ProductSummary,
  product: Product,
): 'medicine' | 'presentation' | 'name' | undefined {
  if (subjects.length === 0) return 'name'
  const isNamed = wordingKey(subjects.join(' ')).includes(tradeNameKey(product.tradeName))
  const composition = wordingKey(sections.find(({ kind }) => kind === 'composition')?.text ?? '')
  const lacksIngredient = splitIngredients(product.inn).some(
    ({ name }) => !composition.includes(wordingKey(name).slice(0, INGREDIENT_STEM_LENGTH)),
  )
  if (!isNamed && lacksIngredient) return 'medicine'
  if (!subjects.some(subject => mayDescribe(subject, product))) return 'presentation'
  return isNamed ? undefined : 'name'
}

/** Two sizes of one registered product, which have one leaflet. Every fact must be known and the same. */
export const haveOneLeaflet = (one: Product, other: Product): boolean =>
  (['regNumber', 'tradeName', 'strength', 'formName', 'manufacturer'] as const).every(
    fact => one[fact] && one[fact] === other[fact],
  )
