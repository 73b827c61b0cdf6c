import type { CityOutline } from '@sklyanka/core'
import { sumBy } from 'es-toolkit'
import { inChunks } from '../partners'

type Polygons = CityOutline['coordinates']

const AREAS_AT_ONCE = 16
// About a hectare. Neighbours' rounded borders leave slivers between them, which are not outside the city.
const SMALLEST_HOLE_IN_SQUARE_DEGREES = 1.5e-6

function areaOf(ring: number[][]) {
  const doubled = sumBy(ring, ([x = 0, y = 0], index) => {
    const [nextX = x, nextY = y] = ring[index + 1] ?? []
    return x * nextY - nextX * y
  })
  return Math.abs(doubled) / 2
}

const toFeature = (coordinates: Polygons) => ({
  type: 'Feature' as const,
  properties: {},
  geometry: { type: 'MultiPolygon' as const, coordinates },
})

/** In groups, so that a serving process is never busy with all of them at once. */
async function unite(areas: Polygons[]): Promise<Polygons> {
  if (areas.length <= 1) return areas[0] ?? []
  if (areas.length > AREAS_AT_ONCE) {
    const groups: Polygons[] = []
    for await (const group of inChunks(areas, AREAS_AT_ONCE)) groups.push(await unite(group))
    return unite(groups)
  }
  const { union } = await import('@turf/union')
  const whole = union({ type: 'FeatureCollection', features: areas.map(toFeature) })?.geometry
  return whole?.type === 'Polygon' ? [whole.coordinates] : (whole?.coordinates ?? [])
}

export async function outlineOf(areas: Polygons[]): Promise<CityOutline> {
  const isKept = (ring: number[][], index: number) => index === 0 || areaOf(ring) >= SMALLEST_HOLE_IN_SQUARE_DEGREES
  return { type: 'MultiPolygon', coordinates: (await unite(areas)).map(rings => rings.filter(isKept)) }
}
