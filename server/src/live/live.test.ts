import { DAY_MS } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { joinHousehold } from '../../../test/support/households'
import { sampleItem } from '../../../test/support/schedule-samples'
import { startServerOn, startTestServer, type TestServer } from '../../../test/support/server'
import { phones } from '../households/tables'
import { waitersOf } from './waiters'

const isPostgres = process.env.TEST_DATABASE === 'postgres'

let server: TestServer
beforeEach(async () => void (server = await startTestServer()))
afterEach(() => server.stop())

/** Resolves once the member's request is waiting on the server. */
async function startWaiting(member) {
  const before = (await member.get('/changes')).body

  const waiters = waitersOf(server.context)
  const { createWaiter } = waiters
  const parked = new Promise<void>(resolve => {
    waiters.createWaiter = limitMs => {
      const waiter = createWaiter(limitMs)
      return { ...waiter, next: () => Promise.all([waiter.next(), resolve()]).then(([goesOn]) => goesOn) }
    }
  })
  const reply = member.get('/changes', { query: { since: before.cursor } }).then(({ body }) => body)
  await parked
  return { before, reply }
}

async function waitingMember() {
  const [owner, member] = [await server.signIn(), await server.signIn()]
  const { id } = await joinHousehold(owner, owner.user.id, member)
  return { owner, member, id, ...(await startWaiting(member)) }
}

it('wakes a phone that had lain unused when the second one signed in', async () => {
  const phone = { zone: 'Europe/Moscow', ringsFor: [''] }
  const first = await server.signIn()
  await first.post('/sync', { phone })
  await server.db.update(phones).set({ seenAt: new Date(Date.now() - 4 * DAY_MS) })
  const second = await server.signIn(first.user.authId)
  for (const client of [second, first]) await client.post('/sync', { phone })
  const { before, reply } = await startWaiting(first)
  await second.put('/cabinet', { items: [sampleItem()] })
  expect((await reply).cursor).not.toBe(before.cursor)
})

it("ends the wait at another member's write, made through any process", async () => {
  const { owner, member, id, reply } = await waitingMember()
  const other = isPostgres ? await startServerOn(server.environment) : undefined
  await (other?.withToken(owner.accessToken) ?? owner).put('/cabinet', { items: [sampleItem()] })
  await other?.stop()
  expect((await reply).versions[id]).toBe((await member.post(`/sync?household=${id}`, {})).body.version)
})

it('ends the wait of a member who is removed', async () => {
  const { owner, member, id, reply } = await waitingMember()
  await owner.delete(`/households/${id}/members/${member.user.id}`)
  expect(Object.keys((await reply).versions)).toEqual([member.user.id])
})

it.runIf(isPostgres)('misses no write made while the listening connection was lost', async () => {
  const { owner, id, before, reply } = await waitingMember()
  const endListener = sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and (query like 'listen %' or query = 'select')`
  await vi.waitUntil(async () => (await server.db.execute(endListener)).rows.length > 0, { timeout: 20_000 })
  await owner.put('/cabinet', { items: [sampleItem()] })
  expect((await reply).versions[id]).not.toBe(before.versions[id])
})

it('answers those who wait when the server stops', async () => {
  const { before, reply } = await waitingMember()
  await waitersOf(server.context).stop()
  expect(await reply).toEqual(before)
})
