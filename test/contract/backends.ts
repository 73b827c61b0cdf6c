import { randomUUID } from 'node:crypto'
import { startInbox } from '../../dev/inbox'
import { renewEpoch } from '../../server/src/installation'
import { createFakeServer, type FakeServer } from '../fakes/server'
import type { HttpClient, RequestOptions } from '../support/http-client'
import { startTestServer, type TestServer } from '../support/server'

type Reply = Pick<Awaited<ReturnType<HttpClient['get']>>, 'status' | 'body'> & { bytes?: Buffer }

export interface ContractClient {
  get(path: string, options?: RequestOptions): Promise<Reply>
  post(path: string, body?: unknown): Promise<Reply>
  put(path: string, body?: unknown): Promise<Reply>
  delete(path: string): Promise<Reply>
}

export interface Backend {
  /** One of the two is set, for seeding data that no route writes. */
  fake?: FakeServer
  real?: TestServer
  guest: ContractClient
  withToken(token: string): ContractClient
  signIn(address?: string): Promise<ContractClient & ReturnType<FakeServer['accounts']['signIn']>>
  codeFor(address: string): string | undefined
  advanceClock(ms: number): void
  renewEpoch(): Promise<void>
  stop(): Promise<unknown>
}

async function asFakeBody(body: unknown) {
  if (!(body instanceof FormData)) return body
  const fields = new Map()
  for (const [name, value] of body)
    fields.set(name, typeof value === 'string' ? value : Buffer.from(await value.arrayBuffer()))
  return fields
}

async function startFake(): Promise<Backend> {
  let offset = 0
  const fake = createFakeServer(() => Date.now() + offset)

  function withToken(token?: string): ContractClient {
    const send = (method: string) => async (url: string, body?: unknown) =>
      fake.handle({ method, url, body: await asFakeBody(body), token })
    const get = (path: string, { query }: RequestOptions = {}) =>
      send('GET')(query ? `${path}?${new URLSearchParams(query as Record<string, string>)}` : path)
    return { get, post: send('POST'), put: send('PUT'), delete: send('DELETE') }
  }

  return {
    fake,
    guest: withToken(),
    withToken,
    async signIn(address = `${randomUUID()}@example.com`) {
      const login = fake.accounts.signIn(address)
      return { ...withToken(login.accessToken), ...structuredClone(login) }
    },
    codeFor: fake.accounts.codeFor,
    advanceClock: ms => void (offset += ms),
    renewEpoch: async () => fake.records.backUp()(),
    stop: async () => {},
  }
}

async function startReal(): Promise<Backend> {
  const inbox = await startInbox()
  const real = await startTestServer({ SMTP_URL: inbox.smtpUrl, MAIL_FROM: 'codes@example.com' })
  return {
    ...real,
    real,
    codeFor: inbox.codeFor,
    advanceClock: real.clock.advance,
    renewEpoch: () => renewEpoch(real.db),
    stop: () => Promise.all([real.stop(), inbox.close()]),
  }
}

/** Runs the same tests on the fake and on the real server. `backend` is filled in before the first of them. */
export function describeContract(name: string, defineTests: (backend: Backend) => void) {
  describe.each([
    ['the fake', startFake],
    ['the real server', startReal],
  ])(`${name} on %s`, (_, start) => {
    const backend = {} as Backend
    beforeAll(async () => void Object.assign(backend, await start()))
    afterAll(() => backend.stop())
    defineTests(backend)
  })
}
