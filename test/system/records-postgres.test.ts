import { execFile } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { range } from 'es-toolkit'
import { createScratchDatabase, findPostgresBinaries, startPostgres } from '../../dev/postgres'
import { createMemoryStorage } from '../fakes/memory-storage'
import formatOne from '../fixtures/server-format-1.json'
import { phoneOf } from '../support/real-phone'
import { doseTakenAt } from '../support/record-samples'
import { fillReleasedDatabase } from '../support/released-database'
import { sampleItem, sampleSchedule } from '../support/schedule-samples'
import { startServerOn } from '../support/server'

const binaries = findPostgresBinaries()
if (!binaries) console.warn('Skipped: PostgreSQL is not installed')

const ADDRESS = 'family@example.com'
const run = (program: string, ...args: string[]) => promisify(execFile)(join(binaries!, program), args)

async function serveFrom(DATABASE_URL: string) {
  const server = await startServerOn({ DATABASE_URL })
  onTestFinished(server.stop)
  return server
}

describe.skipIf(!binaries)('on PostgreSQL', () => {
  let cluster: Awaited<ReturnType<typeof startPostgres>>
  let folder: string
  beforeAll(async () => {
    cluster = await startPostgres({ fsync: 'off' })
    folder = await mkdtemp(join(tmpdir(), 'sklyanka-records-'))
  })
  afterAll(() => Promise.all([cluster.remove(), rm(folder, { recursive: true })]))

  async function restoredDump(url: string) {
    const [file, copy] = [join(folder, 'dump'), await createScratchDatabase(cluster.url)]
    await run('pg_dump', '--format=custom', '--file', file, url)
    await run('pg_restore', '--dbname', copy.url, file)
    return copy.url
  }

  async function promotedStandby(url: string) {
    const standby = await startPostgres({ fsync: 'off' }, { standbyOf: cluster.url })
    onTestFinished(standby.remove)
    await standby.promote()
    return new URL(new URL(url).pathname, standby.url).href
  }

  it.each([
    ['a restored dump', restoredDump],
    ['a standby that lagged', promotedStandby],
  ])("two phones keep each other's doses on %s, with no command run", async (_, copyOf) => {
    const { url } = await createScratchDatabase(cluster.url)
    let client = await (await serveFrom(url)).signIn(ADDRESS)
    const [a, b] = [phoneOf(() => client), phoneOf(() => client)]
    await a.store.merge({ cabinet: [sampleItem({ counted: 100 })], schedules: [sampleSchedule()] })
    for (const phone of [a, b]) await phone.sync()
    const copyUrl = await copyOf(url)
    await a.store.commit([{ kind: 'doses', save: doseTakenAt(1) }])
    const lost = await a.sync()

    client = await (await serveFrom(copyUrl)).signIn(ADDRESS)
    await b.store.commit(range(2, 22).map(minute => ({ kind: 'doses', save: doseTakenAt(minute) })))
    expect((await b.sync()).position.seen).toBeGreaterThan(lost.position.seen)
    for (const phone of [a, b]) await phone.sync()
    const [{ remaining }] = (await client.get('/cabinet')).body.items
    expect([remaining, ...[a, b].map(({ store }) => store.view.stock.get('pack'))]).toEqual([58, 58, 58])
  })

  it('a database and two phones of format 1 open whole, and merge what each had not sent', async () => {
    const { url } = await createScratchDatabase(cluster.url)
    await fillReleasedDatabase({ DATABASE_URL: url, DATA_DIR: folder }, formatOne.database)

    const server = await serveFrom(url)
    server.clock.set('2027-01-07T10:00:00Z')
    const client = await server.signIn(ADDRESS)
    for (const [kind, page] of Object.entries(formatOne.served)) {
      expect((await client.get(`/${kind}?since=0`)).body).toMatchObject(page)
      expect((await client.get(`/${kind}?since=${page.cursor}`)).body.items).toEqual([])
    }
    expect((await client.get('/schedules')).body.items).toMatchObject([{ dose: 1, unit: 'ml' }])
    expect((await client.get('/prescriptions/paper/photos/photo')).status).toBe(200)

    // One had recounted 7 ml as 140 drops, and the other then took 1 ml.
    const now = () => server.clock.now().getTime()
    const phones = formatOne.phones.map(disk => phoneOf(() => client, createMemoryStorage(disk), now))
    const { epoch } = (await client.get('/sync')).body
    for (const phone of [...phones, ...phones]) expect((await phone.sync()).position.epoch).toBe(epoch)
    for (const { store } of phones) {
      expect(store.view).toMatchObject({
        unsent: [],
        refused: [],
        records: { schedules: [{ dose: 20, unit: 'drop' }] },
      })
      expect([store.view.stock.get('pack'), (await store.readAll()).doses.length]).toEqual([120, 3])
    }
  })
})
