import { range } from 'es-toolkit'
import { runHistories, type StartServer } from '../../../test/simulation/history'
import { backUpHousehold } from '../../../test/support/household-backup'
import { startTestServer, type TestServer } from '../../../test/support/server'

let server: TestServer
beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

const startOnRealServer: StartServer = async serverTime => {
  const keepTime = () => server.clock.set(new Date(serverTime()))
  keepTime()
  const client = await server.signIn()
  return {
    handle({ method, url, body }) {
      keepTime()
      return client.request(method, url, body)
    },
    backUp: () => backUpHousehold(server.db, client.user.id),
  }
}

it('passes simulated histories on the real server too', async () => {
  expect(await runHistories(range(1000, 1006), startOnRealServer)).toHaveProperty('unannounced restore')
})
