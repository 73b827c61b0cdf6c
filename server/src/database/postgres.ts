import { pipeline } from 'node:stream/promises'
import { drizzle, NodePgSession } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import { noop } from 'es-toolkit'
import pg from 'pg'
import { from as copyFrom } from 'pg-copy-streams'
import type { Logger } from 'pino'
import { migrationsFolder } from '../package-files'
import { copiers } from './copy'
import { casing, dialect } from './dialect'
import { ConnectionError } from './failures'
import type { OpenDatabase } from './types'

// Counts and revisions come as numbers, as they do from the embedded database.
pg.types.setTypeParser(pg.types.builtins.INT8, Number)

// By default PostgreSQL would keep the locks of a server whose machine has vanished for two hours.
const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=4',
]

const connect = (pool: pg.Pool) =>
  pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new ConnectionError(`Cannot reach the database of DATABASE_URL: ${cause.message || cause.code}`, { cause })
  })

async function migrateAlone(pool: pg.Pool) {
  const client = await connect(pool)
  try {
    await client.query(`select pg_advisory_lock(hashtext('sklyanka migrations'))`)
    await migrate(drizzle({ client }), { migrationsFolder })
  } finally {
    // Ending the connection frees the lock.
    client.release(true)
  }
}

export async function openPostgres(connectionString: string, poolSize: number, log: Logger): Promise<OpenDatabase> {
  const pool = new pg.Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    application_name: 'sklyanka',
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
  })
  pool.on('error', err => log.warn({ err }, 'an idle database connection was lost'))
  // A connection lost while in use fails its query. Without a listener it would end the process too.
  pool.on('connect', client => client.on('error', noop))

  try {
    await migrateAlone(pool)
  } catch (error) {
    await pool.end()
    throw error
  }

  const db = drizzle({ client: pool, casing })
  // Drizzle's own version never returns a connection whose BEGIN failed, so database restarts would drain the pool.
  db.transaction = async (work, config) => {
    const client = await connect(pool)
    const session: typeof db._.session = new NodePgSession(client, dialect, undefined)
    copiers.set(session, async (target, chunks) => {
      const copy = client.query(copyFrom(`copy ${target} from stdin`))
      await pipeline(chunks, copy)
      return copy.rowCount
    })
    try {
      return await session.transaction(work, config)
    } finally {
      client.release()
    }
  }
  return { db, close: () => pool.end() }
}
