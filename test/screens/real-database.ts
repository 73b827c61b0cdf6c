import { existsSync } from 'node:fs'
import { cp, mkdir, mkdtemp, rename } from 'node:fs/promises'
import { dirname } from 'node:path'
import { loadRealData } from '../../dev/demo/load-data'
import { startBackend } from '../browser/support/backend'
import { runCli } from '../support/server'
import { sharedFile } from '../support/shared-files'

const FOLDER = '.cache/screens/real-database'

/** The files take a minute to import, so every look copies one database. Delete its folder to import them again. */
export default async function importRealFiles() {
  if (existsSync(FOLDER)) return
  await mkdir(dirname(FOLDER), { recursive: true })
  const DATA_DIR = await mkdtemp(`${FOLDER}-`)
  await loadRealData(async (...args) => (await runCli(args, { DATA_DIR })).stdout, sharedFile('data'), dirname(FOLDER))
  await rename(DATA_DIR, FOLDER)
}

export async function startBackendOnRealFiles(DATA_DIR: string) {
  await cp(FOLDER, DATA_DIR, { recursive: true })
  return startBackend({ DATA_DIR, DATABASE_URL: undefined })
}
