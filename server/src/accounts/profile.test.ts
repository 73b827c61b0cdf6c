import { outcomeOf } from '../../../test/support/http-client'
import { startTestServer, type TestServer } from '../../../test/support/server'

let server: TestServer

beforeAll(async () => {
  server = await startTestServer()
})
afterAll(() => server.stop())

describe('PUT /me', () => {
  it("changes only the editable fields that are sent, and only the caller's", async () => {
    const [phone, stranger] = [await server.signIn(), await server.signIn()]
    await phone.put('/me', { displayName: 'Анна', expiryWarnDays: 7 })
    await phone.put('/me', { city: 'kazan', id: stranger.user.id, authId: stranger.user.authId })
    const expected = { ...phone.user, displayName: 'Анна', expiryWarnDays: 7, city: 'kazan' }
    expect((await phone.put('/me', {})).body).toEqual(expected)
    expect((await stranger.get('/me')).body).toEqual(stranger.user)
  })

  it('takes null for an optional field, and clears it', async () => {
    const phone = await server.signIn()
    await phone.put('/me', { displayName: 'Анна', city: 'kazan' })
    expect((await phone.put('/me', { ...phone.user, displayName: null, city: null })).body).toEqual(phone.user)
  })

  it.each([{ expiryWarnDays: 10 }, { city: 'Москва' }, { displayName: 'a\0' }])('refuses %j', async change => {
    expect(outcomeOf(await (await server.signIn()).put('/me', change))).toBe('400 invalid_request')
  })
})
