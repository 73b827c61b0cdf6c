import { randomUUID } from 'node:crypto'
import { signInReplySchema } from '@sklyanka/core'
import { range } from 'es-toolkit'
import { startInbox, type Inbox } from '../../../dev/inbox'
import { outcomeOf } from '../../../test/support/http-client'
import { startTestServer, type TestServer } from '../../../test/support/server'
import { quotaCounters } from '../quotas/tables'
import { signInCodes } from './tables'

const MINUTE = 60_000
let inbox: Inbox
let server: TestServer
let address: string
let caller = 0

beforeAll(async () => {
  inbox = await startInbox()
  server = await startTestServer({
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Склянка <codes@example.com>',
    SMS_GATEWAY_URL: inbox.smsGatewayUrl,
    TRUST_PROXY: '1',
    SIGN_IN_CODES_PER_CALLER: '30',
  })
})
beforeEach(() => {
  address = `${randomUUID()}@example.com`
  caller++
})
afterAll(() => Promise.all([server.stop(), inbox.close()]))

const post = (path: string, body: object, headers = {}) =>
  server.guest.post(path, body, { headers: { 'X-Forwarded-For': `192.0.2.${caller}`, ...headers } })
const askCode = (to = address, headers = {}) => post('/auth/code', { address: to }, headers)
const verify = (code: string, to = address) => post('/auth/verify', { address: to, code })
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000')

async function receiveCode(to = address) {
  expect((await askCode(to)).status).toBe(200)
  return inbox.codeFor(to)!
}

describe('signing in', () => {
  it('makes an account from a code that came by SMTP', async () => {
    const { accessToken, user } = signInReplySchema.parse((await verify(await receiveCode())).body)
    expect(user).toMatchObject({ authId: address, expiryWarnDays: 30 })
    expect((await server.withToken(accessToken).get('/me')).body).toEqual(user)
  })

  it.each([
    ['8 (916) 123-45-67', '+7 916 1234567'],
    ['Anna@Example.com ', 'anna@example.com'],
    ['Анна@пример.рф', 'анна@пример.рф'],
  ])('takes %j and %j for one account', async (first, second) => {
    const before = await verify(await receiveCode(first), second)
    const after = await verify(await receiveCode(second), first)
    expect(after.body.user.id).toBe(before.body.user.id)
  })

  it('answers alike for a known and an unknown address', async () => {
    await server.signIn(address)
    expect((await askCode()).body).toEqual((await askCode('nobody@example.com')).body)
  })

  it('writes in Russian unless English is preferred, and fits one SMS', async () => {
    await askCode(address, { 'Accept-Language': 'de' })
    expect(inbox.messages[0]?.subject).toBe('Код для входа в «Склянку»')
    await askCode(address, { 'Accept-Language': 'en-GB,ru;q=0.5' })
    expect(inbox.messages[0]?.subject).toBe('Your Sklyanka sign-in code')
    await askCode('+79160000001')
    expect(inbox.messages[0]?.text).toMatch(/^(?=.*код).{1,70}$/)
  })

  it('refuses what is no address', async () => {
    expect(outcomeOf(await askCode('a@example.com\r\nBcc: b@example.com'))).toBe('400 invalid_address')
    expect(outcomeOf(await verify('123456', '8 916'))).toBe('400 invalid_address')
  })

  it('keeps codes and addresses out of its tables and logs, and forgets them later', async () => {
    const code = await receiveCode()
    const stored = async () => [
      ...(await server.db.select().from(signInCodes)),
      ...(await server.db.select().from(quotaCounters)),
    ]
    expect(JSON.stringify([await stored(), server.logLines])).not.toMatch(new RegExp(`\\b${code}\\b|@|192\\.0\\.2`))
    server.clock.advance(25 * 60 * MINUTE)
    await server.runJobs()
    expect(await stored()).toEqual([])
  })
})

describe('a code', () => {
  it('works once, even when sent twice at the same moment', async () => {
    const code = await receiveCode()
    const replies = await Promise.all([verify(code), verify(code), verify(code)])
    expect(replies.map(outcomeOf).sort()).toEqual(['400 wrong_code', '400 wrong_code', 'ok'])
  })

  it.each([
    [9.9, 'ok'],
    [10, '400 wrong_code'],
  ])('after %d minutes is %s', async (minutes, outcome) => {
    server.clock.set(server.clock.now())
    const code = await receiveCode()
    server.clock.advance(minutes * MINUTE)
    expect(outcomeOf(await verify(code))).toBe(outcome)
  })

  it.each([
    [4, 'ok'],
    [5, '400 wrong_code'],
  ])('after %d parallel wrong tries is %s', async (tries, outcome) => {
    const code = await receiveCode()
    await Promise.all(range(tries).map(() => verify(otherThan(code))))
    expect(outcomeOf(await verify(code))).toBe(outcome)
  })

  it('can be sent again after a lost reply, even on the last try, but only by the same request', async () => {
    const code = await receiveCode()
    const send = (typed: string, requestId?: string) => post('/auth/verify', { address, code: typed, requestId })
    await Promise.all(range(4).map(() => send(otherThan(code), 'mine')))
    const [lost, repeated] = [await send(code, 'mine'), await send(code, 'mine')]
    expect((await server.withToken(repeated.body.accessToken).get('/me')).body).toEqual(lost.body.user)
    const others = [await send(code), await send(code, 'other'), await send(otherThan(code), 'mine')]
    expect(others.map(outcomeOf)).toEqual(Array(3).fill('400 wrong_code'))
  })

  it('opens only its own address', async () => {
    expect(outcomeOf(await verify(await receiveCode(), 'other@example.com'))).toBe('400 wrong_code')
  })

  it('is replaced by a newer one, which may be typed with spaces', async () => {
    const [older, newer] = [await receiveCode(), await receiveCode()]
    expect(outcomeOf(await verify(older === newer ? otherThan(newer) : older))).toBe('400 wrong_code')
    expect(outcomeOf(await verify(`${newer.slice(0, 3)} ${newer.slice(3)}`))).toBe('ok')
  })
})

describe('the quotas', () => {
  it('give an address 5 codes in 10 minutes and 20 a day, whoever asks', async () => {
    // The counters' library reads the system's clock.
    onTestFinished(() => void vi.useRealTimers())
    const sentPerRound = []
    for (let round = 0; round < 5; round++, caller++) {
      const replies = await Promise.all(range(7).map(() => askCode('+79160000002')))
      sentPerRound.push(replies.filter(reply => reply.status === 200).length)
      vi.setSystemTime(Date.now() + 10 * MINUTE)
    }
    expect(sentPerRound).toEqual([5, 5, 5, 5, 0])
    vi.setSystemTime(Date.now() + 24 * 60 * MINUTE)
    expect(outcomeOf(await askCode('+79160000002'))).toBe('ok')
  })

  it("limit one caller's codes, and say how long to wait", async () => {
    const replies = await Promise.all(range(30).map(index => askCode(`+7916${1000000 + index}`)))
    expect(new Set(replies.map(outcomeOf))).toEqual(new Set(['ok']))
    const refused = await askCode()
    expect(outcomeOf(refused)).toBe('429 too_many_requests')
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0)
    caller++
    expect(outcomeOf(await askCode())).toBe('ok')
  })

  it("limit one caller's tries", async () => {
    const replies = await Promise.all(range(151).map(index => verify('123456', `guess${index}@example.com`)))
    expect(replies.filter(reply => reply.status === 429)).toHaveLength(1)
  })
})

describe('a server that cannot deliver', () => {
  let silent: TestServer
  beforeAll(async () => {
    silent = await startTestServer({ SMS_GATEWAY_URL: `${inbox.pageUrl}/no-such-gateway` })
  })
  afterAll(() => silent.stop())

  it('names the way of signing in that is not set up', async () => {
    const { status, body } = await silent.guest.post('/auth/code', { address })
    expect([status, body.error.code]).toEqual([400, 'channel_unavailable'])
    expect(body.error.message).toContain('e-mail')
  })

  it('reports each failed delivery without using up the address', async () => {
    for (let attempt = 0; attempt < 7; attempt++) {
      const reply = await silent.guest.post('/auth/code', { address: '+79161234567' })
      expect(outcomeOf(reply)).toBe('503 delivery_failed')
    }
    expect(await silent.db.select().from(signInCodes)).toEqual([])
  })
})
