import { join } from 'node:path'
import sharp, { type OverlayOptions } from 'sharp'
import { lettering } from '../../dev/lettering'

export const TALLEST_PICTURE = 1900
const GAP = 12
const CAPTION = 30
const SHEET = { width: 2030, height: TALLEST_PICTURE + CAPTION + GAP, channels: 3, background: '#C9CED6' } as const

export interface Picture {
  name: string
  png: Buffer
}

/** Lays the pictures out at their own size, each in the first column that has room for it. */
export async function writeContactSheets(folder: string, pictures: Picture[]) {
  const sheets: { filled: number[]; layers: OverlayOptions[] }[] = []
  for (const { name, png } of pictures) {
    const { width, height } = await sharp(png).metadata()
    const hasRoom = (filled: number) => filled + CAPTION + height <= SHEET.height
    if (!sheets.some(sheet => sheet.filled.some(hasRoom)))
      sheets.push({ filled: Array(Math.floor((SHEET.width - GAP) / (width + GAP))).fill(0), layers: [] })
    const { filled, layers } = sheets.find(sheet => sheet.filled.some(hasRoom))!
    const column = filled.findIndex(hasRoom)
    const [left, top] = [GAP + column * (width + GAP), filled[column]! + CAPTION]
    layers.push(lettering(name, 16, left, top - 20), { input: png, left, top })
    filled[column] = top + height
  }
  for (const [index, { filled, layers }] of sheets.entries())
    await sharp({ create: { ...SHEET, height: Math.max(...filled) + GAP } })
      .composite(layers)
      .toFile(join(folder, `sheet-${index + 1}.png`))
}
