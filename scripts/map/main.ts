// Unpacks the Moscow map for the preview, Android and iOS. The results are not committed.
import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import { MAP_PARTS, PREVIEW_MAP_FOLDER, removeFolder, unpackMap } from './unpack'

const PHONE_FOLDERS = ['android/app/src/main/assets/map', 'ios/map']

async function unpackEverywhere(source: string | undefined) {
  if (!source) throw new Error('Name the folder with tiles.pmtiles and glyphs/, in SKLYANKA_MAP_DIR or as an argument.')
  await unpackMap(source, PREVIEW_MAP_FOLDER)
  for (const folder of PHONE_FOLDERS) {
    await removeFolder(folder)
    for (const part of MAP_PARTS) await cp(join(PREVIEW_MAP_FOLDER, part), join(folder, part), { recursive: true })
  }
  console.log(`The map is in ${[...PHONE_FOLDERS, PREVIEW_MAP_FOLDER].join(', ')}.`)
}

unpackEverywhere(process.argv[2] ?? process.env.SKLYANKA_MAP_DIR).catch((error: Error) => {
  console.error(`${error.message} See docs/map.md.`)
  process.exitCode = 1
})
