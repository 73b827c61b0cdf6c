import { existsSync, readdirSync, statSync } from 'node:fs'
import { readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { copyGlyphs, REQUIRED_GLYPH_FILES } from './glyphs'
import { unpackTiles } from './tiles'

export const PREVIEW_MAP_FOLDER = '.cache/map'

const ARCHIVE = 'tiles.pmtiles'
const GLYPHS = 'glyphs'
const STATIONS = 'stations.json'
export const MAP_PARTS = ['tiles', GLYPHS, STATIONS]
const STAMP = 'made-from.json'

export const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true })

function stampOf(source: string) {
  const glyphFiles = readdirSync(join(source, GLYPHS), { recursive: true, encoding: 'utf8' }).sort()
  const files = [ARCHIVE, ...glyphFiles.map(file => join(GLYPHS, file))].map(file => {
    const { size, mtimeMs } = statSync(join(source, file))
    return { file, size, mtimeMs }
  })
  return JSON.stringify({ files, parts: MAP_PARTS })
}

/** Fills `folder` with the `MAP_PARTS`, unless it is up to date. A source that cannot be read changes nothing. */
export async function unpackMap(source: string, folder: string) {
  const required = [ARCHIVE, ...REQUIRED_GLYPH_FILES.map(file => join(GLYPHS, file))]
  const missing = required.filter(file => !existsSync(join(source, file)))
  if (missing.length > 0) throw new Error(`${source} lacks ${missing.join(', ')}.`)

  const stamp = stampOf(source)
  if (stamp === (await readFile(join(folder, STAMP), 'utf8').catch(() => ''))) return

  const draft = `${folder}.partial`
  try {
    await removeFolder(draft)
    const stations = await unpackTiles(join(source, ARCHIVE), join(draft, 'tiles'))
    await writeFile(join(draft, STATIONS), JSON.stringify(stations))
    await copyGlyphs(join(source, GLYPHS), join(draft, GLYPHS))
    await writeFile(join(draft, STAMP), stamp)
    await removeFolder(folder)
    await rename(draft, folder)
  } finally {
    await removeFolder(draft)
  }
}
