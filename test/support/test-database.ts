import { createHash } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdir, mkdtemp, readFile, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createScratchDatabase } from '../../dev/postgres'
import { openEmbedded } from '../../server/src/database/embedded'
import { migrationsFolder } from '../../server/src/package-files'

const removeFolder = (folder: string) => rm(folder, { recursive: true, force: true })

/** Making an embedded database takes seconds, so tests copy a migrated one. */
async function embeddedTemplate() {
  const hash = createHash('sha256')
  for (const file of ['meta/_journal.json', '../package.json'])
    hash.update(await readFile(join(migrationsFolder, file)))
  const templates = join(migrationsFolder, '../../.cache/test-databases')
  const template = join(templates, hash.digest('hex').slice(0, 16))
  if (existsSync(template)) return template

  await mkdir(templates, { recursive: true })
  const draft = await mkdtemp(`${template}-`)
  await (await openEmbedded(draft)).close()
  // Another test worker may have been quicker.
  await rename(draft, template).catch(() => removeFolder(draft))
  return template
}

/** A fresh database of the kind that TEST_DATABASE names, with the settings that reach it. */
export async function createTestDatabase(kind = process.env.TEST_DATABASE) {
  const folder = await mkdtemp(join(tmpdir(), 'sklyanka-test-'))
  const DATA_DIR = join(folder, 'data')
  const scratch = kind === 'postgres' ? await createScratchDatabase(process.env.TEST_DATABASE_URL!) : undefined
  if (!scratch) await cp(await embeddedTemplate(), DATA_DIR, { recursive: true })
  return {
    folder,
    environment: { DATA_DIR, DATABASE_URL: scratch?.url },
    remove: () => Promise.all([scratch?.drop(), removeFolder(folder)]),
  }
}
