import { outcomeOf } from '../../../test/support/http-client'
import { startTestServer } from '../../../test/support/server'
import { checks } from '../checks/tables'
import { GUEST_CHECK_LIFE_MS } from './guest-checks'

let server

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

it('is unhealthy while its disk has less room than it must keep', async () => {
  server.context.settings.MIN_FREE_DISK_MB = 2 ** 40
  expect(outcomeOf(await server.guest.get('/health'))).toBe('503 disk_full')
  server.context.settings.MIN_FREE_DISK_MB = 1
  expect(outcomeOf(await server.guest.get('/health'))).toBe('ok')
})

it("forgets a guest's check after its lifetime, and keeps a user's", async () => {
  const check = (client, batch) => client.get(`/checks?gtin=4600000000012&batch=${batch}`)
  await check(server.guest, 'OLD')
  await check(await server.signIn(), 'MINE')
  await server.runJobs()
  server.clock.advance(GUEST_CHECK_LIFE_MS / 2)
  await check(server.guest, 'NEW')
  server.clock.advance(GUEST_CHECK_LIFE_MS / 2 + 1)
  await server.runJobs()
  await expect
    .poll(async () => (await server.db.select().from(checks)).map(({ batch }) => batch).sort(), { timeout: 30_000 })
    .toEqual(['MINE', 'NEW'])
})
