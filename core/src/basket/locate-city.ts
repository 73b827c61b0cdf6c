import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import { minBy } from 'es-toolkit'
import { type City, OTHER_CITY } from '../pharmacies'
import { type GeoPoint, metresBetween } from './distance'

/** How far a city with no outline is taken to reach. Zelenograd lies 37 km from the centre of Moscow. */
const CITY_REACH_METRES = 40_000

/** The code of the city that a point lies in: by its outline where it has one, otherwise by its centre. */
export function cityCodeAt(point: GeoPoint, cities: readonly City[]): string {
  const around = cities.filter(city =>
    city.outline
      ? booleanPointInPolygon([point.lon, point.lat], city.outline)
      : metresBetween(point, city) <= CITY_REACH_METRES,
  )
  return minBy(around, city => metresBetween(point, city))?.code ?? OTHER_CITY
}
