import { once } from 'node:events'
import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs'
import { type AddressInfo, connect, createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'
import { pipeline } from 'node:stream'
import { noop } from 'es-toolkit'
import pg from 'pg'
import { startInbox } from '../../../dev/inbox'
import { startPostgres } from '../../../dev/postgres'
import { servePreview } from '../../../dev/preview/serve'
import { FROM_SOURCE, startServerProcess } from '../../../dev/server-process'
import { APP_FOLDER } from './global-setup'

const PROGRAM = FROM_SOURCE.with(-1, resolve('test/support/shifted-server.ts'))

/** Two server processes on one PostgreSQL, with real SMTP. Each has an address of the app, which outlives it. */
export async function startTwoServers() {
  const [postgres, inbox] = await Promise.all([startPostgres({ fsync: 'off' }), startInbox()])
  const folder = mkdtempSync(join(tmpdir(), 'sklyanka-servers-'))
  const CLOCK_SHIFT_FILE = join(folder, 'clock')
  let shift = 0
  const clock = {
    now: () => new Date(Date.now() + shift),
    advance(ms: number) {
      writeFileSync(`${CLOCK_SHIFT_FILE}.new`, String((shift += ms)))
      renameSync(`${CLOCK_SHIFT_FILE}.new`, CLOCK_SHIFT_FILE)
    },
  }
  clock.advance(0)

  const settings = { DATABASE_URL: postgres.url, DATA_DIR: folder, SMTP_URL: inbox.smtpUrl, CLOCK_SHIFT_FILE }
  const servers = await Promise.all([1, 2].map(() => startServerProcess(settings, PROGRAM)))
  const database = new pg.Pool({ connectionString: postgres.url }).on('error', noop)

  async function openFront(preferred: (typeof servers)[number]) {
    const balancer = createServer(client => {
      const { url } = [preferred, ...servers].find(server => server.isRunning()) ?? preferred
      pipeline(client, connect(Number(new URL(url).port), '127.0.0.1'), client, noop)
    })
    await once(balancer.listen(0, '127.0.0.1'), 'listening')
    const serverUrl = `http://127.0.0.1:${(balancer.address() as AddressInfo).port}`
    const preview = await servePreview({ appFolder: APP_FOLDER, serverUrl })
    return { appUrl: preview.url, clock, inbox, close: () => preview.close().finally(() => balancer.close()) }
  }
  const fronts = await Promise.all(servers.map(openFront))

  async function stop() {
    await Promise.all([...fronts.map(front => front.close()), ...servers.map(server => server.stop('SIGKILL'))])
    await Promise.all([database.end().then(postgres.remove), inbox.close()])
    rmSync(folder, { recursive: true })
  }
  return { servers, fronts, inbox, clock, database, stop }
}
