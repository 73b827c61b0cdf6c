import { Socket } from 'node:net'
import { noop } from 'es-toolkit'
import pg from 'pg'
import type { Logger } from 'pino'
import { ConnectionError } from './failures'

const { INT8, DATE, TIMESTAMP, TIMESTAMPTZ, INTERVAL } = pg.types.builtins
const CONNECT_LIMIT_MS = 10_000
const GOODBYE_LIMIT_MS = 1000

// Counts and revisions come as numbers, as they do from the embedded database.
pg.types.setTypeParser(INT8, Number)
const timesAsText = new pg.TypeOverrides()
for (const type of [DATE, TIMESTAMP, TIMESTAMPTZ, INTERVAL]) timesAsText.setTypeParser(type, String)

const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  // A plan made for any values overrates its cost, and would be compiled anew on every call.
  'jit=off',
  // By default PostgreSQL would keep the connections of a server whose machine has vanished for two hours.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=4',
]

export interface PoolOptions {
  connectionString: string
  size: number
  deadlineMs: number
}

/** Connections on which nothing waits for ever, whichever side of them has hung. */
export function openPool({ connectionString, size, deadlineMs }: PoolOptions, log: Logger) {
  const sockets = new Set<Socket>()
  const pool = new pg.Pool({
    connectionString,
    max: size,
    statement_timeout: deadlineMs,
    lock_timeout: Math.ceil(deadlineMs / 2),
    // Frees the locks of a process that froze inside a transaction.
    idle_in_transaction_session_timeout: deadlineMs,
    // Kept by this process, for a connection that has gone silent. The pool's idle ones have expired by then too.
    query_timeout: deadlineMs * 1.2,
    idleTimeoutMillis: Math.min(deadlineMs, CONNECT_LIMIT_MS),
    connectionTimeoutMillis: CONNECT_LIMIT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    application_name: 'sklyanka',
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
    types: timesAsText,
    stream() {
      const socket: Socket = new Socket().once('close', () => sockets.delete(socket))
      sockets.add(socket)
      return socket
    },
  })
  pool.on('error', err => log.warn({ err }, 'an idle database connection was lost'))
  // A connection lost while in use fails its query. Without a listener it would end the process too.
  pool.on('connect', client => client.on('error', noop))

  const connect = () =>
    pool.connect().catch((cause: NodeJS.ErrnoException) => {
      throw new ConnectionError(`Cannot reach the database of DATABASE_URL: ${cause.message || cause.code}`, { cause })
    })

  function close() {
    // A hung server never acknowledges the close, and its socket would keep the process alive.
    setTimeout(() => sockets.forEach(socket => socket.destroy()), GOODBYE_LIMIT_MS).unref()
    return pool.end()
  }

  return { pool, connect, close }
}
