import { keyBy, mapValues, uniqBy } from 'es-toolkit'
import { toKopecks } from '../amounts'
import { canReserveIn, type Offer } from '../pharmacies'
import type { Product } from '../products'
import { byText } from '../search/words'
import { type NearbyPharmacy, nearerFirst } from './distance'
import { makerKeyOf } from './same-medicine'

export const OFFER_SORTS = ['price', 'distance'] as const
export type OfferSort = (typeof OFFER_SORTS)[number]

/** Pharmacies that take reservations, by id. */
export type Sellers = ReadonlyMap<string, NearbyPharmacy>

export function sellersAmong(pharmacies: readonly NearbyPharmacy[], { only24h }: { only24h: boolean }): Sellers {
  const sellers = new Map<string, NearbyPharmacy>()
  for (const nearby of pharmacies) {
    const { id, city, is24h } = nearby.pharmacy
    if (canReserveIn(city) && (is24h || !only24h)) sellers.set(id, nearby)
  }
  return sellers
}

/** Offers arrive in no order, so a full tie goes by id: a refresh that changes nothing must not move the basket. */
const lowerIdFirst = (one: NearbyPharmacy, other: NearbyPharmacy) => byText(one.pharmacy.id, other.pharmacy.id)

/** Negative where `one` is the better pharmacy. `dearerBy` is its price less that of `other`. */
export const compareSellers: Record<
  OfferSort,
  (one: NearbyPharmacy, other: NearbyPharmacy, dearerBy: number) => number
> = {
  price: (one, other, dearerBy) => dearerBy || nearerFirst(one, other) || lowerIdFirst(one, other),
  distance: (one, other, dearerBy) => nearerFirst(one, other) || dearerBy || lowerIdFirst(one, other),
}

export interface NearbyOffer extends NearbyPharmacy {
  offer: Offer
  product: Product
  /** Unrounded, for comparing. A pack of unknown size counts as one unit. */
  kopecksPerUnit: number
}

/**
 * The offers of these products. Sold-out ones come last, however cheap or near. A pharmacy that has one pack under
 * several barcodes is listed with the best of them.
 */
export function listOffers(offers: readonly Offer[], products: readonly Product[], sellers: Sellers, sort: OfferSort) {
  const byId = keyBy(products, product => product.id)
  const listed = offers.flatMap((offer): NearbyOffer | [] => {
    const [seller, product] = [sellers.get(offer.pharmacyId), byId[offer.productId]]
    if (!seller || !product) return []
    return { ...seller, offer, product, kopecksPerUnit: toKopecks(offer.price) / (product.packQty || 1) }
  })
  listed.sort(
    (one, other) =>
      Math.sign(other.offer.inStock) - Math.sign(one.offer.inStock) ||
      compareSellers[sort](one, other, one.kopecksPerUnit - other.kopecksPerUnit) ||
      one.offer.price - other.offer.price ||
      byText(one.product.id, other.product.id),
  )
  const packKeys = mapValues(byId, product => [product.tradeName, product.packQty, makerKeyOf(product)].join())
  return uniqBy(listed, ({ offer }) => `${offer.pharmacyId} ${packKeys[offer.productId]}`)
}
