import { unitCodeOf } from '../amounts'
import type { DosageForm, Product } from '../products'
import { splitIngredients } from '../safety/ingredients'
import { isSlowRelease, dosingRoutesOf } from './form-traits'
import { presentationKeyOf } from './presentation'
import { nameKeyOf } from './words'

/** Wordings that leave some of the ingredients unnamed, so two products that share one need not be alike. */
const VAGUE_INGREDIENTS = /прочие|поливитамин|гомеопат|не присвоен|отсутствует|^нет$/i
/** Biologicals and mixtures differ by more than the catalogue says: it lists two insulin mixes, 25% and 50%, alike. */
const UNIQUE_TO_BRAND =
  /инсулин|вакцин|токсин|иммуноглобулин|сыворотк|бактери|аллерген|фактор|интерферон|поэтин|маб$|питани|диализ|сложный/i
/** With these, a small difference in how much is absorbed matters, so a change of brand is for a doctor to make. */
const NARROW_MARGIN =
  /варфарин|левотироксин|циклоспорин|олимус|микофенол|карбамазепин|вальпро|фенитоин|фенобарбитал|примидон|ламотриджин|лития|теофиллин/i
const RATIO = /[%/|]/
const CONTAINERS = ['ampoule', 'sachet', 'piece']
const MEASURED_FORMS: DosageForm[] = ['liquid', 'drops', 'spray', 'ointment']
const FORMS_WITH_A_ROUTE: DosageForm[] = ['tablet', 'capsule', 'injection']

/** The same for any order, salt or spelling of the same substances. Empty where they are unknown. */
export const compositionKeyOf = (inn: string) =>
  (VAGUE_INGREDIENTS.test(inn) ? [] : splitIngredients(inn))
    .map(({ key }) => key)
    .sort()
    .join('+')

/** "50 мг/мл, 10 ampoules" may be 2 ml or 5 ml each, and one name's "капли 0,3%" may be for the eye or the ear. */
function isFullyDescribed({ strength, unit, form, formName = '' }: Product) {
  const isUsedWhole = form === 'injection' || CONTAINERS.includes(unitCodeOf(unit) ?? 'piece')
  const hasRoute = FORMS_WITH_A_ROUTE.includes(form) || dosingRoutesOf(formName).length > 0
  return strength !== '' && hasRoute && !(isUsedWhole && RATIO.test(strength))
}

const staysWithItsBrand = ({ tradeName, inn, strength, form, formName }: Product) =>
  // Without its wording, a slow tablet cannot be told from a plain one.
  !formName ||
  !compositionKeyOf(inn) ||
  UNIQUE_TO_BRAND.test(inn) ||
  NARROW_MARGIN.test(inn) ||
  // Brands of these differ in their salt, rate, solvent or device, which no catalogue column gives.
  isSlowRelease(`${tradeName} ${formName}`) ||
  form === 'injection' ||
  dosingRoutesOf(formName).includes('inhaled') ||
  // "200 мл" is the size of the bottle.
  (MEASURED_FORMS.includes(form) && !RATIO.test(strength))

/**
 * Equal for packs that may be offered in place of each other, and undefined where too little is known. The salt counts,
 * and so does the ingredients' order, which the figures of the strength follow.
 */
export function substituteKeyOf(product: Product): string | undefined {
  if (!isFullyDescribed(product)) return undefined
  const brand = staysWithItsBrand(product) ? nameKeyOf(product.tradeName) : ''
  return `${brand}|${nameKeyOf(product.inn)}|${presentationKeyOf(product)}`
}
