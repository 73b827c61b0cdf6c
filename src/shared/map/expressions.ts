import type { LineLayerSpecification } from '@maplibre/maplibre-react-native'
import { metroShades } from './palettes'

type Expression = Extract<NonNullable<LineLayerSpecification['paint']>['line-width'], unknown[]>

export const TILES = 'moscow'

export const from = (layer: string) => ({ source: TILES, 'source-layer': layer })

export const ofClass = (...classes: string[]): Expression => ['match', ['get', 'class'], classes, true, false]

/** A size for each of some whole zoom levels, growing smoothly between them. */
export const byZoom = (sizes: Record<number, number>): Expression => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...Object.entries(sizes).flatMap(([zoom, size]) => [Number(zoom), size]),
]

export const metroColour: Expression = [
  'to-color',
  [
    'coalesce',
    ['get', ['to-string', ['get', 'colour']], ['literal', metroShades]],
    ['get', 'colour'],
    metroShades.gray,
  ],
  metroShades.gray,
]
