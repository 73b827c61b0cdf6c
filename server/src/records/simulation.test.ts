import { RECORD_KINDS } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { range } from 'es-toolkit'
import { runHistories, type StartServer } from '../../../test/simulation/history'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { users } from '../accounts/tables'
import { renewEpoch } from '../installation'
import { tableOf } from './tables'

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

/** What `backup` and `restore` do, for one user's rows and with the server running. */
async function backUp(userId: string) {
  const { db } = server
  const [user] = await db.select().from(users).where(eq(users.id, userId))
  const tables = await Promise.all(
    RECORD_KINDS.map(tableOf).map(async table => ({
      table,
      rows: await db.select().from(table).where(eq(table.userId, userId)),
    })),
  )
  return async () => {
    for (const { table, rows } of tables) {
      await db.delete(table).where(eq(table.userId, userId))
      if (rows.length > 0) await db.insert(table).values(rows)
    }
    await db.update(users).set({ revision: user?.revision }).where(eq(users.id, userId))
    await renewEpoch(db)
  }
}

const startOnRealServer: StartServer = async trueTime => {
  const keepTime = () => server.clock.set(new Date(trueTime()))
  keepTime()
  const client = await server.signIn()
  return {
    handle({ method, url, body }) {
      keepTime()
      return client.request(method, url, body)
    },
    backUp: () => backUp(client.user.id),
  }
}

it('passes simulated histories on the real server too', async () => {
  expect(await runHistories(range(1000, 1006), startOnRealServer)).toHaveProperty('server restore')
})
