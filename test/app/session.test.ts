import { HOUR_MS } from '@sklyanka/core'
import { api } from '@/shared/api'
import * as session from '@/shared/session'
import { createFakeServer, routeThroughFake } from '../fakes/server'

let now = Date.parse('2027-01-07T09:00:00Z')
let requests = []
let cannedRefresh
let beforeRefreshReply
let address
const server = createFakeServer(() => now)
const network = routeThroughFake(api, {
  handle(request) {
    requests.push(request.url)
    return (request.url === '/auth/refresh' && cannedRefresh) || server.handle(request)
  },
})
const throughFake = api.defaults.adapter
api.defaults.adapter = config =>
  throughFake(config).finally(() => config.url === '/auth/refresh' && beforeRefreshReply())
const wiped = jest.fn()

async function signIn() {
  await session.requestSignInCode(address, 'en')
  await session.signInWithCode(address, server.accounts.codeFor(address))
  await session.giveConsent()
  await session.syncProfile()
}
const outliveAccessToken = () => (now += HOUR_MS)
const onAnotherPhone = (method, url) =>
  server.handle({ method, url, token: server.accounts.signIn(address).accessToken })

beforeAll(() => {
  session.startSession({ household: [{ erase: ({ id }) => wiped(id) }] })
})

beforeEach(async () => {
  address = `user${now++}@example.com`
  network.online = true
  cannedRefresh = undefined
  beforeRefreshReply = jest.fn()
  await signIn()
  requests = []
  wiped.mockClear()
})

it('shares one refresh among parallel requests', async () => {
  outliveAccessToken()
  const replies = await Promise.all([1, 2, 3].map(() => api.get('/me')))
  expect(replies.map(reply => reply.data.authId)).toEqual([address, address, address])
  expect(requests.filter(url => url === '/auth/refresh')).toHaveLength(1)
})

it.each([
  ['an hour later', HOUR_MS],
  ["after the phone's clock is set back", -HOUR_MS],
])('renews the tokens first %s, so that no request is refused', async (_name, shift) => {
  const senderId = session.getUser().id
  outliveAccessToken()
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + shift)
  await Promise.all([1, 2].map(() => api.get('/orders', { senderId })))
  await api.get('/orders', { senderId })
  clock.mockRestore()
  expect(requests).toEqual(['/auth/refresh', '/orders', '/orders', '/orders'])
})

it.each([
  ['a server error', { status: 503, body: { error: { code: 'unavailable', message: 'Later' } } }],
  ['a rate limit', { status: 429, body: { error: { code: 'too_many_requests', message: 'Later' } } }],
  ["a proxy's 401", { status: 401, body: '<html>Proxy</html>' }],
  ["a captive portal's page", { status: 200, body: '<html>Wi-Fi</html>' }],
])('stays signed in when the refresh meets %s', async (_name, reply) => {
  outliveAccessToken()
  cannedRefresh = reply
  await expect(api.get('/me')).rejects.toBeDefined()
  expect(session.isLoginLapsed()).toBe(false)

  cannedRefresh = undefined
  expect((await api.get('/me')).data.authId).toBe(address)
})

it('stays signed in when the reply to a refresh is lost and the phone is then offline for hours', async () => {
  outliveAccessToken()
  beforeRefreshReply.mockRejectedValueOnce(new Error('Timed out'))
  await expect(api.get('/me')).rejects.toThrow('Timed out')
  now += 9 * HOUR_MS
  expect((await api.get('/me')).data.authId).toBe(address)
})

it('lets no late refresh of an ended login spoil the next one', async () => {
  outliveAccessToken()
  cannedRefresh = { status: 401, body: { error: { code: 'invalid_refresh_token', message: 'No' } } }
  beforeRefreshReply.mockImplementationOnce(signIn)
  await api.get('/me').catch(() => undefined)
  expect(session.isLoginLapsed()).toBe(false)
})

it("asks to sign in again after a refused refresh, and keeps the user's data", async () => {
  const { id } = session.getUser()
  outliveAccessToken()
  cannedRefresh = { status: 401, body: { error: { code: 'invalid_refresh_token', message: 'No' } } }
  await expect(api.get('/me')).rejects.toBeDefined()
  expect(session.isLoginLapsed()).toBe(true)

  await signIn()
  expect([session.isLoginLapsed(), session.getUser().id]).toEqual([false, id])
  expect(wiped).not.toHaveBeenCalled()
})

it.each([
  ['a live access token', () => {}],
  ['an expired one', outliveAccessToken],
])('wipes the phone when the account was deleted elsewhere, with %s', async (_name, letTimePass) => {
  const { id } = session.getUser()
  onAnotherPhone('delete', '/me')
  letTimePass()
  await expect(api.get('/me')).rejects.toBeDefined()
  expect(session.getUser()).toBeUndefined()
  expect(wiped).toHaveBeenCalledWith(id)
})

it("never sends one user's request under the next user's token", async () => {
  const senderId = session.getUser().id
  address = `next-${address}`
  await signIn()
  await expect(api.get('/me', { senderId })).rejects.toMatchObject({ response: { status: 401 } })
  expect(session.isLoginLapsed()).toBe(false)
})

it('keeps a setting changed offline, and sends it later', async () => {
  network.online = false
  await session.updateProfile({ expiryWarnDays: 7 })
  await session.syncProfile()
  expect(session.getUser().expiryWarnDays).toBe(7)

  network.online = true
  await session.syncProfile()
  expect(onAnotherPhone('get', '/me').body.expiryWarnDays).toBe(7)
})

it('signs out offline', async () => {
  network.online = false
  await session.endLogin()
  expect(session.getUser()).toBeUndefined()
  expect(wiped).toHaveBeenCalledTimes(1)
})

it("finishes clearing one user's data, after a failure, before the next signs in", async () => {
  const { id } = session.getUser()
  wiped.mockRejectedValueOnce(new Error('Busy'))
  await expect(session.endLogin()).rejects.toThrow('Busy')
  address = `next-${address}`
  await signIn()
  expect(wiped.mock.calls).toEqual([[id], [id]])
})
