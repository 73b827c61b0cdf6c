import { compact, countBy, intersection, uniq } from 'es-toolkit'
import { haveOneForm } from '../monographs/presentations'
import { arePlainlyDifferentForms, formWordingOf, isSameMaker, type ListedProduct, tradeNameKey } from '../products'
import { foldToLatin } from '../products/look-alikes'
import { compositionKeyOf, isSlowRelease, likelyRoutesOf } from '../search'
import { readDispensing } from './dispensing'
import { ATC_GROUPS, type ProductGroup } from './schema'

const ATC_CODE = new RegExp(String.raw`^[${ATC_GROUPS.join('')}](\d\d([A-Z]([A-Z](\d\d)?)?)?|$)`)
const ATC_LEVEL_LENGTHS = [7, 5, 4, 3, 1]
const CLEAR_MAJORITY = 2 / 3
/** With fewer registrations, their agreement says little about another company's. */
const FEWEST_ALIKE = 3

/** A row of the register of medicines, which has neither barcodes nor strengths. */
export interface Registration {
  nameKey: string
  composition: string
  form: string
  route: string
  atc: string
  dispensing: string
  holder: string
}

/** As much of a code as is well formed. */
export const readAtcCode = (text: string): string => ATC_CODE.exec(foldToLatin(text).replace(/\s/g, ''))?.[0] ?? ''

export const registrationKeysOf = ({ tradeName, inn }: { tradeName: string; inn: string }) => ({
  nameKey: tradeNameKey(tradeName),
  composition: compositionKeyOf(inn),
})

/** The deepest level on which most of them agree. */
function commonCodeOf(rows: Registration[]) {
  const codes = compact(rows.map(({ atc }) => atc))
  for (const length of ATC_LEVEL_LENGTHS) {
    const counts = Object.entries(countBy(codes, code => code.slice(0, length)))
    const common = counts.find(([, count]) => count >= codes.length * CLEAR_MAJORITY)
    if (common) return common[0]
  }
  return undefined
}

function narrowed(rows: Registration[], fits: (row: Registration) => boolean) {
  const fitting = rows.filter(fits)
  return fitting.length > 0 ? fitting : rows
}

/** `rows` are the registrations with the product's name or its ingredients. */
export function classifyProduct(product: ListedProduct, rows: Registration[]): ProductGroup {
  const { nameKey, composition } = registrationKeysOf(product)
  const [wording, routes] = [formWordingOf(product), likelyRoutesOf(product.formName, product.form)]
  const sharesRoute = (row: Registration) =>
    haveOneForm(row.form, wording) || intersection(routes, likelyRoutesOf(`${row.form} ${row.route}`)).length > 0
  const isItsHolder = ({ holder }: Registration) => product.aliases.makers.some(maker => isSameMaker(maker, holder))
  const statusesOf = (some: Registration[]) =>
    compact(some.map(row => readDispensing(row.dispensing, product.strength)))

  const alike = rows.filter(row => composition && row.composition === composition && sharesRoute(row))
  const named = rows.filter(
    row =>
      row.nameKey === nameKey &&
      sharesRoute(row) &&
      !arePlainlyDifferentForms(row.form, wording) &&
      isSlowRelease(row.form) === isSlowRelease(wording),
  )
  const own = narrowed(
    narrowed(named, row => haveOneForm(row.form, wording)),
    isItsHolder,
  )

  const [status, rival] = uniq(statusesOf(own))
  const others = statusesOf(alike)
  // Only "prescription" is ever inferred from other trade names, since a wrong "no prescription" is the worse mistake.
  const isAlwaysPrescribed = others.length >= FEWEST_ALIKE && others.every(other => other === 'prescription')
  const isNeverFree = statusesOf(own).every(it => it === 'prescription' || it === 'hospital')
  const atc = commonCodeOf(own) ?? commonCodeOf(alike)
  return {
    productId: product.id,
    atc,
    group: ATC_GROUPS.find(group => atc?.startsWith(group)),
    dispensing: rival
      ? isNeverFree
        ? 'prescription'
        : 'varies'
      : (status ?? (isAlwaysPrescribed ? 'prescription' : undefined)),
  }
}
