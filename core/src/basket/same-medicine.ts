import { unitKeyOf } from '../amounts'
import { isSameMedicine, medicineOfProduct } from '../cabinet'
import { mergeTwins, type Product } from '../products'
import { makerWordsOf } from '../products/maker-words'
import { presentationKeyOf } from '../search/presentation'
import { substituteKeyOf } from '../search/substitutes'
import { nameKeyOf } from '../search/words'

/** "Парацетамол" and "Парацетамол-УБФ" are, and "Панадол" is not. */
const isNamedAfterIngredient = ({ tradeName, inn }: Product) => nameKeyOf(tradeName).startsWith(nameKeyOf(inn))

/** False for an ampoule with no volume in the catalogue: another pack of the same name may hold a different dose. */
function isComparable(product: Product) {
  const facts = { ...medicineOfProduct(product), productId: undefined, unit: product.unit }
  return product.packQty > 0 && isSameMedicine(facts, facts)
}

/**
 * Equal for packs of one name, strength, volume and form, whatever their maker and size. Substitutes that are named
 * after their ingredient count as one name. A brand never joins another: only the person swaps one in.
 */
export function medicineKeyOf(product: Product): string {
  if (!isComparable(product)) return product.id
  const generic = isNamedAfterIngredient(product) && substituteKeyOf(product)
  const named = [nameKeyOf(product.tradeName), nameKeyOf(product.inn), presentationKeyOf(product)]
  return [...(generic ? [generic] : named), unitKeyOf(product.unit)].join('\n')
}

/** False where too little is known of a medicine for any pack to be chosen on the person's behalf. */
export const allowsAnyMaker = (product: Product): boolean => isComparable(product) && !!substituteKeyOf(product)

/** Equal for the spellings of one maker's name. */
export const makerKeyOf = ({ manufacturer }: Product): string => makerWordsOf(manufacturer).sort().join(' ')

/** Whether two packs of one medicine differ only in their barcode. */
export const areTwins = (one: Product, other: Product): boolean =>
  nameKeyOf(one.tradeName) === nameKeyOf(other.tradeName) && mergeTwins([one, other]).length === 1

/** Whether `pack` will do for someone who asked for `wanted`. */
export function isAcceptablePack(pack: Product, wanted: Product, anyMaker = false): boolean {
  if (pack.id === wanted.id) return true
  if (pack.form !== wanted.form || medicineKeyOf(pack) !== medicineKeyOf(wanted)) return false
  return (anyMaker && allowsAnyMaker(wanted)) || areTwins(pack, wanted)
}
