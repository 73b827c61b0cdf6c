import { intersection, orderBy } from 'es-toolkit'
import { arePlainlyDifferentForms, formWordingOf, type Product, tradeNameKey, wordingKey } from '../products'
import { splitIngredients } from '../safety'
import { compositionKeyOf, dosingRoutesOf, isSlowRelease, likelyRoutesOf } from '../search'
import { amountsKeyOf, haveOneForm } from './presentations'
import type { ProductSummary } from './read-summary'
import type { Subject } from './subjects'

const INGREDIENT_STEM_LENGTH = 6

/** True for 0,05% and 0,1%. False for "2%" and "20 мг/мл", which are one strength in two spellings. */
function areOtherFigures(one: string, other: string) {
  const [ours, theirs] = [amountsKeyOf(one), amountsKeyOf(other)]
  const unitsOf = (key: string) => key.replace(/\d[\d.e+]*/g, '#')
  return unitsOf(ours) === unitsOf(theirs) && ours !== theirs
}

function areOtherRoutes(one: string, other: string) {
  const [ours, theirs] = [dosingRoutesOf(one), dosingRoutesOf(other)]
  return ours.length > 0 && theirs.length > 0 && intersection(ours, theirs).length === 0
}

/** False only where the strength, release, route or form plainly differs. */
export function mayDescribe({ name, form, strength }: Subject, product: Product): boolean {
  const { tradeName, formName = '' } = product
  return !(
    areOtherFigures(strength, product.strength) ||
    (form && formName && isSlowRelease(`${name} ${form}`) !== isSlowRelease(`${tradeName} ${formName}`)) ||
    areOtherRoutes(form, formName) ||
    arePlainlyDifferentForms(form, formWordingOf(product))
  )
}

export function namesIngredientsOf({ parts }: ProductSummary, { inn }: Product): boolean {
  const paragraphs = ['2', '2.1', '2.2'].flatMap(number => parts.get(number) ?? [])
  const composition = wordingKey(paragraphs.map(({ text }) => text).join(' '))
  return splitIngredients(inn).every(({ name }) =>
    composition.includes(wordingKey(name).slice(0, INGREDIENT_STEM_LENGTH)),
  )
}

/** How a summary plainly differs from the product that it is given for. Brands are renamed, so `name` may be harmless. */
export function summaryMismatchOf(
  summary: ProductSummary,
  product: Product,
): 'medicine' | 'presentation' | 'name' | undefined {
  const { subjects } = summary
  if (subjects.length === 0) return 'name'
  const nameKey = tradeNameKey(product.tradeName)
  const isMentioned = subjects.some(({ name }) => wordingKey(name).includes(nameKey))
  const hasMoreIngredients =
    compositionKeyOf(product.inn) &&
    subjects.some(({ strength }) => strength.split('+').length > splitIngredients(product.inn).length)
  if (hasMoreIngredients || (!isMentioned && !namesIngredientsOf(summary, product))) return 'medicine'
  if (!subjects.some(subject => mayDescribe(subject, product))) return 'presentation'
  return subjects.some(({ name }) => tradeNameKey(name) === nameKey) ? undefined : 'name'
}

/** Of other products with the same ingredients, the one most like this: by route first, then form, strength and name. */
export function nearestAlternative(product: Product, others: readonly Product[]): Product | undefined {
  const routesOf = ({ formName, form }: Product) => likelyRoutesOf(formName, form)
  const likenesses = [
    (other: Product) => intersection(routesOf(product), routesOf(other)).length > 0,
    (other: Product) => haveOneForm(formWordingOf(product), formWordingOf(other)),
    (other: Product) => other.form === product.form,
    (other: Product) => amountsKeyOf(other.strength) === amountsKeyOf(product.strength),
    (other: Product) => other.tradeName === product.tradeName,
  ]
  const ranked = others.map(other => ({ other, likeness: likenesses.map(isAlike => Number(isAlike(other))).join('') }))
  return orderBy(ranked, ['likeness'], ['desc']).find(({ other }) => other.id !== product.id)?.other
}

/** Two sizes of one registered product, which have one leaflet. Every fact must be known and the same. */
export const haveOneLeaflet = (one: Product, other: Product): boolean =>
  (['regNumber', 'tradeName', 'strength', 'formName', 'manufacturer'] as const).every(
    fact => one[fact] && one[fact] === other[fact],
  )
