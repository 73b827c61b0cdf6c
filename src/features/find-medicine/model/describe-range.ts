import { type MedicineSummary, type Product, strengthKeyOf, wordingKey } from '@sklyanka/core'
import { compact, uniq, uniqBy, upperFirst } from 'es-toolkit'
import { describeMedicine, describeProduct, spaceOutParts } from '@/entities/cabinet-item'
import { format } from '@/shared/i18n'

const FEW = 4

function firstFew(facts: string[]) {
  const shown = facts.slice(0, FEW)
  // Commas would not part "2,5 мг + 6,25 мг" from the next strength.
  return shown.join(shown.some(fact => /[,+]/.test(fact)) ? '; ' : ', ') + (facts.length > FEW ? '…' : '')
}

export const sizeOf = (pack: Product) => format.amount(pack.packQty, pack.unit)

export const describePresentation = (pack: Product) => describeMedicine(pack) || format.form(pack.form)

export const describePacks = (packs: [Product, ...Product[]]) =>
  packs.length === 1
    ? compact([sizeOf(packs[0]), packs[0].manufacturer]).join(' · ')
    : firstFew(uniq(packs.map(sizeOf)))

/** "200 mg, 400 mg · tablets, capsules" with what was asked for first, or the whole description of a medicine's only pack. */
export function describeRange({ product, packCount, strengths, forms }: MedicineSummary) {
  if (packCount === 1) return describeProduct(product, '\n')
  const formNames = uniq([product.form, ...forms]).map(
    form => (form === 'other' && form === product.form && product.formName) || format.form(form).toLowerCase(),
  )
  return upperFirst(
    compact([
      firstFew(uniqBy(compact([product.strength, ...strengths]), it => strengthKeyOf(it)).map(spaceOutParts)),
      formNames.join(', '),
    ]).join(' · '),
  )
}

/** Nothing where the trade name is the ingredient's own. */
export const ingredientLineOf = ({ product: { inn, tradeName } }: MedicineSummary) =>
  wordingKey(inn) === wordingKey(tradeName) ? '' : spaceOutParts(inn)

export const summaryOfPack = (product: Product): MedicineSummary => ({
  product,
  packCount: 1,
  strengths: compact([product.strength]),
  forms: [product.form],
})
