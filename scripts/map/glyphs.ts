import { existsSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { range } from 'es-toolkit'
import fonts from '../../src/shared/map/fonts.json' with { type: 'json' }

const RANGES = range(0, 0x10000, 256).map(first => `${first}-${first + 255}`)
const LATIN_AND_CYRILLIC = ['0-255', '1024-1279']

const filesFor = (ranges: string[]) =>
  Object.values(fonts).flatMap(font => ranges.map(span => ({ font, span, path: join(font, `${span}.pbf`) })))

export const REQUIRED_GLYPH_FILES = filesFor(LATIN_AND_CYRILLIC).map(({ path }) => path)

/** A protobuf field of under 128 bytes. */
const field = (number: number, ...parts: Buffer[]) => {
  const content = Buffer.concat(parts)
  return Buffer.concat([Buffer.of(number * 8 + 2, content.length), content])
}

const rangeWithNoGlyphs = (font: string, span: string) =>
  field(1, field(1, Buffer.from(font)), field(2, Buffer.from(span)))

/** One letter from a missing range would keep its whole tile from being drawn, so every range gets a file. */
export async function copyGlyphs(source: string, folder: string) {
  for (const { font, span, path } of filesFor(RANGES)) {
    const original = join(source, path)
    await mkdir(join(folder, font), { recursive: true })
    await writeFile(join(folder, path), existsSync(original) ? await readFile(original) : rangeWithNoGlyphs(font, span))
  }
}
