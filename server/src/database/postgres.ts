import { pipeline } from 'node:stream/promises'
import { sql } from 'drizzle-orm'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import type pg from 'pg'
import { from as copyFrom } from 'pg-copy-streams'
import type { Logger } from 'pino'
import { migrationsFolder } from '../package-files'
import { casing } from './dialect'
import { isConnectionLost } from './failures'
import { keepListening } from './listen'
import { openPool, type PoolOptions } from './pool'
import { preparedSql } from './prepared'
import type { DatabasePool, OpenDatabase, Transaction, Work } from './types'

const LONG_DEADLINE_MS = 60 * 60_000

const begin = preparedSql('begin', sql`begin`)
const commit = preparedSql('commit', sql`commit`)
const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>()

function transactionOn(client: pg.PoolClient) {
  const known = transactionsByClient.get(client)
  if (known) return known
  const driver: Transaction['driver'] = {
    query: statement => client.query(statement),
    async copy(target, chunks) {
      const copy = client.query(copyFrom(`copy ${target} from stdin`))
      await pipeline(chunks, copy)
      return copy.rowCount
    },
  }
  const tx: Transaction = Object.assign(drizzle({ client, casing }), { driver })
  transactionsByClient.set(client, tx)
  return tx
}

async function transactAndRelease<Result>(client: pg.PoolClient, work: Work<Result>) {
  const tx = transactionOn(client)
  let isBroken = false
  try {
    await begin(tx)
    const result = await work(tx)
    await commit(tx)
    return result
  } catch (error) {
    isBroken = isConnectionLost(error)
    if (!isBroken) await client.query('rollback').catch(() => (isBroken = true))
    throw error
  } finally {
    client.release(isBroken)
  }
}

async function migrateAndRelease(client: pg.PoolClient) {
  try {
    await client.query(`select pg_advisory_lock(hashtext('sklyanka migrations'))`)
    await migrate(drizzle({ client }), { migrationsFolder })
  } finally {
    // Ending the connection frees the lock.
    client.release(true)
  }
}

export async function openPostgres(options: PoolOptions, log: Logger): Promise<OpenDatabase> {
  const forRequests = openPool(options, log)
  const forLongWork = openPool({ ...options, deadlineMs: LONG_DEADLINE_MS }, log)
  const forListening = openPool(options, log)
  const close = async () => void (await Promise.all([forRequests, forLongWork, forListening].map(pool => pool.close())))

  try {
    await migrateAndRelease(await forLongWork.connect())
  } catch (error) {
    await close()
    throw error
  }

  const driver: DatabasePool['driver'] = {
    query: statement => forRequests.pool.query(statement),
    transact: async (work, { long }) => transactAndRelease(await (long ? forLongWork : forRequests).connect(), work),
    listen: (channel, listener) => keepListening(forListening.connect, channel, listener, log),
  }
  return { db: Object.assign(drizzle({ client: forRequests.pool, casing }), { driver }), close }
}
