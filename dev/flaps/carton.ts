import sharp from 'sharp'
import { type Barcode, drawBarcode } from '../barcodes'
import type { Run } from './layouts'
import type { Typeface } from './typefaces'

export interface Carton {
  runs: Run[]
  code: Barcode
  codeSide: 'left' | 'right' | 'top'
  cartonFace: Typeface
  coderFace: Typeface
  /** A faster or slower belt widens or narrows the coder's letters. */
  stretch: number
  ink: string
  paper: string
}

const CODE_SIDE = 12
const MARGIN = 1.5

/** A flap seen flat, as a PNG whose longer side is `side` pixels. */
export async function drawCarton(carton: Carton, side: number) {
  const { codeSide, ink, paper } = carton
  const lines = await Promise.all(
    carton.runs.map(async ({ text, x, y, size = 1, isPreprinted, endsAtX }) => {
      const { svg, width } = await (isPreprinted ? carton.cartonFace : carton.coderFace)(text)
      const across = isPreprinted ? size : size * carton.stretch
      const left = endsAtX ? x - width * across : x
      const placed = `<g transform="translate(${left} ${y}) scale(${across} ${size})">${svg}</g>`
      return { placed, left, right: left + width * across, top: y, bottom: y + size }
    }),
  )
  const boundsOf = (boxes: Omit<(typeof lines)[number], 'placed'>[], margin: number) => ({
    left: Math.min(...boxes.map(box => box.left)) - margin,
    right: Math.max(...boxes.map(box => box.right)) + margin,
    top: Math.min(...boxes.map(box => box.top)) - margin,
    bottom: Math.max(...boxes.map(box => box.bottom)) + margin,
  })

  const text = boundsOf(lines, 0.3)
  const left = { left: text.left - CODE_SIDE, right: text.right, top: text.left }[codeSide]
  const top = codeSide === 'top' ? text.top - CODE_SIDE : (text.top + text.bottom - CODE_SIDE) / 2
  const flap = boundsOf([text, { left, top, right: left + CODE_SIDE, bottom: top + CODE_SIDE }], MARGIN)
  const [width, height] = [flap.right - flap.left, flap.bottom - flap.top]
  const scale = side / Math.max(width, height)
  const code = (await drawBarcode(carton.code)).toString('base64')
  const svg = `<svg width="${Math.round(width * scale)}" height="${Math.round(height * scale)}">
    <rect width="100%" height="100%" fill="${paper}"/>
    <g fill="${ink}" transform="scale(${scale}) translate(${-flap.left} ${-flap.top})">
      <image x="${left}" y="${top}" width="${CODE_SIDE}" height="${CODE_SIDE}" href="data:image/png;base64,${code}"/>
      ${lines.map(line => line.placed).join('')}
    </g>
  </svg>`
  const png = await sharp(Buffer.from(svg)).removeAlpha().png({ compressionLevel: 1 }).toBuffer()
  return { png, letterHeight: scale }
}
