import type { ProductListing } from '@sklyanka/core'

/** An invented product, known by no other spellings than its own. */
export function listingOf(changes: Partial<ProductListing> = {}): ProductListing {
  const product = {
    gtin: '09520000000011',
    tradeName: 'Велоран',
    inn: 'Велопрофен',
    form: 'tablet' as const,
    strength: '200 мг',
    packQty: 20,
    unit: 'tablet',
    manufacturer: 'Ясеньфарм АО',
    country: '',
    regNumber: 'ЛП-009901',
    ...changes,
  }
  const aliases = { tradeNames: [product.tradeName], makers: [product.manufacturer], regNumbers: [product.regNumber] }
  return { aliases, ...product }
}
