import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import fontkit from '@pdf-lib/fontkit'
import { memoize } from 'es-toolkit'
import sharp from 'sharp'
import { dotsOf } from './dot-matrix'

/** Sets a line as SVG, with its capitals from y = 0 to y = 1. */
export type Typeface = (text: string) => Promise<{ svg: string; width: number }>

const openFont = memoize((file: string) => fontkit.create(readFileSync(createRequire(import.meta.url).resolve(file))))

export const solid =
  (file: string): Typeface =>
  async text => {
    const font = openFont(file)
    const scale = 1 / font.glyphForCodePoint(72).bbox.maxY
    let x = 0
    const paths = [...text].map(letter => {
      // fontkit cannot measure the space of every font, so it is given the width of a full stop.
      const { path, advanceWidth } = font.glyphForCodePoint(letter.replace(' ', '.').charCodeAt(0))
      x += advanceWidth
      return letter === ' ' ? '' : `<path transform="translate(${x - advanceWidth})" d="${path.toSVG()}"/>`
    })
    return { svg: `<g transform="translate(0 1) scale(${scale} ${-scale})">${paths.join('')}</g>`, width: x * scale }
  }

const drawDots = (dots: { column: number; row: number }[], rows: number, radius: number) =>
  `<g transform="scale(${1 / rows})">${dots.map(({ column, row }) => `<circle cx="${column + 0.5}" cy="${row + 0.5}" r="${radius}"/>`).join('')}</g>`

export const inkjet =
  (radius: number, zero: '0' | 'Ø' = '0'): Typeface =>
  async text => ({
    svg: drawDots(dotsOf(text.replaceAll('0', zero)), 7, radius),
    width: (text.length * 6) / 7,
  })

/** A font as a coder with so many nozzles would print it. */
export const dotted =
  (file: string, rows: number): Typeface =>
  async text => {
    const { svg, width } = await solid(file)(text)
    const columns = Math.ceil(width * rows)
    const margin = 3
    const page = `<svg width="${columns}" height="${rows + 2 * margin}"><g transform="translate(0 ${margin}) scale(${rows})">${svg}</g></svg>`
    const cover = await sharp(Buffer.from(page)).extractChannel('alpha').raw().toBuffer()
    const dots = [...cover].flatMap((ink, at) =>
      ink > 100 ? [{ column: at % columns, row: Math.floor(at / columns) - margin }] : [],
    )
    return { svg: drawDots(dots, rows, 0.46), width }
  }

export const googleFont = (family: string, name: string, weight = '400Regular') =>
  `@expo-google-fonts/${family}/${weight}/${name}_${weight}.ttf`
