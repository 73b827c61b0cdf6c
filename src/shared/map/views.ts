import { type GeoPoint, metresBetween } from '@sklyanka/core'
import { clamp } from 'es-toolkit'
import { MAP_BOUNDS } from './map-style'
import { toLngLat } from './pins'

export const ZOOM = { least: 8, city: 9.5, neighbourhood: 14, lastClustered: 15, house: 16, most: 18 }

/** At Moscow's latitude, with tiles of 512 points. */
const METRES_PER_POINT_AT_ZOOM_0 = 44_000
/** So far from the middle, a pin is whole on the smallest phone. */
const POINTS_IN_VIEW = 110

export function viewOf(point: GeoPoint | undefined, zoom: number) {
  const [west, south, east, north] = MAP_BOUNDS
  const isOnMap = point && point.lon > west && point.lon < east && point.lat > south && point.lat < north
  return isOnMap ? { center: toLngLat(point), zoom } : { center: toLngLat({ lat: 55.75, lon: 37.62 }), zoom: ZOOM.city }
}

/** The neighbourhood of `origin`, or as much more as it takes to show the nearest pin. */
export function viewAround(origin: GeoPoint | undefined, pins: readonly GeoPoint[]) {
  const metres = origin ? pins.reduce((least, pin) => Math.min(least, metresBetween(origin, pin)), Infinity) : 0
  const zoom = Math.log2((METRES_PER_POINT_AT_ZOOM_0 * POINTS_IN_VIEW) / metres)
  return viewOf(origin, clamp(zoom, ZOOM.least, ZOOM.neighbourhood))
}
