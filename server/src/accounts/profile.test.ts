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

it('stores a consent with its version and date, which only a newer text replaces', async () => {
  const phone = await server.signIn()
  async function agree(version: number, at: string) {
    server.clock.set(at)
    const { consentVersion, consentedAt } = (await phone.put('/me/consent', { version })).body
    return [consentVersion, consentedAt]
  }
  const [march, april, may] = ['03', '04', '05'].map(month => `2027-${month}-01T00:00:00.000Z`)
  expect((await phone.put('/me', { consentVersion: 1 })).body).not.toHaveProperty('consentVersion')
  expect(await agree(2, march)).toEqual([2, march])
  expect([await agree(2, april), await agree(1, april)]).toEqual(Array(2).fill([2, march]))
  expect(await agree(3, may)).toEqual([3, may])
  expect((await server.signIn(phone.user.authId)).user.consentVersion).toBe(3)
})
