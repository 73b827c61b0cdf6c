import { once } from 'node:events'
import { connect } from 'node:net'
import { gzipSync } from 'node:zlib'
import { errorReplySchema } from '@sklyanka/core'
import { sql } from 'drizzle-orm'
import { z } from 'zod'
import { createHttpClient, outcomeOf, type HttpClient } from '../../../test/support/http-client'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { defineRoute, guest } from '.'
import { optionalUser } from '../accounts'
import { allRoutes } from '../domains'
import type { Settings } from '../settings'
import { createApp } from './app'
import { listen } from './listen'
import { networkOf } from './read-request'

let server: TestServer
let client: HttpClient
let running: Awaited<ReturnType<typeof listen>>
const slowRequests = new EventTarget()

const sample = { summary: 'A sample', access: guest, reply: z.unknown() }
const routes = [
  defineRoute({
    ...sample,
    method: 'post',
    path: '/echo',
    body: z.object({ text: z.string() }),
    bodyLimit: 1000,
    handle: async ({ context, body }) => (await context.db.execute(sql`select ${body.text}::text as text`)).rows[0],
  }),
  defineRoute({
    ...sample,
    method: 'get',
    path: '/things/:id',
    access: optionalUser,
    query: z.object({ q: z.string().optional() }),
    handle: ({ query }) => query,
  }),
  defineRoute({
    ...sample,
    method: 'get',
    path: '/broken',
    handle: ({ context }) => context.db.execute(sql`select ${'Варфарин\n    at Варфарин'} from missing`),
  }),
  defineRoute({
    ...sample,
    method: 'get',
    path: '/slow',
    async handle() {
      slowRequests.dispatchEvent(new Event('arrived'))
      await once(slowRequests, 'released')
      return 'done'
    },
  }),
]

async function serve(settings: Partial<Settings> = {}, served = routes) {
  const context = { ...server.context, settings: { ...server.context.settings, ...settings } }
  running = await listen(createApp(served, context), '127.0.0.1', 0)
  client = createHttpClient(running.url)
}

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

describe('a bad request', () => {
  beforeAll(() => serve())
  afterAll(() => running.drain())

  const postJson = (body: string | Buffer, headers = {}) =>
    client.post('/echo', body, { headers: { 'Content-Type': 'application/json', ...headers } })
  const gzipped = { 'Content-Encoding': 'gzip' }

  it.each([
    ['broken JSON', () => postJson('{"text":'), '400 invalid_request'],
    ['a bare JSON value', () => postJson('null'), '400 invalid_request'],
    ['no body', () => client.post('/echo'), '400 invalid_request'],
    ['a NUL byte in the body', () => client.post('/echo', { text: 'a\0b' }), '400 invalid_request'],
    ['a NUL byte in the query', () => client.get('/things/1?q=%00'), '400 invalid_request'],
    ['a repeated parameter', () => client.get('/things/1?q=a&q=b'), '400 invalid_request'],
    ['a broken escape', () => client.get('/things/%E0%A4%A'), '400 invalid_request'],
    ['broken compression', () => postJson('{}', gzipped), '400 invalid_request'],
    ['an unknown route', () => client.get('/nowhere'), '404 not_found'],
    ['an oversize body', () => client.post('/echo', { text: 'a'.repeat(1000) }), '413 too_large'],
    ['a body that inflates', () => postJson(gzipSync(' '.repeat(100_000)), gzipped), '413 too_large'],
    ['too many values', () => client.post('/echo', Array(100).fill({})), '413 too_large'],
    ['plain text', () => client.post('/echo', 'text'), '415 unsupported_media_type'],
    ['an unknown compression', () => postJson('{}', { 'Content-Encoding': 'rar' }), '415 unsupported_media_type'],
    ['an endless address', () => client.get(`/things/${'a'.repeat(20_000)}`), '431 too_large'],
  ])('with %s is refused in the one error format', async (_name, send, outcome) => {
    const reply = await send()
    expect(outcomeOf(reply)).toBe(outcome)
    expect(errorReplySchema.parse(reply.body).error.message).not.toBe('')
  })

  it('has its wrong field named', async () => {
    expect((await client.post('/echo', { text: 5 })).body.error.message).toMatch(/^text: /)
  })

  it.each([
    ['declared', 'Content-Length: 9999999999\r\n\r\n'],
    ['undeclared', `Transfer-Encoding: chunked\r\n\r\n1000\r\n${' '.repeat(0x1000)}\r\n`],
  ])('is refused for its %s size before its body ends', async (_name, rest) => {
    const socket = connect(Number(new URL(running.url).port), '127.0.0.1')
    socket.write(`POST /echo HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\n${rest}`)
    expect(String(await once(socket, 'data'))).toMatch(/^HTTP\/1.1 413/)
    socket.destroy()
  })

  it('leaves only a route pattern in the log, as a failure does', async () => {
    server.logLines.length = 0
    await client.get('/things/Варфарин?q=Варфарин')
    await client.get('/Варфарин')
    const failed = await client.get('/broken')
    expect(outcomeOf(failed)).toBe('500 internal_error')
    expect(`${server.logLines} ${failed.bytes}`).not.toMatch(/Варфарин|%D0/)
    expect(server.logLines.map(line => JSON.parse(line))).toMatchObject([
      { route: 'GET /things/:id', status: 200 },
      { route: 'unknown', status: 404 },
      { route: 'GET /broken', err: { cause: { code: '42P01' } } },
      { route: 'GET /broken', status: 500 },
    ])
  })
})

describe('the rate limit', () => {
  afterEach(() => running.drain())

  async function statusesOf(...headerSets: Record<string, string>[]) {
    const statuses = []
    for (const headers of headerSets) statuses.push((await client.get('/things/1', { headers })).status)
    return statuses
  }
  const from = (addresses: string) => ({ 'X-Forwarded-For': addresses })

  it('counts each user apart from the guests at their address', async () => {
    await serve({ RATE_LIMIT_PER_MINUTE: 2 })
    const user = { Authorization: `Bearer ${(await server.signIn()).accessToken}` }
    expect(await statusesOf({}, {}, from('192.0.2.1'), user, user, user)).toEqual([200, 200, 429, 200, 200, 429])
  })

  it('tells any number of phones at one address that their token has expired', async () => {
    await serve({ RATE_LIMIT_PER_MINUTE: 1 }, allRoutes)
    expect([await client.get('/me'), await client.get('/me')].map(outcomeOf)).toEqual(Array(2).fill('401 unauthorized'))
  })

  it('believes only the address that the trusted proxy added', async () => {
    await serve({ RATE_LIMIT_PER_MINUTE: 1, TRUST_PROXY: 1 })
    expect(await statusesOf(from('192.0.2.1'), from('192.0.2.2'), from('192.0.2.9, 192.0.2.1'))).toEqual([
      200, 200, 429,
    ])
  })
})

it('takes an IPv6 /64 for one caller', () => {
  expect(networkOf({ ip: '2001:db8::1' })).toBe(networkOf({ ip: '2001:db8:0:0:a:b:c:d' }))
  expect(networkOf({ ip: '2001:db8::1' })).not.toBe(networkOf({ ip: '2001:db8::1:0:0:0:1' }))
  expect(networkOf({ ip: 'fe80::1%a:b:c:d:e:f:0:1' })).toBe(networkOf({ ip: 'fe80::2' }))
  expect(networkOf({ ip: '::ffff:192.0.2.1' })).not.toBe(networkOf({ ip: '::ffff:192.0.2.2' }))
})

it('answers the request under way before it stops, and takes no new one', async () => {
  await serve()
  const answer = client.get('/slow')
  await once(slowRequests, 'arrived')
  const drained = running.drain()
  await expect(client.get('/things/1')).rejects.toThrow()
  slowRequests.dispatchEvent(new Event('released'))
  const { body, headers } = await answer
  expect([body, headers.get('cache-control'), headers.get('x-content-type-options')]).toEqual([
    'done',
    'no-store',
    'nosniff',
  ])
  await drained
})
