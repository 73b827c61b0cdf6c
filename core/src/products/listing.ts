import { uniq } from 'es-toolkit'
import { arePlainlyDifferentForms } from './forms'
import { areSimilarStems, nameStemsOf, tradeNameKey, wordingKey } from './names'
import type { Product } from './schema'

/** Every spelling that any file has given for a product. A regulator's letter may use any of them. */
export interface ProductAliases {
  tradeNames: string[]
  /** Makers, packers and registration holders. */
  makers: string[]
  regNumbers: string[]
}

/** A product as a file lists it, before it has an id. */
export type ProductListing = Omit<Product, 'id'> & { aliases: ProductAliases }
export type ListedProduct = ProductListing & { id: string }

export const formWordingOf = (product: Pick<Product, 'form' | 'formName'>): string => product.formName || product.form

const MILLIGRAMS: Record<string, number> = { мкг: 0.001, mcg: 0.001, мг: 1, mg: 1, г: 1000, g: 1000 }

function plainStrengthOf({ strength, form }: ProductListing) {
  const [, figure = '', unit = ''] = /^(\d+(?:[.,]\d+)?)\s*(\D+)$/.exec(strength.toLowerCase()) ?? []
  const amount = Number(figure.replace(',', '.'))
  if (MILLIGRAMS[unit]) return { amount: Math.round(amount * MILLIGRAMS[unit] * 1000), unit: `mass of ${form}` }
  return ['%', 'мг/мл', 'mg/ml'].includes(unit) ? { amount, unit } : undefined
}

/** True for 5 mg and 10 mg. False for "5%" and "50 мг/мл", which are one strength in two spellings. */
function plainlyDifferInStrength(one: ProductListing, other: ProductListing): boolean {
  const [a, b] = [plainStrengthOf(one), plainStrengthOf(other)]
  return a !== undefined && b !== undefined && a.unit === b.unit && a.amount !== b.amount
}

function differInVolume(one: ProductListing, other: ProductListing): boolean {
  const [a, b] = [one, other].map(({ container }) => container?.replace(/^\D+/, ''))
  return !!a && !!b && a !== b
}

const shareName = (one: ProductListing, other: ProductListing) =>
  one.aliases.tradeNames.some(name => other.aliases.tradeNames.some(it => tradeNameKey(it) === tradeNameKey(name)))

function mayShareIngredient(one: ProductListing, other: ProductListing): boolean {
  const [a, b] = [wordingKey(one.inn), wordingKey(other.inn)]
  return a.startsWith(b) || b.startsWith(a)
}

/** Whether two rows with one barcode describe one medicine in different words. */
const areOneMedicine = (one: ProductListing, other: ProductListing) =>
  (shareName(one, other) ||
    (areSimilarStems(nameStemsOf(one.tradeName), nameStemsOf(other.tradeName)) && mayShareIngredient(one, other))) &&
  !arePlainlyDifferentForms(formWordingOf(one), formWordingOf(other)) &&
  !plainlyDifferInStrength(one, other) &&
  !differInVolume(one, other)

/** `main` with its blanks filled from `other`, and the aliases of both. */
const completed = (main: ProductListing, other: ProductListing): ProductListing => ({
  ...main,
  inn: main.inn || other.inn,
  strength: main.strength || other.strength,
  formName: main.formName ?? (main.form === other.form ? other.formName : undefined),
  container:
    main.container ?? (main.unit === other.unit && main.packQty === other.packQty ? other.container : undefined),
  manufacturer: main.manufacturer || other.manufacturer,
  country: main.country || other.country,
  regNumber: main.regNumber ?? other.regNumber,
  isRegistered: main.isRegistered ?? other.isRegistered,
  aliases: {
    tradeNames: uniq([...other.aliases.tradeNames, ...main.aliases.tradeNames]),
    makers: uniq([...other.aliases.makers, ...main.aliases.makers]),
    regNumbers: uniq([...other.aliases.regNumbers, ...main.aliases.regNumbers]),
  },
})

function distinctMedicines(listings: ProductListing[]): ProductListing[] {
  const medicines: ProductListing[] = []
  for (const listing of listings) {
    const known = medicines.find(medicine => areOneMedicine(medicine, listing))
    if (!known) {
      medicines.push(listing)
      continue
    }
    // A hospital's crate often carries the barcode of the single pack, which is what a household has.
    const { packQty, unit, container } =
      known.unit === listing.unit && listing.packQty < known.packQty ? listing : known
    medicines[medicines.indexOf(known)] = completed({ ...known, packQty, unit, container }, listing)
  }
  return medicines
}

/**
 * What one file's rows for a barcode come to, given the products already stored under it. A medicine keeps its id, also
 * when the file corrects its name, form or strength. A wholly different medicine is added beside it.
 */
export function settleBarcode(listings: ProductListing[], stored: ListedProduct[]): ListedProduct[] {
  const unclaimed = new Set(stored)
  const claim = (fits: (product: ListedProduct) => boolean) => {
    const product = [...unclaimed].find(fits)
    if (product) unclaimed.delete(product)
    return product
  }
  const medicines = distinctMedicines(listings)
  const unchanged = medicines.map(medicine => claim(product => areOneMedicine(product, medicine)))
  let count = stored.length
  return medicines.map((medicine, index) => {
    const isCorrected = (product: ListedProduct) =>
      shareName(product, medicine) || (medicine.inn !== '' && wordingKey(product.inn) === wordingKey(medicine.inn))
    const previous = unchanged[index] ?? claim(isCorrected)
    return previous
      ? { ...completed(medicine, previous), id: previous.id }
      : { ...medicine, id: `${medicine.gtin}-${++count}` }
  })
}
