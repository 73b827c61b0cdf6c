import { execFile, execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, readdirSync } from 'node:fs'
import { appendFile, chown, mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { delimiter, join } from 'node:path'
import { randomInt, randomUUID } from 'node:crypto'
import { promisify } from 'node:util'
import { retry } from 'es-toolkit'
import pg from 'pg'

const DEBIAN_VERSIONS = '/usr/lib/postgresql'

/** For a server on a throw-away database, so that it leaves the developer's own `data` alone. */
export const SCRATCH_DATA_DIR = '.cache/server-data'

/** The folder of `initdb` and `pg_ctl`, if PostgreSQL is installed. */
export function findPostgresBinaries() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []
  const newestFirst = versions.sort((a, b) => Number(b) - Number(a)).map(name => join(DEBIAN_VERSIONS, name, 'bin'))
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...newestFirst]
  return folders.find(folder =>
    ['initdb', 'pg_ctl', 'postgres', 'pg_basebackup'].every(name => existsSync(join(folder, name))),
  )
}

/** It lies below the ports that the system hands out, so no other program is given it before the caller listens. */
export const freePort = () =>
  retry(async () => {
    const port = randomInt(11_000, 32_768)
    const probe = createServer().listen(port, '127.0.0.1')
    await once(probe, 'listening')
    await once(probe.close(), 'close')
    return port
  }, 20)

/** PostgreSQL refuses to run as root. */
function unprivilegedOwner() {
  if (process.getuid?.() !== 0) return undefined
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }))
  return { uid: idOf('-u'), gid: idOf('-g') }
}

/** Starts a throw-away cluster on loopback. `configuration` adds to postgresql.conf. */
export async function startPostgres(
  configuration: Record<string, string | number> = {},
  { standbyOf }: { standbyOf?: string } = {},
) {
  const binaries = findPostgresBinaries()
  if (!binaries) throw new Error(`PostgreSQL's initdb is neither on PATH nor under ${DEBIAN_VERSIONS}`)
  const folder = await mkdtemp(join(tmpdir(), 'sklyanka-postgres-'))
  const owner = unprivilegedOwner()
  if (owner) await chown(folder, owner.uid, owner.gid)

  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(binaries, program), ['-D', folder, ...args], { ...owner, cwd: folder })
  const port = await freePort()
  const lines = Object.entries({ port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...configuration })
  if (standbyOf)
    await run('pg_basebackup', '--dbname', standbyOf, '--write-recovery-conf', '--checkpoint=fast', '--no-sync')
  else await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync')
  await appendFile(join(folder, 'postgresql.conf'), lines.map(([name, value]) => `${name} = '${value}'\n`).join(''))

  /** `immediate` is a crash: the next start recovers from the write-ahead log. */
  async function stop(mode: 'fast' | 'immediate' = 'fast') {
    if (existsSync(join(folder, 'postmaster.pid'))) await run('pg_ctl', 'stop', '--mode', mode)
  }

  async function start() {
    await run('pg_ctl', 'start', '--log', join(folder, 'server.log'))
  }

  await start()
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    promote: () => run('pg_ctl', 'promote'),
    restart: (mode?: 'fast' | 'immediate') => stop(mode).then(start),
    remove: () => stop('immediate').then(() => rm(folder, { recursive: true })),
  }
}

/** An empty database in the cluster at `clusterUrl`. */
export async function createScratchDatabase(clusterUrl: string) {
  const name = `sklyanka_${randomUUID().replaceAll('-', '')}`

  async function administer(statement: string) {
    const client = new pg.Client(clusterUrl)
    await client.connect()
    await client.query(statement).finally(() => client.end())
  }

  await administer(`create database ${name} template template0 encoding 'UTF8'`)
  const url = new URL(clusterUrl)
  url.pathname = name
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) }
}
