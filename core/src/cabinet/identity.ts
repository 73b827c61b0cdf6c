import { unitCodeOf } from '../amounts'
import { fullStrengthOf, type Product, readableForm, readableName } from '../products'
import { type CabinetItem, MAX_INGREDIENTS_LENGTH, MAX_NAME_LENGTH } from '../records'

/** What tells one medicine from another. Every cabinet item is one; `medicineOfProduct` makes one from a product. */
export type MedicineFacts = Pick<
  CabinetItem,
  'productId' | 'gtin' | 'customName' | 'productName' | 'inn' | 'strength' | 'manufacturer' | 'form' | 'formName'
>

export const itemName = (item: Pick<CabinetItem, 'customName' | 'productName'>): string =>
  item.customName || readableName(item.productName ?? '')

const fitted = (text: string | undefined, maxLength = MAX_NAME_LENGTH) => text?.slice(0, maxLength) || undefined

export const medicineOfProduct = (product: Product): MedicineFacts => ({
  productId: product.id,
  gtin: product.gtin || undefined,
  productName: fitted(product.tradeName),
  inn: fitted(product.inn, MAX_INGREDIENTS_LENGTH),
  strength: fitted(fullStrengthOf(product)),
  manufacturer: fitted(product.manufacturer),
  form: product.form,
  formName: fitted(product.formName),
})

export const plainWording = (text = ''): string =>
  text.toLowerCase().replace(/ё/g, 'е').replace(/[®™]/g, '').replace(/,/g, '.')

const spellingOf = (text = '') => plainWording(readableForm(text)).replace(/\s/g, '')
const isSameWording = (one?: string, other?: string) => spellingOf(one) === spellingOf(other)

type CountedMedicine = MedicineFacts & { unit?: string }

/** An ampoule of "50 мг/мл" may hold 2 ml or 5 ml, so its dose is unknown. */
function hidesItsVolume({ strength = '', form, unit = '' }: CountedMedicine) {
  const code = unitCodeOf(unit)
  const isUsedWhole = code === 'ampoule' || code === 'sachet' || (code === 'piece' && form === 'injection')
  return isUsedWhole && /(%|\/ ?(мл|ml|г))$/.test(strength)
}

/** The same product, or the same name in the same strength and form, whatever the pack's size. */
export function isSameMedicine(one: CountedMedicine, other: CountedMedicine): boolean {
  if (one.productId && one.productId === other.productId) return true
  const name = one.productName || one.customName
  // The broad form "drops" covers both eye and nasal ones.
  const formsAgree =
    one.form === other.form && (!one.formName || !other.formName || isSameWording(one.formName, other.formName))
  return (
    !!name &&
    formsAgree &&
    isSameWording(name, other.productName || other.customName) &&
    isSameWording(one.strength, other.strength) &&
    !hidesItsVolume(one) &&
    !hidesItsVolume(other)
  )
}

/** True of an edit that makes an item another strength, substance or product. Filling in a blank or renaming does not. */
export function becomesOtherMedicine(before: MedicineFacts, after: MedicineFacts): boolean {
  if (before.strength && !isSameWording(before.strength, after.strength)) return true
  if (before.inn && !isSameWording(before.inn, after.inn)) return true
  const isLinkedAnew = !!after.productId && after.productId !== before.productId
  return isLinkedAnew && !isSameMedicine({ ...before, strength: undefined }, { ...after, strength: undefined })
}
