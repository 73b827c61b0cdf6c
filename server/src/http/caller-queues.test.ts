import { once } from 'node:events'
import { request } from 'node:http'
import { range } from 'es-toolkit'
import { outcomeOf } from '../../../test/support/http-client'
import { startTestServer } from '../../../test/support/server'
import { LARGE_BODIES_PER_CALLER } from './caller-queues'

it("reads only a few of one caller's large bodies at a time, and holds up nothing else", async () => {
  const server = await startTestServer()
  onTestFinished(server.stop)
  const [phone, stranger] = [await server.signIn(), await server.signIn()]

  async function beginUpload(id: number) {
    const headers = { Authorization: `Bearer ${phone.accessToken}`, 'Content-Type': 'application/json' }
    const upload = request(`${server.url}/acknowledgements`, {
      method: 'PUT',
      headers: { ...headers, Expect: '100-continue' },
    })
    await once(upload, 'continue')
    return async () => (await once(upload.end(`{"items":[{"id":"${id}"}]}`), 'response'))[0].resume().statusCode
  }
  await phone.get('/me')
  const stalled = await Promise.all(range(LARGE_BODIES_PER_CALLER).map(beginUpload))
  const waiting = (await beginUpload(LARGE_BODIES_PER_CALLER))()

  expect(outcomeOf(await stranger.put('/acknowledgements', { items: [], padding: ' '.repeat(300_000) }))).toBe('ok')
  expect(outcomeOf(await phone.put('/acknowledgements', { items: [{ id: 'small' }] }))).toBe('ok')
  expect((await phone.get('/acknowledgements')).body.items).toMatchObject([{ id: 'small' }])
  expect(new Set(await Promise.all([waiting, ...stalled.map(finish => finish())]))).toEqual(new Set([200]))
})
