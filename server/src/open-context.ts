import { accessSync, constants, mkdirSync } from 'node:fs'
import { setTimeout as sleep } from 'node:timers/promises'
import { CommandError } from './command-error'
import type { Context } from './context'
import { FolderInUseError, lockFolder } from './database/folder-lock'
import { loadEmbedded } from './database'
import { openPostgres } from './database/postgres'
import { loadSecret } from './installation/queries'
import { upgradeStoredRecords } from './records'

export const FOLDER_RETRY_MS = 200

export type Surroundings = Pick<Context, 'settings' | 'log' | 'now'>

async function openContext(surroundings: Surroundings) {
  const { settings, log } = surroundings
  const { close, ...database } = settings.DATABASE_URL
    ? await openPostgres(
        {
          connectionString: settings.DATABASE_URL,
          size: settings.DATABASE_POOL_SIZE,
          deadlineMs: settings.DATABASE_TIMEOUT_SECONDS * 1000,
        },
        log,
      )
    : await (await loadEmbedded()).openEmbedded(settings.DATA_DIR)
  try {
    await upgradeStoredRecords(database.db)
    const context: Context = { ...surroundings, ...database, secret: await loadSecret(database.db) }
    return { context, close }
  } catch (error) {
    await close()
    throw error
  }
}

/** Opens and migrates the database. Gives nothing while another process has the embedded one. */
export const openContextIfFree = (surroundings: Surroundings) =>
  openContext(surroundings).catch(error => {
    if (!(error instanceof FolderInUseError)) throw error
  })

function requireWritable(dataDir: string) {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 })
    accessSync(dataDir, constants.W_OK)
  } catch (cause) {
    throw new CommandError(`Cannot write in ${dataDir}. Set DATA_DIR to a folder that lasts.`, { cause })
  }
}

/** A second server refuses the folder, but a command that holds it is only waited for. */
export async function openContextToServe(surroundings: Surroundings) {
  const { settings, log } = surroundings
  requireWritable(settings.DATA_DIR)
  if (settings.DATABASE_URL) return openContext(surroundings)
  const unlock = lockFolder(settings.DATA_DIR, 'serve.lock')
  try {
    for (let tries = 0; ; tries++) {
      const opened = await openContextIfFree(surroundings)
      if (opened) return { context: opened.context, close: () => opened.close().finally(unlock) }
      if (tries === 0) log.warn('waiting for a command to finish with the data folder')
      await sleep(FOLDER_RETRY_MS)
    }
  } catch (error) {
    unlock()
    throw error
  }
}
