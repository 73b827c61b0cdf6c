import { mkdir, readFile, stat, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { MetroStation } from '@sklyanka/core'
import { FileSource, type Header, PMTiles, tileIdToZxy, TileType } from 'pmtiles'
import { addStationsOf } from './stations'

const MAX_ARCHIVE_MEGABYTES = 200
const MAX_TILES = 50_000
const STREET_ZOOM = 14

async function* tileIdsIn(archive: PMTiles, header: Header, offset: number, length: number): AsyncGenerator<number> {
  for (const entry of await archive.cache.getDirectory(archive.source, offset, length, header)) {
    // An entry with no run of tiles points at a further directory.
    if (entry.runLength === 0)
      yield* tileIdsIn(archive, header, header.leafDirectoryOffset + entry.offset, entry.length)
    for (let step = 0; step < entry.runLength; step++) yield entry.tileId + step
  }
}

async function openArchive(file: string) {
  const { size } = await stat(file)
  const tooLarge = new Error(
    `${file} is too large to ship in an app: the limits are ${MAX_ARCHIVE_MEGABYTES} MB and ${MAX_TILES} tiles.`,
  )
  if (size > MAX_ARCHIVE_MEGABYTES * 1e6) throw tooLarge

  const archive = new PMTiles(new FileSource(new File([await readFile(file)], file)))
  const header = await archive.getHeader().catch(() => undefined)
  if (header?.tileType !== TileType.Mvt) throw new Error(`${file} is not a PMTiles archive of vector tiles.`)
  if (header.maxZoom < STREET_ZOOM)
    throw new Error(`${file} stops at zoom ${header.maxZoom}; the map needs ${STREET_ZOOM}.`)
  if (header.numAddressedTiles > MAX_TILES) throw tooLarge
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > size) throw new Error(`${file} is cut short.`)
  return { archive, header }
}

/**
 * Gives the metro stations on the tiles. MapLibre reads an app's assets as they are, and on Android it cannot read an
 * archive there: so no gzip, a file each.
 */
export async function unpackTiles(file: string, folder: string) {
  const { archive, header } = await openArchive(file)
  const stations: MetroStation[] = []
  for await (const id of tileIdsIn(archive, header, header.rootDirectoryOffset, header.rootDirectoryLength)) {
    const [z, x, y] = tileIdToZxy(id)
    const tile = await archive.getZxy(z, x, y)
    if (!tile) continue
    const column = join(folder, String(z), String(x))
    await mkdir(column, { recursive: true })
    await writeFile(join(column, `${y}.pbf`), new Uint8Array(tile.data))
    if (z === STREET_ZOOM) addStationsOf(tile.data, [z, x, y], stations)
  }
  return stations
}
