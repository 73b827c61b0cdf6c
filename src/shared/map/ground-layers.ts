import type { LayerSpecification } from '@maplibre/maplibre-react-native'
import { mapValues } from 'es-toolkit'
import { byZoom, from, metroColour, ofClass } from './expressions'
import type { MapPalette } from './palettes'

interface RoadKind {
  classes: string[]
  minzoom: number
  widths: Record<number, number>
  look: 'street' | 'avenue'
}

/** From the least to the greatest, which is drawn on top. */
const ROADS: RoadKind[] = [
  { classes: ['service', 'pedestrian'], minzoom: 14, widths: { 14: 0.6, 18: 8 }, look: 'street' },
  { classes: ['minor'], minzoom: 12, widths: { 12: 0.5, 14: 2.5, 18: 16 }, look: 'street' },
  { classes: ['secondary', 'tertiary'], minzoom: 10, widths: { 10: 0.5, 14: 4.5, 18: 24 }, look: 'street' },
  { classes: ['primary'], minzoom: 8, widths: { 8: 0.4, 14: 5.5, 18: 28 }, look: 'avenue' },
  { classes: ['trunk', 'motorway'], minzoom: 6, widths: { 8: 1, 14: 7, 18: 32 }, look: 'avenue' },
]

const roadLayers = (palette: MapPalette, part: 'edge' | 'surface') =>
  ROADS.map(({ classes, minzoom, widths, look }): LayerSpecification => ({
    id: `${classes[0]}-${part}`,
    type: 'line',
    ...from('transportation'),
    filter: ofClass(...classes),
    minzoom,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint:
      part === 'edge'
        ? {
            'line-color': palette[`${look}Edge`],
            'line-width': byZoom(mapValues(widths, width => width + Math.min(width, 1.6))),
          }
        : { 'line-color': palette[look], 'line-width': byZoom(widths) },
  }))

const area = (layer: string, classes: string[], colour: string): LayerSpecification => ({
  id: `${layer}-${classes[0]}`,
  type: 'fill',
  ...from(layer),
  filter: ofClass(...classes),
  paint: { 'fill-color': colour },
})

export const groundLayers = (palette: MapPalette): LayerSpecification[] => [
  { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
  area('landuse', ['industrial'], palette.industry),
  area('landuse', ['hospital'], palette.hospital),
  area('landuse', ['cemetery'], palette.park),
  area('landcover', ['park', 'grass'], palette.park),
  area('landcover', ['wood'], palette.wood),
  {
    id: 'streams',
    type: 'line',
    ...from('waterway'),
    // Closer in, rivers are areas, and these lines would show the ones that run under the streets.
    maxzoom: 12,
    paint: { 'line-color': palette.water, 'line-width': byZoom({ 8: 0.6, 12: 1.4 }) },
  },
  { id: 'water', type: 'fill', ...from('water'), paint: { 'fill-color': palette.water } },
  {
    id: 'buildings',
    type: 'fill',
    ...from('building'),
    minzoom: 14,
    paint: { 'fill-color': palette.building, 'fill-outline-color': palette.buildingEdge },
  },
  {
    id: 'railways',
    type: 'line',
    ...from('transportation'),
    filter: ofClass('rail'),
    minzoom: 10,
    paint: { 'line-color': palette.rail, 'line-width': byZoom({ 10: 0.5, 18: 2 }) },
  },
  ...roadLayers(palette, 'edge'),
  ...roadLayers(palette, 'surface'),
  {
    id: 'city-border',
    type: 'line',
    ...from('city'),
    paint: { 'line-color': palette.border, 'line-width': 1.2, 'line-dasharray': [3, 2] },
  },
  {
    id: 'metro-lines',
    type: 'line',
    ...from('metro_line'),
    minzoom: 11,
    maxzoom: 14,
    paint: { 'line-color': metroColour, 'line-width': 1.4, 'line-opacity': 0.22 },
  },
  {
    id: 'metro-stations',
    type: 'circle',
    ...from('metro_station'),
    minzoom: 11,
    paint: {
      'circle-color': palette.land,
      'circle-radius': byZoom({ 11: 1.2, 15: 3 }),
      'circle-stroke-color': metroColour,
      'circle-stroke-width': byZoom({ 11: 1.2, 15: 2.5 }),
    },
  },
]
