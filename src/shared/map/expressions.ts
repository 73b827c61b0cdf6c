import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec'
import { metroShades } from './palettes'

export const TILES = 'moscow'

export const from = (layer: string) => ({ source: TILES, 'source-layer': layer })

export const ofClass = (...classes: string[]): ExpressionSpecification => [
  'match',
  ['get', 'class'],
  classes,
  true,
  false,
]

/** A size for each of some whole zoom levels, growing smoothly between them. */
export const byZoom = (sizes: Record<number, number>): ExpressionSpecification => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...Object.entries(sizes).flatMap(([zoom, size]) => [Number(zoom), size]),
]

export const metroColour: ExpressionSpecification = [
  'to-color',
  [
    'coalesce',
    ['get', ['to-string', ['get', 'colour']], ['literal', metroShades]],
    ['get', 'colour'],
    metroShades.gray,
  ],
  metroShades.gray,
]
