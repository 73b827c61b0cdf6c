import { sql } from 'drizzle-orm'
import { findPostgresBinaries, startPostgres } from '../../dev/postgres'
import { toApiError } from '../../server/src/http/failures'
import { inTransaction } from '../../server/src/database'
import { outcomeOf } from '../support/http-client'
import { runCli, startServerOn } from '../support/server'

type Server = Awaited<ReturnType<typeof startServerOn>>

describe.skipIf(!findPostgresBinaries())('two servers started at once on an empty PostgreSQL', () => {
  let cluster: Awaited<ReturnType<typeof startPostgres>>
  let first: Server
  let second: Server

  beforeAll(async () => {
    cluster = await startPostgres({ fsync: 'off' })
    const start = () => startServerOn({ DATABASE_URL: cluster.url, DATABASE_POOL_SIZE: '2' })
    ;[first, second] = await Promise.all([start(), start()])
  })
  afterAll(async () => {
    await Promise.all([first?.stop(), second?.stop()])
    await cluster.remove()
  })

  it('share logins, and both refuse a deleted account at once', async () => {
    const phone = await first.signIn()
    const throughSecond = second.withToken(phone.accessToken)
    expect(outcomeOf(await throughSecond.get('/me'))).toBe('ok')
    await phone.delete('/me')
    expect(outcomeOf(await throughSecond.get('/me'))).toBe('401 account_deleted')
  })

  it('answer 503 while the database is down, without ending a login, and recover', async () => {
    const phone = await first.signIn()
    const refresh = () => first.guest.post('/auth/refresh', { refreshToken: phone.refreshToken })
    const outcomes = async () =>
      [await first.guest.get('/health'), await phone.get('/me'), await refresh()].map(outcomeOf)

    await cluster.stop('immediate')
    expect(await outcomes()).toEqual(Array(3).fill('503 unavailable'))
    expect((await runCli(['renew-epoch'], first.environment)).stderr).toContain('Cannot reach the database')
    await cluster.start()
    expect(await outcomes()).toEqual(['ok', 'ok', 'ok'])
  })

  it("have the database probe a silent connection, so that a vanished server's locks are freed", async () => {
    expect((await first.db.execute(sql`show tcp_keepalives_idle`)).rows).toEqual([{ tcp_keepalives_idle: '10' }])
  })

  it('lose more connections in mid-transaction than the pool holds, and still serve', async () => {
    for (let attempt = 0; attempt < 5; attempt++) {
      const cutOff = inTransaction(first.db, tx => tx.execute(sql`select pg_terminate_backend(pg_backend_pid())`))
      expect(await cutOff.catch(error => toApiError(error).status)).toBe(503)
    }
    expect(outcomeOf(await first.guest.get('/health'))).toBe('ok')
  })
})
