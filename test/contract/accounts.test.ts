import { randomUUID } from 'node:crypto'
import { MINUTE_MS, signInReplySchema } from '@sklyanka/core'
import { describeContract } from './backends'

const refusal = (status: number, code: string) => ({ status, body: { error: { code, message: expect.any(String) } } })

describeContract('accounts', backend => {
  const refresh = (refreshToken: string, requestId?: string) =>
    backend.guest.post('/auth/refresh', { refreshToken, requestId })

  it('signs in with the code that was sent, once', async () => {
    const address = `${randomUUID()}@example.com`
    const verify = (code?: string) => backend.guest.post('/auth/verify', { address: address.toUpperCase(), code })
    expect((await backend.guest.post('/auth/code', { address })).body).toEqual({ expiresIn: 600 })
    const code = backend.codeFor(address)

    expect(await verify(code === '000000' ? '000001' : '000000')).toMatchObject(refusal(400, 'wrong_code'))
    const { user, accessToken } = signInReplySchema.parse((await verify(code)).body)
    expect(user).toMatchObject({ authId: address, expiryWarnDays: 30 })
    expect((await backend.withToken(accessToken).get('/me')).body).toEqual(user)
    expect(await verify(code)).toMatchObject(refusal(400, 'wrong_code'))
  })

  it('takes a used code again only under its own request id', async () => {
    const address = `${randomUUID()}@example.com`
    await backend.guest.post('/auth/code', { address })
    const verify = async (requestId: string) =>
      (await backend.guest.post('/auth/verify', { address, code: backend.codeFor(address), requestId })).status
    expect([await verify('lost'), await verify('lost'), await verify('other')]).toEqual([200, 200, 400])
  })

  it('keeps a consent with the user', async () => {
    const client = await backend.signIn()
    await client.put('/me/consent', { version: 7 })
    expect((await client.get('/me')).body).toMatchObject({ consentVersion: 7, consentedAt: expect.any(String) })
    expect((await backend.guest.get('/operator')).body).toEqual({})
  })

  it('refuses what is no address, a missing token and an unknown route', async () => {
    expect(await backend.guest.post('/auth/code', { address: 'x' })).toMatchObject(refusal(400, 'invalid_address'))
    expect(await backend.guest.get('/me')).toMatchObject(refusal(401, 'unauthorized'))
    expect(await backend.guest.get('/nowhere')).toMatchObject(refusal(404, 'not_found'))
  })

  it('changes only the profile fields that are sent', async () => {
    const client = await backend.signIn()
    await client.put('/me', { city: 'kazan' })
    expect((await client.put('/me', { expiryWarnDays: 7 })).body).toMatchObject({ city: 'kazan', expiryWarnDays: 7 })
    expect(await client.put('/me', { expiryWarnDays: 8 })).toMatchObject(refusal(400, 'invalid_request'))
  })

  it('renews an expired token, forgives a quick repeat, and ends the login on a late one', async () => {
    const { accessToken, refreshToken } = await backend.signIn()
    backend.advanceClock(16 * MINUTE_MS)
    expect((await backend.withToken(accessToken).get('/me')).status).toBe(401)

    await refresh(refreshToken)
    const renewed = backend.withToken((await refresh(refreshToken)).body.accessToken)
    expect((await renewed.get('/me')).status).toBe(200)

    backend.advanceClock(10 * MINUTE_MS)
    expect(await refresh(refreshToken)).toMatchObject(refusal(401, 'invalid_refresh_token'))
    expect((await renewed.get('/me')).status).toBe(401)
  })

  it('answers a refresh again hours later only under its own request id', async () => {
    const { refreshToken } = await backend.signIn()
    await refresh(refreshToken, 'lost')
    backend.advanceClock(600 * MINUTE_MS)
    expect((await refresh(refreshToken, 'lost')).status).toBe(200)
    expect(await refresh(refreshToken, 'other')).toMatchObject(refusal(401, 'invalid_refresh_token'))
  })

  it("signs out one phone and leaves the user's other", async () => {
    const phone = await backend.signIn()
    const other = await backend.signIn(phone.user.authId)
    expect((await phone.post('/auth/sign-out', {})).status).toBe(204)
    expect(await phone.get('/sync')).toMatchObject(refusal(401, 'unauthorized'))
    expect((await other.get('/sync')).status).toBe(200)
  })

  it('tells every token of a deleted account that it is gone', async () => {
    const client = await backend.signIn()
    expect((await client.delete('/me')).status).toBe(204)
    expect(await client.get('/cabinet')).toMatchObject(refusal(401, 'account_deleted'))
    expect(await refresh(client.refreshToken)).toMatchObject(refusal(401, 'account_deleted'))
  })
})
