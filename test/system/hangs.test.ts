import { connect, createServer } from 'node:net'
import { sql } from 'drizzle-orm'
import { noop, range } from 'es-toolkit'
import pg from 'pg'
import { findPostgresBinaries, startPostgres } from '../../dev/postgres'
import { startServerProcess } from '../../dev/server-process'
import { inTransaction } from '../../server/src/database'
import { openPostgres } from '../../server/src/database/postgres'
import { toApiError } from '../../server/src/http/failures'
import { createHttpClient, outcomeOf } from '../support/http-client'
import { listenForTest } from '../support/loopback'
import { startServerOn } from '../support/server'

const eventually = read => expect.poll(read, { timeout: 60_000 })

describe.skipIf(!findPostgresBinaries())('on PostgreSQL', () => {
  let cluster
  let server
  let admin

  beforeAll(async () => {
    cluster = await startPostgres({ fsync: 'off' })
    server = await startServerOn({ DATABASE_URL: cluster.url })
    admin = new pg.Client(cluster.url)
    await admin.connect()
  })
  afterAll(async () => {
    await Promise.all([admin?.end(), server?.stop()])
    await cluster.remove()
  })

  const health = async (client = server.guest) => outcomeOf(await client.get('/health'))
  const countLockWaits = async () =>
    (await server.db.execute(sql`select from pg_stat_activity where wait_event_type = 'Lock'`)).rows.length

  it("a server frozen inside a user's write holds up that user alone, however often they retry", async () => {
    const frozen = await startServerProcess({ DATABASE_URL: cluster.url, DATABASE_TIMEOUT_SECONDS: '120' })
    onTestFinished(() => frozen.stop('SIGKILL'))
    const [phone, stranger] = [await server.signIn(), await server.signIn()]

    await admin.query('begin; lock table users in exclusive mode')
    createHttpClient(frozen.url, () => phone.accessToken)
      .delete('/me')
      .catch(noop)
    await eventually(countLockWaits).toBe(1)
    process.kill(frozen.pid, 'SIGSTOP')
    await admin.query('commit')

    const retries = Promise.all(range(30).map(() => phone.put('/me', { city: 'kazan' })))
    await eventually(countLockWaits).toBe(2)
    expect([await health(), outcomeOf(await stranger.put('/me', { city: 'moscow' }))]).toEqual(['ok', 'ok'])
    expect(await countLockWaits()).toBe(2)

    await frozen.stop('SIGKILL')
    expect(new Set((await retries).map(outcomeOf))).toEqual(new Set(['ok']))
  })

  it('deadlines end a stalled transaction, a wait for a lock and a slow statement', async () => {
    const { db, close } = await openPostgres(
      { connectionString: cluster.url, size: 3, deadlineMs: 2000 },
      server.context.log,
    )
    onTestFinished(close)
    const phone = await server.signIn()
    await admin.query('select pg_advisory_lock(1)')
    let retry
    const failures = [
      inTransaction(db, async tx => {
        await tx.execute(sql`select from users where id = ${phone.user.id} for update`)
        retry = await phone.put('/me', { city: 'kazan' })
      }),
      db.execute(sql`select pg_advisory_lock(1)`),
      db.execute(sql`select pg_sleep(100)`),
    ]
    expect(await Promise.all(failures.map(failure => failure.catch(error => toApiError(error).status)))).toEqual([
      503, 503, 503,
    ])
    expect(outcomeOf(retry)).toBe('ok')
  })

  it('a server whose open connections go silent answers, recovers by itself, and stops when told', async () => {
    const sockets = []
    const relay = createServer({ allowHalfOpen: true }, near => {
      const far = connect(Number(new URL(cluster.url).port), '127.0.0.1')
      sockets.push(near.on('error', noop), far.on('error', noop))
      near.pipe(far).pipe(near)
    })
    const goSilent = () => sockets.forEach(socket => socket.unpipe().pause())
    onTestFinished(() => sockets.forEach(socket => socket.destroy()))
    const DATABASE_URL = `postgres://postgres@${await listenForTest(relay)}/postgres`
    const distant = await startServerProcess({ DATABASE_URL, DATABASE_TIMEOUT_SECONDS: '3' })
    onTestFinished(() => distant.stop('SIGKILL'))
    const { accessToken } = await server.signIn()
    const phone = createHttpClient(distant.url, () => accessToken)
    const burst = async () =>
      (await Promise.all(range(20).map(index => phone.get(index % 2 ? '/me' : '/health')))).map(outcomeOf)

    await burst()
    goSilent()
    expect(await burst()).toContain('503 unavailable')
    await eventually(burst).toEqual(Array(20).fill('ok'))

    goSilent()
    await distant.stop('SIGTERM')
    expect(distant.isRunning()).toBe(false)
  })

  it('health fails while the database cannot make a file grow', async () => {
    await admin.query(`
      create function no_room() returns event_trigger language plpgsql as 'begin raise disk_full; end';
      create event trigger no_room on ddl_command_start execute function no_room()`)
    await eventually(health).toBe('503 unavailable')
    await admin.query('drop event trigger no_room')
    expect(await health()).toBe('ok')
  })
})
