import type { Context } from './context'
import { openEmbedded } from './database/embedded'
import { openPostgres } from './database/postgres'
import { loadSecret } from './installation/queries'

export type Surroundings = Pick<Context, 'settings' | 'log' | 'now'>

/** Opens and migrates the database. Throws `FolderInUseError` if another process has the embedded one. */
export async function openContext(surroundings: Surroundings) {
  const { settings, log } = surroundings
  const { close, ...database } = settings.DATABASE_URL
    ? await openPostgres(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, log)
    : await openEmbedded(settings.DATA_DIR)
  try {
    const context: Context = { ...surroundings, ...database, secret: await loadSecret(database.db) }
    return { context, close }
  } catch (error) {
    await close()
    throw error
  }
}
