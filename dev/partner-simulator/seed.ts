import type { OfferEntry, Product } from '@sklyanka/core'
import { SAMPLE_PACKS } from '../sample-data/packs'
import { seededRandom } from '../sample-data/random'
import { INVENTED_PHARMACIES } from './invented-pharmacies'
import type { PartnerClient } from './partner-client'

const packProducts = Object.values(SAMPLE_PACKS).map(pack => pack.product)

/** The first pharmacy has plenty of everything. The others have most sample packs, and a little of the rest. */
function inventOffers(products: Pick<Product, 'gtin'>[], pharmacyIndex: number): OfferEntry[] {
  const everywhere = seededRandom(0)
  const here = seededRandom(pharmacyIndex + 1)
  const isFirst = pharmacyIndex === 0

  return products.flatMap(({ gtin }) => {
    const price = Math.round((everywhere.between(60, 900) * here.between(85, 130)) / 100) + here.pick([0, 0, 0.5, 0.9])
    const share = packProducts.some(product => product.gtin === gtin) ? 0.7 : 0.1
    if (!isFirst && !here.chance(share)) return []
    return { gtin, price, inStock: isFirst ? 50 : here.pick([0, 1, 2, 3, 5, 8, 12, 20, 35]) }
  })
}

/** Sends the first `count` invented pharmacies and their prices, which are the same every time. */
export async function seedPharmacies(
  partner: PartnerClient,
  products: Pick<Product, 'gtin'>[] = packProducts,
  count = INVENTED_PHARMACIES.length,
) {
  const { items } = await partner.sendPharmacies(INVENTED_PHARMACIES.slice(0, count))
  for (const [index, { id }] of items.entries()) await partner.sendOffers(id, inventOffers(products, index))
  return items
}
