import { intersection } from 'es-toolkit'
import {
  arePlainlyDifferentForms,
  formWordingOf,
  type Product,
  splitTradeName,
  tradeNameKey,
  wordingKey,
} from '../products'
import { splitIngredients } from '../safety'
import { compositionKeyOf, isSlowRelease, dosingRoutesOf, strengthKeyOf } from '../search'
import type { ProductSummary } from './read-summary'

const STRENGTHS = /\d[\d.,]*\s?[^\s,\d]*(\s?[+/]?\s?\d[\d.,]*\s?[^\s,\d]*)*/g
const INGREDIENT_STEM_LENGTH = 6

function readSubject(subject: string) {
  const { name, description } = splitTradeName(subject.replace(/[®™]/g, ''))
  const form = description.replace(STRENGTHS, '').replace(/^[\s,]+/, '')
  return { name, form, strengths: description.match(STRENGTHS) ?? [] }
}

/** 0,05% against 0,1%. "2%" against "20 мг/мл" is only another spelling. */
function areOtherFigures(one: string, other: string) {
  const unitsOf = (strength: string) => strengthKeyOf(strength).replace(/[\d.]+/g, '#')
  return unitsOf(one) === unitsOf(other) && strengthKeyOf(one) !== strengthKeyOf(other)
}

function areOtherRoutes(one: string, other: string) {
  const [ours, theirs] = [dosingRoutesOf(one), dosingRoutesOf(other)]
  return ours.length > 0 && theirs.length > 0 && intersection(ours, theirs).length === 0
}

function mayDescribe({ name, form, strengths }: ReturnType<typeof readSubject>, product: Product) {
  const { tradeName, formName = '' } = product
  return !(
    (strengths.length > 0 && strengths.every(strength => areOtherFigures(strength, product.strength))) ||
    (form && formName && isSlowRelease(`${name} ${form}`) !== isSlowRelease(`${tradeName} ${formName}`)) ||
    areOtherRoutes(form, formName) ||
    arePlainlyDifferentForms(form, formWordingOf(product))
  )
}

/** How a summary plainly differs from the product that it is given for. Brands are renamed, so `name` may be harmless. */
export function summaryMismatchOf(
  { subjects, sections }: ProductSummary,
  product: Product,
): 'medicine' | 'presentation' | 'name' | undefined {
  if (subjects.length === 0) return 'name'
  const described = subjects.map(readSubject)
  const isMentioned = wordingKey(subjects.join(' ')).includes(tradeNameKey(product.tradeName))
  const ingredients = splitIngredients(product.inn)
  const composition = wordingKey(sections.find(({ kind }) => kind === 'composition')?.text ?? '')
  const lacksIngredient = ingredients.some(
    ({ name }) => !composition.includes(wordingKey(name).slice(0, INGREDIENT_STEM_LENGTH)),
  )
  const hasMoreIngredients =
    compositionKeyOf(product.inn) &&
    described.some(({ strengths }) => strengths.some(strength => strength.split('+').length > ingredients.length))
  if (hasMoreIngredients || (!isMentioned && lacksIngredient)) return 'medicine'
  if (!described.some(subject => mayDescribe(subject, product))) return 'presentation'
  return described.some(({ name }) => wordingKey(name) === tradeNameKey(product.tradeName)) ? undefined : 'name'
}

/** Two sizes of one registered product, which have one leaflet. Every fact must be known and the same. */
export const haveOneLeaflet = (one: Product, other: Product): boolean =>
  (['regNumber', 'tradeName', 'strength', 'formName', 'manufacturer'] as const).every(
    fact => one[fact] && one[fact] === other[fact],
  )
