import { type MedicineSummary, type Product, wordingKey } from '@sklyanka/core'
import { compact, upperFirst } from 'es-toolkit'
import { describeProduct } from '@/entities/cabinet-item'
import { format } from '@/shared/i18n'

const STRENGTHS_SHOWN = 4

/** "200 mg, 400 mg · tablets, capsules", or the whole description of a medicine's only pack. */
export function describeRange({ product, packCount, strengths, forms }: MedicineSummary) {
  if (packCount === 1) return describeProduct(product)
  const someStrengths = strengths.slice(0, STRENGTHS_SHOWN).join(', ') + (strengths.length > STRENGTHS_SHOWN ? '…' : '')
  const formNames = forms.map(form =>
    form === 'other' ? form === product.form && product.formName : format.form(form).toLowerCase(),
  )
  return upperFirst(compact([someStrengths, compact(formNames).join(', ')]).join(' · '))
}

/** Nothing where the trade name is the ingredient's own. */
export const ingredientLineOf = ({ product: { inn, tradeName } }: MedicineSummary) =>
  wordingKey(inn) === wordingKey(tradeName) ? '' : inn

export const summaryOfPack = (product: Product): MedicineSummary => ({
  product,
  packCount: 1,
  strengths: compact([product.strength]),
  forms: [product.form],
})
