import { minBy } from 'es-toolkit'
import { type City, type CityOutline, OTHER_CITY } from '../pharmacies'
import { type GeoPoint, metresBetween } from './distance'

/** How far a city with no outline is taken to reach. Zelenograd lies 37 km from the centre of Moscow. */
const CITY_REACH_METRES = 40_000

/** A ray to the east crosses the rings of a polygon an odd number of times only from inside, holes included. */
function isInPolygon({ lat, lon }: GeoPoint, rings: CityOutline['coordinates'][number]): boolean {
  let isInside = false
  for (const ring of rings) {
    ring.forEach(([fromLon = 0, fromLat = 0], index) => {
      const [toLon = 0, toLat = 0] = ring[(index + 1) % ring.length] ?? []
      const spansLatitude = fromLat > lat !== toLat > lat
      if (spansLatitude && lon < fromLon + ((lat - fromLat) * (toLon - fromLon)) / (toLat - fromLat))
        isInside = !isInside
    })
  }
  return isInside
}

/** The code of the city that a point lies in: by its outline where it has one, otherwise by its centre. */
export function cityCodeAt(point: GeoPoint, cities: readonly City[]): string {
  const around = cities.filter(city =>
    city.outline
      ? city.outline.coordinates.some(rings => isInPolygon(point, rings))
      : metresBetween(point, city) <= CITY_REACH_METRES,
  )
  return minBy(around, city => metresBetween(point, city))?.code ?? OTHER_CITY
}
