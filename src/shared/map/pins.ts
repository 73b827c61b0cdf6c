import type {
  CircleLayerSpecification,
  FilterSpecification,
  LngLat,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native'
import { type GeoPoint, metresBetween } from '@sklyanka/core'
import { minBy } from 'es-toolkit'
import type { Theme } from '../theme'
import fonts from './fonts.json'

export interface MapPin extends GeoPoint {
  id: string
  is24h: boolean
}

type Disc = Omit<CircleLayerSpecification, 'source'>
type Sign = Omit<SymbolLayerSpecification, 'source'>

export const toLngLat = ({ lat, lon }: GeoPoint): LngLat => [lon, lat]

export const asFeatures = (points: readonly (GeoPoint & Partial<MapPin>)[]): GeoJSON.FeatureCollection => ({
  type: 'FeatureCollection',
  features: points.map(point => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: toLngLat(point) },
    properties: { pinId: point.id, kind: point.is24h ? 'always' : 'daytime' },
  })),
})

/** A press reports everything under the finger. This is the pin or cluster nearest to its middle. */
export function pressedAmong(features: GeoJSON.Feature[], [pressLon, pressLat]: LngLat) {
  const points = features.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point') return []
    const [lon = 0, lat = 0] = geometry.coordinates
    const { pinId, cluster_id: clusterId } = (properties ?? {}) as { pinId?: string; cluster_id?: number }
    return { lat, lon, pinId, clusterId }
  })
  return minBy(points, point => metresBetween(point, { lat: pressLat, lon: pressLon }))
}

export function pinLayers({ colors, tones, tints }: Theme) {
  const disc = (id: string, colour: string, paint: Disc['paint']): Disc => ({
    id,
    type: 'circle',
    paint: { 'circle-color': colour, 'circle-stroke-color': colors.onFill, 'circle-stroke-width': 2, ...paint },
  })
  const halo = (id: string, colour: string, radius: number) =>
    disc(id, colour, { 'circle-radius': radius, 'circle-opacity': 0.28, 'circle-stroke-width': 0 })

  // Signs hold only our own digits and marks: a letter that the bundled glyphs lack would not be drawn.
  const signed = (base: Disc, filter: FilterSpecification, layout: Sign['layout']): [Disc, Sign] => [
    { ...base, filter },
    {
      id: `${base.id}-sign`,
      type: 'symbol',
      filter,
      layout: { 'text-font': ['literal', [fonts.medium]], 'text-allow-overlap': true, 'text-padding': 6, ...layout },
      paint: { 'text-color': colors.onFill },
    },
  ]
  const isKind = (kind: string): FilterSpecification => ['==', ['get', 'kind'], kind]

  return {
    origin: [halo('origin-halo', tones.blue.fill, 20), disc('origin-dot', tones.blue.fill, { 'circle-radius': 7 })],
    chosen: [halo('chosen-halo', tones.green.text, 26)],
    pins: [
      ...signed(disc('daytime', tones.green.fill, { 'circle-radius': 12 }), isKind('daytime'), {
        'text-field': '+',
        'text-size': 24,
      }),
      ...signed(disc('always', tints.purple.fill, { 'circle-radius': 12 }), isKind('always'), {
        'text-field': '24',
        'text-size': 12,
      }),
      ...signed(
        disc('clusters', tones.green.fill, {
          'circle-radius': ['step', ['get', 'point_count'], 14, 10, 16, 100, 19, 1000, 23],
          'circle-stroke-color': colors.brand,
          'circle-stroke-opacity': 0.35,
          'circle-stroke-width': 5,
        }),
        ['has', 'point_count'],
        { 'text-field': ['to-string', ['get', 'point_count']], 'text-size': 14 },
      ),
    ],
  }
}
