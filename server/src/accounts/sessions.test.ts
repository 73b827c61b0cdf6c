import { ACCESS_TOKEN_LIFE_MS } from '@sklyanka/core'
import { eq } from 'drizzle-orm'
import { outcomeOf } from '../../../test/support/http-client'
import { startTestServer, type SignedInClient, type TestServer } from '../../../test/support/server'
import { allRoutes } from '../domains'
import { renewEpoch } from '../installation'
import { REFRESH_GRACE_MS, SESSION_IDLE_LIFE_MS } from './sessions'
import { sessions, users } from './tables'

let server: TestServer
let phone: SignedInClient

beforeAll(async () => {
  server = await startTestServer()
  server.clock.set('2027-03-01T09:00:00Z')
})
beforeEach(async () => {
  phone = await server.signIn()
})
afterAll(() => server.stop())

const refresh = (refreshToken: string, requestId?: string) =>
  server.guest.post('/auth/refresh', { refreshToken, requestId })
const whoAmI = (accessToken: string) => server.withToken(accessToken).get('/me')

describe('an access token', () => {
  it('expires, also after it has been accepted once', async () => {
    expect(outcomeOf(await whoAmI(phone.accessToken))).toBe('ok')
    server.clock.advance(ACCESS_TOKEN_LIFE_MS)
    expect(outcomeOf(await whoAmI(phone.accessToken))).toBe('401 unauthorized')
    expect(outcomeOf(await whoAmI((await refresh(phone.refreshToken)).body.accessToken))).toBe('ok')
  })

  it('cannot be altered, left unsigned or swapped with a refresh token', async () => {
    const [header, , signature] = phone.accessToken.split('.')
    const [, strangersClaims] = (await server.signIn()).accessToken.split('.')
    const unsignedHeader = Buffer.from('{"alg":"none","typ":"access"}').toString('base64url')
    const altered = `${header}.${strangersClaims}.${signature}`
    for (const token of [altered, `${unsignedHeader}.${strangersClaims}.`, phone.refreshToken, 'a.b.c', '..', '']) {
      expect(outcomeOf(await whoAmI(token))).toBe('401 unauthorized')
    }
    expect(outcomeOf(await refresh(phone.accessToken))).toBe('401 invalid_refresh_token')
  })

  const userRoutes = allRoutes.filter(({ access }) => access.scheme === 'accessToken' && !access.optional)

  it.each([
    ['DELETE', '/me', '401 account_deleted'],
    ['POST', '/auth/sign-out', '401 unauthorized'],
  ])('fails on every route at once after %s %s', async (method, path, outcome) => {
    expect((await phone.request(method, path)).status).toBe(204)
    for (const route of userRoutes) {
      const body = route.method === 'get' ? undefined : { items: [] }
      const reply = await phone.request(route.method.toUpperCase(), route.path.replace(/:\w+/g, '1'), body)
      expect(`${route.path}: ${outcomeOf(reply)}`).toBe(`${route.path}: ${outcome}`)
    }
  })
})

describe('a refresh token', () => {
  it('can be repeated for a lost reply, and either answer goes on working', async () => {
    const [first, repeated] = await Promise.all([refresh(phone.refreshToken), refresh(phone.refreshToken)])
    expect(first.body.refreshToken).not.toBe(phone.refreshToken)
    server.clock.advance(2 * REFRESH_GRACE_MS)
    expect(outcomeOf(await whoAmI(first.body.accessToken))).toBe('ok')
    expect(outcomeOf(await refresh(repeated.body.refreshToken))).toBe('ok')
  })

  it('ends its login, and no other, when it is reused after the grace', async () => {
    const otherPhone = await server.signIn(phone.user.authId)
    const { body: renewed } = await refresh(phone.refreshToken)
    server.clock.advance(REFRESH_GRACE_MS + 1)
    expect(outcomeOf(await refresh(phone.refreshToken))).toBe('401 invalid_refresh_token')
    expect(outcomeOf(await refresh(renewed.refreshToken))).toBe('401 invalid_refresh_token')
    expect(outcomeOf(await whoAmI(renewed.accessToken))).toBe('401 unauthorized')
    expect(outcomeOf(await refresh(otherPhone.refreshToken))).toBe('ok')
  })

  it('can be repeated after the grace only with the requestId of its first use', async () => {
    await refresh(phone.refreshToken, 'first')
    server.clock.advance(100 * REFRESH_GRACE_MS)
    expect(outcomeOf(await refresh(phone.refreshToken, 'first'))).toBe('ok')
    expect(outcomeOf(await refresh(phone.refreshToken, 'other'))).toBe('401 invalid_refresh_token')
  })

  it('has no grace once its successor has been used', async () => {
    await refresh((await refresh(phone.refreshToken)).body.refreshToken)
    expect(outcomeOf(await refresh(phone.refreshToken))).toBe('401 invalid_refresh_token')
  })

  it('ends with sign-out', async () => {
    await phone.post('/auth/sign-out')
    expect(outcomeOf(await refresh(phone.refreshToken))).toBe('401 invalid_refresh_token')
  })

  it('lapses when unused for long', async () => {
    server.clock.advance(SESSION_IDLE_LIFE_MS + 1)
    expect(outcomeOf(await refresh(phone.refreshToken))).toBe('401 invalid_refresh_token')
  })

  it('tells of a deleted account however late, and though its address has a new one', async () => {
    await phone.delete('/me')
    server.clock.advance(2 * SESSION_IDLE_LIFE_MS)
    const successor = await server.signIn(phone.user.authId, phone.refreshToken)
    expect(successor.user.id).not.toBe(phone.user.id)
    expect(outcomeOf(await refresh(phone.refreshToken))).toBe('401 account_deleted')
  })
})

describe('after a restore', () => {
  it('a login that was renewed since the backup goes on', async () => {
    const { body: renewed } = await refresh(phone.refreshToken)
    await server.db.update(sessions).set({ generation: 0 })
    await renewEpoch(server.db)
    expect(outcomeOf(await refresh(renewed.refreshToken))).toBe('ok')
  })

  it('an account deleted before the backup stays deleted, for a phone that had not yet heard of it', async () => {
    const silentPhone = await server.signIn(phone.user.authId)
    await phone.delete('/me')
    expect((await server.cli('renew-epoch')).exitCode).toBe(0)
    expect(outcomeOf(await whoAmI(silentPhone.accessToken))).toBe('401 account_deleted')
    expect(outcomeOf(await refresh(silentPhone.refreshToken))).toBe('401 account_deleted')
    expect((await server.signIn(phone.user.authId, silentPhone.refreshToken)).user.id).not.toBe(phone.user.id)
  })

  it('an account newer than the backup is not called deleted, and only its address gets its id back', async () => {
    await server.db.delete(users).where(eq(users.id, phone.user.id))
    expect(outcomeOf(await whoAmI(phone.accessToken))).toBe('401 unauthorized')
    expect(outcomeOf(await refresh(phone.refreshToken))).toBe('401 invalid_refresh_token')
    expect((await server.signIn('stranger@example.com', phone.refreshToken)).user.id).not.toBe(phone.user.id)
    expect((await server.signIn(phone.user.authId, phone.refreshToken)).user.id).toBe(phone.user.id)
  })
})
