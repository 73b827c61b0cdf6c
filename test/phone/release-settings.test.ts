import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { runNode, scratchFolder } from './project'

const TILE = 'tiles/14/9904/5121.pbf'
const GLYPHS = 'glyphs/Noto Sans Regular/0-255.pbf'

function check(serverUrl: string, mapFiles: string[]) {
  const map = scratchFolder()
  for (const file of mapFiles) {
    mkdirSync(dirname(join(map, file)), { recursive: true })
    writeFileSync(join(map, file), '')
  }
  return runNode(['scripts/check-release.mjs', map], { SKLYANKA_SERVER_URL: serverUrl })
}

describe('a release build', () => {
  it('goes ahead with an https address and a map', async () => {
    await expect(check('https://sklyanka.example', [TILE, GLYPHS])).resolves.toMatchObject({ stderr: '' })
  })

  it.each(['', 'http://sklyanka.example', 'sklyanka.example', 'https://'])(
    'stops on the address "%s"',
    async address => {
      await expect(check(address, [TILE, GLYPHS])).rejects.toThrow('error: SKLYANKA_SERVER_URL must be')
    },
  )

  it('stops without tiles or glyphs', async () => {
    await expect(check('https://sklyanka.example', [GLYPHS, 'tiles/.DS_Store'])).rejects.toThrow('tiles are missing')
    await expect(check('https://sklyanka.example', [TILE])).rejects.toThrow('glyphs are missing')
  })
})
