import type { LngLatBounds, StyleSpecification } from '@maplibre/maplibre-react-native'
import { TILES } from './expressions'
import { groundLayers } from './ground-layers'
import { labelLayers } from './label-layers'
import { darkMap, lightMap, type MapPalette } from './palettes'

/** West, south, east, north. */
export const MAP_BOUNDS: LngLatBounds = [36.7, 55.1, 38.1, 56.1]
export const MAP_ATTRIBUTION = '© OpenMapTiles © OpenStreetMap contributors'

const styleIn = (palette: MapPalette): StyleSpecification => ({
  version: 8,
  glyphs: 'asset://map/glyphs/{fontstack}/{range}.pbf',
  sources: {
    [TILES]: {
      type: 'vector',
      tiles: ['asset://map/tiles/{z}/{x}/{y}.pbf'],
      minzoom: 6,
      maxzoom: 14,
      bounds: MAP_BOUNDS,
    },
  },
  layers: [...groundLayers(palette), ...labelLayers(palette)],
})

export const mapStyles = { light: styleIn(lightMap), dark: styleIn(darkMap) }
