import { mkdir, mkdtemp, readdir, readFile, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { dirname, join } from 'node:path'
import { gzipSync } from 'node:zlib'
import { REQUIRED_GLYPH_FILES } from './glyphs'
import { removeFolder, unpackMap } from './unpack'

/** Tiles 1/0/0 and 1/0/1 share one gzipped content, listed in a leaf directory, as a large archive's are. */
function archiveOf(content: string, maxZoom = 14) {
  const tile = gzipSync(content)
  const leaf = Buffer.of(1, 1, 2, tile.length, 1)
  const sections = [Buffer.of(1, 1, 0, leaf.length, 1), Buffer.from('{}'), leaf, tile]
  const header = Buffer.alloc(127)
  header.write('PMTiles\x03')
  let offset = header.length
  for (const [index, { length }] of sections.entries()) {
    header.writeUInt32LE(offset, 8 + 16 * index)
    header.writeUInt32LE(length, 16 + 16 * index)
    offset += length
  }
  header.set([1, 1, 2, 1, 0, maxZoom], 96)
  return Buffer.concat([header, ...sections])
}

let source: string
let target: string
const read = (file: string) => readFile(join(target, file), 'latin1')

async function unpack(archive: Buffer | string) {
  await writeFile(join(source, 'tiles.pmtiles'), archive)
  await unpackMap(source, target)
}

beforeEach(async () => {
  source = await mkdtemp(join(tmpdir(), 'sklyanka-map-'))
  target = join(source, 'unpacked')
  for (const file of REQUIRED_GLYPH_FILES.map(name => join(source, 'glyphs', name))) {
    await mkdir(dirname(file), { recursive: true })
    await writeFile(file, 'letters')
  }
  await unpack(archiveOf('streets'))
  return () => removeFolder(source)
})

it('writes every tile uncompressed, and follows a new archive', async () => {
  expect([await read('tiles/1/0/0.pbf'), await read('tiles/1/0/1.pbf')]).toEqual(['streets', 'streets'])
  await unpack(archiveOf('newer streets'))
  expect(await read('tiles/1/0/1.pbf')).toBe('newer streets')
})

it('gives every glyph range a file, empty where the source has none', async () => {
  expect(await readdir(join(target, 'glyphs/NotoSans-Medium'))).toHaveLength(256)
  expect(await read('glyphs/NotoSans-Medium/1024-1279.pbf')).toBe('letters')
  expect(await read('glyphs/NotoSans-Medium/256-511.pbf')).toBe('\x0a\x1a\x0a\x0fNotoSans-Medium\x12\x07256-511')
})

it.each([
  ['not a PMTiles archive', ''],
  ['not a PMTiles archive', 'SQLite format 3'.repeat(20)],
  ['cut short', archiveOf('other streets').subarray(0, -5)],
  ['stops at zoom 12', archiveOf('other streets', 12)],
])('says "%s" and keeps the map that it had', async (cause, archive) => {
  await expect(unpack(archive)).rejects.toThrow(cause)
  expect(await read('tiles/1/0/0.pbf')).toBe('streets')
})

it('names the files that a folder lacks', async () => {
  await expect(unpackMap(join(source, 'elsewhere'), target)).rejects.toThrow(/lacks tiles\.pmtiles.*1024-1279\.pbf/)
})
