import type { Pharmacy } from '../pharmacies'

export interface GeoPoint {
  lat: number
  lon: number
}

const EARTH_RADIUS_METRES = 6_371_009
const RADIANS_IN_DEGREE = Math.PI / 180

/** In a straight line, in whole metres. */
export function metresBetween(one: GeoPoint, other: GeoPoint): number {
  const north = Math.sin(((other.lat - one.lat) * RADIANS_IN_DEGREE) / 2)
  const east = Math.sin(((other.lon - one.lon) * RADIANS_IN_DEGREE) / 2)
  const narrowing = Math.cos(one.lat * RADIANS_IN_DEGREE) * Math.cos(other.lat * RADIANS_IN_DEGREE)
  const halfChord = Math.sqrt(north * north + narrowing * east * east)
  return Math.round(2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, halfChord)))
}

export interface NearbyPharmacy {
  pharmacy: Pharmacy
  /** Undefined while we don't know where the person is. */
  metres: number | undefined
}

export const withDistances = (pharmacies: readonly Pharmacy[], origin: GeoPoint | undefined): NearbyPharmacy[] =>
  pharmacies.map(pharmacy => ({ pharmacy, metres: origin && metresBetween(origin, pharmacy) }))

export const nearerFirst = (one: NearbyPharmacy, other: NearbyPharmacy): number =>
  (one.metres ?? 0) - (other.metres ?? 0)
