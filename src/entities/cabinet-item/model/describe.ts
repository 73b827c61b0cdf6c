import { type MedicineFacts, printedGtin, type Product } from '@sklyanka/core'
import { compact, upperFirst } from 'es-toolkit'
import { format } from '@/shared/i18n'

/** "200 mg · Tablets". */
export const describeMedicine = ({ strength, form, formName }: Pick<MedicineFacts, 'strength' | 'form' | 'formName'>) =>
  upperFirst(compact([strength, formName || (form && form !== 'other' && format.form(form).toLowerCase())]).join(' · '))

/** "Tablets · 20 tablets" would say it twice. */
const packSize = ({ packQty, unit, form }: Product) => format.amount(packQty, unit === form ? 'piece' : unit)

/** Enough to tell a product from its namesakes. */
export const describeProduct = (product: Product) =>
  compact([describeMedicine(product), packSize(product), product.manufacturer]).join(' · ')

export const printedBarcode = ({ gtin }: Product) => printedGtin(gtin)
