import { statfs } from 'node:fs/promises'
import { sql } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import { perContext, type Context } from '../context'
import { ApiError, unavailable } from '../http'

const MEGABYTE = 1024 * 1024
const WRITE_PROBE_LIFE_MS = 2000
const EMBEDDED_WAIT_MS = 50

// PostgreSQL's disk may be on another machine, and an update can succeed on a full one. Only a new file proves room.
const writeProbeOf = perContext(
  ({ db }) =>
    new LRUCache({
      max: 1,
      ttl: WRITE_PROBE_LIFE_MS,
      fetchMethod: async () =>
        db.execute(
          sql`create temp table disk_probe on commit drop as select repeat('x', 1000) from generate_series(1, 1000)`,
        ),
    }),
)

function settlesWithin(ms: number, work: PromiseLike<unknown>) {
  let timer: NodeJS.Timeout
  const late = new Promise<boolean>(resolve => (timer = setTimeout(resolve, ms, false)))
  return Promise.race([work.then(() => true), late]).finally(() => clearTimeout(timer))
}

/** Throws unless a write could be stored now. */
export async function requireHealth(context: Context) {
  const { db, embedded, settings } = context
  const { bavail, bsize } = await statfs(settings.DATA_DIR)
  if (bavail * bsize < settings.MIN_FREE_DISK_MB * MEGABYTE) throw new ApiError(503, 'disk_full', 'The disk is full.')

  const read = db.execute(sql`select 1`)
  // The embedded database is slow only while it runs an import or a backup, which is no fault.
  if (embedded) return void (await settlesWithin(EMBEDDED_WAIT_MS, read))
  const readAndWrite = read.then(() => writeProbeOf(context).fetch('probe'))
  if (!(await settlesWithin((settings.DATABASE_TIMEOUT_SECONDS * 1000) / 3, readAndWrite))) throw unavailable()
}
