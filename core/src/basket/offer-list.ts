import { canReserveIn, type Offer } from '../pharmacies'
import { type NearbyPharmacy, nearerFirst } from './distance'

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
const lowerIdFirst = (one: NearbyPharmacy, other: NearbyPharmacy) => (one.pharmacy.id < other.pharmacy.id ? -1 : 1)

/** Below zero where `one` is the better pharmacy, given by how much it is dearer than `other`. */
export const compareSellers: Record<
  OfferSort,
  (one: NearbyPharmacy, other: NearbyPharmacy, dearerBy: number) => number
> = {
  price: (one, other, dearerBy) => dearerBy || nearerFirst(one, other) || lowerIdFirst(one, other),
  distance: (one, other, dearerBy) => nearerFirst(one, other) || dearerBy || lowerIdFirst(one, other),
}

export interface NearbyOffer extends NearbyPharmacy {
  offer: Offer
}

/** Sold-out offers come last, however cheap or near. */
export function listOffers(offers: readonly Offer[], sellers: Sellers, sort: OfferSort): NearbyOffer[] {
  const listed = offers.flatMap(offer => {
    const seller = sellers.get(offer.pharmacyId)
    return seller ? { ...seller, offer } : []
  })
  return listed.sort(
    (one, other) =>
      Math.sign(other.offer.inStock) - Math.sign(one.offer.inStock) ||
      compareSellers[sort](one, other, one.offer.price - other.offer.price),
  )
}
