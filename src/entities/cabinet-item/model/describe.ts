import { fullStrengthOf, type MedicineFacts, printedGtin, type Product, readableForm } from '@sklyanka/core'
import { compact, upperFirst } from 'es-toolkit'
import { format } from '@/shared/i18n'

/** Catalogues join a combination's parts with a bare plus, where no line can break. */
export const spaceOutParts = (combination = '') => combination.replace(/ ?\+ ?/g, ' + ')

type Described = Pick<MedicineFacts, 'strength' | 'form' | 'formName'> & Pick<Product, 'container'>

export const describeStrength = (medicine: Described) => spaceOutParts(fullStrengthOf(medicine))

/** "200 mg · Tablets". */
export const describeMedicine = ({ form, formName = '', ...rest }: Described) =>
  upperFirst(
    compact([
      describeStrength(rest),
      readableForm(formName) || (form && form !== 'other' && format.form(form).toLowerCase()),
    ]).join(' · '),
  )

/** "Tablets · 20 tablets" would say it twice. */
const packSize = ({ packQty, unit, form }: Product) => format.amount(packQty, unit === form ? 'piece' : unit)

/** Enough to tell a product from its namesakes. */
export const describeProduct = (product: Product, beforeMaker = ' · ') =>
  compact([compact([describeMedicine(product), packSize(product)]).join(' · '), product.manufacturer]).join(beforeMaker)

export const optionOfProduct = (product: Product) => ({
  value: product.id,
  label: product.tradeName,
  hint: describeProduct(product, '\n'),
})

export const printedBarcode = ({ gtin }: Product) => printedGtin(gtin)
