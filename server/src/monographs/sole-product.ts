import { BadRow } from '../imports'
import type { Catalogue } from '../products'

/** A text is never attached on a guess. */
export function soleProductUnder(catalogue: Catalogue, gtin: string) {
  const [product, ...others] = catalogue.withBarcode(gtin)
  if (!product) throw new BadRow(`No product has the barcode ${gtin}. Import the products first`)
  if (others.length > 0) {
    const names = [product, ...others].map(({ tradeName, strength }) => `${tradeName} ${strength}`.trim())
    throw new BadRow(`The barcode ${gtin} names more than one medicine: ${names.join('; ')}`)
  }
  return product
}
