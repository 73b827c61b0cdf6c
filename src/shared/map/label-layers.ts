import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native'
import { byZoom, from, ofClass } from './expressions'
import fonts from './fonts.json'
import type { MapPalette } from './palettes'

type Details = Pick<SymbolLayerSpecification, 'filter' | 'minzoom' | 'maxzoom' | 'layout'>

/** Where labels collide, the later layer keeps its own. */
export function labelLayers(palette: MapPalette): SymbolLayerSpecification[] {
  const labels = (id: string, layer: string, colour: string, details: Details): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    ...from(layer),
    ...details,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.regular],
      'text-size': 12,
      'text-max-width': 8,
      ...details.layout,
    },
    paint: { 'text-color': colour, 'text-halo-color': palette.land, 'text-halo-width': 1.4 },
  })

  return [
    labels('house-numbers', 'housenumber', palette.streetLabel, {
      minzoom: 16,
      layout: { 'text-field': ['get', 'housenumber'], 'text-size': 11 },
    }),
    labels('pond-names', 'water_name', palette.waterLabel, { minzoom: 14 }),
    labels('street-names', 'transportation_name', palette.streetLabel, {
      minzoom: 13,
      layout: { 'symbol-placement': 'line', 'text-size': byZoom({ 13: 11, 17: 14 }) },
    }),
    labels('village-names', 'place', palette.streetLabel, { filter: ofClass('village'), minzoom: 11 }),
    labels('district-names', 'district_label', palette.areaLabel, {
      maxzoom: 14,
      layout: { 'text-size': 11, 'text-transform': 'uppercase', 'text-letter-spacing': 0.08, 'text-padding': 10 },
    }),
    labels('station-names', 'metro_station', palette.label, {
      minzoom: 12,
      layout: { 'text-font': [fonts.medium], 'text-anchor': 'top', 'text-offset': [0, 0.6], 'text-padding': 6 },
    }),
    labels('town-names', 'place', palette.label, {
      filter: ofClass('city', 'town'),
      maxzoom: 12,
      layout: { 'text-font': [fonts.medium], 'text-size': 14 },
    }),
  ]
}
