import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { HOUR_MS } from '@sklyanka/core'
import { createPartnerClient, handOverAll } from '../../../dev/partner-simulator'
import { createScratchDatabase } from '../../../dev/postgres'
import released from '../../../test/fixtures/installation-format-1.json'
import { outcomeOf } from '../../../test/support/http-client'
import { fillReleasedDatabase } from '../../../test/support/released-database'
import { startServerOn } from '../../../test/support/server'
import { quotaCounters } from '../quotas/tables'

describe('a database that release 1.0 filled', () => {
  let server, buyer, scratch, DATA_DIR
  beforeAll(async () => {
    if (process.env.TEST_DATABASE === 'postgres') scratch = await createScratchDatabase(process.env.TEST_DATABASE_URL)
    DATA_DIR = await mkdtemp(join(tmpdir(), 'sklyanka-upgrade-'))
    const environment = { DATA_DIR, DATABASE_URL: scratch?.url }
    await fillReleasedDatabase(environment, released.database)
    server = await startServerOn(environment, released.at)
    buyer = server.withToken(released.accessToken)
  })
  afterAll(async () => {
    await server.stop()
    await Promise.all([scratch?.drop(), rm(DATA_DIR, { recursive: true })])
  })

  it.each(Object.entries(released.served))('answers %s as it did', async (path, reply) => {
    // Cautions have finer kinds than they had.
    const cautions = reply.cautions?.map(({ kind, ...caution }) => caution)
    expect((await buyer.get(path)).body).toMatchObject({ ...reply, ...(cautions && { cautions }) })
  })

  it('keeps its photos', async () => {
    expect((await buyer.get('/prescriptions/paper/photos/photo')).bytes.toString('base64')).toBe(released.photo)
  })

  it('keeps its logins, codes, counters and deleted accounts', async () => {
    const { id, authId: address } = released.served['/me']
    expect(await server.db.select().from(quotaCounters)).toMatchObject([{ points: 1 }, { points: 1 }, { points: 1 }])
    expect(outcomeOf(await server.guest.post('/auth/refresh', { refreshToken: released.refreshToken }))).toBe('ok')
    expect((await server.guest.post('/auth/verify', { address, code: released.code })).body.user.id).toBe(id)
    expect(outcomeOf(await server.withToken(released.deletedToken).get('/me'))).toBe('401 account_deleted')
    expect((await buyer.get('/households')).body.items).toMatchObject([{ id, role: 'owner' }])
  })

  it('sees its open orders through', async () => {
    const ready = released.served['/orders'].items.find(({ state }) => state === 'ready')
    await handOverAll(createPartnerClient(server.url, released.partnerKey), ready)
    expect((await buyer.get('/cabinet')).body.items).toHaveLength(released.served['/cabinet'].items.length + 1)

    server.clock.advance(73 * HOUR_MS)
    const { items } = (await (await server.signIn(released.served['/me'].authId)).get('/orders')).body
    expect(items.map(({ state }) => state).sort()).toEqual([
      'collected',
      'collected',
      'rejected',
      'rejected',
      'rejected',
    ])
  })
})
