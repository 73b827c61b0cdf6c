import { existsSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { copyWithoutPhones } from '../partner-simulator'
import { writeSampleCatalogue } from '../sample-data/catalogue'
import { writeSampleGroups } from '../sample-data/groups'
import { writeSampleMonographs } from '../sample-data/monographs'
import { sampleDay } from '../sample-data/packs'

type Command = (...args: string[]) => Promise<string>

async function importFile(command: Command, kind: string, file: string, ...options: string[]) {
  const { stored } = JSON.parse(await command('import', kind, file, '--json', ...options)) as { stored: number }
  console.log(`  ${kind}: ${stored.toLocaleString('en')} stored`)
}

/** The 350,000 batches and the texts are loaded once. The sample packs are dated from today, so they are loaded every time. */
export async function loadSampleData(command: Command, folder: string) {
  const loadedMark = join(folder, 'loaded')
  const { files, products } = await writeSampleCatalogue(folder, existsSync(loadedMark) ? { batches: 0 } : {})
  for (const [kind, file] of Object.entries(files)) await importFile(command, kind, file)
  if (!existsSync(loadedMark)) await importFile(command, 'monographs', await writeSampleMonographs(folder, products))
  await importFile(command, 'groups', await writeSampleGroups(folder, products))
  await writeFile(loadedMark, sampleDay(0))
  return products
}

/** Loads whichever of the publishers' files the folder has. */
export async function loadRealData(command: Command, dataFolder: string, scratchFolder: string) {
  const sources = [
    ['products', 'medicines/barcode-registry-2026.csv'],
    ['letters', 'medicines/regulator-letters-2020-2026.csv'],
    ['monographs', 'medicines/summaries.zip'],
    ['groups', 'medicines/eaeu-register.csv'],
    ['districts', 'moscow/districts.geojson'],
    ['pharmacies', 'moscow/pharmacies-2013.csv'],
  ] as const
  for (const [kind, name, ...options] of sources) {
    const path = join(dataFolder, name)
    if (!existsSync(path)) {
      console.log(`  ${kind}: there is no ${name}`)
      continue
    }
    const file = kind === 'pharmacies' ? await copyWithoutPhones(path, join(scratchFolder, 'pharmacies.csv')) : path
    await importFile(command, kind, file, ...options)
  }
}
