import type { Face } from '@sklyanka/core'
import { faceColours } from '../theme/face-colours'
import type { Palette } from '../theme/palette'
import { drawFace } from './face'
import { circle, ellipse, type Layer, rect } from './layers'

const OUTLINE = 1.5
const MATRIX = ['10101010', '11001101', '10110010', '11010111', '10011000', '11101011', '10100110', '11111111']

/** What every picture is made with, so that they share one line, one palette and one backdrop. */
export function brushesOf({ colors, tones, picture }: Palette) {
  const flat = (fill: string, d: string, opacity?: number): Layer => ({ d, fill, opacity })
  const line = (stroke: string, d: string, strokeWidth = OUTLINE): Layer => ({ d, stroke, strokeWidth })
  const outlined = (fill: string, d: string): Layer => ({ ...line(picture.outline, d), fill })
  const coloured = (colour: Face['colour'], d: string): Layer => ({
    ...line(faceColours[colour].edge, d),
    fill: faceColours[colour].fill,
  })
  const moved = (transform: string, layers: Layer[]) =>
    layers.map(layer => ({ ...layer, transform: `${transform} ${layer.transform ?? ''}`.trim() }))
  const tick = (colour: string, x: number, y: number, size: number) =>
    line(colour, `M${x - size} ${y}l${0.7 * size} ${0.7 * size}l${1.3 * size} ${-1.4 * size}`, size * 0.48)

  return {
    inks: { ...picture, brand: colors.brand, white: colors.onFill },
    flat,
    line,
    outlined,
    coloured,
    moved,
    tick,
    paper: (d: string) => outlined(picture.paper, d),
    shade: (d: string) => flat(colors.black, d, 0.1),
    /** Lines that stand for text. */
    writing: (d: string) => line(picture.writing, d, 3.5),
    dashed: (d: string): Layer => ({ ...line(picture.outline, d), strokeDasharray: '3 4' }),
    backdrop: (tone: 'green' | 'blue'): Layer[] => [
      flat(
        tones[tone].tint,
        'M22 96C14 52 52 10 112 8c58 -2 112 24 108 80c-3 44 -40 64 -100 64c-54 0 -91 -16 -98 -56z',
      ),
      flat(colors.black, ellipse(120, 146, 84, 5), 0.08),
    ],
    sparkle: (colour: Face['colour'], x: number, y: number, size: number) =>
      flat(
        faceColours[colour].fill,
        `M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}z`,
      ),
    tickBadge: (x: number, y: number, radius: number): Layer[] => [
      { ...line(picture.paper, circle(x, y, radius), 3), fill: colors.brand },
      tick(colors.onFill, x, y, radius * 0.42),
    ],
    dataMatrix: (x: number, y: number, cell: number) =>
      flat(
        faceColours.black.edge,
        MATRIX.flatMap((row, down) =>
          [...row].map((bit, across) => (bit === '1' ? rect(x + across * cell, y + down * cell, cell, cell) : '')),
        ).join(''),
      ),
    /** A medicine's face with its centre at a point. */
    medicine: (shape: Face['shape'], colour: Face['colour'], accent: Face['accent'], [x, y, scale]: number[]) =>
      moved(`translate(${x} ${y}) scale(${scale}) translate(-24 -24)`, drawFace({ shape, colour, accent }).layers),
  }
}
export type Brushes = ReturnType<typeof brushesOf>
