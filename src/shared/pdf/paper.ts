import { mapValues } from 'es-toolkit'
import {
  type Color,
  degrees,
  drawText,
  LineCapStyle,
  LineJoinStyle,
  PageSizes,
  type PDFDocument,
  PDFName,
  type PDFPage,
  rgb,
  setLineJoin,
} from 'pdf-lib'
import type { Layer } from '../drawings'
import { lightTheme } from '../theme/themes'
import type { PdfInk } from './content'
import type { Typeface } from './typeface'
import { wrapText } from './wrap'

// Lengths are in points. `x` runs from the left margin, and `y` down from the top of the page.
export const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4
export const MARGIN = 44
export const WIDTH = PAGE_WIDTH - 2 * MARGIN
export const TOP = 56
export const BOTTOM = PAGE_HEIGHT - 64
export const LINE = 12
export const SIZES = { title: 20, figure: 17, heading: 12, body: 9, small: 7.5 }

function colourOf(hex: string) {
  const channel = (start: number) => parseInt(hex.slice(start, start + 2), 16) / 255
  return rgb(channel(1), channel(3), channel(5))
}

const { colors, tones } = lightTheme
export const INKS = mapValues(
  {
    black: colors.text,
    grey: colors.secondary,
    green: tones.green.text,
    red: tones.red.text,
    brand: colors.brand,
    rule: colors.fieldBorder,
    ground: colors.subtle,
    tint: tones.green.tint,
  },
  colourOf,
)

export interface TextStyle {
  size?: number
  bold?: boolean
  ink?: PdfInk
  /** Which point of the line `x` gives. */
  anchor?: keyof typeof ANCHORS
}

export type Typefaces = Record<'regular' | 'bold', Typeface>

const ANCHORS = { start: 0, middle: 0.5, end: 1 }
const UPRIGHT = degrees(0)
const weightOf = ({ bold }: TextStyle) => (bold ? 'bold' : 'regular')

/** A4 pages, written from the top down. */
export class Paper {
  /** Where the next block goes. */
  y = TOP
  page: PDFPage

  constructor(
    private readonly pdf: PDFDocument,
    private readonly faces: Typefaces,
  ) {
    this.page = this.blankPage()
  }

  get roomLeft() {
    return BOTTOM - this.y
  }

  turnPage() {
    this.page = this.blankPage()
    this.y = TOP
  }

  keepTogether(height: number) {
    if (height > this.roomLeft) this.turnPage()
  }

  widthOf(text: string, style: TextStyle = {}) {
    const face = this.faces[weightOf(style)]
    return face.widthOf(face.printable(text), style.size ?? SIZES.body)
  }

  wrap(text: string, width: number, style: TextStyle = {}) {
    const face = this.faces[weightOf(style)]
    return wrapText(face.printable(text), width, line => face.widthOf(line, style.size ?? SIZES.body))
  }

  /** `page.drawText` would list the font in the page's resources again for every line. */
  write(text: string, x: number, baseline: number, style: TextStyle = {}) {
    const { size = SIZES.body, ink = 'black', anchor } = style
    const font = weightOf(style)
    const face = this.faces[font]
    const operators = drawText(face.encode(face.printable(text)), {
      font,
      size,
      color: INKS[ink],
      x: MARGIN + x - (anchor ? ANCHORS[anchor] * this.widthOf(text, style) : 0),
      y: PAGE_HEIGHT - baseline,
      rotate: UPRIGHT,
      xSkew: UPRIGHT,
      ySkew: UPRIGHT,
    })
    this.page.pushOperators(...operators)
  }

  fill(x: number, y: number, width: number, height: number, color: Color) {
    this.page.drawRectangle({ x: MARGIN + x, y: PAGE_HEIGHT - y - height, width, height, color })
  }

  draw(layers: readonly Layer[], x = 0, y = 0, scale = 1) {
    this.page.pushOperators(setLineJoin(LineJoinStyle.Round))
    for (const { d, fill, stroke, strokeWidth = 1, opacity } of layers) {
      this.page.drawSvgPath(d, {
        ...{ x: MARGIN + x, y: PAGE_HEIGHT - y, scale, opacity, borderOpacity: opacity },
        ...(fill && { color: colourOf(fill) }),
        ...(stroke && { borderColor: colourOf(stroke), borderWidth: strokeWidth, borderLineCap: LineCapStyle.Round }),
      })
    }
  }

  rule(y: number) {
    this.fill(0, y, WIDTH, 0.4, INKS.rule)
  }

  private blankPage() {
    const page = this.pdf.addPage(PageSizes.A4)
    for (const [name, { font }] of Object.entries(this.faces)) page.node.setFontDictionary(PDFName.of(name), font.ref)
    return page
  }
}
